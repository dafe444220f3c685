import * as z from 'zod';

import { spotRulesSchema } from './spot-rules';
import { createTextSchema } from './text';

export const MAX_SPOT_COUNT = 100;
export const MAX_SPOT_NAME_LENGTH = 40;

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

export const spotSchema = positionSchema.extend({
  id: z.string().min(1),
  name: createTextSchema(MAX_SPOT_NAME_LENGTH).min(1),
  /** Bearing from the beach to the water. 0 is north; null uses the shoreline's estimate. */
  orientationDeg: z.number().min(0).lt(360).nullable(),
  isFlatWater: z.boolean(),
  ...spotRulesSchema.shape,
  activityIds: z.array(z.string()),
  favourite: z.boolean(),
  /** Sort key within the spot's group (favourites or others). */
  order: z.int(),
  createdAt: z.iso.datetime(),
});
export type Spot = z.infer<typeof spotSchema>;

/** The fields that the spot form edits. */
export type SpotDetails = Omit<Spot, 'id' | 'favourite' | 'order' | 'createdAt'>;

/** Returns `spots` in display order: favourites first, then by `order`. */
export function sortSpots(spots: readonly Spot[]): Spot[] {
  return [...spots].sort((a, b) => Number(b.favourite) - Number(a.favourite) || a.order - b.order);
}

/** Returns the `order` that follows all of `spots`. */
export function getNextOrder(spots: Spot[]): number {
  return Math.max(-1, ...spots.map((spot) => spot.order)) + 1;
}
