import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { i18n } from '@/lib/i18n';
import { formatTideRule, formatTideState } from '@/lib/tide-text';

import { buildTide } from '../helpers/tide-builders';

const normalizeSpaces = (text: string | null) => text?.replaceAll('\u00A0', ' ');

test.each([
  ['en', 120, 150, '2 h before to 2 h 30 after high water'],
  ['en', 0, 60, 'up to 1 h after high water'],
  ['en', 90, 0, 'up to 1 h 30 before high water'],
  ['fr', 120, 150, 'de 2 h avant à 2 h 30 après la pleine mer'],
])('words a rule in %s, %d and %d minutes', (language, minutesBefore, minutesAfter, expected) => {
  const rule = { stage: 'high' as const, minutesBefore, minutesAfter };
  expect(normalizeSpaces(formatTideRule(i18n.getFixedT(language), rule))).toBe(expected);
});

test.each([
  ['en', -91, {}, '1 h 30 before high water'],
  ['en', 1, {}, 'high water'],
  ['en', 400, {}, '40 min after low water'],
  ['en', -100, { gauge: null }, 'about 1 h 30 before high water'],
  ['fr', -100, { gauge: null }, 'environ 1 h 30 avant la pleine mer'],
])('words the state in %s, %d minutes from high water', (language, minutes, tide, expected) => {
  const text = formatTideState(i18n.getFixedT(language), buildTide(0, tide), minutes * MINUTE_MS);
  expect(normalizeSpaces(text)).toBe(expected);
});

test('has no words for a time outside the data', () => {
  expect(formatTideState(i18n.t, buildTide(0), 3 * DAY_MS)).toBeNull();
});
