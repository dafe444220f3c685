import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Logger } from '@/services/logger';

export const MAX_LOG_BYTES = 100_000;
const MAX_MESSAGE_LENGTH = 500;
/** Also ends a cyclic chain of causes. */
const MAX_CAUSE_DEPTH = 5;
/** A bearer token, or a long word with a digit, as an API key or the device tag is. */
const SECRET_PATTERN = /Bearer \S+|\b(?=[\w-]{0,100}\d)[\w-]{24,}/g;

/** The cache directory is excluded from the phone's backups. */
const getLogFile = () => new File(Paths.cache, 'shorecall-errors.txt');

function formatError(error: unknown, depth = 0): string {
  const message = String(error).slice(0, MAX_MESSAGE_LENGTH);
  const hasCause = error instanceof Error && error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return hasCause ? `${message}\n  caused by ${formatError(error.cause, depth + 1)}` : message;
}

export const fileLogger: Logger = {
  logError(operation, error) {
    try {
      const text = `${operation}: ${formatError(error)}`.replace(SECRET_PATTERN, '[redacted]');
      const file = getLogFile();
      if (!file.exists) file.create();
      file.write(`${new Date().toISOString()} ${text}\n`, { append: true });
      // A UTF-16 code unit takes at most 3 bytes.
      if (file.size > MAX_LOG_BYTES) file.write(file.textSync().slice(-MAX_LOG_BYTES / 4));
    } catch {
      // A failure of the log itself has no other destination.
    }
  },

  async shareLog() {
    const file = getLogFile();
    if (!file.exists) return false;
    await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
    return true;
  },

  deleteLog() {
    const file = getLogFile();
    if (file.exists) file.delete();
  },
};
