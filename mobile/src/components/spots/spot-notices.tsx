import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SeaNotice } from '@/components/forecast/sea-notice';
import { SidePicker } from '@/components/spot-form/side-picker';
import { Banner } from '@/components/ui/banner';
import { isWaterSport, needsSeaData } from '@/domain/activity';
import type { SpotResult } from '@/hooks/forecast/use-spot-states';
import { useSpotActivities } from '@/stores/activities';
import { updateSpot } from '@/stores/spots';

import { NoActivitiesNotice } from './no-activities-notice';
import { ShoreNotice } from './shore-notice';

/** What keeps a spot from having full verdicts, each with the action that resolves it. */
export function SpotNotices({ result }: { result: SpotResult }) {
  const { t } = useTranslation();
  const { spot, conditions, forecast, shore, areConditionsLoading, refresh } = result;
  const activities = useSpotActivities(spot);
  const isOnWater = activities.some(isWaterSport);
  const openSection = (section: string) =>
    router.push({ pathname: '/spot/[id]', params: { id: spot.id, section } });
  return (
    <>
      {activities.length === 0 && <NoActivitiesNotice spotId={spot.id} />}
      {forecast && activities.some(needsSeaData) && (
        <SeaNotice spotId={spot.id} seaStatus={forecast.seaStatus} onRetry={refresh} />
      )}
      {isOnWater && (
        <ShoreNotice
          result={result}
          activities={activities}
          onSetOrientation={() => openSection('shore')}
        />
      )}
      {isOnWater && typeof shore === 'object' && shore?.kind === 'twoSided' && (
        <SidePicker spotId={spot.id} shore={shore} />
      )}
      {isOnWater && conditions.tideRule && !conditions.tide && !areConditionsLoading && (
        <Banner
          message={t('spots.tideMissing')}
          action={{ label: t('spots.editRule'), onPress: () => openSection('tide') }}
        />
      )}
      {spot.isPaused && (
        <Banner
          tone="info"
          icon="pause-circle-outline"
          message={t('spots.paused')}
          action={{
            label: t('spots.resume'),
            onPress: () => updateSpot(spot.id, { isPaused: false }),
          }}
        />
      )}
    </>
  );
}
