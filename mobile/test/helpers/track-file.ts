import type { Position } from '@/domain/spot';
import { HOUR_MS } from '@/domain/time';

import { buildSpot } from './builders';

const FIX_INTERVAL_MS = 5000;
/** About 50 m, which is 19 kt over FIX_INTERVAL_MS. */
const FIX_STEP_DEG = 0.00065;
const FIXES_PER_LEG = 24;

interface TrackFileOptions {
  startTime?: number;
  start?: Position;
  /** The text of the track's `type` element. */
  sport?: string;
}

export const TRACK_START_TIME = Date.parse('2026-06-08T12:10:07Z');

/** Builds a GPX file of one hour of legs to the west of `start` and back. */
export function buildTrackGpx(options: TrackFileOptions = {}): string {
  const { startTime = TRACK_START_TIME, start = buildSpot(), sport } = options;
  const points = Array.from({ length: HOUR_MS / FIX_INTERVAL_MS + 1 }, (_, index) => {
    const legOffset = FIXES_PER_LEG - Math.abs((index % (2 * FIXES_PER_LEG)) - FIXES_PER_LEG);
    const lat = start.lat + 0.004 * Math.sin(index / 70) - legOffset * 0.0001;
    const lon = start.lon - legOffset * FIX_STEP_DEG;
    const time = new Date(startTime + index * FIX_INTERVAL_MS).toISOString();
    return `<trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"><time>${time}</time></trkpt>`;
  });
  const type = sport ? `<type>${sport}</type>` : '';
  return `<gpx version="1.1"><trk>${type}<trkseg>${points.join('')}</trkseg></trk></gpx>`;
}
