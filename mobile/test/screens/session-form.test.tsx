import { fireEvent, screen } from 'expo-router/testing-library';

import { DAY_MS, HOUR_MS } from '@/domain/time';
import { sessionStore } from '@/stores/collections';
import { encodeSession } from '@/stores/session-format';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { createMemoryStorage } from '../fakes/memory-storage';
import { buildSpot, TEST_NOW } from '../helpers/builders';
import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp, type RenderAppOptions } from '../helpers/render-app';
import { buildSession, buildSnapshot } from '../helpers/session-builders';

const SESSION = buildSession();

async function openNewForm(options: RenderAppOptions = {}) {
  const view = await renderApp({ url: '/session/new', spots: [buildSpot()], ...options });
  await advanceTime(10);
  return view;
}

/** The provider returns 30 kt, and the stored snapshot has 20 kt. */
async function openEditForm(options: RenderAppOptions = {}): Promise<void> {
  const storage = createMemoryStorage();
  await storage.multiSet([encodeSession(SESSION)]);
  const forecast = createConstantForecastProvider({ windKt: 30 });
  await openNewForm({
    url: `/session/edit/${SESSION.id}`,
    services: { storage, forecast },
    ...options,
  });
}

async function pickTime(label: string, time: number): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'change', time);
  await advanceTime(0);
}

async function submitForm(): Promise<void> {
  await pressControl('radio', '4 stars out of 5');
  await pressControl('button', 'Save session');
  await advanceTime(10);
}

test('saves the last two hours with their conditions, from the Forecast shortcut', async () => {
  await openNewForm({ url: '/forecast', spots: [buildSpot({ activityIds: ['surf'] })] });
  await pressControl('button', 'Log a session here');
  await advanceTime(10);
  await submitForm();
  expect(await sessionStore.readAll()).toEqual([
    buildSession({
      id: expect.any(String),
      start: new Date(TEST_NOW - 2 * HOUR_MS).toISOString(),
      activityId: 'surf',
      activity: { name: null, sport: 'surf' },
    }),
  ]);
});

test('saves the session while its conditions are still being fetched', async () => {
  const forecast = createConstantForecastProvider();
  forecast.fetchPastWeather = () => new Promise(() => undefined);
  await openNewForm({ services: { forecast } });
  await pickTime('Start date', TEST_NOW - 10 * DAY_MS);
  await submitForm();
  expect(await sessionStore.readAll()).toMatchObject([{ snapshot: [] }]);
});

test.each([
  ['Start time', TEST_NOW + HOUR_MS, /The start is in the future/],
  ['End time', TEST_NOW - 3 * HOUR_MS, /The end must be after the start/],
  ['End date', TEST_NOW + DAY_MS, /24 hours at most/],
])('rejects an invalid "%s"', async (label, time, message) => {
  await openNewForm();
  await pickTime(label, time);
  await submitForm();
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await sessionStore.readAll()).toEqual([]);
});

test("names the spot's zone when it differs from the phone's", async () => {
  const forecast = createConstantForecastProvider({}, { timeZone: 'Pacific/Marquesas' });
  await openNewForm({ services: { forecast } });
  expect(screen.getByText('Times are the spot’s (GMT-9:30).')).toBeOnTheScreen();
});

test('asks for a spot when there is none', async () => {
  await openNewForm({ spots: [] });
  expect(screen.getByText('Add a spot first')).toBeOnTheScreen();
});

describe('a failed write', () => {
  async function submitWithFailedWrite() {
    const { storage } = (await openNewForm()).services;
    const { multiSet } = storage;
    storage.multiSet = () => Promise.reject(new Error('Storage is full'));
    await submitForm();
    storage.multiSet = multiSet;
    return storage;
  }

  test('is reported', async () => {
    await submitWithFailedWrite();
    expect(screen.getByText(/Your sessions could not be saved/)).toBeOnTheScreen();
  });

  test('is repeated by Retry', async () => {
    const storage = await submitWithFailedWrite();
    await pressControl('button', 'Retry');
    expect(await storage.getAllKeys()).toContainEqual(expect.stringMatching(/^data:sessions:/));
  });
});

test('editing the notes keeps the snapshot of a deleted spot and activity', async () => {
  await openEditForm({ spots: [], activities: [] });
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Gusty');
  await submitForm();
  expect(await sessionStore.readAll()).toEqual([{ ...SESSION, notes: 'Gusty' }]);
});

test('fetches only the added hour when the session is extended', async () => {
  const end = new Date(Date.parse(SESSION.end) + HOUR_MS).toISOString();
  await openEditForm();
  await pickTime('End time', Date.parse(end));
  await submitForm();
  const addedHours = buildSnapshot({ start: SESSION.end, end }, { windKt: 30 });
  const expected = [...SESSION.snapshot, ...addedHours];
  expect(sessionStore.getSession(SESSION.id)?.snapshot).toEqual(expected);
});

test('replaces the snapshot when the spot changes', async () => {
  await openEditForm({
    spots: [buildSpot(), buildSpot({ id: 'spot-2', name: 'La Torche', lat: 47.84 })],
  });
  await pressControl('button', 'Penthièvre');
  await pressControl('radio', 'La Torche');
  await submitForm();
  expect(sessionStore.getSession(SESSION.id)).toMatchObject({
    spotId: 'spot-2',
    snapshot: buildSnapshot(SESSION, { windKt: 30 }),
  });
});

test('the list of invalid fields disappears once they are corrected', async () => {
  await openNewForm();
  await pickTime('End time', TEST_NOW + DAY_MS);
  await submitForm();
  expect(screen.getByText(/^Still to check/)).toBeOnTheScreen();
  await pickTime('End time', TEST_NOW);
  expect(screen.queryByText(/^Still to check/)).toBeNull();
});

test('stops the end at the current time when the start moves later', async () => {
  await openNewForm();
  await pickTime('Start time', TEST_NOW - HOUR_MS);
  await submitForm();
  expect(await sessionStore.readAll()).toMatchObject([{ end: new Date(TEST_NOW).toISOString() }]);
});

test("takes the spot's corrected position on request, with its conditions", async () => {
  await openEditForm({ spots: [buildSpot({ lat: 47.84 })] });
  await pressControl('button', 'Use the new position');
  await advanceTime(10);
  await submitForm();
  expect(sessionStore.getSession(SESSION.id)).toMatchObject({
    start: SESSION.start,
    spot: { lat: 47.84 },
    snapshot: buildSnapshot(SESSION, { windKt: 30 }),
  });
});

test('a corrected position keeps the times and hours while no forecast loads', async () => {
  const session = { ...SESSION, spot: { ...SESSION.spot, timeZone: 'Pacific/Honolulu' } };
  const storage = createMemoryStorage();
  await storage.multiSet([encodeSession(session)]);
  const forecast = createConstantForecastProvider();
  forecast.fetchWeather = forecast.fetchPastWeather = () => new Promise(() => undefined);
  await openEditForm({ spots: [buildSpot({ lat: 47.84 })], services: { storage, forecast } });
  await pressControl('button', 'Use the new position');
  await submitForm();
  expect(sessionStore.getSession(SESSION.id)).toMatchObject({
    start: SESSION.start,
    spot: { lat: 47.84 },
    snapshot: SESSION.snapshot.map((hour) => ({ ...hour, isProvisional: true })),
  });
});

describe('picking a spot in another zone', () => {
  const lisbonSpot = buildSpot({ id: 'spot-2', name: 'Guincho', lat: 38.73 });
  const spots = [buildSpot(), lisbonSpot];

  function createTwoZoneProvider() {
    const paris = createConstantForecastProvider();
    const lisbon = createConstantForecastProvider({}, { timeZone: 'Europe/Lisbon' });
    const fetchWeather: typeof paris.fetchWeather = (position, ...rest) =>
      (position.lat < 40 ? lisbon : paris).fetchWeather(position, ...rest);
    return { ...paris, fetchWeather };
  }

  async function submitAtLisbonSpot() {
    await pressControl('button', 'Penthièvre');
    await pressControl('radio', 'Guincho');
    await advanceTime(1000);
    await submitForm();
    return sessionStore.readAll();
  }

  const expectedTimes = { start: '2026-06-15T13:00:00.000Z', end: '2026-06-15T15:00:00.000Z' };

  test('keeps the typed clock times', async () => {
    await openNewForm({ spots, services: { forecast: createTwoZoneProvider() } });
    await pickTime('Start time', Date.parse(SESSION.start));
    expect(await submitAtLisbonSpot()).toMatchObject([expectedTimes]);
  });

  test('keeps the clock times of a saved session', async () => {
    const storage = createMemoryStorage();
    await storage.multiSet([encodeSession(SESSION)]);
    await openEditForm({ spots, services: { storage, forecast: createTwoZoneProvider() } });
    expect(await submitAtLisbonSpot()).toMatchObject([expectedTimes]);
  });

  test('keeps the default end at the current time', async () => {
    await openNewForm({ spots, services: { forecast: createTwoZoneProvider() } });
    expect(await submitAtLisbonSpot()).toMatchObject([{ end: new Date(TEST_NOW).toISOString() }]);
  });
});

test('deletes the session after confirmation', async () => {
  await openEditForm();
  await pressControl('button', 'Delete session');
  await pressControl('button', 'Delete');
  expect(await sessionStore.readAll()).toEqual([]);
});
