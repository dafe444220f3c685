import { measureRange, wrapLongitude } from './geometry';
import type { Position } from './spot';
import { HOUR_MS } from './time';
import { getUtcOffsetMs } from './time-zone';

/** The smallest span that a map shows: about 2 km. */
export const BEACH_SPAN_DEG = 0.02;

/** Adds padding around the outermost markers. */
const MARGIN_FACTOR = 1.9;
/** Markers are drawn above their positions, so the centre moves north by this fraction of the span. */
const NORTH_SHIFT_RATIO = 0.2;
const MAX_MERCATOR_LATITUDE = 85;
const MAX_LONGITUDE_SPAN_DEG = 359;

const LONGITUDE_DEG_PER_HOUR = 15;
const SOUTHERN_ZONE_PATTERN =
  /^(Australia|Indian)|Argentina|Buenos|Montevideo|Santiago|Sao_Paulo|Lima|Johannesburg|Auckland|Noumea|Tahiti/;

/** A centre and the spans around it. */
export interface MapArea extends Position {
  latSpanDeg: number;
  lonSpanDeg: number;
}

/** Returns an area that shows every position, across the antimeridian if that is narrower. */
export function fitMapArea(positions: readonly Position[]): MapArea | null {
  if (positions.length === 0) return null;
  const latitudes = measureRange(positions.map(({ lat }) => lat));
  const signed = measureRange(positions.map(({ lon }) => lon));
  const unsigned = measureRange(positions.map(({ lon }) => (lon < 0 ? lon + 360 : lon)));
  const longitudes = signed.span > 180 && unsigned.span < signed.span ? unsigned : signed;
  const centerLat = latitudes.middle + NORTH_SHIFT_RATIO * latitudes.span;
  const maxLatSpanDeg = 2 * (MAX_MERCATOR_LATITUDE - Math.abs(centerLat));
  return {
    lat: centerLat,
    lon: longitudes.middle > 180 ? wrapLongitude(longitudes.middle) : longitudes.middle,
    latSpanDeg: Math.max(BEACH_SPAN_DEG, Math.min(maxLatSpanDeg, latitudes.span * MARGIN_FACTOR)),
    lonSpanDeg: Math.max(
      BEACH_SPAN_DEG,
      Math.min(MAX_LONGITUDE_SPAN_DEG, longitudes.span * MARGIN_FACTOR),
    ),
  };
}

/** Returns a continent-sized area around `timeZone`, estimated from its name and UTC offset. */
export function getTimeZoneArea(timeZone: string | null, now: number): MapArea {
  if (timeZone?.startsWith('Europe')) return { lat: 48, lon: 8, latSpanDeg: 26, lonSpanDeg: 40 };
  const offsetHours = getUtcOffsetMs(now, timeZone) / HOUR_MS;
  return {
    lat: SOUTHERN_ZONE_PATTERN.test(timeZone ?? '') ? -25 : 28,
    lon: wrapLongitude(offsetHours * LONGITUDE_DEG_PER_HOUR),
    latSpanDeg: 45,
    lonSpanDeg: 60,
  };
}
