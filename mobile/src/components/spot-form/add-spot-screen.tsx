import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SPOT_COUNT } from '@/domain/spot';
import { parseShareParams } from '@/lib/share-link';
import { parseTrackStartParams } from '@/lib/track-start-params';
import { useSpots } from '@/stores/spots';

import { SpotForm } from './spot-form';
import { SpotLimitScreen } from './spot-limit-screen';

export function AddSpotScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const { session } = parseShareParams(params);
  const trackStart = parseTrackStartParams(params);
  // A snapshot, so that the saved spot triggers no limit or nearby warning during the transition.
  const [spots] = useState(useSpots());
  if (spots.length >= MAX_SPOT_COUNT) return <SpotLimitScreen header={t('spotForm.addTitle')} />;
  return <SpotForm otherSpots={spots} sharedSession={session} trackStart={trackStart} />;
}
