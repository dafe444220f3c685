import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

/** Returns an `onLayout` handler that ignores the zero-width layout of a hidden screen. */
export function createVisibleLayoutHandler(
  onVisibleLayout: (layout: LayoutRectangle) => void,
): (event: LayoutChangeEvent) => void {
  return ({ nativeEvent: { layout } }) => {
    if (layout.width > 0) onVisibleLayout(layout);
  };
}
