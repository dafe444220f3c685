import type { TFunction } from 'i18next';
import * as z from 'zod';

import {
  ACTIVITY_MAXIMUMS,
  activitySchema,
  DEFAULT_GUST_MARGIN_KT,
  DEFAULT_ONSHORE_WIND_MAX_KT,
  MAX_ACTIVITY_NAME_LENGTH,
  type Activity,
} from '@/domain/activity';
import { SECTORS_DEG } from '@/domain/compass';
import type { LevelLimits } from '@/domain/levels';
import { createTextFieldSchema, getComparisonKey } from '@/domain/text';
import { isRangeInverted } from '@/domain/units';

import type { Formatter } from '../formatter';

export type NumberFieldName = keyof typeof ACTIVITY_MAXIMUMS;

export const FIELD_MEASURES: Record<NumberFieldName, keyof Formatter['measures']> = {
  windMinKt: 'speed',
  windMaxKt: 'speed',
  onshoreWindMaxKt: 'speed',
  swellMinM: 'height',
  swellMaxM: 'height',
  swellPeriodMinS: 'period',
  rainMaxMmH: 'rain',
  gustMarginKt: 'speed',
};

const RANGE_FIELDS = [
  ['windMinKt', 'windMaxKt'],
  ['swellMinM', 'swellMaxM'],
] as const;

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

export function createActivityFormSchema(
  t: TFunction,
  formatter: Formatter,
  reservedNames: string[],
) {
  const getMeasure = (name: NumberFieldName) => formatter.measures[FIELD_MEASURES[name]];
  return createFieldsSchema(t).superRefine((values, context) => {
    const addIssue = (name: keyof ActivityFormValues, message: string) =>
      context.addIssue({ code: 'custom', path: [name], message });
    const numbers = pickEnabledNumbers(values);
    for (const [name, value] of Object.entries(numbers) as [NumberFieldName, number | null][]) {
      if (value === null || value < 0 || value > ACTIVITY_MAXIMUMS[name]) {
        const limit = getMeasure(name).formatMax(ACTIVITY_MAXIMUMS[name]);
        addIssue(name, t('activities.errors.outOfRange', { limit }));
      }
    }
    for (const [minName, maxName] of RANGE_FIELDS) {
      const { [minName]: min = null, [maxName]: max = null } = numbers;
      if (min !== null && max !== null && isRangeInverted(min, max, getMeasure(minName))) {
        addIssue(minName, t('activities.errors.aboveMaximum'));
      }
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
    // Two values that are displayed as equal can be inverted in the stored unit.
    windMinKt: Math.min(values.windMinKt ?? 0, values.windMaxKt ?? 0),
    ...(values.hasSwellLimits && {
      swellMinM: Math.min(values.swellMinM ?? 0, values.swellMaxM ?? 0),
    }),
  });
}
