import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { useRouteRecord } from '@/hooks/use-route-record';
import { useActivities } from '@/stores/activities';
import { useGear } from '@/stores/gear';

import { GearForm } from './gear-form';

export function EditGearScreen() {
  const item = useRouteRecord(useGear());
  const activity = useActivities().find(({ id }) => id === item?.activityId);
  if (!item || !activity) return <NotFoundScreen />;
  return <GearForm key={item.id} activity={activity} item={item} />;
}
