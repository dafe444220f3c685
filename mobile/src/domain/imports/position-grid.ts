import { findNearest, NEARBY_SPOT_RADIUS_M } from '../distance';
import { RADIANS_PER_DEGREE } from '../geometry';
import type { Position } from '../spot';

const EARTH_RADIUS_M = 6_378_137;
/** Over twice the search radius, so that a search spans at most two cells on each axis. */
const CELL_SIZE_M = 2.5 * NEARBY_SPOT_RADIUS_M;
/** More than the cells across the Earth, so that each cell has its own key. */
const AXIS_CELL_COUNT = 2 ** 15;

export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** Returns metres from the Earth's centre, which are continuous at the poles and at 180°. */
export function getVector({ lat, lon }: Position): Vector {
  const latRad = lat * RADIANS_PER_DEGREE;
  const lonRad = lon * RADIANS_PER_DEGREE;
  return {
    x: EARTH_RADIUS_M * Math.cos(latRad) * Math.cos(lonRad),
    y: EARTH_RADIUS_M * Math.cos(latRad) * Math.sin(lonRad),
    z: EARTH_RADIUS_M * Math.sin(latRad),
  };
}

function getCellKey(x: number, y: number, z: number): number {
  const row = Math.floor(x / CELL_SIZE_M) * AXIS_CELL_COUNT + Math.floor(y / CELL_SIZE_M);
  return row * AXIS_CELL_COUNT + Math.floor(z / CELL_SIZE_M);
}

const SEARCH_OFFSETS_M = [-CELL_SIZE_M / 2, CELL_SIZE_M / 2];

/** A spatial index that finds an entry within NEARBY_SPOT_RADIUS_M without reading distant ones. */
export class PositionGrid<Entry extends Position> {
  private readonly cells = new Map<number, Entry[]>();

  addEntry(entry: Entry): void {
    const { x, y, z } = getVector(entry);
    const key = getCellKey(x, y, z);
    this.cells.set(key, [...(this.cells.get(key) ?? []), entry]);
  }

  findNearby(position: Position): { candidate: Entry; distanceM: number } | null {
    const { x, y, z } = getVector(position);
    const entries: Entry[] = [];
    for (const offsetX of SEARCH_OFFSETS_M) {
      for (const offsetY of SEARCH_OFFSETS_M) {
        for (const offsetZ of SEARCH_OFFSETS_M) {
          const cell = this.cells.get(getCellKey(x + offsetX, y + offsetY, z + offsetZ));
          if (cell) entries.push(...cell);
        }
      }
    }
    return findNearest(position, entries, NEARBY_SPOT_RADIUS_M);
  }
}
