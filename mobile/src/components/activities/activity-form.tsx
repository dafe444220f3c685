import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { FieldError } from '@/components/ui/text-field';
import type { Activity } from '@/domain/activity';
import { getComparisonKey } from '@/domain/text';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormErrors } from '@/hooks/use-form-errors';
import { useFormatter } from '@/hooks/use-formatter';
import {
  applyActivityValues,
  createActivityFormSchema,
  getActivityValues,
  type ActivityFormValues,
} from '@/lib/forms/activity-form';
import { createResolver } from '@/lib/forms/schema-resolver';
import { deleteActivity, saveActivity, useActivities } from '@/stores/activities';

import { IdentityCard } from './identity-card';
import { LevelField } from './level-field';
import { LimitCards } from './limit-cards';
import { SpotsCard } from './spots-card';

interface ActivityFormProps {
  activity: Activity;
  /** True when `activity` is not stored yet and only supplies the initial values. */
  isNew?: boolean;
  /** Replaces going back after a save. */
  navigateAfterSave?: () => void;
}

export function ActivityForm({ activity, isNew = false, navigateAfterSave }: ActivityFormProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const name = isNew ? '' : formatter.formatActivityName(activity);
  // The initial name is excluded, so that a stored duplicate does not block other edits.
  const reservedNames = useActivities()
    .filter(({ id }) => id !== activity.id)
    .map(formatter.formatActivityName)
    .filter((otherName) => getComparisonKey(otherName) !== getComparisonKey(name));
  const form = useForm({
    resolver: createResolver(createActivityFormSchema(t, formatter, reservedNames)),
    defaultValues: getActivityValues(activity, name),
    mode: 'onChange',
  });
  const { isDirty, isSubmitted } = useFormState({ control: form.control });
  const errors = useFormErrors(form.control);
  const leaveForm = useDiscardGuard(isDirty);
  const hasSubmitErrors = isSubmitted && Object.keys(errors).length > 0;

  function saveValues(values: ActivityFormValues): void {
    saveActivity(applyActivityValues(activity, values, t(`sports.${values.sport}`)));
    leaveForm(navigateAfterSave);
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
        {isNew ? <IdentityCard /> : <SpotsCard activityId={activity.id} />}
        <LevelField />
        <LimitCards />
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
