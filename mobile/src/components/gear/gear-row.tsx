import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { WindRangeBar } from '@/components/ui/wind-range-bar';
import { SPACING } from '@/constants/theme';
import type { GearItem } from '@/domain/gear';
import { countGearSessions } from '@/domain/sessions/gear-notes';
import { useFormatter } from '@/hooks/use-formatter';
import { useSessions } from '@/stores/sessions';

export function GearRow({ item }: { item: GearItem }) {
  const { t } = useTranslation();
  const { formatSpeedRange, formatSpeedValue, speedUnitLabel } = useFormatter();
  const { id, name, windMinKt, windMaxKt } = item;
  const count = countGearSessions(item, useSessions().sessions);
  const countText = count > 0 ? t('gear.sessionCount', { count }) : undefined;
  return (
    <Touchable
      label={[name, formatSpeedRange(windMinKt, windMaxKt), countText].filter(Boolean).join(', ')}
      onPress={() => router.push(`/gear/${id}`)}
      style={styles.item}
    >
      <View style={[styles.row, styles.heading]}>
        <AppText variant="subtitle" style={styles.name}>
          {name}
        </AppText>
        <View style={styles.row}>
          {countText && (
            <AppText variant="caption" color="textSecondary" isDense>
              {countText}
            </AppText>
          )}
          <AppText variant="value" isDense>
            {`${formatSpeedValue(windMinKt)}–${formatSpeedValue(windMaxKt)} `}
            <AppText variant="unit" isDense>
              {speedUnitLabel}
            </AppText>
          </AppText>
          <Icon name="chevron-forward" size={16} color="fieldBorder" />
        </View>
      </View>
      <WindRangeBar minKt={windMinKt} maxKt={windMaxKt} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.xs, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  // The values wrap under a long name, and stay on the right.
  heading: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  name: { flexGrow: 1, flexShrink: 1 },
});
