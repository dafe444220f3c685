import { NEWS_LENGTH_LIMITS } from '@/domain/news/news-item';
import { FeedError } from '@/services/feed-reader';

/** Resolves `reference` against `baseUrl`. Returns null unless the result is an http(s) URL. */
export function resolveWebUrl(reference: string, baseUrl?: string): string | null {
  if (reference.trim() === '' || reference.length > NEWS_LENGTH_LIMITS.link) return null;
  try {
    const { protocol, href } = new URL(reference.trim(), baseUrl);
    return /^https?:$/.test(protocol) && href.length <= NEWS_LENGTH_LIMITS.link ? href : null;
  } catch {
    return null;
  }
}

/** Accepts an address without a scheme, and the `feed:` scheme of subscription links. */
export function parseTypedAddress(typedAddress: string): URL {
  const address = typedAddress.trim().replace(/^(feed:)?\/\/|^feed:/i, '');
  // A colon that precedes a digit starts a port number.
  const hasScheme = /^[a-z][a-z\d+.-]*:(?!\d)/i.test(address);
  const href = resolveWebUrl(hasScheme ? address : `https://${address}`);
  const url = href === null ? null : new URL(href);
  if (!url || url.username || !/^[^.%]+(\.[^.%]+)+\.?$/.test(url.hostname)) {
    throw new FeedError('invalidAddress', 'typedAddress is not an http or https address');
  }
  url.hash = '';
  return url;
}
