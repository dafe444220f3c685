import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { MAX_EXPORT_BYTES } from '@/domain/personal-data';
import type { Services } from '@/services/services';
import type { StorageEntry } from '@/stores/storage/data-store';
import { decodeExportFile, encodeExportFile } from '@/stores/export-file';
import { readPersonalData, replacePersonalData } from '@/stores/personal-data';
import { reporterCollection } from '@/stores/reporter';
import { encodeSession } from '@/stores/session-format';
import { openStorage } from '@/stores/storage/storage-handle';

import { createMemoryReportsApi } from '../../dev/stand-ins/memory-reports-api';
import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { createMemoryFileExchange } from '../fakes/memory-file-exchange';
import { createMemorySecretStorage } from '../fakes/memory-secret-storage';
import { createMemoryStorage } from '../fakes/memory-storage';
import { buildSpot } from '../helpers/builders';
import { buildPersonalData } from '../helpers/personal-data-builders';
import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp } from '../helpers/render-app';
import { buildReport } from '../helpers/report-builders';
import { buildSession } from '../helpers/session-builders';
import { readStorageContents } from '../helpers/storage-contents';

const STORED = buildPersonalData();
const IMPORTED = buildPersonalData({ spots: [], sessions: [] });
const IMPORTED_JSON = encodeExportFile({ exportedAt: '2026-06-01T10:00:00.000Z', data: IMPORTED });
const RESPONSE_DELAY_MS = 5000;

interface OpenOptions {
  url?: string;
  pickedText?: string;
  /** Replaces entries of the stored data. */
  entries?: StorageEntry[];
  services?: Partial<Services>;
}

async function openApp({ url = '/more/data', pickedText, entries = [], services }: OpenOptions) {
  const storage = createMemoryStorage();
  await openStorage(storage);
  await replacePersonalData(STORED);
  await storage.multiSet(entries);
  const files = createMemoryFileExchange(pickedText);
  await renderApp({ url, services: { storage, files, ...services } });
  const readExport = () => decodeExportFile(Buffer.from(files.sharedFiles[0]?.json ?? '')).data;
  return { storage, files, readExport };
}

async function pressButton(name: string): Promise<void> {
  await pressControl('button', name);
  await advanceTime(10);
}

async function deleteAllData(): Promise<void> {
  await pressButton('Delete all data');
  await pressButton('Delete everything');
}

const delayResponse = () => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));

describe('export', () => {
  test('shares every record', async () => {
    const { readExport } = await openApp({});
    await pressButton('Export my data');
    expect(readExport()).toEqual(STORED);
  });

  test('warns before it leaves out a locked collection', async () => {
    const { files } = await openApp({ entries: [['data:spots', '{"version":99,"data":[]}']] });
    await pressButton('Dismiss');
    await pressButton('Export my data');
    expect(screen.getByText(/will be incomplete.*: spots\./)).toBeOnTheScreen();
    expect(files.sharedFiles).toEqual([]);
  });

  test('shows a failure', async () => {
    const { files } = await openApp({});
    jest.spyOn(files, 'shareJsonFile').mockRejectedValue(new Error('Disk full'));
    await pressButton('Export my data');
    expect(screen.getByText(/The export could not be created/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('compares the file with the phone, and Cancel changes nothing', async () => {
    await openApp({ pickedText: IMPORTED_JSON });
    await pressButton('Import a file');
    expect(screen.getByLabelText('Sessions: 1 on this phone, 0 in the file')).toBeOnTheScreen();
    await pressButton('Cancel');
    expect((await readPersonalData()).data).toEqual(STORED);
  });

  test('replaces the data once confirmed', async () => {
    await openApp({ pickedText: IMPORTED_JSON });
    await pressButton('Import a file');
    await pressButton('Replace my data');
    expect(screen.getByText('Your data has been imported.')).toBeOnTheScreen();
    expect((await readPersonalData()).data).toEqual(IMPORTED);
  });

  test.each([
    [/entry 1 of its businesses is not valid/, IMPORTED_JSON.replace('schools', 'banks')],
    [/not a Shorecall export/, '{}'],
    [/newer version/, IMPORTED_JSON.replace('"version":1', '"version":2')],
    [/over 20 MB/, IMPORTED_JSON.padEnd(MAX_EXPORT_BYTES + 1)],
  ])('names the cause: %s', async (message, pickedText) => {
    await openApp({ pickedText });
    await pressButton('Import a file');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  test('erases the storage, the files and the credential, and opens the tutorial', async () => {
    const secrets = createMemorySecretStorage('credential');
    const { storage, files } = await openApp({ services: { secrets } });
    await pressButton('Export my data');
    await deleteAllData();

    expect(screen).toHavePathname('/first-run');
    expect(await storage.getAllKeys()).toEqual([]);
    expect(files.sharedFiles).toEqual([]);
    expect(await secrets.getCredential()).toBeNull();
  });

  test('erases nothing when cancelled', async () => {
    await openApp({});
    await pressButton('Delete all data');
    await pressButton('Cancel');
    expect((await readPersonalData()).data).toEqual(STORED);
  });

  test('shows a failure', async () => {
    const { storage } = await openApp({});
    jest.spyOn(storage, 'multiRemove').mockRejectedValue(new Error('I/O error'));
    await deleteAllData();
    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
  });

  test('a forecast in flight writes nothing back', async () => {
    const provider = createConstantForecastProvider();
    const fetchWeather = jest.fn(() =>
      delayResponse().then(() => provider.fetchWeather(buildSpot(), 'mixed')),
    );
    const forecast = { ...provider, fetchWeather };
    const { storage } = await openApp({ url: '/', services: { forecast } });
    await advanceTime(10);
    act(() => router.push('/more/data'));
    await deleteAllData();
    await advanceTime(RESPONSE_DELAY_MS);

    expect(fetchWeather).toHaveBeenCalled();
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('a session snapshot in flight writes nothing back', async () => {
    const provider = createConstantForecastProvider();
    const fetchPastWeather = jest.fn<
      ReturnType<typeof provider.fetchPastWeather>,
      Parameters<typeof provider.fetchPastWeather>
    >((...args) => delayResponse().then(() => provider.fetchPastWeather(...args)));
    const { storage } = await openApp({
      url: '/log/session-1',
      entries: [encodeSession(buildSession({ snapshot: [] }))],
      services: { forecast: { ...provider, fetchPastWeather } },
    });
    await advanceTime(10);
    await pressControl('button', /^Fetch/);
    await advanceTime(10);
    act(() => router.push('/more/data'));
    await deleteAllData();
    await advanceTime(RESPONSE_DELAY_MS);

    expect(fetchPastWeather).toHaveBeenCalled();
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('a report in flight writes nothing back', async () => {
    const postReport = jest.fn(() => delayResponse().then(() => buildReport({ id: 'posted' })));
    const { storage } = await openApp({
      url: '/report',
      entries: [
        [
          'data:reporter',
          '{"version":1,"data":{"deviceTag":"tag","hiddenReports":[],"ownReports":[]}}',
        ],
      ],
      services: { reports: { ...createMemoryReportsApi(), postReport } },
    });
    await advanceTime(100);
    await pressControl('radio', 'Chop');
    await pressControl('radio', 'Current 2 of 5');
    await pressButton('Send report');
    act(() => router.push('/more/data'));
    await deleteAllData();
    await advanceTime(RESPONSE_DELAY_MS);

    expect(postReport).toHaveBeenCalled();
    expect(await storage.getAllKeys()).toEqual([]);
    expect(reporterCollection.getValue()).toMatchObject({ deviceTag: null, ownReports: [] });
  });
});

describe('a storage that fails on write', () => {
  test('an import is reported and changes nothing', async () => {
    const { storage } = await openApp({ pickedText: IMPORTED_JSON });
    const contents = await readStorageContents(storage, 'data:');
    jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('Disk full'));
    await pressButton('Import a file');
    await pressButton('Replace my data');

    expect(screen.getByText(/could not be saved, so nothing was changed/)).toBeOnTheScreen();
    expect(await readStorageContents(storage, 'data:')).toEqual(contents);
  });

  test('an edit is reported, and Retry stores it with the rest intact', async () => {
    const { storage } = await openApp({ url: '/more/settings' });
    const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    await pressControl('radio', 'Knots (kt)');
    expect(screen.getByText(/Your settings could not be saved/)).toBeOnTheScreen();

    setItem.mockRestore();
    await pressButton('Retry');
    await act(() => openStorage(storage));

    const settings = { ...STORED.settings, units: 'kt' };
    expect((await readPersonalData()).data).toEqual({ ...STORED, settings });
  });
});

describe('a corrupt collection', () => {
  const entries: OpenOptions['entries'] = [['data:checklists', '{"version":1,"data":[{']];

  test('is reported and kept aside, and the rest is intact', async () => {
    const { storage } = await openApp({ entries });
    expect(screen.getByText(/Your saved checklists could not be read/)).toBeOnTheScreen();
    expect(Object.values(await readStorageContents(storage, 'unreadable:'))).toHaveLength(1);
    expect((await readPersonalData()).data).toEqual({ ...STORED, checklists: [] });
  });

  test('is exported as it was stored, and the file still imports', async () => {
    const { files, readExport } = await openApp({ entries });
    await pressButton('Export my data');
    expect(files.sharedFiles[0]?.json).toContain(JSON.stringify(entries[0]?.[1]));
    expect(readExport()).toEqual({ ...STORED, checklists: [] });
  });

  test('is left out of the export if it holds the device tag', async () => {
    const { files } = await openApp({ entries: [['data:reporter', '{"deviceTag":"secret-tag']] });
    await pressButton('Export my data');
    expect(files.sharedFiles[0]?.json).not.toContain('secret-tag');
  });
});
