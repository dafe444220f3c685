import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NewActivityButton } from '@/components/activities/new-activity-button';
import { ActivityPill } from '@/components/ui/activity-pill';
import { PillWrap } from '@/components/ui/pill';
import { FieldError, FieldLabel } from '@/components/ui/text-field';
import type { SpotFormValues } from '@/lib/forms/spot-form';
import { useActivities } from '@/stores/activities';

export function ActivitiesField() {
  const { t } = useTranslation();
  const activities = useActivities();
  const { field, fieldState } = useController<SpotFormValues, 'activityIds'>({
    name: 'activityIds',
  });

  function toggleActivity(activityId: string): void {
    field.onChange(
      field.value.includes(activityId)
        ? field.value.filter((id) => id !== activityId)
        : [...field.value, activityId],
    );
  }

  return (
    <View>
      <FieldLabel label={t('spotForm.activities.label')} />
      <FieldError message={fieldState.error?.message} />
      <PillWrap label={t('spotForm.activities.label')}>
        {activities.map((activity) => (
          <ActivityPill
            key={activity.id}
            role="checkbox"
            activity={activity}
            isSelected={field.value.includes(activity.id)}
            onPress={() => toggleActivity(activity.id)}
          />
        ))}
        <NewActivityButton onCreate={toggleActivity} />
      </PillWrap>
    </View>
  );
}
