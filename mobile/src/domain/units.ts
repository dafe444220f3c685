import { INPUT_DECIMALS, roundDecimal } from './decimal';

export const SPEED_UNITS = ['kt', 'kmh', 'ms', 'mph'] as const;
export const HEIGHT_UNITS = ['m', 'ft'] as const;
export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;
export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const RAIN_UNITS = ['mm', 'in'] as const;
export const CLOCKS = ['24h', '12h'] as const;

export type SpeedUnit = (typeof SPEED_UNITS)[number];

/** The units of display and input. Values are stored and judged in knots and metric units. */
export interface Units {
  speed: SpeedUnit;
  height: (typeof HEIGHT_UNITS)[number];
  temperature: (typeof TEMPERATURE_UNITS)[number];
  distance: (typeof DISTANCE_UNITS)[number];
  rain: (typeof RAIN_UNITS)[number];
  clock: (typeof CLOCKS)[number];
}

export const METRIC_UNITS: Units = {
  speed: 'kt',
  height: 'm',
  temperature: 'celsius',
  distance: 'km',
  rain: 'mm',
  clock: '24h',
};

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;

const UNITS_PER_KNOT: Record<SpeedUnit, number> = {
  kt: 1,
  kmh: 1.852,
  ms: 1852 / 3600,
  mph: 1852 / METERS_PER_MILE,
};

/** Decimals that a speed is displayed with. */
export const SPEED_DECIMALS: Record<SpeedUnit, number> = { kt: 0, kmh: 0, ms: 1, mph: 0 };

/** A unit that is proportional to the stored unit of its quantity. */
export interface Scale {
  /** The displayed value of one stored unit. */
  factor: number;
  /** Decimals that a forecast value is displayed with. */
  decimals: number;
}

export function getSpeedScale(unit: SpeedUnit): Scale {
  return { factor: UNITS_PER_KNOT[unit], decimals: SPEED_DECIMALS[unit] };
}

export const HEIGHT_SCALES: Record<Units['height'], Scale> = {
  m: { factor: 1, decimals: 1 },
  ft: { factor: 1 / METERS_PER_FOOT, decimals: 1 },
};

export const RAIN_SCALES: Record<Units['rain'], Scale> = {
  mm: { factor: 1, decimals: 1 },
  in: { factor: 1 / 25.4, decimals: 2 },
};

export const PERIOD_SCALE: Scale = { factor: 1, decimals: 0 };

export function convertFromCelsius(tempC: number, unit: Units['temperature']): number {
  return unit === 'celsius' ? tempC : tempC * 1.8 + 32;
}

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
