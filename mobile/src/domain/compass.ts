/** Centres of the eight 45° sectors, clockwise from north. */
export const SECTORS_DEG = [0, 45, 90, 135, 180, 225, 270, 315] as const;
export type SectorDeg = (typeof SECTORS_DEG)[number];

/** Returns the sector that contains `bearingDeg` (0 to 360). North is 337.5° up to 22.5°. */
export function getSector(bearingDeg: number): SectorDeg {
  return ((Math.round(bearingDeg / 45) % 8) * 45) as SectorDeg;
}

export type ShoreAngle = 'onshore' | 'crossOn' | 'crossShore' | 'crossOff' | 'offshore';

/** Classifies a wind from `windFromDeg` at a beach whose water lies towards `orientationDeg`. */
export function getShoreAngle(windFromDeg: number, orientationDeg: number): ShoreAngle {
  const differenceDeg = Math.abs(windFromDeg - orientationDeg);
  const angleDeg = differenceDeg > 180 ? 360 - differenceDeg : differenceDeg;
  if (angleDeg < 22.5) return 'onshore';
  if (angleDeg < 67.5) return 'crossOn';
  if (angleDeg < 112.5) return 'crossShore';
  if (angleDeg < 157.5) return 'crossOff';
  return 'offshore';
}
