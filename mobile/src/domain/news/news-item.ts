import * as z from 'zod';

export const ITEMS_PER_FEED_LIMIT = 100;

/** In UTF-16 code units. These limits and ITEMS_PER_FEED_LIMIT bound the size of a cached feed. */
export const NEWS_LENGTH_LIMITS = { id: 500, title: 300, link: 2000, summary: 300 };

export const newsItemSchema = z.object({
  /** Unique within its feed only. */
  id: z.string().min(1).max(NEWS_LENGTH_LIMITS.id),
  /** Plain text. Null for a post that has only a summary. */
  title: z.string().max(NEWS_LENGTH_LIMITS.title).nullable(),
  /** An absolute http or https URL. */
  link: z
    .string()
    .max(NEWS_LENGTH_LIMITS.link)
    .regex(/^https?:\/\//)
    .nullable(),
  /** Epoch milliseconds. */
  publishedAt: z.number().nullable(),
  /** Plain text. */
  summary: z.string().max(NEWS_LENGTH_LIMITS.summary).nullable(),
});

export type NewsItem = z.infer<typeof newsItemSchema>;
