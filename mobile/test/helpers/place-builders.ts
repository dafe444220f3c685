import type { FilePlaces } from '@/domain/imports/file-places';

type Place = FilePlaces['places'][number];

/** Returns "Place 0", "Place 1" and so on, about 1 km apart, in rows of 250 that run north. */
export function buildPlaces(placeCount: number): Place[] {
  return Array.from({ length: placeCount }, (_, index) => ({
    name: `Place ${index}`,
    lat: 46 + (index % 250) / 100,
    lon: -3 + Math.floor(index / 250) / 100,
  }));
}

export function buildGpx(places: Place[], routeCount = 0): string {
  const waypoints = places.map(
    ({ name, lat, lon }) => `<wpt lat="${lat}" lon="${lon}"><name>${name ?? ''}</name></wpt>`,
  );
  const route = '<rte><rtept lat="47.6" lon="-3.2"/><rtept lat="47.5" lon="-3.1"/></rte>';
  return `<gpx version="1.1">${waypoints.join('')}${route.repeat(routeCount)}</gpx>`;
}
