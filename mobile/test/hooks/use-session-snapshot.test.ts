import { act } from '@testing-library/react-native';

import type { Session } from '@/domain/sessions/session';
import { DAY_MS } from '@/domain/time';
import { useProvisionalRefresh, useSessionSnapshot } from '@/hooks/forecast/use-session-snapshot';
import { useSpotForecast } from '@/hooks/forecast/use-spot-states';
import { sessionStore } from '@/stores/collections';
import { decodeSession, encodeSession } from '@/stores/session-format';
import { deleteSession, saveSession, useSession } from '@/stores/sessions';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { markProvisional } from '../helpers/log-builders';
import { buildSession, buildSnapshot } from '../helpers/session-builders';
import { createConnection } from '../helpers/storage-connection';
import { advanceTime, createHarness, delayResponses, START_TIME } from './forecast-harness';

const RESPONSE_DELAY_MS = 1000;

function buildPastSession(ageDays: number): Session {
  return buildSession({
    start: new Date(START_TIME - ageDays * DAY_MS).toISOString(),
    snapshot: [],
  });
}

/** Saves `session`, with its spot's current forecast in the cache. */
async function launchWithSession(session: Session) {
  const harness = createHarness();
  const { fetchPastWeather } = createConstantForecastProvider();
  delayResponses(harness.fetchPastWeather, fetchPastWeather, RESPONSE_DELAY_MS);
  await harness.storage.multiSet([encodeSession(session)]);
  const { result } = await harness.launch(function useSavedSessionSnapshot() {
    useSpotForecast(session.spot);
    return useSessionSnapshot(useSession(session.id).session ?? session);
  });
  await advanceTime();

  async function fetchSnapshot(durationMs = RESPONSE_DELAY_MS): Promise<void> {
    act(() => result.current.fetchSnapshot());
    await advanceTime(durationMs);
  }
  const getStoredSession = () => sessionStore.getSession(session.id);
  return { forecast: harness, result, fetchSnapshot, getStoredSession };
}

test('copies cached hours without a request', async () => {
  const session = buildPastSession(1);
  const { forecast, fetchSnapshot, getStoredSession } = await launchWithSession(session);
  await fetchSnapshot();
  expect(getStoredSession()?.snapshot).toEqual(buildSnapshot(session));
  expect(forecast.fetchPastWeather).not.toHaveBeenCalled();
  expect(forecast.fetchPastMarine).not.toHaveBeenCalled();
});

test('fetches the hours that the cache lacks', async () => {
  const session = buildPastSession(91);
  const { result, fetchSnapshot, getStoredSession } = await launchWithSession(session);
  await fetchSnapshot(0);
  expect(result.current.status).toBe('fetching');
  await advanceTime(RESPONSE_DELAY_MS);
  expect(getStoredSession()?.snapshot).toEqual(buildSnapshot(session));
});

test('reports a failed fetch, which can be repeated', async () => {
  const { forecast, result, fetchSnapshot } = await launchWithSession(buildPastSession(10));
  forecast.fetchPastWeather.mockRejectedValueOnce(new Error('Timeout'));
  await fetchSnapshot();
  expect(result.current.status).toBe('failed');
  await fetchSnapshot();
  expect(result.current.status).toBe('available');
});

test('keeps the wind when only the sea request fails', async () => {
  const { forecast, fetchSnapshot, getStoredSession } = await launchWithSession(
    buildPastSession(10),
  );
  forecast.fetchPastMarine.mockRejectedValueOnce(new Error('Timeout'));
  await fetchSnapshot();
  expect(getStoredSession()?.snapshot[0]).toMatchObject({ windKt: 20, swellM: null });
});

test('offers the sea again after its request failed', async () => {
  const { forecast, result, fetchSnapshot, getStoredSession } = await launchWithSession(
    buildPastSession(10),
  );
  forecast.fetchPastMarine.mockRejectedValueOnce(new Error('Timeout'));
  await fetchSnapshot();
  expect(result.current.isSeaMissing).toBe(true);
  await fetchSnapshot();
  expect(getStoredSession()?.snapshot[0]?.swellM).toBe(1);
});

test('stores that the provider has no swell', async () => {
  const { forecast, fetchSnapshot, getStoredSession } = await launchWithSession(
    buildPastSession(10),
  );
  forecast.fetchPastMarine.mockResolvedValue(null);
  await fetchSnapshot();
  expect(decodeSession(encodeSession(getStoredSession()!)).spot.isSeaAbsent).toBe(true);
});

test('does not offer the sea where the provider has none', async () => {
  const session = buildPastSession(10);
  const { result } = await launchWithSession({
    ...session,
    spot: { ...session.spot, isSeaAbsent: true },
    snapshot: buildSnapshot(session).map((hour) => ({ ...hour, swellM: null })),
  });
  expect(result.current.isSeaMissing).toBe(false);
});

test('attaches nothing from a response for other dates', async () => {
  const { forecast, result, fetchSnapshot } = await launchWithSession(buildPastSession(10));
  const range = { startTime: START_TIME, endTime: START_TIME };
  forecast.fetchPastWeather.mockImplementation((position) =>
    createConstantForecastProvider().fetchPastWeather(position, range),
  );
  await fetchSnapshot();
  expect(result.current.status).toBe('failed');
});

test('sends no request for a session over 92 days old', async () => {
  const { forecast, result, fetchSnapshot } = await launchWithSession(buildPastSession(93));
  await fetchSnapshot();
  expect(result.current.status).toBe('tooOld');
  expect(forecast.fetchPastWeather).not.toHaveBeenCalled();
});

test('a failed fetch keeps the saved hours', async () => {
  const session = buildPastSession(10);
  const snapshot = buildSnapshot(session).slice(0, 1);
  const { forecast, fetchSnapshot, getStoredSession } = await launchWithSession({
    ...session,
    snapshot,
  });
  forecast.fetchPastWeather.mockRejectedValueOnce(new Error('Timeout'));
  await fetchSnapshot();
  expect(getStoredSession()?.snapshot).toEqual(snapshot);
});

test('fetching the swell keeps the saved wind and its model', async () => {
  const session = buildPastSession(10);
  const snapshot = buildSnapshot(session, { windKt: 27, model: 'arome', swellM: null });
  const { fetchSnapshot, getStoredSession } = await launchWithSession({ ...session, snapshot });
  await fetchSnapshot();
  expect(getStoredSession()?.snapshot[0]).toMatchObject({ windKt: 27, model: 'arome', swellM: 1 });
});

describe('with a forecast cached nine days before the session', () => {
  const session = buildPastSession(-9);

  async function launchAfterSession() {
    const view = await launchWithSession(session);
    jest.setSystemTime(Date.parse(session.end));
    return view;
  }

  test('stores provisional hours if the request fails', async () => {
    const { forecast, fetchSnapshot, getStoredSession } = await launchAfterSession();
    forecast.fetchPastWeather.mockRejectedValueOnce(new Error('Offline'));
    await fetchSnapshot();
    const { snapshot } = decodeSession(encodeSession(getStoredSession()!));
    expect(snapshot[0]).toMatchObject({ windKt: 20, isProvisional: true });
  });

  test('prefers the past hours of the provider', async () => {
    const { forecast, fetchSnapshot, getStoredSession } = await launchAfterSession();
    const { fetchPastWeather } = createConstantForecastProvider({ windKt: 27 });
    forecast.fetchPastWeather.mockImplementation(fetchPastWeather);
    await fetchSnapshot();
    expect(getStoredSession()?.snapshot).toEqual(buildSnapshot(session, { windKt: 27 }));
  });
});

test('a failed sea request keeps the provisional swell', async () => {
  const session = buildPastSession(10);
  const snapshot = buildSnapshot(session, { windKt: 15, swellM: 2 });
  const { forecast, fetchSnapshot, getStoredSession } = await launchWithSession(
    markProvisional({ ...session, snapshot }),
  );
  forecast.fetchPastMarine.mockRejectedValueOnce(new Error('Timeout'));
  await fetchSnapshot();
  expect(getStoredSession()?.snapshot[0]).toMatchObject({
    windKt: 20,
    swellM: 2,
    isProvisional: true,
  });
});

test('provisional hours are replaced when the connection returns', async () => {
  const session = buildPastSession(10);
  const snapshot = buildSnapshot(session, { windKt: 15 });
  const harness = createHarness();
  harness.fetchPastWeather.mockRejectedValueOnce(new Error('Offline'));
  await harness.storage.multiSet([encodeSession(markProvisional({ ...session, snapshot }))]);
  await harness.launch(useProvisionalRefresh);
  await harness.setOnline(false);
  expect(sessionStore.getSession(session.id)?.snapshot[0]?.windKt).toBe(15);
  await harness.setOnline(true);
  expect(sessionStore.getSession(session.id)?.snapshot).toEqual(buildSnapshot(session));
});

describe('during a fetch', () => {
  const session = buildPastSession(10);
  const movedSession = buildPastSession(11);
  const annotatedSession = { ...session, notes: 'Gusty' };

  test.each([
    ['a change of time', () => saveSession(movedSession), movedSession],
    [
      'a change of notes',
      () => saveSession(annotatedSession),
      { ...annotatedSession, snapshot: buildSnapshot(session) },
    ],
    ['a deletion', () => deleteSession(session.id), undefined],
    ['a wipe of all data', () => sessionStore.load(createConnection()), undefined],
  ])('%s is not undone by the response', async (_name, applyChange, expected) => {
    const { fetchSnapshot, getStoredSession } = await launchWithSession(session);
    await fetchSnapshot(0);
    await act(applyChange);
    await advanceTime(RESPONSE_DELAY_MS);
    expect(getStoredSession()).toEqual(expected);
  });
});
