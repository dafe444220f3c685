import { useIsFocused } from 'expo-router';

import type { FeedSource } from '@/domain/news/feed-source';
import type { NewsItem } from '@/domain/news/news-item';
import { createFeedResource } from '@/queries/feed-resource';
import { loadResources } from '@/queries/load-resources';
import { useFeedSources } from '@/stores/feed-sources';
import type { CacheEntry } from '@/stores/storage/persistent-cache';

import { useRuntime } from '../runtime-provider';
import { useIsOnline } from '../use-is-online';
import { useResources } from '../use-resources';

export interface SourceFeed {
  source: FeedSource;
  entry: CacheEntry<NewsItem[]> | undefined;
  /** Why the last download failed. Null while offline, which is not the source's fault. */
  error: Error | null;
  /** True until the first result, stored or downloaded. */
  isPending: boolean;
}

/** Runs one query per source, and downloads only while the calling screen is focused. */
export function useSourceFeeds(): SourceFeed[] {
  const runtime = useRuntime();
  const sources = useFeedSources();
  const isOnline = useIsOnline();
  const { readResource } = useResources(
    sources.map((source) => createFeedResource(runtime, source)),
    // Polling would move the list while the rider reads it.
    { enabled: useIsFocused(), refetchInterval: false },
  );
  return sources.map((source) => {
    const { data, error } = readResource(createFeedResource(runtime, source));
    return { source, entry: data, error: isOnline ? error : null, isPending: !data && !error };
  });
}

/** Returns a function that downloads `feeds` again. It never rejects. */
export function useRefreshFeeds(): (feeds: SourceFeed[]) => Promise<unknown> {
  const runtime = useRuntime();
  return (feeds) => {
    const resources = feeds.map(({ source }) => createFeedResource(runtime, source));
    return loadResources(runtime, resources, 'manual');
  };
}
