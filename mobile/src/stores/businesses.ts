import { useStore } from 'zustand';

import type { Business } from '@/domain/business';

import { businessCollection } from './collections';
import { upsertRecord } from './upsert-record';

export function useBusinesses(): Business[] {
  return useStore(businessCollection.store);
}

export function saveBusiness(business: Business): void {
  void businessCollection.update((businesses) => upsertRecord(businesses, business));
}

export function deleteBusiness(businessId: string): void {
  void businessCollection.update((businesses) => businesses.filter(({ id }) => id !== businessId));
}
