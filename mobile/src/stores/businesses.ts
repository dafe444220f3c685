import { z } from 'zod';
import { useStore } from 'zustand';

import { businessSchema, MAX_BUSINESS_COUNT, type Business } from '@/domain/business';

import { Collection } from './storage/collection';
import { upsertRecord } from './upsert-record';

export const businessCollection = new Collection<Business[]>(
  'businesses',
  { schema: z.array(businessSchema).max(MAX_BUSINESS_COUNT), migrations: [] },
  [],
);

export function useBusinesses(): Business[] {
  return useStore(businessCollection.store);
}

export function saveBusiness(business: Business): void {
  void businessCollection.update((businesses) => upsertRecord(businesses, business));
}

export function deleteBusiness(businessId: string): void {
  void businessCollection.update((businesses) => businesses.filter(({ id }) => id !== businessId));
}
