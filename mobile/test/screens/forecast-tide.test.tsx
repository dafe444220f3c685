import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import type { Spot } from '@/domain/spot';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { ServiceError } from '@/services/service-error';
import { updateForecastSelection, useForecastSelection } from '@/stores/forecast-selection';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { buildSpot, TEST_NOW } from '../helpers/builders';
import { advanceTime, renderApp } from '../helpers/render-app';

const KERHILLIO = { lat: 47.609, lon: -3.166 };
const LAKE_GARDA = { lat: 45.868, lon: 10.872 };
const TIDE_RULE = { stage: 'high', minutesBefore: 120, minutesAfter: 150 } as const;

/** The sea level peaks at 12:00 today, and ends within 2 days. */
function createProvider() {
  const getOverrides = (time: number) => ({
    seaLevelM:
      time > TEST_NOW + DAY_MS ? null : Math.cos((Math.PI * (time - TEST_NOW)) / (6 * HOUR_MS)),
  });
  return createConstantForecastProvider({}, { getOverrides });
}

async function renderForecast(spot: Partial<Spot> = {}, forecast = createProvider()) {
  const spots = [buildSpot({ ...KERHILLIO, ...spot })];
  await renderApp({ url: '/forecast', spots, services: { forecast } });
  await advanceTime(100);
  await advanceTime(100);
}

const getCard = () => within(screen.getByTestId('timeline-card'));
const selectDay = (dayCount: number) =>
  act(async () => updateForecastSelection({ dayTime: TEST_NOW + dayCount * DAY_MS }));

beforeEach(() => useForecastSelection.setState(useForecastSelection.getInitialState()));

test('shows the times and heights', async () => {
  await renderForecast();
  expect(
    getCard().getByLabelText(/High \d\d:\d\d · [45](\.\d)? m, Low \d\d:\d\d · [01](\.\d)? m/),
  ).toBeOnTheScreen();
});

test('names the gauge, with the navigation warning', async () => {
  await renderForecast();
  expect(getCard().getByText('Gauge: Port Tudy, 21 km · Not for navigation.')).toBeOnTheScreen();
});

test('shows the water temperature', async () => {
  await renderForecast();
  expect(screen.getByText(/Water 15°$/)).toBeOnTheScreen();
});

test('shows the gauge’s attribution behind the info icon', async () => {
  await renderForecast();
  fireEvent.press(getCard().getByLabelText('About Timeline'));
  expect(screen.getByText(/TICON-4/)).toBeOnTheScreen();
});

test('a gauge reaches day 12', async () => {
  await renderForecast();
  await selectDay(11);
  expect(getCard().getByLabelText(/Tide: .*High/)).toBeOnTheScreen();
});

test('flat water keeps its tide', async () => {
  await renderForecast({ isFlatWater: true });
  expect(getCard().getByText(/Port Tudy/)).toBeOnTheScreen();
});

test('names the spot’s rule and shift', async () => {
  await renderForecast({ tideRule: TIDE_RULE, tideShiftMinutes: -30 });
  expect(getCard().getByText('Works 2 h before to 2 h 30 after high water')).toBeOnTheScreen();
  expect(getCard().getByText(/shifted −30 min/)).toBeOnTheScreen();
});

test('is hidden on a lake', async () => {
  await renderForecast(LAKE_GARDA);
  expect(screen.getByTestId('models-card')).toBeOnTheScreen();
  expect(getCard().queryByLabelText(/Tide: /)).toBeNull();
});

test('explains a tide rule on a lake', async () => {
  await renderForecast({ ...LAKE_GARDA, tideRule: TIDE_RULE });
  expect(getCard().getByText(/tide rule gives No data/)).toBeOnTheScreen();
});

describe('the model', () => {
  test('is delayed by 30 minutes, with "about" and no heights', async () => {
    await renderForecast({ tideSource: 'model' });
    expect(getCard().getByLabelText(/Low about 06:30, High about 12:30, /)).toBeOnTheScreen();
    expect(getCard().getByText('Rising now, about 30 min before high water')).toBeOnTheScreen();
  });

  test('marks the hour rows', async () => {
    await renderForecast({ tideSource: 'model' });
    const rows = screen.getAllByTestId('hour-row');
    expect(rows[0]).toHaveAccessibleName(/, high water, Go$/);
    expect(rows[1]).toHaveAccessibleName(/, tide falling, Go$/);
  });

  test('says when a day is past the data', async () => {
    await renderForecast({ tideSource: 'model' });
    await selectDay(4);
    expect(getCard().getByText('The tide forecast doesn’t reach this day.')).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const forecast = createProvider();
    jest.spyOn(forecast, 'fetchMarine').mockRejectedValueOnce(new ServiceError('timeout', 'None'));
    await renderForecast({ tideSource: 'model' }, forecast);
    fireEvent.press(getCard().getByLabelText('Retry'));
    await advanceTime(100);
    await advanceTime(100);
    expect(getCard().getByLabelText(/High about 12:30/)).toBeOnTheScreen();
  });
});
