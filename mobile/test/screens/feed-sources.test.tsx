import { screen } from 'expo-router/testing-library';

import { MAX_FEED_SOURCE_COUNT } from '@/domain/news/feed-source';
import { FeedError, type FeedReader, type FoundFeed } from '@/services/feed-reader';
import { feedSourceCollection } from '@/stores/collections';

import { createManualNetworkMonitor } from '../fakes/manual-network-monitor';
import { buildFeedSource } from '../helpers/builders';
import { enterText } from '../helpers/enter-text';
import { buildNewsItem } from '../helpers/news-builders';
import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp } from '../helpers/render-app';
import { readStorageContents } from '../helpers/storage-contents';

const ADDRESS_LABEL = 'Website or feed address';
const source = buildFeedSource();
const feed = { title: 'Surf Notes', items: [buildNewsItem('Swell', 1)] };

async function openSources(findFeed: FeedReader['findFeed'] = jest.fn()) {
  const services = { feeds: { fetchFeed: async () => feed, findFeed } };
  const view = await renderApp({ url: '/more/news/sources', feedSources: [source], services });
  await advanceTime(10);
  return view;
}

async function submitAddress(address: string): Promise<void> {
  await pressControl('button', 'Add a source');
  await enterText(ADDRESS_LABEL, address);
  await pressControl('button', 'Add source');
}

test('stores the discovered URL and the feed title', async () => {
  await openSources(async () => ({ url: 'https://surf.example/rss', feed }));
  await submitAddress('surf.example');
  expect(screen.getByRole('button', { name: 'Surf Notes, surf.example/rss' })).toBeOnTheScreen();
});

test('keeps the address and names the cause of a failure', async () => {
  await openSources(() => Promise.reject(new FeedError('notAFeed', 'No feed link')));
  await submitAddress('surf.example');
  expect(screen.getByText(/^There is no news feed/)).toBeOnTheScreen();
  expect(screen.getByLabelText(ADDRESS_LABEL)).toHaveDisplayValue('surf.example');
});

describe('while the network monitor reports offline', () => {
  async function submitOffline(findFeed: FeedReader['findFeed']): Promise<void> {
    const network = createManualNetworkMonitor({ isOnline: false });
    const feeds = { fetchFeed: async () => feed, findFeed };
    await renderApp({
      url: '/more/news/sources',
      feedSources: [source],
      services: { feeds, network },
    });
    await submitAddress('surf.example');
  }

  test('adds a source that answers', async () => {
    await submitOffline(async () => ({ url: 'https://surf.example/rss', feed }));
    expect(feedSourceCollection.getValue()).toHaveLength(2);
  });

  test('names the missing network as the cause of a failure', async () => {
    await submitOffline(() => Promise.reject(new FeedError('unreachable', 'Network Error')));
    expect(screen.getByText(/^You’re offline. Connect so/)).toBeOnTheScreen();
  });
});

test('rejects an address that resolves to a stored feed', async () => {
  await openSources(async () => ({ url: source.url, feed }));
  await submitAddress('old-kite.example');
  expect(screen.getByText(/already added this feed, as “Kite Journal”/)).toBeOnTheScreen();
  expect(feedSourceCollection.getValue()).toEqual([source]);
});

test('stores nothing when the form is discarded during the request', async () => {
  let resolveRequest: (found: FoundFeed) => void = jest.fn();
  await openSources(() => new Promise((resolve) => (resolveRequest = resolve)));
  await submitAddress('surf.example');
  await pressControl('button', 'Cancel');
  await pressControl('button', 'Discard');
  resolveRequest({ url: 'https://surf.example/rss', feed });
  await advanceTime(10);
  expect(feedSourceCollection.getValue()).toEqual([source]);
});

test('rejects a source past MAX_FEED_SOURCE_COUNT', async () => {
  const feedSources = Array.from({ length: MAX_FEED_SOURCE_COUNT }, (_, index) =>
    buildFeedSource({ id: String(index) }),
  );
  await renderApp({ url: '/feed-source/new', feedSources });
  expect(screen.getByText(/^You have 50 sources/)).toBeOnTheScreen();
});

test('renames a source', async () => {
  await openSources();
  await pressControl('button', /^Kite Journal/);
  await enterText('Name', ' Kites ');
  await pressControl('button', 'Save source');
  expect(feedSourceCollection.getValue()).toEqual([{ ...source, title: 'Kites' }]);
});

test('removes a source and its cache entry after confirmation', async () => {
  const { storage } = (await openSources()).services;
  expect(await readStorageContents(storage, 'cache:news:')).not.toEqual({});
  await pressControl('button', /^Kite Journal/);
  await pressControl('button', 'Remove source');
  await pressControl('button', 'Remove');
  await advanceTime(10);
  expect(screen.getByText('Your sites, in one list')).toBeOnTheScreen();
  expect(await readStorageContents(storage, 'cache:news:')).toEqual({});
});
