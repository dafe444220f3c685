import type { ForecastHour } from '@/domain/forecast/forecast';
import { groupIntoRuns } from '@/domain/forecast/hour-runs';
import { addSeenWindow, findOverlapping, findWindowChange } from '@/domain/planner/window-change';
import { HOUR_MS } from '@/domain/time';

function buildWindow(startHour: number, endHour: number, windKt = 20) {
  const hours = Array.from(
    { length: endHour - startHour },
    (_, index) =>
      ({ time: (startHour + index) * HOUR_MS, windKt, surfHeightM: null }) as ForecastHour,
  );
  return groupIntoRuns(hours)[0]!;
}

const SEEN_WINDOWS = addSeenWindow([], buildWindow(13, 19), 0);
const NO_CHANGE = { windDeltaKt: 0, surfHeightDeltaM: 0, startDeltaHours: 0, lengthDeltaHours: 0 };

test('a change has the differences in wind, start and length', () => {
  const window = buildWindow(12, 20, 22);
  expect(findWindowChange(SEEN_WINDOWS, window, window, 0)).toMatchObject({
    windDeltaKt: 2,
    startDeltaHours: -1,
    lengthDeltaHours: 2,
  });
});

test('a window that only touches the seen one is new', () => {
  const window = buildWindow(19, 22);
  expect(findWindowChange(SEEN_WINDOWS, window, window, 0)).toBeUndefined();
});

test('elapsed hours are not a change', () => {
  const window = buildWindow(15, 19);
  expect(findWindowChange(SEEN_WINDOWS, window, window, 15.5 * HOUR_MS)).toMatchObject(NO_CHANGE);
});

test('trimmed hours are not a change', () => {
  const change = findWindowChange(SEEN_WINDOWS, buildWindow(15, 17), buildWindow(13, 19), 0);
  expect(change).toMatchObject(NO_CHANGE);
});

test('a seen window replaces those that it overlaps', () => {
  expect(addSeenWindow(SEEN_WINDOWS, buildWindow(14, 20), 0)).toMatchObject([
    { start: 14 * HOUR_MS, end: 20 * HOUR_MS },
  ]);
});

test('a seen window keeps the others until they are past', () => {
  expect(addSeenWindow(SEEN_WINDOWS, buildWindow(30, 34), 18 * HOUR_MS)).toHaveLength(2);
  expect(addSeenWindow(SEEN_WINDOWS, buildWindow(30, 34), 19 * HOUR_MS)).toHaveLength(1);
});

test('an exact match wins over a longer window that contains it', () => {
  const candidates = [buildWindow(13, 19), buildWindow(17, 19)];
  expect(findOverlapping(candidates, buildWindow(17, 19))).toBe(candidates[1]);
});
