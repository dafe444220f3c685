import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { getWindowPath, parseWindowParams } from '@/lib/window-path';
import { useActivities } from '@/stores/activities';
import { useSpots } from '@/stores/spots';

import { LinkNoticeScreen } from './link-notice-screen';
import { LinkedForecast } from './linked-forecast';

/** The route of `getWindowPath`. */
export function WindowLinkScreen() {
  const { t } = useTranslation();
  const target = parseWindowParams(useLocalSearchParams());
  const spot = useSpots().find(({ id }) => id === target?.spotId);
  const activity = useActivities().find(({ id }) => id === target?.activityId);
  if (!target) return <NotFoundScreen />;

  if (!spot || !activity || !spot.activityIds.includes(activity.id)) {
    const cause = spot ? 'noActivity' : 'noSpot';
    return (
      <LinkNoticeScreen
        icon="compass"
        title={t(`share.${cause}.title`)}
        message={t(`share.${cause}.message`)}
      />
    );
  }
  const { start, end } = target;
  return (
    <LinkedForecast
      key={getWindowPath(target)}
      spotId={spot.id}
      selection={{ activityId: activity.id, dayTime: start, linkedSpan: { start, end } }}
    />
  );
}
