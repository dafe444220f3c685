import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/button';
import { useActivities } from '@/stores/activities';

interface NewActivityButtonProps {
  /** Called once when the opened form saves an activity. */
  onCreate: (activityId: string) => void;
}

/** Opens the activity form from a spot's form, to which it returns without offering the spots. */
export function NewActivityButton({ onCreate }: NewActivityButtonProps) {
  const { t } = useTranslation();
  const activities = useActivities();
  const previousIdsRef = useRef<string[] | null>(null);

  useEffect(() => {
    const previousIds = previousIdsRef.current;
    const createdActivity = previousIds && activities.find(({ id }) => !previousIds.includes(id));
    if (!createdActivity) return;
    previousIdsRef.current = null;
    onCreate(createdActivity.id);
  }, [activities, onCreate]);

  function openForm(): void {
    previousIdsRef.current = activities.map(({ id }) => id);
    router.push({ pathname: '/activity/new', params: { origin: 'spot' } });
  }

  return <TextButton label={t('activities.new')} onPress={openForm} />;
}
