import { useStore } from 'zustand';

import type { GearItem } from '@/domain/gear';

import { gearCollection } from './collections';
import { upsertRecord } from './upsert-record';

export function useGear(): GearItem[] {
  return useStore(gearCollection.store);
}

export function saveGearItem(item: GearItem): void {
  void gearCollection.update((gear) => upsertRecord(gear, item));
}

export function deleteGearItem(itemId: string): void {
  void gearCollection.update((gear) => gear.filter(({ id }) => id !== itemId));
}

export function deleteActivityGear(activityId: string): void {
  void gearCollection.update((gear) => gear.filter((item) => item.activityId !== activityId));
}
