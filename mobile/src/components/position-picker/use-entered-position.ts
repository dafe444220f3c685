import { useWatch } from 'react-hook-form';

import { parsePosition, type PositionText } from '@/domain/coordinates';
import type { Position } from '@/domain/spot';

/** Returns the position in the enclosing form's coordinate fields, or null while it is invalid. */
export function useEnteredPosition(): Position | null {
  const [latitude, longitude] = useWatch<PositionText, ['latitude', 'longitude']>({
    name: ['latitude', 'longitude'],
  });
  return parsePosition({ latitude, longitude });
}
