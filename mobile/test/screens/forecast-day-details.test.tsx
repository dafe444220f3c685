import { fireEvent, screen } from 'expo-router/testing-library';

import * as hourTable from '@/components/forecast/hour-table';
import { updateForecastSelection } from '@/stores/forecast-selection';

import { buildSpot } from '../helpers/builders';
import { advanceTime, renderApp } from '../helpers/render-app';

const VIEWPORT_HEIGHT = 700;
const DETAILS_Y = 900;

async function renderForecast(scrollY: number): Promise<void> {
  updateForecastSelection({ dayTime: null });
  await renderApp({ url: '/forecast', spots: [buildSpot()] });
  await advanceTime(100);
  const page = screen.getByTestId('forecast-page');
  fireEvent(page, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireEvent(screen.getByTestId('day-details'), 'layout', {
    nativeEvent: { layout: { y: DETAILS_Y } },
  });
  fireEvent.scroll(page, { nativeEvent: { contentOffset: { x: 0, y: scrollY } } });
}

const getWednesdayTab = () => screen.getByRole('tab', { name: /^Wed 17/ });
const getScreenState = () => ({
  isSelected: getWednesdayTab().props.accessibilityState.selected,
  isCovered: screen.queryByTestId('day-details-cover') !== null,
});

/** Returns the last committed state before the hour table renders Wednesday. */
function selectWednesday() {
  const { HourTable } = hourTable;
  let screenState: ReturnType<typeof getScreenState> | undefined;
  jest.spyOn(hourTable, 'HourTable').mockImplementation((props) => {
    if (props.view.dayIndex === 1) screenState ??= getScreenState();
    return <HourTable {...props} />;
  });
  fireEvent.press(getWednesdayTab());
  return screenState;
}

afterEach(() => jest.restoreAllMocks());

test('outside the viewport, the previous day stays covered until the rows have updated', async () => {
  await renderForecast(0);
  expect(selectWednesday()).toEqual({ isSelected: true, isCovered: true });
  expect(getScreenState()).toEqual({ isSelected: true, isCovered: false });
});

test('inside the viewport, the rows update in the same commit as the day strip', async () => {
  await renderForecast(DETAILS_Y - VIEWPORT_HEIGHT + 1);
  expect(selectWednesday()).toEqual({ isSelected: false, isCovered: false });
  expect(getScreenState()).toEqual({ isSelected: true, isCovered: false });
});
