import fc from 'fast-check';

import { RECORD_COLLECTION_NAMES } from '@/domain/personal-data';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { activityCollection, spotCollection } from '@/stores/collections';
import { deletePersonalData, readPersonalData, replacePersonalData } from '@/stores/personal-data';
import { corruptionNoticeStore, dismissCorruptionNotice } from '@/stores/storage/corrupt-entries';
import { getStorageHandle, openStorage } from '@/stores/storage/storage-handle';

import { createMemoryLogger } from '../fakes/memory-logger';
import { createMemoryStorage, type MemoryStorage } from '../fakes/memory-storage';
import format1Storage from '../fixtures/format-1/storage.json';
import { personalDataArbitrary } from '../helpers/personal-data-arbitrary';
import { buildPersonalData } from '../helpers/personal-data-builders';
import { readStorageContents } from '../helpers/storage-contents';

const DATA = buildPersonalData();
const SPOTS = Array.from({ length: 12 }, (_, index) => ({ ...DATA.spots[0], id: `spot-${index}` }));
const SPOTS_WITH_INVALID_LAT = [{ ...SPOTS[0], lat: 91 }, ...SPOTS.slice(1)];

let storage: MemoryStorage;

async function restartApp() {
  await openStorage(storage, createMemoryLogger());
  return (await readPersonalData()).data;
}

async function installData(data = DATA) {
  storage = createMemoryStorage();
  await restartApp();
  await replacePersonalData(data);
}

/** Replaces the `data` of the envelope at `key`, without validation. */
async function overwriteData(key: string, data: unknown) {
  const envelope = JSON.parse((await storage.getItem(key)) ?? '');
  await storage.setItem(key, JSON.stringify({ ...envelope, data }));
}

beforeEach(() => installData());

test.each(RECORD_COLLECTION_NAMES)('any one corrupt record of %s hides no other', async (name) => {
  const corruption = fc.constantFrom<(record: object) => unknown>(
    () => null,
    () => 'text',
    () => ({}),
    (record) => [record],
    (record) => ({ ...record, id: 1 }),
  );
  const dataArbitrary = personalDataArbitrary.filter((data) => data[name].length > 1);
  await fc.assert(
    fc.asyncProperty(dataArbitrary, fc.nat(), corruption, async (data, offset, corruptRecord) => {
      await installData(data);
      const records: { id: string }[] = data[name];
      const target = records[offset % records.length] as { id: string };
      if (name === 'sessions') {
        await overwriteData(`data:sessions:${target.id}`, corruptRecord(target));
      } else {
        const stored = records.map((item) => (item === target ? corruptRecord(item) : item));
        await overwriteData(`data:${name}`, stored);
      }

      const expected = { ...data, [name]: records.filter((record) => record !== target) };
      expect(await restartApp()).toEqual(expected);
      expect(await restartApp()).toEqual(expected);
      expect(corruptionNoticeStore.getState()).toEqual({ [name]: 'recordCorrupt' });
    }),
    { seed: 1, numRuns: 15 },
  );
});

describe('one spot of 12 with lat 91', () => {
  beforeEach(() => overwriteData('data:spots', SPOTS_WITH_INVALID_LAT));

  test('leaves 11 spots', async () => {
    expect((await restartApp()).spots).toEqual(SPOTS.slice(1));
  });

  test('is copied once', async () => {
    const text = await storage.getItem('data:spots');
    await restartApp();
    await restartApp();
    expect(Object.values(await readStorageContents(storage, 'unreadable:'))).toEqual([text]);
  });

  test('leaves 11 spots and the stored text when the copy fails', async () => {
    const text = await storage.getItem('data:spots');
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Storage is full'));
    expect((await restartApp()).spots).toEqual(SPOTS.slice(1));
    expect(spotCollection.isReadable).toBe(false);
    expect(await storage.getItem('data:spots')).toBe(text);
  });

  test.each([
    ['a dismissal', () => dismissCorruptionNotice(getStorageHandle().connection, 'spots')],
    ['the deletion of all data', deletePersonalData],
  ])('has no notice after %s', async (_description, removeNotice) => {
    await restartApp();
    await removeNotice();
    await restartApp();
    expect(corruptionNoticeStore.getState()).toEqual({});
  });
});

test.each(['spots', 'activities'] as const)('%s migrate past a null record', async (name) => {
  const { version, data } = format1Storage[`data:${name}`];
  await storage.setItem(`data:${name}`, JSON.stringify({ version, data: [null, ...data] }));
  expect((await restartApp())[name]).toMatchObject(data);
});

test.each([
  ['truncated', '{"version":2,"da'],
  ['not a list', '{"version":2,"data":{}}'],
  ['all invalid', '{"version":2,"data":[{"id":"kitesurf"}]}'],
  ['from a newer release', '{"version":99,"data":[]}'],
])('activities that are %s never become the defaults', async (_description, text) => {
  await storage.setItem('data:activities', text);
  await restartApp();
  expect(activityCollection.getValue()).toEqual([]);
  await restartApp();
  expect(activityCollection.getValue()).toEqual([]);
});

test('only the invalid fields of the settings take their defaults', async () => {
  const alerts = { ...DEFAULT_SETTINGS.alerts, isEveningOn: true };
  const settings = { ...DEFAULT_SETTINGS, language: 'fr', tutorialDone: true, alerts };
  const invalidFields = { clock: 7, alerts: { ...alerts, eveningMinutes: 'late' } };
  await overwriteData('data:settings', { ...settings, ...invalidFields });
  expect((await restartApp()).settings).toEqual(settings);
});

test('an invalid hidden report leaves the others', async () => {
  const report = { id: 'report-1', createdAt: '2026-06-16T10:00:00.000Z' };
  const reporter = { deviceTag: 'tag', hiddenReports: [{ id: 1 }, report], ownReports: [] };
  await overwriteData('data:reporter', reporter);
  expect((await restartApp()).reporter.hiddenReports).toEqual([report]);
});
