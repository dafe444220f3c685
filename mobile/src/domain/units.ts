export const SPEED_UNITS = ['kt', 'kmh', 'ms'] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

const UNITS_PER_KNOT: Record<SpeedUnit, number> = { kt: 1, kmh: 1.852, ms: 1852 / 3600 };

/** Decimals that a speed is displayed with. */
export const SPEED_DECIMALS: Record<SpeedUnit, number> = { kt: 0, kmh: 0, ms: 1 };

export function convertFromKnots(speedKt: number, unit: SpeedUnit): number {
  return speedKt * UNITS_PER_KNOT[unit];
}

export function convertToKnots(speed: number, unit: SpeedUnit): number {
  return speed / UNITS_PER_KNOT[unit];
}

/** Returns the largest whole speed in `unit` that does not exceed `maxKt`. */
export function getMaxSpeed(maxKt: number, unit: SpeedUnit): number {
  return Math.floor(convertFromKnots(maxKt, unit));
}
