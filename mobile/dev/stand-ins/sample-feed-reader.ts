import { parseTypedAddress } from '@/api/feeds/feed-address';
import { HOUR_MS } from '@/domain/time';
import { FeedError, type Feed, type FeedReader } from '@/services/feed-reader';

import { SAMPLE_FEEDS, type SampleFeed } from '../sample-data/sample-feeds';

const FAILURE_REASONS: Record<string, FeedError['reason']> = {
  'no-feed.example': 'notAFeed',
  'http-only.example': 'insecureAddress',
};

function findSample(address: string): SampleFeed {
  const hostname = parseTypedAddress(address).hostname.replace(/^www\./, '');
  const sample = SAMPLE_FEEDS.find(({ url }) => new URL(url).hostname === hostname);
  if (sample) return sample;
  const reason = FAILURE_REASONS[hostname] ?? 'unreachable';
  throw new FeedError(reason, `No sample feed has hostname ${hostname}`);
}

function buildFeed({ url, title, articles }: SampleFeed): Feed {
  const currentHour = Math.floor(Date.now() / HOUR_MS);
  const items = (articles ?? []).map(([ageHours, articleTitle, summary], index) => {
    const link = new URL(`/articles/${index + 1}`, url).href;
    const publishedAt = ageHours === null ? null : (currentHour - ageHours) * HOUR_MS;
    return { id: link, title: articleTitle, link, publishedAt, summary };
  });
  return { title, items };
}

/** Serves SAMPLE_FEEDS by hostname. A host that is not in FAILURE_REASONS either is unreachable. */
export const sampleFeedReader: FeedReader = {
  async fetchFeed(url) {
    const sample = findSample(url);
    if (!sample.articles)
      throw new FeedError('httpError', `${url} returned status 503`, { status: 503 });
    return buildFeed(sample);
  },
  async findFeed(typedAddress) {
    const sample = findSample(typedAddress);
    return { url: sample.url, feed: buildFeed(sample) };
  },
};

/** Uses the sample feeds for addresses under .example, and `reader` for all others. */
export function addSampleFeeds(reader: FeedReader): FeedReader {
  const selectReader = (address: string) =>
    parseTypedAddress(address).hostname.endsWith('.example') ? sampleFeedReader : reader;
  return {
    fetchFeed: async (url, signal) => selectReader(url).fetchFeed(url, signal),
    findFeed: async (address, signal) => selectReader(address).findFeed(address, signal),
  };
}
