import type { TFunction } from 'i18next';
import * as z from 'zod';

import { MAX_GEAR_NAME_LENGTH, MAX_GEAR_WIND_KT, type GearItem } from '@/domain/gear';
import { createTextFieldSchema, getComparisonKey } from '@/domain/text';
import { isRangeInverted } from '@/domain/units';

import type { Formatter } from '../formatter';

/** A name must differ from those of `otherItems` in the same activity. */
export function createGearFormSchema(t: TFunction, formatter: Formatter, otherItems: GearItem[]) {
  const tooLongMessage = t('activities.errors.nameTooLong', { limit: MAX_GEAR_NAME_LENGTH });
  const rangeMessage = t('activities.errors.outOfRange', {
    limit: formatter.formatMaxSpeed(MAX_GEAR_WIND_KT),
  });
  // Null while the typed text is not a number.
  const speedSchema = z
    .number()
    .nullable()
    .pipe(z.number(rangeMessage).min(0, rangeMessage).max(MAX_GEAR_WIND_KT, rangeMessage));

  return (
    z
      .object({
        name: createTextFieldSchema(MAX_GEAR_NAME_LENGTH, tooLongMessage).min(
          1,
          t('gear.form.nameMissing'),
        ),
        activityId: z.string(),
        windMinKt: speedSchema,
        windMaxKt: speedSchema,
      })
      .refine(
        ({ name, activityId }) =>
          !otherItems.some(
            (item) =>
              item.activityId === activityId &&
              getComparisonKey(item.name) === getComparisonKey(name),
          ),
        { path: ['name'], error: t('gear.form.nameTaken') },
      )
      .refine(
        ({ windMinKt, windMaxKt }) =>
          !isRangeInverted(windMinKt, windMaxKt, formatter.measures.speed),
        {
          path: ['windMinKt'],
          error: t('activities.errors.aboveMaximum'),
        },
      )
      // Bounds that display as equal can still be inverted in knots.
      .transform((values) => ({
        ...values,
        windMinKt: Math.min(values.windMinKt, values.windMaxKt),
      }))
  );
}

export type GearFormValues = z.input<ReturnType<typeof createGearFormSchema>>;
