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
import { DayCards } from './day-cards';
import { DayStrip } from './day-strip';
import { ForecastNotices } from './forecast-notices';
import { ForecastPlaceholder } from './forecast-placeholder';
import { ShoreHeader } from './shore-header';
import { useForecastData } from './use-forecast-data';
import { useIsInViewport } from './use-is-in-viewport';

const DAY_STRIP_INDEX = 1;

/** The parts that show the selected day subscribe to it, so that changing it runs no query hook. */
export function ForecastPage({ spot }: { spot: Spot }) {
  const { services } = useRuntime();
  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? services.forecast.prioritizePosition(spot) : undefined),
    [services, isFocused, spot],
  );
  const data = useForecastData(spot);
  const { model, activities, activity, result, land, overview } = data;
  const { forecast, conditions } = result;
  const refreshControlProps = useRefreshControl(data.refreshAll);
  const { isInViewport, scrollProps, onParentLayout, onSectionLayout } = useIsInViewport();
  const explainedHour = forecast?.hours.find((hour) => hour.time === data.explainedTime);

  return (
    <>
      <ScrollView
        testID="forecast-page"
        stickyHeaderIndices={[DAY_STRIP_INDEX]}
        refreshControl={<RefreshControl {...refreshControlProps} />}
        {...scrollProps}
      >
        <View>
          <ShoreHeader spot={spot} overview={overview} />
          <ActivityBar activities={activities} activityId={activity?.id} model={model} />
          {overview && <ForecastNotices overview={overview} result={result} />}
        </View>
        <View>{overview && <DayStrip overview={overview} land={land.entry?.value} />}</View>
        <View style={[screenStyles.content, overview && styles.cards]} onLayout={onParentLayout}>
          {overview ? (
            <DayCards
              overview={overview}
              data={data}
              areDetailsInViewport={isInViewport}
              onDetailsLayout={onSectionLayout}
            />
          ) : (
            <ForecastPlaceholder isLoading={result.status === 'loading'} onRetry={result.refresh} />
          )}
          <BeaconsCard position={spot} forecast={forecast} />
          <RiderReportsCard spot={spot} />
          <LogSessionButton spotId={spot.id} activityId={activity?.id} />
          {overview && <DataCredits />}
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
