import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import {
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_CHECKLIST_NAME_LENGTH,
  sortChecklistItems,
  type Checklist,
} from '@/domain/checklist';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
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
  const { control, handleSubmit, setFocus } = form;
  const { isDirty, isSubmitSuccessful } = useFormState({ control });
  const leaveForm = useDiscardGuard(isDirty);

  const submitForm = handleSubmit((fields) => {
    saveChecklist({ id, ...fields });
    leaveForm();
  });

  function deleteAndLeave(): void {
    deleteChecklist(id);
    leaveForm();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(checklist ? 'checklists.form.editTitle' : 'checklists.form.addTitle')}
        footer={
          <Button
            label={t('checklists.form.save')}
            isBusy={isSubmitSuccessful}
            onPress={() => submitForm()}
          />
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
          onSubmitEditing={() => setFocus('items.0.text')}
        />
        <ItemFields />
        {checklist && (
          <DeleteButton
            label={t('checklists.delete.action')}
            confirmation={{
              title: t('checklists.delete.title', { name: checklist.name }),
              message: t('checklists.delete.message'),
            }}
            onConfirm={deleteAndLeave}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
