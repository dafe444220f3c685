import type { FilePlace } from '@/domain/imports/file-places';

export function buildPlacemark({ name, lat, lon }: FilePlace): string {
  const point = `<Point><coordinates>${lon},${lat},0</coordinates></Point>`;
  return `<Placemark>\n  <name>${name ?? ''}</name>\n  ${point}\n</Placemark>\n`;
}

export function buildKml(body: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<kml><Document>\n${body}</Document></kml>\n`;
}

export function buildKmlPlaces(places: FilePlace[]): string {
  return buildKml(places.map(buildPlacemark).join(''));
}

export function buildGpxPlaces(places: FilePlace[], routeCount = 0): string {
  const waypoints = places.map(
    ({ name, lat, lon }) => `<wpt lat="${lat}" lon="${lon}">\n  <name>${name ?? ''}</name>\n</wpt>`,
  );
  const route = '<rte><rtept lat="47.6" lon="-3.2"/><rtept lat="47.5" lon="-3.1"/></rte>';
  const body = waypoints.join('\n') + route.repeat(routeCount);
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx>\n${body}</gpx>\n`;
}

export function buildGeoJsonPlaces(places: FilePlace[]): string {
  const features = places.map(({ name, lat, lon }) => ({
    type: 'Feature',
    properties: { name },
    geometry: { type: 'Point', coordinates: [lon, lat] },
  }));
  return JSON.stringify({ type: 'FeatureCollection', features }, null, 1);
}
