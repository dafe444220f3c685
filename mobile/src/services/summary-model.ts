import type { AiCredential } from '@/domain/ai-credential';
import type { SummaryPrompt } from '@/domain/summary-prompt';

export type SummaryFailure =
  | 'keyInvalid'
  | 'noCredit'
  | 'rateLimited'
  | 'rejected'
  | 'serverError'
  | 'unreachable'
  | 'timeout'
  | 'unusableAnswer';

/** A failure has no message, because a provider's error text can quote the key. */
export type SummaryResult = { text: string } | { failure: SummaryFailure };

export interface SummaryModel {
  /** Never rejects. The result is meaningless once `signal` is aborted. */
  writeSummary(
    prompt: SummaryPrompt,
    credential: AiCredential,
    signal: AbortSignal,
  ): Promise<SummaryResult>;
}
