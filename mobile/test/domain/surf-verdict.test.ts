import type { ForecastHour } from '@/domain/forecast/forecast';
import type { SpotConditions } from '@/domain/verdict/spot-conditions';

import { ENCLOSED_WATER, getLevel } from '../helpers/verdict';

const getSurfLevel = (hour: Partial<ForecastHour>, conditions?: Partial<SpotConditions>) =>
  getLevel({ windKt: 5, ...hour }, { sport: 'surf' }, conditions);

test.each([
  [1, 1.2, 'go'],
  [0.3, 1.2, 'no'],
  [0.55, 1.2, 'marginal'],
  [1, 2, 'marginal'],
  [1, 2.5, 'no'],
  [0.55, 2, 'no'],
  [null, 1.2, 'noData'],
  [null, 2.5, 'no'],
])('a swell of %s m in a sea of %s m is %s', (surfHeightM, swellM, expected) => {
  expect(getSurfLevel({ surfHeightM, swellM })).toBe(expected);
});

test.each([
  [6, 3, 'go'],
  [5.1, 12, 'marginal'],
  [4, 12, 'no'],
  [null, 12, 'noData'],
])('a swell of %s s in a sea of %s s is %s', (surfPeriodS, swellPeriodS, expected) => {
  expect(getSurfLevel({ surfPeriodS, swellPeriodS })).toBe(expected);
});

test.each([
  [15, 'onshore', 270, 'no'],
  [15, 'cross-on', 225, 'no'],
  [9, 'onshore', 270, 'marginal'],
  [8, 'onshore', 270, 'go'],
  [15, 'cross-shore', 0, 'go'],
  [15, 'offshore', 90, 'go'],
])('%s kt %s, from %s°, is %s', (windKt, _angle, dirDeg, expected) => {
  expect(getSurfLevel({ windKt, dirDeg })).toBe(expected);
});

describe('swell direction at a west-facing beach', () => {
  test.each([
    [20, 'go'],
    [21, 'no'],
    [160, 'go'],
    [159, 'no'],
  ])('from %s° is %s', (surfDirDeg, expected) => {
    expect(getSurfLevel({ surfDirDeg })).toBe(expected);
  });

  test("is allowed by the spot's sectors", () => {
    expect(getSurfLevel({ surfDirDeg: 45 }, { swellSectors: [45] })).toBe('go');
  });

  test("is limited by the spot's sectors", () => {
    expect(getSurfLevel({ surfDirDeg: 270 }, { swellSectors: [225] })).toBe('no');
  });

  test('does not concern other sports', () => {
    expect(getLevel({ surfDirDeg: 90 }, {}, { swellSectors: [225] })).toBe('go');
  });
});

test.each([
  ['enclosed water', ENCLOSED_WATER, 'no'],
  ['an unknown shore', null, 'noData'],
])('surf on %s', (_name, exposure, expected) => {
  expect(getSurfLevel({}, { exposure })).toBe(expected);
});
