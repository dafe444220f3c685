import { concatChunks } from '@/domain/concat-chunks';
import { FeedError } from '@/services/feed-reader';

import { startRequestTimeout, type TimeoutOptions } from '../request-timeout';

export const FEED_BYTE_LIMIT = 5 * 1024 * 1024;

const ACCEPTED_TYPES = 'application/rss+xml, application/atom+xml, application/xml, */*;q=0.8';

/** The errors of Android and iOS for a blocked http request. Expo's fetch has no error codes. */
const HTTP_BLOCKED_MESSAGE = /cleartext|App Transport Security/i;

interface Download {
  /** The URL after redirects. */
  url: string;
  contentType: string | null;
  bytes: Uint8Array;
}

function assertWithinLimit(byteCount: number, url: string): void {
  if (byteCount > FEED_BYTE_LIMIT) {
    throw new FeedError('tooLarge', `Body of ${url} exceeds ${FEED_BYTE_LIMIT} bytes`);
  }
}

async function readBody(
  { body, headers, url }: Response,
  onChunk: () => void,
): Promise<Uint8Array> {
  assertWithinLimit(Number(headers.get('content-length')), url);
  const reader = body?.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  while (reader) {
    const { done, value } = await reader.read();
    if (done) break;
    onChunk();
    chunks.push(value);
    byteCount += value.length;
    assertWithinLimit(byteCount, url);
  }
  return concatChunks(chunks);
}

/**
 * Uses the global fetch, which Expo replaces with one that streams the body. On a phone, axios uses
 * XMLHttpRequest, which delivers bytes only once the whole body is in memory.
 */
async function requestBytes(url: string, options: TimeoutOptions): Promise<Download> {
  const timeout = startRequestTimeout(options);
  try {
    const response = await fetch(url, {
      headers: { Accept: ACCEPTED_TYPES },
      credentials: 'omit',
      signal: timeout.signal,
    });
    const { ok, status, headers } = response;
    if (!ok) throw new FeedError('httpError', `${url} returned status ${status}`, { status });
    timeout.restartStallTimer();
    const bytes = await readBody(response, timeout.restartStallTimer);
    return { url: response.url || url, contentType: headers.get('content-type'), bytes };
  } catch (error) {
    if (error instanceof FeedError || options.signal?.aborted) throw error;
    const reason = timeout.hasExpired() ? 'timeout' : 'unreachable';
    throw new FeedError(reason, `Request to ${url} failed: ${reason}`, { cause: error });
  } finally {
    timeout.dispose();
  }
}

function isUnreachable(error: unknown): error is FeedError {
  return error instanceof FeedError && error.reason === 'unreachable';
}

/** A release build blocks plain http on both platforms, so https is tried next. */
export async function downloadUrl(url: string, options: TimeoutOptions): Promise<Download> {
  let isHttpBlocked: boolean;
  try {
    return await requestBytes(url, options);
  } catch (error) {
    if (!url.startsWith('http:') || !isUnreachable(error)) throw error;
    isHttpBlocked = HTTP_BLOCKED_MESSAGE.test(String(error.cause));
  }
  try {
    return await requestBytes(url.replace('http:', 'https:'), options);
  } catch (error) {
    if (!isHttpBlocked || !isUnreachable(error)) throw error;
    throw new FeedError('insecureAddress', `${url} is blocked, and unreachable over https`, {
      cause: error,
    });
  }
}
