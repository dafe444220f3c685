import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import { MINUTE_MS } from '@/domain/time';
import type { Summary, SummaryDraft } from '@/lib/summary/draft';
import { useServices } from '@/services/services';
import type { SummaryFailure } from '@/services/summary-model';
import { credentialRevisionStore, readCredential } from '@/stores/ai-credential';

import { useDoubleTapGuard } from './use-double-tap-guard';
import { useFormatter } from './use-formatter';
import { useIsOnline } from './use-is-online';
import { useNow } from './use-now';

/** A summary says "now" and gives the forecast's age, so it cannot be replayed indefinitely. */
const TRANSCRIPT_LIFETIME_MS = 30 * MINUTE_MS;

type AssistantStatus = 'idle' | 'requesting' | 'speaking';

export interface Transcript {
  summary: Summary;
  /** Why the local summary replaced the model's. */
  failure?: SummaryFailure | 'offline' | 'keyUnreadable';
}

/** Requests and speaks summaries, one at a time, until the screen loses focus. */
export function useAssistant(onKeyMissing?: () => void) {
  const { secrets, summaryModel, speech } = useServices();
  const { language } = useFormatter();
  const isOnline = useIsOnline();
  const now = useNow();
  const [status, setStatus] = useState<AssistantStatus>('idle');
  const [transcript, setTranscript] = useState<Transcript | null>(null);
  const [hasSpeechFailed, setHasSpeechFailed] = useState(false);
  const controllerRef = useRef<AbortController>(null);

  const stopPlayback = useCallback(() => {
    controllerRef.current?.abort();
    setStatus('idle');
  }, []);
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  // A failure concerns the credential that caused it.
  useEffect(
    () =>
      credentialRevisionStore.subscribe(() =>
        setTranscript((current) => current && { summary: current.summary }),
      ),
    [],
  );

  // Start and Stop replace each other, so the second tap of a double tap would undo the first.
  const handleTap = useDoubleTapGuard();

  function startTask(nextStatus: AssistantStatus): AbortSignal {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    setStatus(nextStatus);
    setHasSpeechFailed(false);
    return controllerRef.current.signal;
  }

  async function playTranscript(nextTranscript: Transcript): Promise<void> {
    const signal = startTask('speaking');
    setTranscript(nextTranscript);
    const hasFailed = await speech
      .speakText(nextTranscript.summary.spokenText, language, signal)
      .then(
        () => false,
        () => true,
      );
    if (signal.aborted) return;
    setHasSpeechFailed(hasFailed);
    setStatus('idle');
  }

  /** Resolves to null when no key is stored. The key is read per request and never kept in state. */
  async function requestTranscript(
    draft: SummaryDraft,
    signal: AbortSignal,
  ): Promise<Transcript | null> {
    const { localSummary } = draft;
    const credential = await readCredential(secrets).catch(() => 'unreadable' as const);
    if (credential === null || signal.aborted) return null;
    if (credential === 'unreadable') return { summary: localSummary, failure: 'keyUnreadable' };

    const result = await summaryModel.writeSummary(draft.prompt, credential, signal);
    if ('failure' in result) {
      const isOffline = !isOnline && result.failure === 'unreachable';
      return { summary: localSummary, failure: isOffline ? 'offline' : result.failure };
    }
    const summary = draft.applyAnswer(result.text);
    return summary ? { summary } : { summary: localSummary, failure: 'unusableAnswer' };
  }

  async function summarizeDay(draft: SummaryDraft): Promise<void> {
    const signal = startTask('requesting');
    setTranscript(null);
    const nextTranscript = await requestTranscript(draft, signal);
    if (signal.aborted) return;
    if (nextTranscript) return playTranscript(nextTranscript);
    setStatus('idle');
    onKeyMissing?.();
  }

  const isExpired =
    status === 'idle' &&
    transcript !== null &&
    now - transcript.summary.facts.createdAt > TRANSCRIPT_LIFETIME_MS;
  return {
    status,
    transcript: isExpired ? null : transcript,
    hasSpeechFailed,
    summarizeDay: (draft: SummaryDraft) => handleTap(() => summarizeDay(draft)),
    playTranscript: (nextTranscript: Transcript) => handleTap(() => playTranscript(nextTranscript)),
    stopPlayback: () => handleTap(stopPlayback),
  };
}
