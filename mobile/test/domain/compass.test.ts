import { getShoreAngle } from '@/domain/compass';

test.each([
  [0, 'onshore'],
  [22.4, 'onshore'],
  [22.5, 'crossOn'],
  [67.5, 'crossShore'],
  [112.5, 'crossOff'],
  [157.5, 'offshore'],
  [180, 'offshore'],
  [350, 'onshore'],
  [247.5, 'crossOff'],
])('wind from %s° at a north-facing beach is %s', (windFromDeg, expected) => {
  expect(getShoreAngle(windFromDeg, 0)).toBe(expected);
});
