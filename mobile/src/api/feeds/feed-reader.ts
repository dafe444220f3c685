import { FeedError, type FeedReader } from '@/services/feed-reader';

import { parseTypedAddress } from './feed-address';
import { findFeedLink } from './feed-discovery';
import { downloadUrl } from './feed-download';
import { decodeBody, parseFeed } from './feed-parser';
import { REQUEST_TIMEOUT_MS } from '../http';

/** `timeoutMs` applies to each request, from its start to the last byte of its body. */
export function createFeedReader(timeoutMs = REQUEST_TIMEOUT_MS): FeedReader {
  async function downloadText(address: string, signal?: AbortSignal) {
    const { url, bytes, contentType } = await downloadUrl(address, timeoutMs, signal);
    return { url, text: decodeBody(bytes, contentType) };
  }

  async function downloadFeed(address: string, signal?: AbortSignal) {
    const { url, text } = await downloadText(address, signal);
    return { url, feed: await parseFeed(text, url) };
  }

  return {
    fetchFeed: async (url, signal) => (await downloadFeed(url, signal)).feed,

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
