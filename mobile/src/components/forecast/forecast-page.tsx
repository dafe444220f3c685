import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { BeaconsCard } from '@/components/beacons/beacons-card';
import { RiderReportsCard } from '@/components/community/rider-reports-card';
import { LogSessionButton } from '@/components/session-form/log-session-button';
import { screenStyles } from '@/components/ui/screen';
import { VerdictSheet } from '@/components/verdict/verdict-sheet';
import type { Spot } from '@/domain/spot';
import { useDayOutlooks } from '@/hooks/forecast/use-day-outlooks';
import { useLandForecast } from '@/hooks/forecast/use-land-forecast';
import { useModelComparisons } from '@/hooks/forecast/use-model-comparisons';
import { useSpotState } from '@/hooks/forecast/use-spot-states';
import { useSpotTide } from '@/hooks/forecast/use-spot-tide';
import { useRefreshReports } from '@/hooks/reports/use-report-feed';
import { useRuntime } from '@/hooks/runtime-provider';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { listBeaconResources } from '@/queries/beacons';
import { loadResources } from '@/queries/load-resources';
import { useSpotActivities } from '@/stores/activities';
import { useForecastSelection } from '@/stores/forecast-selection';
import { useSetting } from '@/stores/settings';

import { ActivityBar } from './activity-bar';
import { DataCredits } from './data-credits';
import { DayStrip } from './day-strip';
import { ForecastNotices } from './forecast-notices';
import { ForecastPlaceholder } from './forecast-placeholder';
import type { ForecastView } from './forecast-view';
import { HourTable } from './hour-table';
import { ModelsCard } from './models-card';
import { ShoreHeader } from './shore-header';
import { ThermalCard } from './thermal-card';
import { TimelineCard } from './timeline/timeline-card';
import { useSelectedDay } from './use-selected-day';

const DAY_STRIP_INDEX = 1;

export function ForecastPage({ spot }: { spot: Spot }) {
  const selection = useForecastSelection();
  const defaultModel = useSetting('defaultModel');
  const model = selection.model ?? defaultModel;
  const runtime = useRuntime();
  const result = useSpotState(spot, model);
  const { forecast, conditions } = result;
  const land = useLandForecast(result);
  const models = useModelComparisons(forecast ? [spot] : []);
  const { tide, refresh: refreshTide } = useSpotTide(spot, forecast);
  const refreshReports = useRefreshReports();
  const refreshControlProps = useRefreshControl(() =>
    Promise.all([
      result.refresh(),
      land.refresh(),
      models.refresh(),
      loadResources(runtime, listBeaconResources(runtime, spot), 'manual'),
      refreshReports(),
    ]),
  );
  const activities = useSpotActivities(spot);
  const activity = activities.find(({ id }) => id === selection.activityId) ?? activities[0];
  const [plan] = useDayOutlooks(result, activity ? [activity] : [], models.modelsBySpotId);
  const { days, dayIndex } = useSelectedDay(forecast);
  const [explainedTime, setExplainedTime] = useState<number | null>(null);

  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? runtime.services.forecast.prioritizePosition(spot) : undefined),
    [runtime, isFocused, spot],
  );

  const day = days[dayIndex];
  const view: ForecastView | undefined = forecast &&
    day && {
      spot,
      conditions,
      forecast,
      activity,
      days,
      outlooks: plan?.days ?? [],
      dayIndex,
      day,
      tide: tide && typeof tide === 'object' ? tide : undefined,
      explainHour: (hour) => setExplainedTime(activity ? hour.time : null),
    };
  const explainedHour = day?.hours.find((hour) => hour.time === explainedTime);

  return (
    <>
      <ScrollView
        testID="forecast-page"
        stickyHeaderIndices={[DAY_STRIP_INDEX]}
        refreshControl={<RefreshControl {...refreshControlProps} />}
      >
        <View>
          <ShoreHeader spot={spot} view={view} />
          <ActivityBar activities={activities} activityId={activity?.id} model={model} />
          {view && <ForecastNotices view={view} result={result} />}
        </View>
        <View>{view && <DayStrip view={view} land={land.entry?.value} />}</View>
        <View style={[screenStyles.content, view && styles.cards]}>
          {view ? (
            <>
              <TimelineCard
                view={view}
                tideResult={tide}
                hasRefreshFailed={result.hasRefreshFailed}
                onRetry={() => Promise.all([refreshTide(), result.refresh()])}
              />
              <HourTable view={view} />
              <ThermalCard view={view} land={land} />
              <ModelsCard
                view={view}
                models={models.comparisons.get(spot.id)!}
                onRetry={models.refresh}
              />
            </>
          ) : (
            <ForecastPlaceholder isLoading={result.status === 'loading'} onRetry={result.refresh} />
          )}
          <BeaconsCard position={spot} forecast={forecast} />
          <RiderReportsCard spot={spot} />
          <LogSessionButton spotId={spot.id} activityId={activity?.id} />
          {view && <DataCredits />}
        </View>
      </ScrollView>
      {forecast && activity && explainedHour && (
        <VerdictSheet
          spot={spot}
          conditions={conditions}
          forecast={forecast}
          hour={explainedHour}
          activity={activity}
          onClose={() => setExplainedTime(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { paddingTop: 0 },
});
