import { HOUR_MS, MINUTE_MS } from '../time';
import { convertFromKnots } from '../units';
import type { ImportSteps } from './import-file';
import { getLegLengthM, getLegSpeed, type Fix } from './recording';
import { forEachItem, scaleProgress } from './steps';

/** Just above the sailing speed record. Speeds here are in metres per second. */
export const MAX_SPEED_M_PER_S = convertFromKnots(70, 'ms');
/** A leg that exceeds the median speed of its neighbours by more than this is a jump. */
const MAX_EXCESS_M_PER_S = 6;
const NEIGHBOUR_COUNT = 4;
const WALKING_SPEED_M_PER_S = 2;
/** Thins faster recordings to about 1 Hz, and removes duplicate times. */
const MIN_INTERVAL_MS = 900;
/** A gap lasts over a minute, and over this multiple of the median interval. */
const GAP_INTERVAL_FACTOR = 10;
/** A receiver can correct its position by this much at once. */
const MAX_CORRECTION_M = 200;
const MIN_RUN_FIX_COUNT = 5;
/** A run of this duration is no GPS error, wherever it is. */
const RELIABLE_RUN_MS = 5 * MINUTE_MS;

export interface FilteredFix extends Fix {
  /** The highest plausible speed of a leg to this fix. */
  speedLimit: number;
}

export interface FilteredTrack {
  /** In time order. */
  fixes: FilteredFix[];
  /** A longer interval between two fixes is a gap. */
  maxIntervalMs: number;
}

/** Consecutive fixes with no jump or gap between them. */
interface Run {
  fixes: FilteredFix[];
  first: FilteredFix;
  last: FilteredFix;
}

function getMedian(values: Float64Array): number {
  return values.slice().sort()[Math.floor((values.length - 1) / 2)] ?? 0;
}

function sortAndThin(fixes: Fix[]): Fix[] {
  let lastTime = -Infinity;
  return [...fixes]
    .sort((a, b) => a.time - b.time)
    .filter(({ time }) => {
      if (time - lastTime < MIN_INTERVAL_MS) return false;
      lastTime = time;
      return true;
    });
}

/** Whether `run` continues the track from `trackEnd`. `runEnd` is its end that is nearer in time. */
function isConnected(run: Run, runEnd: FilteredFix, trackEnd: Fix, maxIntervalMs: number): boolean {
  const speed = getLegSpeed(trackEnd, runEnd);
  const intervalMs = Math.abs(runEnd.time - trackEnd.time);
  if (run.fixes.length >= MIN_RUN_FIX_COUNT) {
    return (
      speed <= MAX_SPEED_M_PER_S ||
      getLegLengthM(trackEnd, runEnd) <= MAX_CORRECTION_M ||
      run.last.time - run.first.time >= RELIABLE_RUN_MS
    );
  }
  if (intervalMs <= maxIntervalMs) return speed <= runEnd.speedLimit;
  return speed <= WALKING_SPEED_M_PER_S && intervalMs <= HOUR_MS;
}

/** Starts from the longest run, since the first can be the receiver's stale position. */
function selectRuns(runs: Run[], maxIntervalMs: number): Run[] {
  const mainRun = runs.reduce((a, b) => (b.fixes.length > a.fixes.length ? b : a));
  const mainIndex = runs.indexOf(mainRun);
  const selectConnected = (candidates: Run[], near: 'first' | 'last', far: 'first' | 'last') => {
    let trackEnd = mainRun[far];
    return candidates.filter((run) => {
      if (!isConnected(run, run[near], trackEnd, maxIntervalMs)) return false;
      trackEnd = run[far];
      return true;
    });
  };
  return [
    ...selectConnected(runs.slice(0, mainIndex).reverse(), 'last', 'first').reverse(),
    mainRun,
    ...selectConnected(runs.slice(mainIndex + 1), 'first', 'last'),
  ];
}

/** Sorts `rawFixes`, which is not empty, and removes duplicates and GPS errors. */
export function* filterFixes(rawFixes: Fix[]): ImportSteps<FilteredTrack> {
  const fixes = sortAndThin(rawFixes);
  // Leg i leads from fix i to fix i + 1.
  const speeds = new Float64Array(fixes.length - 1);
  const intervalsMs = new Float64Array(fixes.length - 1);
  const legSteps = forEachItem(fixes, (fix, index) => {
    const nextFix = fixes[index + 1];
    if (!nextFix) return;
    speeds[index] = getLegSpeed(fix, nextFix);
    intervalsMs[index] = nextFix.time - fix.time;
  });
  yield* scaleProgress(legSteps, 0, 0.3);
  const maxIntervalMs = Math.max(MINUTE_MS, GAP_INTERVAL_FACTOR * getMedian(intervalsMs));

  const runs: Run[] = [];
  const runSteps = forEachItem(fixes, ({ lat, lon, time }, index) => {
    const legIndex = index - 1;
    const medianSpeed = getMedian(
      speeds.subarray(Math.max(0, legIndex - NEIGHBOUR_COUNT), index + NEIGHBOUR_COUNT),
    );
    const speedLimit = Math.min(MAX_SPEED_M_PER_S, medianSpeed + MAX_EXCESS_M_PER_S);
    const fix = { lat, lon, time, speedLimit };
    const run = runs[runs.length - 1];
    if (run && time - run.last.time <= maxIntervalMs && (speeds[legIndex] ?? 0) <= speedLimit) {
      run.fixes.push(fix);
      run.last = fix;
    } else {
      runs.push({ fixes: [fix], first: fix, last: fix });
    }
  });
  yield* scaleProgress(runSteps, 0.3, 1);
  return { fixes: selectRuns(runs, maxIntervalMs).flatMap((run) => run.fixes), maxIntervalMs };
}
