import { act, screen } from 'expo-router/testing-library';

import { spotCollection } from '@/stores/collections';
import { readPersonalData } from '@/stores/personal-data';
import { openStorage } from '@/stores/storage/storage-handle';

import { createMemoryLogger } from '../fakes/memory-logger';
import {
  IMPORTED_JSON,
  openDataScreen,
  STORED,
  type DataScreenOptions,
} from '../helpers/data-screen';
import { pressButton, pressControl } from '../helpers/press-control';
import { readStorageContents } from '../helpers/storage-contents';

describe('a storage that fails on write', () => {
  test('an import is reported and changes nothing', async () => {
    const { storage } = await openDataScreen({ pickedText: IMPORTED_JSON });
    const contents = await readStorageContents(storage, 'data:');
    jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('Disk full'));
    await pressButton('Import a file');
    await pressControl('radio', 'Replace');
    await pressButton('Replace my data');

    expect(screen.getByText(/could not be saved, so nothing was changed/)).toBeOnTheScreen();
    expect(await readStorageContents(storage, 'data:')).toEqual(contents);
  });

  test('Retry stores a failed edit', async () => {
    const { storage } = await openDataScreen({ url: '/more/settings' });
    const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    await pressControl('radio', 'Knots (kt)');
    expect(screen.getByText(/Your settings could not be saved/)).toBeOnTheScreen();

    setItem.mockRestore();
    await pressButton('Retry');
    await act(() => openStorage(storage, createMemoryLogger()));

    const settings = { ...STORED.settings, units: 'kt' };
    expect((await readPersonalData()).data).toEqual({ ...STORED, settings });
  });
});

describe('a corrupt collection', () => {
  const entries: DataScreenOptions['entries'] = [['data:checklists', '{"version":1,"data":[{']];

  test('is reported', async () => {
    await openDataScreen({ entries });
    expect(screen.getByText(/Your saved checklists could not be read/)).toBeOnTheScreen();
  });

  test('is exported as it was stored', async () => {
    const { files } = await openDataScreen({ entries });
    await pressButton('Export my data');
    expect(files.sharedFiles[0]?.json).toContain(JSON.stringify(entries[0]?.[1]));
  });

  test('leaves the other collections importable from the export', async () => {
    const { readExport } = await openDataScreen({ entries });
    await pressButton('Export my data');
    expect(readExport()).toEqual({ ...STORED, checklists: [] });
  });

  test('is omitted from the export if it holds the device tag', async () => {
    const { files } = await openDataScreen({
      entries: [['data:reporter', '{"deviceTag":"secret-tag']],
    });
    await pressButton('Export my data');
    expect(files.sharedFiles[0]?.json).not.toContain('secret-tag');
  });
});

describe('an unreadable collection', () => {
  const entries: DataScreenOptions['entries'] = [['data:spots', '{"version":99,"data":[]}']];
  const message = /Your saved spots could not be opened/;

  test('is read again on Retry', async () => {
    const { storage } = await openDataScreen({ entries });
    await storage.setItem(...spotCollection.toStorageEntry(STORED.spots));
    await pressButton('Retry');
    expect(spotCollection.getValue()).toEqual(STORED.spots);
    expect(screen.queryByText(message)).toBeNull();
  });

  test('has a notice that Dismiss removes', async () => {
    await openDataScreen({ entries });
    expect(screen.getByText(message)).toBeOnTheScreen();

    await pressButton('Dismiss');
    expect(screen.queryByText(message)).toBeNull();
  });
});
