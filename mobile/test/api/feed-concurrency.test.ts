import { createFeedReader } from '@/api/feeds/feed-reader';
import { MAX_FEED_SOURCE_COUNT } from '@/domain/news/feed-source';
import type { FeedReader } from '@/services/feed-reader';

import { startMockServer } from './mock-server';
import { startThrottledServer } from './throttled-server';

const RSS = '<rss><channel><title>News</title><item><title>A</title></item></channel></rss>';

function fetchAllSources(reader: FeedReader, origin: string, signal?: AbortSignal) {
  return Array.from({ length: MAX_FEED_SOURCE_COUNT }, (_, index) =>
    reader.fetchFeed(`${origin}/${index}`, signal),
  );
}

test('reads 50 feeds over a link that would stall each of 50 simultaneous downloads', async () => {
  const { origin } = await startThrottledServer(RSS, { chunkCount: 1, chunkIntervalMs: 40 });
  const feeds = await Promise.all(fetchAllSources(createFeedReader(1500), origin));
  expect(feeds.map(({ title }) => title)).toEqual(Array(MAX_FEED_SOURCE_COUNT).fill('News'));
});

test('reads a feed that takes longer than the timeout and never stalls', async () => {
  const { origin } = await startThrottledServer(RSS, { chunkCount: 20, chunkIntervalMs: 100 });
  expect(await createFeedReader(1500).fetchFeed(origin)).toMatchObject({ title: 'News' });
});

test('findFeed does not wait for queued downloads', async () => {
  const controller = new AbortController();
  const unresponsiveServer = await startMockServer(() => undefined);
  const { origin } = await startMockServer((_, response) => response.end(RSS));
  const reader = createFeedReader();
  const refreshes = fetchAllSources(reader, unresponsiveServer.origin, controller.signal);

  const firstResult = await Promise.race([reader.findFeed(origin), ...refreshes]);
  controller.abort();

  expect(firstResult).toMatchObject({ feed: { title: 'News' } });
});

test('never sends a download that was aborted in the queue', async () => {
  const controller = new AbortController();
  const { origin, requestUrls } = await startMockServer((_, response) => {
    controller.abort();
    response.end(RSS);
  });
  const reader = createFeedReader();

  await Promise.allSettled([
    ...fetchAllSources(reader, origin),
    reader.fetchFeed(`${origin}/aborted`, controller.signal),
  ]);

  expect(requestUrls).toHaveLength(MAX_FEED_SOURCE_COUNT);
});
