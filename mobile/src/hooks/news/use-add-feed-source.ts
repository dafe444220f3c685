import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';

import {
  createSourceTitle,
  feedSourceSchema,
  findSourceByUrl,
  type FeedSource,
} from '@/domain/news/feed-source';
import { createFeedResource } from '@/queries/feed-resource';
import { storeEntry } from '@/queries/load-resources';
import { FeedError } from '@/services/feed-reader';
import { feedSourceCollection } from '@/stores/collections';
import { saveFeedSource } from '@/stores/feed-sources';

import { useRuntime } from '../runtime-provider';

type AddSourceResult =
  { status: 'added' | 'cancelled' } | { status: 'duplicate'; existingSource: FeedSource };

function findDuplicate(url: string): AddSourceResult | undefined {
  const existingSource = findSourceByUrl(feedSourceCollection.getValue(), url);
  return existingSource && { status: 'duplicate', existingSource };
}

/**
 * Returns a function that finds the feed at `typedAddress`, then stores its source and its items.
 * It rejects with a FeedError, and stores nothing once the caller has unmounted.
 */
export function useAddFeedSource(): (typedAddress: string) => Promise<AddSourceResult> {
  const runtime = useRuntime();
  const { feeds } = runtime.services;
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function fetchAndSaveSource(typedAddress: string): Promise<AddSourceResult> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const found = await feeds.findFeed(typedAddress, signal).catch((error: unknown) => {
      if (!signal.aborted) throw error;
    });
    if (!found || signal.aborted) return { status: 'cancelled' };

    const { url, feed } = found;
    const duplicate = findDuplicate(url);
    if (duplicate) return duplicate;
    const source = { id: randomUUID(), title: createSourceTitle(feed.title, url), url };
    if (!feedSourceSchema.safeParse(source).success) {
      throw new FeedError('invalidAddress', 'The feed URL does not satisfy feedSourceSchema');
    }

    const entry = { value: feed.items, fetchedAt: Date.now() };
    storeEntry(runtime, createFeedResource(runtime, source), entry);
    saveFeedSource(source);
    return { status: 'added' };
  }

  return async (typedAddress) => findDuplicate(typedAddress) ?? fetchAndSaveSource(typedAddress);
}
