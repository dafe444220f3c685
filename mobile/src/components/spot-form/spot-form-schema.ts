import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createPositionSchema } from '@/components/position-picker/position-form';
import { MAX_SPOT_NAME_LENGTH, spotSchema } from '@/domain/spot';
import { countCodePoints } from '@/domain/text';

export function createSpotFormSchema(t: TFunction) {
  return createPositionSchema(t).extend({
    name: z
      .string()
      .trim()
      .min(1, t('spotForm.name.empty'))
      .refine(
        (name) => countCodePoints(name) <= MAX_SPOT_NAME_LENGTH,
        t('spotForm.name.tooLong', { limit: MAX_SPOT_NAME_LENGTH }),
      ),
    activityIds: spotSchema.shape.activityIds.min(1, t('spotForm.activities.empty')),
    orientationDeg: spotSchema.shape.orientationDeg,
    isFlatWater: spotSchema.shape.isFlatWater,
  });
}

export type SpotFormValues = z.input<ReturnType<typeof createSpotFormSchema>>;
