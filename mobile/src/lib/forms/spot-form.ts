import type { TFunction } from 'i18next';
import type { z } from 'zod';

import { MAX_SPOT_NAME_LENGTH, spotSchema } from '@/domain/spot';
import { createTextFieldSchema } from '@/domain/text';

import { acceptCoordinatePair, createPositionSchema } from './position-form';

export function createSpotFormSchema(t: TFunction) {
  const schema = createPositionSchema(t).extend({
    name: createTextFieldSchema(
      MAX_SPOT_NAME_LENGTH,
      t('spotForm.name.tooLong', { limit: MAX_SPOT_NAME_LENGTH }),
    ).min(1, t('spotForm.name.empty')),
    activityIds: spotSchema.shape.activityIds.min(1, t('spotForm.activities.empty')),
    orientationDeg: spotSchema.shape.orientationDeg,
    isFlatWater: spotSchema.shape.isFlatWater,
  });
  return acceptCoordinatePair(schema);
}

export type SpotFormValues = z.input<ReturnType<typeof createSpotFormSchema>>;
