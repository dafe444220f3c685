import { extractFiles } from './archive';
import { checkEncoding, detectSyntax } from './file-content';
import type { FilePlaces } from './file-places';
import { readGeoJsonPlaces } from './geojson-places';
import { ImportError, type ImportSteps } from './import-file';
import { forEachFile, scaleProgress } from './steps';
import { readXmlPlaces } from './xml-places';

const PLACE_ENTRY_PATTERN = /\.(kml|gpx|geojson)$/i;
const EXTRACTED_PROGRESS = 0.1;
const REPLACEMENT_CHARACTER = '\ufffd';

/** Reads GPX, KML, KMZ and GeoJSON. The result has at least one place. */
export function* readPlaces(bytes: Uint8Array): ImportSteps<FilePlaces> {
  const files = yield* scaleProgress(
    extractFiles(bytes, PLACE_ENTRY_PATTERN),
    0,
    EXTRACTED_PROGRESS,
  );
  const result: FilePlaces = { places: [], routeCount: 0, skippedCount: 0 };
  let networkLinkCount = 0;
  // A KMZ can have a KML file for each layer.
  const fileSteps = forEachFile(files, (file) => {
    const syntax = detectSyntax(file);
    if (syntax === 'fit') throw new ImportError('unsupportedFormat', 'FIT is not a place format');
    return syntax === 'xml'
      ? readXmlPlaces(file, result, () => networkLinkCount++)
      : readGeoJsonPlaces(file, result);
  });
  yield* scaleProgress(fileSteps, EXTRACTED_PROGRESS, 1);

  const { places, routeCount, skippedCount } = result;
  // An invalid byte outside the names, as in a description, loses nothing.
  if (places.some(({ name }) => name?.includes(REPLACEMENT_CHARACTER))) {
    yield* scaleProgress(forEachFile(files, checkEncoding), 1, 1);
  }
  if (places.length > 0) return result;
  if (networkLinkCount > 0 && routeCount + skippedCount === 0) {
    throw new ImportError('networkLink', `The KML has only ${networkLinkCount} network links`);
  }
  throw new ImportError(
    'noPlaces',
    `The file has no place, ${routeCount} routes and ${skippedCount} entries with no position`,
  );
}
