import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { RADIUS } from '@/constants/theme';
import { DRIFT_RANGE_M } from '@/domain/shore/drift';
import type { Exposure } from '@/domain/shore/shore';
import type { Position } from '@/domain/spot';
import { useColors } from '@/hooks/use-colors';

import { CoastDrawing } from './coast-drawing';
import { buildDriftPath } from './coast-paths';
import { CoastPin } from './coast-pin';

const DEFAULT_SIZE = 116;
const DRIFT_RADIUS_RATIO = 0.43;

interface ShoreThumbnailProps {
  /** The pin, from which the sectors start. A shore's `launch` puts them on the water. */
  position: Position;
  /** Without one, only the coast and the pin are drawn. */
  exposure?: Exposure | null;
  size?: number;
}

/** A square picture of the coast, with the sectors into which offshore wind would carry a rider. */
export function ShoreThumbnail({ position, exposure, size = DEFAULT_SIZE }: ShoreThumbnailProps) {
  const colors = useColors();
  const center = { x: size / 2, y: size / 2 };
  const driftRadius = Math.round(size * DRIFT_RADIUS_RATIO);
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <CoastDrawing
        position={position}
        width={size}
        height={size}
        metresPerPoint={DRIFT_RANGE_M / driftRadius}
      >
        {exposure && (
          <Path
            d={buildDriftPath(exposure, center, driftRadius)}
            fill={colors.onNo}
            fillOpacity={0.16}
            stroke={colors.onNo}
            strokeOpacity={0.7}
            strokeDasharray="3 3"
          />
        )}
        <CoastPin {...center} />
      </CoastDrawing>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.md, overflow: 'hidden' },
});
