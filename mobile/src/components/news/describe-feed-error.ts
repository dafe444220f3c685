import type { TFunction } from 'i18next';

import { FeedError } from '@/services/feed-reader';

/** Returns the cause of `error` as a sentence for the rider. */
export function describeFeedError(t: TFunction, error: unknown): string {
  if (!(error instanceof FeedError)) return t('news.errors.unreachable');
  if (error.status === 404 || error.status === 410) return t('news.errors.notFound');
  return t(`news.errors.${error.reason}`, { status: error.status });
}
