import { useEffect, useState } from 'react';

/** Longer than the interval of a double tap. */
const LOCK_DURATION_MS = 400;

/** True for LOCK_DURATION_MS from the render in which `layoutKey` changes. */
export function useTouchLock(layoutKey: number): boolean {
  const [unlockedKey, setUnlockedKey] = useState(layoutKey);
  useEffect(() => {
    if (layoutKey === unlockedKey) return;
    const timeout = setTimeout(() => setUnlockedKey(layoutKey), LOCK_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [layoutKey, unlockedKey]);
  return layoutKey !== unlockedKey;
}
