import type { Position } from '../spot';

function parseDegrees(value: unknown): number {
  if (typeof value === 'number') return value;
  // Some programs write the decimal comma of their locale.
  return typeof value === 'string' && value.trim() !== '' ? Number(value.replace(',', '.')) : NaN;
}

/** Returns null for a missing or out-of-range value, and for 0,0, which stands for "unknown". */
export function parseFilePosition(latValue: unknown, lonValue: unknown): Position | null {
  const lat = parseDegrees(latValue);
  const lon = parseDegrees(lonValue);
  const isValid = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return isValid ? { lat, lon } : null;
}
