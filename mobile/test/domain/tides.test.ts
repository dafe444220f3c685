import { listForecastDays } from '@/domain/forecast/forecast-days';
import { findTideExtrema, getDayTide, getLevelAt } from '@/domain/tides/tides';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import {
  buildForecast,
  createMarine,
  createWeather,
  repeatHour,
  START_TIME,
} from './series-fixtures';

/** Returns each extremum of hourly `levelsM` as [kind, hours after the first level]. */
function listExtrema(levelsM: (number | null)[]) {
  const samples = levelsM.map((seaLevelM, index) => ({ time: index * HOUR_MS, seaLevelM }));
  return findTideExtrema(samples).map(({ kind, time }) => [kind, time / HOUR_MS]);
}

function listDayTides(levelsM: number[]) {
  const forecast = buildForecast({
    weather: createWeather(repeatHour(96)),
    sea: createMarine(levelsM.map((seaLevelM) => ({ seaLevelM }))),
  });
  return listForecastDays(forecast, START_TIME).map((day) => getDayTide(forecast, day));
}

function createSineTide(highHour: number, hourCount: number): number[] {
  return Array.from({ length: hourCount }, (_, hour) =>
    Number((2 * Math.cos((2 * Math.PI * (hour - highHour)) / 12.42)).toFixed(2)),
  );
}

describe('findTideExtrema', () => {
  test('interpolates between hours', () => {
    expect(listExtrema([0, 1.5, 1, 0])).toEqual([['high', 1.25]]);
  });

  test.each([3.1, 3.35, 3.5, 3.8])('finds a high water at hour %d within 5 minutes', (highHour) => {
    const [, hour] = listExtrema(createSineTide(highHour, 8))[0] ?? [];
    expect(Math.abs(Number(hour) - highHour) * HOUR_MS).toBeLessThan(5 * MINUTE_MS);
  });

  test.each([
    [[0, 1, 1, 0], 1.5],
    [[0, 1, 1, 1, 0], 2],
  ])('gives the flat top of %j one high water, in its middle', (levelsM, expectedHour) => {
    expect(listExtrema(levelsM)).toEqual([['high', expectedHour]]);
  });

  test('does not take a pause in a rise for a high water', () => {
    expect(listExtrema([0, 1, 1, 2, 3])).toEqual([]);
  });

  test('finds both turns of a level that stays negative', () => {
    expect(listExtrema([-0.6, -0.4, -0.6, -0.8, -0.6])).toEqual([
      ['high', 1],
      ['low', 3],
    ]);
  });

  test('does not take the last value before a null tail for a turn', () => {
    expect(listExtrema([1, 0, 1, 2, null, null])).toEqual([['low', 1]]);
  });

  test('finds no turn across a gap', () => {
    expect(listExtrema([0, 1, null, 1, 0])).toEqual([]);
  });

  test('ignores a wobble of a centimetre', () => {
    expect(listExtrema([0, 0.01, 0, 0.01, 0])).toEqual([]);
  });
});

describe('getDayTide', () => {
  test('gives a high water just before midnight to that day alone', () => {
    const [first, second] = listDayTides(createSineTide(23.75, 72));
    expect(first?.extrema.at(-1)).toMatchObject({
      kind: 'high',
      time: START_TIME + 23.75 * HOUR_MS,
    });
    expect(second?.extrema[0]?.kind).toBe('low');
  });

  test('has no curve for a day past the data', () => {
    expect(listDayTides(createSineTide(3, 25))[1]).toEqual({ segments: [], extrema: [] });
  });
});

describe('getLevelAt', () => {
  const segment = [
    { time: 0, levelM: 1 },
    { time: HOUR_MS, levelM: 2 },
  ];

  test('interpolates between hours', () => {
    expect(getLevelAt([segment], HOUR_MS / 2)).toBe(1.5);
  });

  test.each([-1, 2 * HOUR_MS])('is null at time %d, outside the data', (time) => {
    expect(getLevelAt([segment], time)).toBeNull();
  });
});
