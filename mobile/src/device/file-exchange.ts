import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '@/services/file-exchange';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a picked file, on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export const fileExchange: FileExchange = {
  async shareJsonFile(fileName, json) {
    // On Android, the receiving app can read the file after shareAsync resolves, so each file
    // stays until the next export.
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    directory.create();
    const file = new File(directory, fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile(maxBytes) {
    // Mail and storage apps label JSON with various MIME types, so no type is filtered out.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return { status: 'cancelled' };
    const copy = new File(assets[0].uri);
    try {
      // An Android provider can omit the asset's size, so the copy is measured.
      if (copy.size > maxBytes) return { status: 'tooLarge' };
      return { status: 'picked', bytes: await copy.bytes() };
    } finally {
      deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    }
  },

  async deleteTemporaryFiles() {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  },
};
