import fc from 'fast-check';

import type { Activity } from '@/domain/activity';
import type { ForecastHour } from '@/domain/forecast/forecast';
import { HEIGHT_UNITS, RAIN_UNITS, SPEED_UNITS, type Units } from '@/domain/units';
import { isOutOfLimits } from '@/domain/verdict/check-names';
import { computeVerdict } from '@/domain/verdict/verdict';
import { createFormatter } from '@/lib/formatter';
import { i18n } from '@/lib/i18n';
import { CHECK_TEXTS } from '@/lib/verdict/check-texts';
import { listVerdictReasons } from '@/lib/verdict/verdict-reasons';

import { buildActivity, buildConditions, buildHour } from '../helpers/builders';
import { METRIC_UNITS } from '../helpers/metric-units';

const t = i18n.getFixedT('en');
const RUN_OPTIONS = { seed: 12, numRuns: 200 };

function buildContext(hourValues: Partial<ForecastHour>, limits: Partial<Activity>, units: Units) {
  const hour = buildHour(hourValues);
  const activity = buildActivity(limits);
  const conditions = buildConditions();
  const verdict = computeVerdict(hour, activity, conditions);
  const formatter = createFormatter(t, 'en', units);
  return { verdict, hour, activity, conditions, sunTimes: null, timeZone: 'UTC', t, formatter };
}

const parseNumbers = (text: string) => (text.match(/\d+(\.\d+)?/g) ?? []).map(Number);
const createNearValue = (limit: number) =>
  fc.integer({ min: -99, max: 99 }).map((offset) => limit + offset / 1000);

const LIMITS = {
  windMinKt: 16.5,
  windMaxKt: 25,
  swellMinM: 0.5,
  swellMaxM: 2,
  swellPeriodMinS: 6,
  rainMaxMmH: 1,
  gustMarginKt: 10,
};
const hourArbitrary = fc.record({
  windKt: fc.oneof(createNearValue(16.5), createNearValue(25)),
  gustKt: createNearValue(35),
  swellM: fc.oneof(createNearValue(0.5), createNearValue(2)),
  swellPeriodS: createNearValue(6),
  rainMmH: createNearValue(1),
});
const unitsArbitrary = fc
  .record({
    speed: fc.constantFrom(...SPEED_UNITS),
    height: fc.constantFrom(...HEIGHT_UNITS),
    rain: fc.constantFrom(...RAIN_UNITS),
  })
  .map((units) => ({ ...METRIC_UNITS, ...units }));

test('the units change only the quantities in the reasons of a verdict', () => {
  const listWordings = (hour: Partial<ForecastHour>, units: Units) =>
    listVerdictReasons(buildContext(hour, LIMITS, units)).map((reason) =>
      reason.replace(/[\d.]+\u00A0[a-z/]+/g, ''),
    );
  fc.assert(
    fc.property(hourArbitrary, unitsArbitrary, (hour, units) => {
      expect(listWordings(hour, units)).toEqual(listWordings(hour, METRIC_UNITS));
    }),
    RUN_OPTIONS,
  );
});

test.each([
  ['wind', 'range'],
  ['swell', 'range'],
  ['period', 'min'],
  ['rain', 'max'],
  ['gusts', 'max'],
] as const)('the displayed %s and its %s agree with the verdict in every unit', (check, kind) => {
  fc.assert(
    fc.property(hourArbitrary, unitsArbitrary, (hour, units) => {
      const context = buildContext(hour, LIMITS, units);
      const text = CHECK_TEXTS[check](context);
      const [value = NaN] = parseNumbers(text.value);
      const [min = 0, max = Infinity] = [
        ...(kind === 'max' ? [0] : []),
        ...parseNumbers(text.note),
      ];
      expect(value < min || value > max).toBe(isOutOfLimits(context.verdict[check]));
    }),
    RUN_OPTIONS,
  );
});

test('a period of 5.96 s is 0.04 s under a minimum of 6 s', () => {
  const context = buildContext({ swellPeriodS: 5.96 }, { swellPeriodMinS: 6 }, METRIC_UNITS);
  expect(CHECK_TEXTS.period(context).reason).toBe('Wave period is 0.04\u00A0s under your minimum.');
});

describe('limits of 15–25 kt in km/h', () => {
  const buildKmhContext = (hour: Partial<ForecastHour>) =>
    buildContext(hour, {}, { ...METRIC_UNITS, speed: 'kmh' });

  test.each([
    ['wind', 'You like 28–46\u00A0km/h'],
    ['gusts', 'Up to 65\u00A0km/h'],
    ['gusty', 'Stops if gusts are twice the wind and over 19\u00A0km/h above it'],
  ] as const)('are whole numbers in the %s check', (check, expectedNote) => {
    expect(CHECK_TEXTS[check](buildKmhContext({ windKt: 20 })).note).toBe(expectedNote);
  });

  test('keep a decimal when the wind is between the rounded and the stored limit', () => {
    const { note } = CHECK_TEXTS.wind(buildKmhContext({ windKt: 24.95 }));
    expect(note).toBe('You like 28–46.3\u00A0km/h');
  });
});
