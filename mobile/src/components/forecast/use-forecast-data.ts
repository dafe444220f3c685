import { useState } from 'react';

import type { ForecastHour, ForecastModel } from '@/domain/forecast/forecast';
import { listForecastDays } from '@/domain/forecast/forecast-days';
import { listDayOutlooks } from '@/domain/planner/day-outlook';
import type { Spot } from '@/domain/spot';
import type { TideResult } from '@/domain/tides/tide';
import { useLandForecast } from '@/hooks/forecast/use-land-forecast';
import { useModelComparisons } from '@/hooks/forecast/use-model-comparisons';
import { useSpotState, type SpotResult } from '@/hooks/forecast/use-spot-states';
import { useSpotTide } from '@/hooks/forecast/use-spot-tide';
import { useRefreshReports } from '@/hooks/reports/use-report-feed';
import { useRuntime } from '@/hooks/runtime-provider';
import { useNow, useQuarterHour } from '@/hooks/use-now';
import { listBeaconResources } from '@/queries/beacons';
import { loadResources } from '@/queries/load-resources';
import { createMemoize } from '@/queries/memoize';
import { selectPlannerRow } from '@/queries/planner-rows';
import { UNREQUESTED_STATE, type ResourceReader } from '@/queries/resource';
import { selectSpotState, type SpotState } from '@/queries/spot-state';
import { selectSpotTide } from '@/queries/tides';
import { useSpotActivities } from '@/stores/activities';
import { useForecastSelection } from '@/stores/forecast-selection';

import type { ForecastOverview } from './forecast-view';
import { useSelectedModel } from './use-selected-model';

export type ForecastData = ReturnType<typeof useForecastData>;

/** The part of the page's data that depends on the model. */
interface ModelData {
  result: SpotResult;
  tide: TideResult;
  overview: ForecastOverview | undefined;
}

/** Returns the data of the selected model, also before the page has rendered with that model. */
export function useModelData(data: ForecastData): ModelData {
  const model = useSelectedModel();
  return model === data.model ? data.modelData : data.readModelData(model);
}

/** Loads everything on the Forecast page that does not depend on the selected day. */
export function useForecastData(spot: Spot, model: ForecastModel) {
  const runtime = useRuntime();
  const now = useNow();
  const quarterHour = useQuarterHour();
  const activityId = useForecastSelection((selection) => selection.activityId);
  const result = useSpotState(spot, model);
  const land = useLandForecast(result);
  const models = useModelComparisons(result.forecast ? [spot] : []);
  const comparison = models.comparisons.get(spot.id);
  const { tide, refresh: refreshTide } = useSpotTide(spot, result.forecast);
  const refreshReports = useRefreshReports();
  const activities = useSpotActivities(spot);
  const activity = activities.find(({ id }) => id === activityId) ?? activities[0];
  const [explainedTime, setExplainedTime] = useState<number | null>(null);
  const [memoize] = useState(createMemoize);

  /** The overview is memoized on its inputs alone, so a query's status renders no card. */
  function selectOverview(state: SpotState, tideResult: TideResult): ForecastOverview | undefined {
    const { forecast, conditions } = state;
    if (!forecast) return undefined;
    const knownTide = tideResult && typeof tideResult === 'object' ? tideResult : undefined;
    const plan = activity && selectPlannerRow(runtime, state, activity, now).plan;
    const inputs = [spot, conditions, activity, knownTide, plan, comparison, now];
    const modelsBySpotId = new Map(
      comparison?.isLoading === false ? [[spot.id, comparison.forecasts]] : [],
    );
    return memoize(forecast, 'overview', inputs, () => ({
      spot,
      conditions,
      forecast,
      activity,
      tide: knownTide,
      days: memoize(forecast, 'days', [quarterHour], () => listForecastDays(forecast, quarterHour)),
      outlooks:
        activity && plan ? listDayOutlooks({ spot, activity, plan }, { now, modelsBySpotId }) : [],
      explainHour: (hour: ForecastHour) => setExplainedTime(activity ? hour.time : null),
    }));
  }

  /** Reads another model from the query cache, where the comparison has usually put it. */
  function readModelData(otherModel: ForecastModel): ModelData {
    const readResource: ResourceReader = ({ key }) =>
      runtime.queryClient.getQueryState([key]) ?? UNREQUESTED_STATE;
    const state = selectSpotState(runtime, readResource, spot, otherModel, now);
    const otherTide = selectSpotTide(runtime, readResource, spot, state.forecast, now);
    return {
      // A missing forecast is requested when the page renders with `otherModel`.
      result: { ...state, status: state.forecast ? 'ready' : 'loading', refresh: result.refresh },
      tide: otherTide,
      overview: selectOverview(state, otherTide),
    };
  }

  return {
    model,
    modelData: { result, tide, overview: selectOverview(result, tide) },
    readModelData: (otherModel: ForecastModel) =>
      memoize(result, otherModel, [activity, now], () => readModelData(otherModel)),
    activities,
    activity,
    land,
    comparison,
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
