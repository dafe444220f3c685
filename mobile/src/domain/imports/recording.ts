import type { Sport } from '../activity';
import { DEGREE_M, getLongitudeDegreeM, wrapLongitude } from '../geometry';
import type { Position } from '../spot';

/** A position at a time, in epoch milliseconds. */
export interface Fix extends Position {
  time: number;
}

/** The content of a track file, in file order and unfiltered. */
export interface Recording {
  fixes: Fix[];
  /** Valid positions that have no valid time. */
  untimedCount: number;
  sport: Sport | null;
}

export function createRecording(): Recording {
  return { fixes: [], untimedCount: 0, sport: null };
}

/** `time` is NaN where it is missing or invalid. */
export function addFix(recording: Recording, position: Position | null, time: number): void {
  if (!position) return;
  if (time > 0) recording.fixes.push({ lat: position.lat, lon: position.lon, time });
  else recording.untimedCount++;
}

/** For a course: a planned route, whose times are those of a virtual partner. */
export function discardTimes(recording: Recording): void {
  recording.untimedCount += recording.fixes.length;
  recording.fixes = [];
}

/** Returns the metres from `origin` east to `target`, the short way across the antimeridian. */
export function getEastOffsetM(origin: Position, target: Position): number {
  return wrapLongitude(target.lon - origin.lon) * getLongitudeDegreeM(origin);
}

export function getNorthOffsetM(origin: Position, target: Position): number {
  return (target.lat - origin.lat) * DEGREE_M;
}

/** A planar distance for nearby positions. Unlike `getDistanceM`, it is not rounded to a metre. */
export function getLegLengthM(from: Position, to: Position): number {
  return Math.hypot(getEastOffsetM(from, to), getNorthOffsetM(from, to));
}

/** Returns metres per second, for fixes in either order. */
export function getLegSpeed(from: Fix, to: Fix): number {
  return (getLegLengthM(from, to) * 1000) / Math.abs(to.time - from.time);
}
