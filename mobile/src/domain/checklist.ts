import * as z from 'zod';

import { createTextSchema } from './text';

/** At all four limits the stored value stays under the 2 MB that Android can read. */
export const MAX_CHECKLIST_COUNT = 30;
export const MAX_CHECKLIST_ITEM_COUNT = 100;
export const MAX_CHECKLIST_NAME_LENGTH = 40;
export const MAX_CHECKLIST_ITEM_LENGTH = 80;

const checklistItemSchema = z.object({
  id: z.string().min(1),
  text: createTextSchema(MAX_CHECKLIST_ITEM_LENGTH).min(1),
  done: z.boolean(),
  /** Sort key within the checklist. */
  order: z.int(),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const checklistSchema = z.object({
  id: z.string().min(1),
  name: createTextSchema(MAX_CHECKLIST_NAME_LENGTH).min(1),
  items: z.array(checklistItemSchema).min(1).max(MAX_CHECKLIST_ITEM_COUNT),
});
export type Checklist = z.infer<typeof checklistSchema>;

export function sortChecklistItems(items: readonly ChecklistItem[]): ChecklistItem[] {
  return [...items].sort((a, b) => a.order - b.order);
}

export function countDoneItems(items: readonly ChecklistItem[]): number {
  return items.filter((item) => item.done).length;
}
