import { LinearGradient } from 'expo-linear-gradient';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { ActivityFormValues } from '@/lib/forms/activity-form';
import { getWindColor } from '@/lib/wind-color';

import { RangeFields } from './number-field';

/** The upper bound of the bar's scale, unless `windMaxKt` is higher. */
const BAR_END_KT = 45;

export function WindCard() {
  const { t } = useTranslation();
  const colors = useColors();
  const [minKt, maxKt] = useWatch<ActivityFormValues, ['windMinKt', 'windMaxKt']>({
    name: ['windMinKt', 'windMaxKt'],
  });
  const isRangeValid = minKt !== null && maxKt !== null && minKt >= 0 && minKt <= maxKt;
  return (
    <Card title={t('activities.form.wind')}>
      <RangeFields minName="windMinKt" maxName="windMaxKt" />
      <View style={[styles.track, { backgroundColor: colors.track }]}>
        {isRangeValid && (
          <>
            <View style={{ flex: minKt }} />
            <LinearGradient
              colors={[getWindColor(minKt), getWindColor((minKt + maxKt) / 2), getWindColor(maxKt)]}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 0 }}
              style={[styles.range, { flex: maxKt - minKt }]}
            />
            <View style={{ flex: Math.max(BAR_END_KT - maxKt, 0) }} />
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: SPACING.sm, borderRadius: RADIUS.pill },
  range: { minWidth: SPACING.sm, borderRadius: RADIUS.sm },
});
