import { RADIANS_PER_DEGREE } from '../geometry';
import type { Position } from '../spot';

/** One tile serves a region's spots, and is small for the METAR limit of 400 reports a response. */
const TILE_SIZE_DEG = 5;
/** BEACON_RADIUS_KM in degrees of latitude, rounded up. */
const MARGIN_DEG = 0.3;

/** A cell of a fixed grid, identified by its south-west corner. */
export interface BeaconTile {
  south: number;
  west: number;
}

export type BoundingBox = [south: number, west: number, north: number, east: number];

export function getBeaconTile({ lat, lon }: Position): BeaconTile {
  const getLowerEdge = (degrees: number, limit: number) =>
    Math.min(Math.floor(degrees / TILE_SIZE_DEG) * TILE_SIZE_DEG, limit - TILE_SIZE_DEG);
  return { south: getLowerEdge(lat, 90), west: getLowerEdge(lon, 180) };
}

/** Returns the boxes that hold every beacon in range of `tile`: two if that area crosses 180°. */
export function listTileBoxes(tile: BeaconTile): BoundingBox[] {
  const south = Math.max(-90, tile.south - MARGIN_DEG);
  const north = Math.min(90, tile.south + TILE_SIZE_DEG + MARGIN_DEG);
  const highestLatitude = Math.max(-south, north);
  if (highestLatitude === 90) return [[south, -180, north, 180]];

  const longitudeMargin = MARGIN_DEG / Math.cos(highestLatitude * RADIANS_PER_DEGREE);
  const west = tile.west - longitudeMargin;
  const east = tile.west + TILE_SIZE_DEG + longitudeMargin;
  if (west >= -180 && east <= 180) return [[south, west, north, east]];
  return [
    [south, west < -180 ? west + 360 : west, north, 180],
    [south, -180, north, east > 180 ? east - 360 : east],
  ];
}
