import { extractFiles } from './archive';
import { detectSyntax } from './file-content';
import type { FilePlaces } from './file-places';
import { readGeoJsonPlaces } from './geojson-places';
import { ImportError, type ImportSteps } from './import-file';
import { scaleProgress } from './steps';
import { readXmlPlaces } from './xml-places';

export type { FilePlace, FilePlaces } from './file-places';

const PLACE_ENTRY_PATTERN = /\.(kml|gpx|geojson)$/i;
const EXTRACTED_PROGRESS = 0.1;

/** Reads GPX, KML, KMZ and GeoJSON. The result has at least one place. */
export function* readPlaces(bytes: Uint8Array): ImportSteps<FilePlaces> {
  const files = yield* scaleProgress(
    extractFiles(bytes, PLACE_ENTRY_PATTERN),
    0,
    EXTRACTED_PROGRESS,
  );
  const result: FilePlaces = { places: [], routeCount: 0, skippedCount: 0 };
  let networkLinkCount = 0;
  const getProgress = (index: number) =>
    EXTRACTED_PROGRESS + (1 - EXTRACTED_PROGRESS) * (index / files.length);

  // A KMZ can have a KML file for each layer.
  for (const [index, file] of files.entries()) {
    const syntax = detectSyntax(file);
    if (syntax === 'fit') throw new ImportError('unsupportedFormat', 'FIT is not a place format');
    const steps =
      syntax === 'xml'
        ? readXmlPlaces(file, result, () => networkLinkCount++)
        : readGeoJsonPlaces(file, result);
    yield* scaleProgress(steps, getProgress(index), getProgress(index + 1));
  }

  const { places, routeCount, skippedCount } = result;
  if (places.length > 0) return result;
  if (networkLinkCount > 0 && routeCount + skippedCount === 0) {
    throw new ImportError('networkLink', `The KML has only ${networkLinkCount} network links`);
  }
  throw new ImportError(
    'noPlaces',
    `The file has no place, ${routeCount} routes and ${skippedCount} entries with no position`,
  );
}
