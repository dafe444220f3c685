import { useWindowDimensions } from 'react-native';

import { DENSE_FONT_SCALE_LIMIT } from '@/constants/theme';

/** Returns the factor, 1 or more, by which the system enlarges dense text. */
export function useDenseScale(): number {
  return Math.max(1, Math.min(useWindowDimensions().fontScale, DENSE_FONT_SCALE_LIMIT));
}
