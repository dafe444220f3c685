import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { MAX_EXPORT_BYTES } from '@/domain/personal-data';
import { reporterCollection, spotCollection } from '@/stores/collections';
import { encodeExportFile } from '@/stores/export-file';
import { readPersonalData } from '@/stores/personal-data';
import { encodeSession } from '@/stores/session-format';
import type { StorageEntry } from '@/stores/storage/storage-keys';

import { createMemoryReportsApi } from '../../dev/stand-ins/memory-reports-api';
import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { createMemorySecretStorage } from '../fakes/memory-secret-storage';
import { buildSpot } from '../helpers/builders';
import { IMPORTED, IMPORTED_JSON, openDataScreen, STORED } from '../helpers/data-screen';
import { setPhoneLocale, US_PHONE } from '../fakes/phone-locales';
import { US_SETTINGS } from '../helpers/units';
import { pressButton, pressControl } from '../helpers/press-control';
import { advanceTime } from '../helpers/render-app';
import { buildReport } from '../helpers/report-builders';
import { buildSession } from '../helpers/session-builders';

const RESPONSE_DELAY_MS = 5000;

async function deleteAllData(): Promise<void> {
  await pressButton('Delete all data');
  await pressButton('Delete everything');
}

const delayResponse = () => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));

describe('export', () => {
  test('shares every record', async () => {
    const { readExport } = await openDataScreen({});
    await pressButton('Export my data');
    expect(readExport()).toEqual(STORED);
  });

  test('warns before it omits an unreadable collection', async () => {
    const { files } = await openDataScreen({
      entries: [['data:spots', '{"version":99,"data":[]}']],
    });
    await pressButton('Export my data');
    expect(screen.getByText(/will be incomplete.*: spots\./)).toBeOnTheScreen();
    expect(files.sharedFiles).toEqual([]);
  });

  test('shows a failure', async () => {
    const { files } = await openDataScreen({});
    jest.spyOn(files, 'shareJsonFile').mockRejectedValue(new Error('Disk full'));
    await pressButton('Export my data');
    expect(screen.getByText(/The export could not be created/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('compares the record counts of the file and the phone', async () => {
    await openDataScreen({ pickedText: IMPORTED_JSON });
    await pressButton('Import a file');
    await pressControl('radio', 'Replace');
    expect(screen.getByLabelText('Sessions: 1 on this phone, 0 in the file')).toBeOnTheScreen();
  });

  test('changes nothing when cancelled', async () => {
    await openDataScreen({ pickedText: IMPORTED_JSON });
    await pressButton('Import a file');
    await pressButton('Cancel');
    expect((await readPersonalData()).data).toEqual(STORED);
  });

  test('adds by default, and keeps the records that the file lacks', async () => {
    const spot = buildSpot({ id: 'imported', order: 1 });
    const data = { ...IMPORTED, spots: [spot] };
    await openDataScreen({ pickedText: encodeExportFile({ exportedAt: spot.createdAt, data }) });
    await pressButton('Import a file');
    await pressButton('Add to my data');
    expect((await readPersonalData()).data).toEqual({ ...STORED, spots: [...STORED.spots, spot] });
  });

  test('updates the counts when the data changes during the preview', async () => {
    await openDataScreen({ pickedText: IMPORTED_JSON });
    await pressButton('Import a file');
    await act(() => spotCollection.update((spots) => [...spots, buildSpot({ id: 'later' })]));
    expect(screen.getByLabelText('Spots: 2 on this phone, 0 to add')).toBeOnTheScreen();
  });

  test('does not add over an unreadable collection', async () => {
    const entries: StorageEntry[] = [['data:spots', '{"version":99,"data":[]}']];
    await openDataScreen({ pickedText: IMPORTED_JSON, entries });
    await pressButton('Import a file');
    expect(screen.getByText(/adding would erase them/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to my data' })).toBeNull();
    expect(screen.queryByLabelText(/to add$/)).toBeNull();
  });

  test('replaces the data once confirmed', async () => {
    await openDataScreen({ pickedText: IMPORTED_JSON });
    await pressButton('Import a file');
    await pressControl('radio', 'Replace');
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
    await openDataScreen({ pickedText });
    await pressButton('Import a file');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  test('erases the storage, the files, the error log and the credential', async () => {
    const secrets = createMemorySecretStorage('credential');
    const { storage, files, logger } = await openDataScreen({ services: { secrets } });
    await pressButton('Export my data');
    logger.logError('Read spots', new Error('I/O error'));
    await deleteAllData();

    expect(await storage.getAllKeys()).toEqual([]);
    expect(files.sharedFiles).toEqual([]);
    expect(logger.entries).toEqual([]);
    expect(await secrets.getCredential()).toBeNull();
  });

  test('opens the tutorial', async () => {
    await openDataScreen({});
    await deleteAllData();
    expect(screen).toHavePathname('/first-run');
  });

  test('takes the units from the phone again', async () => {
    setPhoneLocale(US_PHONE);
    await openDataScreen({});
    await deleteAllData();
    expect((await readPersonalData()).data.settings).toMatchObject(US_SETTINGS);
  });

  test('erases nothing when cancelled', async () => {
    await openDataScreen({});
    await pressButton('Delete all data');
    await pressButton('Cancel');
    expect((await readPersonalData()).data).toEqual(STORED);
  });

  test('shows a failure', async () => {
    const { storage } = await openDataScreen({});
    jest.spyOn(storage, 'multiRemove').mockRejectedValue(new Error('I/O error'));
    await deleteAllData();
    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
  });

  test('a forecast in flight stores nothing', async () => {
    const provider = createConstantForecastProvider();
    const fetchWeather = jest.fn(() =>
      delayResponse().then(() => provider.fetchWeather(buildSpot(), 'mixed')),
    );
    const forecast = { ...provider, fetchWeather };
    const { storage } = await openDataScreen({ url: '/', services: { forecast } });
    await advanceTime(10);
    act(() => router.push('/more/data'));
    await deleteAllData();
    await advanceTime(RESPONSE_DELAY_MS);

    expect(fetchWeather).toHaveBeenCalled();
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('a session snapshot in flight stores nothing', async () => {
    const provider = createConstantForecastProvider();
    const fetchPastWeather = jest.fn<
      ReturnType<typeof provider.fetchPastWeather>,
      Parameters<typeof provider.fetchPastWeather>
    >((...args) => delayResponse().then(() => provider.fetchPastWeather(...args)));
    const { storage } = await openDataScreen({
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

  test('a report in flight stores nothing', async () => {
    const postReport = jest.fn(() => delayResponse().then(() => buildReport({ id: 'posted' })));
    const { storage } = await openDataScreen({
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

describe('the error log', () => {
  test('records the cause of a failed import', async () => {
    const { logger } = await openDataScreen({ pickedText: '{' });
    await pressButton('Import a file');
    expect(logger.entries).toMatchObject([{ error: { cause: { name: 'SyntaxError' } } }]);
  });

  test('is reported as empty when it has no entry to share', async () => {
    await openDataScreen({});
    await pressButton('Share the error log');
    expect(screen.getByText('No errors have been noted.')).toBeOnTheScreen();
  });

  test('shows a failure to share', async () => {
    const { logger } = await openDataScreen({});
    jest.spyOn(logger, 'shareLog').mockRejectedValue(new Error('No share sheet'));
    await pressButton('Share the error log');
    expect(screen.getByText(/error log could not be shared/)).toBeOnTheScreen();
  });
});
