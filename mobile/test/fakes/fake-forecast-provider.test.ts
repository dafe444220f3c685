import { FORECAST_MODELS } from '@/domain/forecast/forecast';
import { weatherSeriesSchema } from '@/domain/forecast/forecast-series';

import { createFakeForecastProvider } from './fake-forecast-provider';

const COAST = { lat: 47.65, lon: -2.76 };
const provider = createFakeForecastProvider();

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-06-10T10:00:00Z')));
afterEach(() => jest.restoreAllMocks());

test('gives an hour the same wind on the next day', async () => {
  const first = await provider.fetchWeather(COAST, 'mixed');
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-06-11T10:00:00Z'));
  const second = await provider.fetchWeather(COAST, 'mixed');
  expect(second?.windKt.slice(0, -24)).toEqual(first?.windKt.slice(24));
});

test('gives each model its own wind', async () => {
  const series = await Promise.all(
    FORECAST_MODELS.map((model) => provider.fetchWeather(COAST, model)),
  );
  expect(new Set(series.map((item) => String(item?.windKt.slice(0, 24)))).size).toBe(5);
});

test('has both light and strong wind', async () => {
  const windKt = (await provider.fetchWeather(COAST, 'mixed'))?.windKt.map(Number) ?? [];
  expect(Math.min(...windKt)).toBeLessThan(10);
  expect(Math.max(...windKt)).toBeGreaterThan(20);
});

test.each([
  { lat: 90, lon: 180 },
  { lat: -90, lon: -180 },
  { lat: 0, lon: 0 },
])('returns a valid series at %j', async (position) => {
  const series = await provider.fetchWeather(position, 'mixed');
  expect(weatherSeriesSchema.parse(JSON.parse(JSON.stringify(series))).tempC).not.toContain(null);
});

test('does not cover Argentina with AROME', async () => {
  await expect(provider.fetchWeather({ lat: -38, lon: -57.5 }, 'arome')).resolves.toBeNull();
});

test('has no sea inland', async () => {
  await expect(provider.fetchMarine({ lat: 45.76, lon: 4.84 })).resolves.toBeNull();
});
