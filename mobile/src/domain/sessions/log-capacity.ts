import { MAX_EXPORT_BYTES } from '../personal-data';
import { countUtf8Bytes } from '../text';
import { HOUR_MS } from '../time';
import { getSessionDurationMs, type Session } from './session';

/** The import limit, less 2 MB for the other collections at their own limits. */
export const MAX_LOG_BYTES = MAX_EXPORT_BYTES - 2 * 1024 * 1024;
/** This many sessions fit MAX_LOG_BYTES with every field at its limit. */
export const GUARANTEED_SESSION_COUNT = 1400;
/** Covers one packed snapshot hour. */
const HOUR_BYTES = 130;

/** Counts every hour that the snapshot can have, because it may arrive after the save. */
export function estimateSessionBytes(session: Session): number {
  const hourCount = Math.ceil(getSessionDurationMs(session) / HOUR_MS) + 1;
  return countUtf8Bytes(JSON.stringify({ ...session, snapshot: [] })) + hourCount * HOUR_BYTES;
}

/** Returns whether an export could still be imported once `session` is added or replaced. */
export function hasLogCapacity(sessions: readonly Session[], session: Session): boolean {
  if (sessions.length < GUARANTEED_SESSION_COUNT) return true;
  const savedSessions = [...sessions.filter(({ id }) => id !== session.id), session];
  return (
    savedSessions.reduce((sum, saved) => sum + estimateSessionBytes(saved), 0) <= MAX_LOG_BYTES
  );
}
