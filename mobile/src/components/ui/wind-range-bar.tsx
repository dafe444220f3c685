import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { getWindColor } from '@/lib/wind-color';

/** The upper bound of the bar's scale, unless `maxKt` is higher. */
const BAR_END_KT = 45;

/** A range on the wind scale. An incomplete or inverted range leaves the track empty. */
export function WindRangeBar({ minKt, maxKt }: { minKt: number | null; maxKt: number | null }) {
  const colors = useColors();
  const isRangeValid = minKt !== null && maxKt !== null && minKt >= 0 && minKt <= maxKt;
  return (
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
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: SPACING.md, borderRadius: RADIUS.sm },
  range: { minWidth: SPACING.sm, borderRadius: RADIUS.sm },
});
