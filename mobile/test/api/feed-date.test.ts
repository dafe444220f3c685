import { parseFeedDate } from '@/api/feeds/feed-date';

test.each([
  'Sat, 03 Jul 2027 10:00:00 CEST',
  'Sat, 03 Jul 2027 08:00 GMT',
  'Sat, 03 Jul 27 08:00:00 +0000',
  '3 Jul 27 04:00 EDT',
  'Saturday, 03-Jul-27 08:00:00 UT',
  'Sat,3 July 2027 13:30:00 +05:30',
  'Sat, 03 Jul 2027 10:00:00 +0200 (CEST)',
  'Sat, 03 Jul 2027 10:00:00 GMT+2',
  'sam., 03 juil. 2027 10:00:00 +0200',
  'Sat, Jul 3 2027 08:00:00 AM',
  'July 2, 2027 10:00 PM HST',
  '2027-07-03T08:00:00.000Z',
  '2027-07-03T10:00+02:00',
  '\n 2027-07-03  08:00:00 ',
])('reads %j as 08:00 UTC', (text) => {
  expect(parseFeedDate(text)).toBe(Date.UTC(2027, 6, 3, 8));
});

test('reads a two-digit year from 50 as the 20th century', () => {
  expect(parseFeedDate('03 Jul 99')).toBe(Date.UTC(1999, 6, 3));
});

test.each([
  '',
  'yesterday',
  '03/07/2027',
  '31 Feb 2027',
  '2027-13-01',
  '0000-00-00 00:00:00',
  '03 Jul 2027 25:00',
  '03 Jul 2027 10:00 XYZ',
])('returns null for %j', (text) => {
  expect(parseFeedDate(text)).toBeNull();
});
