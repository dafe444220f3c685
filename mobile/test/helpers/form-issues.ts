import type * as z from 'zod';

import { createFormatter } from '@/lib/formatter';
import { i18n } from '@/lib/i18n';

import { METRIC_UNITS } from './metric-units';

export const t = i18n.getFixedT('en');
export const formatter = createFormatter(t, 'en', METRIC_UNITS);

/** Returns each issue as "path: message", with ordinary spaces. */
export function listIssues(schema: z.ZodType, values: unknown): string[] {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return issues.map(({ path, message }) =>
    `${path.join('.')}: ${message}`.replaceAll('\u00A0', ' '),
  );
}
