import { fireEvent, screen } from 'expo-router/testing-library';

import * as forecastData from '@/components/forecast/use-forecast-data';
import { useForecastSelection } from '@/stores/forecast-selection';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { buildSpot } from '../helpers/builders';
import { advanceTime, renderApp } from '../helpers/render-app';

/** Mixed gives Go, and GFS has too little wind. */
const createProvider = () =>
  createConstantForecastProvider(
    {},
    { getOverrides: (_, model) => (model === 'gfs' ? { windKt: 4, gustKt: 6 } : undefined) },
  );

async function expandModelOptions(forecast = createProvider()): Promise<void> {
  await renderApp({ url: '/forecast', spots: [buildSpot()], services: { forecast } });
  await advanceTime(100);
  fireEvent.press(screen.getByRole('button', { name: 'Forecast model, Mixed' }));
}

const getScreenState = () => ({
  isGfsSelected: screen.getByRole('radio', { name: 'GFS' }).props.accessibilityState.checked,
  answer: screen.queryByTestId('answer-line')?.props.accessibilityLabel,
  windowCellCount: screen.queryAllByText(/^\d+–\d+h$/).length,
});

/** Returns the last committed state before the page's queries follow the selection. */
function selectGfs() {
  const { useForecastData: loadPageData } = forecastData;
  let screenState: ReturnType<typeof getScreenState> | undefined;
  jest.spyOn(forecastData, 'useForecastData').mockImplementation((spot, model) => {
    if (model === 'gfs') screenState ??= getScreenState();
    return loadPageData(spot, model);
  });
  fireEvent.press(screen.getByRole('radio', { name: 'GFS' }));
  return screenState;
}

beforeEach(() => useForecastSelection.setState(useForecastSelection.getInitialState()));
afterEach(() => jest.restoreAllMocks());

test('the first commit after a change of model has that model’s verdicts', async () => {
  await expandModelOptions();
  expect(getScreenState().windowCellCount).toBe(12);
  expect(selectGfs()).toEqual({
    isGfsSelected: true,
    answer: expect.stringMatching(/^No/),
    windowCellCount: 0,
  });
});

test('the first commit has no verdict while the selected model is loading', async () => {
  const provider = createProvider();
  await expandModelOptions({
    ...provider,
    fetchWeather: (position, model, ...rest) =>
      model === 'gfs' ? new Promise(() => {}) : provider.fetchWeather(position, model, ...rest),
  });
  expect(selectGfs()).toEqual({ isGfsSelected: true, answer: undefined, windowCellCount: 0 });
});

test('the collapsed button names the chosen model', async () => {
  await expandModelOptions();
  fireEvent.press(screen.getByRole('radio', { name: 'GFS' }));
  fireEvent.press(screen.getByRole('button', { name: 'Forecast model', expanded: true }));
  expect(screen.getByRole('button', { name: 'Forecast model, GFS' })).toBeCollapsed();
  expect(screen.queryByRole('radio', { name: 'GFS' })).toBeNull();
});
