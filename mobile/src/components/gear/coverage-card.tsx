import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import type { Activity } from '@/domain/activity';
import { listWindGaps, mergeWindRanges, type GearItem, type WindRange } from '@/domain/gear';
import { useFormatter } from '@/hooks/use-formatter';

/** Compares the wind that `items` cover with the conditions of `activity`. */
export function CoverageCard({ activity, items }: { activity: Activity; items: GearItem[] }) {
  const { t } = useTranslation();
  const { formatActivityName, formatSpeedRange } = useFormatter();
  const gaps = listWindGaps(items, activity);

  function formatRanges(ranges: WindRange[]): string {
    return ranges
      .map(({ windMinKt, windMaxKt }) => formatSpeedRange(windMinKt, windMaxKt))
      .join(', ');
  }

  return (
    <Card style={styles.card}>
      <AppText>
        {t('gear.coverage.covers')}{' '}
        <AppText variant="strong">{formatRanges(mergeWindRanges(items))}</AppText>.{' '}
        {t('gear.coverage.conditions', {
          activity: formatActivityName(activity),
          range: formatRanges([activity]),
        })}
      </AppText>
      {gaps.length > 0 && (
        <AppText variant="strong" color="onBanner">
          {t('gear.coverage.gaps', { ranges: formatRanges(gaps) })}
        </AppText>
      )}
      <TextButton
        label={t('gear.coverage.edit')}
        onPress={() => router.push(`/activity/${activity.id}?section=wind`)}
        style={styles.link}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xxs, paddingBottom: SPACING.xs },
  link: { alignSelf: 'flex-start' },
});
