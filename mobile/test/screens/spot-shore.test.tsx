import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getSector } from '@/domain/compass';

import { unreadableBundledData } from '../fakes/file-bundled-data';
import { enterText } from '../helpers/enter-text';
import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp, type RenderAppOptions } from '../helpers/render-app';
import { saveSpot } from '../helpers/spot-form';

const BEACH = '47.609, -3.166';
const ISTHMUS = '47.5505, -3.1335';
const INLAND = '45.76, 4.84';

async function openFormAt(pairText: string, services?: RenderAppOptions['services']) {
  await renderApp({ url: '/spot/new', services });
  await enterText('Name', 'Kerhillio');
  await enterText('Latitude', pairText);
  await advanceTime(100);
}

test.each([
  [BEACH, 'Open sea to the SW'],
  [ISTHMUS, 'Which side do you launch?'],
  ['47.65, -2.76', 'Enclosed water'],
  [INLAND, 'No open water nearby'],
  ['46.51, 6.61', /^Lake outlines are rough/],
])('describes the shore at %s as "%s"', async (pairText, expectedText) => {
  await openFormAt(pairText);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('follows the pin', async () => {
  await openFormAt(INLAND);
  await enterText('Latitude', BEACH);
  expect(await screen.findByText('Open sea to the SW')).toBeOnTheScreen();
});

test('stores no orientation while the estimate applies', async () => {
  await openFormAt(BEACH);
  await pressControl('button', 'Adjust');
  expect((await saveSpot())?.orientationDeg).toBeNull();
});

test('stores the bearing of the chosen side', async () => {
  await openFormAt(ISTHMUS);
  await pressControl('radio', 'West');
  expect(getSector((await saveSpot())!.orientationDeg!)).toBe(270);
});

test('saves while the shore is still loading', async () => {
  await openFormAt(BEACH, { bundledData: { readBytes: () => new Promise(() => {}) } });
  expect(screen.getByText('Reading the shore')).toBeOnTheScreen();
  expect((await saveSpot())?.name).toBe('Kerhillio');
});

test('says that the shore is unreadable, and still saves', async () => {
  await openFormAt(BEACH, { bundledData: unreadableBundledData });
  expect(screen.getByText('Shore not readable')).toBeOnTheScreen();
  expect((await saveSpot())?.name).toBe('Kerhillio');
});

describe('the dial', () => {
  async function adjustDial(actionName: string): Promise<void> {
    const event = { nativeEvent: { actionName } };
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', event);
    await advanceTime(0);
  }

  async function openDialAt(pairText: string): Promise<void> {
    await openFormAt(pairText);
    await pressControl('button', 'Adjust');
  }

  test('is hidden until Adjust is pressed', async () => {
    await openFormAt(BEACH);
    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  test('stores north as 0', async () => {
    await openDialAt(INLAND);
    await adjustDial('increment');
    expect(screen.getByText('Water to the N')).toBeOnTheScreen();
    expect((await saveSpot())?.orientationDeg).toBe(0);
  });

  test('wraps around north', async () => {
    await openDialAt(INLAND);
    await adjustDial('increment');
    await adjustDial('decrement');
    expect((await saveSpot())?.orientationDeg).toBe(345);
  });

  test('overrides the estimate with the bearing of a tap', async () => {
    await openDialAt(BEACH);
    await act(async () =>
      fireGestureHandler(getByGestureTestId('orientation-tap'), [
        { state: State.ACTIVE, x: 10, y: 60 },
      ]),
    );
    expect(screen.getByText(/^Wind from NNE to SSE would/)).toBeOnTheScreen();
    expect((await saveSpot())?.orientationDeg).toBe(270);
  });

  test('returns to the estimate', async () => {
    await openDialAt(BEACH);
    await adjustDial('increment');
    await pressControl('button', 'Use the estimate');
    expect((await saveSpot())?.orientationDeg).toBeNull();
  });
});
