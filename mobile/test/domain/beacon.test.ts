import { getSpeedDifference, selectNearbyBeacons } from '@/domain/forecast/beacon';
import { getBeaconTile, listTileBoxes } from '@/domain/forecast/beacon-tile';

import { buildBeacon } from '../helpers/beacon-builders';
import { buildSpot, TEST_NOW } from '../helpers/builders';
import { movePosition } from '../helpers/recording-builders';

const spot = buildSpot();

function buildBeaconAt(distanceKm: number, ageMinutes = 3) {
  return buildBeacon({ id: `${distanceKm}`, ageMinutes, ...movePosition(spot, distanceKm * 1000) });
}

function selectIds(beacons: ReturnType<typeof buildBeacon>[]): string[] {
  return selectNearbyBeacons(beacons, spot, TEST_NOW).map(({ beacon }) => beacon.id);
}

test('selects the nearest five, nearest first', () => {
  const beacons = [6, 2, 4, 1, 5, 3].map((distanceKm) => buildBeaconAt(distanceKm));
  expect(selectIds(beacons)).toEqual(['1', '2', '3', '4', '5']);
});

test('excludes a beacon beyond 30 km', () => {
  expect(selectIds([buildBeaconAt(29.9), buildBeaconAt(30.1)])).toEqual(['29.9']);
});

test('does not count expired readings among the five', () => {
  const expiredBeacons = [1, 2, 3, 4, 5].map((distanceKm) => buildBeaconAt(distanceKm, 200));
  expect(selectIds([...expiredBeacons, buildBeaconAt(6)])).toEqual(['6']);
});

test.each([
  ['station', 30, [true]],
  ['station', 31, [false]],
  ['airfield', 90, [true]],
  ['airfield', 91, [false]],
  ['station', 180, [false]],
  ['station', 181, []],
  ['airfield', 181, []],
  ['station', -2, [true]],
  ['station', -1440, []],
] as const)('a %s reading aged %d minutes gives isLive %j', (kind, ageMinutes, expected) => {
  const selectedBeacons = selectNearbyBeacons([buildBeacon({ kind, ageMinutes })], spot, TEST_NOW);
  expect(selectedBeacons.map(({ isLive }) => isLive)).toEqual(expected);
});

test('finds a beacon across 180°', () => {
  const beacons = [buildBeacon({ lat: -16.7, lon: -179.9 })];
  expect(selectNearbyBeacons(beacons, { lat: -16.7, lon: 179.95 }, TEST_NOW)).toHaveLength(1);
});

test.each([
  [21.4, 18.6, 'kt', 2],
  [19.6, 20.4, 'kt', 0],
  [10, 20, 'kmh', -18],
  [20, 18, 'ms', 1],
] as const)('%d kt against %d kt differs in %s by %d', (measuredKt, forecastKt, unit, expected) => {
  expect(getSpeedDifference(measuredKt, forecastKt, unit)).toBe(expected);
});

test.each([
  { lat: 45, lon: -5 },
  { lat: 49.999, lon: -0.001 },
  { lat: -16.7, lon: 179.99 },
  { lat: 64.99, lon: -180 },
  { lat: -70, lon: 180 },
  { lat: 84.99, lon: 0 },
  { lat: 89.9, lon: 10 },
])('the boxes for %j contain every point 30 km away', (position) => {
  const boxes = listTileBoxes(getBeaconTile(position));
  const points = Array.from({ length: 24 }, (_, index) =>
    movePosition(position, 30_000, index * 15),
  );
  const uncoveredPoints = points.filter(({ lat, lon }) =>
    boxes.every(
      ([south, west, north, east]) => lat < south || lat > north || lon < west || lon > east,
    ),
  );
  expect(uncoveredPoints).toEqual([]);
});
