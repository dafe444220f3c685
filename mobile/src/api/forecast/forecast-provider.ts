import { roundDecimal } from '@/domain/decimal';
import { FORECAST_DAY_COUNT, type ForecastModel, type WaveModel } from '@/domain/forecast/forecast';
import { getInlandPosition } from '@/domain/forecast/thermal';
import type { Position } from '@/domain/spot';
import { HOUR_MS, type TimeRange } from '@/domain/time';
import type { ForecastProvider } from '@/services/forecast-provider';
import { ServiceError } from '@/services/service-error';

import { REQUEST_TIMEOUT_MS, sendRequest } from '../http';
import { LAND_VARIABLES, parseLandResponse } from './land-response';
import { MARINE_VARIABLES, parseMarineResponse, WAVE_VARIABLES } from './marine-response';
import { createRequestQueue } from './request-queue';
import { parseWeatherResponse, WEATHER_VARIABLES } from './weather-response';

const MODEL_IDS: Record<ForecastModel, string> = {
  mixed: 'best_match',
  arome: 'meteofrance_arome_france',
  arpege: 'meteofrance_arpege_seamless',
  ecmwf: 'ecmwf_ifs',
  gfs: 'ncep_gfs_global',
};

const COMMON_PARAMS = { timeformat: 'unixtime', timezone: 'auto' };

const WEATHER_PARAMS = {
  hourly: WEATHER_VARIABLES.join(','),
  daily: 'sunrise,sunset',
  wind_speed_unit: 'kn',
  cell_selection: 'sea',
};
const MARINE_PARAMS: Record<WaveModel, Record<string, string>> = {
  default: { hourly: MARINE_VARIABLES.join(',') },
  longRange: { hourly: WAVE_VARIABLES.join(','), models: 'ncep_gfswave025' },
};

const FORECAST_PERIOD_PARAMS = {
  past_days: 1,
  // The extra day completes the last one across a clock change and has its final rain and gust.
  forecast_days: FORECAST_DAY_COUNT + 1,
};

const NOT_COVERED_REASON = /no data is available/i;

interface ForecastProviderOptions {
  /** The origin that serves /v1/forecast. */
  forecastApiUrl: string;
  /** The origin that serves /v1/marine. */
  marineApiUrl: string;
  timeoutMs?: number;
}

/** Coordinates leave the phone with 2 decimals (about 1 km), because providers log them. */
const REQUEST_DECIMALS = 2;

/**
 * The dates are in the spot's zone, which can be unknown and is UTC−12 to UTC+14. The end has two
 * more hours: one completes the last hour, and the next holds its gust and rain.
 */
function getPastPeriodParams({ startTime, endTime }: TimeRange) {
  const formatUtcDate = (time: number) => new Date(time).toISOString().slice(0, 10);
  return {
    start_date: formatUtcDate(startTime - 12 * HOUR_MS),
    end_date: formatUtcDate(endTime + (14 + 2) * HOUR_MS),
  };
}

function getQueueGroup({ lat, lon }: Position): string {
  return `${lat},${lon}`;
}

/** Mixed is global, so its empty answer is a server fault. */
function requireMixedSeries<Series>(series: Series | null, variable: string): Series {
  if (series) return series;
  throw new ServiceError('invalidResponse', `Model ${MODEL_IDS.mixed} returned no ${variable}`);
}

/** Creates the adapter for the Open-Meteo forecast and marine protocols. */
export function createForecastProvider({
  forecastApiUrl,
  marineApiUrl,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: ForecastProviderOptions): ForecastProvider {
  let priority: { group: string } | undefined;
  // The provider allows an IP address five pending requests. A queue for each service stays under
  // that, and keeps one that hangs or refuses from delaying the others.
  const createService = (baseURL: string, url: string) => ({
    endpoint: { baseURL, url },
    enqueueRequest: createRequestQueue(() => priority?.group),
  });
  const weatherService = createService(forecastApiUrl, '/v1/forecast');
  const waveServices = {
    default: createService(marineApiUrl, '/v1/marine'),
    longRange: createService(marineApiUrl, '/v1/marine'),
  };

  /**
   * Resolves to the parsed body for `point`, or to null if it is not covered. The request
   * is queued with the others of the spot at `position`.
   */
  async function fetchSeries<Series>(
    { endpoint, enqueueRequest }: typeof weatherService,
    parseBody: (body: string) => Series | null,
    position: Position,
    params: Record<string, string | number>,
    signal?: AbortSignal,
    point = position,
  ): Promise<Series | null> {
    const sendQuery = () =>
      sendRequest({
        ...endpoint,
        params: {
          latitude: roundDecimal(point.lat, REQUEST_DECIMALS),
          longitude: roundDecimal(point.lon, REQUEST_DECIMALS),
          ...COMMON_PARAMS,
          ...params,
        },
        timeout: timeoutMs,
        validateStatus: (status) => status === 200 || status === 400,
      });
    const { status, data } = await enqueueRequest(getQueueGroup(position), sendQuery, signal);
    if (status === 200) return parseBody(data);
    if (NOT_COVERED_REASON.test(data)) return null;
    throw new ServiceError(
      'rejected',
      `Request to ${endpoint.url} failed with status 400: ${data}`,
    );
  }

  function fetchMarineSeries(
    position: Position,
    waveModel: WaveModel,
    periodParams: Record<string, string | number>,
    signal?: AbortSignal,
  ) {
    const params = { ...periodParams, ...MARINE_PARAMS[waveModel] };
    return fetchSeries(waveServices[waveModel], parseMarineResponse, position, params, signal);
  }

  return {
    async fetchWeather(position, model, signal) {
      const params = { ...FORECAST_PERIOD_PARAMS, ...WEATHER_PARAMS, models: MODEL_IDS[model] };
      const series = await fetchSeries(
        weatherService,
        parseWeatherResponse,
        position,
        params,
        signal,
      );
      return model === 'mixed' ? requireMixedSeries(series, 'wind data') : series;
    },

    fetchMarine: (position, waveModel, signal) =>
      fetchMarineSeries(position, waveModel, FORECAST_PERIOD_PARAMS, signal),

    async fetchLand(position, orientationDeg, signal) {
      const params = {
        ...FORECAST_PERIOD_PARAMS,
        models: MODEL_IDS.mixed,
        hourly: LAND_VARIABLES.join(','),
        cell_selection: 'land',
      };
      const point = getInlandPosition(position, orientationDeg);
      const series = await fetchSeries(
        weatherService,
        parseLandResponse,
        position,
        params,
        signal,
        point,
      );
      return requireMixedSeries(series, 'temperature');
    },

    async fetchPastWeather(position, range) {
      const params = { ...getPastPeriodParams(range), ...WEATHER_PARAMS, models: MODEL_IDS.mixed };
      const series = await fetchSeries(weatherService, parseWeatherResponse, position, params);
      return requireMixedSeries(series, 'past wind');
    },

    fetchPastMarine: (position, range) =>
      fetchMarineSeries(position, 'default', getPastPeriodParams(range)),

    prioritizePosition(position) {
      const ownPriority = { group: getQueueGroup(position) };
      priority = ownPriority;
      return () => {
        if (priority === ownPriority) priority = undefined;
      };
    },
  };
}
