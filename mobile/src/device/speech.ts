import { maxSpeechInputLength, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import type { Language } from '@/domain/settings';
import type { Speech } from '@/services/speech';

/** iOS takes a BCP 47 tag. Android calls `Locale(language)`, which does not parse a region. */
const VOICE_LANGUAGES: Record<Language, string> =
  Platform.OS === 'ios' ? { en: 'en-GB', fr: 'fr-FR' } : { en: 'en', fr: 'fr' };

/** Splits at line ends, else at spaces. Android emits no event for text over its maximum length. */
function splitIntoUtterances(text: string): string[] {
  const utterances: string[] = [];
  let remainder = text;
  while (remainder.length >= maxSpeechInputLength) {
    const head = remainder.slice(0, maxSpeechInputLength - 1);
    const length = head.lastIndexOf('\n') + 1 || head.lastIndexOf(' ') + 1 || head.length;
    utterances.push(remainder.slice(0, length));
    remainder = remainder.slice(length);
  }
  return [...utterances, remainder];
}

/** Resolves to true if the utterance was spoken to its end. */
function speakUtterance(text: string, language: Language, signal: AbortSignal): Promise<boolean> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => resolve(false));
    speak(text, {
      language: VOICE_LANGUAGES[language],
      // The iOS app session is muted by the silent switch; the system's session is not.
      useApplicationAudioSession: false,
      // Android's stop() misses an utterance that is queued while the engine initialises.
      onStart: () => {
        if (signal.aborted) void stop();
      },
      onDone: () => resolve(true),
      onStopped: () => resolve(false),
      onError: reject,
    });
  });
}

export const speech: Speech = {
  async speakText(text, language, signal) {
    const stopSpeech = () => void stop();
    signal.addEventListener('abort', stopSpeech);
    try {
      for (const utterance of splitIntoUtterances(text)) {
        if (signal.aborted || !(await speakUtterance(utterance, language, signal))) return;
      }
    } finally {
      signal.removeEventListener('abort', stopSpeech);
    }
  },
};
