import { randomUUID } from 'expo-crypto';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { MAX_CHECKLIST_ITEM_COUNT } from '@/domain/checklist';
import type { ChecklistFormValues } from '@/lib/forms/checklist-form';

export function createBlankItem(): ChecklistFormValues['items'][number] {
  return { id: randomUUID(), text: '', done: false };
}

/** One field for each item. Below the item limit, the last field is always blank. */
export function ItemFields() {
  const { t } = useTranslation();
  const { getValues, getFieldState, setError, setFocus, trigger } =
    useFormContext<ChecklistFormValues>();
  const { fields, append, remove } = useFieldArray<ChecklistFormValues>({ name: 'items' });
  const isAtItemLimit = fields.length >= MAX_CHECKLIST_ITEM_COUNT;

  function appendBlankItemIfNeeded(): void {
    const items = getValues('items');
    if (items.length < MAX_CHECKLIST_ITEM_COUNT && items.at(-1)?.text !== '') {
      append(createBlankItem(), { shouldFocus: false });
    }
  }

  function handleTextChange(): void {
    // An edit of any row can resolve an error that is shown on another row.
    if (getFieldState('items').invalid) void trigger('items');
    appendBlankItemIfNeeded();
  }

  function deleteItem(index: number): void {
    const otherItems = getValues('items').filter((_, otherIndex) => otherIndex !== index);
    if (otherItems.every(({ text }) => text.trim() === '')) {
      setError(`items.${index}.text`, { message: t('checklists.item.last') });
      return;
    }
    remove(index);
    appendBlankItemIfNeeded();
  }

  return (
    <Card title={t('checklists.form.items')}>
      {fields.map((field, index) => (
        <FormTextField<ChecklistFormValues>
          key={field.id}
          name={`items.${index}.text`}
          label={t('checklists.item.label', { number: index + 1 })}
          placeholder={t('checklists.item.add')}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={handleTextChange}
          onSubmitEditing={() => setFocus(`items.${index + 1}.text`)}
          accessory={
            (isAtItemLimit || index < fields.length - 1) && (
              <IconButton
                icon="trash-outline"
                size={20}
                label={t('checklists.item.delete', { number: index + 1 })}
                onPress={() => deleteItem(index)}
              />
            )
          }
        />
      ))}
      {isAtItemLimit && (
        <AppText variant="caption" color="textSecondary">
          {t('checklists.item.limit', { limit: MAX_CHECKLIST_ITEM_COUNT })}
        </AppText>
      )}
    </Card>
  );
}
