import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RADIUS, SPACING } from '@/constants/theme';
import { countDoneItems } from '@/domain/checklist';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';
import { resetChecklistTicks, useChecklistValue } from '@/stores/checklists';

export function ProgressCard({ checklistId }: { checklistId: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const doneCount = useChecklistValue(checklistId, ({ items }) => countDoneItems(items)) ?? 0;
  const itemCount = useChecklistValue(checklistId, ({ items }) => items.length) ?? 1;
  const progressText =
    doneCount === itemCount
      ? t('checklists.allPacked')
      : t('checklists.progress', { done: doneCount, total: itemCount });
  useAnnouncement(progressText, { skipsInitial: true });
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${(100 * doneCount) / itemCount}%`, { duration: 200 }),
  }));
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="title" isDense style={styles.title}>
          {progressText}
        </AppText>
        <TextButton
          label={t('checklists.resetTicks')}
          disabled={doneCount === 0}
          onPress={() => resetChecklistTicks(checklistId)}
        />
      </View>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.muted }]}>
        <Animated.View style={[styles.fill, { backgroundColor: colors.go }, fillStyle]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  track: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: 8 },
});
