import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding-lite.js';

import { ITEMS_PER_FEED_LIMIT, NEWS_LENGTH_LIMITS, type NewsItem } from '@/domain/news/news-item';
import { readDeclaredEncoding } from '@/domain/xml-encoding';
import { FeedError, type Feed } from '@/services/feed-reader';

import { readItem, readPlainText, resolveBaseUrl, type FeedContext } from './feed-item';
import { getChild, getChildren, parseDocument, type XmlElement } from './feed-xml';

/** Parsing yields to the event loop at this interval, so that touches are handled. */
const TIME_SLICE_MS = 16;

/** The precedence is that of RFC 7303: byte order mark, `contentType`, XML declaration, UTF-8. */
export function decodeBody(bytes: Uint8Array, contentType: string | null): string {
  const label =
    /charset=["']?([\w-]+)/i.exec(contentType ?? '')?.[1] ?? readDeclaredEncoding(bytes);
  try {
    return legacyHookDecode(bytes, normalizeEncoding(label ?? 'utf-8') ?? 'utf-8');
  } catch (error) {
    throw new FeedError('notAFeed', `Unsupported charset ${label}`, { cause: error });
  }
}

/** Avoids parsing a web page as XML. */
function hasFeedTag(text: string): boolean {
  return /<(rss|feed|rdf:RDF)[\s>]/.test(text);
}

/** Feeds are sorted in one direction or the other, so the newest items are at one of the ends. */
function selectBothEnds(elements: XmlElement[]): XmlElement[] {
  return elements.filter(
    (_, index) => index < ITEMS_PER_FEED_LIMIT || index >= elements.length - ITEMS_PER_FEED_LIMIT,
  );
}

/** Keeps document order. Undated items count as the oldest. */
function selectNewest(items: NewsItem[]): NewsItem[] {
  const sortedItems = [...items].sort((a, b) => (b.publishedAt ?? 0) - (a.publishedAt ?? 0));
  const newestItems = new Set(sortedItems.slice(0, ITEMS_PER_FEED_LIMIT));
  return items.filter((item) => newestItems.has(item));
}

async function readItems(elements: XmlElement[], context: FeedContext): Promise<NewsItem[]> {
  const itemsById = new Map<string, NewsItem>();
  let sliceStartTime = performance.now();
  for (const element of elements) {
    if (performance.now() - sliceStartTime > TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    }
    const item = readItem(element, context);
    if (!item) continue;
    // Some feeds give different items the same guid, or the same link and no guid.
    const isIdReused = (itemsById.get(item.id) ?? item).title !== item.title;
    const id = isIdReused ? `${item.title} ${item.id}`.slice(0, NEWS_LENGTH_LIMITS.id) : item.id;
    if (!itemsById.has(id)) itemsById.set(id, { ...item, id });
  }
  return [...itemsById.values()];
}

/** Reads RSS 0.9x, 1.0 and 2.0, and Atom. Relative links resolve against `feedUrl`. */
export async function parseFeed(xml: string, feedUrl: string): Promise<Feed> {
  const document = hasFeedTag(xml) ? parseDocument(xml) : undefined;
  const atom = getChild(document, 'feed');
  const root = atom ?? getChild(document, 'rss') ?? getChild(document, 'rdf:RDF');
  const channel = atom ?? getChild(root, 'channel');
  if (!root || !channel) throw new FeedError('notAFeed', `${feedUrl} is neither RSS nor Atom`);

  const isAtom = atom !== undefined;
  const elements = isAtom
    ? getChildren(root, 'entry')
    : [...getChildren(channel, 'item'), ...getChildren(root, 'item')];
  const rootUrl = resolveBaseUrl(root, feedUrl);
  const baseUrl = isAtom ? rootUrl : resolveBaseUrl(channel, rootUrl);
  return {
    title: readPlainText(getChild(channel, 'title'), isAtom, NEWS_LENGTH_LIMITS.title),
    items: selectNewest(await readItems(selectBothEnds(elements), { isAtom, baseUrl })),
  };
}
