import type { ForecastHour } from '@/domain/forecast/forecast';
import { listDayOutlooks } from '@/domain/planner/day-outlook';
import { ALL_DAY, isFreeHour } from '@/domain/planner/free-hours';
import { findLimitingFactor, findMainLimitingFactor } from '@/domain/planner/limiting-factors';
import {
  findNextWindow,
  listWindows,
  pickComparedSpots,
  type PlannerRow,
} from '@/domain/planner/planner';
import { rankWindows, pickBestWindows } from '@/domain/planner/ranking';
import { buildSpotPlan } from '@/domain/planner/spot-plan';
import { DAY_MS, HOUR_MS } from '@/domain/time';

import {
  buildActivity,
  buildConditions,
  buildHour,
  buildSpot,
  TEST_NOW,
} from '../helpers/builders';
import { buildHourlyForecast, buildPlannerRow, buildWindForecast } from './planner-fixtures';

const OPTIONS = { now: TEST_NOW };

function buildRow(id: string, windsKt: number[], { favourite = false, dayIndex = 0 } = {}) {
  const forecast = buildWindForecast(windsKt, TEST_NOW + dayIndex * DAY_MS);
  return buildPlannerRow(forecast, { id, favourite });
}

describe('findNextWindow', () => {
  test('an earlier window wins over a favourite', () => {
    const rows = [buildRow('A', [5, 20, 20], { favourite: true }), buildRow('B', [20, 20])];
    expect(findNextWindow(listWindows(rows, OPTIONS))?.spot.id).toBe('B');
  });

  test('a later window takes precedence over an uncertain one', () => {
    const rows = [buildRow('A', [20, 20]), buildRow('B', [20, 20], { dayIndex: 1 })];
    const gfs = buildWindForecast([5, 5]);
    const hours = gfs.hours.map((hour) => ({ ...hour, model: 'gfs' as const }));
    const modelsBySpotId = new Map([['A', { gfs: { ...gfs, hours } }]]);
    expect(findNextWindow(listWindows(rows, { ...OPTIONS, modelsBySpotId }))?.spot.id).toBe('B');
  });

  test('an uncertain window is next when there is no other', () => {
    const rows = [buildRow('A', [20, 20], { dayIndex: 8 })];
    expect(findNextWindow(listWindows(rows, OPTIONS))?.confidence).toBe('uncertain');
  });

  test('a favourite wins a tie', () => {
    const rows = [buildRow('A', [20, 20, 20]), buildRow('B', [20, 20], { favourite: true })];
    expect(findNextWindow(listWindows(rows, OPTIONS))?.spot.id).toBe('B');
  });

  test('windows in progress tie when their hours start at different minutes', () => {
    const halfHourRow = buildPlannerRow(buildWindForecast([20, 20], TEST_NOW - HOUR_MS / 2));
    const rows = [halfHourRow, buildRow('B', [20, 20], { favourite: true })];
    expect(findNextWindow(listWindows(rows, OPTIONS))?.spot.id).toBe('B');
  });
});

describe('ranking', () => {
  const repeatWind = (windKt: number, hourCount: number) => Array(hourCount).fill(windKt);
  const listRankedIds = (rows: PlannerRow[]) =>
    rankWindows(listWindows(rows, OPTIONS)).map(({ spot }) => spot.id);

  test.each([
    [
      'confidence over length',
      buildRow('B', repeatWind(20, 6), { dayIndex: 7 }),
      buildRow('A', [20, 20], { dayIndex: 1 }),
    ],
    ['length over quality', buildRow('B', repeatWind(20, 3)), buildRow('A', repeatWind(15, 4))],
    [
      'quality over length past 4 hours',
      buildRow('B', repeatWind(15, 8)),
      buildRow('A', repeatWind(20, 4)),
    ],
    [
      'quality over a favourite',
      buildRow('B', [25, 25], { favourite: true }),
      buildRow('A', [20, 20]),
    ],
    [
      'a favourite over an earlier start',
      buildRow('B', [20, 20]),
      buildRow('A', [5, 20, 20], { favourite: true }),
    ],
  ])('prefers %s', (_name, worseRow, betterRow) => {
    expect(listRankedIds([worseRow, betterRow])).toEqual(['A', 'B']);
  });

  test('prefers steady wind', () => {
    const rows = [33, 22].map((gustKt) =>
      buildPlannerRow(buildHourlyForecast([{ gustKt }, { gustKt }]), { id: `${gustKt}` }),
    );
    expect(listRankedIds(rows)).toEqual(['22', '33']);
  });

  test.each([
    ['a long period', { surfPeriodS: 14 }],
    ['offshore wind', { dirDeg: 90 }],
  ])('prefers %s for surf', (_name, betterHour) => {
    const activity = buildActivity({ sport: 'surf' });
    const rows = [{}, betterHour].map((overrides, index) => {
      const forecast = buildHourlyForecast(Array(2).fill({ windKt: 8, ...overrides }));
      const plan = buildSpotPlan(forecast, activity, buildConditions(), TEST_NOW);
      return { spot: buildSpot({ id: `${index}` }), activity, plan };
    });
    expect(listRankedIds(rows)).toEqual(['1', '0']);
  });

  test('keeps one best window a day, best first', () => {
    const rows = [
      buildRow('short', [20, 20]),
      buildRow('longer', [5, 20, 20, 20]),
      buildRow('tomorrow', repeatWind(20, 4), { dayIndex: 1 }),
    ];
    const bestWindows = pickBestWindows(listWindows(rows, OPTIONS));
    expect(bestWindows.map(({ spot }) => spot.id)).toEqual(['tomorrow', 'longer']);
  });
});

describe('free hours', () => {
  const freeHours = { weekdays: { startHour: 17, endHour: 24 }, weekends: ALL_DAY };
  const listHourCounts = (row: PlannerRow) =>
    listWindows([row], { ...OPTIONS, freeHours }).map(({ window }) => window.hours.length);

  test.each([
    ['a Tuesday to the evening', 0, 8, [3]],
    ['a Tuesday that leaves one hour to nothing', 0, 6, []],
    ['nothing on a Saturday', 4, 8, [8]],
  ])('trim %s', (_name, dayIndex, hourCount, expected) => {
    expect(listHourCounts(buildRow('A', Array(hourCount).fill(20), { dayIndex }))).toEqual(
      expected,
    );
  });

  test('follow the clock on the day that it changes', () => {
    const day = { end: Date.parse('2027-03-29T00:00:00+02:00'), isWeekend: false };
    const areFree = ['16', '17'].map((hour) =>
      isFreeHour(Date.parse(`2027-03-28T${hour}:00:00+02:00`), day, freeHours),
    );
    expect(areFree).toEqual([false, true]);
  });
});

describe('a day outlook', () => {
  const listOutlooks = (row: PlannerRow) => listDayOutlooks({ ...row, plan: row.plan! }, OPTIONS);

  test('has no window for a lone Go hour', () => {
    expect(listOutlooks(buildRow('A', [20, 5]))[0]).toMatchObject({
      level: 'go',
      bestWindow: undefined,
    });
  });

  test('cuts a window at midnight', () => {
    const outlooks = listOutlooks(buildRow('A', Array(15).fill(20))).slice(0, 2);
    expect(outlooks.map(({ bestWindow }) => bestWindow?.window.hours.length)).toEqual([12, 3]);
  });

  test('has the window within the free hours, not a better one outside them', () => {
    const row = buildRow('A', [20, 20, 20, 20, 5, 20, 20, 20]);
    const freeHours = { weekdays: { startHour: 18, endHour: 24 }, weekends: ALL_DAY };
    expect(
      listDayOutlooks({ ...row, plan: row.plan! }, { ...OPTIONS, freeHours })[0],
    ).toMatchObject({
      bestWindow: { window: { start: TEST_NOW + 6 * HOUR_MS, end: TEST_NOW + 8 * HOUR_MS } },
      isOutsideFreeHours: false,
    });
  });
});

test('the compared spots are those with a window that models could make likely', () => {
  const rows = [7, 2, 1, 0].map((dayIndex) => buildRow(`${dayIndex}`, [20, 20], { dayIndex }));
  const listIds = (maxCount: number) =>
    pickComparedSpots(listWindows(rows, OPTIONS), maxCount).map(({ id }) => id);
  expect([listIds(2), listIds(9)]).toEqual([
    ['0', '1'],
    ['0', '1', '2'],
  ]);
});

test('for surf, a flat sea is the limiting factor before an onshore wind', () => {
  const hour = buildHour({ windKt: 15, gustKt: 18, swellM: 0.1, surfHeightM: 0.1 });
  const activity = buildActivity({ sport: 'surf' });
  expect(findLimitingFactor([hour], activity, buildConditions())).toBe('swellLow');
});

describe('findMainLimitingFactor', () => {
  /** `getConditions` takes the hour's index from today's midnight. */
  function findFactor(getConditions: (hourIndex: number) => Partial<ForecastHour>) {
    const conditions = Array.from({ length: 12 * 24 }, (_, index) => getConditions(index));
    const forecast = buildHourlyForecast(conditions, TEST_NOW - 12 * HOUR_MS);
    return findMainLimitingFactor([buildPlannerRow(forecast)]);
  }

  test('is missing data on a day whose only windy hours have no verdict', () => {
    const mainFactor = findFactor((index) => (index % 24 < 3 ? { swellM: null } : { windKt: 5 }));
    expect(mainFactor?.factor).toBe('noData');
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
    const mainFactor = findFactor((index) =>
      index % 24 === 14 ? { rainMmH: 9 } : { isDay: false, windKt: 5 },
    );
    expect(mainFactor?.factor).toBe('rain');
  });

  test('finds none in a polar night', () => {
    expect(findFactor(() => ({ isDay: false }))).toBeUndefined();
  });
});
