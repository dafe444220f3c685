import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { FlatList } from 'react-native-gesture-handler';

/** The list's height counts as final once it has not changed for this long. */
const LAYOUT_TIMEOUT_MS = 600;

/**
 * Scrolls to the end of the list, where a new spot is, when `spotCount` grows by one. A virtualized
 * list grows as its rows mount, so the scroll repeats on each change of the content's size.
 */
export function useNewSpotScroll<Row>(spotCount: number) {
  const listRef = useRef<FlatList<Row>>(null);
  const isFocused = useIsFocused();
  const [previousCount, setPreviousCount] = useState(spotCount);
  // Null while no scroll is pending.
  const [contentHeight, setContentHeight] = useState<number | null>(null);
  if (spotCount !== previousCount) {
    setPreviousCount(spotCount);
    setContentHeight(spotCount === previousCount + 1 ? 0 : null);
  }

  useEffect(() => {
    if (contentHeight === null || !isFocused) return;
    listRef.current?.scrollToEnd({ animated: false });
    const timeout = setTimeout(() => setContentHeight(null), LAYOUT_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [contentHeight, isFocused]);

  function handleContentSizeChange(_width: number, height: number): void {
    if (contentHeight !== null) setContentHeight(height);
  }

  return { listRef, handleContentSizeChange };
}
