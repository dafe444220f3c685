import type { Ring } from '@/domain/shore/coast';
import { listOpenBearingsDeg, mergeArcs } from '@/domain/shore/drift';
import { listSegments } from '@/domain/shore/segments';

/** Returns a band of land, 100 km wide, from `southM` to `northM` of the origin. */
function buildBand(southM: number, northM: number): Ring {
  const corners = [
    [-50_000, southM],
    [50_000, southM],
    [50_000, northM],
    [-50_000, northM],
  ] as const;
  return { layer: 'land', vertices: corners.map(([x, y]) => ({ x, y, isShore: true })) };
}

function listBearings(rings: Ring[]): number[] {
  return listOpenBearingsDeg(listSegments(rings, 5000), { x: 0, y: 0 });
}

test('a straight coast is open in its offshore and cross-off bands', () => {
  const bearingsDeg = listBearings([buildBand(100, 9000)]);
  expect([bearingsDeg[0], bearingsDeg.at(-1), bearingsDeg.length]).toEqual([112.5, 247.5, 19]);
});

test.each([
  [1990, false],
  [2010, true],
])('with land %d m downwind, the bearing is open: %s', (distanceM, isOpen) => {
  expect(listBearings([buildBand(distanceM, 9000)]).includes(0)).toBe(isOpen);
});

test('arcs that overlap across north are joined', () => {
  expect(
    mergeArcs([
      [350, 20],
      [10, 40],
      [90, 100],
      [300, 350],
    ]),
  ).toEqual([
    [90, 100],
    [300, 40],
  ]);
});

test('arcs that cover every bearing become one', () => {
  expect(
    mergeArcs([
      [270, 90],
      [90, 270],
    ]),
  ).toEqual([[0, 359.999]]);
});
