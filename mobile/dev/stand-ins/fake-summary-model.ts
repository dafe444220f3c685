import type { SummaryModel, SummaryResult } from '@/services/summary-model';

export const TEST_API_KEY = 'test-key';

const RESULTS_BY_API_KEY = new Map<string, SummaryResult>([
  ['test-no-credit', { failure: 'noCredit' }],
  ['test-rate-limit', { failure: 'rateLimited' }],
  ['test-timeout', { failure: 'timeout' }],
  ['test-wrong-answer', { text: 'It is not true that {1}' }],
]);

/** Introduces each section of `outline` with one of its phrases, in Markdown. */
function arrangeOutline(outline: string): string {
  const lines = outline.split('\n').map((line, index) => {
    const [placeholder, , ...phrases] = line.split(' | ');
    return `${phrases[index % phrases.length]} **${placeholder}**`;
  });
  return lines.join('\n');
}

/** Answers `TEST_API_KEY` with a valid arrangement. An unknown key is invalid. */
export const fakeSummaryModel: SummaryModel = {
  async writeSummary({ outline }, { apiKey }) {
    if (apiKey === TEST_API_KEY) return { text: arrangeOutline(outline) };
    return RESULTS_BY_API_KEY.get(apiKey) ?? { failure: 'keyInvalid' };
  },
};
