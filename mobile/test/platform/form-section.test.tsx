import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { advanceTime, renderApp } from '../helpers/render-app';

const ANCHOR_LABEL = 'The setting you opened';
const SECTION_TOP = 900;

function emitLayout(): void {
  fireEvent(screen.getByLabelText(ANCHOR_LABEL), 'layout');
}

function emitTransitionEnd(): void {
  const nativeScreen = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && 'onAppear' in props,
  ).at(-1);
  act(() => nativeScreen?.props.onAppear({ nativeEvent: {} }));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .mocked((View as unknown as { prototype: View }).prototype.measureLayout)
    .mockImplementation((_ancestor, onSuccess) => onSuccess(0, SECTION_TOP, 300, 4));
});

test.each([
  'wind',
  'onshoreWind',
  'swell',
  'period',
  'direction',
  'rain',
  'gusts',
  'offshore',
  'daylight',
])('a link to %s highlights only that section', async (section) => {
  await renderApp({ url: `/activity/surf?section=${section}` });
  expect(screen.getByTestId(/^highlight-/)).toHaveProp('testID', `highlight-${section}`);
});

test('an unknown section highlights nothing', async () => {
  await renderApp({ url: '/activity/surf?section=unknown' });
  expect(screen.queryByTestId(/^highlight-/)).not.toBeOnTheScreen();
});

describe('a linked section', () => {
  beforeEach(() => renderApp({ url: '/activity/kitesurf?section=gusts' }));

  test('is scrolled into view on its first layout only', () => {
    emitLayout();
    emitLayout();
    expect(jest.mocked(ScrollView.prototype.scrollTo).mock.calls).toEqual([
      [{ y: SECTION_TOP - SPACING.xl, animated: false }],
    ]);
  });

  test('takes the screen reader focus after the first transition only', () => {
    emitTransitionEnd();
    emitTransitionEnd();
    expect(jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls).toEqual([
      [expect.anything(), 'focus'],
    ]);
  });

  test('loses its highlight after a timeout', async () => {
    await advanceTime(2500);
    await advanceTime(1000);
    expect(screen.getByTestId('highlight-gusts')).toHaveStyle({ opacity: 0 });
  });
});
