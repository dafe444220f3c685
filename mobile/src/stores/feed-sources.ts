import { z } from 'zod';
import { useStore } from 'zustand';

import {
  feedSourceSchema,
  MAX_FEED_SOURCE_COUNT,
  type FeedSource,
} from '@/domain/news/feed-source';

import { Collection } from './storage/collection';
import { upsertRecord } from './upsert-record';

export const feedSourceCollection = new Collection<FeedSource[]>(
  'feedSources',
  { schema: z.array(feedSourceSchema).max(MAX_FEED_SOURCE_COUNT), migrations: [] },
  [],
);

export function useFeedSources(): FeedSource[] {
  return useStore(feedSourceCollection.store);
}

export function saveFeedSource(source: FeedSource): void {
  void feedSourceCollection.update((sources) => upsertRecord(sources, source));
}

export function deleteFeedSource(sourceId: string): void {
  void feedSourceCollection.update((sources) => sources.filter(({ id }) => id !== sourceId));
}
