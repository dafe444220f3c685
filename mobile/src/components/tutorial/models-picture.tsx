import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { VerdictBadge } from '@/components/ui/verdict';
import { RADIUS, SPACING } from '@/constants/theme';
import { FORECAST_MODELS } from '@/domain/forecast/forecast';
import type { VerdictLevel } from '@/domain/verdict/verdict';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import { getWindColor } from '@/lib/wind-color';

import { PictureCard } from './picture-card';

const BAR_HEIGHT_PER_KT = 3;
const DAYS: [windKt: number, level: VerdictLevel][] = [
  [9, 'no'],
  [13, 'marginal'],
  [18, 'go'],
  [22, 'go'],
  [27, 'marginal'],
  [33, 'no'],
  [24, 'go'],
  [16, 'go'],
  [8, 'no'],
  [11, 'no'],
  [17, 'go'],
  [21, 'go'],
];

export function ModelsPicture() {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatSpeedValue } = useFormatter();
  return (
    <PictureCard tiltDeg={-2}>
      <View style={styles.row}>
        {FORECAST_MODELS.map((model) => {
          const isSelected = model === 'mixed';
          return (
            <View
              key={model}
              style={[styles.model, isSelected && { backgroundColor: colors.selected }]}
            >
              <AppText variant="micro" color={isSelected ? 'onSelected' : 'textSecondary'}>
                {t(`models.${model}`)}
              </AppText>
            </View>
          );
        })}
      </View>
      <View style={styles.row}>
        {DAYS.map(([windKt, level], dayIndex) => (
          <View key={dayIndex} style={styles.day}>
            <AppText variant="micro">{formatSpeedValue(windKt, 0)}</AppText>
            <View
              style={[
                styles.bar,
                { height: windKt * BAR_HEIGHT_PER_KT, backgroundColor: getWindColor(windKt) },
              ]}
            />
            <VerdictBadge level={level} size={18} />
          </View>
        ))}
      </View>
    </PictureCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  model: { paddingHorizontal: 7, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { width: '80%', borderRadius: RADIUS.sm },
});
