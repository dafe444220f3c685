import type { PlanOptions } from '@/domain/planner/planner';
import { useSetting } from '@/stores/settings';

import { useNow } from '../use-now';

/** Returns the options of the planner and the next session, before any compared model. */
export function usePlanOptions(): PlanOptions {
  return { now: useNow(), freeHours: useSetting('freeHours') };
}
