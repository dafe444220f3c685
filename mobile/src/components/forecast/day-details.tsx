import { useDeferredValue } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import type { ForecastView } from './forecast-view';
import { HourTable } from './hour-table';
import { ModelsCard } from './models-card';
import { ThermalCard } from './thermal-card';
import type { ForecastData } from './use-forecast-data';

interface DayDetailsProps extends Pick<ViewProps, 'onLayout'> {
  view: ForecastView;
  data: ForecastData;
  isInViewport: boolean;
}

/** The cards under the timeline. Outside the viewport, they update after the rest of the page. */
export function DayDetails({ view, data, isInViewport, onLayout }: DayDetailsProps) {
  const colors = useColors();
  const deferredView = useDeferredValue(view);
  const renderedView = isInViewport ? view : deferredView;
  return (
    <View testID="day-details" onLayout={onLayout} style={styles.cards}>
      <HourTable view={renderedView} />
      <ThermalCard view={renderedView} land={data.land} />
      <ModelsCard view={renderedView} models={data.comparison!} onRetry={data.refreshModels} />
      {/* A scroll can precede its event, and must not reveal the previous selection's verdicts. */}
      {renderedView !== view && (
        <View
          testID="day-details-cover"
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
});
