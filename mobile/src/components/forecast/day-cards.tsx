import type { ViewProps } from 'react-native';

import { DayDetails } from './day-details';
import type { ForecastOverview } from './forecast-view';
import { TimelineCard } from './timeline/timeline-card';
import type { ForecastData } from './use-forecast-data';
import { useSelectedDay } from './use-selected-day';

interface DayCardsProps {
  overview: ForecastOverview;
  data: ForecastData;
  areDetailsInViewport: boolean;
  onDetailsLayout: ViewProps['onLayout'];
}

/** The cards of the selected day. */
export function DayCards({ overview, data, areDetailsInViewport, onDetailsLayout }: DayCardsProps) {
  const view = useSelectedDay(overview);
  if (!view) return null;
  return (
    <>
      <TimelineCard
        view={view}
        tideResult={data.tide}
        hasRefreshFailed={data.result.hasRefreshFailed}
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
