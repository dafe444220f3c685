import { parseTypedAddress } from '@/api/feeds/feed-address';
import { FEED_BYTE_LIMIT } from '@/api/feeds/feed-download';
import { createFeedReader } from '@/api/feeds/feed-reader';
import { FeedError } from '@/services/feed-reader';

import { startMockServer, type RequestHandler } from './mock-server';

const RSS = '<rss><channel><title>Marée</title><item><link>a</link></item></channel></rss>';
const reader = createFeedReader();

afterEach(() => jest.restoreAllMocks());

describe('typed addresses', () => {
  test.each([
    [' News.example ', 'https://news.example/'],
    ['www.news.example:8443/blog#top', 'https://www.news.example:8443/blog'],
    ['HTTP://news.example/rss', 'http://news.example/rss'],
    ['feed://news.example/rss', 'https://news.example/rss'],
    ['feed:https://news.example/rss', 'https://news.example/rss'],
  ])('reads %j as %s', (address, expected) => {
    expect(parseTypedAddress(address).href).toBe(expected);
  });

  test.each(['', 'wind', 'wind news.example', 'ftp://news.example', 'desk@news.example'])(
    'rejects %j',
    (address) => {
      expect(() => parseTypedAddress(address)).toThrow(
        expect.objectContaining({ reason: 'invalidAddress' }),
      );
    },
  );
});

describe('findFeed', () => {
  test('returns the URL after redirects, and resolves links against it', async () => {
    const { origin } = await startMockServer(({ pathname }, response) => {
      if (pathname === '/') response.writeHead(301, { Location: '/blog/rss' }).end();
      else response.setHeader('Content-Type', 'text/xml; charset=iso-8859-1').end(RSS, 'latin1');
    });
    expect(await reader.findFeed(origin)).toMatchObject({
      url: `${origin}/blog/rss`,
      feed: { title: 'Marée', items: [{ link: `${origin}/blog/a` }] },
    });
  });

  test('follows the first feed link of a page', async () => {
    const page = `<!doctype html><base href="/blog/"><link rel="alternate" hreflang="fr" href="/fr">
      <LINK href='rss?a=1&amp;b=2' type="application/rss+xml" rel=alternate>
      <link rel="alternate" type="application/rss+xml" href="/comments">`;
    const { origin } = await startMockServer(({ pathname }, response) =>
      response.end(pathname === '/' ? page : RSS),
    );
    expect((await reader.findFeed(origin)).url).toBe(`${origin}/blog/rss?a=1&b=2`);
  });
});

describe('failures', () => {
  test.each<[string, object, RequestHandler]>([
    [
      'a page without a feed link',
      { reason: 'notAFeed' },
      (_, response) => response.end('<p>Hello'),
    ],
    [
      'status 404',
      { reason: 'httpError', status: 404 },
      (_, response) => response.writeHead(404).end(),
    ],
    [
      'a Content-Length over the limit, before the body',
      { reason: 'tooLarge' },
      (_, response) =>
        response.writeHead(200, { 'Content-Length': FEED_BYTE_LIMIT + 1 }).write('<'),
    ],
    [
      'a body over the limit, before its end',
      { reason: 'tooLarge' },
      (_, response) => response.write(Buffer.alloc(FEED_BYTE_LIMIT + 1)),
    ],
  ])('reports %s', async (_, expected, handleRequest) => {
    const { origin } = await startMockServer(handleRequest);
    await expect(reader.findFeed(origin)).rejects.toMatchObject(expected);
  });

  test('times out when the body stalls', async () => {
    const { origin } = await startMockServer((_, response) => response.write('<rss>'));
    await expect(createFeedReader(100).fetchFeed(origin)).rejects.toMatchObject({
      reason: 'timeout',
    });
  });

  test('does not report an abort as a failure of the feed', async () => {
    const controller = new AbortController();
    const { origin } = await startMockServer(() => controller.abort());
    await expect(reader.fetchFeed(origin, controller.signal)).rejects.not.toBeInstanceOf(FeedError);
  });

  test.each(['https://news.example', 'http://news.example'])(
    'reports no connection to %s as unreachable',
    async (url) => {
      jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('fetch failed'));
      await expect(reader.fetchFeed(url)).rejects.toMatchObject({ reason: 'unreachable' });
    },
  );

  test.each([
    'CLEARTEXT communication to news.example not permitted by network security policy',
    'The resource could not be loaded because the App Transport Security policy requires the use of a secure connection.',
  ])('reports insecureAddress when https is unreachable after %j', async (message) => {
    jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValueOnce(new Error(`fetch failed: ${message}`))
      .mockRejectedValueOnce(new Error('fetch failed'));
    await expect(reader.fetchFeed('http://news.example')).rejects.toMatchObject({
      reason: 'insecureAddress',
    });
  });

  test('keeps the cause of a failure', async () => {
    const cause = new TypeError('fetch failed');
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(cause);
    await expect(reader.fetchFeed('https://news.example')).rejects.toHaveProperty('cause', cause);
  });

  test('uses https when the platform blocks http', async () => {
    jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValueOnce(new TypeError('Cleartext is blocked'))
      .mockResolvedValueOnce(new Response(RSS));
    expect((await reader.findFeed('http://news.example/rss')).url).toBe('https://news.example/rss');
  });
});
