import { getSessionSpot } from '@/domain/sessions/session-spot';
import { computeSessionTide } from '@/domain/sessions/session-tide';
import { HOUR_MS } from '@/domain/time';

import { buildSpot } from '../helpers/builders';
import { buildSession } from '../helpers/session-builders';
import { buildGauge } from '../helpers/tide-builders';

/** The test gauge has high water at 00:00 and 12:00 UTC on every date. */
const getTime = (clock: string) => Date.parse(`2019-03-02T${clock}:00Z`);
const buildSessionAt = (clock: string) =>
  buildSession({ start: new Date(getTime(clock)).toISOString(), snapshot: [] });

function computeModelTide(levelsM: (number | null)[]) {
  const end = new Date(getTime('10:00') + levelsM.length * HOUR_MS).toISOString();
  const session = buildSession({ start: new Date(getTime('10:00')).toISOString(), end });
  const snapshot = session.snapshot.map((hour, index) => ({
    ...hour,
    seaLevelM: levelsM[index] ?? null,
  }));
  return computeSessionTide({ ...session, snapshot }, null, 0);
}

test.each([
  ['09:00', 'rising', 'high', '12:00'],
  ['06:30', 'rising', 'low', '06:00'],
  ['11:00', 'risingThenFalling', 'high', '12:00'],
  ['12:30', 'falling', 'high', '12:00'],
  ['15:00', 'falling', 'low', '18:00'],
  ['17:00', 'fallingThenRising', 'low', '18:00'],
])('two hours from %s are %s, nearest to %s water at %s', (start, trend, kind, clock) => {
  expect(computeSessionTide(buildSessionAt(start), buildGauge(), 0)).toMatchObject({
    trend,
    extremum: { kind, time: getTime(clock) },
  });
});

test('the shift moves the extremum', () => {
  const tide = computeSessionTide(buildSessionAt('11:00'), buildGauge(), 90);
  expect(tide).toMatchObject({ trend: 'rising', extremum: { time: getTime('13:30') } });
});

test("the model's high water is delayed by 30 minutes", () => {
  expect(computeModelTide([0, 1, 0])?.extremum?.time).toBe(getTime('11:30'));
});

test.each([
  [[0, 0.5], 'rising'],
  [[0.5, 0], 'falling'],
])('the sea levels %j are %s, with no extremum', (levelsM, trend) => {
  expect(computeModelTide(levelsM)).toMatchObject({ trend, extremum: null });
});

test.each([[[1]], [[1, 1.02]], [[null, null]]])('the sea levels %j give no tide', (levelsM) => {
  expect(computeModelTide(levelsM)).toBeNull();
});

test.each([
  ['follows the tide settings of its spot', {}, 45],
  ['keeps its tide settings after its spot moves to another beach', { lat: 48 }, 0],
])('a session %s', (_description, changes, expectedMinutes) => {
  const spot = buildSpot({ ...changes, tideShiftMinutes: 45 });
  expect(getSessionSpot(buildSession(), spot).tideShiftMinutes).toBe(expectedMinutes);
});
