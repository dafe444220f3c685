import { createTidePredictor } from '@neaps/tide-predictor';

import type { Position } from '@/domain/spot';
import { selectGauge } from '@/domain/tides/gauge';
import { readNearbyGauges } from '@/domain/tides/gauge-asset';
import { predictGaugeTide, removeMinorExtrema } from '@/domain/tides/gauge-tide';
import { buildModelTide } from '@/domain/tides/model-tide';
import { listTideExtrema, type TideExtremum } from '@/domain/tides/tide';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { SAMPLE_SPOTS } from '../../dev/sample-data/sample-spots';
import { getFakeSea } from '../fakes/fake-weather';
import { createFileBundledData } from '../fakes/file-bundled-data';
import { TEST_NOW } from '../helpers/builders';
import { buildGauge } from '../helpers/tide-builders';

const { readBytes } = createFileBundledData();
const readGauges = (position: Position) =>
  readNearbyGauges((offset, length) => readBytes('tide-gauges', offset, length), position);

describe('the gauge asset', () => {
  test('gives the nearest five gauges, with their distance and attribution', async () => {
    const gauges = await readGauges({ lat: 47.609, lon: -3.166 });
    expect(gauges.map(({ name, distanceM }) => [name, Math.round(distanceM / 1000)])).toEqual([
      ['Port Tudy', 21],
      ['Le Crouesty', 22],
      ['Concarneau', 63],
      ['Saint Nazaire', 82],
      ['Montoir-de-Bretagne', 86],
    ]);
    expect(gauges[0]?.attribution).toContain('TICON-4');
  });

  test('keeps the offsets of a subordinate gauge', async () => {
    const [gauge] = await readGauges({ lat: 21.87, lon: -160.235 });
    expect(gauge?.offsets).toEqual({
      time: { high: -16, low: -11 },
      height: { high: 0.77, low: 0.77, type: 'ratio' },
    });
  });

  test('finds a gauge across longitude 180', async () => {
    const gauges = await readGauges({ lat: -18.1, lon: -179.9 });
    expect(gauges[0]?.name).toBe('Moala Island');
  });

  test('corrects a permuted name', async () => {
    expect((await readGauges({ lat: 50.59, lon: -4.83 }))[0]?.name).toBe('Port Isaac');
  });

  test('has no gauge in the middle of an ocean', async () => {
    expect(await readGauges({ lat: 30, lon: -45 })).toEqual([]);
  });

  test('rejects when it is truncated', async () => {
    const gauges = readNearbyGauges(async () => new Uint8Array(2), { lat: 0, lon: 0 });
    await expect(gauges).rejects.toThrow('has 2 of 4 bytes');
  });
});

describe('selectGauge', () => {
  const nearGauge = buildGauge({ id: 'near', distanceM: 40_000 });
  const distantGauge = buildGauge({ id: 'far', distanceM: 40_001 });

  test.each([
    [null, nearGauge],
    ['far', distantGauge],
    ['removed', nearGauge],
    ['model', null],
  ])('resolves the source %s', (tideSource, expectedGauge) => {
    expect(selectGauge([nearGauge, distantGauge], tideSource)).toBe(expectedGauge);
  });

  test('selects the model when the nearest gauge is beyond 40 km', () => {
    expect(selectGauge([distantGauge], null)).toBeNull();
  });
});

describe('predictGaugeTide', () => {
  const startTime = Date.parse('2019-03-01T01:00Z');
  const range = { startTime, endTime: startTime + 12 * HOUR_MS };
  const listExtrema = (gauge = buildGauge(), shiftMinutes = 0) =>
    listTideExtrema(predictGaugeTide(gauge, range, shiftMinutes), range).map(
      ({ kind, time, levelM }) =>
        `${kind} ${new Date(time).toISOString().slice(11, 16)} ${levelM.toFixed(1)}`,
    );

  test('predicts a past date, above chart datum', () => {
    expect(listExtrema()).toEqual(['low 06:00 1.0', 'high 12:00 5.0']);
  });

  test('applies the shift', () => {
    expect(listExtrema(buildGauge(), -45)).toEqual(['low 05:15 1.0', 'high 11:15 5.0']);
  });

  test.each([
    ['fixed', ['low 05:50 1.5', 'high 12:20 5.8']],
    ['ratio', ['low 05:50 0.5', 'high 12:20 4.0']],
  ] as const)('applies the %s offsets of a subordinate gauge', (type, expectedExtrema) => {
    const offsets = { time: { high: 20, low: -10 }, height: { high: 0.8, low: 0.5, type } };
    expect(listExtrema(buildGauge({ offsets }))).toEqual(expectedExtrema);
  });

  test.each([
    ['a reference', { lat: 48.64, lon: -2.03 }],
    ['a subordinate', { lat: 21.87, lon: -160.235 }],
  ])('agrees with the predictor’s own search at %s gauge', async (_, position) => {
    const gauge = (await readGauges(position))[0]!;
    const longRange = { startTime, endTime: startTime + 15 * DAY_MS };
    const expectedExtrema = createTidePredictor(
      gauge.constituents.map(([name, amplitude, phase]) => ({ name, amplitude, phase })),
      { offset: gauge.meanLevelM },
    ).getExtremesPrediction({
      start: new Date(startTime - DAY_MS),
      end: new Date(longRange.endTime + DAY_MS),
      offsets: gauge.offsets,
    });

    const extrema = listTideExtrema(predictGaugeTide(gauge, longRange), longRange);

    expect(extrema.length).toBeGreaterThan(40);
    for (const { time, levelM } of extrema) {
      const match = expectedExtrema.find((item) => Math.abs(+item.time - time) <= 2 * MINUTE_MS);
      expect(match?.level).toBeCloseTo(levelM, 1);
    }
  });

  test('has no extremum at a gauge without a tide', () => {
    expect(listExtrema(buildGauge({ constituents: [] }))).toEqual([]);
  });
});

describe('removeMinorExtrema', () => {
  /** Takes extrema as "kind hour level, …", and returns the hours of those that remain. */
  function listRemainingHours(text: string): number[] {
    const extrema = text.split(', ').map((item) => {
      const [kind, hour, levelM] = item.split(' ');
      return { kind, time: Number(hour) * HOUR_MS, levelM: Number(levelM) } as TideExtremum;
    });
    return removeMinorExtrema(extrema).map(({ time }) => time / HOUR_MS);
  }

  test.each([
    ['keeps the higher of two high waters', 'low 0 0, high 5 2, high 7 2.1, low 12 0', [0, 7, 12]],
    ['drops a short dip', 'low 0 0, high 4 2, low 6 1.7, high 8 1.8, low 12 0', [0, 4, 12]],
    ['drops a long dip', 'low 0 0, high 4 2, low 8 1.7, high 9 1.75, low 12 0', [0, 4, 12]],
    ['keeps the fast flood of an estuary', 'high 0 4, low 10 0, high 12 4.2', [0, 10, 12]],
  ])('%s', (_, text, expectedHours) => {
    expect(listRemainingHours(text)).toEqual(expectedHours);
  });
});

test.each(SAMPLE_SPOTS.filter(({ isFlatWater }) => !isFlatWater))(
  'the fake sea level at $name gives the tide of its gauge within 45 minutes',
  async (spot) => {
    const range = { startTime: TEST_NOW, endTime: TEST_NOW + 12 * DAY_MS };
    const [gauge] = await readGauges(spot);
    const samples = Array.from({ length: 12 * 24 }, (_, index) => {
      const time = TEST_NOW + index * HOUR_MS;
      return { time, seaLevelM: getFakeSea(spot, time).seaLevelM };
    });
    const { extrema } = predictGaugeTide(gauge!, range);
    const errorsMs = buildModelTide(samples, 0)!.extrema.map(({ kind, time }) =>
      Math.min(...extrema.filter((e) => e.kind === kind).map((e) => Math.abs(e.time - time))),
    );
    expect(Math.max(...errorsMs) / MINUTE_MS).toBeLessThanOrEqual(45);
  },
);
