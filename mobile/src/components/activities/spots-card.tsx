import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components/ui/list';

import { useSpotCountText } from './use-spot-count-text';

/** Opens the list of the spots that the activity is on. */
export function SpotsCard({ activityId }: { activityId: string }) {
  const { t } = useTranslation();
  const spotCountText = useSpotCountText(activityId);
  if (!spotCountText) return null;
  return (
    <ListCard>
      <ListRow
        title={t('activities.spots.title')}
        detail={spotCountText}
        onPress={() => router.push(`/activity/spots/${activityId}`)}
      />
    </ListCard>
  );
}
