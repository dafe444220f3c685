import { useTranslation } from 'react-i18next';

import { getExtent } from '@/domain/extent';
import { buildDayFacts } from '@/domain/planner/day-facts';
import { listWindows, pickComparedSpots } from '@/domain/planner/planner';
import { rankWindows } from '@/domain/planner/ranking';
import type { Spot } from '@/domain/spot';
import { createSummaryDraft, type SummaryDraft } from '@/lib/summary/draft';
import { createSpeechFormatter } from '@/lib/summary/speech-formatter';
import { isSpotLoading, selectPlannerRows } from '@/queries/planner-rows';
import { useActivities } from '@/stores/activities';
import { useGear } from '@/stores/gear';
import { useSetting } from '@/stores/settings';

import { useRuntime } from '../runtime-provider';
import { useFormatter } from '../use-formatter';
import { useBudgetedModels } from './use-budgeted-models';
import { useModelComparisons } from './use-model-comparisons';
import { usePlanOptions } from './use-plan-options';
import { useSpotStates } from './use-spot-states';

/**
 * Loads the spots that are not paused, and the compared models of those whose windows can lead the
 * summary. `createDraft` summarises them at the time of its call.
 */
export function useSummaryDraft(allSpots: Spot[]) {
  const spots = allSpots.filter(({ isPaused }) => !isPaused);
  const { t } = useTranslation();
  const formatter = useFormatter();
  const activities = useActivities();
  const runtime = useRuntime();
  const { states } = useSpotStates(spots, useSetting('defaultModel'));
  const gear = useGear();
  const options = usePlanOptions();
  const areSpotsLoading = states.some(isSpotLoading);
  const candidates = rankWindows(
    listWindows(selectPlannerRows(runtime, states, activities, options.now), options),
  ).sort((first, second) => first.dayIndex - second.dayIndex);
  const models = useBudgetedModels(pickComparedSpots(candidates, spots.length), areSpotsLoading);
  const { modelsBySpotId } = useModelComparisons(spots, { isPassive: true });

  function createDraft(): SummaryDraft {
    const now = Date.now();
    const rows = selectPlannerRows(runtime, states, activities, now);
    const fetchedAt = getExtent(states.map(({ forecast }) => forecast?.fetchedAt ?? null)).min;
    return createSummaryDraft(
      buildDayFacts(spots, rows, gear, { ...options, now, modelsBySpotId }),
      fetchedAt,
      createSpeechFormatter(t, formatter, now),
    );
  }

  return { createDraft, isLoading: areSpotsLoading || models.isLoading };
}
