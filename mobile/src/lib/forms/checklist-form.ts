import type { TFunction } from 'i18next';
import * as z from 'zod';

import { MAX_CHECKLIST_ITEM_LENGTH, MAX_CHECKLIST_NAME_LENGTH } from '@/domain/checklist';
import { createTextFieldSchema } from '@/domain/text';

export function createItemTextSchema(t: TFunction) {
  const limit = MAX_CHECKLIST_ITEM_LENGTH;
  return createTextFieldSchema(limit, t('checklists.item.tooLong', { limit }));
}

/** Blank rows are valid and are omitted from the output. */
export function createChecklistFormSchema(t: TFunction) {
  const limit = MAX_CHECKLIST_NAME_LENGTH;
  return z.object({
    name: createTextFieldSchema(limit, t('checklists.form.nameTooLong', { limit })).min(
      1,
      t('checklists.form.nameEmpty'),
    ),
    items: z
      .array(z.object({ id: z.string(), text: createItemTextSchema(t), done: z.boolean() }))
      .refine((items) => items.some(({ text }) => text !== ''), {
        message: t('checklists.item.required'),
        path: [0, 'text'],
      })
      .transform((items) =>
        items.filter(({ text }) => text !== '').map((item, order) => ({ ...item, order })),
      ),
  });
}

export type ChecklistFormValues = z.input<ReturnType<typeof createChecklistFormSchema>>;
