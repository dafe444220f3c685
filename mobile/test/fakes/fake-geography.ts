import type { SunTimes } from '@/domain/forecast/forecast';
import type { Position } from '@/domain/spot';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

type Bounds = readonly [south: number, west: number, north: number, east: number];

const AROME_BOUNDS: Bounds = [37.5, -12, 55.4, 16];

/** Central France and the Alps, central Spain, central Europe and the interior of the US. */
const INLAND_BOUNDS: Bounds[] = [
  [44.6, 0.6, 49.2, 12],
  [38.5, -7, 42.5, -1.5],
  [46.2, 7, 52.5, 25],
  [33, -115, 48, -90],
];

/** The first match applies. */
const TIME_ZONE_BOUNDS: [string, Bounds][] = [
  ['Europe/London', [50, -11, 61, 1]],
  ['Europe/Lisbon', [36.9, -10, 42, -7.4]],
  ['Atlantic/Canary', [27, -19, 30, -13.2]],
  ['Europe/Paris', [36, -10, 71, 20]],
  ['Europe/Athens', [34, 20, 42, 29]],
  ['America/Argentina/Buenos_Aires', [-56, -70, -22, -53]],
  ['America/New_York', [24, -85, 48, -66]],
  ['America/Los_Angeles', [32, -125, 49, -114]],
  ['Australia/Sydney', [-44, 141, -28, 154]],
];

const RADIANS_PER_DEGREE = Math.PI / 180;

function isWithin({ lat, lon }: Position, [south, west, north, east]: Bounds): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

export function isCoveredByArome(position: Position): boolean {
  return isWithin(position, AROME_BOUNDS);
}

export function isInland(position: Position): boolean {
  return INLAND_BOUNDS.some((bounds) => isWithin(position, bounds));
}

export function getTimeZone(position: Position): string {
  const match = TIME_ZONE_BOUNDS.find(([, bounds]) => isWithin(position, bounds));
  if (match) return match[0];
  // The sign of an Etc/GMT zone is the opposite of its UTC offset.
  const offsetHours = Math.round(position.lon / 15);
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/** Returns the local solar time, from 0 to under 24. */
export function getSolarHour({ lon }: Position, time: number): number {
  return (time / HOUR_MS + lon / 15) % 24;
}

/** Returns 1 at the June solstice and -1 at the December solstice. */
export function getSeasonFactor(time: number): number {
  return Math.cos((2 * Math.PI * (time / DAY_MS - 171)) / 365.2422);
}

/** Returns the hours from sunrise to solar noon: 0 in a polar night, 12 in a polar day. */
function getHalfDayHours({ lat }: Position, time: number): number {
  const declination = 23.44 * getSeasonFactor(time) * RADIANS_PER_DEGREE;
  const cosine = -Math.tan(lat * RADIANS_PER_DEGREE) * Math.tan(declination);
  return (12 * Math.acos(Math.max(-1, Math.min(1, cosine)))) / Math.PI;
}

export function isDaylight(position: Position, time: number): boolean {
  const halfDayHours = getHalfDayHours(position, time);
  return halfDayHours > 0 && Math.abs(getSolarHour(position, time) - 12) <= halfDayHours;
}

/** Returns the sun times of the day that starts at `midnight`, or null in a polar day or night. */
export function getSunTimes(position: Position, midnight: number): SunTimes | null {
  const clockNoon = midnight + 12 * HOUR_MS;
  const solarNoon = clockNoon + (12 - getSolarHour(position, clockNoon)) * HOUR_MS;
  const halfDayHours = getHalfDayHours(position, solarNoon);
  if (halfDayHours === 0 || halfDayHours === 12) return null;
  const roundToMinute = (time: number) => Math.round(time / MINUTE_MS) * MINUTE_MS;
  return {
    sunrise: roundToMinute(solarNoon - halfDayHours * HOUR_MS),
    sunset: roundToMinute(solarNoon + halfDayHours * HOUR_MS),
  };
}
