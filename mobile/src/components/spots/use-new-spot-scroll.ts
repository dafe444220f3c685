import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { ViewToken } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';

import type { Spot } from '@/domain/spot';

const SCROLL_INTERVAL_MS = 100;
/** How long the new spot must stay in view, since the cards above it grow as they load. */
const MIN_VIEW_DURATION_MS = 600;

/**
 * Scrolls to the last of `spots` when it is new. A virtualized list grows as its rows mount, so the
 * scroll repeats until that spot is in view.
 */
export function useNewSpotScroll<Row>(spots: Spot[]) {
  const listRef = useRef<FlatList<Row>>(null);
  const isFocused = useIsFocused();
  const [previousSpots, setPreviousSpots] = useState(spots);
  const lastSpotId = spots.at(-1)?.id;
  const [status, setStatus] = useState<'idle' | 'outOfView' | 'inView'>('idle');
  if (spots.length !== previousSpots.length) {
    const isLastSpotNew = !previousSpots.some(({ id }) => id === lastSpotId);
    setPreviousSpots(spots);
    setStatus(isLastSpotNew ? 'outOfView' : 'idle');
  }

  useEffect(() => {
    if (status === 'idle' || !isFocused) return;
    const scrollToEnd = () => listRef.current?.scrollToEnd({ animated: false });
    const interval = setInterval(scrollToEnd, SCROLL_INTERVAL_MS);
    const timeout =
      status === 'inView' ? setTimeout(() => setStatus('idle'), MIN_VIEW_DURATION_MS) : undefined;
    return () => {
      clearInterval(interval);
      clearTimeout(timeout);
    };
  }, [status, isFocused]);

  function handleViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken[] }): void {
    if (status === 'idle') return;
    setStatus(viewableItems.some(({ key }) => key === lastSpotId) ? 'inView' : 'outOfView');
  }

  return { listRef, handleViewableItemsChanged };
}
