/** Limits `value` to the range from `min` to `max`. Returns `max` if `min` exceeds it. */
export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
