import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { useSpots } from '@/stores/spots';

import { SpotForm } from './spot-form';

export function EditSpotScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A snapshot, so that a deleted spot's form stays on screen during the transition.
  const [spots] = useState(useSpots());
  const spot = spots.find((candidate) => candidate.id === id);
  if (!spot) return <NotFoundScreen />;
  return <SpotForm key={id} spot={spot} otherSpots={spots.filter((other) => other !== spot)} />;
}
