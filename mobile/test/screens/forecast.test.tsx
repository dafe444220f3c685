import { act, fireEvent, screen } from 'expo-router/testing-library';

import { openForecast } from '@/components/forecast/open-forecast';
import { DAY_MS } from '@/domain/time';
import { ServiceError } from '@/services/service-error';
import { useForecastSelection } from '@/stores/forecast-selection';
import { updateSettings } from '@/stores/settings';
import { updateSpot } from '@/stores/spots';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { createManualNetworkMonitor } from '../fakes/manual-network-monitor';
import { buildSpot, TEST_NOW } from '../helpers/builders';
import { advanceTime, renderApp, type RenderAppOptions } from '../helpers/render-app';

async function renderForecast(options: RenderAppOptions = {}) {
  const view = await renderApp({ url: '/forecast', spots: [buildSpot()], ...options });
  await advanceTime(100);
  return view;
}

async function pressAndLoad(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}

beforeEach(() => useForecastSelection.setState(useForecastSelection.getInitialState()));

test('without spots the tab offers to add one', async () => {
  await renderForecast({ spots: [] });
  await pressAndLoad('button', 'Add a spot');
  expect(screen).toHavePathname('/spot/new');
});

test('the strip has 12 days', async () => {
  await renderForecast();
  expect(screen.getAllByRole('tab', { name: /wind up to/ })).toHaveLength(12);
});

test("today's rows start at the current hour", async () => {
  await renderForecast();
  expect(screen.getAllByTestId('hour-row')[0]).toHaveAccessibleName(/^12:00/);
});

test('an hour row opens the explanation of its verdict', async () => {
  await renderForecast();
  await pressAndLoad('button', /^15:00/);
  expect(screen.getByText('Tue 16 Jun · 15:00')).toBeOnTheScreen();
});

test('a model that does not cover the spot is named', async () => {
  const forecast = createConstantForecastProvider({}, { uncoveredModels: ['arome'] });
  await renderForecast({ services: { forecast } });
  await pressAndLoad('button', 'Forecast model, Mixed');
  await pressAndLoad('radio', /^AROME/);
  expect(
    await screen.findByText('AROME doesn’t cover this spot. Showing Mixed.'),
  ).toBeOnTheScreen();
});

test('days past the horizon of a model are marked as Mixed', async () => {
  const forecast = createConstantForecastProvider(
    {},
    {
      getOverrides: (time, model) =>
        model === 'arome' && time > TEST_NOW + 2 * DAY_MS ? { windKt: null } : undefined,
    },
  );
  await renderForecast({ services: { forecast }, settings: { defaultModel: 'arome' } });
  expect(await screen.findAllByRole('tab', { name: /Mixed$/ })).toHaveLength(10);
});

test('the tab remembers the chosen spot across a restart', async () => {
  const spots = [buildSpot(), buildSpot({ id: 'spot-2', name: 'La Torche', order: 1 })];
  const { services, unmount } = await renderForecast({ spots });
  await pressAndLoad('button', /Change spot/);
  await pressAndLoad('radio', 'La Torche');
  unmount();
  await renderApp({ url: '/forecast', services });
  expect(screen.getByRole('button', { name: 'La Torche. Change spot' })).toBeOnTheScreen();
});

test('another time zone is labelled', async () => {
  const forecast = createConstantForecastProvider({}, { timeZone: 'Pacific/Marquesas' });
  await renderForecast({ services: { forecast } });
  expect(screen.getByText(/Times are the spot’s \(GMT-9:30\)/)).toBeOnTheScreen();
});

test('offline with no cache it says "No forecast offline"', async () => {
  await renderForecast({ services: { network: createManualNetworkMonitor({ isOnline: false }) } });
  expect(screen.getByText('No forecast offline')).toBeOnTheScreen();
});

test('a failed download can be retried', async () => {
  const forecast = createConstantForecastProvider();
  jest
    .spyOn(forecast, 'fetchWeather')
    .mockRejectedValueOnce(new ServiceError('timeout', 'Timeout'));
  await renderForecast({ services: { forecast } });
  await pressAndLoad('button', 'Retry');
  expect(screen.getByText('Hour by hour')).toBeOnTheScreen();
});

describe('switching from Madrid time to Lisbon time', () => {
  async function renderTwoZones() {
    const madrid = createConstantForecastProvider({}, { timeZone: 'Europe/Madrid' });
    const lisbon = createConstantForecastProvider({}, { timeZone: 'Europe/Lisbon' });
    const fetchWeather: typeof madrid.fetchWeather = (position, model) =>
      (position.lon < -9 ? lisbon : madrid).fetchWeather(position, model);
    await renderForecast({
      spots: [buildSpot(), buildSpot({ id: 'spot-2', lat: 39.3, lon: -9.4, order: 1 })],
      services: { forecast: { ...madrid, fetchWeather } },
    });
  }

  async function expectThursdayInLisbon() {
    act(() => updateSettings({ lastSpotId: 'spot-2' }));
    await advanceTime(100);
    expect(screen.getByRole('tab', { name: /^Thu 18/ })).toBeSelected();
  }

  test('keeps a date that was chosen in the strip', async () => {
    await renderTwoZones();
    await pressAndLoad('tab', /^Thu 18/);
    await expectThursdayInLisbon();
  });

  test('keeps a date that another screen opened', async () => {
    await renderTwoZones();
    act(() => openForecast('spot-1', { dayTime: Date.parse('2026-06-18T00:00:00+02:00') }));
    await advanceTime(100);
    await expectThursdayInLisbon();
  });
});

test('offline, the update time shows once, in the zone of the spot', async () => {
  const network = createManualNetworkMonitor();
  const forecast = createConstantForecastProvider({}, { timeZone: 'Pacific/Marquesas' });
  await renderForecast({ services: { forecast, network } });
  act(() => network.setOnline(false));
  expect(screen.getByText(/updated \d/i)).toHaveTextContent(/Last updated 00:30/);
});

test('an hour tapped without activities opens no sheet once there is one', async () => {
  await renderForecast({ spots: [buildSpot({ activityIds: [] })] });
  await pressAndLoad('button', /^15:00/);
  act(() => updateSpot('spot-1', { activityIds: ['kitesurf'] }));
  await advanceTime(100);
  expect(screen.queryByText('Tue 16 Jun · 15:00')).toBeNull();
});

test('a flat-water hour is read without a height or a period', async () => {
  await renderForecast({ spots: [buildSpot({ isFlatWater: true })] });
  expect(screen.getAllByTestId('hour-row')[0]).toHaveAccessibleName(/from W, no swell, 18/);
});

test('the answer follows a change of language', async () => {
  await renderForecast({ services: { forecast: createConstantForecastProvider({ windKt: 4 }) } });
  await act(async () => updateSettings({ language: 'fr' }));
  expect(screen.getByTestId('answer-line')).toHaveAccessibleName(/^Non/);
});
