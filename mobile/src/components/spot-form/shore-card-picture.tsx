import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ShoreThumbnail } from '@/components/shore/shore-thumbnail';
import { Icon } from '@/components/ui/icon';
import { RADIUS } from '@/constants/theme';
import type { Exposure } from '@/domain/shore/shore';
import type { Position } from '@/domain/spot';
import { useColors } from '@/hooks/use-colors';

const PICTURE_SIZE = 112;
const ARROW_SIZE = 30;
const ARROW_DISTANCE = 24;

interface ShoreCardPictureProps {
  /** Null draws an empty frame. */
  position: Position | null;
  exposure: Exposure | null;
  isLoading: boolean;
}

/** The coast around `position`, with an arrow along the orientation of `exposure`. */
export function ShoreCardPicture({ position, exposure, isLoading }: ShoreCardPictureProps) {
  const colors = useColors();
  const orientationDeg = exposure?.orientationDeg ?? null;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.muted }]}>
      {position && <ShoreThumbnail position={position} exposure={exposure} size={PICTURE_SIZE} />}
      {position && orientationDeg !== null && (
        <View
          style={[
            styles.arrow,
            { transform: [{ rotate: `${orientationDeg}deg` }, { translateY: -ARROW_DISTANCE }] },
          ]}
        >
          <Icon name="arrow-up" size={ARROW_SIZE} color="brand" />
        </View>
      )}
      {isLoading && <ActivityIndicator color={colors.brand} />}
      {!position && !isLoading && <Icon name="map-outline" size={32} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  arrow: { position: 'absolute' },
});
