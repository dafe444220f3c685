import fc from 'fast-check';

import {
  getHourAt,
  getUpcomingHours,
  isForecastExpired,
  listForecastDays,
} from '@/domain/forecast/forecast-days';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { buildForecast, createWeather, repeatHour, START_TIME } from './series-fixtures';

function createForecast(hourCount: number, startTime = START_TIME, timeZone = 'Europe/Paris') {
  return buildForecast({ weather: createWeather(repeatHour(hourCount), startTime, timeZone) });
}

describe('listForecastDays', () => {
  test.each([
    ['2027-03-28T00:00:00+01:00', 23],
    ['2027-10-31T00:00:00+02:00', 25],
  ])('gives the Paris day that starts at %s %i hours', (midnight, hourCount) => {
    const start = Date.parse(midnight);
    const [today] = listForecastDays(createForecast(72, start - DAY_MS), start + 12 * HOUR_MS);
    expect(today?.start).toBe(start);
    expect(today?.hours).toHaveLength(hourCount);
  });

  test('starts on Sunday when a forecast from Friday is opened on Sunday', () => {
    const [today] = listForecastDays(
      createForecast(14 * 24),
      Date.parse('2027-03-28T15:00:00+02:00'),
    );
    expect(today?.start).toBe(Date.parse('2027-03-28T00:00:00+01:00'));
  });

  test("moves on at the spot's midnight", () => {
    const midnight = Date.parse('2027-03-27T00:00:00-03:00');
    const forecast = createForecast(72, midnight - DAY_MS, 'America/Argentina/Buenos_Aires');
    expect(listForecastDays(forecast, midnight - 1)[0]?.end).toBe(midnight);
    expect(listForecastDays(forecast, midnight)[0]?.start).toBe(midnight);
  });

  test('pads a short forecast to 12 days with missing values', () => {
    const days = listForecastDays(createForecast(24), START_TIME);
    expect(days).toHaveLength(12);
    expect(days[11]?.hours[12]).toMatchObject({ windKt: null, swellM: null, rainMmH: null });
  });

  test('gives each day its own sun times, or null', () => {
    const sunTimes = { sunrise: START_TIME + 31 * HOUR_MS, sunset: START_TIME + 43 * HOUR_MS };
    const days = listForecastDays({ ...createForecast(72), sunTimes: [sunTimes] }, START_TIME);
    expect(days.slice(0, 3).map((day) => day.sunTimes)).toEqual([null, sunTimes, null]);
  });

  test('lists consecutive hours, each in its day, in any zone and on any date', () => {
    const timeZones = [
      'Europe/Paris',
      'America/Santiago',
      'Australia/Lord_Howe',
      'Asia/Kathmandu',
      'Pacific/Kiritimati',
    ];
    const times = fc.integer({ min: START_TIME, max: START_TIME + 365 * DAY_MS });
    const property = fc.property(fc.constantFrom(...timeZones), times, (timeZone, now) => {
      const days = listForecastDays(createForecast(1, START_TIME, timeZone), now);
      const hourTimes = days.flatMap((day) => day.hours.map((hour) => hour.time));
      expect(days.findIndex(({ start, end }) => start <= now && now < end)).toBe(0);
      expect(new Set(hourTimes.map((time, index) => time - index * HOUR_MS)).size).toBe(1);
      expect(
        days.every(({ start, end, hours }) =>
          hours.every(({ time }) => start <= time && time < end),
        ),
      ).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('getUpcomingHours', () => {
  test('starts with the current hour and pads past the end', () => {
    const hours = getUpcomingHours(createForecast(2), START_TIME + 119 * MINUTE_MS, 3);
    expect(hours.map(({ time, windKt }) => [time, windKt])).toEqual([
      [START_TIME + HOUR_MS, 20],
      [START_TIME + 2 * HOUR_MS, null],
      [START_TIME + 3 * HOUR_MS, null],
    ]);
  });

  test("follows a half-hour zone's own hours", () => {
    const forecast = createForecast(24, Date.parse('2027-03-26T00:00:00+05:30'), 'Asia/Kolkata');
    const [hour] = getUpcomingHours(forecast, Date.parse('2027-03-26T14:45:00+05:30'), 1);
    expect(hour).toMatchObject({ time: Date.parse('2027-03-26T14:00:00+05:30'), windKt: 20 });
  });
});

describe('getHourAt', () => {
  test('returns the hour that contains the time', () => {
    expect(getHourAt(createForecast(2), START_TIME + 2 * HOUR_MS - 1)?.time).toBe(
      START_TIME + HOUR_MS,
    );
  });

  test.each([START_TIME - 1, START_TIME + 2 * HOUR_MS])('returns undefined at %i', (time) => {
    expect(getHourAt(createForecast(2), time)).toBeUndefined();
  });
});

describe('isForecastExpired', () => {
  test('is true from the end of the last hour that has wind', () => {
    const forecast = buildForecast({ weather: createWeather([{}, { windKt: null }]) });
    expect(isForecastExpired(forecast, START_TIME + HOUR_MS - 1)).toBe(false);
    expect(isForecastExpired(forecast, START_TIME + HOUR_MS)).toBe(true);
  });
});
