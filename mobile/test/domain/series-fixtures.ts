import { buildSpotForecast, type SpotForecastInputs } from '@/domain/forecast/build-spot-forecast';
import type { SpotForecast } from '@/domain/forecast/forecast';

import { createHourConditions, type HourConditions } from '../fakes/constant-forecast-provider';
import { buildMarineSeries, buildWeatherSeries } from '../fakes/series-builders';

type Hours = Partial<HourConditions>[];

/** Midnight in Paris on Friday 26 March 2027, two days before the clocks go forward. */
export const START_TIME = Date.parse('2027-03-26T00:00:00+01:00');

export function repeatHour(hourCount: number, conditions: Partial<HourConditions> = {}): Hours {
  return Array.from({ length: hourCount }, () => conditions);
}

export function createWeather(hours: Hours, startTime = START_TIME, timeZone = 'Europe/Paris') {
  return buildWeatherSeries(timeZone, startTime, hours.map(createHourConditions));
}

export function createMarine(hours: Hours, startTime = START_TIME) {
  return buildMarineSeries(startTime, hours.map(createHourConditions));
}

export function buildForecast(inputs: Partial<SpotForecastInputs>): SpotForecast {
  const forecast = buildSpotForecast({
    model: 'mixed',
    weather: createWeather(repeatHour(3)),
    fill: null,
    sea: 'loading',
    longRangeSea: null,
    fetchedAt: START_TIME,
    ...inputs,
  });
  if (!forecast) throw new Error('inputs has no weather series');
  return forecast;
}
