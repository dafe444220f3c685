import { buildCoastPaths, buildDriftPath } from '@/components/shore/coast-paths';
import type { Ring } from '@/domain/shore/coast';
import { getStraightExposure } from '@/domain/shore/shore';

const VIEW = { width: 100, height: 100, metresPerPoint: 10, anchor: { x: 20, y: 50 } };

function buildRing(points: [x: number, y: number, isShore?: boolean][]): Ring {
  return { layer: 'land', vertices: points.map(([x, y, isShore = true]) => ({ x, y, isShore })) };
}

test('the coast is drawn north up, with its origin at the anchor', () => {
  const { land } = buildCoastPaths(
    [
      buildRing([
        [0, 0],
        [100, 0],
        [0, 100],
      ]),
    ],
    VIEW,
  );
  expect(land).toBe('M20.0 50.0L30.0 50.0L20.0 40.0Z');
});

test('the border of a tile is not drawn as a shore', () => {
  const { shore } = buildCoastPaths(
    [
      buildRing([
        [0, 0],
        [100, 0, false],
        [0, 100],
      ]),
    ],
    VIEW,
  );
  expect(shore).toBe('M20.0 40.0L20.0 50.0M30.0 50.0L20.0 40.0');
});

test('an island outside the view is left out', () => {
  const paths = buildCoastPaths(
    [
      buildRing([
        [5000, 0],
        [5100, 0],
        [5000, 100],
      ]),
    ],
    VIEW,
  );
  expect(paths).toEqual({ land: '', shore: '' });
});

test('the drift sector of a beach that faces north points up', () => {
  const driftPath = buildDriftPath(getStraightExposure(0), { x: 50, y: 50 }, 40);
  expect(driftPath).toBe('M50.0 50.0L13.0 34.7A40 40 0 0 1 50.0 10.0A40 40 0 0 1 87.0 34.7Z');
});
