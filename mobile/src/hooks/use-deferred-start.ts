import { useDeferredValue, useState } from 'react';

/** Turns true in a background render after `isReady` first is, and then stays true. */
export function useDeferredStart(isReady: boolean): boolean {
  const [hasBeenReady, setHasBeenReady] = useState(isReady);
  if (isReady && !hasBeenReady) setHasBeenReady(true);
  return useDeferredValue(hasBeenReady, false);
}
