import { buildModelTide, findTideExtrema } from '@/domain/tides/model-tide';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

function createSamples(levelsM: (number | null)[]) {
  return levelsM.map((seaLevelM, index) => ({ time: index * HOUR_MS, seaLevelM }));
}

/** Returns each extremum of hourly `levelsM` as [kind, hours after the first level]. */
function listExtrema(levelsM: (number | null)[]) {
  return findTideExtrema(createSamples(levelsM)).map(({ kind, time }) => [kind, time / HOUR_MS]);
}

function createSineTide(highHour: number, hourCount: number): number[] {
  return Array.from({ length: hourCount }, (_, hour) =>
    Number((2 * Math.cos((2 * Math.PI * (hour - highHour)) / 12.42)).toFixed(2)),
  );
}

describe('findTideExtrema', () => {
  test('interpolates between hours', () => {
    expect(listExtrema([0, 1.5, 1, 0])).toEqual([['high', 1.25]]);
  });

  test.each([3.1, 3.35, 3.5, 3.8])('finds a high water at hour %d within 5 minutes', (highHour) => {
    const [, hour] = listExtrema(createSineTide(highHour, 8))[0] ?? [];
    expect(Math.abs(Number(hour) - highHour) * HOUR_MS).toBeLessThan(5 * MINUTE_MS);
  });

  test.each([
    [[0, 1, 1, 0], 1.5],
    [[0, 1, 1, 1, 0], 2],
  ])('gives the flat top of %j one high water, in its middle', (levelsM, expectedHour) => {
    expect(listExtrema(levelsM)).toEqual([['high', expectedHour]]);
  });

  test('does not take a pause in a rise for a high water', () => {
    expect(listExtrema([0, 1, 1, 2, 3])).toEqual([]);
  });

  test('finds both turns of a level that stays negative', () => {
    expect(listExtrema([-0.6, -0.4, -0.6, -0.8, -0.6])).toEqual([
      ['high', 1],
      ['low', 3],
    ]);
  });

  test('does not take the last value before a null tail for a turn', () => {
    expect(listExtrema([1, 0, 1, 2, null, null])).toEqual([['low', 1]]);
  });

  test('finds no turn across a gap', () => {
    expect(listExtrema([0, 1, null, 1, 0])).toEqual([]);
  });

  test('uses only the longest run, so that kinds alternate', () => {
    expect(listExtrema([0, 1, 0, null, 0, 1, 0, -1])).toEqual([['high', 5]]);
  });

  test('ignores a fluctuation of a centimetre', () => {
    expect(listExtrema([0, 0.01, 0, 0.01, 0])).toEqual([]);
  });
});

describe('buildModelTide', () => {
  test.each([
    [3.1, 3.5],
    [3.4, 4],
  ])('delays a high water at hour %d by 30 minutes, to the half hour', (highHour, expectedHour) => {
    const tide = buildModelTide(createSamples(createSineTide(highHour, 8)), 0);
    expect(tide?.extrema[0]?.time).toBe(expectedHour * HOUR_MS);
  });

  test('applies the shift', () => {
    const tide = buildModelTide(createSamples(createSineTide(3, 8)), -90);
    expect(tide?.extrema[0]?.time).toBe(2 * HOUR_MS);
  });

  test('is null without a high or low water', () => {
    expect(buildModelTide(createSamples([null, null]), 0)).toBeNull();
  });
});
