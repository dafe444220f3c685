import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import type { ReportDraft } from '@/domain/reports/report';
import { addReport } from '@/queries/reports';
import { reporterCollection } from '@/stores/collections';
import { getOrCreateDeviceTag, recordOwnReport } from '@/stores/reporter';

import { useRuntime } from '../runtime-provider';

/** Posts a report once. `onPosted` is not called if the caller has unmounted by then. */
export function usePostReport(onPosted: () => void) {
  const runtime = useRuntime();
  // A second tap can arrive before the pending state is rendered.
  const isLockedRef = useRef(false);
  const mutation = useMutation({
    async mutationFn(draft: ReportDraft) {
      const deviceTag = getOrCreateDeviceTag();
      return { deviceTag, report: await runtime.services.reports.postReport(draft, deviceTag) };
    },
    // The default mode would queue the post while offline.
    networkMode: 'always',
    async onSuccess({ deviceTag, report }) {
      const wasDataDeleted = reporterCollection.getValue().deviceTag !== deviceTag;
      if (wasDataDeleted) return;
      recordOwnReport(report);
      await addReport(runtime, report);
    },
    onError() {
      isLockedRef.current = false;
    },
  });

  function postReport(draft: ReportDraft): void {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    mutation.mutate(draft, { onSuccess: onPosted });
  }

  return {
    postReport,
    isPosting: mutation.isPending || mutation.isSuccess,
    error: mutation.error,
    clearError: () => mutation.isError && mutation.reset(),
  };
}
