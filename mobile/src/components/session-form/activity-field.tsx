import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActivityPill } from '@/components/ui/activity-pill';
import { PillWrap } from '@/components/ui/pill';
import { copyActivity, type SessionFormValues } from '@/lib/forms/session-form';
import { useActivities } from '@/stores/activities';

import { FormField } from './form-field';

type ActivityChoice = Pick<SessionFormValues, 'activityId' | 'activity'>;

/** `initialChoice` remains an option even if its activity has been deleted. */
export function ActivityField({ initialChoice }: { initialChoice: ActivityChoice }) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<SessionFormValues>();
  const selectedId = useWatch({ control, name: 'activityId' });
  const currentChoices = useActivities().map(copyActivity);
  const choices = currentChoices.some(({ activityId }) => activityId === initialChoice.activityId)
    ? currentChoices
    : [initialChoice, ...currentChoices];

  function selectChoice({ activityId, activity }: ActivityChoice): void {
    setValue('activityId', activityId, { shouldDirty: true });
    setValue('activity', activity, { shouldDirty: true });
  }

  return (
    <FormField label={t('sessionForm.activity')}>
      <PillWrap label={t('sessionForm.activity')}>
        {choices.map((choice) => (
          <ActivityPill
            key={choice.activityId}
            activity={choice.activity}
            isSelected={choice.activityId === selectedId}
            onPress={() => selectChoice(choice)}
          />
        ))}
      </PillWrap>
    </FormField>
  );
}
