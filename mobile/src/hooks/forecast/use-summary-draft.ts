import { useTranslation } from 'react-i18next';

import { buildDayFacts } from '@/domain/planner/day-facts';
import { getExtent } from '@/domain/extent';
import type { Spot } from '@/domain/spot';
import { createSummaryDraft, type SummaryDraft } from '@/lib/summary/draft';
import { createSpeechFormatter } from '@/lib/summary/speech-formatter';
import { useActivities } from '@/stores/activities';
import { useSetting } from '@/stores/settings';

import { getLoadStatus, selectPlannerRows } from './select-planner-rows';
import { useFormatter } from '../use-formatter';
import { useSpotForecasts } from './use-spot-forecasts';

/** Loads the forecasts of `spots`. `createDraft` summarises them at the time of the call. */
export function useSummaryDraft(spots: Spot[]) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const activities = useActivities();
  const results = useSpotForecasts(spots, useSetting('defaultModel'));

  function createDraft(): SummaryDraft {
    const now = Date.now();
    const rows = activities.flatMap((activity) => selectPlannerRows(spots, results, activity, now));
    const fetchedAt = getExtent(results.map(({ forecast }) => forecast?.fetchedAt ?? null)).min;
    return createSummaryDraft(
      buildDayFacts(spots, rows, now),
      fetchedAt,
      createSpeechFormatter(t, formatter, now),
    );
  }

  return { createDraft, isLoading: results.some((result) => getLoadStatus(result) === 'loading') };
}
