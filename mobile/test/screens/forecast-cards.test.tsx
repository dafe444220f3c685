import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import type { Spot } from '@/domain/spot';
import { DAY_MS } from '@/domain/time';
import { ServiceError } from '@/services/service-error';
import { updateForecastSelection, useForecastSelection } from '@/stores/forecast-selection';
import { updateSpot } from '@/stores/spots';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { buildSpot, TEST_NOW } from '../helpers/builders';
import { advanceTime, renderApp } from '../helpers/render-app';

const TIMEOUT_ERROR = new ServiceError('timeout', 'No response');

/** Today has a 7 °C rise. AROME ends within 2 days. */
function createProvider() {
  const provider = createConstantForecastProvider(
    {},
    {
      uncoveredModels: ['arpege'],
      getOverrides(time, model) {
        const hasEnded = time > TEST_NOW + DAY_MS;
        return {
          tempC: time < TEST_NOW ? 12 : 19,
          windKt: model === 'gfs' ? 8 : model === 'arome' && hasEnded ? null : 20,
        };
      },
    },
  );
  return jest.mocked({
    ...provider,
    fetchWeather: jest.fn(provider.fetchWeather),
    fetchMarine: jest.fn(provider.fetchMarine),
    fetchLand: jest.fn(provider.fetchLand),
  });
}

async function renderForecast(spot: Partial<Spot> = {}, forecast = createProvider()) {
  await renderApp({ url: '/forecast', spots: [buildSpot(spot)], services: { forecast } });
  await advanceTime(100);
  await advanceTime(100);
  return forecast;
}

async function applyUpdate(update: () => unknown) {
  await act(async () => void update());
  await advanceTime(100);
  await advanceTime(100);
}

const getCard = (name: string) => within(screen.getByTestId(`${name}-card`));
const selectLaterDay = () =>
  applyUpdate(() => updateForecastSelection({ dayTime: TEST_NOW + 4 * DAY_MS }));
const pressRetry = (name: string) =>
  applyUpdate(() => fireEvent.press(getCard(name).getByLabelText('Retry')));

beforeEach(() => useForecastSelection.setState(useForecastSelection.getInitialState()));

describe('thermal potential', () => {
  test('shows for orientation 0, in the card and on the day', async () => {
    await renderForecast({ orientationDeg: 0 });
    expect(screen.getByText(/^Land warms by 7° .* under clear skies/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Today, .*, moderate thermal$/)).toBeOnTheScreen();
  });

  test('credits the clear sky on a day without warming', async () => {
    await renderForecast();
    await selectLaterDay();
    expect(screen.getByText(/^Only the clear sky favours a breeze/)).toBeOnTheScreen();
  });

  test('is neither shown nor requested inland', async () => {
    const forecast = await renderForecast({ lat: 45.76, lon: 4.84, orientationDeg: null });
    expect(screen.queryByTestId('thermal-card')).toBeNull();
    expect(forecast.fetchLand).not.toHaveBeenCalled();
  });

  test('is requested again when the orientation changes', async () => {
    const forecast = await renderForecast();
    await applyUpdate(() => updateSpot('spot-1', { orientationDeg: 180 }));
    expect(forecast.fetchLand.mock.calls.map(([, degrees]) => degrees)).toEqual([270, 180]);
  });

  test('can be retried after a failure', async () => {
    const forecast = createProvider();
    forecast.fetchLand.mockRejectedValueOnce(TIMEOUT_ERROR);
    await renderForecast({}, forecast);
    await pressRetry('thermal');
    expect(screen.getByText('Moderate')).toBeOnTheScreen();
  });
});

describe('models', () => {
  test('counts the models that cover the spot', async () => {
    await renderForecast();
    expect(screen.getByText(/^12:00–.*: 3 models say Go for 67% of the hours/)).toBeOnTheScreen();
    expect(screen.getByText('ARPEGE doesn’t cover this spot')).toBeOnTheScreen();
  });

  test('leaves out a model that does not reach the day', async () => {
    await renderForecast();
    await selectLaterDay();
    expect(screen.getByText(/2 models say Go for 50% of the hours/)).toBeOnTheScreen();
    expect(screen.getByText('AROME doesn’t reach this day')).toBeOnTheScreen();
  });

  test('gives no count while the swell is missing', async () => {
    const forecast = createProvider();
    forecast.fetchMarine.mockRejectedValue(TIMEOUT_ERROR);
    await renderForecast({}, forecast);
    expect(screen.getByText('Not enough data for a verdict.')).toBeOnTheScreen();
  });

  test('names a model that failed and keeps the others', async () => {
    const forecast = createProvider();
    const { fetchWeather } = createProvider();
    forecast.fetchWeather.mockImplementation((position, model) =>
      model === 'ecmwf' ? Promise.reject(TIMEOUT_ERROR) : fetchWeather(position, model),
    );
    await renderForecast({}, forecast);
    expect(screen.getByText('ECMWF didn’t load')).toBeOnTheScreen();
    expect(screen.getByText(/2 models say Go for 50% of the hours/)).toBeOnTheScreen();
  });
});

describe('requests', () => {
  test("wait for the selected model's weather", async () => {
    const forecast = createProvider();
    forecast.fetchWeather.mockReturnValue(new Promise(() => undefined));
    await renderForecast({}, forecast);
    expect(forecast.fetchWeather.mock.calls.map(([, model]) => model)).toEqual(['mixed']);
    expect(forecast.fetchLand).not.toHaveBeenCalled();
  });

  test('do not wait for the marine data', async () => {
    const forecast = createProvider();
    forecast.fetchMarine.mockReturnValue(new Promise(() => undefined));
    await renderForecast({}, forecast);
    expect(forecast.fetchWeather).toHaveBeenCalledTimes(5);
  });

  test("ask the provider to prioritise the spot's position", async () => {
    const forecast = { ...createProvider(), prioritizePosition: jest.fn() };
    await renderForecast({}, forecast);
    expect(forecast.prioritizePosition).toHaveBeenCalledWith(buildSpot());
  });

  test('are not made by a change of day or activity', async () => {
    const { fetchWeather, fetchMarine, fetchLand } = await renderForecast({
      activityIds: ['kitesurf', 'surf'],
    });
    await selectLaterDay();
    await applyUpdate(() => fireEvent.press(screen.getByLabelText('Surf')));
    const callCounts = [fetchWeather, fetchMarine, fetchLand].map(({ mock }) => mock.calls.length);
    expect(callCounts).toEqual([5, 2, 1]);
  });
});

test('the hour table names the model that Mixed replaces', async () => {
  await renderForecast();
  await applyUpdate(() => updateForecastSelection({ model: 'arome' }));
  await selectLaterDay();
  expect(screen.getByText('AROME doesn’t reach this day. Showing Mixed.')).toBeOnTheScreen();
});
