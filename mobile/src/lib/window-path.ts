import * as z from 'zod';

import type { AlertTarget } from '@/domain/alerts/alert';

const timeSchema = z
  .string()
  .regex(/^\d{13}$/)
  .transform(Number);

const paramsSchema = z
  .object({ spotId: z.string(), activityId: z.string(), start: timeSchema, end: timeSchema })
  .refine(({ start, end }) => start < end);

/** Returns the route that opens the sheet of `target`, judged on the current forecast. */
export function getWindowPath({ spotId, activityId, start, end }: AlertTarget) {
  const query = new URLSearchParams({ spotId, activityId, start: `${start}`, end: `${end}` });
  return `/window?${query.toString()}` as const;
}

/** Reads the parameters of `getWindowPath`. Returns undefined if they are invalid. */
export function parseWindowParams(params: unknown): AlertTarget | undefined {
  return paramsSchema.safeParse(params).data;
}
