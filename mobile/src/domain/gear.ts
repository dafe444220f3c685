import * as z from 'zod';

import { createTextSchema } from './text';

export const MAX_GEAR_COUNT = 100;
export const MAX_GEAR_NAME_LENGTH = 30;
export const MAX_GEAR_WIND_KT = 70;

/** A range of whole knots covers the speeds that round into it. */
const TOLERANCE_KT = 0.5;

export const gearItemSchema = z
  .object({
    id: z.string().min(1),
    activityId: z.string().min(1),
    name: createTextSchema(MAX_GEAR_NAME_LENGTH).min(1),
    windMinKt: z.number().min(0).max(MAX_GEAR_WIND_KT),
    windMaxKt: z.number().min(0).max(MAX_GEAR_WIND_KT),
  })
  .refine(({ windMinKt, windMaxKt }) => windMinKt <= windMaxKt, {
    path: ['windMinKt'],
    error: 'windMinKt exceeds windMaxKt',
  });
export type GearItem = z.infer<typeof gearItemSchema>;

export type WindRange = Pick<GearItem, 'windMinKt' | 'windMaxKt'>;

/** Returns the items of one activity, from the lightest wind to the strongest. */
export function listActivityGear(gear: GearItem[], activityId: string): GearItem[] {
  return gear
    .filter((item) => item.activityId === activityId)
    .sort((a, b) => a.windMinKt - b.windMinKt || a.windMaxKt - b.windMaxKt);
}

export function coversWind({ windMinKt, windMaxKt }: WindRange, windKt: number): boolean {
  return windKt >= windMinKt - TOLERANCE_KT && windKt < windMaxKt + TOLERANCE_KT;
}

/** Joins the ranges that overlap or are adjacent. `ranges` is sorted by `windMinKt`. */
export function mergeWindRanges(ranges: WindRange[]): WindRange[] {
  const merged: WindRange[] = [];
  for (const { windMinKt, windMaxKt } of ranges) {
    const last = merged.at(-1);
    if (last && windMinKt - last.windMaxKt <= 2 * TOLERANCE_KT) {
      last.windMaxKt = Math.max(last.windMaxKt, windMaxKt);
    } else merged.push({ windMinKt, windMaxKt });
  }
  return merged;
}

/** Returns the parts of `target` that none of `ranges` covers. `ranges` is sorted by `windMinKt`. */
export function listWindGaps(ranges: WindRange[], target: WindRange): WindRange[] {
  const covered = mergeWindRanges(ranges);
  return [-Infinity, ...covered.map(({ windMaxKt }) => windMaxKt)]
    .map((gapStartKt, index) => ({
      windMinKt: Math.max(gapStartKt, target.windMinKt),
      windMaxKt: Math.min(covered[index]?.windMinKt ?? Infinity, target.windMaxKt),
    }))
    .filter(({ windMinKt, windMaxKt }) => windMaxKt - windMinKt > TOLERANCE_KT);
}
