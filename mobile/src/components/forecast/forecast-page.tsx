import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { BeaconsCard } from '@/components/beacons/beacons-card';
import { RiderReportsCard } from '@/components/community/rider-reports-card';
import { LogSessionButton } from '@/components/session-form/log-session-button';
import { screenStyles } from '@/components/ui/screen';
import { VerdictSheet } from '@/components/verdict/verdict-sheet';
import { SPACING } from '@/constants/theme';
import { listForecastDays } from '@/domain/forecast/forecast-days';
import type { Spot } from '@/domain/spot';
import { useRefreshReports } from '@/hooks/reports/reports-query';
import { useRefreshBeacons } from '@/hooks/forecast/use-nearby-beacons';
import { useLandForecast } from '@/hooks/forecast/use-land-forecast';
import { useModelForecasts } from '@/hooks/forecast/use-model-forecasts';
import { HOUR_BOUNDARY_RESOLUTION_MS, useNow } from '@/hooks/use-now';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { useSpotForecast } from '@/hooks/forecast/use-spot-forecast';
import { useSpotActivities } from '@/stores/activities';
import { useForecastSelection } from '@/stores/forecast-selection';
import { useSetting } from '@/stores/settings';

import { ActivityBar } from './activity-bar';
import { CurrentConditions } from './current-conditions';
import { DataCredits } from './data-credits';
import { DayStrip } from './day-strip';
import { DayWarnings } from './day-warnings';
import { ForecastNotices } from './forecast-notices';
import { ForecastPlaceholder } from './forecast-placeholder';
import type { ForecastView } from './forecast-view';
import { HourTable } from './hour-table';
import { ModelsCard } from './models-card';
import { ThermalCard } from './thermal-card';
import { TideCard } from './tide-card';
import { WindCard } from './wind-card';

const DAY_STRIP_INDEX = 1;

export function ForecastPage({ spot }: { spot: Spot }) {
  const selection = useForecastSelection();
  const defaultModel = useSetting('defaultModel');
  const model = selection.model ?? defaultModel;
  const result = useSpotForecast(spot, model, { isOnScreen: useIsFocused() });
  const refreshBeacons = useRefreshBeacons();
  const land = useLandForecast(spot, model);
  const models = useModelForecasts(spot, model);
  const refreshReports = useRefreshReports();
  const refreshControlProps = useRefreshControl(() =>
    Promise.all([
      result.refresh(),
      land.refresh(),
      models.refresh(),
      refreshBeacons(),
      refreshReports(),
    ]),
  );
  const activities = useSpotActivities(spot);
  const now = useNow(HOUR_BOUNDARY_RESOLUTION_MS);
  const [explainedTime, setExplainedTime] = useState<number | null>(null);

  const { forecast } = result;
  const activity = activities.find(({ id }) => id === selection.activityId) ?? activities[0];
  const days = forecast ? listForecastDays(forecast, now) : [];
  const day = days.find(({ end }) => (selection.dayTime ?? now) < end) ?? days[0];
  const view: ForecastView | undefined = forecast &&
    day && {
      spot,
      forecast,
      model,
      activity,
      day,
      explainHour: (hour) => setExplainedTime(hour.time),
    };
  const explainedHour = day?.hours.find((hour) => hour.time === explainedTime);

  return (
    <>
      <ScrollView
        stickyHeaderIndices={[DAY_STRIP_INDEX]}
        refreshControl={<RefreshControl {...refreshControlProps} />}
      >
        <View>
          <CurrentConditions spot={spot} result={result} model={model} />
          {view && <ForecastNotices view={view} result={result} />}
          {view && <ActivityBar view={view} activities={activities} />}
        </View>
        <View>{view && <DayStrip view={view} days={days} land={land.series} />}</View>
        <View style={[screenStyles.content, view && styles.cards]}>
          {view ? (
            <>
              <DayWarnings view={view} />
              <WindCard view={view} />
              <HourTable view={view} />
              <TideCard view={view} onRetry={result.refresh} />
              <ThermalCard view={view} land={land} />
              <ModelsCard view={view} models={models} />
            </>
          ) : (
            <ForecastPlaceholder result={result} />
          )}
          <BeaconsCard position={spot} forecast={forecast} />
          <RiderReportsCard spotId={spot.id} />
          <LogSessionButton spotId={spot.id} activityId={activity?.id} />
          {view && <DataCredits />}
        </View>
      </ScrollView>
      {forecast && activity && explainedHour && (
        <VerdictSheet
          spot={spot}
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
  cards: { paddingTop: SPACING.xs },
});
