import fc from 'fast-check';

import {
  decodeTrackPath,
  encodeTrackPath,
  MAX_TRACK_POINT_COUNT,
} from '@/domain/sessions/session-track';

import { createDegreesArbitrary } from '../helpers/degrees-arbitrary';

const pointArbitrary = fc
  .tuple(createDegreesArbitrary(90), createDegreesArbitrary(180))
  .map(([lat, lon]) => ({ lat, lon }));

test('decoding an encoded path returns its points', () => {
  fc.assert(
    fc.property(
      fc.array(pointArbitrary, { minLength: 2, maxLength: MAX_TRACK_POINT_COUNT, size: 'max' }),
      (points) => {
        expect(decodeTrackPath(encodeTrackPath(points))).toEqual(points);
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

test.each([
  ['no text', ''],
  ['one point', '??'],
  ['too many points', '??'.repeat(MAX_TRACK_POINT_COUNT + 1)],
  ['a truncated number', '_p~iF~ps|U_ulLnnq'],
  ['a latitude out of range', '~~~~~^???'],
])('a path with %s has no points', (_description, path) => {
  expect(decodeTrackPath(path)).toEqual([]);
});
