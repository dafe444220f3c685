import { HOUR_MS } from '@/domain/time';
import {
  findBestHour,
  getPeakWindKt,
  getRemainingHours,
  listSafetyStops,
  listSkippedStops,
} from '@/domain/verdict/outlook';

import { buildActivity, buildConditions, buildHour, TEST_NOW } from '../helpers/builders';

const go = buildHour();
const marginal = buildHour({ windKt: 27 });
const noData = buildHour({ windKt: null });
const no = buildHour({ windKt: 5 });

test.each([
  ['go', [no, noData, marginal, go]],
  ['marginal', [no, noData, marginal]],
  ['noData', [no, noData]],
  ['no', [no]],
])('the best level is %s', (expected, hours) => {
  expect(
    findBestHour(hours, buildActivity(), buildConditions({ orientationDeg: null }))?.level,
  ).toBe(expected);
});

test('the earliest of equally good hours is the best', () => {
  expect(
    findBestHour([no, go, buildHour()], buildActivity(), buildConditions({ orientationDeg: null }))
      ?.hour,
  ).toBe(go);
});

test('the current hour is among the remaining hours', () => {
  const previous = buildHour({ time: TEST_NOW - HOUR_MS });
  expect(getRemainingHours([previous, go], TEST_NOW + HOUR_MS - 1)).toEqual([go]);
});

test('the peak wind ignores the night', () => {
  expect(getPeakWindKt([buildHour({ windKt: 40, isDay: false }), go])).toBe(20);
});

test('the peak wind of hours without data is null', () => {
  expect(getPeakWindKt([noData])).toBeNull();
});

test('a safety stop is listed once, at its first hour', () => {
  const firstStorm = buildHour({ time: TEST_NOW + HOUR_MS, isThunderNear: true });
  const secondStorm = buildHour({ time: TEST_NOW + 2 * HOUR_MS, isThunderNear: true });
  const activities = [buildActivity()];
  expect(
    listSafetyStops(
      [go, firstStorm, secondStorm],
      activities,
      buildConditions({ orientationDeg: null }),
    ),
  ).toEqual([{ stop: 'thunder', hour: firstStorm, hours: [firstStorm, secondStorm], activities }]);
});

test('an earlier gust stop of one activity does not hide a later one of another', () => {
  const squall = buildHour({ time: TEST_NOW + HOUR_MS, gustKt: 45 });
  const activities = [buildActivity({ sport: 'sup' }), buildActivity()];
  expect(listSafetyStops([go, squall], activities, buildConditions())).toMatchObject([
    { stop: 'gusts', hour: go, activities: [{ sport: 'sup' }] },
    { stop: 'gusts', hour: squall, activities: [{ sport: 'kitesurf' }] },
  ]);
});

test.each([
  [20, ['thunder']],
  [5, []],
])('at %d kt, a missing weather code skips %j', (windKt, expected) => {
  const hours = [buildHour({ windKt, isThunderNear: null })];
  expect(listSkippedStops(hours, [buildActivity()], buildConditions())).toEqual(expected);
});
