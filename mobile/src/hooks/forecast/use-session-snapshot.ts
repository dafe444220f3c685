import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Session } from '@/domain/sessions/session';
import {
  getSnapshotKey,
  hasProvisionalHours,
  isSnapshotPartial,
  isTooOldToFetch,
  mergeSnapshotHours,
} from '@/domain/sessions/session-snapshot';
import { HOUR_MS } from '@/domain/time';
import { takeSnapshot, type Snapshot } from '@/queries/snapshot';
import { sessionStore } from '@/stores/collections';
import { saveSession } from '@/stores/sessions';
import { useSetting } from '@/stores/settings';

import { useRuntime } from '../runtime-provider';
import { useIsOnline } from '../use-is-online';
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
  const hours = mergeSnapshotHours(session.snapshot, snapshot.hours, snapshot.hasSeaFailed);
  const isSeaAbsent = !snapshot.hasSeaFailed && lacksSwell(hours);
  await saveSession({
    ...session,
    spot: { ...session.spot, timeZone: snapshot.timeZone, isSeaAbsent: isSeaAbsent || undefined },
    snapshot: hours,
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

/** Retakes every provisional snapshot on mount, and whenever the connection returns. */
export function useProvisionalRefresh(): void {
  const startSnapshot = useTakeSnapshot();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    void sessionStore.readAll().then((sessions) => {
      for (const session of sessions) {
        if (hasProvisionalHours(session.snapshot) && !isTooOldToFetch(session, Date.now())) {
          startSnapshot(session);
        }
      }
    });
  }, [isOnline, startSnapshot]);
}

interface SessionSnapshotResult {
  status: SnapshotStatus;
  /** True when the snapshot has no swell, and another fetch may supply it. */
  isSeaMissing: boolean;
  /** True when the snapshot lacks some hours, and no fetch is pending. */
  isPartial: boolean;
  isTooOld: boolean;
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

  const isTooOld = isTooOldToFetch(session, now);

  function getStatus(): SnapshotStatus {
    if (session.snapshot.length > 0) return 'available';
    if (isTooOld) return 'tooOld';
    if (lastAttempt?.status === 'pending') return 'fetching';
    return lastAttempt?.status === 'error' ? 'failed' : 'missing';
  }

  const isSeaMissing =
    lacksSwell(session.snapshot) &&
    !session.spot.isSeaAbsent &&
    !isTooOld &&
    (!lastAttempt || lastAttempt.status === 'error');

  return {
    status: getStatus(),
    isSeaMissing,
    isPartial: isSnapshotPartial(session) && lastAttempt?.status !== 'pending',
    isTooOld,
    fetchSnapshot: () => startSnapshot(session),
  };
}
