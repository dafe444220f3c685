import { dragFreeSpan } from '@/domain/planner/free-hours';

test.each([
  ['moves the start to a whole hour', [0, 24], 1, 16.8, [17, 24]],
  ['moves the nearer bound', [8, 20], 19, 13, [8, 13]],
  ['keeps the minimum duration of a window', [8, 12], 8, 20, [10, 12]],
  ['stays within the day', [8, 12], 12, 30, [8, 24]],
  ['draws a span on an empty bar', [0, 0], 18, 9, [9, 18]],
] as const)(
  'a drag %s',
  (_, [startHour, endHour], fromHour, toHour, [expectedStart, expectedEnd]) => {
    expect(dragFreeSpan({ startHour, endHour }, fromHour, toHour)).toEqual({
      startHour: expectedStart,
      endHour: expectedEnd,
    });
  },
);
