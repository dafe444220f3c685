import fc from 'fast-check';

import {
  negateCoordinateText,
  parseCoordinate,
  parsePosition,
  splitCoordinatePair,
  type Axis,
  type CoordinateProblem,
} from '@/domain/coordinates';

import { createDegreesArbitrary } from '../helpers/degrees-arbitrary';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };

function parsePair(text: string) {
  const pair = splitCoordinatePair(text);
  return pair && parsePosition(pair);
}

describe('parseCoordinate', () => {
  test.each<[string, Axis, number]>([
    ['47.65', 'latitude', 47.65],
    ['47,65', 'latitude', 47.65],
    ['−2.76', 'longitude', -2.76],
    ['-2.76', 'longitude', -2.76],
    ['2.76 W', 'longitude', -2.76],
    ['2,76 O', 'longitude', -2.76],
    ['2.76e', 'longitude', 2.76],
    [`47°39'00"N`, 'latitude', 47.65],
    [`47°39.000' N`, 'latitude', 47.65],
    ['47° 39′ 00″ S', 'latitude', -47.65],
    ['47º39’', 'latitude', 47.65],
    ['N 47 39.000', 'latitude', 47.65],
    [`-0°30'`, 'longitude', -0.5],
    ['\u00A0+47.65° ', 'latitude', 47.65],
    ['-90', 'latitude', -90],
    ['180', 'longitude', 180],
  ])('reads %s as a %s of %d', (text, axis, expected) => {
    expect(parseCoordinate(text, axis)).toEqual({ degrees: expect.closeTo(expected, 9) });
  });

  test.each(['0', '-0', '0,0 W'])('reads longitude %s as positive zero', (text) => {
    expect(parseCoordinate(text, 'longitude')).toEqual({ degrees: 0 });
  });

  test.each<[string, Axis, CoordinateProblem]>([
    ['', 'latitude', 'empty'],
    ['  ', 'latitude', 'empty'],
    ['-', 'latitude', 'noDigits'],
    ['N', 'latitude', 'noDigits'],
    ['West Wittering', 'latitude', 'placeName'],
    ['47 39', 'latitude', 'ambiguous'],
    ['47, 65', 'latitude', 'ambiguous'],
    ['47,65,2', 'latitude', 'ambiguous'],
    ['47.65, -2.76', 'latitude', 'pair'],
    ['47.6.5', 'latitude', 'unreadable'],
    ['1e1', 'latitude', 'unreadable'],
    ['N 47 S', 'latitude', 'unreadable'],
    [`47.5°30'`, 'latitude', 'unreadable'],
    ['4'.repeat(101), 'latitude', 'unreadable'],
    ['2.76 W', 'latitude', 'wrongAxis'],
    ['47.65 N', 'longitude', 'wrongAxis'],
    ['-2.76 W', 'longitude', 'signAndHemisphere'],
    [`47°60'N`, 'latitude', 'minutesOutOfRange'],
    [`47°39'60"N`, 'latitude', 'minutesOutOfRange'],
    ['90.001', 'latitude', 'outOfRange'],
    ['-180.001', 'longitude', 'outOfRange'],
  ])('rejects "%s" as a %s with the problem %s', (text, axis, problem) => {
    expect(parseCoordinate(text, axis)).toEqual({ problem });
  });
});

describe('splitCoordinatePair', () => {
  test.each([
    '47.65, -2.76',
    '47,65; -2,76',
    `47°39'N 2°45.6'W`,
    '47.65,−2.76',
    '47,65 -2,76',
    '47,65, -2,76',
    '(47.65, -2.76)',
    'N47.65 W2.76',
    `47° 39' 00" N, 2° 45' 36" O`,
    '2.76 W 47.65 N',
  ])('splits %s', (text) => {
    expect(parsePair(text)).toEqual({
      lat: expect.closeTo(47.65, 9),
      lon: expect.closeTo(-2.76, 9),
    });
  });

  test.each(['47,65', '47 39 N', `47° 39'`, '47, 65', '47.65 N 2.76 S', '47.65, -2.76, 12.5'])(
    'does not split %s',
    (text) => {
      expect(splitCoordinatePair(text)).toBeNull();
    },
  );
});

describe('negateCoordinateText', () => {
  test.each([
    ['2.76', '−2.76'],
    ['−2.76', '2.76'],
    ['+2,76', '−2,76'],
    ['', '−'],
    ['2,76 O', '2,76 E'],
    [`47°39'N`, `47°39'S`],
  ])('converts "%s" to "%s"', (text, expected) => {
    expect(negateCoordinateText(text)).toBe(expected);
  });
});

describe('round trips', () => {
  test('parses any decimal pair, with any separators', () => {
    const decimalMark = fc.constantFrom('.', ',');
    const separator = fc.constantFrom(', ', '; ', ' ', ',', ' / ');
    fc.assert(
      fc.property(
        createDegreesArbitrary(90),
        createDegreesArbitrary(180),
        decimalMark,
        separator,
        (lat, lon, mark, gap) => {
          const text = [lat, lon].map((value) => value.toFixed(5).replace('.', mark)).join(gap);
          expect(parsePair(text)).toEqual({ lat, lon });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('parses any longitude in degrees, minutes and seconds', () => {
    fc.assert(
      fc.property(fc.integer({ min: -180 * 3600, max: 180 * 3600 }), (arcSeconds) => {
        const total = Math.abs(arcSeconds);
        const body = `${Math.floor(total / 3600)}°${Math.floor(total / 60) % 60}'${total % 60}"`;
        expect(parseCoordinate(body + (arcSeconds < 0 ? 'W' : 'E'), 'longitude')).toEqual({
          degrees: expect.closeTo(arcSeconds / 3600, 9),
        });
      }),
      PROPERTY_OPTIONS,
    );
  });
});
