import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import type { ReportDraft } from '@/domain/reports/report';
import { matchesDraft } from '@/domain/reports/report-feed';
import { getCooldownMinutes } from '@/domain/reports/reporter';
import { postReport } from '@/queries/post-report';
import { findUnconfirmedKey } from '@/queries/unconfirmed-posts';
import { useReporter } from '@/stores/reporter';

import { useRuntime } from '../runtime-provider';

/** Posts a report once. `onPosted` is not called if the caller has unmounted by then. */
export function usePostReport(onPosted: () => void) {
  const runtime = useRuntime();
  const reporter = useReporter();
  // A second tap can arrive before the pending state is rendered.
  const isLockedRef = useRef(false);
  const idempotencyKeyRef = useRef<string>(undefined);
  const mutation = useMutation({
    async mutationFn(draft: ReportDraft) {
      const earlierKey = findUnconfirmedKey(runtime, draft.spotKey) ?? idempotencyKeyRef.current;
      idempotencyKeyRef.current = earlierKey ?? randomUUID();
      const report = await postReport(runtime, draft, idempotencyKeyRef.current);
      return { hasUnsentEdits: earlierKey !== undefined && !matchesDraft(report, draft) };
    },
    // The default mode would queue the post while offline.
    networkMode: 'always',
    onError() {
      isLockedRef.current = false;
    },
  });

  function submitDraft(draft: ReportDraft): void {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    mutation.mutate(draft, { onSuccess: ({ hasUnsentEdits }) => hasUnsentEdits || onPosted() });
  }

  // The form submits only without a cooldown, so one that covers `submittedAt` was confirmed since.
  const isFailedPostConfirmed =
    mutation.isError &&
    getCooldownMinutes(reporter, mutation.variables.spotKey, mutation.submittedAt) > 0;
  const wasSentEarlier = isFailedPostConfirmed || mutation.data?.hasUnsentEdits === true;

  return {
    submitDraft,
    isPosting: mutation.isPending || mutation.isSuccess,
    /** True when an attempt that had failed turns out to be stored. */
    wasSentEarlier,
    error: mutation.error,
    clearError: () => mutation.isError && mutation.reset(),
  };
}
