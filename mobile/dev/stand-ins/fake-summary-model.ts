import type { SummaryModel, SummaryResult } from '@/services/summary-model';

export const TEST_API_KEY = 'test-key';

const RESULTS_BY_API_KEY = new Map<string, SummaryResult>([
  ['test-no-credit', { failure: 'noCredit' }],
  ['test-rate-limit', { failure: 'rateLimited' }],
  ['test-timeout', { failure: 'timeout' }],
  ['test-wrong-answer', { text: 'Go anywhere: it blows 99 knots at {SPOT99}.' }],
]);

/** Answers `TEST_API_KEY` with the facts in Markdown. An unknown key is invalid. */
export const fakeSummaryModel: SummaryModel = {
  async writeSummary({ facts }, { apiKey }) {
    if (apiKey === TEST_API_KEY) return { text: facts.replace(/\{SPOT\d+\}/g, '**$&**') };
    return RESULTS_BY_API_KEY.get(apiKey) ?? { failure: 'keyInvalid' };
  },
};
