import { COORDINATE_DECIMALS } from '../coordinates';
import { roundDecimal } from '../decimal';
import { MAX_TRACK_POINT_COUNT } from '../sessions/session-track';
import type { Position } from '../spot';
import type { ImportSteps } from './import-file';
import { getEastOffsetM, getNorthOffsetM } from './recording';

/** Longer tracks are sampled first, which bounds the time of the simplification. */
const MAX_SAMPLE_COUNT = 3000;
const TOLERANCE_M = 2;
const SPLITS_PER_STEP = 15;

interface Vertex {
  position: Position;
  x: number;
  y: number;
}

interface Section {
  startIndex: number;
  endIndex: number;
  /** The vertex that is farthest from the segment between the two ends. */
  farthestIndex: number;
  squaredErrorM2: number;
}

/** Measures to the segment, not to its line: a reach out and back lies along the same line. */
function measureSection(vertices: Vertex[], startIndex: number, endIndex: number): Section {
  const section = { startIndex, endIndex, farthestIndex: startIndex, squaredErrorM2: 0 };
  const start = vertices[startIndex];
  const end = vertices[endIndex];
  if (!start || !end) return section;
  const segmentX = end.x - start.x;
  const segmentY = end.y - start.y;
  const squaredLength = segmentX * segmentX + segmentY * segmentY || 1;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const vertex = vertices[index] ?? start;
    const x = vertex.x - start.x;
    const y = vertex.y - start.y;
    const projection = (x * segmentX + y * segmentY) / squaredLength;
    const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
    const errorX = x - fraction * segmentX;
    const errorY = y - fraction * segmentY;
    const squaredErrorM2 = errorX * errorX + errorY * errorY;
    if (squaredErrorM2 > section.squaredErrorM2) {
      section.squaredErrorM2 = squaredErrorM2;
      section.farthestIndex = index;
    }
  }
  return section;
}

export function roundPosition({ lat, lon }: Position): Position {
  return {
    lat: roundDecimal(lat, COORDINATE_DECIMALS),
    lon: roundDecimal(lon, COORDINATE_DECIMALS),
  };
}

/** Douglas-Peucker with a point limit: always splits the section that has the largest error. */
export function* simplifyTrack(positions: Position[], origin: Position): ImportSteps<Position[]> {
  const stride = Math.ceil(positions.length / MAX_SAMPLE_COUNT);
  const vertices = positions
    .filter((_, index) => index % stride === 0 || index === positions.length - 1)
    .map((position) => ({
      position,
      x: getEastOffsetM(origin, position),
      y: getNorthOffsetM(origin, position),
    }));

  const sections = [measureSection(vertices, 0, vertices.length - 1)];
  while (sections.length < MAX_TRACK_POINT_COUNT - 1) {
    if (sections.length % SPLITS_PER_STEP === 0) yield sections.length / MAX_TRACK_POINT_COUNT;
    const worst = sections.reduce((a, b) => (b.squaredErrorM2 > a.squaredErrorM2 ? b : a));
    if (worst.squaredErrorM2 < TOLERANCE_M ** 2) break;
    sections.splice(
      sections.indexOf(worst),
      1,
      measureSection(vertices, worst.startIndex, worst.farthestIndex),
      measureSection(vertices, worst.farthestIndex, worst.endIndex),
    );
  }
  const keptIndexes = new Set([0, ...sections.map(({ endIndex }) => endIndex)]);
  return vertices
    .filter((_, index) => keptIndexes.has(index))
    .map(({ position }) => roundPosition(position));
}
