import fc from 'fast-check';

import { SPORTS } from '@/domain/activity';
import { SECTORS_DEG } from '@/domain/compass';
import { TIDE_STAGES } from '@/domain/spot-rules';
import { HOUR_MS } from '@/domain/time';
import { isBetterLevel } from '@/domain/verdict/verdict';

import { buildBeacon } from '../helpers/beacon-builders';
import { TEST_NOW } from '../helpers/builders';
import { buildTide } from '../helpers/tide-builders';
import { getLevel } from '../helpers/verdict';

const HIGH_WATER_TIME = TEST_NOW + 4 * HOUR_MS;
const tideRule = { stage: 'high', minutesBefore: 120, minutesAfter: 120 } as const;

test.each([
  [13, 'no'],
  [14, 'go'],
  [17, 'go'],
  [18, 'no'],
])('with high water at 16:00 and 2 h either side, the row %i is %s', (hourOfDay, expected) => {
  const time = HIGH_WATER_TIME + (hourOfDay - 16) * HOUR_MS;
  expect(getLevel({ time }, {}, { tideRule, tide: buildTide(HIGH_WATER_TIME) })).toBe(expected);
});

test('a tide rule without tide data gives no verdict', () => {
  expect(getLevel({}, {}, { tideRule })).toBe('noData');
});

test.each([
  [270, 'go'],
  [225, 'no'],
  [315, 'no'],
])(
  "wind from %s° must be in both the activity's and the spot's sectors: %s",
  (dirDeg, expected) => {
    expect(getLevel({ dirDeg }, { dirsAllowed: [225, 270] }, { windSectors: [270, 315] })).toBe(
      expected,
    );
  },
);

test("a spot's rules do not apply to hiking", () => {
  expect(getLevel({}, { sport: 'hiking' }, { tideRule, windSectors: [0] })).toBe('go');
});

test('no spot rule or stop raises a verdict', () => {
  const createTenths = (max: number) =>
    fc.option(
      fc.nat(max * 10).map((value) => value / 10),
      { freq: 30 },
    );
  const hours = fc.record({
    windKt: createTenths(28),
    dirDeg: createTenths(359),
    swellM: createTenths(1.2),
    // Within the beach's reach: swell sectors exist to allow a swell from outside it.
    surfDirDeg: fc.integer({ min: 160, max: 359 }),
  });
  const sectors = fc.option(fc.subarray([...SECTORS_DEG], { minLength: 1 }));
  const hazards = fc.record({ isThunderNear: fc.boolean(), hasFog: fc.boolean() });
  const rules = fc.record({
    windSectors: sectors,
    swellSectors: sectors,
    tideRule: fc.option(
      fc.record({
        stage: fc.constantFrom(...TIDE_STAGES),
        minutesBefore: fc.nat(360),
        minutesAfter: fc.nat(360),
      }),
    ),
    tide: fc.option(fc.nat(12).map((hourCount) => buildTide(TEST_NOW + hourCount * HOUR_MS))),
    liveWind: fc.option(
      fc.nat(50).map((gustKt) => ({ station: buildBeacon({ windKt: 0, gustKt }), now: TEST_NOW })),
    ),
  });

  fc.assert(
    fc.property(hours, fc.constantFrom(...SPORTS), hazards, rules, (hour, sport, hazard, rule) => {
      const baseLevel = getLevel(hour, { sport, gustMarginKt: null }, { isOffshoreSafe: true });
      const level = getLevel({ ...hour, ...hazard }, { sport }, rule);
      expect(isBetterLevel(level, baseLevel)).toBe(false);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
