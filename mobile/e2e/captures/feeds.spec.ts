import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { decodeBody, parseFeed } from '@/api/feeds/feed-parser';
import { newsItemSchema } from '@/domain/news/news-item';

import { getRequiredSetting } from '../support/replay-server';

interface ExpectedFeed {
  feedUrl: string;
  feedTitle: string;
  itemCount: number;
  firstItem: { title: string | null; link: string; date: string | null } | null;
}

/** Its bytes are not UTF-8 and it declares no charset, and its dates are in Portuguese. */
const UNDECLARED_CHARSET_FILE = 'rss-uol-undeclared-charset.xml';

function readCapture(fileName: string): Buffer {
  const directory = getRequiredSetting('CAPTURES_DIRECTORY');
  return readFileSync(path.join(directory, 'feeds', fileName));
}

test('each captured feed gives its expected title, item count and first item', async () => {
  const expectedFeeds = JSON.parse(readCapture('expected.json').toString()) as Record<
    string,
    ExpectedFeed
  >;
  expect(Object.keys(expectedFeeds)).not.toHaveLength(0);

  for (const [fileName, expected] of Object.entries(expectedFeeds)) {
    const xml = decodeBody(readCapture(fileName), 'application/xml');
    const { title, items } = await parseFeed(xml, expected.feedUrl);
    const [firstItem] = newsItemSchema.array().parse(items);

    expect.soft(title, fileName).toBe(expected.feedTitle);
    expect.soft(items.length, fileName).toBe(expected.itemCount);
    expect.soft(firstItem?.link, fileName).toBe(expected.firstItem?.link);
    if (fileName === UNDECLARED_CHARSET_FILE) continue;
    const expectedDate = expected.firstItem?.date;
    expect.soft(firstItem?.title, fileName).toBe(expected.firstItem?.title);
    expect.soft(firstItem?.publishedAt, fileName).toBe(expectedDate && Date.parse(expectedDate));
  }
});
