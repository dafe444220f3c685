import fc from 'fast-check';

import { TIDE_STAGES, type TideRule } from '@/domain/spot-rules';
import { getTideState, sampleTideCurve } from '@/domain/tides/tide';
import { checkTideRule, listTideSpans, moveTideSpanEdge } from '@/domain/tides/tide-rule';
import { DAY_MS, HOUR_MS } from '@/domain/time';

import { buildTide } from '../helpers/tide-builders';

/** High waters at 04:00 and 16:00 of the day that starts at time 0. */
const TIDE = buildTide(16 * HOUR_MS);
const DAY = { startTime: 0, endTime: DAY_MS };
const HIGH_RULE: TideRule = { stage: 'high', minutesBefore: 120, minutesAfter: 120 };

function listPassingHours(rule: TideRule): number[] {
  const hours = Array.from({ length: 12 }, (_, index) => 10 + index);
  return hours.filter((hour) => checkTideRule(rule, TIDE, hour * HOUR_MS) === 'pass');
}

describe('checkTideRule', () => {
  test('passes the rows 14 to 17 for 2 h around a high water at 16:00', () => {
    expect(listPassingHours(HIGH_RULE)).toEqual([14, 15, 16, 17]);
  });

  test.each([13, 18])('fails the row %d', (hour) => {
    expect(checkTideRule(HIGH_RULE, TIDE, hour * HOUR_MS)).toBe('fail');
  });

  test('passes mid tide both rising and falling', () => {
    const rule: TideRule = { stage: 'mid', minutesBefore: 60, minutesAfter: 0 };
    expect(listPassingHours(rule)).toEqual([12, 18]);
  });

  test('passes around low water', () => {
    expect(listPassingHours({ ...HIGH_RULE, stage: 'low' })).toEqual([10, 11, 20, 21]);
  });

  test.each([null, 'loading', 'failed'] as const)('is missing for the tide %s', (tide) => {
    expect(checkTideRule(HIGH_RULE, tide, 0)).toBe('missing');
  });

  test.each([-3, 3])('is missing %d days away, outside the data', (dayCount) => {
    expect(checkTideRule(HIGH_RULE, TIDE, dayCount * DAY_MS)).toBe('missing');
  });

  test('passes without a rule, even with no tide', () => {
    expect(checkTideRule(null, null, 0)).toBe('pass');
  });

  test('passes exactly the hours whose middle is in a span', () => {
    const minutes = fc.integer({ min: 1, max: 360 });
    const stage = fc.constantFrom(...TIDE_STAGES);
    const rules = fc.record({ stage, minutesBefore: minutes, minutesAfter: minutes });
    const property = fc.property(rules, fc.nat(23), (rule, hour) => {
      const time = (hour + 0.5) * HOUR_MS;
      const isInSpan = listTideSpans(rule, TIDE, DAY).some(
        ({ startTime, endTime }) => startTime <= time && time <= endTime,
      );
      expect(checkTideRule(rule, TIDE, hour * HOUR_MS)).toBe(isInSpan ? 'pass' : 'fail');
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test('overlapping spans merge, within the range', () => {
  const rule: TideRule = { stage: 'mid', minutesBefore: 200, minutesAfter: 200 };
  expect(listTideSpans(rule, TIDE, DAY)).toEqual([DAY]);
});

test.each([
  ['snaps to 30 minutes', HIGH_RULE, 100, 90],
  ['stops at 6 hours', HIGH_RULE, 500, 360],
  ['stops at 3 hours for mid tide', { ...HIGH_RULE, stage: 'mid' as const }, 500, 180],
  ['does not cross the stage', HIGH_RULE, -60, 0],
  ['leaves a span of an hour', { ...HIGH_RULE, minutesAfter: 30 }, 0, 30],
])('a moved edge %s', (_, rule, minutes, expectedMinutes) => {
  expect(moveTideSpanEdge(rule, 'minutesBefore', minutes).minutesBefore).toBe(expectedMinutes);
});

test.each([
  [11, 'rising', 'low'],
  [13, 'rising', 'mid'],
  [15, 'rising', 'high'],
  [17, 'falling', 'high'],
])('the state at hour %d is %s and %s', (hour, trend, stage) => {
  expect(getTideState(TIDE, hour * HOUR_MS)).toMatchObject({ trend, stage });
});

test('the curve passes through the extrema', () => {
  expect(sampleTideCurve(TIDE, DAY)).toContainEqual({ time: 16 * HOUR_MS, levelM: 5 });
});

test('the curve is empty outside the data', () => {
  expect(sampleTideCurve(TIDE, { startTime: 3 * DAY_MS, endTime: 4 * DAY_MS })).toEqual([]);
});
