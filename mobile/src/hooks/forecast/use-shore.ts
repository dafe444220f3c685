import { useQuery } from '@tanstack/react-query';

import type { Shore } from '@/domain/shore/shore';
import type { Position } from '@/domain/spot';
import { useRuntime } from '@/hooks/runtime-provider';
import { createShoreQueryOptions } from '@/queries/shore';

/** Returns the shore at `position` without storing it, or undefined without a position. */
export function useShore(position: Position | null): Shore | 'loading' | 'failed' | undefined {
  const { data, isError } = useQuery(createShoreQueryOptions(useRuntime(), position));
  if (!position) return undefined;
  return data ?? (isError ? 'failed' : 'loading');
}
