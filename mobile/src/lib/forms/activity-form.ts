import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  activitySchema,
  DEFAULT_GUST_MARGIN_KT,
  MAX_ACTIVITY_NAME_LENGTH,
  type Activity,
} from '@/domain/activity';
import { SECTORS_DEG } from '@/domain/compass';
import { createTextFieldSchema } from '@/domain/text';

import type { Formatter } from '../formatter';

/** The largest value of each number field. The smallest is 0. */
export const FIELD_MAXIMUMS = {
  windMinKt: 70,
  windMaxKt: 70,
  swellMinM: 15,
  swellMaxM: 15,
  swellPeriodMinS: 25,
  rainMaxMmH: 50,
  gustMarginKt: 40,
};
export type NumberFieldName = keyof typeof FIELD_MAXIMUMS;

/** Fields that are not listed are speeds, in the rider's unit. */
export const FIXED_UNIT_SCALES: Partial<Record<NumberFieldName, { unit: string; step: number }>> = {
  swellMinM: { unit: 'm', step: 0.1 },
  swellMaxM: { unit: 'm', step: 0.1 },
  swellPeriodMinS: { unit: 's', step: 1 },
  rainMaxMmH: { unit: 'mm/h', step: 0.5 },
};

const DEFAULT_SWELL_MAX_M = 2;
const DEFAULT_PERIOD_MIN_S = 6;

/** Null while the typed text is not a number. */
const numberFieldSchema = z.number().nullable();

function createFieldsSchema(t: TFunction) {
  const limit = MAX_ACTIVITY_NAME_LENGTH;
  const nameSchema = createTextFieldSchema(limit, t('activities.errors.nameTooLong', { limit }));
  return z.object({
    name: nameSchema.min(1, t('activities.errors.nameMissing')),
    sport: activitySchema.shape.sport,
    windMinKt: numberFieldSchema,
    windMaxKt: numberFieldSchema,
    hasSwellLimits: z.boolean(),
    swellMinM: numberFieldSchema,
    swellMaxM: numberFieldSchema,
    hasMinPeriod: z.boolean(),
    swellPeriodMinS: numberFieldSchema,
    rainMaxMmH: numberFieldSchema,
    hasGustMargin: z.boolean(),
    gustMarginKt: numberFieldSchema,
    dirsAllowed: z.array(z.literal(SECTORS_DEG)).min(1, t('activities.errors.noDirection')),
    avoidsOffshore: z.boolean(),
    daylightOnly: z.boolean(),
  });
}

export type ActivityFormValues = z.infer<ReturnType<typeof createFieldsSchema>>;

/** Returns the number fields that apply. A field whose switch is off is neither checked nor saved. */
function pickEnabledNumbers(
  values: ActivityFormValues,
): Partial<Pick<ActivityFormValues, NumberFieldName>> {
  return {
    windMinKt: values.windMinKt,
    windMaxKt: values.windMaxKt,
    rainMaxMmH: values.rainMaxMmH,
    ...(values.hasSwellLimits && { swellMinM: values.swellMinM, swellMaxM: values.swellMaxM }),
    ...(values.hasMinPeriod && { swellPeriodMinS: values.swellPeriodMinS }),
    ...(values.hasGustMargin && { gustMarginKt: values.gustMarginKt }),
  };
}

const RANGE_FIELDS = [
  ['windMinKt', 'windMaxKt'],
  ['swellMinM', 'swellMaxM'],
] as const;

function formatMaximum(name: NumberFieldName, formatter: Formatter): string {
  const scale = FIXED_UNIT_SCALES[name];
  const maximum = FIELD_MAXIMUMS[name];
  return scale ? formatter.formatQuantity(maximum, scale.unit) : formatter.formatMaxSpeed(maximum);
}

export function createActivityFormSchema(t: TFunction, formatter: Formatter) {
  return createFieldsSchema(t).superRefine((values, context) => {
    const addIssue = (name: NumberFieldName, message: string) =>
      context.addIssue({ code: 'custom', path: [name], message });
    const numbers = pickEnabledNumbers(values);
    for (const [name, value] of Object.entries(numbers) as [NumberFieldName, number | null][]) {
      if (value === null || value < 0 || value > FIELD_MAXIMUMS[name]) {
        addIssue(
          name,
          t('activities.errors.outOfRange', { limit: formatMaximum(name, formatter) }),
        );
      }
    }
    for (const [minName, maxName] of RANGE_FIELDS) {
      if ((numbers[minName] ?? -Infinity) > (numbers[maxName] ?? Infinity)) {
        addIssue(minName, t('activities.errors.aboveMaximum'));
      }
    }
  });
}

/** A null limit gets a default value, which is displayed once its switch is on. */
export function getActivityValues(activity: Activity, displayName: string): ActivityFormValues {
  const { id, ...fields } = activity;
  return {
    ...fields,
    name: displayName,
    hasSwellLimits: activity.swellMinM !== null || activity.swellMaxM !== null,
    swellMinM: activity.swellMinM ?? 0,
    swellMaxM: activity.swellMaxM ?? DEFAULT_SWELL_MAX_M,
    hasMinPeriod: activity.swellPeriodMinS !== null,
    swellPeriodMinS: activity.swellPeriodMinS ?? DEFAULT_PERIOD_MIN_S,
    hasGustMargin: activity.gustMarginKt !== null,
    gustMarginKt: activity.gustMarginKt ?? DEFAULT_GUST_MARGIN_KT,
  };
}

/**
 * Returns `activity` with the validated `values` applied. `sportName` is the translated name of
 * `values.sport`: a null name stays null while the form still shows it.
 */
export function applyActivityValues(
  activity: Activity,
  values: ActivityFormValues,
  sportName: string,
): Activity {
  return activitySchema.parse({
    ...values,
    id: activity.id,
    onshoreWindMaxKt: activity.onshoreWindMaxKt,
    name: activity.name === null && values.name === sportName ? null : values.name,
    swellMinM: null,
    swellMaxM: null,
    swellPeriodMinS: null,
    gustMarginKt: null,
    ...pickEnabledNumbers(values),
  });
}
