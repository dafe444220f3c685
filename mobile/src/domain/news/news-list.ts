import { DAY_MS } from '../time';
import { shortenUrl, type FeedSource } from './feed-source';
import type { NewsItem } from './news-item';

/** Covers a publisher's wrong clock or time zone. A date further ahead is ignored. */
const FUTURE_TOLERANCE_MS = DAY_MS;
const TRACKING_PARAMETER_PATTERN = /[?&](utm_\w+|xtor)=[^&#]*/g;

interface SourceItems {
  source: FeedSource;
  items: readonly NewsItem[];
  /** When `items` were downloaded, in epoch milliseconds. */
  fetchedAt: number;
}

interface NewsEntry {
  /** Unique within the merged list. */
  key: string;
  source: FeedSource;
  item: NewsItem;
  /** The sort and display time, never after the download. Null for an undated item. */
  time: number | null;
}

function getEntryTime(publishedAt: number | null, fetchedAt: number): number | null {
  if (publishedAt === null || publishedAt > fetchedAt + FUTURE_TOLERANCE_MS) return null;
  return Math.min(publishedAt, fetchedAt);
}

function normalizeLink(link: string): string {
  return shortenUrl(link.replace(TRACKING_PARAMETER_PATTERN, '').replace(/^([^?]*)&/, '$1?'));
}

function compareEntries(first: NewsEntry, second: NewsEntry): number {
  if (first.time === second.time) return 0;
  return (second.time ?? -Infinity) - (first.time ?? -Infinity);
}

/** Newest first, then the undated items. Ties keep the order of `feeds` and of their items. */
export function mergeNews(feeds: readonly SourceItems[]): NewsEntry[] {
  const entries = feeds.flatMap(({ source, items, fetchedAt }) =>
    items.map((item) => ({
      key: `${source.id}:${item.id}`,
      source,
      item,
      time: getEntryTime(item.publishedAt, fetchedAt),
    })),
  );
  const listedKeys = new Set<string>();
  const firstEntriesByLink = new Map<string, NewsEntry>();

  return entries.sort(compareEntries).filter((entry) => {
    if (listedKeys.has(entry.key)) return false;
    listedKeys.add(entry.key);
    if (entry.item.link === null) return true;
    const link = normalizeLink(entry.item.link);
    const firstEntry = firstEntriesByLink.get(link);
    if (firstEntry) {
      // Some feeds link every item to one page, so within a source the title must also match.
      return firstEntry.source === entry.source && firstEntry.item.title !== entry.item.title;
    }
    firstEntriesByLink.set(link, entry);
    return true;
  });
}
