import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type * as z from 'zod';

/**
 * Returns a resolver that reports the first issue of each field. It replaces
 * `@hookform/resolvers/zod`, which Metro resolves to a CommonJS build that bundles a second copy of
 * react-hook-form.
 */
export function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return async (values, _context, options) => {
    const result = await schema.safeParseAsync(values);
    if (result.success) return { values: result.data, errors: {} };
    const errorsByPath: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues) {
      errorsByPath[path.join('.')] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
