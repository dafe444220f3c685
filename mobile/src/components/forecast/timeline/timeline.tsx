import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ChartCanvas, useChartWidth } from '@/components/charts/chart-canvas';
import { getAxisHours, HourLabels, NightShading } from '@/components/charts/chart-layers';
import { createChartScale, VALUE_AXIS_WIDTH } from '@/components/charts/chart-scale';
import type { ForecastView } from '@/components/forecast/forecast-view';
import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { isLedBySwell } from '@/domain/activity';
import { getRiddenWaves } from '@/domain/verdict/measure-checks';
import { useIsNarrow } from '@/hooks/use-is-narrow';

import { createCursorGesture } from './cursor-actions';
import { CursorLine } from './cursor-line';
import type { DayTide } from './day-tide';
import { SkyLane } from './sky-lane';
import { SwellLane } from './swell-lane';
import { TideLane } from './tide-lane';
import { DEFAULT_ACTIVITY } from './timeline-label';
import { layOutLanes } from './timeline-layout';
import { VerdictLane } from './verdict-lane';
import { WindLane } from './wind-lane';

interface TimelineProps {
  view: ForecastView;
  tide: DayTide | undefined;
  /** The text equivalent of the lanes. */
  label: string;
  /** Reserves the tide's lane, so that the page does not move when it loads. */
  isTideLoading: boolean;
}

/** Sky and air, verdict, wind, swell and tide on one time axis, under one cursor. */
export function Timeline({ view, tide, label, isTideLoading }: TimelineProps) {
  const { t } = useTranslation();
  const chartWidth = useChartWidth(SPACING.md);
  const isNarrow = useIsNarrow();
  const { activity, conditions, forecast, day } = view;
  const { hours } = day;
  const waveActivity = activity ?? DEFAULT_ACTIVITY;
  const hasWind = hours.some(({ windKt }) => windKt !== null);
  const hasSwell = hours.some((hour) => getRiddenWaves(hour, waveActivity).heightM);
  const { sky, lanes, plot, height } = layOutLanes(
    { left: VALUE_AXIS_WIDTH, right: chartWidth.width },
    {
      verdict: activity !== undefined,
      wind: hasWind,
      swell: hasSwell || forecast.seaStatus === 'loading',
      tide: tide !== undefined || isTideLoading,
    },
    { isSwellFirst: isLedBySwell(waveActivity), isSkyStacked: isNarrow },
  );
  const scale = createChartScale(hours, plot, 0, 1);

  return (
    <>
      {!hasWind && <AppText color="textSecondary">{t('forecast.timeline.noWind')}</AppText>}
      {(lanes.wind ?? lanes.swell ?? lanes.tide) && (
        <GestureDetector gesture={createCursorGesture(view, scale)}>
          <View testID="timeline" collapsable={false}>
            <ChartCanvas {...chartWidth} height={height} label={label}>
              <SkyLane hours={hours} bounds={sky} isStacked={isNarrow} />
              <NightShading hours={hours} scale={scale} />
              {lanes.verdict && activity && (
                <VerdictLane {...{ hours, activity, conditions }} bounds={lanes.verdict} />
              )}
              {lanes.wind && <WindLane hours={hours} bounds={lanes.wind} idealWind={activity} />}
              {lanes.swell && (
                <SwellLane hours={hours} bounds={lanes.swell} activity={waveActivity} />
              )}
              {lanes.tide && tide && <TideLane hours={hours} bounds={lanes.tide} tide={tide} />}
              <HourLabels
                hours={getAxisHours(hours)}
                scale={scale}
                y={height - 2}
                timeZone={forecast.timeZone}
              />
            </ChartCanvas>
            <CursorLine view={view} scale={scale} />
          </View>
        </GestureDetector>
      )}
    </>
  );
}
