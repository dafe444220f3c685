import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SPOT_COUNT } from '@/domain/spot';
import { parseShareParams } from '@/lib/share-link';
import { useSpots } from '@/stores/spots';

import { SpotForm } from './spot-form';
import { SpotLimitScreen } from './spot-limit-screen';

export function AddSpotScreen() {
  const { t } = useTranslation();
  const { session } = parseShareParams(useLocalSearchParams());
  // A snapshot, so that the saved spot triggers no limit or nearby warning during the transition.
  const [spots] = useState(useSpots());
  if (spots.length < MAX_SPOT_COUNT) return <SpotForm otherSpots={spots} sharedSession={session} />;
  return <SpotLimitScreen header={t('spotForm.addTitle')} />;
}
