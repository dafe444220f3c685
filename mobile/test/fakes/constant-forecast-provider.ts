import type { ForecastModel } from '@/domain/forecast/forecast';
import { HOUR_MS } from '@/domain/time';
import type { ForecastProvider } from '@/services/forecast-provider';

import {
  buildLandSeries,
  buildMarineSeries,
  buildWeatherSeries,
  getSeriesStartTime,
  listDayTimes,
  listHourTimes,
  restrictToWaveModel,
  type MarineConditions,
  type WeatherConditions,
} from './series-builders';

export type HourConditions = WeatherConditions & MarineConditions;

export interface ConstantForecastOptions {
  timeZone?: string;
  /** Returns the values that differ in the hour that starts at `time`. Sea and land use 'mixed'. */
  getOverrides?: (time: number, model: ForecastModel) => Partial<HourConditions> | undefined;
  /** The models that do not cover any position. */
  uncoveredModels?: readonly ForecastModel[];
}

/** Fills in values that are Go for kitesurf: 20 kt, gusts 5 kt over the wind, dry, daylight. */
export function createHourConditions(conditions: Partial<HourConditions> = {}): HourConditions {
  const { windKt = 20, swellM = 1, swellPeriodS = 8, swellDirDeg = 260 } = conditions;
  return {
    windKt,
    gustKt: windKt === null ? null : windKt + 5,
    dirDeg: 270,
    tempC: 18,
    cloudPct: 20,
    rainMmH: 0,
    isDay: true,
    hasThunder: false,
    hasFog: false,
    swellM,
    swellPeriodS,
    swellDirDeg,
    surfHeightM: swellM,
    surfPeriodS: swellPeriodS,
    surfDirDeg: swellDirDeg,
    seaLevelM: 0,
    waterTempC: 15,
    ...conditions,
  };
}

/** A provider with the same `conditions` in every hour, for every model and position. */
export function createConstantForecastProvider(
  conditions: Partial<HourConditions> = {},
  { timeZone = 'Europe/Paris', getOverrides, uncoveredModels = [] }: ConstantForecastOptions = {},
): ForecastProvider {
  const listHours = (startTime: number, model: ForecastModel) =>
    listHourTimes(startTime).map((time) =>
      createHourConditions({ ...conditions, ...getOverrides?.(time, model) }),
    );

  return {
    async fetchWeather(_position, model) {
      if (uncoveredModels.includes(model)) return null;
      const startTime = getSeriesStartTime(timeZone);
      const sunTimes = listDayTimes(startTime).map((midnight) => ({
        sunrise: midnight + 7 * HOUR_MS,
        sunset: midnight + 20 * HOUR_MS,
      }));
      return buildWeatherSeries(timeZone, startTime, listHours(startTime, model), sunTimes);
    },
    async fetchMarine(_position, waveModel) {
      const startTime = getSeriesStartTime(timeZone);
      return restrictToWaveModel(
        buildMarineSeries(startTime, listHours(startTime, 'mixed')),
        waveModel,
      );
    },
    async fetchLand() {
      const startTime = getSeriesStartTime(timeZone);
      return buildLandSeries(startTime, listHours(startTime, 'mixed'));
    },
    async fetchPastWeather(_position, range) {
      const startTime = getSeriesStartTime(timeZone, range.startTime);
      return buildWeatherSeries(timeZone, startTime, listHours(startTime, 'mixed'));
    },
    async fetchPastMarine(_position, range) {
      const startTime = getSeriesStartTime(timeZone, range.startTime);
      return buildMarineSeries(startTime, listHours(startTime, 'mixed'));
    },
    prioritizePosition: () => () => undefined,
  };
}
