import type { Speech } from '@/services/speech';

interface RecordingSpeech extends Speech {
  utterances: { text: string; language: string; signal: AbortSignal }[];
}

/** Records each text, and keeps speaking it until its signal is aborted. */
export function createRecordingSpeech(): RecordingSpeech {
  const utterances: RecordingSpeech['utterances'] = [];
  return {
    utterances,
    speakText(text, language, signal) {
      utterances.push({ text, language, signal });
      return new Promise((resolve) => signal.addEventListener('abort', () => resolve()));
    },
  };
}
