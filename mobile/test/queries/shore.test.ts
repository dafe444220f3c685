import { loadResources } from '@/queries/load-resources';
import { getValueOrStatus } from '@/queries/resource';
import type { Runtime } from '@/queries/runtime';
import { createShoreQueryOptions, createShoreResource } from '@/queries/shore';

import { unreadableBundledData } from '../fakes/file-bundled-data';
import { createMemoryStorage } from '../fakes/memory-storage';
import { createTestRuntime } from '../helpers/runtime';

const KERHILLIO = { lat: 47.609, lon: -3.166 };

async function loadShore(runtime: Runtime) {
  const resource = createShoreResource(runtime, KERHILLIO);
  const readResource = await loadResources(runtime, [resource]);
  await jest.advanceTimersByTimeAsync(5000);
  return getValueOrStatus(readResource(resource));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a shore is restored a year later without reading the shoreline', async () => {
  const storage = createMemoryStorage();
  await loadShore(createTestRuntime({}, storage));
  jest.setSystemTime(Date.now() + 365 * 86_400_000);

  const restartedRuntime = createTestRuntime({ bundledData: unreadableBundledData }, storage);
  expect(await loadShore(restartedRuntime)).toMatchObject({ kind: 'open' });
});

test('a shore fails when the shoreline is unreadable', async () => {
  expect(await loadShore(createTestRuntime({ bundledData: unreadableBundledData }))).toBe('failed');
});

test('the shore of a moving pin is not stored', async () => {
  const storage = createMemoryStorage();
  const runtime = createTestRuntime({}, storage);
  const shore = await runtime.queryClient.fetchQuery(createShoreQueryOptions(runtime, KERHILLIO));
  await jest.advanceTimersByTimeAsync(5000);

  expect(shore).toMatchObject({ kind: 'open' });
  expect(await storage.getAllKeys()).toEqual([]);
});
