import type { TFunction } from 'i18next';
import type { z } from 'zod';

import {
  businessSchema,
  MAX_BUSINESS_NAME_LENGTH,
  MAX_BUSINESS_NOTE_LENGTH,
} from '@/domain/business';
import { createTextFieldSchema } from '@/domain/text';

import { createPositionSchema } from './position-form';

export function createBusinessFormSchema(t: TFunction) {
  return createPositionSchema(t).extend({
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
}

export type BusinessFormValues = z.input<ReturnType<typeof createBusinessFormSchema>>;
