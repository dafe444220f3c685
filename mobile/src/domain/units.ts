import { INPUT_DECIMALS, roundDecimal } from './decimal';

export const SPEED_UNITS = ['kt', 'kmh', 'ms'] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

const UNITS_PER_KNOT: Record<SpeedUnit, number> = { kt: 1, kmh: 1.852, ms: 1852 / 3600 };

/** Decimals that a speed is displayed with. */
export const SPEED_DECIMALS: Record<SpeedUnit, number> = { kt: 0, kmh: 0, ms: 1 };

const FLOAT_TOLERANCE = 1e-9;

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

/** Preserves the decimals of a speed that was typed in `unit`, and rounds any other speed. */
export function getDisplayedSpeed(speedKt: number | null, unit: SpeedUnit): number | null {
  if (speedKt === null) return null;
  const speed = convertFromKnots(speedKt, unit);
  const isExact = Math.abs(speed - roundDecimal(speed, INPUT_DECIMALS)) < FLOAT_TOLERANCE;
  return roundDecimal(speed, isExact ? INPUT_DECIMALS : SPEED_DECIMALS[unit]);
}

/** True if `lowerKt` exceeds `upperKt`, both in knots and as a form displays them in `unit`. */
export function isSpeedRangeInverted(lowerKt: number, upperKt: number, unit: SpeedUnit): boolean {
  return (
    lowerKt > upperKt &&
    Number(getDisplayedSpeed(lowerKt, unit)) > Number(getDisplayedSpeed(upperKt, unit))
  );
}
