import { buildSpotPlan } from '@/domain/planner/spot-plan';
import { groupIntoWindows, summarizeWindow } from '@/domain/planner/windows';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { buildActivity, buildConditions, buildHour, TEST_NOW } from '../helpers/builders';
import { buildWindForecast } from './planner-fixtures';

function buildPlan(windsKt: (number | null)[], startTime = TEST_NOW, now = startTime) {
  return buildSpotPlan(
    buildWindForecast(windsKt, startTime),
    buildActivity(),
    buildConditions(),
    now,
  );
}

function listHourCounts(windsKt: (number | null)[]): number[] {
  return buildPlan(windsKt).windows.map(({ hours }) => hours.length);
}

test('two consecutive Go hours are a window', () => {
  expect(buildPlan([5, 20, 20, 5]).windows).toMatchObject([
    { start: TEST_NOW + HOUR_MS, end: TEST_NOW + 3 * HOUR_MS },
  ]);
});

test('one Go hour is not a window', () => {
  expect(listHourCounts([5, 20, 5])).toEqual([]);
});

test('a Marginal hour ends a window', () => {
  expect(listHourCounts([20, 20, 27, 20, 20, 20])).toEqual([2, 3]);
});

test('an hour without data splits a window', () => {
  expect(listHourCounts([20, 20, null, 20, 20])).toEqual([2, 2]);
});

test('hours on both sides of an absent hour are not consecutive', () => {
  const hours = [0, 2].map((offset) => buildHour({ time: TEST_NOW + offset * HOUR_MS }));
  expect(groupIntoWindows(hours, TEST_NOW)).toEqual([]);
});

test('a window continues across midnight', () => {
  const start = Date.parse('2026-06-16T23:00:00+02:00');
  expect(buildPlan([20, 20], start).windows).toMatchObject([
    { start, end: Date.parse('2026-06-17T01:00:00+02:00') },
  ]);
});

test.each([
  ['forward', '2027-03-28T01:00:00+01:00', '2027-03-28T04:00:00+02:00'],
  ['back', '2026-10-25T02:00:00+02:00', '2026-10-25T03:00:00+01:00'],
])('two Go hours are one window when the clocks go %s between them', (_, start, end) => {
  expect(buildPlan([20, 20], Date.parse(start)).windows).toMatchObject([
    { start: Date.parse(start), end: Date.parse(end) },
  ]);
});

test('a day of 23 hours has 23 hours', () => {
  const { days } = buildPlan(Array(48).fill(20), Date.parse('2027-03-28T00:00:00+01:00'));
  expect(days[0]?.hours).toHaveLength(23);
});

test('a window in progress starts at the current hour', () => {
  const { windows } = buildPlan([20, 20, 20, 20], TEST_NOW, TEST_NOW + 150 * MINUTE_MS);
  expect(windows[0]?.start).toBe(TEST_NOW + 2 * HOUR_MS);
});

test.each([
  [90, 1],
  [89, 0],
])('with %i minutes left, a window in progress counts %i', (minutesLeft, expected) => {
  const now = TEST_NOW + (120 - minutesLeft) * MINUTE_MS;
  expect(buildPlan([20, 20], TEST_NOW, now).windows).toHaveLength(expected);
});

describe('summarizeWindow', () => {
  const hours = [buildHour({ windKt: 18, gustKt: 30 }), buildHour({ windKt: 22, gustKt: 25 })];
  const window = { start: TEST_NOW, end: TEST_NOW + 2 * HOUR_MS, hours };

  test('gives the strongest wind and the strongest gust', () => {
    expect(summarizeWindow(window)).toMatchObject({ windKt: 22, gustKt: 30 });
  });
});
