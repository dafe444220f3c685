import { fireEvent, screen } from 'expo-router/testing-library';

import { ALWAYS_FREE } from '@/domain/planner/free-hours';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { ForecastProvider } from '@/services/forecast-provider';
import { ServiceError } from '@/services/service-error';
import { useForecastSelection } from '@/stores/forecast-selection';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { buildSpot, TEST_NOW } from '../helpers/builders';
import { createOneWindowProvider, WINDOW_START } from '../helpers/planner-forecast';
import { pressButton } from '../helpers/press-control';
import { advanceTime, renderApp, type RenderAppOptions } from '../helpers/render-app';

async function openSheet({ services, ...options }: RenderAppOptions = {}) {
  const view = await renderApp({
    url: '/planner',
    spots: [buildSpot()],
    services: { forecast: createOneWindowProvider(), ...services },
    ...options,
  });
  fireEvent.press(await screen.findByTestId('window-row'));
  await advanceTime(100);
  return view;
}

/** The window of `createOneWindowProvider`, 2 kt stronger and one hour longer. */
function createLongerWindowProvider(): ForecastProvider {
  const getOverrides = (time: number) => ({
    windKt: time >= WINDOW_START && time < WINDOW_START + 4 * HOUR_MS ? 22 : 5,
  });
  return createConstantForecastProvider({ windKt: 5 }, { getOverrides });
}

function replaceArome(fetchArome: ForecastProvider['fetchWeather']): ForecastProvider {
  const provider = createOneWindowProvider();
  return {
    ...provider,
    fetchWeather: (position, model) =>
      (model === 'arome' ? fetchArome : provider.fetchWeather)(position, model),
  };
}

function buildPumpChecklist(name: string) {
  return { id: name, name, items: [{ id: 'item', text: `${name} pump`, done: false, order: 0 }] };
}

test('each model has its range and its verdicts in words', async () => {
  await openSheet();
  expect(screen.getByLabelText('ECMWF, 20 kt, Go from 14:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('GFS, 5 kt, No from 14:00')).toBeOnTheScreen();
});

test.each<[string, ForecastProvider['fetchWeather']]>([
  ['Loading…', () => new Promise(() => undefined)],
  ['Didn’t load', () => Promise.reject(new ServiceError('serverError', 'Status 503'))],
  ['Doesn’t cover this spot', () => Promise.resolve(null)],
])('a model without hours says "%s"', async (text, fetchArome) => {
  await openSheet({ services: { forecast: replaceArome(fetchArome) } });
  expect(await screen.findByLabelText(`AROME, ${text}`)).toBeOnTheScreen();
});

test('a window that free hours trim stays trimmed', async () => {
  const freeHours = { ...ALWAYS_FREE, weekdays: { startHour: 15, endHour: 22 } };
  await openSheet({ settings: { freeHours } });
  expect(screen.getByRole('heading', { name: /^Thu 18 · 15:00–17:00/ })).toBeOnTheScreen();
});

test('a window that is opened for the first time has no change', async () => {
  await openSheet();
  expect(screen.getByRole('heading', { name: /^Thu 18/ })).toBeOnTheScreen();
  expect(screen.queryByText(/^Since/)).toBeNull();
});

test('the change since the last opening survives a restart', async () => {
  const { services, unmount } = await openSheet();
  unmount();
  const forecast = createLongerWindowProvider();
  await openSheet({ services: { ...services, forecast }, now: TEST_NOW + DAY_MS });
  expect(await screen.findByText('2 kt more, 1 h longer')).toBeOnTheScreen();
  expect(screen.getByText('Since yesterday')).toBeOnTheScreen();
});

describe('when the forecast changes under the open sheet', () => {
  async function replaceForecast(provider: ForecastProvider): Promise<void> {
    const forecast = createOneWindowProvider();
    await openSheet({ services: { forecast } });
    forecast.fetchWeather = provider.fetchWeather;
    await advanceTime(HOUR_MS + MINUTE_MS);
  }

  test('the window follows', async () => {
    await replaceForecast(createLongerWindowProvider());
    expect(await screen.findByRole('heading', { name: /14:00–18:00/ })).toBeOnTheScreen();
  });

  test('a window that is gone no longer says Go', async () => {
    await replaceForecast(createConstantForecastProvider({ windKt: 5 }));
    expect(await screen.findByText(/no longer says Go/)).toBeOnTheScreen();
    expect(screen.queryByText('Kitesurf · Go')).toBeNull();
  });
});

test('the day opens on Forecast', async () => {
  await openSheet();
  await pressButton('Open the day');
  expect(screen).toHavePathname('/forecast');
  expect(useForecastSelection.getState().dayTime).toBe(WINDOW_START);
});

describe('Pack', () => {
  test("creates the sport's checklist when there is none", async () => {
    await openSheet();
    await pressButton('Pack');
    expect(screen.getByRole('checkbox', { name: 'Bar and lines' })).not.toBeChecked();
  });

  test('opens the only checklist', async () => {
    await openSheet({ checklists: [buildPumpChecklist('Kite')] });
    await pressButton('Pack');
    expect(screen.getByText('Kite pump')).toBeOnTheScreen();
  });

  test('offers a choice among several', async () => {
    await openSheet({ checklists: [buildPumpChecklist('Kite'), buildPumpChecklist('Wing')] });
    await pressButton('Pack');
    await pressButton(/^Wing,/);
    expect(screen.getByText('Wing pump')).toBeOnTheScreen();
  });
});
