import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { CoastDrawing } from '@/components/shore/coast-drawing';
import { CoastPin } from '@/components/shore/coast-pin';
import { isWaterSport } from '@/domain/activity';
import type { Session } from '@/domain/sessions/session';
import { decodeTrackPath } from '@/domain/sessions/session-track';
import { projectTrack } from '@/domain/sessions/track-projection';
import { useFormatter } from '@/hooks/use-formatter';

import { TrackDrawing } from './track-drawing';

const SPOT_METRES_PER_POINT = 30;

interface SessionPictureProps {
  session: Session;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** The session's track on the coast, or its spot if it has no track that can be drawn. */
export function SessionPicture({ session, height, style }: SessionPictureProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const [width, setWidth] = useState(0);
  const positions = session.track ? decodeTrackPath(session.track.path) : [];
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
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen lays out at zero width.
        if (layout.width > 0) setWidth(layout.width);
      }}
    >
      {width > 0 && projection && (
        <TrackDrawing
          {...{ projection, width, height }}
          isOnWater={isWaterSport(session.activity)}
        />
      )}
      {width > 0 && !projection && (
        <CoastDrawing
          {...{ width, height }}
          position={session.spot}
          metresPerPoint={SPOT_METRES_PER_POINT}
        >
          <CoastPin x={width / 2} y={height / 2} />
        </CoastDrawing>
      )}
    </View>
  );
}
