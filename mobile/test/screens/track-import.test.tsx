import { act, fireEvent, screen } from 'expo-router/testing-library';

import { MAX_NOTES_LENGTH } from '@/domain/sessions/session';
import { MAX_SPOT_COUNT } from '@/domain/spot';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { sessionStore, spotCollection } from '@/stores/collections';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { createMemoryFileExchange } from '../fakes/memory-file-exchange';
import { buildSpot, TEST_NOW } from '../helpers/builders';
import { enterText } from '../helpers/enter-text';
import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp } from '../helpers/render-app';
import { buildSession, buildSnapshot } from '../helpers/session-builders';
import { buildTrackGpx, TRACK_START_TIME } from '../helpers/track-file';
import { importTrack, submitSession } from '../helpers/track-import';

const TIMES = { start: '2026-06-08T12:10:07.000Z', end: '2026-06-08T13:10:07.000Z' };
const FAR_SPOT = buildSpot({ id: 'far', name: 'Guincho', lat: 38.73 });

test('one tap saves an unrated session with its track and conditions, and opens it', async () => {
  await importTrack();
  const [session] = await submitSession();
  expect(session).toMatchObject({
    ...TIMES,
    spotId: 'spot-1',
    rating: null,
    track: { startTime: TRACK_START_TIME },
    snapshot: buildSnapshot(TIMES),
  });
  expect(screen).toHavePathname(`/log/${session?.id}`);
});

test("preselects the file's sport", async () => {
  await importTrack({ fileText: buildTrackGpx({ sport: 'windsurfing' }) });
  expect(await submitSession()).toMatchObject([{ activityId: 'windsurf' }]);
});

test("saves a track older than the provider's history", async () => {
  await importTrack({ fileText: buildTrackGpx({ startTime: TEST_NOW - 400 * DAY_MS }) });
  expect(await submitSession()).toMatchObject([{ snapshot: [], track: expect.any(Object) }]);
});

test('saves a track while every request fails', async () => {
  const forecast = createConstantForecastProvider();
  forecast.fetchWeather = forecast.fetchPastWeather = () => Promise.reject(new Error('Offline'));
  await importTrack({ services: { forecast } });
  expect(await submitSession()).toMatchObject([{ ...TIMES, snapshot: [] }]);
});

describe('the recorded instants', () => {
  const forecast = createConstantForecastProvider({}, { timeZone: 'Pacific/Honolulu' });

  test("stay when the spot's zone is learnt", async () => {
    await importTrack({ services: { forecast } });
    expect(await submitSession()).toMatchObject([
      { ...TIMES, spot: { timeZone: 'Pacific/Honolulu' } },
    ]);
  });

  test('stay when the end is corrected and a spot in another zone is picked', async () => {
    const paris = createConstantForecastProvider();
    const fetchWeather: typeof paris.fetchWeather = (position, ...rest) =>
      (position.lat < 40 ? forecast : paris).fetchWeather(position, ...rest);
    const services = { forecast: { ...paris, fetchWeather } };
    await importTrack({ spots: [buildSpot(), FAR_SPOT], services });
    const end = '2026-06-08T13:00:00.000Z';
    fireEvent(screen.getByLabelText('End time'), 'change', Date.parse(end));
    await pressControl('button', 'Penthièvre');
    await pressControl('radio', 'Guincho');
    await advanceTime(1000);
    expect(await submitSession()).toMatchObject([{ start: TIMES.start, end, spotId: 'far' }]);
  });
});

describe('without a spot nearby', () => {
  test("adds the first spot at the track's start, and returns with it selected", async () => {
    await importTrack({ spots: [], fileText: buildTrackGpx({ sport: 'windsurfing' }) });
    await pressControl('button', 'Add a spot here');
    await enterText('Name', 'Home');
    await pressControl('button', 'Save spot');
    await advanceTime(1000);
    const { lat, lon } = buildSpot();
    expect(spotCollection.getValue()).toMatchObject([{ lat, lon, activityIds: ['windsurf'] }]);
    expect(await submitSession()).toMatchObject([{ ...TIMES, spot: { name: 'Home' } }]);
  });

  test('keeps the track when the spot form is cancelled', async () => {
    await importTrack({ spots: [FAR_SPOT] });
    await pressControl('button', 'Add a spot here');
    await pressControl('button', 'Cancel');
    await pressControl('button', 'Choose one of my spots');
    await pressControl('radio', 'Guincho');
    expect(await submitSession()).toMatchObject([{ ...TIMES, spotId: 'far' }]);
  });

  test('offers no new spot at the limit', async () => {
    const spots = Array.from({ length: MAX_SPOT_COUNT }, (_, index) => ({
      ...FAR_SPOT,
      id: `spot-${index}`,
    }));
    await importTrack({ spots });
    expect(screen.getByText(/you already have 100/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a spot here' })).toBeNull();
  });
});

test('asks for an activity when there is none', async () => {
  await importTrack({ activities: [] });
  expect(screen.getByText('Add an activity first')).toBeOnTheScreen();
});

test('refuses a track that ends in the future', async () => {
  await importTrack({ fileText: buildTrackGpx({ startTime: TEST_NOW - 30 * MINUTE_MS }) });
  expect(screen.getByText('This track ends in the future')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save session' })).toBeNull();
});

test('says that the log is full', async () => {
  await importTrack();
  const session = buildSession({ notes: '\u0001'.repeat(MAX_NOTES_LENGTH) });
  const sessions = Array.from({ length: 3000 }, (_, index) => ({ ...session, id: `s${index}` }));
  await act(async () => sessionStore.store.setState({ sessions }));
  expect(await submitSession()).toHaveLength(3000);
  expect(screen.getByText(/Your log is full/)).toBeOnTheScreen();
});

test('names the cause of an unreadable file', async () => {
  await importTrack({ fileText: '' });
  expect(screen.getByText('This file is empty')).toBeOnTheScreen();
});

test('the picker opens without a further tap', async () => {
  const files = createMemoryFileExchange();
  const pickFile = jest.spyOn(files, 'pickFile');
  await importTrack({ services: { files } });
  expect(pickFile).toHaveBeenCalledTimes(1);
});

test('cancelling the picker shows which files to choose', async () => {
  await importTrack({ services: { files: createMemoryFileExchange() } });

  expect(screen.getByText(/^Choose a GPX, TCX or FIT file/)).toBeOnTheScreen();
});

test('cancelling the reading returns to the choice of a file', async () => {
  const files = createMemoryFileExchange(buildTrackGpx({ startTime: TEST_NOW - 2 * HOUR_MS }));
  await renderApp({ url: '/log', spots: [buildSpot()], services: { files } });
  fireEvent.press(await screen.findByRole('button', { name: 'Import a track' }));
  await pressControl('button', 'Cancel reading');
  await advanceTime(1000);
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('asks before discarding an edit', async () => {
  await importTrack();
  await enterText('Notes', 'Gusty');
  await pressControl('button', 'Cancel');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
