import { z } from 'zod';

import { getSector, SECTORS_DEG } from '@/domain/compass';
import type { ForecastHour } from '@/domain/forecast/forecast';
import {
  MAX_COMMENT_LENGTH,
  MAX_REPORT_GUST_KT,
  MAX_REPORT_WIND_KT,
  SEA_STATES,
} from '@/domain/reports/report';
import { createTextFieldSchema } from '@/domain/text';

export const CURRENT_FEELS = [1, 2, 3, 4, 5] as const;

/** Accepts null as a form value, and refuses it on submission. */
function createRequiredSchema<Value>(schema: z.ZodType<Value, Value>) {
  return z.custom<Value | null>().pipe(schema);
}

export const reportFormSchema = z
  .object({
    windKt: createRequiredSchema(z.number().min(0).max(MAX_REPORT_WIND_KT)),
    gustKt: createRequiredSchema(z.number().min(0).max(MAX_REPORT_GUST_KT)),
    dirDeg: createRequiredSchema(z.literal(SECTORS_DEG)),
    seaState: createRequiredSchema(z.enum(SEA_STATES)),
    currentFeel: createRequiredSchema(z.literal(CURRENT_FEELS)),
    comment: createTextFieldSchema(MAX_COMMENT_LENGTH),
  })
  .refine(({ windKt, gustKt }) => gustKt >= windKt, { path: ['gustKt'] });

export type ReportFormValues = z.input<typeof reportFormSchema>;

/** The wind starts from the forecast `hour`. The sea state and the current have no default. */
export function getInitialReportValues(hour: ForecastHour | undefined): ReportFormValues {
  const { windKt = null, gustKt = null, dirDeg = null } = hour ?? {};
  return {
    windKt: windKt === null ? null : Math.round(windKt),
    gustKt: gustKt === null ? null : Math.round(gustKt),
    dirDeg: dirDeg === null ? null : getSector(dirDeg),
    seaState: null,
    currentFeel: null,
    comment: '',
  };
}
