import pLimit from 'p-limit';

import { FeedError, type FeedReader } from '@/services/feed-reader';

import { REQUEST_TIMEOUT_MS } from '../http';
import { parseTypedAddress } from './feed-address';
import { findFeedLink } from './feed-discovery';
import { downloadUrl } from './feed-download';
import { decodeBody, parseFeed } from './feed-parser';

/** Equal to OkHttp's limit per host, so that no request's timeout runs in its queue on Android. */
const MAX_CONCURRENT_FETCHES = 5;

export function createFeedReader(stallTimeoutMs = REQUEST_TIMEOUT_MS): FeedReader {
  const limitConcurrency = pLimit(MAX_CONCURRENT_FETCHES);

  async function downloadText(address: string, signal?: AbortSignal) {
    const { url, bytes, contentType } = await downloadUrl(address, { stallTimeoutMs, signal });
    return { url, text: decodeBody(bytes, contentType) };
  }

  async function downloadFeed(address: string, signal?: AbortSignal) {
    const { url, text } = await downloadText(address, signal);
    return { url, feed: await parseFeed(text, url) };
  }

  return {
    fetchFeed: async (url, signal) => (await limitConcurrency(downloadFeed, url, signal)).feed,

    // Not queued, because the form waits for its result.
    async findFeed(typedAddress, signal) {
      const { url, text } = await downloadText(parseTypedAddress(typedAddress).href, signal);
      try {
        return { url, feed: await parseFeed(text, url) };
      } catch (error) {
        const feedUrl = error instanceof FeedError ? findFeedLink(text, url) : null;
        if (!feedUrl) throw error;
        return downloadFeed(feedUrl, signal);
      }
    },
  };
}
