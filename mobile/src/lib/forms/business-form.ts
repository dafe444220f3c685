import type { TFunction } from 'i18next';
import type * as z from 'zod';

import {
  businessSchema,
  MAX_BUSINESS_NAME_LENGTH,
  MAX_BUSINESS_NOTE_LENGTH,
} from '@/domain/business';
import { createTextFieldSchema } from '@/domain/text';

import { acceptCoordinatePair, createPositionSchema } from './position-form';

export function createBusinessFormSchema(t: TFunction) {
  const schema = createPositionSchema(t).extend({
    name: createTextFieldSchema(
      MAX_BUSINESS_NAME_LENGTH,
      t('businesses.form.nameTooLong', { limit: MAX_BUSINESS_NAME_LENGTH }),
    ).min(1, t('businesses.form.nameEmpty')),
    category: businessSchema.shape.category,
    note: createTextFieldSchema(
      MAX_BUSINESS_NOTE_LENGTH,
      t('businesses.form.noteTooLong', { limit: MAX_BUSINESS_NOTE_LENGTH }),
    ),
  });
  return acceptCoordinatePair(schema);
}

export type BusinessFormValues = z.input<ReturnType<typeof createBusinessFormSchema>>;
