import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { FeedSource } from '@/domain/news/feed-source';
import type { NewsItem } from '@/domain/news/news-item';
import { useServices } from '@/services/services';
import { useFeedSources } from '@/stores/feed-sources';
import type { CacheEntry } from '@/stores/storage/persistent-cache';

import { createCachedQueryOptions } from '../cached-query-options';
import { createFeedResource } from '../feed-resource';
import { usePersistentCache } from '../query-provider';
import type { CachedQuery } from '../use-cached-queries';
import { useIsOnline } from '../use-is-online';

export interface SourceFeed {
  source: FeedSource;
  entry: CacheEntry<NewsItem[]> | undefined;
  /** Why the last download failed. Null while offline, which is not the source's fault. */
  error: Error | null;
  /** True until the first result, stored or downloaded. */
  isPending: boolean;
  refetch: CachedQuery<NewsItem[]>['refetch'];
}

/** As a stable `combine`, it keeps the result's identity until one of these fields changes. */
function selectQueryFields(queries: CachedQuery<NewsItem[]>[]) {
  return queries.map(({ data, error, isPending, refetch }) => ({
    entry: data,
    error,
    isPending,
    refetch,
  }));
}

/** Runs one query per source, and downloads only while the calling screen is focused. */
export function useSourceFeeds(): SourceFeed[] {
  const { feeds } = useServices();
  const cache = usePersistentCache();
  const sources = useFeedSources();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const results = useQueries({
    queries: sources.map((source) => ({
      ...createCachedQueryOptions(cache, createFeedResource(feeds, source)),
      enabled: isFocused,
      // Polling would move the list while the rider reads it.
      refetchInterval: false as const,
    })),
    combine: selectQueryFields,
  });
  return sources.flatMap((source, index) => {
    const result = results[index];
    return result ? { ...result, source, error: isOnline ? result.error : null } : [];
  });
}
