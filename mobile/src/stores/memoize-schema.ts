import { z } from 'zod';

/**
 * Returns a schema that parses each record once, so that saving a collection validates only the
 * records that changed. Records must be immutable.
 */
export function memoizeSchema<Value extends object>(schema: z.ZodType<Value>): z.ZodType<Value> {
  const outputsByInput = new WeakMap<object, Value>();
  return z.transform((input: unknown, context) => {
    const knownOutput = outputsByInput.get(input as object);
    if (knownOutput) return knownOutput;

    const result = schema.safeParse(input);
    if (!result.success) {
      for (const issue of result.error.issues) context.issues.push({ ...issue, input: undefined });
      return z.NEVER;
    }
    // A loaded record is an output of the schema, and the input of the next save.
    outputsByInput.set(input as object, result.data).set(result.data, result.data);
    return result.data;
  });
}
