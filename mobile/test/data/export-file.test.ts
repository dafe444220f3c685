import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { mergeBackup } from '@/domain/backup-merge';
import { RECORD_COLLECTION_NAMES } from '@/domain/personal-data';
import { getUnits } from '@/domain/settings';
import { DEFAULT_SPOT_RULES } from '@/domain/spot-rules';
import { COLLECTIONS, reporterCollection } from '@/stores/collections';
import { decodeExportFile, encodeExportFile } from '@/stores/export-file';
import { migrateActivitiesToVersion2 } from '@/stores/migrations';
import { deletePersonalData, readPersonalData, replacePersonalData } from '@/stores/personal-data';
import { openStorage } from '@/stores/storage/storage-handle';

import { createMemoryLogger } from '../fakes/memory-logger';
import { createMemoryStorage } from '../fakes/memory-storage';
import sampleData from '../fixtures/format-1/expected-data.json';
import feedSourcesStorage from '../fixtures/format-1/feed-sources-storage.json';
import initialStorage from '../fixtures/format-1/storage.json';
import gearStorage from '../fixtures/gear-1/storage.json';
import { buildSpot } from '../helpers/builders';
import { METRIC_UNITS } from '../helpers/metric-units';
import { personalDataArbitrary } from '../helpers/personal-data-arbitrary';
import { buildPersonalData } from '../helpers/personal-data-builders';
import { buildSession, buildTrack } from '../helpers/session-builders';
import { US_SETTINGS } from '../helpers/units';

const exportedAt = '2026-06-16T10:00:00.000Z';
const DATA = buildPersonalData();
const JSON_TEXT = encodeExportFile({ exportedAt, data: DATA });

const decodeText = (text: string) => decodeExportFile(new TextEncoder().encode(text));
const exportStores = async () =>
  encodeExportFile({ exportedAt, data: (await readPersonalData()).data });

test('export, then import on a new phone, is the identity', async () => {
  await fc.assert(
    fc.asyncProperty(personalDataArbitrary, async (data) => {
      await openStorage(createMemoryStorage(), createMemoryLogger());
      await replacePersonalData(data);
      const json = await exportStores();

      await openStorage(createMemoryStorage(), createMemoryLogger());
      await replacePersonalData(decodeText(json).data);

      expect(await readPersonalData()).toEqual({ data, unreadableNames: [] });
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('export, delete all and import returns everything', async () => {
  const data = buildPersonalData({
    spots: [
      buildSpot({
        tideRule: { stage: 'high', minutesBefore: 60, minutesAfter: 90 },
        note: 'Rocks',
      }),
    ],
    sessions: [buildSession({ rating: null, track: buildTrack() })],
    settings: {
      ...DATA.settings,
      ...US_SETTINGS,
      freeHours: { ...DATA.settings.freeHours, weekdays: { startHour: 17, endHour: 24 } },
      alerts: { isEveningOn: true, eveningMinutes: 1200, isChangeOn: true, wasOffered: true },
    },
  });
  const storage = createMemoryStorage();
  await openStorage(storage, createMemoryLogger());
  await replacePersonalData(data);
  const json = await exportStores();
  await deletePersonalData();
  expect(await storage.getAllKeys()).toEqual([]);

  await openStorage(storage, createMemoryLogger());
  const { data: emptyData } = await readPersonalData();
  await replacePersonalData(mergeBackup(emptyData, decodeText(json).data, emptyData.settings));

  await openStorage(storage, createMemoryLogger());
  expect((await readPersonalData()).data).toEqual(data);
});

test('an export holds the corrupt entries under setAside', () => {
  const corruptEntries = { 'unreadable:spots:1': '{' };
  const json = encodeExportFile({ exportedAt, data: DATA, corruptEntries });
  expect(JSON.parse(json).setAside).toEqual(corruptEntries);
});

test('an export omits the device tag', async () => {
  await openStorage(createMemoryStorage(), createMemoryLogger());
  await reporterCollection.update((reporter) => ({ ...reporter, deviceTag: 'secret-tag' }));
  expect(await exportStores()).not.toMatch(/secret-tag|deviceTag/);
});

describe('the samples of format 1', () => {
  const sampleStorage = { ...initialStorage, ...feedSourcesStorage, ...gearStorage };

  test('the export file opens, although it has no gear or feed sources', () => {
    const bytes = readFileSync(path.join(__dirname, '../fixtures/format-1/export.json'));
    expect(decodeExportFile(bytes).data).toMatchObject({
      ...sampleData,
      gear: [],
      feedSources: [],
    });
  });

  test('the export file opens in metric units, on the 24-hour clock', () => {
    const bytes = readFileSync(path.join(__dirname, '../fixtures/format-1/export.json'));
    const { settings } = decodeExportFile(bytes).data;
    expect(getUnits(settings)).toEqual({ ...METRIC_UNITS, speed: sampleData.settings.units });
  });

  test.each(COLLECTIONS.map(({ name }) => name))('the storage has a key for %s', (name) => {
    expect(Object.keys(sampleStorage)).toContainEqual(expect.stringMatching(`^data:${name}`));
  });

  test('the storage opens', async () => {
    const storage = createMemoryStorage();
    await storage.multiSet(
      Object.entries(sampleStorage).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    await openStorage(storage, createMemoryLogger());
    expect(await readPersonalData()).toMatchObject({
      data: {
        ...sampleData,
        gear: gearStorage['data:gear'].data,
        feedSources: feedSourcesStorage['data:feedSources'].data,
      },
      unreadableNames: [],
    });
  });
});

describe('settings of version 2', () => {
  function decodeSettings(fields: object) {
    const file = JSON.parse(JSON_TEXT);
    const data = { ...sampleData.settings, freeHours: DATA.settings.freeHours, ...fields };
    file.collections.settings = { version: 2, data };
    return decodeText(JSON.stringify(file)).data.settings;
  }

  test('open without units or alerts', () => {
    expect(decodeSettings({})).toMatchObject({ clock: '24h', alerts: { isEveningOn: false } });
  });

  test('keep the units that they have', () => {
    expect(decodeSettings(US_SETTINGS)).toMatchObject(US_SETTINGS);
  });
});

describe('migrating format 1', () => {
  const { spots, activities } = decodeExportFile(
    readFileSync(path.join(__dirname, '../fixtures/format-1/export.json')),
  ).data;

  test('gives each spot no rules of its own', () => {
    expect(spots).toEqual(sampleData.spots.map((spot) => ({ ...spot, ...DEFAULT_SPOT_RULES })));
  });

  test('keeps the limits of each activity', () => {
    expect(activities).toEqual(
      sampleData.activities.map((activity) => expect.objectContaining(activity)),
    );
  });

  test.each([
    ['surf', 8],
    ['kitesurf', null],
  ])('gives %s an onshore wind maximum of %s', (sport, onshoreWindMaxKt) => {
    expect(migrateActivitiesToVersion2([{ sport }])).toEqual([{ sport, onshoreWindMaxKt }]);
  });
});

describe('decodeExportFile', () => {
  const indentedText = JSON.stringify(JSON.parse(JSON_TEXT), null, '\t');

  test.each([
    ['a BOM', `\uFEFF${JSON_TEXT}`],
    ['indentation', indentedText],
    ['CRLF', indentedText.replaceAll('\n', '\r\n')],
  ])('reads a file with %s', (_description, text) => {
    expect(decodeText(text)).toEqual({ exportedAt, data: DATA });
  });

  test.each([
    ['an empty file', ' \n', { kind: 'empty' }],
    ['a CSV file', 'name,lat\nLa Torche,47.8', { kind: 'unknownFormat' }],
    ['other JSON', '{"version":1,"spots":[]}', { kind: 'unknownFormat' }],
    ['JSON null', 'null', { kind: 'unknownFormat' }],
    ['a truncated export', JSON_TEXT.slice(0, -20), { kind: 'corrupt' }],
    ['a missing version', JSON_TEXT.replace('"version":1,', ''), { kind: 'corrupt' }],
    ['a newer file', '{"format":"shorecall-export","version":2}', { kind: 'newerVersion' }],
    [
      'a newer collection',
      JSON_TEXT.replace('"spots":{"version":2', '"spots":{"version":99'),
      { kind: 'newerVersion' },
    ],
    [
      'an unknown collection',
      JSON_TEXT.replace('"spots":', '"x":1,"spots":'),
      { kind: 'newerVersion' },
    ],
    [
      'a missing collection',
      JSON_TEXT.replace('"sessions":', '"x":'),
      { kind: 'invalidCollection', collection: 'sessions' },
    ],
    [
      'an invalid spot',
      JSON_TEXT.replace(/"lat":[\d.]+/, '"lat":91'),
      { kind: 'invalidRecord', collection: 'spots', recordNumber: 1 },
    ],
    [
      'an invalid session',
      JSON_TEXT.replace('"rating":4', '"rating":6'),
      { kind: 'invalidRecord', collection: 'sessions', recordNumber: 1 },
    ],
    [
      'a repeated checklist item id',
      JSON_TEXT.replace('item-1', 'item-0'),
      { kind: 'duplicateId', collection: 'checklists' },
    ],
  ])('names the problem of %s', (_description, text, problem) => {
    expect(() => decodeText(text)).toThrow(expect.objectContaining({ problem }));
  });

  test.each(RECORD_COLLECTION_NAMES)('rejects a repeated id in %s', (collection) => {
    const data = { ...DATA, [collection]: [...DATA[collection], ...DATA[collection]] };
    expect(() => decodeText(encodeExportFile({ exportedAt, data }))).toThrow(
      expect.objectContaining({ problem: { kind: 'duplicateId', collection } }),
    );
  });

  test('keeps the validation error as the cause', () => {
    expect(() => decodeText(JSON_TEXT.replace('"rating":4', '"rating":6'))).toThrow(
      expect.objectContaining({ cause: expect.objectContaining({ name: 'ZodError' }) }),
    );
  });

  test('rejects bytes that are not UTF-8', () => {
    expect(() => decodeExportFile(Buffer.from(JSON_TEXT, 'latin1'))).toThrow(
      expect.objectContaining({ problem: { kind: 'corrupt' } }),
    );
  });
});
