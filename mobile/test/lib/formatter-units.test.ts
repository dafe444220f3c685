import { HOUR_MS } from '@/domain/time';
import { createFormatter, type Formatter } from '@/lib/formatter';
import { i18n } from '@/lib/i18n';

import { TEST_NOW } from '../helpers/builders';
import { METRIC_UNITS } from '../helpers/metric-units';
import { buildDraft } from '../helpers/summary-builders';
import { US_UNITS } from '../helpers/units';

const t = i18n.getFixedT('en');
const metricFormatter = createFormatter(t, 'en', METRIC_UNITS);
const usFormatter = createFormatter(t, 'en', US_UNITS, 'monthFirst');

const getTime = (hour: number) => Date.parse('2027-01-16T00:00:00Z') + hour * HOUR_MS;
const getSpan = (start: number, end: number) => ({ start: getTime(start), end: getTime(end) });

test.each<[string, string, (formatter: Formatter) => string]>([
  ['20 kt', '23 mph', ({ formatSpeed }) => formatSpeed(20)],
  ['1.2 m', '3.9 ft', ({ formatHeight }) => formatHeight(1.2)],
  ['1–2 m', '3.3–6.6 ft', ({ formatHeightRange }) => formatHeightRange(1, 2)],
  ['15 °C', '59 °F', ({ formatTemperature }) => formatTemperature(15)],
  ['10°', '18°', ({ formatTemperatureRise }) => formatTemperatureRise(10)],
  ['0.5 mm/h', '0.02 in/h', ({ formatRain }) => formatRain(0.5)],
  ['0.1 mm/h', '0.01 in/h', ({ formatRain }) => formatRain(0.1)],
  ['0 mm/h', '0 in/h', ({ formatRain }) => formatRain(0)],
  ['200 m', '660 ft', ({ formatDistance }) => formatDistance(200)],
  ['1 km', '0.6 mi', ({ formatDistance }) => formatDistance(999)],
  ['30 km', '19 mi', ({ formatDistance }) => formatDistance(30_000)],
  ['16.5 kt', '19 mph', ({ measures }) => measures.speed.formatLimit(16.5)],
  ['00:00', '12:00 am', ({ formatTime }) => formatTime(getTime(0), 'UTC')],
  ['12:30', '12:30 pm', ({ formatTime }) => formatTime(getTime(12.5), 'UTC')],
  ['09', '9am', ({ formatHour }) => formatHour(getTime(9), 'UTC')],
  ['24:00', '12 am', ({ formatHourOfDay }) => formatHourOfDay(24)],
  ['13:00–19:00', '1–7 pm', ({ formatTimeSpan }) => formatTimeSpan(getSpan(13, 19), 'UTC')],
  [
    '10:30–14:00',
    '10:30 am–2 pm',
    ({ formatTimeSpan }) => formatTimeSpan(getSpan(10.5, 14), 'UTC'),
  ],
  ['09:00–08:00', '9 am–8 am', ({ formatTimeSpan }) => formatTimeSpan(getSpan(9, 32), 'UTC')],
  ['13–19h', '1–7pm', ({ formatHourSpan }) => formatHourSpan(getSpan(13, 19), 'UTC')],
  ['6–21h', '6a–9p', ({ formatHourSpan }) => formatHourSpan(getSpan(6, 21), 'UTC')],
  ['16 Jan 2027', 'Jan 16, 2027', ({ formatDate }) => formatDate(getTime(9), 'shortDate', 'UTC')],
])('"%s" is "%s" in the United States', (expectedMetric, expectedUs, format) => {
  const texts = [metricFormatter, usFormatter].map(format);
  expect(texts.map((text) => text.replaceAll('\u00A0', ' '))).toEqual([expectedMetric, expectedUs]);
});

test.each([
  [47, '47 h ago'],
  [48, '2 days ago'],
  [71, '3 days ago'],
])('an age of %d hours is "%s"', (hourCount, expected) => {
  expect(metricFormatter.formatAge(0, hourCount * HOUR_MS)).toBe(expected);
});

describe('the speech', () => {
  test('counts an age of 47 hours in hours', () => {
    const { spokenText } = buildDraft([{}], { now: TEST_NOW + 47 * HOUR_MS }).localSummary;
    expect(spokenText).toContain('47 hours ago');
  });

  test.each([
    ['en', '12h', 'until 9 pm'],
    ['en', '24h', 'until 21:00'],
    ['fr', '12h', 'à 9 heures du soir'],
    ['fr', '24h', 'à 21 heures'],
  ] as const)('in %s on the %s clock says "%s"', (language, clock, expected) => {
    expect(buildDraft([{}], { language, clock }).localSummary.spokenText).toContain(expected);
  });

  test('names miles per hour', () => {
    expect(buildDraft([{}], { unit: 'mph' }).localSummary.spokenText).toContain('miles per hour');
  });
});
