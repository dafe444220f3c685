import { findNearest, getDistanceM, NEARBY_SPOT_RADIUS_M } from '@/domain/distance';

const ORIGIN = { lat: 0, lon: 0 };
const METRES_PER_DEGREE = 111_319;

function buildPositionToNorth(distanceM: number) {
  return { lat: distanceM / METRES_PER_DEGREE, lon: 0 };
}

test('measures across the antimeridian', () => {
  expect(getDistanceM({ lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 })).toBe(111);
});

test('finds a position at exactly the radius', () => {
  const candidate = buildPositionToNorth(200);
  expect(findNearest(ORIGIN, [candidate], NEARBY_SPOT_RADIUS_M)).toEqual({
    candidate,
    distanceM: 200,
  });
});

test('ignores a position outside the radius', () => {
  expect(findNearest(ORIGIN, [buildPositionToNorth(201)], NEARBY_SPOT_RADIUS_M)).toBeNull();
});

test('returns the nearest of several positions', () => {
  const candidates = [150, 0, 90].map(buildPositionToNorth);
  expect(findNearest(ORIGIN, candidates, NEARBY_SPOT_RADIUS_M)?.distanceM).toBe(0);
});
