import type { Sport } from '../activity';
import { roundDecimal } from '../decimal';
import type { Position } from '../spot';
import { DAY_MS, type TimeRange } from '../time';
import { extractFiles } from './archive';
import { detectSyntax } from './file-content';
import { readFitRecording } from './fit-recording';
import { ImportError, type ImportSteps } from './import-file';
import type { Recording } from './recording';
import { scaleProgress } from './steps';
import { filterFixes } from './track-filter';
import { measureBestSpeedKt, measureDistanceM } from './track-metrics';
import { roundPosition, simplifyTrack } from './track-simplify';
import { readXmlRecording } from './xml-recording';

const TRACK_ENTRY_PATTERN = /\.(fit|gpx|tcx)$/i;

interface RecordedTrack extends TimeRange {
  start: Position;
  distanceM: number;
  /** The best over 10 seconds. Null if the track is too short or too sparse to measure it. */
  bestSpeedKt: number | null;
  /** From 2 to 300. */
  points: Position[];
  /** Null unless the file names one. */
  sport: Sport | null;
}

function readRecording(bytes: Uint8Array): ImportSteps<Recording> {
  const syntax = detectSyntax(bytes);
  if (syntax === 'json') throw new ImportError('unsupportedFormat', 'JSON is not a track format');
  return syntax === 'fit' ? readFitRecording(bytes) : readXmlRecording(bytes);
}

/** Reads GPX, TCX and FIT, also from a gzip or from a zip with one such file. */
export function* readTrack(bytes: Uint8Array): ImportSteps<RecordedTrack> {
  const files = yield* scaleProgress(extractFiles(bytes, TRACK_ENTRY_PATTERN), 0, 0.05);
  if (files.length > 1) {
    throw new ImportError('multipleTracks', `The zip has ${files.length} track files`);
  }
  const { fixes, untimedCount, sport } = yield* scaleProgress(readRecording(files[0]), 0.05, 0.8);
  // Some exports remove the times by making them all equal.
  if (fixes.every(({ time }) => time === fixes[0]?.time)) {
    const pointCount = fixes.length + untimedCount;
    const reason = pointCount < 2 ? 'noTrack' : 'noTimes';
    throw new ImportError(reason, `The file has ${pointCount} points, and no two distinct times`);
  }

  const track = yield* scaleProgress(filterFixes(fixes), 0.8, 0.88);
  const firstFix = track.fixes[0];
  const lastFix = track.fixes.at(-1);
  if (!firstFix || !lastFix || firstFix === lastFix) {
    throw new ImportError('noTrack', `No two of the ${fixes.length} fixes are plausible together`);
  }
  const durationMs = lastFix.time - firstFix.time;
  if (durationMs > DAY_MS) {
    throw new ImportError('trackTooLong', `The track lasts ${durationMs} ms, over 24 hours`);
  }

  const distanceM = yield* scaleProgress(measureDistanceM(track), 0.88, 0.91);
  const bestSpeedKt = yield* scaleProgress(measureBestSpeedKt(track), 0.91, 0.94);
  return {
    startTime: firstFix.time,
    endTime: lastFix.time,
    start: roundPosition(firstFix),
    distanceM: Math.round(distanceM),
    bestSpeedKt: bestSpeedKt === null ? null : roundDecimal(bestSpeedKt, 1),
    points: yield* scaleProgress(simplifyTrack(track.fixes, firstFix), 0.94, 1),
    sport,
  };
}
