import type { NewsItem } from '@/domain/news/news-item';
import { mergeNews } from '@/domain/news/news-list';

import { buildFeedSource, TEST_NOW } from '../helpers/builders';
import { buildNewsItem } from '../helpers/news-builders';

function mergeItems(...itemLists: NewsItem[][]) {
  return mergeNews(
    itemLists.map((items, index) => ({
      source: buildFeedSource({ id: String(index) }),
      items,
      fetchedAt: TEST_NOW,
    })),
  );
}

const mergeTitles = (...itemLists: NewsItem[][]) =>
  mergeItems(...itemLists).map(({ item }) => item.title);

describe('order', () => {
  test('interleaves sources, newest first', () => {
    const first = [buildNewsItem('c', 3), buildNewsItem('a', 1)];
    expect(mergeTitles(first, [buildNewsItem('b', 2)])).toEqual(['a', 'b', 'c']);
  });

  test('sorts undated items last, in source and document order', () => {
    const first = [buildNewsItem('z', null), buildNewsItem('a', null)];
    const second = [buildNewsItem('m', null), buildNewsItem('dated', 900)];
    expect(mergeTitles(first, second)).toEqual(['dated', 'z', 'a', 'm']);
  });

  test('treats an item dated more than a day ahead as undated', () => {
    expect(mergeTitles([buildNewsItem('future', -25), buildNewsItem('past', 5)])).toEqual([
      'past',
      'future',
    ]);
  });

  test('clamps a date slightly in the future to the download time', () => {
    expect(mergeItems([buildNewsItem('a', -2)])[0]?.time).toBe(TEST_NOW);
  });
});

describe('duplicates', () => {
  const item = buildNewsItem('a', 1, { link: 'https://kite.example/post?id=1' });

  test.each([
    'https://kite.example/post?id=1',
    'http://www.kite.example/post/?id=1',
    'https://kite.example/post?utm_source=rss&id=1&utm_medium=feed',
  ])('drops the item of another source that links to %s', (link) => {
    expect(mergeTitles([item], [buildNewsItem('b', 2, { link })])).toEqual(['a']);
  });

  test('keeps an item whose link has another query', () => {
    const other = buildNewsItem('b', 2, { link: 'https://kite.example/post?id=2' });
    expect(mergeTitles([item], [other])).toEqual(['a', 'b']);
  });

  test('keeps different items of one source that share a link', () => {
    expect(mergeTitles([item, { ...item, id: 'b', title: 'b' }])).toEqual(['a', 'b']);
  });

  test('drops an item that one source repeats under a new id', () => {
    expect(mergeTitles([item, { ...item, id: 'b' }])).toEqual(['a']);
  });

  test('keeps unlinked items of two sources that share an id', () => {
    const unlinkedItem = { ...item, link: null };
    expect(mergeTitles([unlinkedItem], [unlinkedItem])).toEqual(['a', 'a']);
  });
});
