import { LOAD_TIMEOUT_MS } from '@/queries/alerts/alert-runner';
import { TASK_TIMEOUT_MS } from '@/hooks/alerts/define-alert-task';
import { readAlertHistory } from '@/stores/alert-history';
import { useAlertStatus } from '@/stores/alert-status';
import { spotCollection } from '@/stores/collections';
import { deletePersonalData, readPersonalData, replacePersonalData } from '@/stores/personal-data';
import { getStorageHandle } from '@/stores/storage/storage-handle';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { createAlertHarness, FAVOURITE } from '../helpers/alert-harness';
import { buildSpot } from '../helpers/builders';

const readHistory = () => readAlertHistory(getStorageHandle().connection);
const createPendingPromise = () => new Promise<never>(() => undefined);

afterEach(() => jest.useRealTimers());

describe('without a UI, the task', () => {
  let app: Awaited<ReturnType<typeof createAlertHarness>>;

  beforeEach(async () => {
    app = await createAlertHarness();
    await app.backgroundTask.run();
  });

  test('downloads only favourites', () => {
    expect(new Set(app.fetchWeather.mock.calls.map(([{ lat }]) => lat))).toEqual(
      new Set([FAVOURITE.lat]),
    );
  });

  test('schedules their alerts without an error', () => {
    expect(app.listScheduled()[0]?.title).toContain(FAVOURITE.name);
    expect(app.logger.entries).toEqual([]);
  });

  test('records each scheduled alert', async () => {
    expect((await readHistory()).scheduled).toHaveLength(app.listScheduled().length);
  });
});

test('no compared model is downloaded for a favourite without a window', async () => {
  const app = await createAlertHarness(createConstantForecastProvider({ windKt: 3 }));
  await app.backgroundTask.run();
  expect(app.fetchWeather.mock.calls.map(([, model]) => model)).toEqual(['mixed']);
});

test('beside a running app, the task keeps the open storage', async () => {
  const app = await createAlertHarness();
  await app.loadData();
  const handle = getStorageHandle();
  await app.backgroundTask.run();
  expect(getStorageHandle()).toBe(handle);
});

test('at the timeout, the task stores what has arrived and announces nothing as off', async () => {
  const app = await createAlertHarness();
  await app.backgroundTask.run();
  app.listScheduled().forEach(({ id }) => app.notifications.deliver(id));
  await spotCollection.update((spots) => [
    ...spots,
    buildSpot({ id: 'new', lat: 46, favourite: true }),
  ]);
  app.fetchWeather.mockImplementation((position, ...rest) =>
    position.lat === 46 ? app.provider.fetchWeather(position, ...rest) : createPendingPromise(),
  );
  const task = app.backgroundTask.run();
  await jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS);
  await task;
  expect(await app.services.storage.getAllKeys()).toContain('cache:forecast:46,-3.1372:mixed');
  expect((await readHistory()).scheduled.map(({ kind }) => kind)).not.toContain('off');
  expect(useAlertStatus.getState().failure).toBe('forecast');
});

test('the task ends after 25 s even if the system never answers', async () => {
  const app = await createAlertHarness();
  app.notifications.getPermission = createPendingPromise;
  const result = app.backgroundTask.run().catch((error: Error) => error.message);
  await jest.advanceTimersByTimeAsync(TASK_TIMEOUT_MS);
  expect(await result).toBe('The task exceeded 25000 ms');
});

test('a second run starts after the first has finished', async () => {
  const app = await createAlertHarness();
  await app.loadData();
  const getPermission = jest.spyOn(app.notifications, 'getPermission');
  app.fetchWeather.mockImplementation(createPendingPromise);
  const runs = [app.runAlerts(), app.runAlerts()];
  await jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS - 1);
  expect(getPermission).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  await Promise.all(runs);
  expect(getPermission).toHaveBeenCalledTimes(2);
});

test('without permission, nothing is downloaded, scheduled or recorded as delivered', async () => {
  const app = await createAlertHarness();
  await app.backgroundTask.run();
  app.notifications.store.setState({ permission: 'denied' });
  app.notifications.deliver(app.listScheduled()[0]!.id);
  app.fetchWeather.mockClear();
  await app.backgroundTask.run();
  expect(app.fetchWeather).not.toHaveBeenCalled();
  expect(app.listScheduled()).toEqual([]);
  expect(await readHistory()).toEqual({ delivered: [], scheduled: [] });
});

test('a scheduling failure is logged and shown, and records no alert', async () => {
  const app = await createAlertHarness();
  jest.spyOn(app.notifications, 'replaceScheduled').mockRejectedValueOnce(new Error('Refused'));
  await app.backgroundTask.run();
  expect(app.logger.entries.map(({ operation }) => operation)).toEqual(['Run alerts']);
  expect(useAlertStatus.getState().failure).toBe('scheduling');
  expect(await readHistory()).toEqual({ delivered: [], scheduled: [] });
});

test('a deletion during a run leaves no alert, task or storage key', async () => {
  const app = await createAlertHarness();
  await app.backgroundTask.run();
  app.fetchWeather.mockImplementation(createPendingPromise);
  const task = app.backgroundTask.run();
  await jest.advanceTimersByTimeAsync(1000);
  await deletePersonalData();
  await Promise.all([app.runAlerts(), task]);
  expect(app.listScheduled()).toEqual([]);
  expect(app.backgroundTask.isEnabled()).toBe(false);
  expect(await app.services.storage.getAllKeys()).toEqual([]);
});

test('a run schedules nothing if an import completes during it', async () => {
  const app = await createAlertHarness();
  app.fetchWeather.mockImplementationOnce(async (...args) => {
    await replacePersonalData((await readPersonalData()).data);
    return app.provider.fetchWeather(...args);
  });
  await app.backgroundTask.run();
  expect(app.listScheduled()).toEqual([]);
  expect(await readHistory()).toEqual({ delivered: [], scheduled: [] });
});
