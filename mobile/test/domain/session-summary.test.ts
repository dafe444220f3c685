import type { ForecastHour } from '@/domain/forecast/forecast';
import { summarizeSession } from '@/domain/sessions/session-summary';
import { HOUR_MS } from '@/domain/time';

import { buildHour } from '../helpers/builders';
import { buildSession } from '../helpers/session-builders';

const FIRST_HOUR = '2026-06-15T12:00:00.000Z';

function summarizeHours(hours: Partial<ForecastHour>[], start = FIRST_HOUR) {
  const firstTime = Date.parse(FIRST_HOUR);
  return summarizeSession(
    buildSession({
      start,
      end: new Date(firstTime + hours.length * HOUR_MS).toISOString(),
      snapshot: hours.map((hour, index) =>
        buildHour({ ...hour, time: firstTime + index * HOUR_MS }),
      ),
    }),
  );
}

test('weights each hour by its overlap with the session', () => {
  const summary = summarizeHours([{ windKt: 10 }, { windKt: 20 }], '2026-06-15T12:45:00.000Z');
  expect(summary.windKt).toBe(18);
});

test('takes the strongest gust', () => {
  expect(summarizeHours([{ gustKt: 31 }, { gustKt: 25 }]).gustKt).toBe(31);
});

test('omits a missing value from the mean', () => {
  expect(summarizeHours([{ swellM: null }, { swellM: 2 }]).swellM).toBe(2);
});

test('counts a value of 0 in the mean', () => {
  expect(summarizeHours([{ windKt: 0 }, { windKt: 10 }]).windKt).toBe(5);
});

test.each([
  [350, 10, 0],
  [330, 10, 350],
  [180, 270, 225],
  [90, 270, null],
])('the mean direction of %d° and %d° is %p', (first, second, expected) => {
  expect(summarizeHours([{ dirDeg: first }, { dirDeg: second }]).dirDeg).toBe(expected);
});

test('flat water has a swell of 0 and no period', () => {
  expect(summarizeHours([{ swellM: 0, swellPeriodS: 0 }])).toMatchObject({
    swellM: 0,
    swellPeriodS: null,
  });
});

test('a session without a snapshot has only a duration', () => {
  expect(summarizeSession(buildSession({ snapshot: [] }))).toEqual({
    windKt: null,
    gustKt: null,
    dirDeg: null,
    swellDirDeg: null,
    swellM: null,
    swellPeriodS: null,
    tempC: null,
    durationMs: 2 * HOUR_MS,
  });
});

test.each([
  [1, 0],
  [0, null],
])('a swell of %d m from 350° and 10° has the direction %p', (swellM, expected) => {
  const hours = [350, 10].map((swellDirDeg) => ({ swellM, swellDirDeg }));
  expect(summarizeHours(hours).swellDirDeg).toBe(expected);
});
