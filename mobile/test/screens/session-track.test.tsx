import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { Session } from '@/domain/sessions/session';
import { encodeTrackPath } from '@/domain/sessions/session-track';
import { sessionStore } from '@/stores/collections';
import { deleteSpot } from '@/stores/spots';

import { buildSpot } from '../helpers/builders';
import { markProvisional } from '../helpers/log-builders';
import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp, type RenderAppOptions } from '../helpers/render-app';
import { buildSession, buildTrack } from '../helpers/session-builders';
import { US_SETTINGS } from '../helpers/units';

const HIDDEN = { includeHiddenElements: true };

async function openSession(overrides: Partial<Session>, options: RenderAppOptions = {}) {
  await renderApp({ url: '/log/session-1', sessions: [buildSession(overrides)], ...options });
  await fireEvent(screen.getByTestId('session-picture'), 'layout', {
    nativeEvent: { layout: { width: 390 } },
  });
  await advanceTime(100);
}

async function openComparison(first: Session) {
  const sessions = [first, buildSession({ id: 'other', start: '2026-06-08T12:00:00.000Z' })];
  await renderApp({ url: `/log/compare?firstId=${first.id}&secondId=other`, sessions });
}

test('a track is drawn on the coast, with a text equivalent', async () => {
  await openSession({ track: buildTrack() });
  expect(await screen.findByTestId('coast-land', HIDDEN)).toBeOnTheScreen();
  expect(screen.getByTestId('session-track', HIDDEN)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /750 m from west to east and 1.1 km/ })).toBeOnTheScreen();
});

test.each([
  ['on a lake with no shore', { lat: 45.78, lon: 4.98 }, { lat: 45.79, lon: 4.99 }],
  ['across an ocean', { lat: 47, lon: -3 }, { lat: 15, lon: -61 }],
  ['that never moves, at the pole', { lat: 90, lon: 0 }, { lat: 90, lon: 0 }],
])('a track %s is drawn without a coast', async (_description, start, end) => {
  await openSession({ track: buildTrack({ path: encodeTrackPath([start, end]) }) });
  expect(screen.getByTestId('session-track', HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByTestId('coast-land', HIDDEN)).toBeNull();
});

test('a path out of range shows the figures without a track', async () => {
  await openSession({ track: buildTrack({ path: '~~~~~^???' }) });
  expect(screen.getByLabelText('33.6 km distance')).toBeOnTheScreen();
  expect(screen.queryByTestId('session-track', HIDDEN)).toBeNull();
});

test("the distance and the best speed are in the rider's units", async () => {
  await openSession({ track: buildTrack() }, { settings: { ...US_SETTINGS, units: 'mph' } });
  expect(screen.getByLabelText('20.9 mi distance')).toBeOnTheScreen();
  expect(screen.getByLabelText('27.7 mph best 10 seconds')).toBeOnTheScreen();
});

test.each([
  ['kitesurf', '2 h on the water'],
  ['hiking', '2 h duration'],
] as const)('a %s session lasts "%s"', async (sport, expectedLabel) => {
  await openSession({ activityId: sport, activity: { name: null, sport } });
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('one tap rates an unrated session', async () => {
  await openSession({ rating: null });
  await pressControl('radio', '3 stars out of 5');
  expect(sessionStore.getSession('session-1')).toEqual(buildSession({ rating: 3 }));
});

test('the conditions name the swell direction', async () => {
  await openSession({});
  expect(screen.getByText(/1 m 8 s from W/)).toBeOnTheScreen();
});

test('an old session without conditions has the tide of a gauge', async () => {
  await openSession({ start: '2019-03-02T12:00:00.000Z', snapshot: [] });
  expect(await screen.findByTestId('session-tide')).toHaveTextContent(/^Tide .*Gauge: /);
});

test('a lake has no tide', async () => {
  const { spot, snapshot } = buildSession();
  await openSession({
    spot: { ...spot, lat: 46.45, lon: 6.6 },
    snapshot: snapshot.map((hour, index) => ({ ...hour, seaLevelM: index })),
  });
  expect(screen.queryByTestId('session-tide')).toBeNull();
});

test("the spot's tide shift outlives the spot", async () => {
  const spot = buildSpot({ tideShiftMinutes: 30 });
  await openSession({}, { spots: [spot] });
  await act(async () => deleteSpot(spot.id));
  expect(await screen.findByTestId('session-tide')).toHaveTextContent(/shifted \+30 min/);
});

test('a row names the track and the missing rating', async () => {
  await renderApp({ url: '/log', sessions: [buildSession({ track: buildTrack(), rating: null })] });
  expect(screen.getByTestId('session-row')).toHaveAccessibleName(/Track of 33.6 km, Not rated/);
});

test.each([
  'Distance: 33.6 km against No data',
  'Best 10 seconds: 24.1 kt against No data',
  'Swell direction: W against W',
  /^Tide: Rising.* against Falling/,
])('Compare has the row %s', async (expectedLabel) => {
  await openComparison(buildSession({ track: buildTrack() }));
  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('Compare names the session whose conditions are provisional', async () => {
  await openComparison(markProvisional(buildSession({ start: '2026-01-05T12:00:00.000Z' })));
  expect(screen.getByText(/Penthièvre \(Mon 5 Jan 2026\) are provisional/)).toBeOnTheScreen();
});
