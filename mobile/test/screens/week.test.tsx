import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { settingsCollection } from '@/stores/collections';

import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp } from '../helpers/render-app';

const getFreeHours = () => settingsCollection.getValue().freeHours;

beforeEach(() => renderApp({ url: '/more/week' }));

test('both spans default to all day', () => {
  expect(screen.getAllByText('All day')).toHaveLength(2);
});

test('dragging the start of a bar sets its span', async () => {
  const testId = 'free-span-Monday to Friday';
  const track = screen.getByTestId(`${testId}-track`, { includeHiddenElements: true });
  fireEvent(track, 'layout', { nativeEvent: { layout: { width: 240 } } });
  await advanceTime(0);
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [{ x: 182, translationX: 170 }]),
  );
  expect(screen.getByText('From 17:00')).toBeOnTheScreen();
});

test('buttons set a span without a drag', async () => {
  await pressControl('button', /^Monday to Friday/);
  await pressControl('radio', 'Set hours');
  await pressControl('button', 'Start later');
  await pressControl('button', 'End earlier');
  expect(getFreeHours().weekdays).toEqual({ startHour: 18, endHour: 23 });
});

test('"Not at all" empties one span only', async () => {
  await pressControl('button', /^Saturday and Sunday/);
  await pressControl('radio', 'Not at all');
  expect(getFreeHours()).toEqual({
    weekdays: { startHour: 0, endHour: 24 },
    weekends: { startHour: 0, endHour: 0 },
  });
});
