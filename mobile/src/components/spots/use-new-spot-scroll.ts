import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { ViewToken } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';

import type { Spot } from '@/domain/spot';

const SCROLL_INTERVAL_MS = 100;
/** How long the new spot must stay in view, since the cards above it grow as they load. */
const MIN_VIEW_DURATION_MS = 600;

/**
 * Scrolls to the first of the spots that were just added. A virtualized list grows as its rows
 * mount, so it is scrolled to its end until a new spot is in view.
 */
export function useNewSpotScroll<OtherRow>(spots: Spot[]) {
  const listRef = useRef<FlatList<Spot | OtherRow>>(null);
  const isFocused = useIsFocused();
  const [previousSpots, setPreviousSpots] = useState(spots);
  const [newSpotIds, setNewSpotIds] = useState<string[]>([]);
  const [status, setStatus] = useState<'idle' | 'unmeasured' | 'outOfView' | 'inView'>('idle');
  if (spots.length !== previousSpots.length) {
    const previousIds = new Set(previousSpots.map(({ id }) => id));
    const addedIds = spots.map(({ id }) => id).filter((id) => !previousIds.has(id));
    setPreviousSpots(spots);
    setNewSpotIds(addedIds);
    setStatus(addedIds.length > 0 ? 'unmeasured' : 'idle');
  }
  const firstNewSpot = spots.find(({ id }) => id === newSpotIds[0]);

  useEffect(() => {
    if (status === 'idle' || !isFocused || !firstNewSpot) return;
    // scrollToItem needs a measured row, which every row up to a viewable one is.
    const scrollList = () =>
      status === 'unmeasured'
        ? listRef.current?.scrollToEnd({ animated: false })
        : listRef.current?.scrollToItem({ item: firstNewSpot, animated: false });
    const interval = setInterval(scrollList, SCROLL_INTERVAL_MS);
    const timeout =
      status === 'inView' ? setTimeout(() => setStatus('idle'), MIN_VIEW_DURATION_MS) : undefined;
    return () => {
      clearInterval(interval);
      clearTimeout(timeout);
    };
  }, [status, isFocused, firstNewSpot]);

  function handleViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken[] }): void {
    if (status === 'idle') return;
    const viewableIds = viewableItems.map(({ key }) => key).filter((id) => newSpotIds.includes(id));
    if (viewableIds.some((id) => id === firstNewSpot?.id)) setStatus('inView');
    else if (viewableIds.length > 0 || status === 'inView') setStatus('outOfView');
  }

  return { listRef, handleViewableItemsChanged };
}
