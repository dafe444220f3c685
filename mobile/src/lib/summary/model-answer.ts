import type { TFunction } from 'i18next';

import type { SummaryPrompt } from '@/domain/summary-prompt';

import type { Section, SectionKind } from './sections';

const INSTRUCTIONS = [
  'Arrange a wind-sports briefing that will be read aloud.',
  'Each input line is a section: its placeholder, its kind, and the phrases that may introduce it.',
  'Answer with one line for each section: optionally one of its phrases, copied exactly, then its placeholder with its braces.',
  'Use every placeholder exactly once. Start with the overview, then choose the order and the phrases that flow best, and repeat no phrase.',
  'Write nothing else: no other word, no numbering and no translation.',
].join('\n');

const PLACEHOLDER_PATTERN = /\{(\d+)\}/;
/** White space, punctuation and Markdown, which models vary. */
const IGNORED_CHARACTER_PATTERN = /[\s.,:;!'’"*_`#>-]/g;

function listTransitions(kind: SectionKind, t: TFunction): string[] {
  return Object.values(t(`summary.transitions.${kind}`, { returnObjects: true }));
}

function normalizeText(text: string): string {
  return text.replace(IGNORED_CHARACTER_PATTERN, '').toLowerCase();
}

/** The prompt depends only on the kinds of `sections` and on the language. */
export function buildPrompt(sections: Section[], t: TFunction): SummaryPrompt {
  const lines = sections.map(
    ({ kind }, index) => `{${index + 1}} | ${kind} | ${listTransitions(kind, t).join(' | ')}`,
  );
  return { instructions: INSTRUCTIONS, outline: lines.join('\n') };
}

/**
 * Returns `sections` in the order of `answer`, each after the transition that `answer` selects.
 * No character of `answer` reaches the result. Returns null unless `answer` has each placeholder
 * once, and no text but a transition of the section that follows it.
 */
export function arrangeSections(
  answer: string,
  sections: Section[],
  t: TFunction,
): Section[] | null {
  // Texts and placeholder numbers alternate, with a text at each end.
  const tokens = answer.split(PLACEHOLDER_PATTERN).map(normalizeText);
  if (tokens.length !== 2 * sections.length + 1 || tokens.at(-1) !== '') return null;

  const unusedSections = new Map(sections.map((section, index) => [`${index + 1}`, section]));
  const arrangedSections: Section[] = [];
  for (let index = 1; index < tokens.length; index += 2) {
    const text = tokens[index - 1];
    const number = tokens[index]!;
    const section = unusedSections.get(number);
    if (!section) return null;
    unusedSections.delete(number);
    const transition = listTransitions(section.kind, t).find(
      (phrase) => normalizeText(phrase) === text,
    );
    if (text && !transition) return null;
    arrangedSections.push(
      transition ? { ...section, sentences: [transition, ...section.sentences] } : section,
    );
  }
  return arrangedSections;
}
