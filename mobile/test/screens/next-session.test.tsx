import { fireEvent, screen } from 'expo-router/testing-library';

import * as spotPlan from '@/domain/planner/spot-plan';
import type { ForecastProvider } from '@/services/forecast-provider';
import { ServiceError } from '@/services/service-error';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { buildSpot } from '../helpers/builders';
import { createOneWindowProvider } from '../helpers/planner-forecast';
import { advanceTime, renderApp } from '../helpers/render-app';

const SPOTS = ['A', 'B'].map((name, order) =>
  buildSpot({ id: name, name, order, lat: 47 + order }),
);

async function renderSpots(forecast: ForecastProvider, spots = SPOTS): Promise<void> {
  await renderApp({ spots, services: { forecast } });
  await advanceTime(100);
}

/** No wind at spot A. `fetchSecondSpot` answers for spot B. */
function createCalmProvider(fetchSecondSpot: ForecastProvider['fetchWeather']): ForecastProvider {
  const provider = createConstantForecastProvider({ windKt: 5 });
  return {
    ...provider,
    fetchWeather: (position, model) =>
      (position.lat === 48 ? fetchSecondSpot : provider.fetchWeather)(position, model),
  };
}

test('the next session opens its window sheet', async () => {
  await renderSpots(createOneWindowProvider());
  fireEvent.press(await screen.findByRole('button', { name: /^Next session, Thu 18/ }));
  expect(await screen.findByRole('heading', { name: /14:00–17:00/ })).toBeOnTheScreen();
});

test('without a session, the card opens the planner', async () => {
  await renderSpots(createConstantForecastProvider({ windKt: 5 }));
  fireEvent.press(await screen.findByRole('button', { name: /^Next session, Nothing/ }));
  await advanceTime(100);
  expect(screen).toHavePathname('/planner');
});

describe('starring a spot', () => {
  async function starSecondSpot(): Promise<void> {
    fireEvent.press(screen.getByRole('button', { name: 'Add B to favourites' }));
    await advanceTime(100);
  }

  const buildSpy = jest.spyOn(spotPlan, 'buildSpotPlan');

  beforeEach(async () => {
    buildSpy.mockClear();
    await renderSpots(createOneWindowProvider());
    await screen.findByText('Kitesurf at A');
  });

  test('wins it the tie', async () => {
    await starSecondSpot();
    expect(screen.getByText('Kitesurf at B')).toBeOnTheScreen();
  });

  test('rebuilds no plan', async () => {
    expect(buildSpy).toHaveBeenCalledTimes(2);
    await starSecondSpot();
    expect(buildSpy).toHaveBeenCalledTimes(2);
  });
});

test('complete forecasts without a window give "Nothing in the next 12 days"', async () => {
  await renderSpots(createConstantForecastProvider({ windKt: 5 }));
  expect(await screen.findByText('Nothing in the next 12 days')).toBeOnTheScreen();
});

test('nothing is claimed while a forecast is loading', async () => {
  await renderSpots(createCalmProvider(() => new Promise(() => undefined)));
  expect(screen.getByText('Checking your spots…')).toBeOnTheScreen();
});

test('nothing is claimed when a forecast has failed', async () => {
  await renderSpots(
    createCalmProvider(() => Promise.reject(new ServiceError('timeout', 'Timeout'))),
  );
  expect(await screen.findByText('Some data is missing')).toBeOnTheScreen();
});

test('nothing is claimed when a missing swell hides the verdicts', async () => {
  await renderSpots({ ...createConstantForecastProvider(), fetchMarine: async () => null });
  expect(await screen.findByText('Some data is missing')).toBeOnTheScreen();
});

test('a session is provisional while another spot has no sea forecast', async () => {
  const provider = createOneWindowProvider();
  await renderSpots({
    ...provider,
    fetchMarine: async (position, waveModel) =>
      position.lat === 48 ? null : provider.fetchMarine(position, waveModel),
  });
  expect(await screen.findByText('Next session so far')).toBeOnTheScreen();
});

test('the card takes the confidence that the sheet of a fourth spot has loaded', async () => {
  const spots = ['A', 'B', 'C', 'D'].map((name, order) =>
    buildSpot({ id: name, name, order, lat: 47 + order / 4 }),
  );
  const provider = createConstantForecastProvider(
    {},
    { getOverrides: (_time, model) => (model === 'mixed' ? undefined : { windKt: 5 }) },
  );
  await renderSpots(provider, spots);

  fireEvent.press(await screen.findByRole('button', { name: /^Next session.* at D, Possible/ }));
  await advanceTime(100);

  expect(await screen.findByLabelText(/^Next session.* at A, Uncertain/)).toBeOnTheScreen();
});
