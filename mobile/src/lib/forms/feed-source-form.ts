import type { TFunction } from 'i18next';
import * as z from 'zod';

import { MAX_FEED_TITLE_LENGTH, MAX_FEED_URL_LENGTH } from '@/domain/news/feed-source';
import { createTextFieldSchema } from '@/domain/text';

export function createAddSourceFormSchema(t: TFunction) {
  const textSchema = createTextFieldSchema(MAX_FEED_URL_LENGTH, t('news.add.addressTooLong'));
  return z.object({ address: textSchema.min(1, t('news.add.addressEmpty')) });
}

export function createEditSourceFormSchema(t: TFunction) {
  const limit = MAX_FEED_TITLE_LENGTH;
  const textSchema = createTextFieldSchema(limit, t('news.edit.nameTooLong', { limit }));
  return z.object({ title: textSchema.min(1, t('news.edit.nameEmpty')) });
}
