import * as z from 'zod';

import type { Shore } from '../shore/shore';

/** A more distant gauge is used only if the rider picks it. */
export const MAX_GAUGE_DISTANCE_M = 40_000;
export const NEARBY_GAUGE_COUNT = 5;
/** The `tideSource` that selects the sea-level model. */
export const MODEL_TIDE_SOURCE = 'model';

const highLowSchema = z.object({ high: z.number(), low: z.number() });

export const nearbyGaugeSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The notice that the gauge's licence requires. */
  attribution: z.string(),
  /** From the spot. */
  distanceM: z.number(),
  /** Mean sea level above chart datum. */
  meanLevelM: z.number(),
  /** Name, amplitude in metres and Greenwich phase in degrees. */
  constituents: z.array(z.tuple([z.string(), z.number(), z.number()])),
  /** A subordinate gauge has its reference gauge's constituents, corrected by these offsets. */
  offsets: z
    .object({
      /** Minutes. */
      time: highLowSchema,
      /** Metres if 'fixed', or else a factor. */
      height: highLowSchema.extend({ type: z.enum(['fixed', 'ratio']) }),
    })
    .optional(),
});
export type NearbyGauge = z.infer<typeof nearbyGaugeSchema>;

/**
 * Returns the gauge that `tideSource` selects among `gauges` (nearest first), or null for the
 * model. An id that is not among them selects the default: the nearest, if it is close enough.
 */
export function selectGauge(
  gauges: readonly NearbyGauge[],
  tideSource: string | null,
): NearbyGauge | null {
  if (tideSource === MODEL_TIDE_SOURCE) return null;
  return (
    gauges.find(({ id }) => id === tideSource) ??
    gauges.find(({ distanceM }) => distanceM <= MAX_GAUGE_DISTANCE_M) ??
    null
  );
}

/**
 * A lake or an inland position has a tide only if the rider picks its source, since the shoreline
 * lacks some estuaries and counts some tidal lagoons as lakes.
 */
export function hasTide(shore: Pick<Shore, 'kind' | 'isLake'>, tideSource: string | null): boolean {
  return tideSource !== null || (!shore.isLake && shore.kind !== 'inland');
}
