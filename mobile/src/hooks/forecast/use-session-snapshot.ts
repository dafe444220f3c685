import { useMutation, useMutationState } from '@tanstack/react-query';

import type { Session } from '@/domain/sessions/session';
import { getSnapshotKey, isTooOldToFetch } from '@/domain/sessions/session-snapshot';
import { HOUR_MS } from '@/domain/time';
import { takeSnapshot, type Snapshot } from '@/queries/snapshot';
import { sessionStore } from '@/stores/collections';
import { saveSession } from '@/stores/sessions';
import { useSetting } from '@/stores/settings';

import { useRuntime } from '../runtime-provider';
import { useNow } from '../use-now';

const MUTATION_KEY = ['sessionSnapshot'];

/** 'missing' has had no attempt lately; 'tooOld' precedes the provider's past data. */
type SnapshotStatus = 'available' | 'fetching' | 'missing' | 'failed' | 'tooOld';

function lacksSwell(hours: Snapshot['hours']): boolean {
  return hours.length > 0 && hours.every(({ swellM }) => swellM === null);
}

/** Does nothing if the session was deleted, or its time or spot changed, since `requested`. */
async function attachSnapshot(requested: Session, snapshot: Snapshot): Promise<void> {
  const session = sessionStore.getSession(requested.id);
  if (!session || getSnapshotKey(session) !== getSnapshotKey(requested)) return;
  // The stored hours may have the sea values that `snapshot` lacks.
  if (snapshot.hasSeaFailed && session.snapshot.length > 0) return;
  const isSeaAbsent = !snapshot.hasSeaFailed && lacksSwell(snapshot.hours);
  await saveSession({
    ...session,
    spot: { ...session.spot, timeZone: snapshot.timeZone, isSeaAbsent: isSeaAbsent || undefined },
    snapshot: snapshot.hours,
  });
}

/** Returns the function that takes a saved session's snapshot. It outlives the calling screen. */
export function useTakeSnapshot(): (session: Session) => void {
  const runtime = useRuntime();
  const model = useSetting('defaultModel');
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async (session: Session) => {
      const snapshot = await takeSnapshot(runtime, session, model);
      await attachSnapshot(session, snapshot);
      if (snapshot.hasSeaFailed) throw new Error(`Sea request for session ${session.id} failed`);
    },
    onError: (error) => runtime.services.logger.logError('Take a session snapshot', error),
    // The cache is also read offline.
    networkMode: 'always',
  });
  return mutate;
}

export interface SessionSnapshotResult {
  status: SnapshotStatus;
  /** True when the snapshot has no swell, and another fetch may supply it. */
  isSeaMissing: boolean;
  fetchSnapshot: () => void;
}

export function useSessionSnapshot(session: Session): SessionSnapshotResult {
  const startSnapshot = useTakeSnapshot();
  const now = useNow(HOUR_MS);
  const attempts = useMutationState({
    filters: { mutationKey: MUTATION_KEY },
    select: ({ state }) => ({
      status: state.status,
      requested: state.variables as Session | undefined,
    }),
  });
  const lastAttempt = attempts
    .filter(
      ({ requested }) =>
        requested?.id === session.id && getSnapshotKey(requested) === getSnapshotKey(session),
    )
    .at(-1);

  function getStatus(): SnapshotStatus {
    if (session.snapshot.length > 0) return 'available';
    if (isTooOldToFetch(session, now)) return 'tooOld';
    if (lastAttempt?.status === 'pending') return 'fetching';
    return lastAttempt?.status === 'error' ? 'failed' : 'missing';
  }

  const isSeaMissing =
    lacksSwell(session.snapshot) &&
    !session.spot.isSeaAbsent &&
    !isTooOldToFetch(session, now) &&
    (!lastAttempt || lastAttempt.status === 'error');

  return { status: getStatus(), isSeaMissing, fetchSnapshot: () => startSnapshot(session) };
}
