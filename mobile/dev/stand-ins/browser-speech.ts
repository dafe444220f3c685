import type { Speech } from '@/services/speech';

const CHARACTER_DURATION_MS = 60;

/** Uses the browser's voice. Without one, resolves after a delay proportional to the text length. */
export const browserSpeech: Speech = {
  speakText(text, language, signal) {
    return new Promise((resolve) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = language;
      utterance.onend = () => resolve();
      utterance.onerror = () => setTimeout(resolve, text.length * CHARACTER_DURATION_MS);
      signal.addEventListener('abort', () => {
        speechSynthesis.cancel();
        resolve();
      });
      speechSynthesis.speak(utterance);
    });
  },
};
