import { parseDecimal } from './decimal';
import { isLink, readMapLink } from './map-link';
import type { Position } from './spot';

export type Axis = 'latitude' | 'longitude';

/** The text of the two coordinate fields. */
export type PositionText = Record<Axis, string>;

export type CoordinateProblem =
  | 'empty'
  | 'noDigits'
  | 'placeName'
  | 'unreadable'
  | 'ambiguous'
  | 'pair'
  | 'linkWithoutPosition'
  | 'wrongAxis'
  | 'signAndHemisphere'
  | 'minutesOutOfRange'
  | 'outOfRange';

type CoordinateResult = { degrees: number } | { problem: CoordinateProblem };

/** Five decimals of a degree are about one metre. */
export const COORDINATE_DECIMALS = 5;

const MAX_TEXT_LENGTH = 100;

/** O is the French "ouest". */
const AXES = {
  latitude: { limitDeg: 90, hemispheres: ['N', 'S'] },
  longitude: { limitDeg: 180, hemispheres: ['E', 'W', 'O'] },
};
const NEGATIVE_HEMISPHERES = ['S', 'W', 'O'];

const NUMBER_PATTERN = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
const SIGN_AND_HEMISPHERE = /^([NSEWO]?) ?([+-]?) ?(.*?) ?([NSEWO]?)$/;
/** Each pattern captures degrees, then any minutes and seconds. Only the last has a fraction. */
const SYMBOL_PATTERNS = [
  new RegExp(`^${NUMBER_PATTERN} ?°?$`),
  new RegExp(String.raw`^(\d+) ?° ?${NUMBER_PATTERN} ?'?$`),
  new RegExp(String.raw`^(\d+) ?° ?(\d+) ?' ?${NUMBER_PATTERN} ?"?$`),
];
/** "47 39.5" could be a pair, so these apply only beside a hemisphere letter. */
const SPACED_PATTERNS = [
  new RegExp(String.raw`^(\d+) ${NUMBER_PATTERN}$`),
  new RegExp(String.raw`^(\d+) (\d+) ${NUMBER_PATTERN}$`),
];
/** "47 39.5", "47, 65" and "47,65,2" can each be parsed in two ways. */
const AMBIGUOUS_PATTERN = new RegExp(String.raw`^[+-]?\d+(?:[ ,]${NUMBER_PATTERN}|, \d+)$`);
const PAIR_SEPARATOR = / ?[,;/] ?| /g;

interface Notation {
  sign: string;
  hemisphere: string;
  /** Degrees, then any minutes and seconds. */
  parts: number[];
}

/** Maps typographic variants, as phone keyboards and web pages produce them, to one form. */
function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\u2212\u2010-\u2014]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

function readNotation(normalizedText: string): Notation | null {
  const [, prefix = '', sign = '', body = '', suffix = ''] =
    SIGN_AND_HEMISPHERE.exec(normalizedText) ?? [];
  if (prefix && suffix) return null;
  const hemisphere = prefix || suffix;
  const patterns = hemisphere ? [...SYMBOL_PATTERNS, ...SPACED_PATTERNS] : SYMBOL_PATTERNS;
  const match = patterns.map((pattern) => pattern.exec(body)).find(Boolean);
  if (!match) return null;
  const parts = match.slice(1).map(parseDecimal);
  return parts.every((part) => part !== null) ? { sign, hemisphere, parts } : null;
}

function isOnAxis({ hemisphere }: Notation, axis: Axis): boolean {
  return hemisphere === '' || AXES[axis].hemispheres.includes(hemisphere);
}

/** Assigns an axis to each of the two texts. Longitude may come first when both have a hemisphere letter. */
function assignAxes(firstText: string, secondText: string): PositionText | null {
  const first = readNotation(firstText);
  const second = readNotation(secondText);
  if (!first || !second) return null;
  if (isOnAxis(first, 'latitude') && isOnAxis(second, 'longitude')) {
    return { latitude: firstText, longitude: secondText };
  }
  if (!isOnAxis(first, 'latitude') && !isOnAxis(second, 'longitude')) {
    return { latitude: secondText, longitude: firstText };
  }
  return null;
}

/** Returns the position of a map link, or the only split that parses. Ranges are not checked. */
export function splitCoordinatePair(text: string): PositionText | null {
  if (isLink(text)) return readMapLink(text);
  if (text.length > MAX_TEXT_LENGTH) return null;
  const pairText = normalizeText(text).replace(/^\( ?(.*?) ?\)$/, '$1');
  if (readNotation(pairText) || AMBIGUOUS_PATTERN.test(pairText)) return null;
  const [pair, otherPair] = [...pairText.matchAll(PAIR_SEPARATOR)]
    .map(({ index, 0: separator }) =>
      assignAxes(pairText.slice(0, index), pairText.slice(index + separator.length)),
    )
    .filter((candidate) => candidate !== null);
  return pair && !otherPair ? pair : null;
}

function getSyntaxProblem(normalizedText: string): CoordinateProblem {
  if (normalizedText === '') return 'empty';
  if (!/\d/.test(normalizedText)) return /[A-Z]{2}/.test(normalizedText) ? 'placeName' : 'noDigits';
  if (splitCoordinatePair(normalizedText)) return 'pair';
  return AMBIGUOUS_PATTERN.test(normalizedText) ? 'ambiguous' : 'unreadable';
}

/** Reads one coordinate in decimal degrees, degrees and minutes, or degrees, minutes and seconds. */
export function parseCoordinate(text: string, axis: Axis): CoordinateResult {
  if (isLink(text)) return { problem: readMapLink(text) ? 'pair' : 'linkWithoutPosition' };
  if (text.length > MAX_TEXT_LENGTH) return { problem: 'unreadable' };
  const normalizedText = normalizeText(text);
  const notation = readNotation(normalizedText);
  if (!notation) return { problem: getSyntaxProblem(normalizedText) };

  const { sign, hemisphere, parts } = notation;
  const [degrees = 0, minutes = 0, seconds = 0] = parts;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  if (!isOnAxis(notation, axis)) return { problem: 'wrongAxis' };
  if (sign && hemisphere) return { problem: 'signAndHemisphere' };
  if (minutes >= 60 || seconds >= 60) return { problem: 'minutesOutOfRange' };
  if (magnitude > AXES[axis].limitDeg) return { problem: 'outOfRange' };

  const isNegative = sign === '-' || NEGATIVE_HEMISPHERES.includes(hemisphere);
  return { degrees: isNegative && magnitude > 0 ? -magnitude : magnitude };
}

/** Returns the two coordinates of a pair that either field holds, else `text` itself. */
export function resolveCoordinatePair(text: PositionText): PositionText {
  return splitCoordinatePair(text.latitude) ?? splitCoordinatePair(text.longitude) ?? text;
}

/** Returns null unless both coordinates are valid. */
export function parsePosition(text: PositionText): Position | null {
  const { latitude, longitude } = resolveCoordinatePair(text);
  const lat = parseCoordinate(latitude, 'latitude');
  const lon = parseCoordinate(longitude, 'longitude');
  return 'degrees' in lat && 'degrees' in lon ? { lat: lat.degrees, lon: lon.degrees } : null;
}

/** Returns `text` in the opposite hemisphere, for keypads that have no minus key. */
export function negateCoordinateText(text: string): string {
  const normalizedText = normalizeText(text);
  const hemisphere = readNotation(normalizedText)?.hemisphere;
  if (hemisphere) {
    const oppositeHemispheres: Record<string, string> = { N: 'S', S: 'N', E: 'W', W: 'E', O: 'E' };
    return normalizedText.replace(hemisphere, oppositeHemispheres[hemisphere] ?? hemisphere);
  }
  const unsignedText = normalizedText.replace(/^[+-] ?/, '');
  return normalizedText.startsWith('-') ? unsignedText : `−${unsignedText}`;
}
