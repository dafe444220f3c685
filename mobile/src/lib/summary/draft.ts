import type { DayFacts } from '@/domain/planner/day-facts';
import type { SummaryPrompt } from '@/domain/summary-prompt';

import { describeConditions } from './conditions';
import { validateAnswer } from './model-answer';
import {
  describeClosing,
  listAgeWarnings,
  listColdWaterWarnings,
  listSafetyWarnings,
} from './safety';
import type { SpeechFormatter } from './speech-formatter';

export interface Summary {
  source: 'model' | 'local';
  facts: DayFacts;
  /** The conditions, which a model may word, after any warning that the forecast is old. */
  paragraphs: string[];
  warnings: string[];
  closing: string;
  spokenText: string;
}

export interface SummaryDraft {
  prompt: SummaryPrompt;
  localSummary: Summary;
  /** Returns null when `answer` fails validation. */
  applyAnswer(answer: string): Summary | null;
}

function buildInstructions(languageName: string, maxLength: number): string {
  return [
    'Reword the facts of this wind-sports forecast as a friendly briefing to be read aloud.',
    `Write in ${languageName}, as plain sentences without Markdown, lists or emoji, in at most ${maxLength} characters.`,
    'Keep every verdict and confidence as it is given. Add no fact, advice, greeting or safety reminder.',
    'Words in braces stand for names: use each one, exactly as written, with its braces.',
    'Copy numbers and times exactly, in digits, with their units as words. Do not convert or round.',
  ].join('\n');
}

/** States where nothing is Go, because validation cannot detect a verdict that a model changed. */
function listNoGoSentences({ spots, day }: DayFacts, { t, formatList }: SpeechFormatter): string[] {
  const dayName = t(`summary.days.${day}`);
  const noGoSpots = spots.filter(({ activities }) =>
    activities.every(({ level }) => level !== 'go'),
  );
  if (noGoSpots.length === spots.length) return [t('summary.nothingGo', { day: dayName })];
  const names = noGoSpots.filter(({ isFeatured }) => isFeatured).map(({ spot }) => spot.name);
  return names.length > 0
    ? [t('summary.nothingGoAt', { day: dayName, spots: formatList(names) })]
    : [];
}

/** `fetchedAt` is the download time of the oldest forecast behind `facts`. */
export function createSummaryDraft(
  facts: DayFacts,
  fetchedAt: number | null,
  speechFormatter: SpeechFormatter,
): SummaryDraft {
  const { t, restoreNames } = speechFormatter;
  const conditions = describeConditions(facts, speechFormatter);
  const warnings = [
    ...listSafetyWarnings(facts, speechFormatter),
    ...listColdWaterWarnings(facts, speechFormatter),
  ].map(restoreNames);
  const closing = describeClosing(facts, fetchedAt, speechFormatter);

  function buildSummary(source: Summary['source'], text: string): Summary {
    const paragraphs = [
      ...listAgeWarnings(fetchedAt, speechFormatter),
      ...text.split('\n').map(restoreNames),
    ];
    if (source === 'model') paragraphs.push(...listNoGoSentences(facts, speechFormatter));
    const opening = source === 'local' ? [t('summary.local')] : [];
    const spokenText = [...opening, ...paragraphs, ...warnings, closing].join('\n');
    return { source, facts, paragraphs, warnings, closing, spokenText };
  }

  return {
    prompt: {
      instructions: buildInstructions(t('summary.languageName'), conditions.length + 100),
      facts: conditions,
    },
    localSummary: buildSummary('local', conditions),
    applyAnswer(answer) {
      const text = validateAnswer(answer, conditions);
      return text === null ? null : buildSummary('model', text);
    },
  };
}
