import { readPlaces } from '@/domain/imports/read-places';

import { getErrorReason, runSteps } from '../../helpers/import-steps';
import { buildKml, buildPlacemark } from '../../helpers/place-file-builders';

const PLACE = { name: 'Gâvres', lat: 47.7, lon: -3.3 };
const POINT = '<Point><coordinates>-3.3,47.7</coordinates></Point>';
const LINE = '<LineString><coordinates>1,2 3,4</coordinates></LineString>';
const GEOJSON_POINT = { type: 'Point', coordinates: [-3.3, 47.7] };

const readText = (text: string) => runSteps(readPlaces(Buffer.from(text)));
const readJson = (value: unknown) => readText(JSON.stringify(value));
const getKmlErrorReason = (body: string) => getErrorReason(readPlaces(Buffer.from(buildKml(body))));

function readPlacemark(content: string) {
  return readText(buildKml(`<Placemark>${content}</Placemark>`));
}

describe('KML', () => {
  test('reads nested folders, and counts what it leaves out', () => {
    const body =
      `<Folder><name>Morbihan</name><Folder>${buildPlacemark(PLACE)}</Folder></Folder>` +
      `<Placemark>${LINE}</Placemark><Placemark><Polygon/></Placemark>` +
      `<Placemark><gx:Track/></Placemark><Placemark><name>Address only</name></Placemark>`;
    expect(readText(buildKml(body))).toEqual({ places: [PLACE], routeCount: 3, skippedCount: 1 });
  });

  test.each([
    ['<name> A &amp; B&#233; </name>', 'A & Bé'],
    ['<name>&amp;lt;b&amp;gt;</name>', '&lt;b&gt;'],
    ['<name><![CDATA[<b>A</b> &amp; B]]></name>', '<b>A</b> &amp; B'],
    ['<name>007</name>', '007'],
    ['<name> </name>', null],
    ['<atom:author><atom:name>Author</atom:name></atom:author>', null],
  ])('reads the name of %s as %s', (nameXml, name) => {
    expect(readPlacemark(nameXml + POINT).places[0]?.name).toBe(name);
  });

  test('does not expand the entities of a DOCTYPE', () => {
    const placemark = buildPlacemark({ ...PLACE, name: '&b;' });
    const text = `<!DOCTYPE kml [<!ENTITY a "x"><!ENTITY b "&a;&a;">]><kml>${placemark}</kml>`;
    expect(readText(text).places[0]?.name).toBe('&b;');
  });

  test('reads each point of a MultiGeometry', () => {
    const result = readPlacemark(`<MultiGeometry>${POINT}${LINE}${POINT}</MultiGeometry>`);
    expect(result).toMatchObject({ places: { length: 2 }, routeCount: 0 });
  });

  test('ignores namespace prefixes', () => {
    const text = buildKml(buildPlacemark(PLACE)).replace(/<(\/?)(?=\w)/g, '<$1kml:');
    expect(readText(text).places).toEqual([PLACE]);
  });

  test.each(['LookAt', 'Camera'])('takes no position from %s', (name) => {
    const view = `<${name}><longitude>1</longitude><latitude>2</latitude></${name}>`;
    expect(getKmlErrorReason(`<Placemark>${view}</Placemark>`)).toBe('noPlaces');
  });

  test('does not give the point of a photo to the next placemark', () => {
    expect(getKmlErrorReason(`<PhotoOverlay>${POINT}</PhotoOverlay><Placemark/>`)).toBe('noPlaces');
  });

  test.each(['\n -3.3 , 47.7, 0\n', '-3.3,47.7,0,20'])('reads the coordinates %j', (text) => {
    const { places } = readPlacemark(`<Point><coordinates>${text}</coordinates></Point>`);
    expect(places).toEqual([{ ...PLACE, name: null }]);
  });

  test.each(['', '-3.3', '-3.3,', '0,0', '-3.3,91', '181,47.7', 'x,y', '-3,3,47,7'])(
    'skips the coordinates %j',
    (text) => {
      const result = readPlacemark(`${POINT}<Point><coordinates>${text}</coordinates></Point>`);
      expect(result).toMatchObject({ places: { length: 1 }, skippedCount: 1 });
    },
  );

  test('reports a file that only has a network link', () => {
    const link = '<NetworkLink><Link><href>https://maps.example/1</href></Link></NetworkLink>';
    expect(getKmlErrorReason(link)).toBe('networkLink');
  });
});

describe('GPX', () => {
  test('reads waypoints, and counts routes and tracks', () => {
    const text =
      '<gpx><wpt lon="-3.3" lat="47.7"><name>Gâvres</name></wpt><wpt lat="47.7"/>' +
      '<rte><rtept lat="1" lon="2"/></rte><trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk></gpx>';
    expect(readText(text)).toEqual({ places: [PLACE], routeCount: 2, skippedCount: 1 });
  });

  test('reads decimal commas', () => {
    const text = '<gpx><wpt lat="47,7" lon="-3,3"/></gpx>';
    expect(readText(text).places).toEqual([{ ...PLACE, name: null }]);
  });
});

describe('GeoJSON', () => {
  test('reads every kind of geometry', () => {
    const geometries = [
      { type: 'MultiPoint', coordinates: [GEOJSON_POINT.coordinates, [500_000, 6_000_000]] },
      { type: 'GeometryCollection', geometries: [GEOJSON_POINT] },
      { type: 'LineString', coordinates: [] },
      { type: 'Point', coordinates: [null, null] },
      null,
    ];
    const features = geometries.map((geometry) => ({ geometry, properties: { name: 'Gâvres' } }));
    expect(readJson({ type: 'FeatureCollection', features })).toEqual({
      places: [PLACE, PLACE],
      routeCount: 1,
      skippedCount: 3,
    });
  });

  test('reads a bare geometry', () => {
    expect(readJson(GEOJSON_POINT).places).toEqual([{ ...PLACE, name: null }]);
  });

  test.each([
    { Name: 'Gâvres' },
    { name: '', title: ' Gâvres ' },
    { location: { name: 'Gâvres' } },
  ])('reads a bare feature with the properties %j', (properties) => {
    const feature = { type: 'Feature', geometry: GEOJSON_POINT, properties };
    expect(readJson(feature).places).toEqual([PLACE]);
  });

  test('takes the position of a Google Takeout pin from its link', () => {
    const feature = {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [0, 0] },
      properties: { google_maps_url: 'http://maps.google.com/?q=47.7,-3.3' },
    };
    expect(readJson(feature).places).toEqual([{ ...PLACE, name: null }]);
  });
});
