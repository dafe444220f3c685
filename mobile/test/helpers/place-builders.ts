import type { FilePlace } from '@/domain/imports/file-places';

/** Returns "Place 0", "Place 1" and so on, about 1 km apart, in rows of 250 that run north. */
export function buildPlaces(placeCount: number): FilePlace[] {
  return Array.from({ length: placeCount }, (_, index) => ({
    name: `Place ${index}`,
    lat: 46 + (index % 250) / 100,
    lon: -3 + Math.floor(index / 250) / 100,
  }));
}
