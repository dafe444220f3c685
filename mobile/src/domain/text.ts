import * as z from 'zod';

/** Counts Unicode code points, the unit of every text limit in the app and on the server. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/**
 * A flag or a code point, with its accents, keycap, variation selector, skin tone, tags and joined
 * emoji. Hermes has no Intl.Segmenter.
 */
const GRAPHEME_PATTERN =
  /(?:[\u{1F1E6}-\u{1F1FF}]{2}|[^])(?:[\u0300-\u036f]|\u20e3|\ufe0f|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200d[^])*/gu;

/** Cuts `text` to `lengthLimit` code points with an ellipsis, never inside an emoji or a letter. */
export function shortenText(text: string, lengthLimit: number): string {
  // A code point has at most two UTF-16 units, so a longer text is always cut within this part.
  const head = text.slice(0, 2 * lengthLimit + 1);
  if (countCodePoints(head) <= lengthLimit) return text;
  let shortText = '';
  let length = 0;
  for (const grapheme of head.match(GRAPHEME_PATTERN) ?? []) {
    length += countCodePoints(grapheme);
    if (length >= lengthLimit) break;
    shortText += grapheme;
  }
  return `${shortText.trimEnd()}…`;
}

/** A stored text of at most `lengthLimit` code points. */
export function createTextSchema(lengthLimit: number) {
  return z
    .string()
    .refine(
      (text) => countCodePoints(text) <= lengthLimit,
      `Text exceeds ${lengthLimit} code points`,
    );
}

/** A form's text field: trimmed, then limited to `lengthLimit` code points. */
export function createTextFieldSchema(lengthLimit: number, tooLongMessage: string) {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= lengthLimit, tooLongMessage);
}

/** Returns a key that is equal for texts that differ only in case, whitespace or accents. */
export function getComparisonKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\s\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Returns `text` on one line, trimmed, with one space for each run of spaces and controls. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}\u200b]+/gu, ' ').trim();
}
