import type { Position } from '../spot';
import { addEntry, type FilePlaces } from './file-places';
import { parseFilePosition } from './file-position';
import type { ImportSteps } from './import-file';
import { getChildText, parseXml, type XmlHandlers } from './xml-stream';

function ignoreElement(): void {}

function createGpxHandlers(result: FilePlaces): XmlHandlers {
  const countRoute = () => result.routeCount++;
  return {
    wpt(waypoint) {
      const { lat, lon } = waypoint.attributes;
      const name = getChildText(waypoint, 'name');
      addEntry(result, { name, positions: [parseFilePosition(lat, lon)], hasRoute: false });
    },
    rte: countRoute,
    trk: countRoute,
    rtept: ignoreElement,
    trkpt: ignoreElement,
  };
}

/** Reads "longitude,latitude" and an optional altitude. */
function parseKmlCoordinates(text = ''): Position | null {
  const [lon = '', lat, ...otherValues] = text.split(',', 4);
  // Decimal commas, as in "-3,3,47,7", would be misread as another position.
  return otherValues.length > 1 && !lon.includes('.') ? null : parseFilePosition(lat, lon);
}

function createKmlHandlers(result: FilePlaces, onNetworkLink: () => void): XmlHandlers {
  // The geometries of a placemark close before it does, at any depth of MultiGeometry.
  let positions: (Position | null)[] = [];
  let hasRoute = false;
  const markRoute = () => (hasRoute = true);
  const resetGeometry = () => {
    positions = [];
    hasRoute = false;
  };
  return {
    Point: (point) => positions.push(parseKmlCoordinates(getChildText(point, 'coordinates'))),
    LineString: markRoute,
    LinearRing: markRoute,
    Polygon: markRoute,
    Track: markRoute,
    Placemark(placemark) {
      addEntry(result, { name: getChildText(placemark, 'name'), positions, hasRoute });
      resetGeometry();
    },
    // Its point is the position of a camera.
    PhotoOverlay: resetGeometry,
    NetworkLink: onNetworkLink,
  };
}

/** Adds the entries of a GPX or KML file to `result`. */
export function readXmlPlaces(
  bytes: Uint8Array,
  result: FilePlaces,
  onNetworkLink: () => void,
): ImportSteps<void> {
  const kml = createKmlHandlers(result, onNetworkLink);
  // Google Earth also opens a fragment that has no <kml> root.
  const kmlRoots = { kml, Document: kml, Folder: kml, Placemark: kml };
  return parseXml(bytes, { gpx: createGpxHandlers(result), ...kmlRoots });
}
