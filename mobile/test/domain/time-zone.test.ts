import { tzOffset } from '@date-fns/tz';

import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { getCalendarDayIndex, getUtcOffsetMs } from '@/domain/time-zone';

test.each([
  ['Europe/Paris', '2026-03-29T00:59:59Z', 60],
  ['Europe/Paris', '2026-03-29T01:00:00Z', 120],
  ['Australia/Lord_Howe', '2026-04-04T14:59:59Z', 660],
  ['Australia/Lord_Howe', '2026-04-04T15:00:00Z', 630],
  // This clock change is at midnight UTC.
  ['Asia/Jerusalem', '2026-03-26T23:59:59Z', 120],
  ['Asia/Jerusalem', '2026-03-27T00:00:00Z', 180],
])('the offset of %s at %s is %d minutes', (timeZone, time, expectedMinutes) => {
  expect(getUtcOffsetMs(Date.parse(time), timeZone)).toBe(expectedMinutes * MINUTE_MS);
});

test('the cached offsets equal the uncached ones throughout a year', () => {
  const timeZone = 'America/Santiago';
  const times = Array.from({ length: 4 * 365 }, (_, index) => Date.UTC(2026, 0, 1, 6 * index));
  expect(times.map((time) => getUtcOffsetMs(time, timeZone))).toEqual(
    times.map((time) => tzOffset(timeZone, new Date(time)) * MINUTE_MS),
  );
});

test.each([
  ['Pacific/Auckland', '2026-06-17'],
  ['Pacific/Honolulu', '2026-06-16'],
])('noon UTC on 16 June 2026 is in %s on %s', (timeZone, expectedDate) => {
  expect(getCalendarDayIndex(Date.UTC(2026, 5, 16, 12), timeZone)).toBe(
    Date.parse(expectedDate) / DAY_MS,
  );
});
