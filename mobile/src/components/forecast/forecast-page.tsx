import { useIsFocused } from 'expo-router';
import { useDeferredValue, useEffect } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { BeaconsCard } from '@/components/beacons/beacons-card';
import { RiderReportsCard } from '@/components/community/rider-reports-card';
import { LogSessionButton } from '@/components/session-form/log-session-button';
import { screenStyles } from '@/components/ui/screen';
import { VerdictSheet } from '@/components/verdict/verdict-sheet';
import type { ForecastModel } from '@/domain/forecast/forecast';
import type { Spot } from '@/domain/spot';
import { useRuntime } from '@/hooks/runtime-provider';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import { ActivityBar } from './activity-bar';
import { DataCredits } from './data-credits';
import { DayCards } from './day-cards';
import { DayStrip, STRIP_OVERLAP } from './day-strip';
import { ForecastNotices } from './forecast-notices';
import { ShoreHeader } from './shore-header';
import { useForecastData } from './use-forecast-data';
import { useIsInViewport } from './use-is-in-viewport';
import { useSelectedModel } from './use-selected-model';

const DAY_STRIP_INDEX = 1;

/**
 * The parts that show the selected day and model subscribe to them, so that a change is painted
 * before any query hook runs. The queries follow the model in a deferred render.
 */
export function ForecastPage({ spot }: { spot: Spot }) {
  const model = useDeferredValue(useSelectedModel());
  return <PageContent spot={spot} model={model} />;
}

function PageContent({ spot, model }: { spot: Spot; model: ForecastModel }) {
  const { services } = useRuntime();
  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? services.forecast.prioritizePosition(spot) : undefined),
    [services, isFocused, spot],
  );
  const data = useForecastData(spot, model);
  const { activities, activity } = data;
  const { result, overview } = data.modelData;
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
        <View style={styles.header}>
          <ShoreHeader spot={spot} data={data} />
          <ActivityBar activities={activities} activityId={activity?.id} />
          <ForecastNotices data={data} />
        </View>
        <View>{overview && <DayStrip data={data} />}</View>
        <View style={[screenStyles.content, overview && styles.cards]} onLayout={onParentLayout}>
          <DayCards
            data={data}
            areDetailsInViewport={isInViewport}
            onDetailsLayout={onSectionLayout}
          />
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
  header: { paddingBottom: STRIP_OVERLAP },
  cards: { paddingTop: 0 },
});
