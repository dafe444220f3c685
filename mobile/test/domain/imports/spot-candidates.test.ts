import fc from 'fast-check';
import { computeDestinationPoint } from 'geolib';

import { getDistanceM, NEARBY_SPOT_RADIUS_M } from '@/domain/distance';
import {
  filterCandidates,
  getDefaultSelection,
  selectCandidates,
} from '@/domain/imports/candidate-selection';
import type { FilePlaces } from '@/domain/imports/file-places';
import { listSpotCandidates, type CandidateOptions } from '@/domain/imports/spot-candidates';
import type { Position } from '@/domain/spot';

import { runSteps } from '../../helpers/import-steps';
import { buildPlaces } from '../../helpers/place-builders';

const BEACH = { name: 'Kerhillio', lat: 47.609, lon: -3.166 };

function createSteps(places: FilePlaces['places'], options?: Partial<CandidateOptions>) {
  return listSpotCandidates(
    { places, routeCount: 0, skippedCount: 0 },
    { spots: [], phonePosition: null, namePrefix: 'Spot', ...options },
  );
}

function buildList(...parameters: Parameters<typeof createSteps>) {
  return runSteps(createSteps(...parameters));
}

function buildPlaceAt({ lat, lon }: Position, distanceM: number, bearingDeg = 0) {
  const point = computeDestinationPoint({ lat, lon }, distanceM, bearingDeg, 6_378_137);
  return { name: `${distanceM} m`, lat: point.latitude, lon: point.longitude };
}

function buildNamedList(names: (string | null)[], options?: Partial<CandidateOptions>) {
  const places = buildPlaces(names.length).map((place, index) => ({
    ...place,
    name: names[index] ?? null,
  }));
  return buildList(places, options);
}

const listNames = (candidates: Iterable<{ name: string }>) =>
  [...candidates].map(({ name }) => name);

describe('duplicates', () => {
  test('a place 200 m from a spot names that spot', () => {
    const { candidates } = buildList([buildPlaceAt(BEACH, 200)], { spots: [BEACH] });
    expect(candidates[0]?.duplicate).toEqual({ kind: 'spot', name: 'Kerhillio', distanceM: 200 });
  });

  test('a place 201 m from a spot is selected', () => {
    const list = buildList([buildPlaceAt(BEACH, 201)], { spots: [BEACH] });
    expect(listNames(getDefaultSelection(list))).toEqual(['201 m']);
  });

  test('only a selected place makes a later one a duplicate', () => {
    const list = buildList([BEACH, buildPlaceAt(BEACH, 150), buildPlaceAt(BEACH, 300)]);
    expect(listNames(getDefaultSelection(list))).toEqual(['Kerhillio', '300 m']);
  });

  test('the index agrees with the distance anywhere, also at the poles and at 180°', () => {
    const latitude = fc.oneof(fc.integer({ min: -90_000, max: 90_000 }), fc.constant(89_999));
    const longitude = fc.oneof(fc.integer({ min: -180_000, max: 180_000 }), fc.constant(180_000));
    const distance = fc.integer({ min: 0, max: 300 });
    fc.assert(
      fc.property(latitude, longitude, distance, fc.nat(359), (lat, lon, distanceM, bearingDeg) => {
        const first = { name: 'First', lat: lat / 1000, lon: lon / 1000 };
        const second = buildPlaceAt(first, distanceM, bearingDeg);
        expect(buildList([first, second]).candidates[1]?.duplicate !== null).toBe(
          getDistanceM(second, first) <= NEARBY_SPOT_RADIUS_M,
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('names', () => {
  test('missing and blank names are numbered, without the names of saved spots', () => {
    const spots = [{ ...BEACH, name: 'Spot 2' }];
    const { candidates } = buildNamedList([null, 'Gâvres', ' \u200b\n'], { spots });
    expect(listNames(candidates)).toEqual(['Spot 1', 'Gâvres', 'Spot 3']);
  });

  test('a name becomes one line, and its markup stays text', () => {
    const { candidates } = buildNamedList([' <b>La</b>\r\n\tTorche\u0000']);
    expect(listNames(candidates)).toEqual(['<b>La</b> Torche']);
  });

  test('a long name is shortened to the limit of the spot form', () => {
    const { candidates } = buildNamedList(['a'.repeat(41)]);
    expect(listNames(candidates)).toEqual([`${'a'.repeat(39)}…`]);
  });

  test('the filter ignores case and accents, and reads the whole name', () => {
    const { candidates } = buildNamedList(['Gâvres', 'La Torche', `${'a'.repeat(50)} gavres`]);
    expect(filterCandidates(candidates, ' GÀVRES').map(({ index }) => index)).toEqual([0, 2]);
  });
});

describe('with more places than fit', () => {
  const places = buildPlaces(101);
  const nearPlace50 = buildPlaceAt(places[50]!, 300);

  test('the nearest to the phone come first', () => {
    const list = buildList(places, { phonePosition: nearPlace50, spots: [BEACH] });
    expect(list.order).toBe('phone');
    expect(listNames(list.candidates.slice(0, 3))).toEqual(['Place 50', 'Place 51', 'Place 49']);
  });

  test('without a position, the nearest to any spot come first', () => {
    const list = buildList(places, { spots: [nearPlace50, buildPlaceAt(places[90]!, 250)] });
    expect(list.order).toBe('spots');
    expect(listNames(list.candidates.slice(0, 2))).toEqual(['Place 90', 'Place 50']);
  });

  test('without a position or a spot, the order of the file stays', () => {
    const list = buildList(places);
    expect(list.order).toBe('file');
    expect(listNames(list.candidates)).toEqual(places.map(({ name }) => name));
  });

  test('nothing is selected by default', () => {
    expect(getDefaultSelection(buildList(places)).size).toBe(0);
  });

  test('duplicates take no capacity from distinct places', () => {
    const { candidates, capacity } = buildList(places, { spots: [buildPlaceAt(places[0]!, 10)] });
    const selection = selectCandidates(new Set(), candidates, capacity);
    expect([...selection]).toEqual(candidates.slice(1, 100));
  });

  test('a selection stops at the capacity', () => {
    const { candidates, capacity } = buildList(places, { spots: [BEACH] });
    expect([...selectCandidates(new Set(), candidates, capacity)]).toEqual(candidates.slice(0, 99));
  });
});

test('places that just fit keep the order of the file, and are all selected', () => {
  const places = buildPlaces(100);
  const list = buildList(places, { phonePosition: BEACH });
  expect(listNames(getDefaultSelection(list))).toEqual(places.map(({ name }) => name));
});

test('50,000 places at one position are read in steps of at most 250', () => {
  const progressValues = [...createSteps(Array.from({ length: 50_000 }, () => BEACH))];
  const stepSizes = progressValues.map((value, index) =>
    Math.round(50_000 * (value - (progressValues[index - 1] ?? 0))),
  );
  expect(Math.max(...stepSizes)).toBeLessThanOrEqual(250);
  expect(progressValues.at(-1)).toBe(1);
});
