import { useState } from 'react';

import type { SpotForecast } from '@/domain/forecast/forecast';
import { listForecastDays } from '@/domain/forecast/forecast-days';
import { listDayOutlooks } from '@/domain/planner/day-outlook';
import type { PlannerRow } from '@/domain/planner/planner';
import type { Spot } from '@/domain/spot';
import { useLandForecast } from '@/hooks/forecast/use-land-forecast';
import { useModelComparisons } from '@/hooks/forecast/use-model-comparisons';
import { useSpotState } from '@/hooks/forecast/use-spot-states';
import { useSpotTide } from '@/hooks/forecast/use-spot-tide';
import { useRefreshReports } from '@/hooks/reports/use-report-feed';
import { useRuntime } from '@/hooks/runtime-provider';
import { useNow, useQuarterHour } from '@/hooks/use-now';
import { listBeaconResources } from '@/queries/beacons';
import { loadResources } from '@/queries/load-resources';
import type { ModelComparison } from '@/queries/model-comparison';
import { selectPlannerRow } from '@/queries/planner-rows';
import { useSpotActivities } from '@/stores/activities';
import { useForecastSelection } from '@/stores/forecast-selection';
import { useSetting } from '@/stores/settings';

import type { ForecastOverview } from './forecast-view';

export type ForecastData = ReturnType<typeof useForecastData>;

/** Loads everything on the Forecast page that does not depend on the selected day. */
export function useForecastData(spot: Spot) {
  const runtime = useRuntime();
  const now = useNow();
  const defaultModel = useSetting('defaultModel');
  const model = useForecastSelection((selection) => selection.model) ?? defaultModel;
  const activityId = useForecastSelection((selection) => selection.activityId);
  const result = useSpotState(spot, model);
  const { forecast, conditions } = result;
  const land = useLandForecast(result);
  const models = useModelComparisons(forecast ? [spot] : []);
  const comparison = models.comparisons.get(spot.id);
  const { tide, refresh: refreshTide } = useSpotTide(spot, forecast);
  const refreshReports = useRefreshReports();
  const activities = useSpotActivities(spot);
  const activity = activities.find(({ id }) => id === activityId) ?? activities[0];
  const [explainedTime, setExplainedTime] = useState<number | null>(null);
  const overview = useOverview({
    spot,
    conditions,
    forecast,
    activity,
    tide: tide && typeof tide === 'object' ? tide : undefined,
    plan: activity && selectPlannerRow(runtime, result, activity, now).plan,
    comparison,
    setExplainedTime,
  });

  return {
    model,
    activities,
    activity,
    result,
    land,
    comparison,
    tide,
    overview,
    explainedTime,
    closeExplanation: () => setExplainedTime(null),
    refreshModels: models.refresh,
    /** Also loads the forecast, which holds the model's sea level. */
    refreshTide: () => Promise.all([refreshTide(), result.refresh()]),
    refreshAll: () =>
      Promise.all([
        result.refresh(),
        land.refresh(),
        models.refresh(),
        loadResources(runtime, listBeaconResources(runtime, spot), 'manual'),
        refreshReports(),
      ]),
  };
}

interface OverviewInputs extends Pick<
  ForecastOverview,
  'spot' | 'conditions' | 'activity' | 'tide'
> {
  forecast: SpotForecast | undefined;
  plan: PlannerRow['plan'];
  comparison: ModelComparison | undefined;
  setExplainedTime: (time: number | null) => void;
}

/** A separate hook is memoized on these inputs alone, so a query's status renders no card. */
function useOverview(inputs: OverviewInputs): ForecastOverview | undefined {
  const { spot, conditions, forecast, activity, tide, plan, comparison, setExplainedTime } = inputs;
  const now = useNow();
  const quarterHour = useQuarterHour();
  if (!forecast) return undefined;
  const modelsBySpotId = new Map(
    comparison?.isLoading === false ? [[spot.id, comparison.forecasts]] : [],
  );
  return {
    spot,
    conditions,
    forecast,
    activity,
    tide,
    days: listForecastDays(forecast, quarterHour),
    outlooks:
      activity && plan ? listDayOutlooks({ spot, activity, plan }, { now, modelsBySpotId }) : [],
    explainHour: (hour) => setExplainedTime(activity ? hour.time : null),
  };
}
