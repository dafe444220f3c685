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
  /** Decimals that a typed value keeps. */
  inputDecimals: number;
  /** The increment of a stepper. */
  step: number;
}

function createScale(factor: number, decimals: number, step: number): Scale {
  return { factor, decimals, step, inputDecimals: Math.max(decimals, INPUT_DECIMALS) };
}

export function getSpeedScale(unit: SpeedUnit): Scale {
  return createScale(UNITS_PER_KNOT[unit], SPEED_DECIMALS[unit], unit === 'ms' ? 0.5 : 1);
}

export const HEIGHT_SCALES: Record<Units['height'], Scale> = {
  m: createScale(1, 1, 0.1),
  ft: createScale(1 / METERS_PER_FOOT, 1, 0.5),
};

export const RAIN_SCALES: Record<Units['rain'], Scale> = {
  mm: createScale(1, 1, 0.5),
  in: createScale(1 / 25.4, 2, 0.02),
};

export const PERIOD_SCALE = createScale(1, 0, 1);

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

/** Returns the largest multiple of the scale's step that does not exceed the stored `max`. */
export function getDisplayedMax(max: number, { factor, step, inputDecimals }: Scale): number {
  return roundDecimal(Math.floor((max * factor) / step + FLOAT_TOLERANCE) * step, inputDecimals);
}

/**
 * Preserves the decimals of a stored `value` that was typed in `scale`, and rounds any other. An
 * integer `value` counts as typed in the stored unit: 25 kt is exactly 46.3 km/h, and displays as 46.
 */
export function getDisplayedValue(value: number, scale: Scale): number {
  const converted = value * scale.factor;
  const typed = roundDecimal(converted, scale.inputDecimals);
  return !Number.isInteger(value) && Math.abs(converted - typed) < FLOAT_TOLERANCE
    ? typed
    : roundDecimal(converted, scale.decimals);
}

/** True if `lower` exceeds `upper`, both as stored and as a form displays them in `scale`. */
export function isRangeInverted(lower: number, upper: number, scale: Scale): boolean {
  return lower > upper && getDisplayedValue(lower, scale) > getDisplayedValue(upper, scale);
}
