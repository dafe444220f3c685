import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { fileExchange } from '@/device/file-exchange';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');

/** Copies a file into the cache as the picker does, from a provider that omits its size. */
function mockPickedFile(text: string): File {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create();
  const copy = new File(directory, 'copy.json');
  copy.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: 'export.json', lastModified: 0 }],
  });
  return copy;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await fileExchange.deleteTemporaryFiles();
});

test('shares a JSON file that outlives the share sheet', async () => {
  await fileExchange.shareJsonFile('export.json', '{"name":"Penthièvre"}');

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/export\.json$/), {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
  expect(await getSharedFile().text()).toBe('{"name":"Penthièvre"}');
});

test('deletes the previous export before the next one', async () => {
  await fileExchange.shareJsonFile('first.json', '{}');
  const firstFile = getSharedFile();
  await fileExchange.shareJsonFile('second.json', '{}');
  expect(firstFile.exists).toBe(false);
});

test('reads a picked file of exactly maxBytes', async () => {
  mockPickedFile('{}');

  const pickedFile = await fileExchange.pickFile(2);

  expect(pickedFile.status === 'picked' && [...pickedFile.bytes]).toEqual([0x7b, 0x7d]);
});

test.each([
  ['within', '{}'],
  ['over', '{ }'],
])('deletes the copy of a picked file %s maxBytes', async (_, text) => {
  const copy = mockPickedFile(text);

  await fileExchange.pickFile(2);

  expect(copy.exists).toBe(false);
});

test('returns the name of the picked file, not of its copy', async () => {
  mockPickedFile('{}');
  expect(await fileExchange.pickFile(2)).toMatchObject({ fileName: 'export.json' });
});

test('does not read a file over maxBytes', async () => {
  mockPickedFile('{ }');
  const readBytes = jest.spyOn(File.prototype, 'bytes');

  expect(await fileExchange.pickFile(2)).toEqual({ status: 'tooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

test('reports a cancelled chooser', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await fileExchange.pickFile(2)).toEqual({ status: 'cancelled' });
});

test('deletes the exports and picked copies that were left behind', async () => {
  await fileExchange.shareJsonFile('export.json', '{}');
  const copy = mockPickedFile('{}');
  await fileExchange.deleteTemporaryFiles();
  expect([getSharedFile().exists, copy.exists]).toEqual([false, false]);
});

test('shares a calendar file', async () => {
  await fileExchange.shareCalendarFile('session.ics', 'SUMMARY:Gâvres');

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/session\.ics$/), {
    mimeType: 'text/calendar',
    UTI: 'com.apple.ical.ics',
  });
  expect(await getSharedFile().text()).toBe('SUMMARY:Gâvres');
});

test('keeps the last export when it shares a calendar file', async () => {
  await fileExchange.shareJsonFile('export.json', '{}');
  const exportFile = getSharedFile();

  await fileExchange.shareCalendarFile('session.ics', 'SUMMARY:Gâvres');

  expect(exportFile.exists).toBe(true);
});

test('deletes the calendar file with the temporary files', async () => {
  await fileExchange.shareCalendarFile('session.ics', 'SUMMARY:Gâvres');
  await fileExchange.deleteTemporaryFiles();
  expect(getSharedFile().exists).toBe(false);
});

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await fileExchange.shareText('Gâvres');

  expect(share).toHaveBeenCalledWith({ message: 'Gâvres' });
});

test('resolves when the share sheet is dismissed', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  await expect(fileExchange.shareText('Gâvres')).resolves.toBeUndefined();
});

test('rejects when the share sheet fails', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));
  await expect(fileExchange.shareText('Gâvres')).rejects.toThrow('No activity');
});
