import { getCooldownMinutes, pruneReporter, type Reporter } from '@/domain/reports/reporter';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { TEST_NOW } from '../helpers/builders';
import { buildReport } from '../helpers/report-builders';

const REPORT = buildReport();
const REPORTER: Reporter = {
  deviceTag: 'tag',
  hiddenReports: [REPORT],
  ownReports: [{ ...REPORT, postedAt: TEST_NOW }],
};

test.each([
  [-0.5, 15],
  [0, 15],
  [14.5, 1],
  [15, 0],
])('%d minutes after a post, the cooldown is %d minutes', (elapsedMinutes, expectedMinutes) => {
  const now = TEST_NOW + elapsedMinutes * MINUTE_MS;
  expect(getCooldownMinutes(REPORTER, REPORT.spotKey, now)).toBe(expectedMinutes);
});

test('another spot has no cooldown', () => {
  expect(getCooldownMinutes(REPORTER, '0.000_0.000', TEST_NOW)).toBe(0);
});

test('a post dated in the future causes no cooldown', () => {
  expect(getCooldownMinutes(REPORTER, REPORT.spotKey, TEST_NOW - HOUR_MS)).toBe(0);
});

test('pruning removes expired references and keeps the device tag', () => {
  expect(pruneReporter(REPORTER, TEST_NOW + 4 * HOUR_MS)).toEqual({
    deviceTag: 'tag',
    hiddenReports: [],
    ownReports: [],
  });
});
