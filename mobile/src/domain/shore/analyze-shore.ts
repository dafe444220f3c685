import { getSector, SECTORS_DEG } from '../compass';
import { DEGREE_M, getLongitudeDegreeM, wrapLongitude, type Point } from '../geometry';
import type { Position } from '../spot';
import { containsOrigin, ORIGIN, type Coast } from './coast';
import { DRIFT_RANGE_M, getUpwindArc, listOpenBearingsDeg, mergeArcs } from './drift';
import { computeExposure, LAKE_BEARING_RADIUS_M, NO_EXPOSURE, REACH_M } from './exposure';
import { getNearestPoint, listSegments } from './segments';
import type { Exposure, Shore } from './shore';

/** How far the launch can be from a position on land, and from one on water. */
const LAND_SEARCH_M = 3000;
const WATER_SEARCH_M = 10_000;
/** How far inland a lagoon can reach. */
const LAGOON_RANGE_M = 20_000;

function getKind({ facingsDeg }: Exposure): Shore['kind'] {
  if (facingsDeg.length === 0) return 'enclosed';
  return facingsDeg.length === 1 ? 'open' : 'twoSided';
}

function offsetPosition(position: Position, { x, y }: Point): Position {
  return {
    lat: position.lat + y / DEGREE_M,
    lon: wrapLongitude(position.lon + x / getLongitudeDegreeM(position)),
  };
}

/** On an islet or far from any shore, the drift starts at `position`, which faces every open sector. */
function analyzeOpenWater(position: Position, coast: Coast): Shore {
  const segments = listSegments(removeIslets(coast), DRIFT_RANGE_M);
  const openBearingsDeg = listOpenBearingsDeg(segments, ORIGIN);
  const openSectorsDeg = SECTORS_DEG.filter((sectorDeg) =>
    openBearingsDeg.some((bearingDeg) => getSector(bearingDeg) === sectorDeg),
  );
  return {
    kind: openSectorsDeg.length > 0 ? 'open' : 'enclosed',
    isLake: containsOrigin(coast.filter(({ layer }) => layer === 'lake')),
    launch: position,
    setbackM: 0,
    orientationDeg: null,
    facingsDeg: openSectorsDeg,
    offshoreArcs: mergeArcs(openBearingsDeg.map(getUpwindArc)),
  };
}

function analyzeInland(coast: Coast): Shore {
  const isNearSea = listSegments(removeIslets(coast), LAGOON_RANGE_M).some(({ isLake }) => !isLake);
  return { kind: 'inland', isLake: false, launch: null, setbackM: 0, isNearSea, ...NO_EXPOSURE };
}

function removeIslets(coast: Coast): Coast {
  return coast.filter(({ layer }) => layer !== 'islet');
}

/** Returns null when no shore is within `searchRadiusM`. */
function analyzeNearestShore(
  position: Position,
  coast: Coast,
  searchRadiusM: number,
): Shore | null {
  const rings = removeIslets(coast);
  const candidates = listSegments(rings, searchRadiusM + REACH_M);
  const nearestM = Math.min(...candidates.map(({ distanceM }) => distanceM));
  const nearest = candidates.find(({ distanceM }) => distanceM === nearestM);
  if (!nearest || nearestM > searchRadiusM) return null;
  const radiusM = Math.max(nearestM + REACH_M, nearest.isLake ? LAKE_BEARING_RADIUS_M : 0);
  const segments = candidates
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM);
  const exposure = computeExposure(segments, nearest);
  const setbackM = containsOrigin(rings) ? nearestM : 0;
  const launch = offsetPosition(position, getNearestPoint(nearest, ORIGIN));
  return { kind: getKind(exposure), isLake: nearest.isLake, launch, setbackM, ...exposure };
}

/** `readCoast` resolves to the coast within a radius of `position`, which is its origin. */
export async function analyzeShore(
  { lat, lon }: Position,
  readCoast: (radiusM: number) => Promise<Coast>,
): Promise<Shore> {
  const position = { lat, lon };
  const coast = await readCoast(LAND_SEARCH_M + REACH_M);
  if (containsOrigin(coast.filter(({ layer }) => layer === 'islet'))) {
    return analyzeOpenWater(position, coast);
  }
  const shore = analyzeNearestShore(position, coast, LAND_SEARCH_M);
  if (shore) return shore;
  if (containsOrigin(removeIslets(coast))) {
    return analyzeInland(await readCoast(LAGOON_RANGE_M));
  }
  const widerCoast = await readCoast(WATER_SEARCH_M + REACH_M);
  return (
    analyzeNearestShore(position, widerCoast, WATER_SEARCH_M) ?? analyzeOpenWater(position, coast)
  );
}
