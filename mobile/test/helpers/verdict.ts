import type { Activity } from '@/domain/activity';
import type { ForecastHour } from '@/domain/forecast/forecast';
import type { Exposure } from '@/domain/shore/shore';
import type { SpotConditions } from '@/domain/verdict/spot-conditions';
import { computeVerdict } from '@/domain/verdict/verdict';

import { buildActivity, buildConditions, buildHour } from './builders';

export const ENCLOSED_WATER: Exposure = { orientationDeg: null, facingsDeg: [], offshoreArcs: [] };

/** Judges a Go hour for kitesurf at a west-facing beach, with these differences. */
export function getLevel(
  hour: Partial<ForecastHour>,
  activity: Partial<Activity> = {},
  conditions: Partial<SpotConditions> = {},
) {
  return computeVerdict(buildHour(hour), buildActivity(activity), buildConditions(conditions))
    .level;
}
