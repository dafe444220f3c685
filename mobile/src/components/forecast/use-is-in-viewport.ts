import { useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollViewProps } from 'react-native';

/**
 * Tells whether the end of a scroll view's viewport has reached a section, which is a child of a
 * direct child (the parent). It is true until all three have been laid out.
 */
export function useIsInViewport() {
  const [isInViewport, setIsInViewport] = useState(true);
  const metricsRef = useRef({ viewportHeight: Infinity, scrollY: 0, parentY: 0, sectionY: 0 });

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { viewportHeight, scrollY, parentY, sectionY } = metricsRef.current;
    setIsInViewport(parentY + sectionY < scrollY + viewportHeight);
  }

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => updateMetrics({ scrollY: nativeEvent.contentOffset.y }),
    onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
  };
  return {
    isInViewport,
    scrollProps,
    onParentLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      updateMetrics({ parentY: nativeEvent.layout.y }),
    onSectionLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      updateMetrics({ sectionY: nativeEvent.layout.y }),
  };
}
