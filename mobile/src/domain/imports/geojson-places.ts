import { readMapLink } from '../map-link';
import type { Position } from '../spot';
import { decodeText } from './file-content';
import { addEntry, type FileEntry, type FilePlaces } from './file-places';
import { parseFilePosition } from './file-position';
import { ImportError, type ImportSteps } from './import-file';
import { forEachItem, scaleProgress } from './steps';

const ROUTE_TYPES: unknown[] = ['LineString', 'MultiLineString', 'Polygon', 'MultiPolygon'];
const GEOMETRY_TYPES = ['Point', 'MultiPoint', 'GeometryCollection', ...ROUTE_TYPES];
/** In order of precedence, and in lower case. */
const NAME_KEYS = ['name', 'title', 'nom', 'label', 'address'];

function toRecord(value: unknown): Record<string, unknown> {
  return typeof value === 'object' && value !== null ? (value as Record<string, unknown>) : {};
}

function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function readPosition(coordinates: unknown): Position | null {
  const [lon, lat] = toArray(coordinates);
  return parseFilePosition(lat, lon);
}

function readGeometry(geometry: unknown): Omit<FileEntry, 'name'> {
  const positions: FileEntry['positions'] = [];
  let hasRoute = false;
  const queue = [geometry];
  for (let index = 0; index < queue.length; index++) {
    const { type, coordinates, geometries } = toRecord(queue[index]);
    if (type === 'Point') positions.push(readPosition(coordinates));
    if (type === 'MultiPoint') toArray(coordinates).forEach((c) => positions.push(readPosition(c)));
    if (type === 'GeometryCollection') toArray(geometries).forEach((part) => queue.push(part));
    hasRoute ||= ROUTE_TYPES.includes(type);
  }
  return { positions, hasRoute };
}

function findName(properties: Record<string, unknown>): string | undefined {
  const keys = Object.keys(properties);
  for (const nameKey of NAME_KEYS) {
    const value = properties[keys.find((key) => key.toLowerCase() === nameKey) ?? nameKey];
    if (typeof value === 'number') return String(value);
    if (typeof value === 'string' && value.trim() !== '') return value;
  }
  return undefined;
}

function readFeature(feature: unknown): FileEntry {
  const { type, geometry, properties: rawProperties } = toRecord(feature);
  const properties = toRecord(rawProperties);
  const { positions, hasRoute } = readGeometry(GEOMETRY_TYPES.includes(type) ? feature : geometry);
  // Google Takeout has the name under "location", and a dropped pin's position only in its link.
  const name = findName(properties) ?? findName(toRecord(properties.location));
  const link = properties.google_maps_url;
  const linkText = !positions[0] && typeof link === 'string' ? readMapLink(link) : null;
  if (linkText) positions[0] = parseFilePosition(linkText.latitude, linkText.longitude);
  return { name, positions, hasRoute };
}

function parseFeatures(text: string): unknown[] {
  let root: Record<string, unknown>;
  try {
    root = toRecord(JSON.parse(text));
  } catch (error) {
    throw new ImportError('damaged', 'The JSON is invalid', { cause: error });
  }
  if (root.type === 'FeatureCollection') return toArray(root.features);
  if (root.type === 'Feature' || GEOMETRY_TYPES.includes(root.type)) return [root];
  throw new ImportError('unsupportedFormat', 'The JSON has no GeoJSON type');
}

/** Adds the features of a GeoJSON file to `result`. */
export function* readGeoJsonPlaces(bytes: Uint8Array, result: FilePlaces): ImportSteps<void> {
  const texts: string[] = [];
  const decodingSteps = decodeText(bytes, (text) => texts.push(text));
  yield* scaleProgress(decodingSteps, 0, 0.4);
  const features = parseFeatures(texts.join(''));
  const featureSteps = forEachItem(features, (feature) => addEntry(result, readFeature(feature)));
  yield* scaleProgress(featureSteps, 0.5, 1);
}
