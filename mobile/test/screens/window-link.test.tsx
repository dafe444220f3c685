import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { HOUR_MS } from '@/domain/time';
import { getWindowPath } from '@/lib/window-path';
import type { ForecastProvider } from '@/services/forecast-provider';
import { ServiceError } from '@/services/service-error';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { buildSpot } from '../helpers/builders';
import { createOneWindowProvider, WINDOW_START } from '../helpers/planner-forecast';
import { pressButton } from '../helpers/press-control';
import { advanceTime, renderApp, type RenderAppOptions } from '../helpers/render-app';

const SPOT = buildSpot({ id: 'linked', name: 'Kerhillio' });
const END = WINDOW_START + 3 * HOUR_MS;
const TARGET = { spotId: SPOT.id, activityId: 'kitesurf', start: WINDOW_START, end: END };
const TITLE = { name: /^Thu 18 · 14:00–17:00/ };

function renderLink(options: RenderAppOptions = {}) {
  return renderApp({
    url: getWindowPath(TARGET),
    spots: [buildSpot({ id: 'first', lat: 48 }), SPOT],
    services: { forecast: createOneWindowProvider() },
    ...options,
  });
}

function replaceWeather(fetchWeather: ForecastProvider['fetchWeather']): RenderAppOptions {
  return { services: { forecast: { ...createOneWindowProvider(), fetchWeather } } };
}

async function followLink(): Promise<void> {
  act(() => router.push(getWindowPath(TARGET)));
  await advanceTime(100);
}

test('a cold start opens the sheet over that day in the Forecast tab', async () => {
  await renderLink();
  expect(await screen.findByText('Kitesurf · Go')).toBeOnTheScreen();
  expect(screen.getByText(/^Kerhillio · forecast from/)).toBeOnTheScreen();

  await pressButton('Close');
  expect(screen).toHavePathname('/forecast');
  expect(screen.getByText('Go 14:00–17:00')).toBeOnTheScreen();
});

test('a cancelled window leaves the cursor at its start', async () => {
  await renderLink({ services: { forecast: createConstantForecastProvider({ windKt: 5 }) } });
  await screen.findByText(/no longer says Go/);
  await pressButton('Close');
  expect(within(screen.getByTestId('shore-header')).getByText(/14:00/)).toBeOnTheScreen();
});

test('no verdict shows while the forecast loads', async () => {
  await renderLink(replaceWeather(() => new Promise(() => undefined)));
  expect(await screen.findByRole('heading', { name: /^Thu 18/ })).toBeOnTheScreen();
  expect(screen.queryByText(/· Go|no longer/)).toBeNull();
});

test.each<[string, RenderAppOptions]>([
  [
    'The latest forecast no longer says Go: not enough wind.',
    { services: { forecast: createConstantForecastProvider({ windKt: 5 }) } },
  ],
  ['This window is over.', { now: END }],
  [
    'Part of this spot’s forecast is missing, so this window can’t be checked.',
    replaceWeather(() => Promise.reject(new ServiceError('serverError', 'Status 503'))),
  ],
  ['This spot is gone', { spots: [] }],
  ['This activity is gone', { activities: [] }],
  ['This activity is gone', { spots: [{ ...SPOT, activityIds: ['surf'] }] }],
])('a window that is not on says "%s"', async (text, options) => {
  await renderLink(options);
  await advanceTime(10_000);
  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.queryByText('Kitesurf · Go')).toBeNull();
});

test('the linked sheet replaces an open sheet', async () => {
  await renderLink({ url: '/planner' });
  fireEvent.press((await screen.findAllByTestId('window-row'))[0]!);
  await followLink();
  expect(screen).toHavePathname('/forecast');
  expect(screen.getAllByRole('heading', { ...TITLE, includeHiddenElements: true })).toHaveLength(1);
});

test('an edited form keeps its text under the linked window', async () => {
  await renderLink({ url: '/spot/new' });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Gâvres');
  await followLink();
  expect(await screen.findByRole('heading', TITLE)).toBeOnTheScreen();

  await pressButton('Close');
  await pressButton('Back');
  expect(screen.getByDisplayValue('Gâvres')).toBeOnTheScreen();
});

test('"Open the day" above a form keeps the way back to it', async () => {
  await renderLink({ url: '/spot/new' });
  await followLink();
  await pressButton('Open the day');
  await pressButton('Back');
  expect(screen).toHavePathname('/spot/new');
});

test('a placeholder in the name of the spot stays text', async () => {
  await renderLink({ spots: [{ ...SPOT, name: '{{time}} $&' }] });
  expect(await screen.findByText('{{time}} $& · forecast from Tue 12:00')).toBeOnTheScreen();
});
