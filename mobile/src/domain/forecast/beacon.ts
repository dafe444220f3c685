import * as z from 'zod';

import { roundDecimal } from '../decimal';
import { getDistanceM, listWithinRadius } from '../distance';
import type { Position } from '../spot';
import { HOUR_MS, MINUTE_MS } from '../time';
import { convertFromKnots, SPEED_DECIMALS, type SpeedUnit } from '../units';

const BEACON_KINDS = ['station', 'airfield'] as const;
export type BeaconKind = (typeof BEACON_KINDS)[number];

export const BEACON_RADIUS_KM = 30;
const MAX_BEACON_COUNT = 5;
const MAX_READING_AGE_MS = 3 * HOUR_MS;
/** Stations report about every 5 minutes, and airfields every 30 to 60. */
const MAX_LIVE_AGE_MS: Record<BeaconKind, number> = {
  station: 30 * MINUTE_MS,
  airfield: 90 * MINUTE_MS,
};
/** A station this close measures the wind at the spot. */
const SPOT_STATION_RADIUS_M = 3000;
const CALM_LIMIT_KT = 0.5;

export const beaconSchema = z.object({
  /** Unique across both kinds. */
  id: z.string(),
  kind: z.enum(BEACON_KINDS),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  windKt: z.number(),
  gustKt: z.number().nullable(),
  /** The bearing that the wind comes from, 0 to under 360. */
  dirDeg: z.number().nullable(),
  /** True when the source reports a variable direction. `dirDeg` is then null. */
  isVariable: z.boolean(),
  observedAt: z.iso.datetime(),
});
export type Beacon = z.infer<typeof beaconSchema>;

export interface NearbyBeacon {
  beacon: Beacon;
  distanceM: number;
  isLive: boolean;
}

/** The absolute value keeps a reading that is dated in the future from staying live. */
function getAgeMs({ observedAt }: Beacon, now: number): number {
  return Math.abs(now - Date.parse(observedAt));
}

export function getPeakSpeedKt({ windKt, gustKt }: Beacon): number {
  return Math.max(windKt, gustKt ?? 0);
}

export function listSpotStations(stations: readonly Beacon[], position: Position): Beacon[] {
  return listWithinRadius(position, stations, SPOT_STATION_RADIUS_M).map(
    ({ candidate }) => candidate,
  );
}

/** Returns the member of `stations` with the strongest reading that is under 30 minutes old. */
export function findLiveStation(stations: readonly Beacon[], now: number): Beacon | undefined {
  return stations
    .filter((station) => getAgeMs(station, now) < MAX_LIVE_AGE_MS.station)
    .sort((a, b) => getPeakSpeedKt(b) - getPeakSpeedKt(a))[0];
}

/** Returns the beacons to show for `position` at `now`, nearest first. */
export function selectNearbyBeacons(
  beacons: readonly Beacon[],
  position: Position,
  now: number,
): NearbyBeacon[] {
  return beacons
    .flatMap((beacon) => {
      const ageMs = getAgeMs(beacon, now);
      const distanceM = getDistanceM(position, beacon);
      if (ageMs > MAX_READING_AGE_MS || distanceM > BEACON_RADIUS_KM * 1000) return [];
      return { beacon, distanceM, isLive: ageMs <= MAX_LIVE_AGE_MS[beacon.kind] };
    })
    .sort((a, b) => a.distanceM - b.distanceM)
    .slice(0, MAX_BEACON_COUNT);
}

/** A vane keeps its last heading without wind, so a calm reading has no meaningful direction. */
export function isCalm({ windKt }: Beacon): boolean {
  return windKt < CALM_LIMIT_KT;
}

/** Subtracts the speeds as they are displayed, so that the result agrees with both. In `unit`. */
export function getSpeedDifference(
  measuredKt: number,
  forecastKt: number,
  unit: SpeedUnit,
): number {
  const roundSpeed = (speed: number) => roundDecimal(speed, SPEED_DECIMALS[unit]);
  return roundSpeed(
    roundSpeed(convertFromKnots(measuredKt, unit)) - roundSpeed(convertFromKnots(forecastKt, unit)),
  );
}
