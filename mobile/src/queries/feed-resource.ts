import * as z from 'zod';

import type { FeedSource } from '@/domain/news/feed-source';
import { newsItemSchema, type NewsItem } from '@/domain/news/news-item';
import { MINUTE_MS } from '@/domain/time';
import { NEWS_KEY_PREFIX } from '@/stores/storage/persistent-cache';

import { hasLostAllItems, type Resource } from './resource';
import type { Runtime } from './runtime';

const itemsSchema = z.array(newsItemSchema);

export function getFeedKey({ id, url }: FeedSource): string {
  return `${NEWS_KEY_PREFIX}${id}:${url}`;
}

export function createFeedResource(
  { services }: Runtime,
  source: FeedSource,
): Resource<NewsItem[]> {
  return {
    key: getFeedKey(source),
    version: 1,
    schema: itemsSchema,
    staleTimeMs: 30 * MINUTE_MS,
    fetchValue: async (signal) => (await services.feeds.fetchFeed(source.url, signal)).items,
    hasLostData: hasLostAllItems,
  };
}
