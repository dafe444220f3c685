import type { TFunction } from 'i18next';
import * as z from 'zod';

import { getSector, SECTORS_DEG } from '@/domain/compass';
import type { ForecastHour } from '@/domain/forecast/forecast';
import {
  MAX_COMMENT_LENGTH,
  MAX_REPORT_GUST_KT,
  MAX_REPORT_WIND_KT,
  SEA_STATES,
} from '@/domain/reports/report';
import { createTextFieldSchema } from '@/domain/text';
import { isRangeInverted } from '@/domain/units';

import type { Formatter } from '../formatter';

export const CURRENT_FEELS = [1, 2, 3, 4, 5] as const;

/** Accepts null as a form value, and rejects it on submission. */
function createRequiredSchema<Value>(schema: z.ZodType<Value, Value>) {
  return z.custom<Value | null>().pipe(schema);
}

function createSpeedSchema(maxKt: number, message: string) {
  return createRequiredSchema(z.number(message).min(0, message).max(maxKt, message));
}

export function createReportFormSchema(t: TFunction, { formatMaxSpeed, measures }: Formatter) {
  const windMessage = t('reportForm.errors.windKt', { limit: formatMaxSpeed(MAX_REPORT_WIND_KT) });
  const gustMessage = t('reportForm.errors.gustKt', { limit: formatMaxSpeed(MAX_REPORT_GUST_KT) });
  const limit = MAX_COMMENT_LENGTH;
  return z
    .object({
      windKt: createSpeedSchema(MAX_REPORT_WIND_KT, windMessage),
      gustKt: createSpeedSchema(MAX_REPORT_GUST_KT, gustMessage),
      dirDeg: createRequiredSchema(z.literal(SECTORS_DEG, t('reportForm.errors.dirDeg'))),
      seaState: createRequiredSchema(z.enum(SEA_STATES, t('reportForm.errors.seaState'))),
      currentFeel: createRequiredSchema(
        z.literal(CURRENT_FEELS, t('reportForm.errors.currentFeel')),
      ),
      comment: createTextFieldSchema(limit, t('reportForm.errors.comment', { limit })),
    })
    .refine(({ windKt, gustKt }) => !isRangeInverted(windKt, gustKt, measures.speed), {
      path: ['gustKt'],
      error: gustMessage,
    })
    .overwrite((values) => ({ ...values, gustKt: Math.max(values.windKt, values.gustKt) }));
}

export type ReportFormValues = z.input<ReturnType<typeof createReportFormSchema>>;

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

/** Returns the forecast's gust, scaled down if `windKt` is under the forecast's wind. */
export function estimateGustKt(windKt: number, forecast: ReportFormValues): number {
  const scale = forecast.windKt ? Math.min(1, windKt / forecast.windKt) : 1;
  return Math.round((forecast.gustKt ?? 0) * scale);
}
