import { useStore } from 'zustand';

import type { FeedSource } from '@/domain/news/feed-source';

import { feedSourceCollection } from './collections';
import { upsertRecord } from './upsert-record';

export function useFeedSources(): FeedSource[] {
  return useStore(feedSourceCollection.store);
}

export function saveFeedSource(source: FeedSource): void {
  void feedSourceCollection.update((sources) => upsertRecord(sources, source));
}

export function deleteFeedSource(sourceId: string): void {
  void feedSourceCollection.update((sources) => sources.filter(({ id }) => id !== sourceId));
}
