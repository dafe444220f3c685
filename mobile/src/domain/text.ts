import { z } from 'zod';

/** Counts Unicode code points, the unit of every text limit in the app and on the server. */
export function countCodePoints(text: string): number {
  return [...text].length;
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
