import type { DayFacts } from '@/domain/planner/day-facts';
import type { SummaryPrompt } from '@/domain/summary-prompt';

import { describeClosing, listAgeWarnings } from './forecast-age';
import { arrangeSections, buildPrompt } from './model-answer';
import { listSections, type Section } from './sections';
import type { SpeechFormatter } from './speech-formatter';

interface Paragraph {
  text: string;
  isWarning?: boolean;
}

export interface Summary {
  source: 'model' | 'local';
  facts: DayFacts;
  paragraphs: Paragraph[];
  spokenText: string;
}

export interface SummaryDraft {
  prompt: SummaryPrompt;
  localSummary: Summary;
  /** Returns null when `answer` is not an arrangement of the prompt's sections. */
  applyAnswer(answer: string): Summary | null;
}

function listParagraphs({ sentences, warnings }: Section): Paragraph[] {
  return [
    ...(sentences.length > 0 ? [{ text: sentences.join(' ') }] : []),
    ...warnings.map((text) => ({ text, isWarning: true })),
  ];
}

/** `fetchedAt` is the download time of the oldest forecast behind `facts`. */
export function createSummaryDraft(
  facts: DayFacts,
  fetchedAt: number | null,
  speechFormatter: SpeechFormatter,
): SummaryDraft {
  const { t } = speechFormatter;
  const sections = listSections(facts, speechFormatter);
  const notices = listAgeWarnings(fetchedAt, speechFormatter);
  if (facts.day === 'tomorrow') notices.push(t('summary.todayOver'));
  const closing = describeClosing(facts, fetchedAt, speechFormatter);

  function buildSummary(source: Summary['source'], orderedSections: Section[]): Summary {
    const paragraphs = [
      ...notices.map((text) => ({ text })),
      ...orderedSections.flatMap(listParagraphs),
      { text: closing },
    ];
    const opening = source === 'local' ? [t('summary.local')] : [];
    const spokenText = [...opening, ...paragraphs.map(({ text }) => text)].join('\n');
    return { source, facts, paragraphs, spokenText };
  }

  return {
    prompt: buildPrompt(sections, t),
    localSummary: buildSummary('local', sections),
    applyAnswer(answer) {
      const arrangedSections = arrangeSections(answer, sections, t);
      return arrangedSections && buildSummary('model', arrangedSections);
    },
  };
}
