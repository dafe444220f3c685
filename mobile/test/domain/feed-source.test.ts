import {
  createSourceTitle,
  feedSourceSchema,
  findSourceByUrl,
  MAX_FEED_TITLE_LENGTH,
} from '@/domain/news/feed-source';

import { buildFeedSource } from '../helpers/builders';

const source = buildFeedSource();

test.each(['kite.example/feed', 'HTTP://WWW.Kite.example/feed/'])(
  '%s matches the stored URL',
  (url) => {
    expect(findSourceByUrl([source], url)).toBe(source);
  },
);

test.each(['kite.example/feed?category=2', 'kite.example/Feed'])('%s is another source', (url) => {
  expect(findSourceByUrl([source], url)).toBeUndefined();
});

test('a feed without a title is named after its URL', () => {
  expect(createSourceTitle(null, source.url)).toBe('kite.example/feed');
});

test('a long title is truncated between code points', () => {
  expect(createSourceTitle('🪁'.repeat(200), source.url)).toBe(
    `${'🪁'.repeat(MAX_FEED_TITLE_LENGTH - 1)}…`,
  );
});

test('a source URL must be http or https', () => {
  expect(feedSourceSchema.safeParse({ ...source, url: 'ftp://kite.example' }).success).toBe(false);
});
