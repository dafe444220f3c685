import { z } from 'zod';

import type { FeedSource } from '@/domain/news/feed-source';
import { newsItemSchema, type NewsItem } from '@/domain/news/news-item';
import { MINUTE_MS } from '@/domain/time';
import type { FeedReader } from '@/services/feed-reader';
import { NEWS_KEY_PREFIX } from '@/stores/storage/persistent-cache';

import type { CachedResource } from './cached-query-options';

const DEFINITION = { version: 1, schema: z.array(newsItemSchema), staleTimeMs: 30 * MINUTE_MS };

export function getFeedKey({ id, url }: FeedSource): string {
  return `${NEWS_KEY_PREFIX}${id}:${url}`;
}

export function createFeedResource(
  feeds: FeedReader,
  source: FeedSource,
): CachedResource<NewsItem[]> {
  return {
    ...DEFINITION,
    key: getFeedKey(source),
    fetchValue: async (signal) => (await feeds.fetchFeed(source.url, signal)).items,
  };
}
