import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/form-text-field';
import { RecordForm } from '@/components/ui/record-form';
import {
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_CHECKLIST_NAME_LENGTH,
  sortChecklistItems,
  type Checklist,
} from '@/domain/checklist';
import { createChecklistFormSchema, type ChecklistFormValues } from '@/lib/forms/checklist-form';
import { createResolver } from '@/lib/forms/schema-resolver';
import { deleteChecklist, saveChecklist } from '@/stores/checklists';

import { createBlankItem, ItemFields } from './item-fields';

function createFormValues(checklist: Checklist | undefined): ChecklistFormValues {
  const items = [...sortChecklistItems(checklist?.items ?? []), createBlankItem()];
  return { name: checklist?.name ?? '', items: items.slice(0, MAX_CHECKLIST_ITEM_COUNT) };
}

/** Edits `checklist`, or adds one if it is omitted. */
export function ChecklistForm({ checklist }: { checklist?: Checklist }) {
  const { t } = useTranslation();
  const [id] = useState(() => checklist?.id ?? randomUUID());
  const [defaultValues] = useState(() => createFormValues(checklist));
  const form = useForm({ resolver: createResolver(createChecklistFormSchema(t)), defaultValues });

  return (
    <RecordForm
      form={form}
      title={t(checklist ? 'checklists.form.editTitle' : 'checklists.form.addTitle')}
      saveLabel={t('checklists.form.save')}
      onSave={(fields) => saveChecklist({ id, ...fields })}
      deletion={
        checklist && {
          label: t('checklists.delete.action'),
          confirmation: {
            title: t('checklists.delete.title', { name: checklist.name }),
            message: t('checklists.delete.message'),
          },
          onConfirm: () => deleteChecklist(id),
        }
      }
    >
      <FormTextField<ChecklistFormValues>
        name="name"
        label={t('checklists.form.name')}
        placeholder={t('checklists.form.namePlaceholder')}
        lengthLimit={MAX_CHECKLIST_NAME_LENGTH}
        autoFocus={!checklist}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('items.0.text')}
      />
      <ItemFields />
    </RecordForm>
  );
}
