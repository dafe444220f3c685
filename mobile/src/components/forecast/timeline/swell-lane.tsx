import { G, Path } from 'react-native-svg';

import { ChartLabel } from '@/components/charts/chart-canvas';
import { createChartScale } from '@/components/charts/chart-scale';
import type { Activity } from '@/domain/activity';
import type { ForecastHour } from '@/domain/forecast/forecast';
import { groupIntoRuns, type HourRun } from '@/domain/forecast/hour-runs';
import { HOUR_MS } from '@/domain/time';
import { getRiddenWaves } from '@/domain/verdict/measure-checks';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';

import { formatWaves } from '../format-waves';
import { LaneArrows, LaneIcon, type LaneProps } from './lane-parts';

/** The labels lie under a height of 0, so that the line never crosses them. */
const LABEL_ROW_HEIGHT = 16;
const LABELLED_HOUR_INDEXES = [4, 12, 20];
/** From a label's hour to its arrow, and to the start of its text. */
const ARROW_OFFSET = -36;
const TEXT_OFFSET = -28;
const MIN_SCALE_M = 1.5;
const SCALE_HEADROOM = 1.1;

interface SwellLaneProps extends LaneProps {
  /** Surf reads the swell component, and other sports the total sea. */
  activity: Pick<Activity, 'sport'>;
}

/** The waves' height as an area, with their direction, height and period at three hours. */
export function SwellLane({ hours, bounds, activity }: SwellLaneProps) {
  const colors = useColors();
  const formatter = useFormatter();
  const getHeightM = (hour: ForecastHour) => getRiddenWaves(hour, activity).heightM;
  const maxM = Math.max(MIN_SCALE_M, ...hours.map((hour) => getHeightM(hour) ?? 0));
  const plot = { ...bounds, bottom: bounds.bottom - LABEL_ROW_HEIGHT };
  const scale = createChartScale(hours, plot, 0, maxM * SCALE_HEADROOM);
  const labelY = plot.bottom + LABEL_ROW_HEIGHT / 2;

  function buildLinePath(run: HourRun): string {
    const ys = run.hours.map((hour) => scale.getY(getHeightM(hour)!));
    const points = run.hours.map(({ time }, i) => `L${scale.getX(time + HOUR_MS / 2)} ${ys[i]}`);
    return `M${scale.getX(run.start)} ${ys[0]}${points.join('')}H${scale.getX(run.end)}`;
  }

  const runs = groupIntoRuns(hours.filter((hour) => getHeightM(hour) !== null));
  const areaPaths = runs.map(
    (run) => `${buildLinePath(run)}V${bounds.bottom}H${scale.getX(run.start)}Z`,
  );
  const labels = LABELLED_HOUR_INDEXES.flatMap((index) => {
    const hour = hours[index]!;
    const { heightM, periodS, dirDeg } = getRiddenWaves(hour, activity);
    if (heightM === null) return [];
    return { x: scale.getX(hour.time), dirDeg, text: formatWaves(formatter, heightM, periodS) };
  });
  return (
    <G testID="swell-lane">
      <LaneIcon name="swell" y={labelY} />
      <Path d={areaPaths.join('')} fill={colors.brand} fillOpacity={0.25} />
      <Path
        d={runs.map(buildLinePath).join('')}
        fill="none"
        stroke={colors.brand}
        strokeWidth={1.5}
      />
      <LaneArrows
        arrows={labels.map(({ x, dirDeg }) => ({ x: x + ARROW_OFFSET, dirDeg }))}
        y={labelY}
      />
      {labels.map(({ x, text }, index) => (
        <ChartLabel key={index} x={x + TEXT_OFFSET} y={labelY + 4} textAnchor="start" color="text">
          {text}
        </ChartLabel>
      ))}
    </G>
  );
}
