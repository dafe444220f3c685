import { HOUR_MS } from '@/domain/time';
import { createFormatter } from '@/lib/formatter';
import { i18n } from '@/lib/i18n';
import { formatWindowTide } from '@/lib/window-fact-text';
import { formatWindowText } from '@/lib/window-text';

import { runDecision } from '../domain/alerts/alert-fixtures';
import { buildTide } from '../helpers/tide-builders';
import { US_UNITS } from '../helpers/units';

const t = i18n.getFixedT('en');
const formatter = createFormatter(t, 'en', { ...US_UNITS, clock: '24h' });
const { spotWindow } = runDecision([[1, 13, 19]], { settings: { isEveningOn: true } }).alerts[0]!;

function buildSpotWindow(startText: string, hourCount: number) {
  const start = Date.parse(startText);
  const window = { ...spotWindow.window, start, end: start + hourCount * HOUR_MS };
  return { ...spotWindow, window, timeZone: 'Europe/Paris' };
}

test.each([
  ['2026-06-17T00:00+02:00', 24, 'All day'],
  ['2026-03-29T00:00+01:00', 23, 'All day'],
  ['2026-06-17T01:00+02:00', 23, '01:00–00:00'],
  ['2026-06-17T00:00+02:00', 48, '00:00 – Fri 19 · 00:00'],
])('a window from %s of %d hours reads "%s"', (startText, hourCount, expected) => {
  const context = { t, formatter, gear: [], now: 0 };
  expect(formatWindowText(buildSpotWindow(startText, hourCount), context).hoursText).toBe(expected);
});

test('the tide of a whole day lists its four extrema', () => {
  const wholeDay = buildSpotWindow('2026-06-17T00:00+02:00', 24);
  const tide = buildTide(wholeDay.window.start + 3 * HOUR_MS);
  expect(formatWindowTide(t, formatter, tide, wholeDay)?.match(/\d\d:\d\d/g)).toEqual([
    '03:00',
    '09:00',
    '15:00',
    '21:00',
  ]);
});
