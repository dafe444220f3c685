import { addCalendarEntry, type CalendarEntry } from '@/domain/planner/calendar-entry';
import type { SpotWindow } from '@/domain/planner/planner';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { buildActivity, buildSpot, TEST_NOW } from '../helpers/builders';

const ROW = { spot: buildSpot(), activity: buildActivity(), timeZone: 'Europe/Paris' };

/** Adds a window of three hours that starts `offsetHours` after noon. */
function addWindow(entries: CalendarEntry[], offsetHours: number, now = TEST_NOW) {
  const start = TEST_NOW + offsetHours * HOUR_MS;
  const spotWindow = { ...ROW, window: { start, end: start + 3 * HOUR_MS } } as SpotWindow;
  return addCalendarEntry(entries, spotWindow, now);
}

test.each([
  ['within its day', 1, 3],
  ['past midnight', 11, 13],
])('a window that shifts %s updates its entry', (_, offsetHours, shiftedOffsetHours) => {
  const [first] = addWindow([], offsetHours);
  const entries = addWindow([first], shiftedOffsetHours);
  expect(entries).toMatchObject([{ uid: first.uid, sequence: first.sequence + 1 }]);
});

test('a second window of the day has its own UID', () => {
  const [second, first] = addWindow(addWindow([], 0), 6);
  expect(second.uid).not.toBe(first!.uid);
});

test('the UID holds and the sequence rises without the stored entries', () => {
  const [first] = addWindow([], 1);
  const [second] = addWindow([], 2, TEST_NOW + MINUTE_MS);
  expect(second.uid).toBe(first.uid);
  expect(second.sequence).toBeGreaterThan(first.sequence);
});
