import {
  buildSpotForecast,
  type SeaInput,
  type SpotForecastInputs,
} from '@/domain/forecast/build-spot-forecast';
import type { ForecastModel, SpotForecast } from '@/domain/forecast/forecast';

import { getFetchedAt, type ForecastQueries } from './use-forecast-queries';

interface BuiltForecast {
  inputs: SpotForecastInputs;
  forecast: SpotForecast | undefined;
}

// Keyed by the weather cache entry, which is specific to one position, model and download. Two
// spots can share a position and differ in isFlatWater, so each case has its own map.
const seaForecasts = new WeakMap<object, BuiltForecast>();
const flatWaterForecasts = new WeakMap<object, BuiltForecast>();

export function getSeaInput({ marine }: ForecastQueries): SeaInput {
  if (!marine) return 'flatWater';
  if (marine.data) return marine.data.value;
  // Counting errors keeps the status at 'failed' during retries.
  return marine.errorUpdateCount > 0 ? 'failed' : 'loading';
}

/** Builds the forecast of `queries`. Every caller gets the same object until the data changes. */
export function selectSpotForecast(
  queries: ForecastQueries,
  model: ForecastModel,
): SpotForecast | undefined {
  const weatherEntry = queries.weather?.data;
  const fetchedAt = getFetchedAt(queries);
  if (!weatherEntry || fetchedAt === null) return undefined;

  const fill = queries.fill?.data?.value ?? null;
  const sea = getSeaInput(queries);
  const builtForecasts = sea === 'flatWater' ? flatWaterForecasts : seaForecasts;
  const previous = builtForecasts.get(weatherEntry);
  if (
    previous?.inputs.fill === fill &&
    previous.inputs.sea === sea &&
    previous.inputs.fetchedAt === fetchedAt
  ) {
    return previous.forecast;
  }

  const inputs = { model, weather: weatherEntry.value, fill, sea, fetchedAt };
  const forecast = buildSpotForecast(inputs);
  builtForecasts.set(weatherEntry, { inputs, forecast });
  return forecast;
}
