import type { ForecastHour } from '@/domain/forecast/forecast';
import { findMainLimitingFactor } from '@/domain/planner/limiting-factors';
import {
  findNextWindow,
  listWindows,
  MAX_COMPARED_SPOT_COUNT,
  pickBestWindows,
  pickComparedSpots,
} from '@/domain/planner/planner';
import { DAY_MS, HOUR_MS } from '@/domain/time';

import { TEST_NOW } from '../helpers/builders';
import { buildHourlyForecast, buildPlannerRow, buildWindForecast } from './planner-fixtures';

function buildRow(id: string, windsKt: number[], { favourite = false, dayIndex = 0 } = {}) {
  const forecast = buildWindForecast(windsKt, TEST_NOW + dayIndex * DAY_MS);
  return buildPlannerRow(forecast, { id, favourite });
}

describe('findNextWindow', () => {
  test('an earlier window wins over a favourite', () => {
    const rows = [buildRow('A', [5, 20, 20], { favourite: true }), buildRow('B', [20, 20])];
    expect(findNextWindow(rows, TEST_NOW)?.spot.id).toBe('B');
  });

  test('a favourite wins a tie', () => {
    const rows = [buildRow('A', [20, 20, 20]), buildRow('B', [20, 20], { favourite: true })];
    expect(findNextWindow(rows, TEST_NOW)?.spot.id).toBe('B');
  });

  test('windows in progress tie when their hours start at different minutes', () => {
    const halfHourRow = buildPlannerRow(buildWindForecast([20, 20], TEST_NOW - HOUR_MS / 2));
    const rows = [halfHourRow, buildRow('B', [20, 20], { favourite: true })];
    expect(findNextWindow(rows, TEST_NOW)?.spot.id).toBe('B');
  });
});

test('the best windows are the longest of each day, in time order', () => {
  const rows = [
    buildRow('tomorrow', [20, 20], { dayIndex: 1 }),
    buildRow('short', [20, 20]),
    buildRow('long', [5, 20, 20, 20]),
  ];
  const bestWindows = pickBestWindows(listWindows(rows, TEST_NOW));
  expect(bestWindows.map(({ spot }) => spot.id)).toEqual(['long', 'tomorrow']);
});

describe('pickComparedSpots', () => {
  test('leaves out a spot without a best window', () => {
    const rows = [buildRow('short', [20, 20]), buildRow('long', [20, 20, 20])];
    expect(pickComparedSpots([rows], TEST_NOW).map(({ id }) => id)).toEqual(['long']);
  });

  test('returns at most MAX_COMPARED_SPOT_COUNT spots', () => {
    const rowsByActivity = Array.from({ length: 20 }, (_, id) => [buildRow(`${id}`, [20, 20])]);
    expect(pickComparedSpots(rowsByActivity, TEST_NOW)).toHaveLength(MAX_COMPARED_SPOT_COUNT);
  });
});

describe('findMainLimitingFactor', () => {
  /** `getConditions` takes the hour's index from today's midnight. */
  function findFactor(getConditions: (hourIndex: number) => Partial<ForecastHour>) {
    const conditions = Array.from({ length: 12 * 24 }, (_, index) => getConditions(index));
    const forecast = buildHourlyForecast(conditions, TEST_NOW - 12 * HOUR_MS);
    return findMainLimitingFactor([buildPlannerRow(forecast)]);
  }

  test('is missing data on a day whose only windy hours have no verdict', () => {
    const main = findFactor((index) => (index % 24 < 3 ? { swellM: null } : { windKt: 5 }));
    expect(main?.factor).toBe('noData');
  });

  test('counts the days on which the factor prevails', () => {
    expect(findFactor((index) => (index < 9 * 24 ? { windKt: 5 } : { rainMmH: 9 }))).toEqual({
      factor: 'windLow',
      dayCount: 9,
    });
  });

  test.each([
    ['windHigh', { windKt: 40 }],
    ['swellHigh', { swellM: 4 }],
    ['offshore', { dirDeg: 90 }],
    ['gusts', { gustKt: 40 }],
    ['thunder', { isThunderNear: true }],
    ['noData', { swellM: null }],
  ])('names %s', (factor, conditions) => {
    expect(findFactor(() => conditions)?.factor).toBe(factor);
  });

  test('ignores the conditions of dark hours', () => {
    const main = findFactor((index) =>
      index % 24 === 14 ? { rainMmH: 9 } : { isDay: false, windKt: 5 },
    );
    expect(main?.factor).toBe('rain');
  });

  test('finds none in a polar night', () => {
    expect(findFactor(() => ({ isDay: false }))).toBeUndefined();
  });
});
