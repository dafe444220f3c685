import removeMarkdown from 'remove-markdown';

import { PLACEHOLDER_PATTERN } from './speech-formatter';

const NUMBER_PATTERN = /\d+(?:[.,]\d+)?/g;
/** A unit that follows a word: the number is spelt out, and cannot be compared. */
const SPELT_QUANTITY_PATTERN =
  /[a-z]\s+(?:knots?|n(?:œ|oe)uds?|(?:kilo)?m[eè]t(?:re|er)s?|miles?|feet|pieds|seconde?s)\b/i;
const MALFORMED_PLACEHOLDER_PATTERN = /[{}]|(?:SPOT|ACTIVITY|GEAR)[ _]?\d/;

function getMaxAnswerLength(facts: string): number {
  return 2 * facts.length + 200;
}

function findPlaceholders(text: string): Set<string> {
  return new Set(text.match(PLACEHOLDER_PATTERN));
}

function findNumbers(text: string): Set<string> {
  return new Set(text.replace(PLACEHOLDER_PATTERN, '').match(NUMBER_PATTERN));
}

function isSubset(subset: Set<string>, superset: Set<string>): boolean {
  return [...subset].every((member) => superset.has(member));
}

/** Returns `answer` as plain text, or null if it is empty, too long or departs from `facts`. */
export function validateAnswer(answer: string, facts: string): string | null {
  if (answer.length > getMaxAnswerLength(facts)) return null;
  const text = removeMarkdown(answer)
    .split('\n')
    .map((line) => line.replace(/[*_#`|]/g, '').trim())
    .filter((line) => /[a-z]/i.test(line))
    .join('\n');

  const answerPlaceholders = findPlaceholders(text);
  const factPlaceholders = findPlaceholders(facts);
  const isValid =
    text !== '' &&
    isSubset(answerPlaceholders, factPlaceholders) &&
    isSubset(factPlaceholders, answerPlaceholders) &&
    isSubset(findNumbers(text), findNumbers(facts)) &&
    !SPELT_QUANTITY_PATTERN.test(text) &&
    !MALFORMED_PLACEHOLDER_PATTERN.test(text.replace(PLACEHOLDER_PATTERN, ''));
  return isValid ? text : null;
}
