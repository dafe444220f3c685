import type { NearbyGauge } from '@/domain/tides/gauge';
import type { SpotTide } from '@/domain/tides/tide';
import { HOUR_MS } from '@/domain/time';

/** Builds a gauge with a range of 4 m, from 1 m to 5 m above chart datum. */
export function buildGauge(overrides: Partial<NearbyGauge> = {}): NearbyGauge {
  return {
    id: 'test/harbour',
    name: 'Harbour',
    attribution: 'Test gauges',
    distanceM: 10_000,
    meanLevelM: 3,
    constituents: [['S2', 2, 0]],
    ...overrides,
  };
}

/** Builds a tide that turns every 6 hours, from a day before `highWaterTime` to a day after it. */
export function buildTide(highWaterTime: number, overrides: Partial<SpotTide> = {}): SpotTide {
  return {
    gauge: buildGauge(),
    shiftMinutes: 0,
    extrema: Array.from({ length: 9 }, (_, index) => ({
      kind: index % 2 === 0 ? 'high' : 'low',
      time: highWaterTime + (index - 4) * 6 * HOUR_MS,
      levelM: index % 2 === 0 ? 5 : 1,
    })),
    ...overrides,
  };
}
