import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

/** The width of the larger bar, as a percentage of its track. */
const MAX_FILL_PCT = 92;

/** Two bars that extend from the centre on one scale. A null or negative value draws no bar. */
export function PairedBars({ values }: { values: [number | null, number | null] }) {
  const colors = useColors();
  const lengths = values.map((value) => Math.max(0, value ?? 0));
  const maxLength = Math.max(...lengths) || 1;
  return (
    <View aria-hidden style={styles.pair}>
      {lengths.map((length, index) => (
        <View key={index} style={[styles.track, { backgroundColor: colors.muted }]}>
          <View
            style={[
              styles.bar,
              index === 0 && styles.leftBar,
              {
                width: `${(MAX_FILL_PCT * length) / maxLength}%`,
                backgroundColor: index === 0 ? colors.brand : colors.selected,
              },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: SPACING.xxs },
  track: { flex: 1, borderRadius: RADIUS.pill },
  bar: { height: 6, borderRadius: RADIUS.pill },
  leftBar: { alignSelf: 'flex-end' },
});
