/** Gives a browser's scroll views the behaviours of a phone's, on which the drag list relies. */
import { FlatList, UIManager } from 'react-native';

function listAncestors(element: Element, root?: Element): Element[] {
  const parent = element.parentElement;
  return !parent || parent === root ? [] : [parent, ...listAncestors(parent, root)];
}

/** Gesture Handler sets `touch-action` on its scroll views; a disabled one hides its overflow. */
function findDisabledScrollView({ target }: Event): Element | undefined {
  if (!(target instanceof Element)) return undefined;
  return listAncestors(target).find(
    (element) =>
      element instanceof HTMLElement &&
      element.style.touchAction === 'auto' &&
      getComputedStyle(element).overflowY === 'hidden',
  );
}

/**
 * A browser reads `touch-action` only when a touch starts. It would scroll a list that was
 * disabled by a long press, and cancel the pointer that the drag follows.
 */
function preventDisabledScroll(event: TouchEvent): void {
  if (findDisabledScrollView(event)) event.preventDefault();
}

/** In a browser, a disabled scroll view's gesture still activates, which cancels the drag's. */
function cancelDisabledScrollGesture(event: PointerEvent): void {
  const { pointerId } = event;
  findDisabledScrollView(event)?.dispatchEvent(
    new PointerEvent('lostpointercapture', { pointerId }),
  );
}

export function emulateNativeScrollViews(): void {
  document.addEventListener('touchmove', preventDisabledScroll, { passive: false });
  document.addEventListener('pointermove', cancelDisabledScrollGesture, { capture: true });

  // Reanimated sends a list's shared-value props through this method, which only a phone has.
  FlatList.prototype.setNativeProps = () => undefined;

  // On a phone, measureLayout ignores scroll offsets. react-native-web subtracts them, so a row
  // that was measured in a scrolled list was dropped at the wrong index.
  const { measureLayout } = UIManager;
  UIManager.measureLayout = (node, relativeNode, onFail, onSuccess) =>
    measureLayout(node, relativeNode, onFail, (left, top, width, height) => {
      // react-native-web passes elements where React Native's types have view tags.
      const ancestors = listAncestors(node as never, relativeNode as never);
      const scrollTop = ancestors.reduce((sum, ancestor) => sum + ancestor.scrollTop, 0);
      onSuccess(left, top + scrollTop, width, height);
    });
}
