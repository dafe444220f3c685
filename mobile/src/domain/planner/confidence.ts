import { DAY_MS } from '../time';

/** From the most to the least confident. */
export const CONFIDENCES = ['likely', 'possible', 'uncertain'] as const;
export type Confidence = (typeof CONFIDENCES)[number];

export const LIKELY_WITHIN_MS = 4 * DAY_MS;
const LIKELY_MIN_MODEL_COUNT = 2;
const LIKELY_MIN_SHARE = 0.75;
const UNCERTAIN_AFTER_MS = 6 * DAY_MS;
const UNCERTAIN_BELOW_SHARE = 0.4;

export interface Agreement {
  /** The share of Go among the hours that the models reach with a verdict, from 0 to 1. */
  goShare: number;
  /** The models that reach at least one hour with a verdict. */
  modelCount: number;
}

/** `agreement` is null when no model reaches the window, and before the models have loaded. */
export function getConfidence(leadTimeMs: number, agreement: Agreement | null): Confidence {
  if (leadTimeMs > UNCERTAIN_AFTER_MS) return 'uncertain';
  if (!agreement) return 'possible';
  if (agreement.goShare < UNCERTAIN_BELOW_SHARE) return 'uncertain';
  const isLikely =
    leadTimeMs <= LIKELY_WITHIN_MS &&
    agreement.modelCount >= LIKELY_MIN_MODEL_COUNT &&
    agreement.goShare >= LIKELY_MIN_SHARE;
  return isLikely ? 'likely' : 'possible';
}
