import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

/** An arrow 20 units long around the origin. It points down, as a wind from 0° blows. */
export const WIND_ARROW_POINTS = [
  [0, 10],
  [-6.5, -9],
  [0, -4.5],
  [6.5, -9],
] as const;
export const WIND_ARROW_PATH = `M${WIND_ARROW_POINTS.join('L')}Z`;

interface WindArrowProps {
  /** The bearing that the wind comes from. The arrow points where it goes. Null draws nothing. */
  dirDeg: number | null;
  size?: number;
  color?: ColorName;
}

export function WindArrow({ dirDeg, size = 20, color = 'text' }: WindArrowProps) {
  const colors = useColors();
  if (dirDeg === null) return null;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-11 -11 22 22">
      <Path d={WIND_ARROW_PATH} fill={colors[color]} transform={`rotate(${dirDeg})`} />
    </Svg>
  );
}
