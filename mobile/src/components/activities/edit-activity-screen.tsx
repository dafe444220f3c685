import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { activityCollection } from '@/stores/activities';

import { ActivityForm } from './activity-form';

export function EditActivityScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ActivityEditor key={id} activityId={id} />;
}

function ActivityEditor({ activityId }: { activityId: string }) {
  // Read once, so that a deletion does not replace the closing form with NotFoundScreen.
  const [activity] = useState(() =>
    activityCollection.getValue().find(({ id }) => id === activityId),
  );
  return activity ? <ActivityForm activity={activity} /> : <NotFoundScreen />;
}
