import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';

import { Card } from '@/components/ui/card';
import { DragList } from '@/components/ui/drag-list';
import { MAX_CHECKLIST_ITEM_COUNT, sortChecklistItems } from '@/domain/checklist';
import { addChecklistItem, moveChecklistItem, useChecklistValue } from '@/stores/checklists';

import { ItemRow } from './item-row';
import { NewItemField } from './new-item-field';

/** In points. A shorter swipe is handled by the scroll view or the back gesture. */
const DRAG_ACTIVATION_DISTANCE = 10;

/**
 * The rows scroll inside the card, so the field below them stays above the keyboard.
 * The list's data is only ids: each row subscribes to its own item.
 */
export function ItemsCard({ checklistId }: { checklistId: string }) {
  const listRef = useRef<FlatList<string>>(null);
  const hasAddedItemRef = useRef(false);
  const itemIds =
    useChecklistValue(checklistId, ({ items }) => sortChecklistItems(items).map(({ id }) => id)) ??
    [];

  function addItem(text: string): void {
    hasAddedItemRef.current = true;
    addChecklistItem(checklistId, text);
  }

  function scrollToAddedItem(_width: number, contentHeight: number): void {
    if (hasAddedItemRef.current) listRef.current?.scrollToOffset({ offset: contentHeight });
    hasAddedItemRef.current = false;
  }

  return (
    <Card style={styles.card}>
      <DragList
        ref={listRef}
        data={itemIds}
        keyExtractor={(itemId) => itemId}
        renderItem={({ item, drag, isActive }) => (
          <ItemRow
            checklistId={checklistId}
            itemId={item}
            isDragged={isActive}
            onDragStart={drag}
          />
        )}
        onDragEnd={({ from, to }) => moveChecklistItem(checklistId, itemIds[from]!, to - from)}
        onContentSizeChange={scrollToAddedItem}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.list}
      />
      <NewItemField isAtItemLimit={itemIds.length >= MAX_CHECKLIST_ITEM_COUNT} onAdd={addItem} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: 0, padding: 0, overflow: 'hidden' },
  list: { flexShrink: 1 },
});
