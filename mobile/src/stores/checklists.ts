import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { sortChecklistItems, type Checklist, type ChecklistItem } from '@/domain/checklist';

import { checklistCollection } from './collections';
import { upsertRecord } from './upsert-record';

export function useChecklists(): Checklist[] {
  return useStore(checklistCollection.store);
}

/** Unlike `useChecklists`, it does not re-render its caller when an item is toggled. */
export function useChecklistIds(): string[] {
  return useStore(
    checklistCollection.store,
    useShallow((checklists) => checklists.map(({ id }) => id)),
  );
}

/** Re-renders its caller only when the selected value changes, by shallow comparison. */
export function useChecklistValue<Value>(
  checklistId: string,
  select: (checklist: Checklist) => Value,
): Value | undefined {
  return useStore(
    checklistCollection.store,
    useShallow((checklists) => {
      const checklist = checklists.find(({ id }) => id === checklistId);
      return checklist && select(checklist);
    }),
  );
}

export function saveChecklist(checklist: Checklist): void {
  void checklistCollection.update((checklists) => upsertRecord(checklists, checklist));
}

/** Returns the id of the new checklist. */
export function createChecklist(name: string, itemTexts: string[]): string {
  const id = randomUUID();
  const items = itemTexts.map((text, order) => ({ id: randomUUID(), text, done: false, order }));
  saveChecklist({ id, name, items });
  return id;
}

export function deleteChecklist(checklistId: string): void {
  void checklistCollection.update((checklists) =>
    checklists.filter(({ id }) => id !== checklistId),
  );
}

/** `change` receives and returns the items in display order. Unchanged items keep their identity. */
function updateItems(checklistId: string, change: (items: ChecklistItem[]) => ChecklistItem[]) {
  const checklist = checklistCollection.getValue().find(({ id }) => id === checklistId);
  if (!checklist) return;
  const items = change(sortChecklistItems(checklist.items)).map((item, order) =>
    item.order === order ? item : { ...item, order },
  );
  saveChecklist({ ...checklist, items });
}

export function addChecklistItem(checklistId: string, text: string): void {
  updateItems(checklistId, (items) => [
    ...items,
    { id: randomUUID(), text, done: false, order: items.length },
  ]);
}

export function toggleChecklistItem(checklistId: string, itemId: string): void {
  updateItems(checklistId, (items) =>
    items.map((item) => (item.id === itemId ? { ...item, done: !item.done } : item)),
  );
}

export function resetChecklistTicks(checklistId: string): void {
  updateItems(checklistId, (items) =>
    items.map((item) => (item.done ? { ...item, done: false } : item)),
  );
}

/** Moves an item by `offset` rows, negative for up. It stops at either end of the list. */
export function moveChecklistItem(checklistId: string, itemId: string, offset: number): void {
  updateItems(checklistId, (items) => {
    const index = items.findIndex(({ id }) => id === itemId);
    const movedItems = items.splice(index, 1);
    items.splice(Math.max(0, index + offset), 0, ...movedItems);
    return items;
  });
}
