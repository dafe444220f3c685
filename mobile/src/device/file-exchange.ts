import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileExchange } from '@/services/file-exchange';

const EXPORT_DIRECTORY_NAME = 'exports';
const CALENDAR_DIRECTORY_NAME = 'calendar';
/** Where expo-document-picker copies a picked file, on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/**
 * Returns the file's URI. On Android, the receiving app can read it after shareAsync resolves, so
 * it stays until the next write to `directoryName`.
 */
function writeSharedFile(directoryName: string, fileName: string, content: string): string {
  deleteCacheDirectory(directoryName);
  const directory = new Directory(Paths.cache, directoryName);
  directory.create();
  const file = new File(directory, fileName);
  file.write(content);
  return file.uri;
}

export const fileExchange: FileExchange = {
  async shareJsonFile(fileName, json) {
    const uri = writeSharedFile(EXPORT_DIRECTORY_NAME, fileName, json);
    await shareAsync(uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async shareCalendarFile(fileName, content) {
    const uri = writeSharedFile(CALENDAR_DIRECTORY_NAME, fileName, content);
    await shareAsync(uri, { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
  },

  async shareText(message) {
    await Share.share({ message });
  },

  async pickFile(maxBytes) {
    // Mail and storage apps label JSON with various MIME types, so no type is filtered out.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return { status: 'cancelled' };
    const copy = new File(assets[0].uri);
    try {
      // An Android provider can omit the asset's size, so the copy is measured.
      if (copy.size > maxBytes) return { status: 'tooLarge' };
      return { status: 'picked', fileName: assets[0].name, bytes: await copy.bytes() };
    } finally {
      deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    }
  },

  async deleteTemporaryFiles() {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    deleteCacheDirectory(CALENDAR_DIRECTORY_NAME);
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  },
};
