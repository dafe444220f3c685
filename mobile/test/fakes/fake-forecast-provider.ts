import type { ForecastModel } from '@/domain/forecast/forecast';
import type { MarineSeries } from '@/domain/forecast/forecast-series';
import type { Position } from '@/domain/spot';
import { HOUR_MS } from '@/domain/time';
import type { ForecastProvider } from '@/services/forecast-provider';

import { getSunTimes, getTimeZone, isCoveredByArome, isInland } from './fake-geography';
import { getFakeLand, getFakeSea, getFakeWeather } from './fake-weather';
import {
  buildLandSeries,
  buildMarineSeries,
  buildWeatherSeries,
  getSeriesStartTime,
  listDayTimes,
  listHourTimes,
  restrictToWaveModel,
} from './series-builders';

const HORIZON_HOURS: Record<ForecastModel, number> = {
  mixed: Infinity,
  arome: 48,
  arpege: 100,
  ecmwf: Infinity,
  gfs: Infinity,
};

function buildSeaAround(position: Position, time: number): MarineSeries | null {
  if (isInland(position)) return null;
  const startTime = getSeriesStartTime(getTimeZone(position), time);
  const hours = listHourTimes(startTime).map((hourTime) => getFakeSea(position, hourTime));
  return buildMarineSeries(startTime, hours);
}

/** A provider of plausible weather. A position, model and hour always give the same values. */
export function createFakeForecastProvider(): ForecastProvider {
  return {
    async fetchWeather(position, model) {
      if (model === 'arome' && !isCoveredByArome(position)) return null;
      const timeZone = getTimeZone(position);
      const startTime = getSeriesStartTime(timeZone);
      const endTime = Date.now() + HORIZON_HOURS[model] * HOUR_MS;
      const hours = listHourTimes(startTime)
        .filter((time) => time < endTime)
        .map((time) => getFakeWeather(position, model, time));
      const sunTimes = listDayTimes(startTime).flatMap((day) => getSunTimes(position, day) ?? []);
      return buildWeatherSeries(timeZone, startTime, hours, sunTimes);
    },
    async fetchMarine(position, waveModel) {
      const series = buildSeaAround(position, Date.now());
      return series && restrictToWaveModel(series, waveModel);
    },
    async fetchLand(position) {
      const startTime = getSeriesStartTime(getTimeZone(position));
      const hours = listHourTimes(startTime).map((time) => getFakeLand(position, time));
      return buildLandSeries(startTime, hours);
    },
    async fetchPastWeather(position, range) {
      const timeZone = getTimeZone(position);
      const startTime = getSeriesStartTime(timeZone, range.startTime);
      const hours = listHourTimes(startTime).map((time) => getFakeWeather(position, 'mixed', time));
      return buildWeatherSeries(timeZone, startTime, hours);
    },
    fetchPastMarine: async (position, range) => buildSeaAround(position, range.startTime),
    prioritizePosition: () => () => undefined,
  };
}
