import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { zipSync } from 'fflate';

import type { ImportSteps } from '@/domain/imports/import-file';
import { readPlaces } from '@/domain/imports/read-places';
import { readTrack } from '@/domain/imports/read-track';

import { getErrorReason } from '../../helpers/import-steps';
import { buildGeoJsonPlaces, buildKmlPlaces } from '../../helpers/place-file-builders';
import {
  buildFitFile,
  buildFitTrack,
  buildFixes,
  buildGpxTrack,
  buildTcxTrack,
} from '../../helpers/recording-builders';

type Reader = (bytes: Uint8Array) => ImportSteps<unknown>;

const PLACES = [{ name: 'Gâvres', lat: 47.7, lon: -3.3 }];
const FIXES = buildFixes({ durationS: 5 });
const KML = Buffer.from(buildKmlPlaces(PLACES));
const GEOJSON = Buffer.from(buildGeoJsonPlaces(PLACES));
const FIT = buildFitTrack(FIXES);
/** A shorter prefix does not identify the format. */
const SIGNATURE_BYTE_COUNT = 12;

describe.each<[string, Reader]>([
  ['readPlaces', readPlaces],
  ['readTrack', readTrack],
])('%s', (_, readFile) => {
  test.each(['', ' \r\n', '\ufeff'])('refuses %j as empty', (text) => {
    expect(getErrorReason(readFile(Buffer.from(text)))).toBe('empty');
  });

  test.each([
    ['a PDF', Buffer.from('%PDF-1.7\n')],
    ['a JPEG', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0x10])],
    ['an HTML page', Buffer.from('<!DOCTYPE html><html><body><p>Sign in')],
    ['a backup', Buffer.from('{"app":"shorecall","spots":[{"lat":1,"lon":2}]}')],
    ['a CSV file', Buffer.from('name,lat,lon\nA,1,2')],
    ['an office document', zipSync({ 'word/document.xml': Buffer.from('<document/>') })],
    ['an unknown XML root', Buffer.from('<constructor/>')],
  ])('refuses %s as unsupported', (_, bytes) => {
    expect(getErrorReason(readFile(bytes))).toBe('unsupportedFormat');
  });
});

test.each<[string, Reader, Uint8Array]>([
  ['FIT as places', readPlaces, FIT],
  ['TCX as places', readPlaces, buildTcxTrack(FIXES)],
  ['KML as a track', readTrack, KML],
  ['GeoJSON as a track', readTrack, GEOJSON],
])('refuses %s', (_, readFile, bytes) => {
  expect(getErrorReason(readFile(bytes))).toBe('unsupportedFormat');
});

describe.each<[string, Reader, Uint8Array]>([
  ['KML', readPlaces, KML],
  ['KMZ', readPlaces, zipSync({ 'doc.kml': KML })],
  ['GeoJSON', readPlaces, GEOJSON],
  ['GPX', readTrack, buildGpxTrack([FIXES])],
  ['TCX', readTrack, buildTcxTrack(FIXES)],
  ['FIT', readTrack, FIT],
  ['gzip', readTrack, gzipSync(FIT)],
])('%s', (_, readFile, bytes) => {
  test('is damaged wherever its content is truncated', () => {
    const reasons = new Set();
    // The last bytes can be a trailer that carries no content.
    for (let length = SIGNATURE_BYTE_COUNT; length < bytes.length - 22; length++) {
      reasons.add(getErrorReason(readFile(bytes.subarray(0, length))));
    }
    expect([...reasons]).toEqual(['damaged']);
  });

  test('throws nothing but ImportError when a byte is changed', () => {
    const property = fc.property(fc.nat(bytes.length - 1), fc.nat(255), (index, value) => {
      const editedBytes = Uint8Array.from(bytes);
      editedBytes[index] = value;
      expect(() => getErrorReason(readFile(editedBytes))).not.toThrow();
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });
});

test('refuses a FIT file whose CRC does not match', () => {
  const bytes = Buffer.from(FIT).fill(7, 100, 101);
  expect(getErrorReason(readTrack(bytes))).toBe('damaged');
});

test('refuses a FIT message that has no definition', () => {
  expect(getErrorReason(readTrack(buildFitFile([0, 1, 2])))).toBe('damaged');
});
