import { gzipSync } from 'node:zlib';

import { Zip, ZipDeflate, zipSync } from 'fflate';

import { MAX_IMPORT_BYTES } from '@/domain/imports/import-file';
import { readPlaces } from '@/domain/imports/read-places';
import { readTrack } from '@/domain/imports/read-track';

import { getErrorReason, runSteps } from '../../helpers/import-steps';
import { buildKml, buildKmlPlaces } from '../../helpers/place-file-builders';
import { buildFitTrack, buildFixes } from '../../helpers/recording-builders';

const PLACE = { name: 'Gâvres', lat: 47.7, lon: -3.3 };
const KML = Buffer.from(buildKmlPlaces([PLACE]));
const FIT = buildFitTrack(buildFixes());
const OVERSIZED_CONTENT = Buffer.alloc(MAX_IMPORT_BYTES + 1, ' ');
const LOCAL_HEADER_SIZE_OFFSET = 22;
const CENTRAL_HEADER_SIZE_OFFSET = 24;

test('reads a KMZ whose KML has any name, beside other entries', () => {
  const other = Buffer.from('other');
  const bytes = zipSync({ 'icon.png': other, '__MACOSX/._Spots.KML': other, 'Spots.KML': KML });
  expect(runSteps(readPlaces(bytes)).places).toEqual([PLACE]);
});

test('reads every layer of a KMZ', () => {
  const root = Buffer.from(buildKml('<NetworkLink/>'));
  const bytes = zipSync({ 'doc.kml': root, 'layers/a.kml': KML, 'layers/b.kml': KML });
  expect(runSteps(readPlaces(bytes)).places).toEqual([PLACE, PLACE]);
});

test('reads a zip whose sizes follow its data', () => {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  const entry = new ZipDeflate('doc.kml');
  zip.add(entry);
  entry.push(KML, true);
  zip.end();
  expect(runSteps(readPlaces(Buffer.concat(chunks))).places).toEqual([PLACE]);
});

test.each([
  ['zip', zipSync({ '1_ACTIVITY.fit': FIT })],
  ['gzip', gzipSync(FIT)],
])('reads a track from a %s', (_, bytes) => {
  expect(runSteps(readTrack(bytes))).toEqual(runSteps(readTrack(FIT)));
});

test('refuses a zip of several tracks', () => {
  expect(getErrorReason(readTrack(zipSync({ 'a.fit': FIT, 'b.fit': FIT })))).toBe('multipleTracks');
});

test('refuses a KMZ that is truncated between two layers', () => {
  const bytes = Buffer.from(zipSync({ 'a.kml': KML, 'b.kml': KML }));
  const truncatedBytes = bytes.subarray(0, bytes.indexOf('PK\x03\x04', 1));
  expect(getErrorReason(readPlaces(truncatedBytes))).toBe('damaged');
});

test('refuses an oversized file in the first step', () => {
  expect(() => readTrack(OVERSIZED_CONTENT).next()).toThrow(/exceed the limit/);
});

test('refuses a gzip with oversized content', () => {
  expect(getErrorReason(readTrack(gzipSync(OVERSIZED_CONTENT)))).toBe('tooLarge');
});

test.each([
  ['zip', zipSync({ 'doc.kml': KML }, { level: 0 })],
  ['gzip', gzipSync(KML, { level: 0 })],
])('refuses a %s in which a digit of a coordinate has changed', (_, bytes) => {
  const editedBytes = Buffer.from(bytes);
  editedBytes.write('46.7', editedBytes.indexOf('47.7'));
  expect(getErrorReason(readPlaces(editedBytes))).toBe('damaged');
});

describe('a zip with oversized content', () => {
  const bytes = Buffer.from(zipSync({ 'doc.kml': OVERSIZED_CONTENT }, { level: 1 }));
  bytes.writeUInt32LE(1000, LOCAL_HEADER_SIZE_OFFSET);

  test('is refused in the first step, whatever its local header states', () => {
    expect(() => readPlaces(bytes).next()).toThrow(/exceed the limit/);
  });

  test('is refused after one chunk when its central directory also understates the size', () => {
    const editedBytes = Buffer.from(bytes);
    editedBytes.writeUInt32LE(1000, bytes.lastIndexOf('PK\x01\x02') + CENTRAL_HEADER_SIZE_OFFSET);
    const steps = readPlaces(editedBytes);
    steps.next();
    expect(() => steps.next()).toThrow(expect.objectContaining({ reason: 'damaged' }));
  });
});
