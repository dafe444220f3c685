import type { FileExchange } from '@/services/file-exchange';

interface MemoryFileExchange extends FileExchange {
  /** The shared files that have not been deleted. */
  sharedFiles: { fileName: string; json: string }[];
  /** The contents of the calendar files that have not been deleted. */
  calendarFiles: string[];
  sharedTexts: string[];
}

/** The chooser returns a file that contains `pickedText`. Without one, the rider cancels. */
export function createMemoryFileExchange(
  pickedText?: string,
  fileName = 'file',
): MemoryFileExchange {
  const sharedFiles: MemoryFileExchange['sharedFiles'] = [];
  const calendarFiles: string[] = [];
  const sharedTexts: string[] = [];
  return {
    sharedFiles,
    calendarFiles,
    sharedTexts,
    async shareJsonFile(sharedFileName, json) {
      sharedFiles.push({ fileName: sharedFileName, json });
    },
    async shareCalendarFile(_fileName, content) {
      calendarFiles.push(content);
    },
    async shareText(message) {
      sharedTexts.push(message);
    },
    async pickFile(maxBytes) {
      if (pickedText === undefined) return { status: 'cancelled' };
      const bytes = new TextEncoder().encode(pickedText);
      return bytes.length > maxBytes
        ? { status: 'tooLarge' }
        : { status: 'picked', fileName, bytes };
    },
    async deleteTemporaryFiles() {
      sharedFiles.length = 0;
      calendarFiles.length = 0;
    },
  };
}
