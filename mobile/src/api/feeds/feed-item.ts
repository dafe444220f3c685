import { NEWS_LENGTH_LIMITS, type NewsItem } from '@/domain/news/news-item';

import { resolveWebUrl } from './feed-address';
import { parseFeedDate } from './feed-date';
import { convertToPlainText, decodeXmlText } from './feed-text';
import { getChild, getChildren, parseFields, type XmlElement } from './feed-xml';

const DATE_TAGS = ['pubDate', 'published', 'dc:date', 'updated', 'atom:updated', 'a10:updated'];
const SUMMARY_TAGS = ['description', 'summary', 'content:encoded', 'content'];

export interface FeedContext {
  isAtom: boolean;
  baseUrl: string;
}

function readText(element: XmlElement | undefined): string {
  return decodeXmlText(element?.['#text'] ?? '');
}

/** RSS text may always be HTML. Atom text is escaped HTML only if its `type` says so. */
export function readPlainText(
  element: XmlElement | undefined,
  isAtom: boolean,
  lengthLimit: number,
): string | null {
  const isHtml = !isAtom || /^(text\/)?html$/.test(element?.['@type'] ?? '');
  return convertToPlainText(element?.['#text'] ?? '', isHtml, lengthLimit);
}

export function resolveBaseUrl(element: XmlElement, parentBaseUrl: string): string {
  return resolveWebUrl(decodeXmlText(element['@xml:base'] ?? ''), parentBaseUrl) ?? parentBaseUrl;
}

function readLink(fields: XmlElement, baseUrl: string): string | null {
  for (const link of getChildren(fields, 'link')) {
    if ((link['@rel'] ?? 'alternate') !== 'alternate') continue;
    const reference = decodeXmlText(link['@href'] ?? link['#text'] ?? '');
    const url = resolveWebUrl(reference, resolveBaseUrl(link, baseUrl));
    if (url) return url;
  }
  const guid = getChild(fields, 'guid');
  return guid?.['@isPermaLink'] === 'false' ? null : resolveWebUrl(readText(guid));
}

function readDate(fields: XmlElement): number | null {
  const dates = DATE_TAGS.map((tag) => parseFeedDate(readText(getChild(fields, tag))));
  return dates.find((date) => date !== null) ?? null;
}

function readSummary(fields: XmlElement, isAtom: boolean): string | null {
  for (const tag of SUMMARY_TAGS) {
    const summary = readPlainText(getChild(fields, tag), isAtom, NEWS_LENGTH_LIMITS.summary);
    if (summary) return summary;
  }
  const description = getChild(parseFields(getChild(fields, 'media:group')), 'media:description');
  return readPlainText(description, isAtom, NEWS_LENGTH_LIMITS.summary);
}

/** Returns null for an item that is malformed, or has no title, summary or link. */
export function readItem(element: XmlElement, { isAtom, baseUrl }: FeedContext): NewsItem | null {
  const fields = parseFields(element);
  if (!fields) return null;
  const title = readPlainText(getChild(fields, 'title'), isAtom, NEWS_LENGTH_LIMITS.title);
  const link = readLink(fields, resolveBaseUrl(element, baseUrl));
  const summary = readSummary(fields, isAtom);
  if (!title && !summary && !link) return null;
  const publishedAt = readDate(fields);
  const id =
    readText(getChild(fields, isAtom ? 'id' : 'guid')) ||
    (link ?? `${publishedAt ?? ''} ${title ?? summary}`);
  return { id: id.slice(0, NEWS_LENGTH_LIMITS.id), title, link, publishedAt, summary };
}
