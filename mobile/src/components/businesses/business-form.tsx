import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PositionPicker } from '@/components/position-picker/position-picker';
import { Button } from '@/components/ui/button';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import {
  businessSchema,
  MAX_BUSINESS_NAME_LENGTH,
  MAX_BUSINESS_NOTE_LENGTH,
  type Business,
} from '@/domain/business';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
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
  const { control, handleSubmit, setFocus } = form;
  const { isDirty, isSubmitSuccessful } = useFormState({ control });
  const leaveForm = useDiscardGuard(isDirty);

  const submitForm = handleSubmit(({ latitude, longitude, ...fields }) => {
    const position = getSubmittedPosition({ latitude, longitude }, business);
    saveBusiness({ id, ...fields, ...position });
    leaveForm();
  });

  function deleteAndLeave(): void {
    deleteBusiness(id);
    leaveForm();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(business ? 'businesses.form.editTitle' : 'businesses.form.addTitle')}
        top={<PositionPicker fallbackCenter={firstSpot} onSubmitEditing={() => setFocus('name')} />}
        footer={
          <Button
            label={t('businesses.form.save')}
            isBusy={isSubmitSuccessful}
            onPress={() => submitForm()}
          />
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
        {business && (
          <DeleteButton
            label={t('businesses.delete.action')}
            confirmation={{
              title: t('businesses.delete.title', { name: business.name }),
              message: t('businesses.delete.message'),
            }}
            onConfirm={deleteAndLeave}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
