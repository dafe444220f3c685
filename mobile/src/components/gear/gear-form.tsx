import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/form-text-field';
import { RecordForm } from '@/components/ui/record-form';
import type { Activity } from '@/domain/activity';
import { MAX_GEAR_NAME_LENGTH, type GearItem } from '@/domain/gear';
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

  return (
    <RecordForm
      form={form}
      title={t(item ? 'gear.form.editTitle' : 'gear.form.addTitle')}
      saveLabel={t('gear.form.save')}
      onSave={(fields) => saveGearItem({ id, ...fields })}
      deletion={
        item && {
          label: t('gear.delete.action'),
          confirmation: {
            title: t('gear.delete.title', { name: item.name }),
            message: t('gear.delete.message'),
          },
          onConfirm: () => deleteGearItem(id),
        }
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
    </RecordForm>
  );
}
