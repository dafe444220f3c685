import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { DividedList, ListCard } from '@/components/ui/list';
import { FieldError } from '@/components/ui/text-field';
import type { Activity } from '@/domain/activity';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormatter } from '@/hooks/use-formatter';
import {
  applyActivityValues,
  createActivityFormSchema,
  getActivityValues,
  type ActivityFormValues,
} from '@/lib/forms/activity-form';
import { deleteActivity, saveActivity } from '@/stores/activities';

import { DirectionsCard } from './directions-card';
import { IdentityCard } from './identity-card';
import { NumberField, RangeFields } from './number-field';
import { SwitchField } from './switch-field';
import { WindCard } from './wind-card';

interface ActivityFormProps {
  activity: Activity;
  /** True when `activity` is not stored yet and only supplies the initial values. */
  isNew?: boolean;
}

export function ActivityForm({ activity, isNew = false }: ActivityFormProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const name = isNew ? '' : formatter.formatActivityName(activity);
  const form = useForm({
    resolver: zodResolver(createActivityFormSchema(t, formatter)),
    defaultValues: getActivityValues(activity, name),
    mode: 'onChange',
  });
  const { isDirty, isSubmitted, errors } = useFormState({ control: form.control });
  const leaveForm = useDiscardGuard(isDirty);
  const hasSubmitErrors = isSubmitted && Object.keys(errors).length > 0;

  function saveValues(values: ActivityFormValues): void {
    saveActivity(applyActivityValues(activity, values, t(`sports.${values.sport}`)));
    leaveForm();
  }

  function deleteAndLeave(): void {
    deleteActivity(activity.id);
    leaveForm();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={isNew ? t('activities.form.newTitle') : name}
        footer={
          <>
            {hasSubmitErrors && <FieldError message={t('activities.errors.form')} />}
            <Button label={t('activities.form.save')} onPress={form.handleSubmit(saveValues)} />
          </>
        }
      >
        {isNew && <IdentityCard />}
        <Banner tone="info" message={t('activities.notSafetyLimits')} />
        <WindCard />
        <Card title={t('activities.form.swell')}>
          <DividedList>
            <SwitchField name="hasSwellLimits" dependentNames={['swellMinM', 'swellMaxM']}>
              <RangeFields minName="swellMinM" maxName="swellMaxM" />
            </SwitchField>
            <SwitchField name="hasMinPeriod" dependentNames={['swellPeriodMinS']}>
              <NumberField name="swellPeriodMinS" />
            </SwitchField>
          </DividedList>
        </Card>
        <DirectionsCard />
        <ListCard>
          <NumberField name="rainMaxMmH" />
          <SwitchField name="hasGustMargin" dependentNames={['gustMarginKt']}>
            <NumberField name="gustMarginKt" />
          </SwitchField>
          <SwitchField name="avoidsOffshore" />
          <SwitchField name="daylightOnly" />
        </ListCard>
        {!isNew && (
          <>
            <IdentityCard />
            <DeleteButton
              label={t('activities.deletion.action')}
              confirmation={{
                title: t('activities.deletion.title', { name }),
                message: t('activities.deletion.message'),
              }}
              onConfirm={deleteAndLeave}
            />
          </>
        )}
      </FormScreen>
    </FormProvider>
  );
}
