import { Circle, G } from 'react-native-svg';

import type { Point } from '@/domain/geometry';
import { useColors } from '@/hooks/use-colors';

/** Marks a position among the children of a `CoastDrawing`. */
export function CoastPin({ x, y }: Point) {
  const colors = useColors();
  return (
    <G fill={colors.brand}>
      <Circle cx={x} cy={y} r={12} opacity={0.25} />
      <Circle cx={x} cy={y} r={6} stroke={colors.card} strokeWidth={2.5} />
    </G>
  );
}
