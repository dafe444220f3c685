import type { Session } from '@/domain/sessions/session';
import { splitIntoChunks } from '@/lib/chunk';

import { decodeSession, SESSION_KEY_PREFIX } from './session-format';
import { quarantineEntry } from './storage/corrupt-entries';
import { readBatch } from './storage/read-batch';
import type { StorageConnection } from './storage/storage-connection';
import { listKeys } from './storage/storage-keys';
import type { StorageProblem } from './storage/storage-problems';
import { NewerFormatError } from './storage/stored-format';

/** Sessions are read in batches, so that frames are drawn between them. */
const READ_BATCH_SIZE = 100;

/** Returns the sessions that can be read. Never rejects. */
export async function readSessions(connection: StorageConnection) {
  const { storage, logger } = connection;
  const sessionsById = new Map<string, Session>();
  let problem: StorageProblem | undefined;

  function reportUnreadableKey(key: string, error: unknown): void {
    logger.logError(`Read ${key}`, error);
    problem = 'recordReadFailed';
  }

  try {
    await connection.prepareDataRead();
    const keys = await listKeys(storage, SESSION_KEY_PREFIX);
    for (const batch of splitIntoChunks(keys, READ_BATCH_SIZE)) {
      for (const [key, text] of await readBatch(storage, batch, reportUnreadableKey)) {
        if (text === null) continue;
        try {
          const session = decodeSession([key, text]);
          sessionsById.set(session.id, session);
        } catch (error) {
          logger.logError(`Decode ${key}`, error);
          if (error instanceof NewerFormatError) {
            problem = 'recordReadFailed';
            continue;
          }
          // A record that cannot be moved stays under its key, which no other session uses.
          await quarantineEntry(connection, [key, text], {
            name: 'sessions',
            notice: 'recordCorrupt',
          }).catch((moveError: unknown) => logger.logError(`Move ${key}`, moveError));
        }
      }
    }
  } catch (error) {
    logger.logError('Read sessions', error);
    problem = 'recordReadFailed';
  }
  return { sessionsById, problem };
}
