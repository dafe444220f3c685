import { getUnitVector, type Point } from '@/domain/geometry';
import type { Coast, Vertex } from '@/domain/shore/coast';
import type { Exposure } from '@/domain/shore/shore';

/** Vertices this far outside the view are kept, since their strokes can reach into it. */
const MARGIN = 12;

export interface CoastView {
  width: number;
  height: number;
  metresPerPoint: number;
  /** Where the coast's origin is drawn, in points from the top left corner. */
  anchor: Point;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns 0 inside the view, and another number for each of the eight regions around it. */
function getRegion({ x, y }: Point, { width, height }: CoastView): number {
  const getSide = (value: number, size: number) =>
    Number(value > size + MARGIN) - Number(value < -MARGIN);
  return getSide(x, width) + 3 * getSide(y, height);
}

/** Converts to points, without the vertices whose neighbours share their region outside the view. */
function projectVertices(vertices: Vertex[], view: CoastView): Vertex[] {
  const { anchor, metresPerPoint } = view;
  const projected = vertices.map(({ x, y, isShore }) => ({
    x: anchor.x + x / metresPerPoint,
    y: anchor.y - y / metresPerPoint,
    isShore,
  }));
  const regions = projected.map((vertex) => getRegion(vertex, view));
  return projected.filter((_, index) => {
    const region = regions[index];
    return (
      region === 0 ||
      region !== regions.at(index - 1) ||
      region !== regions[(index + 1) % regions.length]
    );
  });
}

/** Returns SVG paths of the land, to fill by the even-odd rule, and of its shores. */
export function buildCoastPaths(coast: Coast, view: CoastView): { land: string; shore: string } {
  const paths = { land: '', shore: '' };
  for (const ring of coast) {
    const vertices = projectVertices(ring.vertices, view);
    const last = vertices.at(-1);
    if (!last) continue;
    const steps = vertices.map((vertex) => `${vertex.isShore ? 'L' : 'M'}${formatPoint(vertex)}`);
    paths.land += `M${vertices.map(formatPoint).join('L')}Z`;
    paths.shore += `M${formatPoint(last)}${steps.join('')}`;
  }
  return paths;
}

/** Returns an SVG path of the sectors into which offshore wind blows from `center`. */
export function buildDriftPath({ offshoreArcs }: Exposure, center: Point, radius: number): string {
  function formatDownwindPoint(windFromDeg: number): string {
    const { x, y } = getUnitVector(windFromDeg);
    return formatPoint({ x: center.x - radius * x, y: center.y + radius * y });
  }

  return offshoreArcs
    .map(([fromDeg, toDeg]) => {
      const spanDeg = (toDeg - fromDeg + 360) % 360;
      // SVG draws nothing for one arc that ends at its start, so each is drawn in two halves.
      const curve = [fromDeg + spanDeg / 2, toDeg]
        .map((endDeg) => `A${radius} ${radius} 0 0 1 ${formatDownwindPoint(endDeg)}`)
        .join('');
      const start = spanDeg > 359 ? 'M' : `M${formatPoint(center)}L`;
      return `${start}${formatDownwindPoint(fromDeg)}${curve}Z`;
    })
    .join('');
}
