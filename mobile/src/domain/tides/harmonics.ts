import { astro, constituents as CONSTITUENT_MODELS } from '@neaps/tide-predictor';

import { RADIANS_PER_DEGREE } from '../geometry';
import { HOUR_MS, type TimeRange } from '../time';
import type { NearbyGauge } from './gauge';
import type { TideExtremum } from './tide';

/** Narrows an hour to under a minute. */
const BISECTION_COUNT = 6;

/** One term of the level: amplitudeM × cos(speed × hours + phase), in radians. */
interface Harmonic {
  amplitudeM: number;
  speed: number;
  phase: number;
}

function buildHarmonics(constituents: NearbyGauge['constituents'], epoch: number): Harmonic[] {
  const astronomy = astro(new Date(epoch));
  return constituents.flatMap(([name, amplitudeM, phaseDeg]) => {
    const model = CONSTITUENT_MODELS[name];
    if (!model) return [];
    const { f: nodeFactor, u: nodeAngleDeg } = model.correction(astronomy);
    return {
      amplitudeM: amplitudeM * nodeFactor,
      speed: model.speed * RADIANS_PER_DEGREE,
      phase: (model.value(astronomy) + nodeAngleDeg - phaseDeg) * RADIANS_PER_DEGREE,
    };
  });
}

function getLevelM(harmonics: Harmonic[], hours: number): number {
  return harmonics.reduce(
    (levelM, { amplitudeM, speed, phase }) => levelM + amplitudeM * Math.cos(speed * hours + phase),
    0,
  );
}

function isRising(harmonics: Harmonic[], hours: number): boolean {
  const { sin } = Math;
  let slope = 0;
  for (let index = 0; index < harmonics.length; index++) {
    const { amplitudeM, speed, phase } = harmonics[index]!;
    slope -= amplitudeM * speed * sin(speed * hours + phase);
  }
  return slope > 0;
}

/**
 * Returns the turning points of `constituents` about mean sea level, in a `range` of a few weeks.
 * The predictor's own search takes three times as long without a JIT: it resolves seconds, and
 * repeats the node corrections for every day.
 */
export function findHarmonicExtrema(
  constituents: NearbyGauge['constituents'],
  { startTime, endTime }: TimeRange,
): TideExtremum[] {
  const epoch = Math.round((startTime + endTime) / 2 / HOUR_MS) * HOUR_MS;
  const harmonics = buildHarmonics(constituents, epoch);
  const startHours = Math.floor((startTime - epoch) / HOUR_MS);
  const endHours = (endTime - epoch) / HOUR_MS;
  const extrema: TideExtremum[] = [];
  let wasRising = isRising(harmonics, startHours);

  for (let hours = startHours; hours < endHours; hours++) {
    if (isRising(harmonics, hours + 1) === wasRising) continue;
    let turnHours = hours + 0.5;
    for (let count = 1; count <= BISECTION_COUNT; count++) {
      turnHours += (isRising(harmonics, turnHours) === wasRising ? 0.5 : -0.5) / 2 ** count;
    }
    extrema.push({
      kind: wasRising ? 'high' : 'low',
      time: epoch + turnHours * HOUR_MS,
      levelM: getLevelM(harmonics, turnHours),
    });
    wasRising = !wasRising;
  }
  return extrema;
}
