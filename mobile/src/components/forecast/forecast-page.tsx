import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { BeaconsCard } from '@/components/beacons/beacons-card';
import { RiderReportsCard } from '@/components/community/rider-reports-card';
import { LogSessionButton } from '@/components/session-form/log-session-button';
import { screenStyles } from '@/components/ui/screen';
import { VerdictSheet } from '@/components/verdict/verdict-sheet';
import type { Spot } from '@/domain/spot';
import { useRuntime } from '@/hooks/runtime-provider';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import { ActivityBar } from './activity-bar';
import { DataCredits } from './data-credits';
import { DayDetails } from './day-details';
import { DayStrip } from './day-strip';
import { ForecastNotices } from './forecast-notices';
import { ForecastPlaceholder } from './forecast-placeholder';
import { ShoreHeader } from './shore-header';
import { TimelineCard } from './timeline/timeline-card';
import { useForecastData, type ForecastData } from './use-forecast-data';
import { useIsInViewport } from './use-is-in-viewport';
import { useSelectedDay } from './use-selected-day';

const DAY_STRIP_INDEX = 1;

export function ForecastPage({ spot }: { spot: Spot }) {
  const { services } = useRuntime();
  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? services.forecast.prioritizePosition(spot) : undefined),
    [services, isFocused, spot],
  );
  return <ForecastContent spot={spot} data={useForecastData(spot)} />;
}

/** Subscribes to the selected day, so that a change of day runs no query hook. */
function ForecastContent({ spot, data }: { spot: Spot; data: ForecastData }) {
  const { model, activities, activity, result, land, overview } = data;
  const { forecast, conditions } = result;
  const view = useSelectedDay(overview);
  const refreshControlProps = useRefreshControl(data.refreshAll);
  const { isInViewport, scrollProps, onParentLayout, onSectionLayout } = useIsInViewport();
  const explainedHour = view?.day.hours.find((hour) => hour.time === data.explainedTime);

  return (
    <>
      <ScrollView
        testID="forecast-page"
        stickyHeaderIndices={[DAY_STRIP_INDEX]}
        refreshControl={<RefreshControl {...refreshControlProps} />}
        {...scrollProps}
      >
        <View>
          <ShoreHeader spot={spot} view={view} />
          <ActivityBar activities={activities} activityId={activity?.id} model={model} />
          {overview && <ForecastNotices overview={overview} result={result} />}
        </View>
        <View>
          {overview && view && (
            <DayStrip overview={overview} dayIndex={view.dayIndex} land={land.entry?.value} />
          )}
        </View>
        <View style={[screenStyles.content, view && styles.cards]} onLayout={onParentLayout}>
          {view ? (
            <>
              <TimelineCard
                view={view}
                tideResult={data.tide}
                hasRefreshFailed={result.hasRefreshFailed}
                onRetry={data.refreshTide}
              />
              <DayDetails
                view={view}
                data={data}
                isInViewport={isInViewport}
                onLayout={onSectionLayout}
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
          onClose={data.closeExplanation}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { paddingTop: 0 },
});
