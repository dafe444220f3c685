import { interpolateColor } from 'react-native-reanimated';

import { WIND_SCALE } from '@/constants/theme';

const MAX_SCALE_KT = Math.max(...WIND_SCALE.speedsKt);
const COLORS_BY_KNOT = Array.from({ length: MAX_SCALE_KT + 1 }, (_, speedKt) =>
  interpolateColor(speedKt, WIND_SCALE.speedsKt, WIND_SCALE.colors),
);

export function getWindColor(speedKt: number): string {
  return COLORS_BY_KNOT[Math.min(Math.round(speedKt), MAX_SCALE_KT)]!;
}
