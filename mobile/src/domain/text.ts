import { z } from 'zod';

/** Counts Unicode code points, the unit of every text limit in the app and on the server. */
export function countCodePoints(text: string): number {
  return [...text].length;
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
