import type { Language } from '@/domain/settings';
import type { SpeedUnit } from '@/domain/units';
import { createFormatter } from '@/lib/formatter';
import { i18n } from '@/lib/i18n';

import { METRIC_UNITS } from '../helpers/metric-units';

function buildFormatter(unit: SpeedUnit = 'kt', language: Language = 'en') {
  return createFormatter(i18n.getFixedT(language), language, { ...METRIC_UNITS, speed: unit });
}

test.each([
  ['kt', '20\u00A0kt'],
  ['kmh', '37\u00A0km/h'],
  ['ms', '10.3\u00A0m/s'],
] as const)('20 kt in %s is %s', (unit, expected) => {
  expect(buildFormatter(unit).formatSpeed(20)).toBe(expected);
});

test('French uses a decimal comma', () => {
  expect(buildFormatter('ms', 'fr').formatSpeedValue(20)).toBe('10,3');
});

test('-0.3 °C shows as 0°', () => {
  expect(buildFormatter().formatDegrees(-0.3)).toBe('0°');
});

test('a missing value shows as a dash', () => {
  expect(buildFormatter().formatSpeed(null)).toBe('–');
});

test('0° is north', () => {
  expect(buildFormatter().formatDirection(0)).toBe('N');
});

test.each([
  ['Europe/Paris', '2027-03-28T00:00:00Z', '01:00'],
  ['Europe/Paris', '2027-03-28T01:00:00Z', '03:00'],
  ['Asia/Kolkata', '2027-03-28T18:30:00Z', '00:00'],
  ['America/St_Johns', '2027-01-10T12:00:00Z', '08:30'],
])('the time in %s at %s is %s', (timeZone, instant, expected) => {
  expect(buildFormatter().formatTime(Date.parse(instant), timeZone)).toBe(expected);
});
