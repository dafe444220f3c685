import type { ForecastHour } from '@/domain/forecast/forecast';
import { HOUR_MS } from '@/domain/time';
import {
  findBestHour,
  findClosestHour,
  getDaylightPeak,
  getRemainingHours,
  listStopSpells,
} from '@/domain/verdict/outlook';

import { buildActivity, buildConditions, buildHour, TEST_NOW } from '../helpers/builders';

const goHour = buildHour();
const marginalHour = buildHour({ windKt: 27 });
const noDataHour = buildHour({ windKt: null });
const noHour = buildHour({ windKt: 5 });

test.each([
  ['go', [noHour, noDataHour, marginalHour, goHour]],
  ['marginal', [noHour, noDataHour, marginalHour]],
  ['noData', [noHour, noDataHour]],
  ['no', [noHour]],
])('the best level is %s', (expected, hours) => {
  expect(findBestHour(hours, buildActivity(), buildConditions())?.level).toBe(expected);
});

test('the earliest of equally good hours is the best', () => {
  expect(
    findBestHour([noHour, goHour, buildHour()], buildActivity(), buildConditions())?.hour,
  ).toBe(goHour);
});

test('the current hour is among the remaining hours', () => {
  const previous = buildHour({ time: TEST_NOW - HOUR_MS });
  expect(getRemainingHours([previous, goHour], TEST_NOW + HOUR_MS - 1)).toEqual([goHour]);
});

test('the peak wind ignores the night', () => {
  expect(getDaylightPeak([buildHour({ windKt: 40, isDay: false }), goHour], 'windKt')).toBe(20);
});

test('the peak wind of hours without data is null', () => {
  expect(getDaylightPeak([noDataHour], 'windKt')).toBeNull();
});

test('consecutive hours of a stop are one spell, and a gap starts another', () => {
  const hours = [true, true, false, true].map((isThunderNear, index) =>
    buildHour({ time: TEST_NOW + index * HOUR_MS, isThunderNear }),
  );
  expect(listStopSpells(hours, [buildActivity()], buildConditions())).toMatchObject([
    { stop: 'thunder', start: TEST_NOW, end: TEST_NOW + 2 * HOUR_MS },
    { stop: 'thunder', start: TEST_NOW + 3 * HOUR_MS, end: TEST_NOW + 4 * HOUR_MS },
  ]);
});

test('an earlier gust stop of one activity does not hide a later one of another', () => {
  const squall = buildHour({ time: TEST_NOW + HOUR_MS, gustKt: 38 });
  const activities = [buildActivity({ sport: 'sup' }), buildActivity()];
  expect(listStopSpells([goHour, squall], activities, buildConditions())).toMatchObject([
    { stop: 'gusts', start: goHour.time, activities: [{ sport: 'sup' }] },
    { stop: 'gusts', start: squall.time, activities: [{ sport: 'kitesurf' }] },
  ]);
});

describe('the hour that explains a day', () => {
  const nightHour = buildHour({ isDay: false });
  const findHour = (hours: ForecastHour[]) =>
    findClosestHour(hours, buildActivity(), buildConditions());

  test('is its best', () => {
    expect(findHour([noHour, marginalHour])).toBe(marginalHour);
  });

  test('is in daylight, with the wind nearest to the range', () => {
    const lightWindHour = buildHour({ windKt: 11 });
    expect(findHour([nightHour, noHour, lightWindHour])).toBe(lightWindHour);
  });

  test('is at night when no daylight is left', () => {
    expect(findHour([nightHour])).toBe(nightHour);
  });
});
