import { screen } from 'expo-router/testing-library';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { buildSpot } from '../helpers/builders';
import { buildSessionWithWind, markProvisional } from '../helpers/log-builders';
import { pressControl } from '../helpers/press-control';
import { renderApp } from '../helpers/render-app';
import { buildSession } from '../helpers/session-builders';

const url = '/log/session-1';

test("lists the snapshot's hours in the spot's time zone", async () => {
  const spot = { ...buildSession().spot, timeZone: 'Pacific/Honolulu' };
  await renderApp({ url, sessions: [buildSession({ spot })] });
  expect(screen.getByLabelText(/^02:00, Wind 20 kt/)).toBeOnTheScreen();
  expect(screen.getByText('Times are local to the spot.')).toBeOnTheScreen();
});

test('"Fetch now" fills missing conditions', async () => {
  await renderApp({ url, sessions: [buildSession({ snapshot: [] })] });
  await pressControl('button', 'Fetch now');
  expect(await screen.findByLabelText('Average wind, 20 kt')).toBeOnTheScreen();
});

test('a failed fetch is reported', async () => {
  const forecast = {
    ...createConstantForecastProvider(),
    fetchPastWeather: () => Promise.reject(new Error('Request failed')),
  };
  await renderApp({ url, sessions: [buildSession({ snapshot: [] })], services: { forecast } });
  await pressControl('button', 'Fetch now');
  expect(await screen.findByText(/did not send them/)).toBeOnTheScreen();
});

test('opening the log replaces provisional conditions', async () => {
  await renderApp({ url: '/log', sessions: [markProvisional(buildSessionWithWind(15))] });
  expect(await screen.findByRole('button', { name: /Wind 20/ })).toBeOnTheScreen();
  expect(screen.queryByText('Provisional conditions')).toBeNull();
});

test('provisional conditions are marked in the list and on the session', async () => {
  const sessions = [markProvisional(buildSession({ start: '2026-01-05T12:00:00.000Z' }))];
  await renderApp({ url: '/log', sessions });
  await pressControl('button', /Provisional conditions/);
  expect(screen.getByText(/can no longer be updated/)).toBeOnTheScreen();
});

test('Retry fetches the hours that a session lacks', async () => {
  const session = buildSessionWithWind(30, { id: 'session-1' });
  await renderApp({ url, sessions: [{ ...session, snapshot: session.snapshot.slice(0, 1) }] });
  await pressControl('button', 'Retry');
  expect(await screen.findByLabelText('Average wind, 25 kt')).toBeOnTheScreen();
});

test('a session older than the past forecasts offers no fetch', async () => {
  const sessions = [buildSession({ start: '2026-01-05T12:00:00.000Z', snapshot: [] })];
  await renderApp({ url, sessions });
  expect(screen.getByText(/only kept for 92 days/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Fetch now' })).toBeNull();
});

test('"Compare with another" requires only the second session', async () => {
  await renderApp({ url, sessions: [buildSession(), buildSessionWithWind(30)] });
  await pressControl('button', 'Compare with another');
  await pressControl('checkbox', /Wind 30/);
  expect(screen.getByLabelText('Average wind: 20 kt against 30 kt')).toBeOnTheScreen();
});

test('the deletion dialog uses the current name of a renamed spot', async () => {
  const spot = buildSpot({ name: 'Isthme' });
  await renderApp({ url: '/log', spots: [spot], sessions: [buildSession({ spotId: spot.id })] });
  await pressControl('button', /^Isthme/);
  await pressControl('button', 'Delete session');
  expect(screen.getByText(/^Your session at Isthme/)).toBeOnTheScreen();
});

test('a confirmed deletion returns to the log without the session', async () => {
  await renderApp({ url: '/log', sessions: [buildSession()] });
  await pressControl('button', /^Penthièvre/);
  await pressControl('button', 'Delete session');
  await pressControl('button', 'Delete');
  expect(screen.getByText('Log your first session')).toBeOnTheScreen();
});

test('a deletion in the edit form leaves no detail screen in the stack', async () => {
  await renderApp({ url: '/log', sessions: [buildSession()] });
  await pressControl('button', /^Penthièvre/);
  await pressControl('button', 'Edit');
  await pressControl('button', 'Delete session');
  await pressControl('button', 'Delete');
  expect(
    screen.getAllByText('Log your first session', { includeHiddenElements: true }),
  ).toHaveLength(1);
  expect(screen.queryByText('Nothing here', { includeHiddenElements: true })).toBeNull();
});
