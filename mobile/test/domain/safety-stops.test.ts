import { SPORTS } from '@/domain/activity';
import { getStraightExposure } from '@/domain/shore/shore';
import { HOUR_MS } from '@/domain/time';

import { buildBeacon } from '../helpers/beacon-builders';
import { TEST_NOW } from '../helpers/builders';
import { ENCLOSED_WATER, getLevel } from '../helpers/verdict';

const CALM_SEA = { swellM: 0.2 };
const OFFSHORE = { dirDeg: 90 };

describe('gusts', () => {
  test.each([
    [20, 38, 'no'],
    [27, 35, 'marginal'],
  ])('%s kt gusting %s is %s', (windKt, gustKt, expected) => {
    expect(getLevel({ windKt, gustKt })).toBe(expected);
  });

  test('a null gust margin turns the gust stops off', () => {
    expect(getLevel({ windKt: 18, gustKt: 38 }, { gustMarginKt: null })).toBe('go');
  });
});

describe('gusty wind', () => {
  test.each([
    [15, 35, 'no'],
    [15, 30, 'no'],
    [15, 29.9, 'go'],
    [20, 33, 'go'],
  ])('%s kt gusting %s is %s', (windKt, gustKt, expected) => {
    expect(getLevel({ windKt, gustKt })).toBe(expected);
  });

  test('twice the wind passes within the gust margin', () => {
    expect(getLevel({ windKt: 8, gustKt: 18 }, { sport: 'windsurf', windMinKt: 6 })).toBe('go');
  });

  test.each([
    ['windsurf', 'no'],
    ['wingfoil', 'no'],
    ['sailing', 'go'],
  ] as const)('for %s is %s', (sport, expected) => {
    expect(getLevel({ windKt: 15, gustKt: 32 }, { sport, windMaxKt: 25 })).toBe(expected);
  });
});

describe('offshore wind', () => {
  test.each([
    [20, 90, 'no'],
    [20, 270, 'noData'],
    [6, 270, 'go'],
  ])('%s kt from %s° on an uncertain shore is %s', (windKt, dirDeg, expected) => {
    const activity = { windMinKt: 0 };
    expect(getLevel({ windKt, dirDeg }, activity, { shoreUncertainty: 'distant' })).toBe(expected);
  });

  test.each([
    [0, 'no'],
    [180, 'go'],
    [67.5, 'no'],
    [68, 'go'],
  ])('20 kt from the south with the water towards %s° is %s', (orientationDeg, expected) => {
    const exposure = getStraightExposure(orientationDeg);
    expect(getLevel({ dirDeg: 180 }, {}, { exposure })).toBe(expected);
  });

  test.each([
    [6, 15, 'go'],
    [6.1, 10, 'no'],
    [6, 20, 'no'],
  ])('%s kt gusting %s for SUP is %s', (windKt, gustKt, expected) => {
    expect(getLevel({ windKt, gustKt, ...OFFSHORE, ...CALM_SEA }, { sport: 'sup' })).toBe(expected);
  });

  test('does not stop a spot at which it is marked as safe', () => {
    expect(getLevel(OFFSHORE, {}, { isOffshoreSafe: true })).toBe('go');
  });

  test('does not exist on enclosed water', () => {
    expect(getLevel(OFFSHORE, {}, { exposure: ENCLOSED_WATER })).toBe('go');
  });

  test.each([
    ['kitesurf', 20, 'noData'],
    ['sup', 2, 'noData'],
    ['hiking', 10, 'go'],
  ] as const)('with an unknown shore, %s in %s kt is %s', (sport, windKt, expected) => {
    expect(getLevel({ windKt, ...CALM_SEA }, { sport }, { exposure: null })).toBe(expected);
  });
});

test.each(SPORTS)('thunder stops %s', (sport) => {
  const activity = { sport, windMinKt: 0, windMaxKt: 25, swellMaxM: 2, onshoreWindMaxKt: null };
  expect([false, true].map((isThunderNear) => getLevel({ isThunderNear }, activity))).toEqual([
    'go',
    'no',
  ]);
});

test.each([
  ['kayak', 'no'],
  ['hiking', 'go'],
] as const)('%s in 3 kt and fog is %s', (sport, expected) => {
  expect(getLevel({ windKt: 3, hasFog: true, ...CALM_SEA }, { sport })).toBe(expected);
});

describe('live wind', () => {
  const createConditions = (windKt: number, gustKt: number | null) => ({
    liveWind: { station: buildBeacon({ windKt, gustKt }), now: TEST_NOW + HOUR_MS / 2 },
  });

  test.each([
    [31, 39, 'no'],
    [36, null, 'no'],
    [28, 35, 'go'],
  ])('20 gusting 25 with a station at %s gusting %s is %s', (windKt, gustKt, expected) => {
    expect(getLevel({}, {}, createConditions(windKt, gustKt))).toBe(expected);
  });

  test('applies only to the current hour', () => {
    expect(getLevel({ time: TEST_NOW + HOUR_MS }, {}, createConditions(31, 39))).toBe('go');
  });

  test('does not apply to hiking', () => {
    expect(getLevel({}, { sport: 'hiking' }, createConditions(31, 39))).toBe('go');
  });
});

test.each(['gustKt', 'isThunderNear', 'hasFog', 'dirDeg'])(
  'a stop without its %s gives no verdict',
  (field) => {
    expect(getLevel({ [field]: null })).toBe('noData');
  },
);
