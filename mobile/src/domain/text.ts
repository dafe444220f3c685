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

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
