import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { CoastDrawing } from '@/components/shore/coast-drawing';
import { CoastPin } from '@/components/shore/coast-pin';
import { decodeTrackPath, type SessionTrack } from '@/domain/sessions/session-track';
import { projectTrack } from '@/domain/sessions/track-projection';
import type { Position } from '@/domain/spot';
import { useFormatter } from '@/hooks/use-formatter';
import { createVisibleLayoutHandler } from '@/lib/layout-handler';

import { TrackDrawing } from './track-drawing';

const SPOT_METRES_PER_POINT = 30;

interface SessionPictureProps {
  track: SessionTrack | null;
  /** The spot, which is drawn if `track` cannot be. */
  position: Position;
  isOnWater: boolean;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** The session's track on the coast, or its spot if it has no track that can be drawn. */
export function SessionPicture({ track, position, isOnWater, height, style }: SessionPictureProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const [width, setWidth] = useState(0);
  const positions = track ? decodeTrackPath(track.path) : [];
  const projection = positions.length > 0 ? projectTrack(positions) : null;
  const label =
    projection &&
    t('log.track.picture', {
      width: formatDistance(projection.widthM),
      height: formatDistance(projection.heightM),
    });
  return (
    <View
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
      testID="session-picture"
      style={[{ height }, style]}
      onLayout={createVisibleLayoutHandler((layout) => setWidth(layout.width))}
    >
      {width > 0 && projection && <TrackDrawing {...{ projection, width, height, isOnWater }} />}
      {width > 0 && !projection && (
        <CoastDrawing
          {...{ width, height }}
          position={position}
          metresPerPoint={SPOT_METRES_PER_POINT}
        >
          <CoastPin x={width / 2} y={height / 2} />
        </CoastDrawing>
      )}
    </View>
  );
}
