import { parseWeatherResponse } from '@/api/forecast/weather-response';
import { weatherSeriesSchema } from '@/domain/forecast/forecast-series';
import { getUtcOffsetMs } from '@/domain/time-zone';

import { createWeatherBody, START_SECONDS } from './forecast-bodies';

const parseColumns = (...args: Parameters<typeof createWeatherBody>) =>
  parseWeatherResponse(createWeatherBody(...args));

test("stores the start as a UTC instant with the spot's time zone", () => {
  expect(parseColumns()).toMatchObject({
    startTime: START_SECONDS * 1000,
    timeZone: 'Europe/Paris',
  });
});

test.each([7200, 0, 20_700, -12_600])(
  'uses utc_offset_seconds %i for a time zone that the runtime lacks',
  (offsetSeconds) => {
    const fields = { timezone: 'Atlantis/Capital', utc_offset_seconds: offsetSeconds };
    const { timeZone, startTime } = weatherSeriesSchema.parse(parseColumns({}, fields));
    expect(getUtcOffsetMs(startTime, timeZone) / 1000).toBeCloseTo(offsetSeconds);
  },
);

test("takes an hour's rain and gust from the provider's next row", () => {
  expect(
    parseColumns({ wind_gusts_10m: [15, 18, 21], precipitation: [0, 1.2, 0.3] }),
  ).toMatchObject({
    windKt: [12, 14, 16],
    gustKt: [18, 21],
    rainMmH: [1.2, 0.3],
  });
});

test('counts an hour as daylight when both its start and its end are', () => {
  expect(parseColumns({ is_day: [0, 1, 1, 0] })?.daylight).toEqual([0, 1, 0, 0]);
});

test('counts an hour as daylight from 30 minutes before sunrise', () => {
  const listDaylightHours = (sunriseMinutes: number) => {
    const daily = {
      sunrise: [START_SECONDS + sunriseMinutes * 60],
      sunset: [START_SECONDS + 10.9 * 3600],
    };
    const isDay = Array.from({ length: 12 }, (_, hour) => Number(hour === 9 || hour === 10));
    const { daylight } = parseColumns({ is_day: isDay }, { daily })!;
    return daylight.flatMap((value, hour) => (value ? hour : []));
  };
  expect([8 * 60 + 5, 8 * 60 + 31].map(listDaylightHours)).toEqual([[8, 9], [9]]);
});

test('reads both 0 and 360 degrees as north', () => {
  expect(parseColumns({ wind_direction_10m: [0, 360, 359] })?.dirDeg).toEqual([0, 0, 359]);
});

test('replaces impossible values with null', () => {
  const series = parseColumns({
    wind_speed_10m: [-1, 9999, 16],
    wind_direction_10m: [-5, 400, 90],
    temperature_2m: [-273, 99, -0.3],
    cloud_cover: [-1, 101, 50],
    precipitation: [0, -2, 0],
  });
  expect(series).toMatchObject({
    windKt: [null, null, 16],
    dirDeg: [null, null, 90],
    tempC: [null, null, -0.3],
    cloudPct: [null, null, 50],
    rainMmH: [null, 0],
  });
});

test('has no sun times for a polar night or a polar day', () => {
  const daily = { sunrise: [0, 86_400, 200_000], sunset: [0, 172_800, 240_000] };
  expect(parseColumns({}, { daily })?.sunTimes).toEqual([{ sunrise: 200e6, sunset: 240e6 }]);
});

test.each([
  ['a nan latitude', '{"latitude":nan,"longitude":nan,"timezone":"GMT"}'],
  ['a null latitude', createWeatherBody({}, { latitude: null })],
  ['no hourly block', '{"latitude":-38,"longitude":-57.5}'],
  ['null wind throughout', createWeatherBody({ wind_speed_10m: [null, null] })],
])('reads %s as not covered', (_name, body) => {
  expect(parseWeatherResponse(body)).toBeNull();
});

test.each([
  ['an unrelated object', '{"status":"ok"}'],
  ['wind in km/h', createWeatherBody({}, { hourly_units: { wind_speed_10m: 'km/h' } })],
  ['no time zone', createWeatherBody({}, { timezone: undefined })],
  ['an impossible UTC offset', createWeatherBody({}, { utc_offset_seconds: 25 * 3600 })],
  ['a gap between hours', createWeatherBody({ time: [0, 3600, 10_800] })],
  ['text in a column', createWeatherBody({}, { hourly: { time: [0], wind_speed_10m: ['12'] } })],
])('rejects %s as an invalid response', (_name, body) => {
  expect(() => parseWeatherResponse(body)).toThrow(
    expect.objectContaining({ kind: 'invalidResponse' }),
  );
});
