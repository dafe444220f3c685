import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  activitySchema,
  DEFAULT_GUST_MARGIN_KT,
  DEFAULT_ONSHORE_WIND_MAX_KT,
  MAX_ACTIVITY_NAME_LENGTH,
  type Activity,
} from '@/domain/activity';
import { SECTORS_DEG } from '@/domain/compass';
import type { LevelLimits } from '@/domain/levels';
import { createTextFieldSchema, getComparisonKey } from '@/domain/text';
import { isSpeedRangeInverted } from '@/domain/units';

import type { Formatter } from '../formatter';

/** The largest value of each number field. The smallest is 0. */
export const FIELD_MAXIMUMS = {
  windMinKt: 70,
  windMaxKt: 70,
  onshoreWindMaxKt: 70,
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
    hasOnshoreLimit: z.boolean(),
    onshoreWindMaxKt: numberFieldSchema,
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
export function pickEnabledNumbers(
  values: ActivityFormValues,
): Partial<Pick<ActivityFormValues, NumberFieldName>> {
  return {
    windMinKt: values.windMinKt,
    windMaxKt: values.windMaxKt,
    rainMaxMmH: values.rainMaxMmH,
    ...(values.hasOnshoreLimit && { onshoreWindMaxKt: values.onshoreWindMaxKt }),
    ...(values.hasSwellLimits && { swellMinM: values.swellMinM, swellMaxM: values.swellMaxM }),
    ...(values.hasMinPeriod && { swellPeriodMinS: values.swellPeriodMinS }),
    ...(values.hasGustMargin && { gustMarginKt: values.gustMarginKt }),
  };
}

function formatMaximum(name: NumberFieldName, formatter: Formatter): string {
  const scale = FIXED_UNIT_SCALES[name];
  const maximum = FIELD_MAXIMUMS[name];
  return scale ? formatter.formatQuantity(maximum, scale.unit) : formatter.formatMaxSpeed(maximum);
}

export function createActivityFormSchema(
  t: TFunction,
  formatter: Formatter,
  reservedNames: string[],
) {
  return createFieldsSchema(t).superRefine((values, context) => {
    const addIssue = (name: keyof ActivityFormValues, message: string) =>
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
    const { windMinKt, windMaxKt } = values;
    if (
      windMinKt !== null &&
      windMaxKt !== null &&
      isSpeedRangeInverted(windMinKt, windMaxKt, formatter.units.speed)
    ) {
      addIssue('windMinKt', t('activities.errors.aboveMaximum'));
    }
    if ((numbers.swellMinM ?? -Infinity) > (numbers.swellMaxM ?? Infinity)) {
      addIssue('swellMinM', t('activities.errors.aboveMaximum'));
    }
    const nameKey = getComparisonKey(values.name);
    const duplicateName = reservedNames.find((name) => getComparisonKey(name) === nameKey);
    if (duplicateName) addIssue('name', t('activities.errors.nameTaken', { name: duplicateName }));
  });
}

/** A null limit gets a default value, which is displayed once its switch is on. */
export function getLimitValues(limits: LevelLimits) {
  return {
    windMinKt: limits.windMinKt,
    windMaxKt: limits.windMaxKt,
    hasSwellLimits: limits.swellMinM !== null || limits.swellMaxM !== null,
    swellMinM: limits.swellMinM ?? 0,
    swellMaxM: limits.swellMaxM ?? DEFAULT_SWELL_MAX_M,
    hasMinPeriod: limits.swellPeriodMinS !== null,
    swellPeriodMinS: limits.swellPeriodMinS ?? DEFAULT_PERIOD_MIN_S,
    hasGustMargin: limits.gustMarginKt !== null,
    gustMarginKt: limits.gustMarginKt ?? DEFAULT_GUST_MARGIN_KT,
  };
}

export function getActivityValues(activity: Activity, displayName: string): ActivityFormValues {
  const { id, ...fields } = activity;
  return {
    ...fields,
    ...getLimitValues(activity),
    name: displayName,
    hasOnshoreLimit: activity.onshoreWindMaxKt !== null,
    onshoreWindMaxKt: activity.onshoreWindMaxKt ?? DEFAULT_ONSHORE_WIND_MAX_KT,
  };
}

/**
 * Returns `activity` with the validated `values` applied. `sportName` is the translated name of
 * `values.sport`: a name equal to it is stored as null, so that it follows the language.
 */
export function applyActivityValues(
  activity: Activity,
  values: ActivityFormValues,
  sportName: string,
): Activity {
  return activitySchema.parse({
    ...values,
    id: activity.id,
    name: values.name === sportName ? null : values.name,
    onshoreWindMaxKt: null,
    swellMinM: null,
    swellMaxM: null,
    swellPeriodMinS: null,
    gustMarginKt: null,
    ...pickEnabledNumbers(values),
    // Two speeds that are displayed as equal can be inverted in knots.
    windMinKt: Math.min(values.windMinKt ?? 0, values.windMaxKt ?? 0),
  });
}
