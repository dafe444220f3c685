import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as hourRow from '@/components/forecast/hour-row';
import * as windLane from '@/components/forecast/timeline/wind-lane';
import * as card from '@/components/ui/card';
import type { Spot } from '@/domain/spot';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { updateForecastSelection } from '@/stores/forecast-selection';

import {
  createConstantForecastProvider,
  type ConstantForecastOptions,
} from '../fakes/constant-forecast-provider';
import { buildSpot, TEST_NOW } from '../helpers/builders';
import { advanceTime, renderApp } from '../helpers/render-app';

const WINDOW_START = TEST_NOW + DAY_MS + HOUR_MS;

/** 5 kt, except for 20 kt on Wednesday from 13:00 to 19:00. */
const getWindyWednesday: ConstantForecastOptions['getOverrides'] = (time) => ({
  windKt: time >= WINDOW_START && time < WINDOW_START + 6 * HOUR_MS ? 20 : 5,
});

async function renderForecast(spot: Partial<Spot> = {}, getOverrides = getWindyWednesday) {
  const forecast = createConstantForecastProvider({}, { getOverrides });
  await renderApp({ url: '/forecast', spots: [buildSpot(spot)], services: { forecast } });
  await advanceTime(100);
  await advanceTime(100);
}

const getHeader = () => within(screen.getByTestId('shore-header'));
const getAnswer = () => screen.getByTestId('answer-line');

async function selectWednesday() {
  fireEvent.press(screen.getByRole('tab', { name: /^Wed 17/ }));
  await advanceTime(100);
}

/** The plot starts at an `x` of 24, so 30 is midnight. */
function dragTo(x: number): void {
  act(() => fireGestureHandler(getByGestureTestId('timeline-pan'), [{ x }, { x }, { x }]));
}

beforeEach(() => updateForecastSelection({ dayTime: null, activityId: null }));

describe('the answer line', () => {
  test('gives the reason and the next window on a No day', async () => {
    await renderForecast();
    expect(getAnswer()).toHaveAccessibleName('No: not enough wind. Next: Wednesday 13:00');
  });

  test('explains the closest hour of a No day', async () => {
    await renderForecast({}, (time) => ({ windKt: time === TEST_NOW + 3 * HOUR_MS ? 9 : 5 }));
    fireEvent.press(getAnswer());
    expect(screen.getByText('Tue 16 Jun · 15:00')).toBeOnTheScreen();
  });

  test('does not call a lone Go hour a window', async () => {
    await renderForecast({}, (time) => ({ windKt: time === TEST_NOW + 3 * HOUR_MS ? 20 : 5 }));
    expect(getAnswer()).toHaveAccessibleName(/^Go only briefly, at 15:00\. No later window/);
  });

  test('does not rule out a window on later days without data', async () => {
    await renderForecast({}, (time) => ({ windKt: time > TEST_NOW + 72 * HOUR_MS ? null : 5 }));
    expect(getAnswer()).toHaveAccessibleName(/some days lack data$/);
  });

  test('gives the window with its confidence', async () => {
    await renderForecast();
    await selectWednesday();
    expect(getAnswer()).toHaveAccessibleName(/^Go 13:00–19:00\. Likely, 20\skt W/);
  });

  test('opens the window sheet', async () => {
    await renderForecast();
    await selectWednesday();
    fireEvent.press(getAnswer());
    await advanceTime(100);
    expect(screen.getByRole('heading', { name: /13:00–19:00/ })).toBeOnTheScreen();
  });
});

describe('the cursor', () => {
  test('starts on now', async () => {
    await renderForecast();
    expect(getHeader().getByText('Now')).toBeOnTheScreen();
  });

  test('starts in the window of a later day', async () => {
    await renderForecast();
    await selectWednesday();
    expect(getHeader().getByText('Wednesday 17 · 16:00')).toBeOnTheScreen();
  });

  test('moves the header, which keeps the date', async () => {
    await renderForecast();
    await selectWednesday();
    dragTo(30);
    expect(getHeader().getByText('Wednesday 17 · 00:00')).toBeOnTheScreen();
    expect(getHeader().getByText('5 kt')).toBeOnTheScreen();
  });

  test.each([
    [5000, /^Thu 18/],
    [0, /^Today/],
  ])('changes the day when a drag ends past the edge, at %i', async (x, name) => {
    await renderForecast();
    await selectWednesday();
    dragTo(x);
    expect(screen.getByRole('tab', { name })).toBeSelected();
  });

  test('steps across midnight without a drag', async () => {
    await renderForecast();
    await selectWednesday();
    dragTo(30);
    fireEvent.press(screen.getByRole('button', { name: 'Previous hour' }));
    expect(getHeader().getByText('Today · 23:00')).toBeOnTheScreen();
  });

  test('re-renders no hour row, no card and no lane', async () => {
    const renderSpies = [
      jest.spyOn(hourRow, 'HourRow'),
      jest.spyOn(card, 'Card'),
      jest.spyOn(windLane, 'WindLane'),
    ];
    const countRenders = () => renderSpies.map(({ mock }) => mock.calls.length);
    await renderForecast();
    const expectedCounts = countRenders();

    dragTo(30);

    expect(getHeader().getByText('Today · 00:00')).toBeOnTheScreen();
    expect(expectedCounts).not.toContain(0);
    expect(countRenders()).toEqual(expectedCounts);
    renderSpies.forEach((spy) => spy.mockRestore());
  });
});

test('surf leads with the swell component, in the header, the strip and the rows', async () => {
  await renderForecast({ activityIds: ['surf'] }, () => ({
    swellM: 2,
    surfHeightM: 1.5,
    surfPeriodS: 13,
  }));
  expect(getHeader().getByText('1.5 m')).toBeOnTheScreen();
  expect(screen.getAllByRole('tab', { name: /swell up to 1\.5\sm/ })).toHaveLength(12);
  expect(screen.getAllByTestId('hour-row')[0]).toHaveAccessibleName(/swell 1\.5\sm, 13\ss/);
});
