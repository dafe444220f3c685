import fc from 'fast-check';

import { findNearest, getDistanceM } from '@/domain/distance';
import { readTrack } from '@/domain/imports/read-track';
import type { Fix } from '@/domain/imports/recording';

import { runSteps } from '../../helpers/import-steps';
import {
  buildFitTrack,
  buildFixes,
  buildGpxTrack,
  movePosition,
  RECORDING_ORIGIN,
  RECORDING_START_TIME,
} from '../../helpers/recording-builders';

/** 6,000 m in 10 minutes, at 19.4 kt. */
const FIXES = buildFixes();

const readFixes = (fixes: Fix[]) => runSteps(readTrack(buildFitTrack(fixes)));

function displaceFixes(isDisplaced: (index: number) => boolean, offsetM: number, bearingDeg = 85) {
  return FIXES.map((fix, index) =>
    isDisplaced(index) ? { ...fix, ...movePosition(fix, offsetM, bearingDeg) } : fix,
  );
}

function expectCleanMetrics(fixes: Fix[]): void {
  const { distanceM, bestSpeedKt } = readFixes(fixes);
  expect(Math.abs(distanceM / 6000 - 1)).toBeLessThan(0.03);
  expect(Math.abs((bestSpeedKt ?? 0) - 19.4)).toBeLessThan(1.5);
}

test('ignores a spike of any size, direction and position', () => {
  const property = fc.property(
    fc.nat(600),
    fc.integer({ min: 1, max: 3 }),
    fc.constantFrom(10, 20, 30, 100, 1000, 500_000),
    fc.nat(359),
    (start, count, offsetM, bearingDeg) => {
      const isSpike = (index: number) => index >= start && index < start + count;
      expectCleanMetrics(displaceFixes(isSpike, offsetM, bearingDeg));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 100 });
});

test('ignores frequent spikes', () => {
  expectCleanMetrics(displaceFixes((index) => index % 10 === 5, 300));
});

test('ignores fixes at 0,0', () => {
  expectCleanMetrics(FIXES.map((fix, index) => (index % 3 ? fix : { ...fix, lat: 0, lon: 0 })));
});

test.each([1, 30])('starts after %i stale fixes', (staleCount) => {
  const { startTime } = readFixes(displaceFixes((index) => index < staleCount, 40_000));
  expect(startTime).toBe(RECORDING_START_TIME + staleCount * 1000);
});

test('ignores a first fix from an unset clock', () => {
  const firstFix = { ...RECORDING_ORIGIN, time: Date.UTC(2000, 0) };
  expect(readFixes([firstFix, ...FIXES])).toEqual(readFixes(FIXES));
});

test('keeps the fixes before a correction of the position', () => {
  const fixes = displaceFixes((index) => index >= 120, 60);
  expectCleanMetrics(fixes);
  expect(readFixes(fixes).startTime).toBe(RECORDING_START_TIME);
});

test('does not count the displacement during a pause', () => {
  const startTime = RECORDING_START_TIME + 3_600_000;
  const origin = movePosition(RECORDING_ORIGIN, 30_000, 0);
  expect(readFixes([...FIXES, ...buildFixes({ startTime, origin })])).toMatchObject({
    endTime: startTime + 600_000,
    distanceM: expect.closeTo(12_000, -2),
    bestSpeedKt: 19.4,
  });
});

test('counts a loss of signal as a straight line', () => {
  expectCleanMetrics(FIXES.filter((_, index) => index < 200 || index > 350));
});

test('accepts duplicate and unordered times', () => {
  expect(readFixes([...FIXES.slice(300), ...FIXES])).toEqual(readFixes(FIXES));
});

test('measures a sparse, irregular recording', () => {
  expectCleanMetrics(FIXES.filter((_, index) => [0, 1, 8].includes(index % 20)));
});

test('measures a recording at 10 Hz', () => {
  const fixes = buildFixes({ speed: 1 }).map((fix, index) => ({
    ...fix,
    time: RECORDING_START_TIME + index * 100,
  }));
  const track = runSteps(readTrack(buildGpxTrack([fixes])));
  expect(track).toMatchObject({ distanceM: expect.closeTo(600, -1.5), bestSpeedKt: 19.4 });
});

test('has a distance but no speed with a fix every two minutes', () => {
  const track = readFixes(FIXES.filter((_, index) => index % 120 === 0));
  expect(track).toMatchObject({ distanceM: expect.closeTo(6000, -2), bestSpeedKt: null });
});

test('has no speed under 10 seconds', () => {
  expect(readFixes(FIXES.slice(0, 10)).bestSpeedKt).toBeNull();
});

test('averages a burst of 5 seconds over 10 seconds', () => {
  const fixes = FIXES.map((fix, index) => {
    const gainM = 4 * Math.min(5, Math.max(0, index - 100));
    return { ...fix, ...movePosition(fix, gainM, 85) };
  });
  expect(readFixes(fixes).bestSpeedKt).toBe(23.3);
});

test('counts no distance for stationary jitter', () => {
  const fixes = FIXES.map(({ time }, index) => ({
    ...movePosition(RECORDING_ORIGIN, index % 5, index * 137),
    time,
  }));
  expect(readFixes(fixes).distanceM).toBe(0);
});

test('crosses the antimeridian', () => {
  const fixes = buildFixes({ origin: { lat: -16.8, lon: 179.98 } });
  expectCleanMetrics(fixes);
  expect(readFixes(fixes).points.map(({ lon }) => Math.sign(lon))).toEqual([1, -1]);
});

test('keeps every tack of a 3-hour track', () => {
  const fixes = buildFixes({ durationS: 10_800, tackSeconds: 90 });
  const { points } = readFixes(fixes);
  const tacks = fixes.filter((_, index) => index % 90 === 0);
  expect(tacks.filter((tack) => !findNearest(tack, points, 25))).toEqual([]);
});

test('keeps 300 points and both ends of a track with more tacks', () => {
  const fixes = buildFixes({ durationS: 10_001, tackSeconds: 20 });
  const { points } = readFixes(fixes);
  expect(points).toHaveLength(300);
  expect(points[0]).toEqual(RECORDING_ORIGIN);
  expect(getDistanceM(points[299]!, fixes.at(-1)!)).toBeLessThan(2);
});
