import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const BAR_SCORES = [1, 2, 3];
const MARK_HEIGHT = 10;

/** Three bars, of which `score` are filled. Decorative: the level is always given in words too. */
export function ThermalMeter({ score, size }: { score: number; size: 'small' | 'large' }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.row, size === 'large' && styles.largeRow]}>
      {BAR_SCORES.map((barScore) => (
        <View
          key={barScore}
          style={[
            styles[size],
            { backgroundColor: barScore <= score ? colors.seriesOrange : colors.muted },
          ]}
        />
      ))}
    </View>
  );
}

/** The day strip's mark. It keeps its height at a score of 0, so that loading moves nothing. */
export function ThermalMark({ score }: { score: number }) {
  return (
    <View style={[styles.row, styles.mark]}>
      {score > 0 && (
        <>
          <Icon name="sunny" size={MARK_HEIGHT - 1} color="seriesOrange" />
          <ThermalMeter score={score} size="small" />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  largeRow: { gap: 6 },
  mark: { height: MARK_HEIGHT, marginTop: -2 },
  small: { width: 6, height: 5, borderRadius: 1.5, transform: [{ skewX: '-8deg' }] },
  large: { width: 36, height: 12, borderRadius: RADIUS.sm, transform: [{ skewX: '-8deg' }] },
});
