import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionForm } from '@/components/session-form/session-form';
import { SpotPickerSheet } from '@/components/spots/spot-picker-sheet';
import {
  findTrackActivity,
  findTrackSpot,
  TRACK_SPOT_RADIUS_M,
  type ImportedTrack,
} from '@/domain/imports/track-session';
import { MAX_SPOT_COUNT } from '@/domain/spot';
import { useFormatter } from '@/hooks/use-formatter';
import { createTrackValues } from '@/lib/forms/session-form';
import { getTrackStartParams } from '@/lib/track-start-params';
import { useActivities } from '@/stores/activities';
import { useSpots } from '@/stores/spots';

import { TrackPrompt } from './track-prompt';

/** The form of a track's new session, once it has a spot and an activity. */
export function NewTrackSession({ imported }: { imported: ImportedTrack }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const spots = useSpots();
  const activities = useActivities();
  const [initialSpotIds] = useState(() => new Set(spots.map(({ id }) => id)));
  const [selectedSpot, setSelectedSpot] = useState(() => findTrackSpot(spots, imported.start));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A spot that is added from here is selected, wherever the rider has moved its pin.
  const spot = selectedSpot ?? spots.find(({ id }) => !initialSpotIds.has(id));

  if (spot) {
    const activity = findTrackActivity(activities, spot, imported.sport);
    if (activity) {
      return <SessionForm isImport values={createTrackValues(spot, activity, imported)} />;
    }
    return (
      <TrackPrompt
        imported={imported}
        title={t('sessionForm.noActivities.title')}
        message={t('sessionForm.noActivities.message')}
        actions={[
          { label: t('spotForm.activities.add'), onPress: () => router.push('/activity/new') },
        ]}
      />
    );
  }

  const canAddSpot = spots.length < MAX_SPOT_COUNT;
  const addAction = {
    label: t('trackImport.noSpot.add'),
    onPress: () => router.push({ pathname: '/spot/new', params: getTrackStartParams(imported) }),
  };
  const pickAction = { label: t('trackImport.noSpot.pick'), onPress: () => setIsPickerOpen(true) };
  const farMessageKey = canAddSpot ? 'message' : 'limitMessage';
  return (
    <>
      <TrackPrompt
        imported={imported}
        title={t('trackImport.noSpot.title')}
        message={t(`trackImport.noSpot.${spots.length === 0 ? 'firstMessage' : farMessageKey}`, {
          distance: formatDistance(TRACK_SPOT_RADIUS_M),
          limit: MAX_SPOT_COUNT,
        })}
        actions={[...(canAddSpot ? [addAction] : []), ...(spots.length > 0 ? [pickAction] : [])]}
      />
      {isPickerOpen && (
        <SpotPickerSheet
          selectedSpotId={null}
          onSelect={setSelectedSpot}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
