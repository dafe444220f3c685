import { selectCoveredHours } from '@/domain/sessions/session-snapshot';
import { HOUR_MS } from '@/domain/time';

import { buildHour } from '../helpers/builders';

function selectHourNumbers(hourNumbers: number[], startHour: number, endHour: number): number[] {
  const hours = hourNumbers.map((hourNumber) => buildHour({ time: hourNumber * HOUR_MS }));
  const range = { startTime: startHour * HOUR_MS, endTime: endHour * HOUR_MS };
  return selectCoveredHours(hours, range).map(({ time }) => time / HOUR_MS);
}

test.each([
  [14, 16, [14, 15]],
  [14.5, 16.25, [14, 15, 16]],
  [14.25, 14.5, [14]],
  [12.5, 15, []],
  [16, 18.5, []],
])('from hour %d to %d selects %j of hours 13 to 17', (startHour, endHour, expected) => {
  expect(selectHourNumbers([13, 14, 15, 16, 17], startHour, endHour)).toEqual(expected);
});

test('follows the hours of a zone with a half-hour offset', () => {
  expect(selectHourNumbers([13.5, 14.5, 15.5], 14, 15)).toEqual([13.5, 14.5]);
});

test('selects nothing when a covered hour has no wind', () => {
  const hours = [buildHour({ time: 0 }), buildHour({ time: HOUR_MS, windKt: null })];
  expect(selectCoveredHours(hours, { startTime: 0, endTime: 2 * HOUR_MS })).toEqual([]);
});

test('drops the fields that a snapshot does not store', () => {
  const hour = { ...buildHour({ time: 0 }), addedField: 1 };
  const [snapshotHour] = selectCoveredHours([hour], { startTime: 0, endTime: HOUR_MS });
  expect(snapshotHour).not.toHaveProperty('addedField');
});
