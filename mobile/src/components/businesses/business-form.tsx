import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PositionPicker } from '@/components/position-picker/position-picker';
import { FormTextField } from '@/components/ui/form-text-field';
import { RecordForm } from '@/components/ui/record-form';
import {
  businessSchema,
  MAX_BUSINESS_NAME_LENGTH,
  MAX_BUSINESS_NOTE_LENGTH,
  type Business,
} from '@/domain/business';
import { useFormatter } from '@/hooks/use-formatter';
import { createBusinessFormSchema, type BusinessFormValues } from '@/lib/forms/business-form';
import { formatPositionText, getSubmittedPosition } from '@/lib/forms/position-form';
import { createResolver } from '@/lib/forms/schema-resolver';
import { deleteBusiness, saveBusiness } from '@/stores/businesses';
import { useSpots } from '@/stores/spots';

import { CategoryField } from './category-field';

const categoryParamSchema = businessSchema.shape.category.catch('schools');

/** Edits `business`, or adds one in the route's `category` if it is omitted. */
export function BusinessForm({ business }: { business?: Business }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const params = useLocalSearchParams<{ category?: string }>();
  const [firstSpot = null] = useSpots();
  const [id] = useState(() => business?.id ?? randomUUID());
  const form = useForm({
    resolver: createResolver(createBusinessFormSchema(t)),
    defaultValues: {
      ...formatPositionText(formatter, business),
      name: business?.name ?? '',
      category: business?.category ?? categoryParamSchema.parse(params.category),
      note: business?.note ?? '',
    },
  });

  return (
    <RecordForm
      form={form}
      title={t(business ? 'businesses.form.editTitle' : 'businesses.form.addTitle')}
      top={
        <PositionPicker fallbackCenter={firstSpot} onSubmitEditing={() => form.setFocus('name')} />
      }
      saveLabel={t('businesses.form.save')}
      onSave={({ latitude, longitude, ...fields }) =>
        saveBusiness({ id, ...fields, ...getSubmittedPosition({ latitude, longitude }, business) })
      }
      deletion={
        business && {
          label: t('businesses.delete.action'),
          confirmation: {
            title: t('businesses.delete.title', { name: business.name }),
            message: t('businesses.delete.message'),
          },
          onConfirm: () => deleteBusiness(id),
        }
      }
    >
      <FormTextField<BusinessFormValues>
        name="name"
        label={t('businesses.form.name')}
        lengthLimit={MAX_BUSINESS_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <CategoryField />
      <FormTextField<BusinessFormValues>
        name="note"
        label={t('businesses.form.note')}
        placeholder={t('businesses.form.notePlaceholder')}
        lengthLimit={MAX_BUSINESS_NOTE_LENGTH}
        multiline
      />
    </RecordForm>
  );
}
