import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { HOUR_MS } from '@/domain/time';
import * as spotStates from '@/hooks/forecast/use-spot-states';
import { reorderSpots } from '@/stores/spots';

import {
  createConstantForecastProvider,
  type HourConditions,
} from '../fakes/constant-forecast-provider';
import { createMemoryStorage } from '../fakes/memory-storage';
import { buildSpot, TEST_NOW } from '../helpers/builders';
import { advanceTime, renderApp } from '../helpers/render-app';

const THREE_SPOTS = ['A', 'B', 'C'].map((name, order) =>
  buildSpot({ id: name, name, order, lat: 47 + order }),
);

/** Renders one spot whose weather is 5 kt until `hourOffset` hours from now, then `later`. */
function renderChangingWeather(hourOffset: number, later: Partial<HourConditions>) {
  const forecast = createConstantForecastProvider(
    { windKt: 5 },
    { getOverrides: (time) => (time >= TEST_NOW + hourOffset * HOUR_MS ? later : undefined) },
  );
  return renderApp({ spots: [buildSpot()], services: { forecast } });
}

function listCardNames() {
  return screen
    .getAllByTestId('spot-card')
    .map((card) => within(card).getByText(/^[ABC]$/).children[0]);
}

test('a Go beyond the next two hours is not shown', async () => {
  await renderChangingWeather(3, { windKt: 20 });
  expect(await screen.findByText('Kitesurf · No')).toBeOnTheScreen();
});

test('the verdict moves on with the clock', async () => {
  await renderChangingWeather(3, { windKt: 20 });
  await screen.findByText('Kitesurf · No');
  await advanceTime(HOUR_MS);
  expect(await screen.findByText('Kitesurf · Go from 15:00')).toBeOnTheScreen();
});

test('a safety stop within the next hours is named on the card', async () => {
  await renderChangingWeather(2, { windKt: 20, gustKt: 38 });
  expect(await screen.findByText('Gusts up to 38 kt from 14:00')).toBeOnTheScreen();
});

test('one tap marks a spot without a sea forecast as flat water', async () => {
  const forecast = { ...createConstantForecastProvider(), fetchMarine: async () => null };
  await renderApp({ spots: [buildSpot()], services: { forecast } });
  fireEvent.press(await screen.findByRole('button', { name: 'Yes, it’s flat' }));
  expect(await screen.findByText('Kitesurf · Go')).toBeOnTheScreen();
});

test('a chip opens the explanation of its verdict', async () => {
  const forecast = createConstantForecastProvider({ windKt: 13 });
  await renderApp({ spots: [buildSpot()], services: { forecast } });
  fireEvent.press(await screen.findByRole('button', { name: 'Kitesurf · Marginal' }));
  expect(screen.getByText(/Wind is 2 kt under your minimum/)).toBeOnTheScreen();
});

test('starring a spot lists it first', async () => {
  await renderApp({ spots: THREE_SPOTS });
  fireEvent.press(screen.getByRole('button', { name: 'Add B to favourites' }));
  await advanceTime(100);
  expect(listCardNames()).toEqual(['B', 'A', 'C']);
});

test('starring and unstarring a spot restores its position', async () => {
  await renderApp({ spots: THREE_SPOTS });
  fireEvent.press(screen.getByRole('button', { name: 'Add B to favourites' }));
  await advanceTime(1000);
  fireEvent.press(screen.getByRole('button', { name: 'Remove B from favourites' }));
  await advanceTime(1000);
  expect(listCardNames()).toEqual(['A', 'B', 'C']);
});

test("reordering the other spots keeps a favourite's position among them", async () => {
  await renderApp({ spots: THREE_SPOTS.map((spot) => ({ ...spot, favourite: spot.id === 'B' })) });
  act(() => reorderSpots(['B', 'C', 'A']));
  fireEvent.press(screen.getByRole('button', { name: 'Remove B from favourites' }));
  await advanceTime(1000);
  expect(listCardNames()).toEqual(['C', 'B', 'A']);
});

test('starring a spot re-renders no other card', async () => {
  const renderSpy = jest.spyOn(spotStates, 'useSpotState');
  await renderApp({ spots: THREE_SPOTS });
  await screen.findByText(/^Likely/);
  await advanceTime(1000);
  expect(renderSpy).toHaveBeenCalled();
  renderSpy.mockClear();

  fireEvent.press(screen.getByRole('button', { name: 'Add B to favourites' }));
  await advanceTime(1000);

  const renderedSpotIds = renderSpy.mock.calls.map(([spot]) => spot.id);
  expect(new Set(renderedSpotIds)).toEqual(new Set(['B']));
  renderSpy.mockRestore();
});

test('the move up action reorders a spot', async () => {
  await renderApp({ spots: THREE_SPOTS });
  fireEvent(screen.getByRole('button', { name: 'C' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  await advanceTime(100);
  expect(listCardNames()).toEqual(['A', 'C', 'B']);
});

test('unreadable spots are reported', async () => {
  const storage = createMemoryStorage();
  const { unmount } = await renderApp({ services: { storage } });
  unmount();
  await storage.setItem('data:spots', '{"version":1,"data":[{');
  await renderApp({ services: { storage } });
  expect(screen.getByText(/Your saved spots could not be read/)).toBeOnTheScreen();
});

test('the notice of an invalid spot returns at each launch until it is dismissed', async () => {
  const storage = createMemoryStorage();
  const launchApp = () => renderApp({ services: { storage } });
  (await launchApp()).unmount();
  await storage.setItem('data:spots', '{"version":2,"data":[{"lat":91}]}');
  (await launchApp()).unmount();

  const { unmount } = await launchApp();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Dismiss' })));
  expect(screen.queryByText(/could not be read/)).not.toBeOnTheScreen();
  unmount();

  await launchApp();
  expect(screen.queryByText(/could not be read/)).not.toBeOnTheScreen();
});
