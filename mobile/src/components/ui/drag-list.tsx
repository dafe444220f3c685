import { impactAsync } from 'expo-haptics';
import { useRef, type Ref } from 'react';
import DraggableFlatList, { type DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

type DragListProps<Item> = DraggableFlatListProps<Item> & { ref?: Ref<FlatList<Item>> };

/** A list whose rows are reordered by a long press and a drag. */
export function DragList<Item>({
  onDragBegin,
  onScrollOffsetChange,
  ...props
}: DragListProps<Item>) {
  const scrollOffsetRef = useRef(0);
  const outerScrollOffset = useSharedValue(0);

  // In a drag's first frame, the library counts all scrolling since the previous drag as part of
  // this one, and so scrolls the list by a step. An opposite outer offset cancels that distance.
  function handleDragBegin(index: number): void {
    outerScrollOffset.set(-scrollOffsetRef.current);
    void impactAsync();
    onDragBegin?.(index);
  }

  function handleScrollOffsetChange(offset: number): void {
    scrollOffsetRef.current = offset;
    onScrollOffsetChange?.(offset);
  }

  return (
    <DraggableFlatList
      {...props}
      outerScrollOffset={outerScrollOffset}
      onDragBegin={handleDragBegin}
      onScrollOffsetChange={handleScrollOffsetChange}
    />
  );
}
