import { readPlaces } from '@/domain/imports/read-places';
import { readTrack } from '@/domain/imports/read-track';

import { getErrorReason, runSteps } from '../../helpers/import-steps';
import {
  buildGeoJsonPlaces,
  buildGpxPlaces,
  buildKmlPlaces,
} from '../../helpers/place-file-builders';
import { buildFixes, buildGpxTrack, buildTcxTrack } from '../../helpers/recording-builders';

const PLACES = [{ name: 'Gâvres, côté mer', lat: 47.7, lon: -3.3 }];
const FIXES = buildFixes({ durationS: 300 });

const ENCODERS: Record<string, (text: string) => Buffer> = {
  'UTF-8 with a BOM': (text) => Buffer.from(`\ufeff${text}`),
  CRLF: (text) => Buffer.from(text.replaceAll('\n', '\r\n')),
  'leading blank lines': (text) => Buffer.from(`\r\n\r\n${text}`),
  'UTF-16LE': (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  'UTF-16BE': (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  'UTF-8 declared as UTF-16': (text) => Buffer.from(text.replace('UTF-8', 'UTF-16')),
};

describe.each(Object.entries(ENCODERS))('%s', (_, encodeText) => {
  test.each([
    ['KML', buildKmlPlaces],
    ['GPX', buildGpxPlaces],
    ['GeoJSON', buildGeoJsonPlaces],
  ])('reads %s places', (_, buildText) => {
    expect(runSteps(readPlaces(encodeText(buildText(PLACES)))).places).toEqual(PLACES);
  });

  test.each([
    ['GPX', buildGpxTrack([FIXES])],
    ['TCX', buildTcxTrack(FIXES)],
  ])('reads a %s track', (_, bytes) => {
    expect(runSteps(readTrack(encodeText(bytes.toString())))).toEqual(runSteps(readTrack(bytes)));
  });
});

test('reads a declared ISO-8859-1', () => {
  const bytes = Buffer.from(buildKmlPlaces(PLACES).replace('UTF-8', 'ISO-8859-1'), 'latin1');
  expect(runSteps(readPlaces(bytes)).places).toEqual(PLACES);
});

describe('Windows-1252 that is not declared', () => {
  test.each([
    ['KML', buildKmlPlaces],
    ['GPX', buildGpxPlaces],
    ['GeoJSON', buildGeoJsonPlaces],
  ])('is refused in the name of a %s place', (_, buildText) => {
    const bytes = Buffer.from(buildText(PLACES), 'latin1');
    expect(getErrorReason(readPlaces(bytes))).toBe('invalidEncoding');
  });

  test('is ignored outside the names', () => {
    const places = [{ name: 'Penthievre', lat: 47.5, lon: -3.1 }];
    const text = buildKmlPlaces(places).replace('</name>', '</name><description>é</description>');
    expect(runSteps(readPlaces(Buffer.from(text, 'latin1'))).places).toEqual(places);
  });
});

test('keeps a replacement character that is valid UTF-8', () => {
  const places = [{ name: 'G\ufffdvres', lat: 47.7, lon: -3.3 }];
  expect(runSteps(readPlaces(Buffer.from(buildKmlPlaces(places)))).places).toEqual(places);
});

test('keeps characters and entities that span two steps', () => {
  const text = buildKmlPlaces([{ name: '🌊é&amp;'.repeat(40_000), lat: 1, lon: 2 }]);
  expect(runSteps(readPlaces(Buffer.from(text))).places[0]?.name).toBe('🌊é&'.repeat(40_000));
});
