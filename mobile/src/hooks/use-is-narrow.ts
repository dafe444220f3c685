import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 370;

/** True on phones whose rows must stack what a wider phone shows side by side. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_WIDTH;
}
