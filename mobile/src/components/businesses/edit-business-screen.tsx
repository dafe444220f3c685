import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { useBusinesses } from '@/stores/businesses';

import { BusinessForm } from './business-form';

export function EditBusinessScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A snapshot, so that a deleted business's form stays on screen during the transition.
  const [businesses] = useState(useBusinesses());
  const business = businesses.find((candidate) => candidate.id === id);
  return business ? <BusinessForm key={id} business={business} /> : <NotFoundScreen />;
}
