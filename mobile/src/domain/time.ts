/** Longer than the interval of a double tap. */
export const DOUBLE_TAP_MS = 400;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
/** Every time zone's hours start on a quarter hour, so this resolution finds the current hour. */
export const HOUR_BOUNDARY_RESOLUTION_MS = 15 * MINUTE_MS;

/** From `startTime` up to `endTime`, in epoch milliseconds. */
export interface TimeRange {
  startTime: number;
  endTime: number;
}
