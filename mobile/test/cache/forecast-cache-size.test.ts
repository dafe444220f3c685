import { parseMarineResponse } from '@/api/forecast/marine-response';
import { parseWeatherResponse } from '@/api/forecast/weather-response';
import { FORECAST_MODELS } from '@/domain/forecast/forecast';
import { MAX_SPOT_COUNT } from '@/domain/spot';
import { createMarineResource, createWeatherResource } from '@/queries/forecast-resources';
import type { Resource } from '@/queries/resource';
import { createPersistentCache, type PersistentCache } from '@/stores/storage/persistent-cache';

import { createMarineBody, createWeatherBody, START_SECONDS } from '../api/forecast-bodies';
import { buildForecast } from '../domain/series-fixtures';
import { createFakeForecastProvider } from '../fakes/fake-forecast-provider';
import { createMemoryStorage } from '../fakes/memory-storage';
import { createTestRuntime } from '../helpers/runtime';
import { createConnection } from '../helpers/storage-connection';

const MAX_ENTRY_BYTES = 16_000;
const MEGABYTE = 1024 * 1024;
const POSITION = { lat: 47.65, lon: -2.76 };

const provider = createFakeForecastProvider();
const runtime = createTestRuntime({ forecast: provider });

async function downloadResource(cache: PersistentCache, resource: Resource<unknown>) {
  const value = await resource.fetchValue(new AbortController().signal);
  await cache.write(resource, { value, fetchedAt: Date.now() });
}

async function measureEntryBytes(resource: Resource<unknown>): Promise<number> {
  const storage = createMemoryStorage();
  await downloadResource(createPersistentCache(createConnection(storage)), resource);
  return Buffer.byteLength((await storage.getItem(`cache:${resource.key}`)) ?? '') || Infinity;
}

const fillColumn = (value: number) => Array<number>(14 * 24).fill(value);

test('stores 14 days of the widest weather values within 16 KB', async () => {
  const daily = {
    sunrise: Array(14).fill(START_SECONDS),
    sunset: Array(14).fill(START_SECONDS + 1),
  };
  const columns = {
    wind_speed_10m: fillColumn(45.55),
    wind_gusts_10m: fillColumn(65.55),
    wind_direction_10m: fillColumn(315.4),
    temperature_2m: fillColumn(-12.34),
    cloud_cover: fillColumn(100),
    precipitation: fillColumn(12.3),
    is_day: fillColumn(1),
    weather_code: fillColumn(99),
  };
  const fetchValue = async () => parseWeatherResponse(createWeatherBody(columns, { daily }));
  const resource = { ...createWeatherResource(runtime, POSITION, 'mixed'), fetchValue };
  expect(await measureEntryBytes(resource)).toBeLessThanOrEqual(MAX_ENTRY_BYTES);
});

test('stores 14 days of the widest marine values within 16 KB', async () => {
  const columns = {
    wave_height: fillColumn(12.345),
    wave_period: fillColumn(14.555),
    wave_direction: fillColumn(315),
    swell_wave_height: fillColumn(12.345),
    swell_wave_period: fillColumn(14.555),
    swell_wave_direction: fillColumn(315),
    sea_level_height_msl: fillColumn(-2.345),
    sea_surface_temperature: fillColumn(12.34),
  };
  const fetchValue = async () => parseMarineResponse(createMarineBody(columns));
  const resource = { ...createMarineResource(runtime, POSITION, 'default'), fetchValue };
  expect(await measureEntryBytes(resource)).toBeLessThanOrEqual(MAX_ENTRY_BYTES);
});

test.each([
  ['weather', createWeatherResource(runtime, POSITION, 'mixed')],
  ['marine', createMarineResource(runtime, POSITION, 'default')],
])('stores a %s entry in a fifth of the same hours as row objects', async (_name, resource) => {
  const { hours } = buildForecast({
    weather: await provider.fetchWeather(POSITION, 'mixed'),
    sea: await provider.fetchMarine(POSITION, 'default'),
  });
  expect(await measureEntryBytes(resource)).toBeLessThanOrEqual(JSON.stringify(hours).length / 5);
});

test("leaves 2.8 MB of a 7 MB store to the rider's data with 100 spots on all models", async () => {
  const storage = createMemoryStorage({ maxBytes: 7 * MEGABYTE });
  const riderData = 'x'.repeat(1.4 * MEGABYTE);
  await storage.setItem('data:spots', riderData);

  const cache = createPersistentCache(createConnection(storage));
  for (let index = 0; index < MAX_SPOT_COUNT; index++) {
    const position = { ...POSITION, lat: 46 + index / 50 };
    await downloadResource(cache, createMarineResource(runtime, position, 'default'));
    for (const model of FORECAST_MODELS) {
      await downloadResource(cache, createWeatherResource(runtime, position, model));
    }
  }

  await storage.setItem('data:sessions', riderData);
  expect(await storage.getItem('data:spots')).toBe(riderData);
  expect(await storage.getItem('data:sessions')).toBe(riderData);
});
