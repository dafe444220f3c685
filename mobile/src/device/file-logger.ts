import { File, Paths } from 'expo-file-system';

import type { Logger } from '@/services/logger';

const MAX_LOG_LENGTH = 50_000;

function formatError(error: unknown): string {
  const cause = error instanceof Error && error.cause ? `\n  ${formatError(error.cause)}` : '';
  return String(error) + cause;
}

export const fileLogger: Logger = {
  logError(operation, error) {
    try {
      const file = new File(Paths.cache, 'errors.log');
      const entry = `${new Date().toISOString()} ${operation}\n  ${formatError(error)}\n`;
      file.write(((file.exists ? file.textSync() : '') + entry).slice(-MAX_LOG_LENGTH));
    } catch {
      // A failure of the log itself has no other destination.
    }
  },
};
