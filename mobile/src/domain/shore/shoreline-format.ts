/** Decodes the asset that scripts/shoreline builds. docs/spots.md describes the format. */
import { PbfReader } from 'pbf';

import { readSection, type ByteReader } from '../asset-section';
import { DEGREE_M, getLongitudeDegreeM } from '../geometry';
import type { Position } from '../spot';
import type { Coast, Ring, Vertex } from './coast';

const SOUTH_DEG = -56;
const NORTH_DEG = 72;
const TILES_PER_DEGREE = 4;
const TILE_UNITS = 1250;
const UNITS_PER_DEGREE = TILES_PER_DEGREE * TILE_UNITS;
const INDEX_ENTRY_BYTES = 8;
/** In the order of a tile's field numbers. */
const LAYERS = ['land', 'lake', 'islet'] as const;
/** What a ring without deltas stands for. */
const WHOLE_TILE_DELTAS = [0, 0, TILE_UNITS, 0, 0, TILE_UNITS, -TILE_UNITS, 0];

/** Converts a tile's units to metres from the origin. */
interface Projection {
  originX: number;
  originY: number;
  unitWidthM: number;
}

/** Resolves to the encoded tiles of one square degree, from south-west to north-east. */
async function readBlock(readBytes: ByteReader, column: number, row: number) {
  const blockIndex = row * 360 + ((column + 360) % 360);
  const entry = await readSection(readBytes, blockIndex * INDEX_ENTRY_BYTES, INDEX_ENTRY_BYTES);
  const block = await readSection(readBytes, entry.readFixed32(), entry.readFixed32());
  const tiles: Uint8Array[] = [];
  while (block.nextField()) tiles.push(block.readBytes());
  if (tiles.length !== TILES_PER_DEGREE ** 2) {
    throw new Error(`A shoreline block has ${tiles.length} tiles`);
  }
  return tiles;
}

function decodeVertices(deltas: number[], column: number, row: number, projection: Projection) {
  const { originX, originY, unitWidthM } = projection;
  const vertices: Vertex[] = [];
  const firstX = column * TILE_UNITS + deltas[0]!;
  const firstY = row * TILE_UNITS + deltas[1]!;
  let x = firstX;
  let y = firstY;
  // The last iteration closes the ring.
  for (let index = 2; index <= deltas.length; index += 2) {
    const deltaX = deltas[index] ?? firstX - x;
    const deltaY = deltas[index + 1] ?? firstY - y;
    x += deltaX;
    y += deltaY;
    vertices.push({
      x: (x - originX) * unitWidthM,
      y: (y - originY) * (DEGREE_M / UNITS_PER_DEGREE),
      isShore: (deltaX !== 0 || x % TILE_UNITS !== 0) && (deltaY !== 0 || y % TILE_UNITS !== 0),
    });
  }
  return vertices;
}

function decodeTile(bytes: Uint8Array, column: number, row: number, projection: Projection) {
  const tile = new PbfReader(bytes);
  return tile.readFields<Ring[]>((fieldNumber, rings) => {
    const layer = LAYERS[fieldNumber - 1];
    if (!layer) throw new Error(`A shoreline tile has the unknown field ${fieldNumber}`);
    const deltas = tile.readMessage<number[]>((_, values) => tile.readPackedSVarint(values), []);
    rings.push({
      layer,
      vertices: decodeVertices(
        deltas.length > 0 ? deltas : WHOLE_TILE_DELTAS,
        column,
        row,
        projection,
      ),
    });
  }, []);
}

function listTileIndexes(centerUnits: number, radiusUnits: number): number[] {
  const first = Math.floor((centerUnits - radiusUnits) / TILE_UNITS);
  const last = Math.floor((centerUnits + radiusUnits) / TILE_UNITS);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/**
 * Resolves to the coast of every tile within `radiusM` of `origin`. Rejects where that area
 * exceeds the data's latitudes.
 */
export async function readCoast(
  readBytes: ByteReader,
  origin: Position,
  radiusM: number,
): Promise<Coast> {
  const radiusDeg = radiusM / DEGREE_M;
  if (!(origin.lat - radiusDeg >= SOUTH_DEG && origin.lat + radiusDeg < NORTH_DEG)) {
    throw new RangeError(`The shoreline covers latitudes ${SOUTH_DEG} to ${NORTH_DEG} only`);
  }
  const projection = {
    originX: (origin.lon + 180) * UNITS_PER_DEGREE,
    originY: (origin.lat - SOUTH_DEG) * UNITS_PER_DEGREE,
    unitWidthM: getLongitudeDegreeM(origin) / UNITS_PER_DEGREE,
  };
  const blocks = new Map<string, Uint8Array[]>();
  const coast: Coast = [];
  for (const row of listTileIndexes(projection.originY, radiusDeg * UNITS_PER_DEGREE)) {
    // Columns continue past the antimeridian, so that the coast is continuous there.
    for (const column of listTileIndexes(projection.originX, radiusM / projection.unitWidthM)) {
      const blockColumn = Math.floor(column / TILES_PER_DEGREE);
      const blockRow = Math.floor(row / TILES_PER_DEGREE);
      const key = `${blockColumn},${blockRow}`;
      const tiles = blocks.get(key) ?? (await readBlock(readBytes, blockColumn, blockRow));
      blocks.set(key, tiles);
      const tileIndex =
        (row % TILES_PER_DEGREE) * TILES_PER_DEGREE + column - blockColumn * TILES_PER_DEGREE;
      coast.push(...decodeTile(tiles[tileIndex]!, column, row, projection));
    }
  }
  return coast;
}
