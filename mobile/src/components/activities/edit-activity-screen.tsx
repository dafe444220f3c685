import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { useRouteRecord } from '@/hooks/use-route-record';
import { useActivities } from '@/stores/activities';

import { ActivityForm } from './activity-form';

export function EditActivityScreen() {
  const activity = useRouteRecord(useActivities());
  return activity ? <ActivityForm key={activity.id} activity={activity} /> : <NotFoundScreen />;
}
