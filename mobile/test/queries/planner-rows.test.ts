import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { listWindows } from '@/domain/planner/planner';
import { createTideRule } from '@/domain/tides/tide-rule';
import { selectPlannerRows } from '@/queries/planner-rows';
import { loadSpotStates } from '@/queries/spot-state';

import { buildActivity, buildSpot, TEST_NOW } from '../helpers/builders';
import { createTestRuntime } from '../helpers/runtime';
import {
  createThreeSpotProvider,
  THREE_SPOT_WINDOWS,
  THREE_SPOTS,
} from '../helpers/three-spot-week';

jest.mock('react', () => {
  throw new Error('queries/ must not import React');
});

const ACTIVITIES = [buildActivity()];

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));
afterEach(() => jest.useRealTimers());

test("three spots loaded without React have the planner screen's windows", async () => {
  const runtime = createTestRuntime({ forecast: createThreeSpotProvider() });
  const states = await loadSpotStates(runtime, THREE_SPOTS, 'mixed');
  const windows = listWindows(selectPlannerRows(runtime, states, ACTIVITIES, TEST_NOW), {
    now: TEST_NOW,
  });
  expect(
    windows.map(({ spot, window: { start, end }, timeZone }) => {
      const startText = format(new TZDate(start, timeZone), 'EEE d · HH:mm');
      return `${startText}–${format(new TZDate(end, timeZone), 'HH:mm')}, ${spot.name}`;
    }),
  ).toEqual(THREE_SPOT_WINDOWS);
});

test('a spot with a model tide rule is unavailable after its forecast fails', async () => {
  const forecast = createThreeSpotProvider();
  jest.spyOn(forecast, 'fetchWeather').mockRejectedValue(new Error('No network'));
  const runtime = createTestRuntime({ forecast });
  const spot = buildSpot({ tideRule: createTideRule('high'), tideSource: 'model' });
  const states = await loadSpotStates(runtime, [spot], 'mixed');
  expect(selectPlannerRows(runtime, states, ACTIVITIES, TEST_NOW)).toMatchObject([
    { status: 'unavailable' },
  ]);
});

describe('a plan', () => {
  function createPlanLoader() {
    const runtime = createTestRuntime();
    return async (spot = buildSpot()) => {
      const states = await loadSpotStates(runtime, [spot], 'mixed');
      return selectPlannerRows(runtime, states, ACTIVITIES, TEST_NOW)[0]!.plan!;
    };
  }

  test('is reused when its spot is starred', async () => {
    const loadPlan = createPlanLoader();
    const plan = await loadPlan();
    expect(await loadPlan(buildSpot({ favourite: true }))).toBe(plan);
  });

  test("is rebuilt when its spot's conditions change", async () => {
    const loadPlan = createPlanLoader();
    expect((await loadPlan()).windows).toHaveLength(1);
    expect((await loadPlan(buildSpot({ orientationDeg: 90 }))).windows).toEqual([]);
  });
});
