import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TrackFigures } from '@/components/log/session-figures';
import { SessionPicture } from '@/components/log/session-picture';
import { Card } from '@/components/ui/card';
import { RADIUS, SPACING } from '@/constants/theme';
import { isWaterSport, type Sport } from '@/domain/activity';
import type { SessionTrack } from '@/domain/sessions/session-track';
import type { Position } from '@/domain/spot';

const PICTURE_HEIGHT = 132;

export interface TrackPreviewProps {
  track: SessionTrack;
  /** Drawn if the track cannot be. */
  position: Position;
  sport: Sport | null;
  /** Actions under the figures. */
  children?: ReactNode;
}

export function TrackPreview({ track, position, sport, children }: TrackPreviewProps) {
  return (
    <Card style={styles.card}>
      <SessionPicture
        {...{ track, position }}
        isOnWater={sport === null || isWaterSport({ sport })}
        height={PICTURE_HEIGHT}
        style={styles.picture}
      />
      <View style={styles.figures}>
        <TrackFigures track={track} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  picture: { borderRadius: RADIUS.md, overflow: 'hidden' },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
