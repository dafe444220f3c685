import * as z from 'zod';

import { positionSchema } from '../spot';

const bearingSchema = z.number().min(0).lt(360);

/** What the shoreline around a position means for a rider. */
export const shoreSchema = z.object({
  /** 'enclosed' water has land within reach in every direction; 'inland' has no water nearby. */
  kind: z.enum(['open', 'twoSided', 'enclosed', 'inland']),
  isLake: z.boolean(),
  /** The point of the shore that is nearest to the position. Null inland. */
  launch: positionSchema.nullable(),
  /** The distance from a position on land to `launch`. It is 0 on water and inland. */
  setbackM: z.number(),
  /** Set only inland: whether the position is near enough to the sea to be on a lagoon. */
  isNearSea: z.boolean().optional(),
  /** The bearing from the beach to open water, where it is clear. */
  orientationDeg: bearingSchema.nullable(),
  /** The bearing to the open water of each side, clear or not. Empty without open water. */
  facingsDeg: z.array(bearingSchema),
  /** The origins of offshore wind. An arc runs clockwise from its first bearing to its second. */
  offshoreArcs: z.array(z.tuple([bearingSchema, bearingSchema])),
});
export type Shore = z.infer<typeof shoreSchema>;

/** The part of a shore that verdicts use. */
export type Exposure = Pick<Shore, 'orientationDeg' | 'facingsDeg' | 'offshoreArcs'>;
export type Arc = Shore['offshoreArcs'][number];

/** Returns the exposure of a straight beach: its cross-off and offshore bands are offshore. */
export function getStraightExposure(orientationDeg: number): Exposure {
  return {
    orientationDeg,
    facingsDeg: [orientationDeg],
    offshoreArcs: [[(orientationDeg + 112.5) % 360, (orientationDeg + 247.5) % 360]],
  };
}

export function isOffshoreWind(windFromDeg: number, { offshoreArcs }: Exposure): boolean {
  return offshoreArcs.some(
    (arc) => (windFromDeg - arc[0] + 360) % 360 <= (arc[1] - arc[0] + 360) % 360,
  );
}
