import { Path } from 'react-native-svg';

import { buildHourBlocksPath, createChartScale } from '@/components/charts/chart-scale';
import { LEVEL_COLORS } from '@/components/ui/verdict';
import type { Activity } from '@/domain/activity';
import type { SpotConditions } from '@/domain/verdict/spot-conditions';
import { computeLevel, type VerdictLevel } from '@/domain/verdict/verdict';
import { useColors } from '@/hooks/use-colors';

import type { LaneProps } from './lane-parts';

/** A better verdict is thicker, so that colour is not the only difference. */
const INSETS: Record<VerdictLevel, number> = { go: 0, marginal: 1.5, no: 2.5, noData: 3.5 };

interface VerdictLaneProps extends LaneProps {
  activity: Activity;
  conditions: SpotConditions;
}

export function VerdictLane({ hours, bounds, activity, conditions }: VerdictLaneProps) {
  const colors = useColors();
  const scale = createChartScale(hours, bounds, 0, 1);
  const levels = hours.map((hour) => computeLevel(hour, activity, conditions));
  return [...new Set(levels)].map((level) => (
    <Path
      key={level}
      d={buildHourBlocksPath(
        hours.filter((_, index) => levels[index] === level),
        scale,
        bounds.top + INSETS[level],
        bounds.bottom - INSETS[level],
      )}
      fill={colors[level === 'no' ? 'onNo' : LEVEL_COLORS[level].fill]}
      fillOpacity={level === 'no' ? 0.3 : 1}
    />
  ));
}
