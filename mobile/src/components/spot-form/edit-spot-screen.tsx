import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { useRouteRecord } from '@/hooks/use-route-record';
import { useSpots } from '@/stores/spots';

import { SpotForm } from './spot-form';

export function EditSpotScreen() {
  const spots = useSpots();
  const spot = useRouteRecord(spots);
  if (!spot) return <NotFoundScreen />;
  const otherSpots = spots.filter(({ id }) => id !== spot.id);
  return <SpotForm key={spot.id} spot={spot} otherSpots={otherSpots} />;
}
