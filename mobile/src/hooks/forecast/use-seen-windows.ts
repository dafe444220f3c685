import { useEffect, useState } from 'react';
import * as z from 'zod';

import { addSeenWindow, seenWindowSchema, type SeenWindow } from '@/domain/planner/window-change';
import type { GoWindow } from '@/domain/planner/windows';
import { getForecastKeyPrefix } from '@/queries/forecast-resources';

import { useRuntime } from '../runtime-provider';
import type { WindowTarget } from './use-current-window';

const ENTRY_FORMAT = { version: 1, schema: z.array(seenWindowSchema) };

/** Returns the windows that were seen before this mount, and records `fullWindow` as seen. */
export function useSeenWindows(
  { spot, activity, model }: WindowTarget,
  fullWindow: GoWindow | undefined,
): SeenWindow[] {
  const cache = useRuntime().getCache();
  // Each model has its own entry, since a difference between two models is not a change.
  const key = `${getForecastKeyPrefix(spot)}seen:${activity.id}:${model}`;
  const [entry, setEntry] = useState<{ key: string; seenWindows: SeenWindow[] }>();
  const seenWindows = entry?.key === key ? entry.seenWindows : undefined;

  useEffect(() => {
    void cache
      .read({ ...ENTRY_FORMAT, key })
      .then((stored) => setEntry({ key, seenWindows: stored?.value ?? [] }));
  }, [cache, key]);

  useEffect(() => {
    if (!seenWindows || !fullWindow) return;
    const now = Date.now();
    const value = addSeenWindow(seenWindows, fullWindow, now);
    void cache.write({ ...ENTRY_FORMAT, key }, { value, fetchedAt: now });
  }, [cache, key, seenWindows, fullWindow]);

  return seenWindows ?? [];
}
