import { Parser } from 'htmlparser2';

import { resolveWebUrl } from './feed-address';

const FEED_TYPE = /^application\/(rss|atom|rdf)\+xml/i;

/** Returns the URL of the first feed that a web page advertises, or null. */
export function findFeedLink(html: string, pageUrl: string): string | null {
  let baseUrl = pageUrl;
  let feedUrl: string | null = null;
  const parser = new Parser({
    onopentag(name, { href = '', rel = '', type = '' }) {
      if (name === 'base') baseUrl = resolveWebUrl(href, pageUrl) ?? baseUrl;
      else if (/\balternate\b/i.test(rel) && FEED_TYPE.test(type)) {
        feedUrl ??= resolveWebUrl(href, baseUrl);
      }
    },
  });
  // A page can be megabytes long, and some put the link in the body, so only these tags are parsed.
  parser.end(html.match(/<(?:link|base)\s[^<>]*>/gi)?.join(''));
  return feedUrl;
}
