import type { NewsItem } from '@/domain/news/news-item';
import { HOUR_MS } from '@/domain/time';

import { TEST_NOW } from './builders';

/** Builds an item published `ageHours` before TEST_NOW, or an undated one for null. */
export function buildNewsItem(
  title: string,
  ageHours: number | null,
  overrides: Partial<NewsItem> = {},
): NewsItem {
  return {
    id: title,
    title,
    link: `https://kite.example/${encodeURIComponent(title)}`,
    publishedAt: ageHours === null ? null : TEST_NOW - ageHours * HOUR_MS,
    summary: null,
    ...overrides,
  };
}
