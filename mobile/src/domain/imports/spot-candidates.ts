import { MAX_SPOT_COUNT, MAX_SPOT_NAME_LENGTH, type Position } from '../spot';
import { collapseWhitespace, getComparisonKey, shortenText } from '../text';
import type { FilePlaces } from './file-places';
import type { ImportSteps } from './import-file';
import { getVector, PositionGrid, type Vector } from './position-grid';
import { readPlaces } from './read-places';
import { scaleProgress } from './steps';

const PLACES_PER_STEP = 250;
/** The part of the progress that parsing takes. */
const PARSING_SHARE = 0.7;

type NamedPosition = Position & { name: string };

export interface SpotCandidate extends NamedPosition {
  /** The place's index in the file. */
  index: number;
  /** The comparison key of the name before it was shortened. */
  searchKey: string;
  /** The saved spot, else the earlier place, that is probably the same beach. */
  duplicate: { kind: 'spot' | 'place'; name: string; distanceM: number } | null;
}

export interface CandidateList extends Omit<FilePlaces, 'places'> {
  candidates: SpotCandidate[];
  /** What the nearest candidates are nearest to, or 'file' for the file's order. */
  order: 'phone' | 'spots' | 'file';
  /** How many more spots can be saved. */
  capacity: number;
}

export interface CandidateOptions {
  spots: readonly NamedPosition[];
  phonePosition: Position | null;
  /** Precedes the number of a place that has no name. */
  namePrefix: string;
}

/** Yields "`prefix` 1", "`prefix` 2" and so on, without the names of `spots`. */
function* generateNames(
  prefix: string,
  spots: CandidateOptions['spots'],
): Generator<string, never> {
  const usedNames = new Set(spots.map(({ name }) => name));
  for (let number = 1; ; number++) {
    if (!usedNames.has(`${prefix} ${number}`)) yield `${prefix} ${number}`;
  }
}

function findDuplicate(
  grid: PositionGrid<NamedPosition>,
  kind: 'spot' | 'place',
  position: Position,
): SpotCandidate['duplicate'] {
  const nearby = grid.findNearby(position);
  return nearby && { kind, name: nearby.candidate.name, distanceM: nearby.distanceM };
}

/** Returns the squared chord to the nearest of `origins`, which sorts as the distance does. */
function getSortKey(position: Position, origins: Vector[]): number {
  const { x, y, z } = getVector(position);
  let sortKey = Number.MAX_VALUE;
  for (const origin of origins) {
    const squaredChord = (x - origin.x) ** 2 + (y - origin.y) ** 2 + (z - origin.z) ** 2;
    if (squaredChord < sortKey) sortKey = squaredChord;
  }
  return sortKey;
}

function getOrder(isOverCapacity: boolean, { spots, phonePosition }: CandidateOptions) {
  if (isOverCapacity && phonePosition) return { order: 'phone', origins: [phonePosition] } as const;
  if (isOverCapacity && spots.length > 0) return { order: 'spots', origins: spots } as const;
  return { order: 'file', origins: [] } as const;
}

/** Names each place and marks the duplicates. With more places than fit, the nearest come first. */
export function* listSpotCandidates(
  { places, ...counts }: FilePlaces,
  options: CandidateOptions,
): ImportSteps<CandidateList> {
  const capacity = MAX_SPOT_COUNT - options.spots.length;
  const { order, origins } = getOrder(places.length > capacity, options);
  const originVectors = origins.map(getVector);
  const numberedNames = generateNames(options.namePrefix, options.spots);
  const spotGrid = new PositionGrid<NamedPosition>();
  const placeGrid = new PositionGrid<NamedPosition>();
  for (const spot of options.spots) spotGrid.addEntry(spot);

  const candidates: SpotCandidate[] = [];
  const sortKeys: number[] = [];
  for (const [index, place] of places.entries()) {
    if (index % PLACES_PER_STEP === 0) yield index / places.length;
    const fullName =
      collapseWhitespace(place.name?.normalize('NFC') ?? '') || numberedNames.next().value;
    const candidate = {
      index,
      lat: place.lat,
      lon: place.lon,
      name: shortenText(fullName, MAX_SPOT_NAME_LENGTH),
      searchKey: getComparisonKey(fullName),
      duplicate: findDuplicate(spotGrid, 'spot', place) ?? findDuplicate(placeGrid, 'place', place),
    };
    // Without duplicates, a cell holds only a few entries however dense the file is.
    if (!candidate.duplicate) placeGrid.addEntry(candidate);
    candidates.push(candidate);
    sortKeys.push(getSortKey(place, originVectors));
  }
  yield 1;
  candidates.sort((a, b) => sortKeys[a.index]! - sortKeys[b.index]! || a.index - b.index);
  return { ...counts, candidates, order, capacity };
}

export function* readSpotCandidates(
  bytes: Uint8Array,
  options: CandidateOptions,
): ImportSteps<CandidateList> {
  const filePlaces = yield* scaleProgress(readPlaces(bytes), 0, PARSING_SHARE);
  return yield* scaleProgress(listSpotCandidates(filePlaces, options), PARSING_SHARE, 1);
}
