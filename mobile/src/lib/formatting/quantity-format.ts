import type { TFunction } from 'i18next';

import {
  convertFromCelsius,
  getDisplayedMax,
  getDisplayedValue,
  getSpeedScale,
  HEIGHT_SCALES,
  METERS_PER_FOOT,
  METERS_PER_MILE,
  PERIOD_SCALE,
  RAIN_SCALES,
  type Scale,
  type Units,
} from '@/domain/units';

import { MISSING_VALUE, type NumberFormat } from './number-format';

/** A quantity in the rider's unit. Its functions take stored values. */
export type Measure = ReturnType<typeof createMeasure>;

function createMeasure(scale: Scale, unitLabel: string, numberFormat: NumberFormat) {
  const convert = (value: number) => value * scale.factor;

  function formatValue(value: number | null, decimals = scale.decimals): string {
    return numberFormat.formatNumber(value === null ? null : convert(value), decimals);
  }

  function format(value: number | null, decimals = scale.decimals): string {
    return numberFormat.formatQuantity(value === null ? null : convert(value), unitLabel, decimals);
  }

  /** Returns one value if `min` and `max` are displayed alike. */
  function formatRange(min: number, max: number): string {
    return formatValue(min) === formatValue(max)
      ? format(max)
      : `${formatValue(min)}–${format(max)}`;
  }

  /** Formats a limit that the rider set, as its form shows it: 16.5 kt is not rounded to 17. */
  function formatLimit(limit: number): string {
    return numberFormat.formatQuantity(
      getDisplayedValue(limit, scale),
      unitLabel,
      scale.inputDecimals,
    );
  }

  function formatLimitRange(min: number, max: number): string {
    const minText = numberFormat.formatNumber(getDisplayedValue(min, scale), scale.inputDecimals);
    return `${minText}–${formatLimit(max)}`;
  }

  /** Rounds a field's maximum down, so that the displayed number is itself a valid value. */
  function formatMax(max: number): string {
    return numberFormat.formatQuantity(getDisplayedMax(max, scale), unitLabel, scale.inputDecimals);
  }

  return {
    ...scale,
    unitLabel,
    convert,
    format,
    formatValue,
    formatRange,
    formatLimit,
    formatLimitRange,
    formatMax,
  };
}

/** Every parameter is a stored value: knots, metres, seconds, mm/h or °C. */
export function createQuantityFormat(t: TFunction, units: Units, numberFormat: NumberFormat) {
  const { formatNumber, formatQuantity } = numberFormat;
  const speed = createMeasure(getSpeedScale(units.speed), t(`units.${units.speed}`), numberFormat);
  const height = createMeasure(
    HEIGHT_SCALES[units.height],
    t(`units.${units.height}`),
    numberFormat,
  );
  const period = createMeasure(PERIOD_SCALE, t('units.s'), numberFormat);
  const rain = createMeasure(RAIN_SCALES[units.rain], t(`units.rain.${units.rain}`), numberFormat);
  const temperatureUnitLabel = t(`units.${units.temperature}`);
  const distanceUnitLabel = t(`units.${units.distance}`);
  const [longDistanceUnitM, shortDistanceUnitM, shortDistanceUnitLabel] =
    units.distance === 'km'
      ? [1000, 1, t('units.m')]
      : [METERS_PER_MILE, METERS_PER_FOOT, t('units.ft')];

  const convertTemperature = (tempC: number) => convertFromCelsius(tempC, units.temperature);

  function formatTemperatureValue(tempC: number | null): string {
    return formatNumber(tempC === null ? null : convertTemperature(tempC));
  }

  function formatTemperature(tempC: number | null): string {
    return formatQuantity(tempC === null ? null : convertTemperature(tempC), temperatureUnitLabel);
  }

  function formatDegrees(tempC: number | null): string {
    return tempC === null ? MISSING_VALUE : `${formatTemperatureValue(tempC)}°`;
  }

  function formatTemperatureRise(riseC: number): string {
    return `${formatNumber(convertTemperature(riseC) - convertTemperature(0), 1)}°`;
  }

  /** Any rain displays as at least the last decimal: 0.1 mm is 0.004 in, which would round to 0. */
  function raiseToDisplayedRain(rainMmH: number | null): number | null {
    return rainMmH && Math.max(rainMmH, 10 ** -rain.decimals / rain.factor);
  }

  function formatDistance(distanceM: number): string {
    const shortDistance = Math.round(distanceM / shortDistanceUnitM / 10) * 10;
    if (shortDistance < 1000) return formatQuantity(shortDistance, shortDistanceUnitLabel);
    const distance = distanceM / longDistanceUnitM;
    return formatQuantity(distance, distanceUnitLabel, distance < 10 ? 1 : 0);
  }

  function formatDistanceValue(distanceM: number | null): string {
    return formatNumber(distanceM === null ? null : distanceM / longDistanceUnitM, 1);
  }

  return {
    /** For code that treats several quantities alike. */
    measures: { speed, height, period, rain },

    speedUnitLabel: speed.unitLabel,
    /** "18 kt" */
    formatSpeed: speed.format,
    /** "18" */
    formatSpeedValue: speed.formatValue,
    /** "15–22 kt" */
    formatSpeedRange: speed.formatRange,
    formatMaxSpeed: speed.formatMax,

    heightUnitLabel: height.unitLabel,
    /** "1.2 m" or "3.9 ft", for swell and tide. */
    formatHeight: height.format,
    formatHeightValue: height.formatValue,
    formatHeightRange: height.formatRange,

    periodUnitLabel: period.unitLabel,
    /** "11 s" */
    formatPeriod: period.format,
    formatPeriodValue: period.formatValue,

    rainUnitLabel: rain.unitLabel,
    /** "0.5 mm/h" or "0.02 in/h" */
    formatRain: (rainMmH: number | null) => rain.format(raiseToDisplayedRain(rainMmH)),
    formatRainValue: (rainMmH: number | null) => rain.formatValue(raiseToDisplayedRain(rainMmH)),

    temperatureUnitLabel,
    /** "15 °C" or "59 °F" */
    formatTemperature,
    /** "59" */
    formatTemperatureValue,
    /** "59°", for dense rows and lanes. */
    formatDegrees,
    /** A difference of temperatures: "6°" or "10.8°". */
    formatTemperatureRise,
    convertTemperature,

    /** "3.2 km" or "2 mi". Short distances are in metres or feet: "200 m", "660 ft". */
    formatDistance,
    distanceUnitLabel,
    /** "33.6", always in `distanceUnitLabel`. */
    formatDistanceValue,
  };
}
