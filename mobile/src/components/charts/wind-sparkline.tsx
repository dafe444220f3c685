import { useTranslation } from 'react-i18next';

import { getExtent } from '@/domain/extent';
import type { ForecastHour } from '@/domain/forecast/forecast';
import { useFormatter } from '@/hooks/use-formatter';

import { ChartCanvas, ChartLabel, useChartWidth } from './chart-canvas';
import { HourLabels, NightShading, WindBars } from './chart-layers';
import { createChartScale } from './chart-scale';

const BAR_AREA_HEIGHT = 30;
const LABEL_BASELINE = 43;
/** The minimum of the scale's upper bound, so that low-wind sparklines are comparable. */
const MIN_SCALE_KT = 28;

interface WindSparklineProps {
  /** Starts with the current hour. */
  hours: ForecastHour[];
  timeZone: string;
}

export function WindSparkline({ hours, timeZone }: WindSparklineProps) {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatter();
  const chartWidth = useChartWidth();
  const { min, max } = getExtent(hours.map((hour) => hour.windKt));
  const bounds = { left: 0, right: chartWidth.width, top: 0, bottom: BAR_AREA_HEIGHT };
  const scale = createChartScale(hours, bounds, 0, Math.max(MIN_SCALE_KT, max ?? 0));
  const labelledHours = hours.filter((_, index) => index > 0 && index % 6 === 0);
  return (
    <ChartCanvas
      {...chartWidth}
      height={LABEL_BASELINE + 1}
      label={t('spots.nextHours', { min: formatSpeed(min), max: formatSpeed(max) })}
    >
      <NightShading hours={hours} scale={scale} />
      <WindBars hours={hours} scale={scale} />
      <ChartLabel x={0} y={LABEL_BASELINE} textAnchor="start">
        {t('forecast.now')}
      </ChartLabel>
      <HourLabels hours={labelledHours} scale={scale} y={LABEL_BASELINE} timeZone={timeZone} />
    </ChartCanvas>
  );
}
