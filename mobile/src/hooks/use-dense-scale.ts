import { useWindowDimensions } from 'react-native';

import { DENSE_FONT_SCALE_LIMIT } from '@/constants/theme';
import { clamp } from '@/domain/clamp';

/** Returns the factor, 1 or more, by which the system enlarges dense text. */
export function useDenseScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, DENSE_FONT_SCALE_LIMIT);
}
