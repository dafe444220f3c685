import { LAKE_ERROR_M } from './exposure';
import type { Shore } from './shore';

/** A position farther behind the shore can be on a lagoon or a lake that the shoreline lacks. */
const MAX_SETBACK_M = 500;
/** Flat water is evidence of such water, so only twice the error of the sea's outline is allowed. */
const MAX_FLAT_WATER_SETBACK_M = 200;

/** Returns why the rider may launch from another shore than `shore`, or null if it is reliable. */
export function getShoreUncertainty(
  { kind, isLake, setbackM, isNearSea }: Shore,
  isFlatWater: boolean,
): 'missing' | 'distant' | 'rough' | null {
  if (kind === 'inland') return isNearSea ? 'missing' : null;
  const maxSeaSetbackM = isFlatWater ? MAX_FLAT_WATER_SETBACK_M : MAX_SETBACK_M;
  if (setbackM > (isLake ? LAKE_ERROR_M + MAX_SETBACK_M : maxSeaSetbackM)) return 'distant';
  // The land that encloses a narrow lake can be an error of its outline.
  return isLake && kind === 'enclosed' ? 'rough' : null;
}

export type ShoreUncertainty = ReturnType<typeof getShoreUncertainty>;
