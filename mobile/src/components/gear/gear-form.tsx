import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import type { Activity } from '@/domain/activity';
import { MAX_GEAR_NAME_LENGTH, type GearItem } from '@/domain/gear';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormatter } from '@/hooks/use-formatter';
import { createGearFormSchema, type GearFormValues } from '@/lib/forms/gear-form';
import { createResolver } from '@/lib/forms/schema-resolver';
import { deleteGearItem, saveGearItem, useGear } from '@/stores/gear';

import { WindRangeCard } from './wind-range-card';

/** Edits `item`, or adds one with the wind range of `activity` if it is omitted. */
export function GearForm({ activity, item }: { activity: Activity; item?: GearItem }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [id] = useState(() => item?.id ?? randomUUID());
  const otherItems = useGear().filter((other) => other.id !== id);
  const { windMinKt, windMaxKt } = item ?? activity;
  const form = useForm({
    resolver: createResolver(createGearFormSchema(t, formatter, otherItems)),
    defaultValues: { name: item?.name ?? '', activityId: activity.id, windMinKt, windMaxKt },
  });
  const { isDirty, isSubmitSuccessful } = useFormState({ control: form.control });
  const leaveForm = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit((fields) => {
    saveGearItem({ id, ...fields });
    leaveForm();
  });

  function deleteAndLeave(): void {
    deleteGearItem(id);
    leaveForm();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(item ? 'gear.form.editTitle' : 'gear.form.addTitle')}
        footer={
          <Button
            label={t('gear.form.save')}
            isBusy={isSubmitSuccessful}
            onPress={() => submitForm()}
          />
        }
      >
        <FormTextField<GearFormValues>
          name="name"
          label={t('gear.form.name')}
          placeholder={t('gear.form.example', { name: t(`gear.form.examples.${activity.sport}`) })}
          lengthLimit={MAX_GEAR_NAME_LENGTH}
          autoCorrect={false}
          returnKeyType="done"
        />
        <WindRangeCard
          title={t('gear.form.wind', { activity: formatter.formatActivityName(activity) })}
        />
        {item && (
          <DeleteButton
            label={t('gear.delete.action')}
            confirmation={{
              title: t('gear.delete.title', { name: item.name }),
              message: t('gear.delete.message'),
            }}
            onConfirm={deleteAndLeave}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
