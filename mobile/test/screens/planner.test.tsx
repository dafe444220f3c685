import { fireEvent, screen } from 'expo-router/testing-library';

import { ALWAYS_FREE } from '@/domain/planner/free-hours';
import type { Spot } from '@/domain/spot';
import { HOUR_MS } from '@/domain/time';
import { ServiceError } from '@/services/service-error';
import { useForecastSelection } from '@/stores/forecast-selection';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { createManualNetworkMonitor } from '../fakes/manual-network-monitor';
import { buildSpot, TEST_NOW } from '../helpers/builders';
import { createOneWindowProvider } from '../helpers/planner-forecast';
import { advanceTime, renderApp, type RenderAppOptions } from '../helpers/render-app';
import {
  THREE_SPOTS,
  createThreeSpotProvider,
  THREE_SPOT_WINDOWS,
} from '../helpers/three-spot-week';

const THURSDAY_CELL = { name: 'Penthièvre, Thursday 18 June, Go from 14:00 to 17:00' };
const SECOND_SPOT = buildSpot({ id: 'spot-2', name: 'La Torche', lat: 48, order: 1 });

async function renderPlanner({ services, ...options }: RenderAppOptions = {}) {
  const view = await renderApp({
    url: '/planner',
    spots: [buildSpot()],
    services: { forecast: createOneWindowProvider(), ...services },
    ...options,
  });
  await advanceTime(100);
  return view;
}

async function selectActivity(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(100);
}

test('a cell opens its spot on that day and activity', async () => {
  await renderPlanner();
  fireEvent.press(screen.getByRole('button', THURSDAY_CELL));
  await advanceTime(100);
  expect(screen).toHavePathname('/forecast');
  expect(useForecastSelection.getState()).toMatchObject({
    activityId: 'kitesurf',
    dayTime: Date.parse('2026-06-18T00:00:00+02:00'),
  });
});

test('a window that most models agree on is likely', async () => {
  await renderPlanner();
  expect(await screen.findByText('Likely · Penthièvre')).toBeOnTheScreen();
});

test('a window in another time zone has the local time and its zone', async () => {
  await renderPlanner({ services: { forecast: createOneWindowProvider('Pacific/Honolulu') } });
  expect(screen.getByText('Thu 18 · 02:00–05:00 GMT-10')).toBeOnTheScreen();
});

test("the grid omits the phone's dates when every spot is on another date", async () => {
  await renderPlanner({
    services: { forecast: createOneWindowProvider('Pacific/Kiritimati') },
    now: TEST_NOW + HOUR_MS,
  });
  expect(screen.getAllByText('Wed 17', { includeHiddenElements: true })).toHaveLength(1);
});

test('changing the activity makes no request, even after a failed one', async () => {
  const provider = createOneWindowProvider();
  const fetchMarine = jest.fn(provider.fetchMarine);
  const fetchWeather = jest.fn<
    ReturnType<typeof provider.fetchWeather>,
    Parameters<typeof provider.fetchWeather>
  >(async (position, model) => {
    if (model === 'arome') throw new ServiceError('timeout', 'No response');
    return provider.fetchWeather(position, model);
  });
  await renderPlanner({
    spots: [buildSpot(), { ...SECOND_SPOT, activityIds: ['surf'] }],
    services: { forecast: { ...provider, fetchWeather, fetchMarine } },
  });
  await screen.findByText('Possible · Penthièvre');
  fetchWeather.mockClear();
  fetchMarine.mockClear();

  await selectActivity('Surf');
  expect(screen.getAllByText('Likely · La Torche')).not.toHaveLength(0);
  await selectActivity('Kitesurf');

  expect(fetchWeather).not.toHaveBeenCalled();
  expect(fetchMarine).not.toHaveBeenCalled();
});

test('three windows are listed until the rider asks for all', async () => {
  const getOverrides = (time: number) => ({ windKt: new Date(time).getUTCHours() > 13 ? 5 : 20 });
  await renderPlanner({
    services: { forecast: createConstantForecastProvider({}, { getOverrides }) },
  });
  expect(screen.getAllByTestId('window-row')).toHaveLength(3);
  fireEvent.press(screen.getByRole('button', { name: 'Show all 12 windows' }));
  expect(screen.getAllByTestId('window-row')).toHaveLength(12);
});

describe('with free hours that hide every window', () => {
  const freeHours = { ...ALWAYS_FREE, weekdays: { startHour: 18, endHour: 22 } };

  test('the planner says so, and marks the day cell', async () => {
    await renderPlanner({ settings: { freeHours } });
    expect(screen.getByText('Nothing in your free hours')).toBeOnTheScreen();
    const name = `${THURSDAY_CELL.name}, outside your free hours`;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('the link opens My week', async () => {
    await renderPlanner({ settings: { freeHours } });
    fireEvent.press(screen.getByRole('button', { name: 'In my free hours' }));
    expect(await screen.findByRole('heading', { name: 'My week' })).toBeOnTheScreen();
  });
});

test('without a window, the main limiting factor is named', async () => {
  await renderPlanner({ services: { forecast: createConstantForecastProvider({ windKt: 5 }) } });
  expect(screen.getByText('Not enough wind on 12 of 12 days')).toBeOnTheScreen();
});

test('offline, the grid comes from the cache with its age', async () => {
  const { services, unmount } = await renderPlanner();
  unmount();
  const network = createManualNetworkMonitor({ isOnline: false });
  await renderPlanner({ services: { ...services, network }, now: TEST_NOW + 2 * HOUR_MS });
  expect(screen.getByRole('button', THURSDAY_CELL)).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline. Last updated/)).toBeOnTheScreen();
});

test('a spot that is still loading is counted beside the windows', async () => {
  const forecast = createOneWindowProvider();
  const { fetchWeather } = forecast;
  forecast.fetchWeather = (position, model) =>
    position.lat === SECOND_SPOT.lat ? new Promise(() => undefined) : fetchWeather(position, model);
  await renderPlanner({ spots: [buildSpot(), SECOND_SPOT], services: { forecast } });
  expect(screen.getByText('Still loading 1 spot.')).toBeOnTheScreen();
});

test('Retry loads the grid after every forecast has failed', async () => {
  const forecast = createOneWindowProvider();
  const fetchSpy = jest
    .spyOn(forecast, 'fetchWeather')
    .mockRejectedValue(new ServiceError('timeout', 'Timeout'));
  await renderPlanner({ services: { forecast } });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  fetchSpy.mockRestore();
  fireEvent.press(retryButton);
  expect(await screen.findByRole('button', THURSDAY_CELL)).toBeOnTheScreen();
});

test('an activity that no spot has is explained', async () => {
  await renderPlanner();
  await selectActivity('Kayak');
  expect(screen.getByText('No spot for Kayak')).toBeOnTheScreen();
});

test('an activity that no spot has can be added to the saved spots', async () => {
  await renderPlanner();
  await selectActivity('Kayak');
  fireEvent.press(screen.getByRole('button', { name: 'Choose spots' }));
  expect(await screen.findByText('Where do you want a verdict for Kayak?')).toBeOnTheScreen();
});

test('without spots, the planner offers to add one', async () => {
  await renderPlanner({ spots: [] });
  expect(screen.getByRole('button', { name: 'Add a spot' })).toBeOnTheScreen();
});

test('three spots have the windows that the runtime gives without React', async () => {
  await renderPlanner({ spots: THREE_SPOTS, services: { forecast: createThreeSpotProvider() } });
  const labels = screen
    .getAllByTestId('window-row')
    .map(({ props }) => props.accessibilityLabel.split(', ', 2).join(', ').replace(' GMT+2', ''));
  // The longest ranks first.
  expect(labels).toEqual([...THREE_SPOT_WINDOWS].reverse());
});

describe('with the sea forecast failing', () => {
  function renderWithFailingSea(spots: Spot[]) {
    const provider = createOneWindowProvider();
    const fetchMarine: typeof provider.fetchMarine = (position, waveModel) =>
      position.lat === SECOND_SPOT.lat
        ? Promise.reject(new ServiceError('serverError', 'Status 503'))
        : provider.fetchMarine(position, waveModel);
    return renderPlanner({ spots, services: { forecast: { ...provider, fetchMarine } } });
  }

  test('the missing sea forecast is named, not a lack of wind', async () => {
    await renderWithFailingSea([SECOND_SPOT]);
    expect(screen.getByText(/^1 spot has no sea forecast/)).toBeOnTheScreen();
    expect(screen.queryByText(/Not enough wind/)).toBeNull();
  });

  test("the spot is counted beside the others' windows", async () => {
    await renderWithFailingSea([buildSpot(), SECOND_SPOT]);
    expect(screen.getByText(/^1 spot has no sea forecast/)).toBeOnTheScreen();
  });
});

test('a lake gets its windows once it is confirmed as flat water', async () => {
  const forecast = { ...createOneWindowProvider(), fetchMarine: async () => null };
  await renderPlanner({ services: { forecast } });
  fireEvent.press(screen.getByRole('button', { name: 'Yes, it’s flat' }));
  expect(await screen.findByTestId('window-row')).toBeOnTheScreen();
});

test('outdated models are not counted', async () => {
  const { services, unmount } = await renderPlanner();
  await screen.findByText('Likely · Penthièvre');
  unmount();
  const fetchWeather: typeof services.forecast.fetchWeather = (position, model) =>
    model === 'mixed' || model === 'gfs'
      ? services.forecast.fetchWeather(position, model)
      : Promise.reject(new ServiceError('serverError', 'Status 503'));
  const forecast = { ...services.forecast, fetchWeather };
  await renderPlanner({ services: { ...services, forecast }, now: TEST_NOW + 48 * HOUR_MS });
  expect(await screen.findByText('Uncertain · Penthièvre')).toBeOnTheScreen();
});
