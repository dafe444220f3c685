import * as z from 'zod';

import { createTextSchema, shortenText } from '../text';

export const MAX_FEED_SOURCE_COUNT = 50;
export const MAX_FEED_TITLE_LENGTH = 60;
export const MAX_FEED_URL_LENGTH = 2000;

export const feedSourceSchema = z.object({
  id: z.string().min(1),
  title: createTextSchema(MAX_FEED_TITLE_LENGTH).min(1),
  url: z
    .string()
    .max(MAX_FEED_URL_LENGTH)
    .regex(/^https?:\/\/\S+$/i),
});
export type FeedSource = z.infer<typeof feedSourceSchema>;

/** Removes the scheme, a `www.` prefix and a trailing slash, and lowercases the host. */
export function shortenUrl(url: string): string {
  return url
    .trim()
    .replace(/^(https?:\/\/)?(www\.)?/i, '')
    .replace(/^[^/?#]+/, (host) => host.toLowerCase())
    .replace(/\/(?=$|[?#])/, '');
}

export function findSourceByUrl(
  sources: readonly FeedSource[],
  url: string,
): FeedSource | undefined {
  const shortUrl = shortenUrl(url);
  return sources.find((source) => shortenUrl(source.url) === shortUrl);
}

/** Returns `feedTitle` within MAX_FEED_TITLE_LENGTH, or the shortened `url` if it is empty. */
export function createSourceTitle(feedTitle: string | null, url: string): string {
  return shortenText(feedTitle?.trim() || shortenUrl(url), MAX_FEED_TITLE_LENGTH);
}
