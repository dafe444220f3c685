import type { PositionText } from './coordinates';

const MAX_LINK_LENGTH = 4000;

const LINK = /https?:\/\/|\bgeo:|[a-z]\.[a-z]{2,}\//i;
/** Other services use the same parameters, some with the longitude first. */
const SUPPORTED_LINK =
  /(?:^|[\s/.])(?:google(?:\.[a-z]{2,3}){1,2}|maps\.apple\.com|openstreetmap\.org|osm\.org)[/?#].*|\bgeo:.*/i;

const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;
/** The lookahead rejects an address such as "12,14 Main Street", and decimal commas. */
const PAIR = String.raw`${DEGREES},[+ ]*${DEGREES}(?!\.?\d|[+ ]*(?:[a-z]|%[c-e])|,[+ ]*-?\d+,\d)`;

/** Each pattern captures a latitude, then a longitude. */
const PLACE_PATTERNS = [
  // Google lists earlier selections before the current one.
  `^.*!3d${DEGREES}!4d${DEGREES}`,
  `^(?=.*[?&]mlat=${DEGREES})(?=.*[?&]mlon=${DEGREES})`,
  `[?&](?:q|query|coordinate|daddr|destination)=(?:loc:)?${PAIR}`,
  `/maps/(?:place|search)/${PAIR}`,
].map((source) => new RegExp(source, 'i'));
const CENTRE_PATTERNS = [
  `[?&](?:ll|center)=${PAIR}`,
  `/@${PAIR}`,
  `[#&]map=[\\d.]+/${DEGREES}/${DEGREES}`,
  `^geo:${PAIR}`,
].map((source) => new RegExp(source, 'i'));
/** A route's map is centred between its ends. */
const ROUTE = /\/dir\/|\/directions/i;

export function isLink(text: string): boolean {
  return LINK.test(text);
}

function decodeAscii(text: string): string {
  return text.replace(/%[2-7][\da-f]/gi, decodeURIComponent);
}

/** Returns the place of the map link in `text`, else its centre, else null. */
export function readMapLink(text: string): PositionText | null {
  if (text.length > MAX_LINK_LENGTH) return null;
  const link = decodeAscii(SUPPORTED_LINK.exec(text)?.[0] ?? '');
  const patterns = ROUTE.test(link) ? PLACE_PATTERNS : [...PLACE_PATTERNS, ...CENTRE_PATTERNS];
  const [, latitude, longitude] = patterns.map((pattern) => pattern.exec(link)).find(Boolean) ?? [];
  if (!latitude || !longitude) return null;
  // "geo:0,0" stands for no position.
  return Number(latitude) === 0 && Number(longitude) === 0 ? null : { latitude, longitude };
}
