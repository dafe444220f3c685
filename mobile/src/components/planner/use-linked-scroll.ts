import { useEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

/** For this long after a view scrolls, the others' scroll events are effects of following it. */
const LEADER_TIMEOUT_MS = 250;

export type ScrollGroup = ReturnType<typeof createScrollGroup>;

/** Gives several horizontal scroll views one offset. */
export function createScrollGroup() {
  const views = new Set<ScrollView>();
  let leader: { view: ScrollView; time: number } | undefined;
  let offsetX = 0;
  const alignView = (view: ScrollView) => view.scrollTo({ x: offsetX, animated: false });

  return {
    alignView,
    /** Returns the function that removes `view`. */
    addView(view: ScrollView): () => void {
      views.add(view);
      return () => views.delete(view);
    },
    reportScroll(view: ScrollView, x: number): void {
      const time = performance.now();
      const isFollower = leader && leader.view !== view && time - leader.time < LEADER_TIMEOUT_MS;
      if (isFollower || x === offsetX) return;
      leader = { view, time };
      offsetX = x;
      for (const other of views) if (other !== view) alignView(other);
    },
  };
}

/** Returns the props of a ScrollView that moves with the other views of `group`. */
export function useLinkedScroll(group: ScrollGroup) {
  const ref = useRef<ScrollView>(null);
  useEffect(() => (ref.current ? group.addView(ref.current) : undefined), [group]);
  const props: ScrollViewProps = {
    scrollEventThrottle: 16,
    onContentSizeChange: () => ref.current && group.alignView(ref.current),
    onScroll: ({ nativeEvent }) =>
      ref.current && group.reportScroll(ref.current, nativeEvent.contentOffset.x),
  };
  return { ...props, ref };
}
