import type { ViewProps } from 'react-native';

import { DayDetails } from './day-details';
import { ForecastPlaceholder } from './forecast-placeholder';
import { TimelineCard } from './timeline/timeline-card';
import { useModelData, type ForecastData } from './use-forecast-data';
import { useSelectedDay } from './use-selected-day';

interface DayCardsProps {
  data: ForecastData;
  areDetailsInViewport: boolean;
  onDetailsLayout: ViewProps['onLayout'];
}

/** The cards of the selected day and model. */
export function DayCards({ data, areDetailsInViewport, onDetailsLayout }: DayCardsProps) {
  const { overview, result, tide } = useModelData(data);
  const view = useSelectedDay(overview);
  if (!overview) {
    return <ForecastPlaceholder isLoading={result.status === 'loading'} onRetry={result.refresh} />;
  }
  if (!view) return null;
  return (
    <>
      <TimelineCard
        view={view}
        tideResult={tide}
        hasRefreshFailed={result.hasRefreshFailed}
        onRetry={data.refreshTide}
      />
      <DayDetails
        view={view}
        data={data}
        isInViewport={areDetailsInViewport}
        onLayout={onDetailsLayout}
      />
    </>
  );
}
