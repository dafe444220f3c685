import type { Position } from '@/domain/spot';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

/** The real model's high and low waters are also earlier than the gauges'. */
const MODEL_LEAD_MS = 35 * MINUTE_MS;

const EPOCH = Date.parse('2027-01-01T00:00Z');
/** M2, S2, N2, K2, MU2, M4 and MS4: degrees per hour, and the astronomical argument at EPOCH. */
const CONSTITUENTS = [
  { speed: 28.9841042, argumentDeg: 167 },
  { speed: 30, argumentDeg: 0 },
  { speed: 28.4397295, argumentDeg: 72 },
  { speed: 30.0821373, argumentDeg: 211 },
  { speed: 27.9682085, argumentDeg: 334 },
  { speed: 57.9682085, argumentDeg: 335 },
  { speed: 58.9841042, argumentDeg: 167 },
];

/** The gauges near the sample spots: Le Crouesty, Port Tudy, Roscoff and Saint-Malo. */
const GAUGES = [
  {
    lat: 47.54,
    lon: -2.9,
    amplitudesM: [1.63, 0.59, 0.34, 0.17, 0.05, 0.15, 0.06],
    phasesDeg: [103, 136, 84, 134, 69, 37, 121],
  },
  {
    lat: 47.64,
    lon: -3.45,
    amplitudesM: [1.49, 0.54, 0.31, 0.15, 0.05, 0.08, 0.03],
    phasesDeg: [99, 131, 79, 129, 59, 30, 122],
  },
  {
    lat: 48.72,
    lon: -3.97,
    amplitudesM: [2.69, 1, 0.53, 0.29, 0.13, 0.11, 0.07],
    phasesDeg: [142, 188, 124, 185, 151, 143, 195],
  },
  {
    lat: 48.64,
    lon: -2.03,
    amplitudesM: [3.67, 1.43, 0.72, 0.41, 0.26, 0.26, 0.2],
    phasesDeg: [178, 228, 161, 225, 197, 280, 336],
  },
];

/** Returns the level above mean sea level at the nearest of GAUGES, however far that is. */
export function getFakeSeaLevelM(position: Position, time: number): number {
  const getDistanceDeg = ({ lat, lon }: Position) =>
    Math.hypot(lat - position.lat, (lon - position.lon) * 0.67);
  const { amplitudesM, phasesDeg } = GAUGES.reduce((nearest, gauge) =>
    getDistanceDeg(gauge) < getDistanceDeg(nearest) ? gauge : nearest,
  );
  const hours = (time + MODEL_LEAD_MS - EPOCH) / HOUR_MS;
  return CONSTITUENTS.reduce((levelM, { speed, argumentDeg }, index) => {
    const angleDeg = speed * hours + argumentDeg - phasesDeg[index]!;
    return levelM + amplitudesM[index]! * Math.cos((angleDeg * Math.PI) / 180);
  }, 0);
}
