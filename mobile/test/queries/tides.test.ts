import type { Shore } from '@/domain/shore/shore';
import type { Spot } from '@/domain/spot';
import type { SpotTide } from '@/domain/tides/tide';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { loadResources, storeEntry } from '@/queries/load-resources';
import { UNREQUESTED_STATE } from '@/queries/resource';
import type { Runtime } from '@/queries/runtime';
import { createShoreResource } from '@/queries/shore';
import { listForecastResources, selectSpotForecast } from '@/queries/spot-forecast';
import { listTideResources, selectSpotTide } from '@/queries/tides';

import { createFakeForecastProvider } from '../fakes/fake-forecast-provider';
import { unreadableBundledData } from '../fakes/file-bundled-data';
import { createMemoryStorage } from '../fakes/memory-storage';
import { buildSpot, TEST_NOW } from '../helpers/builders';
import { createTestRuntime } from '../helpers/runtime';

const KERHILLIO = { lat: 47.609, lon: -3.166 };
/** On the coast of Western Sahara, with no gauge within 40 km. */
const DAKHLA = { lat: 23.9, lon: -15.78 };

function createRuntime(services: Parameters<typeof createTestRuntime>[0] = {}) {
  const forecast = createFakeForecastProvider();
  const fetchMarine = jest.spyOn(forecast, 'fetchMarine');
  return { runtime: createTestRuntime({ forecast, ...services }), fetchMarine };
}

async function loadTide(runtime: Runtime, overrides: Partial<Spot> = {}, now = TEST_NOW) {
  const spot = buildSpot({ ...KERHILLIO, ...overrides });
  const readResource = await loadResources(runtime, [
    ...listForecastResources(runtime, spot, 'mixed'),
    ...listTideResources(runtime, spot),
  ]);
  const forecast = selectSpotForecast(runtime, readResource, spot, 'mixed');
  return selectSpotTide(runtime, readResource, spot, forecast, now) as SpotTide;
}

function storeShore(runtime: Runtime, shore: Pick<Shore, 'kind' | 'isLake'>): void {
  storeEntry(runtime, createShoreResource(runtime, KERHILLIO), {
    value: {
      launch: null,
      setbackM: 0,
      orientationDeg: null,
      facingsDeg: [],
      offshoreArcs: [],
      ...shore,
    },
    fetchedAt: TEST_NOW,
  });
}

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW, advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test('covers yesterday to past day 12 from the nearest gauge', async () => {
  const { gauge, extrema } = await loadTide(createRuntime().runtime);
  expect(gauge?.name).toBe('Port Tudy');
  expect(extrema[0]?.time).toBeLessThan(TEST_NOW - 2 * DAY_MS);
  expect(extrema.at(-1)?.time).toBeGreaterThan(TEST_NOW + 13 * DAY_MS);
});

test('is loading until its resources arrive', () => {
  const { runtime } = createRuntime();
  const tide = selectSpotTide(runtime, () => UNREQUESTED_STATE, buildSpot(), undefined, TEST_NOW);
  expect(tide).toBe('loading');
});

test('keeps its identity until the day changes', async () => {
  const { runtime } = createRuntime();
  const tide = await loadTide(runtime);
  expect(await loadTide(runtime, {}, TEST_NOW + HOUR_MS)).toBe(tide);
  expect(await loadTide(runtime, {}, TEST_NOW + DAY_MS)).not.toBe(tide);
});

test('applies the rider’s gauge', async () => {
  const tideSource = 'ticon/concarneau-160-fra-refmar';
  expect((await loadTide(createRuntime().runtime, { tideSource })).gauge?.name).toBe('Concarneau');
});

test('applies the rider’s shift', async () => {
  const { runtime } = createRuntime();
  const { extrema } = await loadTide(runtime);
  const shiftedTide = await loadTide(runtime, { tideShiftMinutes: 45 });
  expect(shiftedTide.extrema[0]!.time - extrema[0]!.time).toBe(45 * MINUTE_MS);
});

test('needs no asset after a restart', async () => {
  const storage = createMemoryStorage();
  const runtime = createTestRuntime({}, storage);
  await loadTide(runtime);
  // A read waits for the pending writes.
  await runtime.getCache().read(createShoreResource(runtime, KERHILLIO));
  const tide = await loadTide(createTestRuntime({ bundledData: unreadableBundledData }, storage));
  expect(tide.gauge?.name).toBe('Port Tudy');
});

test('fails when the asset is unreadable', async () => {
  const { runtime } = createRuntime({ bundledData: unreadableBundledData });
  expect(await loadTide(runtime)).toBe('failed');
});

test('flat water keeps its gauge, with no marine request', async () => {
  const { runtime, fetchMarine } = createRuntime();
  expect((await loadTide(runtime, { isFlatWater: true })).gauge?.name).toBe('Port Tudy');
  expect(fetchMarine).not.toHaveBeenCalled();
});

test.each([
  ['with no gauge', DAKHLA],
  ['on flat water with no gauge', { ...DAKHLA, isFlatWater: true }],
  ['when the rider picks it', { tideSource: 'model' }],
  ['on flat water when the rider picks it', { tideSource: 'model', isFlatWater: true }],
])('uses the model %s', async (_, overrides) => {
  const { gauge, extrema } = await loadTide(createRuntime().runtime, overrides);
  expect(gauge).toBeNull();
  expect(extrema.length).toBeGreaterThan(20);
});

test.each([true, false])('the model can fail, with isFlatWater %s', async (isFlatWater) => {
  const { runtime, fetchMarine } = createRuntime();
  fetchMarine.mockRejectedValue(new Error('No response'));
  expect(await loadTide(runtime, { ...DAKHLA, isFlatWater })).toBe('failed');
});

test('a lake has no tide by default', async () => {
  const { runtime } = createRuntime();
  storeShore(runtime, { kind: 'open', isLake: true });
  expect(await loadTide(runtime)).toBeNull();
});

test('an inland spot has a tide only once the rider picks a source', async () => {
  const { runtime } = createRuntime();
  storeShore(runtime, { kind: 'inland', isLake: false });
  expect(await loadTide(runtime)).toBeNull();
  expect(await loadTide(runtime, { tideSource: 'model' })).toMatchObject({ gauge: null });
});
