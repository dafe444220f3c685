import * as z from 'zod';

/** Centres of the eight 45° sectors, clockwise from north. */
export const SECTORS_DEG = [0, 45, 90, 135, 180, 225, 270, 315] as const;
export type SectorDeg = (typeof SECTORS_DEG)[number];

/** One or more sectors, without repeats. */
export const sectorsSchema = z
  .array(z.literal(SECTORS_DEG))
  .min(1)
  .refine((sectors) => new Set(sectors).size === sectors.length);

/** Returns the angle between two bearings, from 0 to 180. */
export function getAngleBetween(bearingDeg: number, otherBearingDeg: number): number {
  const differenceDeg = Math.abs(bearingDeg - otherBearingDeg);
  return differenceDeg > 180 ? 360 - differenceDeg : differenceDeg;
}

/** Returns the sector that contains `bearingDeg` (0 to 360). North is 337.5° up to 22.5°. */
export function getSector(bearingDeg: number): SectorDeg {
  return ((Math.round(bearingDeg / 45) % 8) * 45) as SectorDeg;
}

export type ShoreAngle = 'onshore' | 'crossOn' | 'crossShore' | 'crossOff' | 'offshore';

/** Classifies a wind from `windFromDeg` at a beach whose water lies towards `orientationDeg`. */
export function getShoreAngle(windFromDeg: number, orientationDeg: number): ShoreAngle {
  const angleDeg = getAngleBetween(windFromDeg, orientationDeg);
  if (angleDeg < 22.5) return 'onshore';
  if (angleDeg < 67.5) return 'crossOn';
  if (angleDeg < 112.5) return 'crossShore';
  if (angleDeg < 157.5) return 'crossOff';
  return 'offshore';
}
