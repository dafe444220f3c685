import { formatAlert, type AlertTextContext } from '@/lib/alerts/alert-text';
import { createFormatter } from '@/lib/formatter';
import { i18n } from '@/lib/i18n';

import { getTime, runDecision, type WindSpan } from '../domain/alerts/alert-fixtures';
import { buildGearItem } from '../helpers/builders';
import { buildTide } from '../helpers/tide-builders';
import { US_UNITS } from '../helpers/units';

const UNITS = { ...US_UNITS, speed: 'kt', clock: '24h' } as const;
const THURSDAY: WindSpan[] = [[2, 13, 19]];
const CHANGE_OPTIONS = { settings: { isChangeOn: true } };
const [EVENING_ALERT] = runDecision([[1, 13, 19]], { settings: { isEveningOn: true } }).alerts;
const APPEARED = runDecision(THURSDAY, CHANGE_OPTIONS);

function decideChangeAlert(spans: WindSpan[], now = getTime(0, 15)) {
  return runDecision(spans, { ...CHANGE_OPTIONS, history: APPEARED.history, now }).alerts[0]!;
}

function formatText(
  alert = EVENING_ALERT!,
  language: 'en' | 'fr' = 'en',
  overrides: Partial<AlertTextContext> = {},
) {
  const t = i18n.getFixedT(language);
  const formatter = createFormatter(t, language, UNITS);
  const { title, body } = formatAlert(alert, { t, formatter, gear: [], tide: null, ...overrides });
  return { title, body: body.replaceAll('\u00A0', ' ') };
}

test('an evening alert has the hours, the wind, the tide and the gear', () => {
  const context = { gear: [buildGearItem()], tide: buildTide(getTime(1, 16)) };
  expect(formatText(EVENING_ALERT, 'en', context)).toEqual({
    title: 'Tomorrow is on at Penthièvre',
    body: expect.stringMatching(
      /^Kitesurf 13:00–19:00.*, 20 kt W, high tide 16:00\. Take the 9 m² kite\. Forecast from \d\d:\d\d\.$/,
    ),
  });
});

test.each([
  ['en', 'Thursday has turned good at Penthièvre'],
  ['fr', 'Jeudi, un créneau s’ouvre à Penthièvre'],
] as const)('a new window is named by its weekday in %s', (language, expected) => {
  expect(formatText(APPEARED.alerts[0], language).title).toBe(expected);
});

test('a window that is off says how far the wind has dropped', () => {
  expect(formatText(decideChangeAlert([[2, 13, 19, 10]]))).toEqual({
    title: 'Thursday at Penthièvre is off',
    body: expect.stringContaining('The wind has dropped to 10 kt.'),
  });
});

test('a window that lost most of its hours has its new hours and the reason', () => {
  expect(formatText(decideChangeAlert([[2, 13, 15]]))).toEqual({
    title: 'Thursday has new hours at Penthièvre',
    body: expect.stringMatching(
      /^Kitesurf 13:00–15:00.*, 20 kt W\. Not enough wind in the other hours\. Forecast from/,
    ),
  });
});

test('the day is worded for the time at which the alert fires', () => {
  expect(formatText(decideChangeAlert([], getTime(1, 23))).title).toBe(
    'Today at Penthièvre is off',
  );
});

test('a forecast from an earlier day is named with its weekday', () => {
  const alert = { ...EVENING_ALERT!, fetchedAt: getTime(-1, 12) };
  expect(formatText(alert).body).toMatch(/Forecast from Monday \d\d:\d\d\.$/);
});
