import { HOUR_MS } from '../time';
import type { SeaStatus } from './forecast';
import { hasWaves, type Column, type MarineSeries } from './forecast-series';

/** A wave model's answer (null for no sea data), or the reason why there is none. */
export type SeaInput = MarineSeries | null | 'flatWater' | 'loading' | 'failed';

type WaveColumn = Exclude<keyof MarineSeries, 'startTime'>;

function getSeries(input: SeaInput): MarineSeries | null {
  return input && typeof input === 'object' && hasWaves(input.swellM) ? input : null;
}

/** Takes height, period and direction from `longRange` for each hour that has no wave height. */
function extendWaves(series: MarineSeries, longRange: MarineSeries): MarineSeries {
  const offset = (series.startTime - longRange.startTime) / HOUR_MS;
  const length = Math.max(series.swellM.length, longRange.swellM.length - offset);
  function mergeColumn(name: WaveColumn, heightName: WaveColumn): Column {
    const column = series[name].slice();
    for (let index = 0; index < length; index++) {
      if (typeof series[heightName][index] === 'number') continue;
      column[index] = longRange[name][index + offset] ?? null;
    }
    return column;
  }
  return {
    ...series,
    swellM: mergeColumn('swellM', 'swellM'),
    swellPeriodS: mergeColumn('swellPeriodS', 'swellM'),
    swellDirDeg: mergeColumn('swellDirDeg', 'swellM'),
    surfHeightM: mergeColumn('surfHeightM', 'surfHeightM'),
    surfPeriodS: mergeColumn('surfPeriodS', 'surfHeightM'),
    surfDirDeg: mergeColumn('surfDirDeg', 'surfHeightM'),
  };
}

/** Joins the two wave models. The sea is absent only if both have answered that it is. */
export function joinWaveModels(
  sea: SeaInput,
  longRangeSea: SeaInput,
): { marine: MarineSeries | null; seaStatus: SeaStatus } {
  if (sea === 'flatWater' || sea === 'loading') return { marine: null, seaStatus: sea };
  const series = getSeries(sea);
  const longRange = getSeries(longRangeSea);
  const marine = series && longRange ? extendWaves(series, longRange) : (series ?? longRange);
  if (sea === 'failed' || longRangeSea === 'failed') {
    return { marine, seaStatus: marine ? 'partial' : 'failed' };
  }
  if (marine) return { marine, seaStatus: 'available' };
  return { marine, seaStatus: longRangeSea === 'loading' ? 'loading' : 'absent' };
}
