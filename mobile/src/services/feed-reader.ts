import type { NewsItem } from '@/domain/news/news-item';

export interface Feed {
  title: string | null;
  /** In document order. */
  items: NewsItem[];
}

export interface FoundFeed {
  /** The feed's URL after discovery and redirects. */
  url: string;
  feed: Feed;
}

type FeedErrorReason =
  | 'invalidAddress'
  | 'unreachable'
  /** The phone blocked plain http, and https is unreachable: the host is down or has no https. */
  | 'insecureAddress'
  | 'timeout'
  | 'httpError'
  | 'notAFeed'
  | 'tooLarge';

export class FeedError extends Error {
  /** With 'httpError': the response's status code. */
  readonly status: number | null;

  constructor(
    readonly reason: FeedErrorReason,
    message: string,
    options: ErrorOptions & { status?: number } = {},
  ) {
    super(message, options);
    this.name = 'FeedError';
    this.status = options.status ?? null;
  }
}

/** Both methods reject with a FeedError, unless `signal` was aborted. */
export interface FeedReader {
  fetchFeed(url: string, signal?: AbortSignal): Promise<Feed>;
  /** `typedAddress` is a feed or a page that links to one, with or without a scheme. */
  findFeed(typedAddress: string, signal?: AbortSignal): Promise<FoundFeed>;
}
