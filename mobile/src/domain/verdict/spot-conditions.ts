import type { Beacon } from '../forecast/beacon';
import { getStraightExposure, type Exposure, type Shore } from '../shore/shore';
import { getShoreUncertainty, type ShoreUncertainty } from '../shore/uncertainty';
import type { Spot } from '../spot';
import type { SpotRules } from '../spot-rules';
import type { SpotTide } from '../tides/tide';

/** Everything about a spot, besides its forecast, that a verdict depends on. */
export interface SpotConditions extends Pick<
  SpotRules,
  'tideRule' | 'windSectors' | 'swellSectors' | 'isOffshoreSafe'
> {
  /** From the rider's orientation, or else the shoreline. Null while it is unknown. */
  exposure: Exposure | null;
  /** Unless it is null, a wind that `exposure` does not call offshore can still be so. */
  shoreUncertainty: ShoreUncertainty;
  /** Null without a tide rule, and without tide data. */
  tide: SpotTide | null;
  /** The strongest reading at the spot. It applies to the hour that contains `now`. */
  liveWind: { station: Beacon; now: number } | null;
}

/** An orientation that the rider has set overrides the `estimate` from the shoreline. */
export function getShoreConditions(
  { orientationDeg, isFlatWater }: Pick<Spot, 'orientationDeg' | 'isFlatWater'>,
  estimate: Shore | null,
): Pick<SpotConditions, 'exposure' | 'shoreUncertainty'> {
  if (orientationDeg !== null) {
    return { exposure: getStraightExposure(orientationDeg), shoreUncertainty: null };
  }
  const shoreUncertainty = estimate && getShoreUncertainty(estimate, isFlatWater);
  // The orientation of an uncertain shore could name an offshore wind "onshore".
  const exposure = shoreUncertainty ? { ...estimate, orientationDeg: null } : estimate;
  return { exposure, shoreUncertainty };
}
