import type * as z from 'zod';

/** Returns null unless `text` is JSON that matches `schema`. */
export function tryParseJson<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
