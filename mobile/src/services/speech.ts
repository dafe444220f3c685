import type { Language } from '@/domain/settings';

export interface Speech {
  /** Resolves when `text` has been spoken or `signal` is aborted. Rejects if the engine fails. */
  speakText(text: string, language: Language, signal: AbortSignal): Promise<void>;
}
