import { screen } from 'expo-router/testing-library';

import { activityCollection } from '@/stores/collections';

import { buildActivity, buildSpot } from '../helpers/builders';
import { buildSessionWithWind } from '../helpers/log-builders';
import { pressControl } from '../helpers/press-control';
import { renderApp } from '../helpers/render-app';
import { buildSession, buildSnapshot } from '../helpers/session-builders';

const url = '/log';
const SURF_ACTIVITY = { activityId: 'surf', activity: { name: null, sport: 'surf' } } as const;
const surfSession = buildSession(SURF_ACTIVITY);
const reefSession = buildSessionWithWind(30, {
  spotId: 'reef',
  spot: { ...buildSession().spot, name: 'Reef' },
  start: '2026-05-09T12:00:00.000Z',
});

test('the empty state links to the session form', async () => {
  await renderApp({ url, spots: [buildSpot()] });
  await pressControl('button', 'Log a session');
  expect(screen).toHavePathname('/session/new');
});

test("shows this year's totals", async () => {
  await renderApp({ url, sessions: [surfSession, reefSession] });
  for (const label of ['2 sessions', '4 h on the water', '25 kt average wind']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test("a row shows the spot's current name", async () => {
  await renderApp({ url, spots: [buildSpot({ name: 'Renamed' })], sessions: [surfSession] });
  expect(screen.getByRole('button', { name: /^Renamed, Surf, Mon 15 · 14:00/ })).toBeOnTheScreen();
});

test('a surf row leads with height and period', async () => {
  const snapshot = buildSnapshot(surfSession, { swellM: 1.4, swellPeriodS: 12 });
  await renderApp({ url, sessions: [{ ...surfSession, snapshot }] });
  expect(screen.getByRole('button', { name: /1\.4.m 12.s$/ })).toHaveTextContent(/1\.4.?m12.?s/);
});

test('a row shows the stored name of a deleted spot', async () => {
  await renderApp({ url, spots: [buildSpot()], sessions: [reefSession] });
  expect(screen.getByRole('button', { name: /^Reef, Kitesurf, Sat 9 · 14:00/ })).toBeOnTheScreen();
});

test('a filter shows only the months of its sessions', async () => {
  await renderApp({ url, sessions: [surfSession, reefSession] });
  await pressControl('radio', 'Reef');
  expect(screen.getByText('May 2026')).toBeOnTheScreen();
  expect(screen.queryByText('June 2026')).toBeNull();
});

test('filters without a match can be cleared', async () => {
  await renderApp({ url, sessions: [surfSession, reefSession] });
  await pressControl('radio', 'Reef');
  await pressControl('radio', 'Surf');
  await pressControl('button', 'Show all sessions');
  expect(screen.getAllByTestId('session-row')).toHaveLength(2);
});

describe('best sessions', () => {
  const sessions = [17, 20, 24].map((windKt) => buildSessionWithWind(windKt));

  test('asks with the old and the new range before changing the activity', async () => {
    await renderApp({ url, sessions });
    await pressControl('button', 'Use as my ideal wind for Kitesurf');
    expect(screen.getByText(/from 15–25 kt to 17–24 kt/)).toBeOnTheScreen();
    await pressControl('button', 'Cancel');
    expect(activityCollection.getValue()[0]).toEqual(buildActivity());
  });

  test('a range that raises the maximum has a warning', async () => {
    await renderApp({ url, sessions, activities: [buildActivity({ windMaxKt: 20 })] });
    await pressControl('button', 'Use as my ideal wind for Kitesurf');
    expect(screen.getByText(/stronger wind and gusts will be Go/)).toBeOnTheScreen();
  });

  test('a confirmed range becomes the ideal wind and hides the suggestion', async () => {
    await renderApp({ url, sessions });
    await pressControl('button', 'Use as my ideal wind for Kitesurf');
    await pressControl('button', /^Use 17–24/);
    expect(activityCollection.getValue()[0]).toMatchObject({ windMinKt: 17, windMaxKt: 24 });
    expect(screen.queryByText('Your best sessions')).toBeNull();
  });

  test('shows an activity name with markup characters as typed', async () => {
    await renderApp({ url, sessions, activities: [buildActivity({ name: "<b>Jo's & co/2" })] });
    expect(screen.getByText(/star <b>Jo's & co\/2 sessions .* 17–\u206024 kt\./)).toBeOnTheScreen();
  });
});

test('a comparison has no value for a session without conditions', async () => {
  await renderApp({ url, sessions: [buildSession({ snapshot: [] }), reefSession] });
  await pressControl('button', 'Compare');
  await pressControl('checkbox', /^Reef/);
  await pressControl('checkbox', /^Penthièvre/);
  expect(screen.getByLabelText('Average wind: 30 kt against No data')).toHaveTextContent(/–$/);
});

test('a comparison of surf sessions starts with the swell', async () => {
  await renderApp({ url, sessions: [surfSession, { ...reefSession, ...SURF_ACTIVITY }] });
  await pressControl('button', 'Compare');
  await pressControl('checkbox', /^Reef/);
  await pressControl('checkbox', /^Penthièvre/);
  expect(screen.getAllByLabelText(/ against /)[0]).toHaveTextContent(/Swell/);
});

test('a comparison with an unknown session is not found', async () => {
  await renderApp({ url: '/log/compare?firstId=session-1&secondId=x', sessions: [surfSession] });
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
