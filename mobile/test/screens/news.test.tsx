import { act, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { RefreshControl } from 'react-native';

import { HOUR_MS } from '@/domain/time';
import { FeedError, type Feed } from '@/services/feed-reader';

import { createManualNetworkMonitor } from '../fakes/manual-network-monitor';
import { buildFeedSource, TEST_NOW } from '../helpers/builders';
import { buildNewsItem } from '../helpers/news-builders';
import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp, type RenderAppOptions } from '../helpers/render-app';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

const kite = buildFeedSource();
const surf = buildFeedSource({ id: 'surf', title: 'Surf Notes', url: 'https://surf.example/rss' });
const kiteFeed = { title: null, items: [buildNewsItem('Breeze', 1), buildNewsItem('Gear', null)] };
const surfFeed = { title: null, items: [buildNewsItem('Swell', 24)] };

async function openNews(
  fetchSurf = async (): Promise<Feed> => surfFeed,
  options?: RenderAppOptions,
) {
  const fetchFeed = jest.fn(async (url: string) => (url === kite.url ? kiteFeed : fetchSurf()));
  const services = { feeds: { fetchFeed, findFeed: jest.fn() } };
  const view = await renderApp({
    url: '/more/news',
    feedSources: [kite, surf],
    services,
    ...options,
  });
  await advanceTime(10);
  return { view, fetchFeed };
}

const rejectWithTimeout = () => Promise.reject(new FeedError('timeout', 'Timed out'));

const readRows = () =>
  screen
    .queryAllByText(/^(Today|Yesterday|No date|Breeze|Gear|Swell)$/)
    .map(({ props }) => props.children);

test('requests nothing until News is opened', async () => {
  const { fetchFeed } = await openNews(undefined, { url: '/more' });
  expect(fetchFeed).not.toHaveBeenCalled();
  await pressControl('button', 'News');
  await advanceTime(10);
  expect(fetchFeed).toHaveBeenCalledTimes(2);
});

test('groups the items by day, with undated items last', async () => {
  await openNews();

  expect(readRows()).toEqual(['Today', 'Breeze', 'Yesterday', 'Swell', 'No date', 'Gear']);
});

test('filters by source', async () => {
  await openNews();
  await pressControl('radio', 'Surf Notes');
  expect(readRows()).toEqual(['Yesterday', 'Swell']);
});

test('lists one source while another is still loading', async () => {
  await openNews(() => new Promise(() => undefined));
  expect(readRows()).toContain('Breeze');
});

test('lists the other sources when one fails', async () => {
  await openNews(rejectWithTimeout);
  expect(readRows()).toContain('Breeze');
  expect(screen.getByText('1 source could not be updated.')).toBeOnTheScreen();
});

test('shows the reason when a failing source is selected', async () => {
  await openNews(rejectWithTimeout);
  await pressControl('radio', /^Surf Notes, The site took too long/);
  expect(screen.getByText(/^The site took too long/)).toBeOnTheScreen();
});

test('downloads every source again on pull to refresh', async () => {
  const { fetchFeed } = await openNews();
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime(10);
  expect(fetchFeed).toHaveBeenCalledTimes(4);
});

test('reads the cache offline after a restart', async () => {
  const { view } = await openNews();
  view.unmount();
  const network = createManualNetworkMonitor({ isOnline: false });
  await renderApp({
    url: '/more/news',
    now: TEST_NOW + HOUR_MS,
    services: { ...view.services, network },
  });
  await advanceTime(10);
  expect(readRows()).toContain('Swell');
  expect(screen.getByText(/^You’re offline\. Last updated/)).toBeOnTheScreen();
});

test('opens an item in the in-app browser', async () => {
  await openNews();
  await pressControl('link', /^Breeze/);
  expect(openBrowserAsync).toHaveBeenCalledWith('https://kite.example/Breeze');
});

test('does not link an item with another scheme', async () => {
  await openNews(async () => ({
    title: null,
    items: [buildNewsItem('Swell', 2, { link: 'tel:123' })],
  }));
  expect(readRows()).toContain('Swell');
  expect(screen.queryByRole('link', { name: /^Swell/ })).toBeNull();
});
