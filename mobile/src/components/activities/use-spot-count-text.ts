import { useTranslation } from 'react-i18next';

import { useActivitySpotIds } from '@/stores/activities';
import { useSpots } from '@/stores/spots';

/** Returns the text for the number of spots that have the activity, or null if no spot exists. */
export function useSpotCountText(activityId: string): string | null {
  const { t } = useTranslation();
  const hasSpots = useSpots().length > 0;
  const count = useActivitySpotIds(activityId).length;
  if (!hasSpots) return null;
  return count === 0 ? t('activities.spots.none') : t('activities.spots.count', { count });
}
