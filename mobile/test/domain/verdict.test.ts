import fc from 'fast-check';

import { SPORTS } from '@/domain/activity';
import { SECTORS_DEG } from '@/domain/compass';
import { getStraightExposure } from '@/domain/shore/shore';
import { isBetterLevel } from '@/domain/verdict/verdict';

import { buildActivity } from '../helpers/builders';
import { ENCLOSED_WATER, getLevel } from '../helpers/verdict';

describe('measures', () => {
  test.each([
    [20, 'go'],
    [15, 'go'],
    [25, 'go'],
    [27, 'marginal'],
    [12.75, 'marginal'],
    [28.75, 'marginal'],
    [12.7, 'no'],
    [28.8, 'no'],
    [35, 'no'],
  ])('%s kt against 15–25 kt is %s', (windKt, expected) => {
    expect(getLevel({ windKt })).toBe(expected);
  });

  test('13.8 kt against a 12 kt maximum is marginal despite floating-point error', () => {
    expect(getLevel({ windKt: 13.8 }, { windMinKt: 0, windMaxKt: 12 })).toBe('marginal');
  });

  test('two marginal measures are no', () => {
    expect(getLevel({ windKt: 27, swellM: 2.1 })).toBe('no');
  });

  test.each([
    [0.09, 'go'],
    [0.1, 'no'],
  ])('%s mm/h against a rain limit of 0 is %s', (rainMmH, expected) => {
    expect(getLevel({ rainMmH }, { rainMaxMmH: 0 })).toBe(expected);
  });
});

describe('direction and daylight', () => {
  test.each([
    [0, 'go'],
    [360, 'go'],
    [337.5, 'go'],
    [22.4, 'go'],
    [22.5, 'no'],
    [337.4, 'no'],
  ])('wind from %s° with only north allowed is %s', (dirDeg, expected) => {
    expect(getLevel({ dirDeg }, { dirsAllowed: [0], avoidsOffshore: false })).toBe(expected);
  });

  test.each([
    [3, 'go'],
    [3.1, 'no'],
  ])('%s kt from an excluded direction is %s', (windKt, expected) => {
    expect(
      getLevel({ windKt, dirDeg: 180 }, { windMinKt: 0, dirsAllowed: [0], avoidsOffshore: false }),
    ).toBe(expected);
  });

  test.each([
    [true, 'no'],
    [false, 'go'],
  ])('night with daylightOnly %s is %s', (daylightOnly, expected) => {
    expect(getLevel({ isDay: false }, { daylightOnly })).toBe(expected);
  });
});

describe('missing values', () => {
  test.each(['windKt', 'swellM', 'rainMmH', 'isDay'])('a missing %s gives no verdict', (field) => {
    expect(getLevel({ [field]: null })).toBe('noData');
  });

  test('a failed check outranks a missing value', () => {
    expect(getLevel({ windKt: 5, swellM: null })).toBe('no');
  });

  test('a missing value outranks a marginal measure', () => {
    expect(getLevel({ windKt: 27, swellM: null })).toBe('noData');
  });

  test('a missing direction gives no verdict when directions are limited', () => {
    expect(getLevel({ dirDeg: null }, { dirsAllowed: [270], avoidsOffshore: false })).toBe(
      'noData',
    );
  });

  test('a missing direction is irrelevant when nothing limits it', () => {
    expect(getLevel({ dirDeg: null }, {}, { exposure: ENCLOSED_WATER })).toBe('go');
  });

  test('hiking needs no swell', () => {
    expect(getLevel({ swellM: null, swellPeriodS: null }, { sport: 'hiking' })).toBe('go');
  });
});

test('widening the ranges of an activity never worsens a verdict', () => {
  const createTenthsArbitrary = (max: number) =>
    fc.integer({ min: 0, max: max * 10 }).map((value) => value / 10);
  const hours = fc.record({
    windKt: fc.option(createTenthsArbitrary(35)),
    gustKt: fc.option(createTenthsArbitrary(45)),
    dirDeg: fc.option(createTenthsArbitrary(359)),
    swellM: fc.option(createTenthsArbitrary(2.5)),
    swellPeriodS: fc.option(createTenthsArbitrary(12)),
    rainMmH: fc.option(createTenthsArbitrary(3)),
  });
  const increments = fc.record({
    wind: createTenthsArbitrary(8),
    swell: createTenthsArbitrary(1),
    rain: createTenthsArbitrary(2),
  });
  const sectors = fc.subarray([...SECTORS_DEG], { minLength: 1 });

  fc.assert(
    fc.property(
      hours,
      fc.constantFrom(...SPORTS),
      sectors,
      increments,
      createTenthsArbitrary(359).map((orientationDeg) => ({
        exposure: getStraightExposure(orientationDeg),
      })),
      (hour, sport, dirsAllowed, { wind, swell, rain }, conditions) => {
        const narrowActivity = buildActivity({ sport, dirsAllowed });
        const reduceLimit = (limit: number | null) => limit && Math.max(0, limit - swell);
        const wideActivity = buildActivity({
          sport,
          windMinKt: Math.max(0, narrowActivity.windMinKt - wind),
          windMaxKt: narrowActivity.windMaxKt + wind,
          swellMinM: reduceLimit(narrowActivity.swellMinM),
          swellMaxM: narrowActivity.swellMaxM && narrowActivity.swellMaxM + swell,
          swellPeriodMinS: reduceLimit(narrowActivity.swellPeriodMinS),
          rainMaxMmH: narrowActivity.rainMaxMmH + rain,
        });
        const narrowLevel = getLevel(hour, narrowActivity, conditions);
        expect(isBetterLevel(narrowLevel, getLevel(hour, wideActivity, conditions))).toBe(false);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
