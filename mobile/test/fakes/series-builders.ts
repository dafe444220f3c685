import { TZDate } from '@date-fns/tz';
import { startOfDay } from 'date-fns';

import {
  FORECAST_DAY_COUNT,
  type ForecastHour,
  type SunTimes,
  type WaveModel,
} from '@/domain/forecast/forecast';
import type { LandSeries, MarineSeries, WeatherSeries } from '@/domain/forecast/forecast-series';
import { DAY_MS, HOUR_MS } from '@/domain/time';

export type WeatherConditions = Pick<
  ForecastHour,
  'windKt' | 'gustKt' | 'dirDeg' | 'tempC' | 'cloudPct' | 'rainMmH' | 'isDay' | 'hasFog'
> & { hasThunder: boolean | null };

export type LandConditions = Pick<ForecastHour, 'tempC' | 'cloudPct'>;

export type MarineConditions = Pick<
  ForecastHour,
  | 'swellM'
  | 'swellPeriodS'
  | 'swellDirDeg'
  | 'surfHeightM'
  | 'surfPeriodS'
  | 'surfDirDeg'
  | 'seaLevelM'
  | 'waterTempC'
>;

/** Yesterday, the forecast days and one more, like the real adapter's requests. */
const SERIES_DAY_COUNT = FORECAST_DAY_COUNT + 2;

/** Returns the start of the day before `time` in `timeZone`. */
export function getSeriesStartTime(timeZone: string, time = Date.now()): number {
  return startOfDay(new TZDate(time, timeZone)).getTime() - DAY_MS;
}

export function listHourTimes(startTime: number): number[] {
  return Array.from({ length: SERIES_DAY_COUNT * 24 }, (_, index) => startTime + index * HOUR_MS);
}

export function listDayTimes(startTime: number): number[] {
  return Array.from({ length: SERIES_DAY_COUNT }, (_, index) => startTime + index * DAY_MS);
}

function convertFlag(flag: boolean | null): number | null {
  return flag === null ? null : Number(flag);
}

function getWeatherCode({ hasThunder, hasFog }: WeatherConditions): number | null {
  if (hasThunder === null) return null;
  if (hasThunder) return 95;
  return hasFog ? 45 : 0;
}

export function buildWeatherSeries(
  timeZone: string,
  startTime: number,
  hours: WeatherConditions[],
  sunTimes: SunTimes[] = [],
): WeatherSeries {
  return {
    timeZone,
    startTime,
    windKt: hours.map((hour) => hour.windKt),
    gustKt: hours.map((hour) => hour.gustKt),
    dirDeg: hours.map((hour) => hour.dirDeg),
    tempC: hours.map((hour) => hour.tempC),
    cloudPct: hours.map((hour) => hour.cloudPct),
    rainMmH: hours.map((hour) => hour.rainMmH),
    daylight: hours.map((hour) => convertFlag(hour.isDay)),
    weatherCode: hours.map(getWeatherCode),
    sunTimes,
  };
}

export function buildMarineSeries(startTime: number, hours: MarineConditions[]): MarineSeries {
  return {
    startTime,
    swellM: hours.map((hour) => hour.swellM),
    swellPeriodS: hours.map((hour) => hour.swellPeriodS),
    swellDirDeg: hours.map((hour) => hour.swellDirDeg),
    surfHeightM: hours.map((hour) => hour.surfHeightM),
    surfPeriodS: hours.map((hour) => hour.surfPeriodS),
    surfDirDeg: hours.map((hour) => hour.surfDirDeg),
    seaLevelM: hours.map((hour) => hour.seaLevelM),
    waterTempC: hours.map((hour) => hour.waterTempC),
  };
}

/** The long-range wave model has no sea level or water temperature. */
export function restrictToWaveModel(series: MarineSeries, waveModel: WaveModel): MarineSeries {
  return waveModel === 'default' ? series : { ...series, seaLevelM: [], waterTempC: [] };
}

export function buildLandSeries(startTime: number, hours: LandConditions[]): LandSeries {
  return {
    startTime,
    tempC: hours.map((hour) => hour.tempC),
    cloudPct: hours.map((hour) => hour.cloudPct),
  };
}
