import { createContext, use } from 'react';

import type { Formatter } from '@/lib/formatter';

export const FormatterContext = createContext<Formatter | null>(null);

/** Returns the formatter for the rider's language and units. */
export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter was called outside FormatterContext');
  return formatter;
}
