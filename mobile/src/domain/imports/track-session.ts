import { pickActivities, type Activity, type Sport } from '../activity';
import { findNearest } from '../distance';
import type { Session } from '../sessions/session';
import { getSessionRange } from '../sessions/session-snapshot';
import { encodeTrackPath, sessionTrackSchema, type SessionTrack } from '../sessions/session-track';
import type { Position, Spot } from '../spot';
import { findSportActivity } from '../spot-defaults';
import type { TimeRange } from '../time';
import { ImportError, type ImportSteps } from './import-file';
import { readTrack } from './read-track';

/** Covers a long beach, or a pin that was placed on the water. */
export const TRACK_SPOT_RADIUS_M = 5000;

export interface ImportedTrack extends TimeRange {
  start: Position;
  sport: Sport | null;
  track: SessionTrack;
}

/** Reads a file into the track that a session stores. Values past its limits are 'damaged'. */
export function* readSessionTrack(bytes: Uint8Array): ImportSteps<ImportedTrack> {
  const { distanceM, bestSpeedKt, points, ...fields } = yield* readTrack(bytes);
  const { data: track, error } = sessionTrackSchema.safeParse({
    distanceM,
    bestSpeedKt,
    startTime: fields.startTime,
    path: encodeTrackPath(points),
  });
  if (!track)
    throw new ImportError('damaged', 'The track fails sessionTrackSchema', { cause: error });
  return { ...fields, track };
}

interface SessionMatch {
  /** 'duplicate' came from the same file. The others overlap the track in time. */
  kind: 'duplicate' | 'withTrack' | 'withoutTrack';
  session: Session;
}

function getOverlapMs(session: Session, range: TimeRange): number {
  const { startTime, endTime } = getSessionRange(session);
  return Math.min(endTime, range.endTime) - Math.max(startTime, range.startTime);
}

/** Returns the session of the same file, or else the one that overlaps `range` the longest. */
export function findSessionMatch(sessions: Session[], range: TimeRange): SessionMatch | null {
  const duplicate = sessions.find(({ track }) => track?.startTime === range.startTime);
  if (duplicate) return { kind: 'duplicate', session: duplicate };
  const [session] = sessions
    .filter((candidate) => getOverlapMs(candidate, range) > 0)
    .sort((a, b) => getOverlapMs(b, range) - getOverlapMs(a, range));
  return session ? { kind: session.track ? 'withTrack' : 'withoutTrack', session } : null;
}

export function findTrackSpot(spots: Spot[], start: Position): Spot | undefined {
  return findNearest(start, spots, TRACK_SPOT_RADIUS_M)?.candidate;
}

/** Prefers an activity of `sport`, and then one that is enabled at `spot`. */
export function findTrackActivity(
  activities: Activity[],
  spot: Spot,
  sport: Sport | null,
): Activity | undefined {
  const candidates = [...pickActivities(activities, spot.activityIds), ...activities];
  return (sport && findSportActivity(candidates, sport)) ?? candidates[0];
}
