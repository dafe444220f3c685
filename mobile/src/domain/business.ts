import * as z from 'zod';

import { positionSchema } from './spot';
import { createTextSchema } from './text';

export const MAX_BUSINESS_COUNT = 200;
export const MAX_BUSINESS_NAME_LENGTH = 60;
export const MAX_BUSINESS_NOTE_LENGTH = 500;

/** In display order. */
export const BUSINESS_CATEGORIES = ['schools', 'rental', 'shops', 'repairs', 'food'] as const;
export type BusinessCategory = (typeof BUSINESS_CATEGORIES)[number];

export const businessSchema = positionSchema.extend({
  id: z.string().min(1),
  name: createTextSchema(MAX_BUSINESS_NAME_LENGTH).min(1),
  category: z.enum(BUSINESS_CATEGORIES),
  note: createTextSchema(MAX_BUSINESS_NOTE_LENGTH),
});
export type Business = z.infer<typeof businessSchema>;
