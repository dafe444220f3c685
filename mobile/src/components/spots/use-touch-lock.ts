import { useEffect, useState } from 'react';

import { DOUBLE_TAP_MS } from '@/domain/time';

/** True for DOUBLE_TAP_MS from the render in which `layoutKey` changes. */
export function useTouchLock(layoutKey: number): boolean {
  const [unlockedKey, setUnlockedKey] = useState(layoutKey);
  useEffect(() => {
    if (layoutKey === unlockedKey) return;
    const timeout = setTimeout(() => setUnlockedKey(layoutKey), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, [layoutKey, unlockedKey]);
  return layoutKey !== unlockedKey;
}
