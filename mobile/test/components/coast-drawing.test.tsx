import { act, render, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { CoastDrawing } from '@/components/shore/coast-drawing';
import { RuntimeProvider } from '@/hooks/runtime-provider';
import type { BundledData } from '@/services/bundled-data';
import { ServicesContext, type Services } from '@/services/services';

import { createFileBundledData, unreadableBundledData } from '../fakes/file-bundled-data';
import { createTestRuntime } from '../helpers/runtime';

const HIDDEN = { includeHiddenElements: true };

async function renderDrawing(bundledData: BundledData): Promise<void> {
  jest.useFakeTimers();
  render(
    <ServicesContext value={createTestRuntime({ bundledData }).services as Services}>
      <RuntimeProvider>
        <CoastDrawing
          position={{ lat: 47.609, lon: -3.166 }}
          width={390}
          height={160}
          metresPerPoint={30}
        >
          <Circle testID="overlay" r={5} />
        </CoastDrawing>
      </RuntimeProvider>
    </ServicesContext>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
}

test('draws the land from the shoreline', async () => {
  await renderDrawing(createFileBundledData());
  expect(screen.getByTestId('coast-land', HIDDEN).props.d).toMatch(/^M.+Z$/);
});

test('draws its children on plain ground when the shoreline is unreadable', async () => {
  await renderDrawing(unreadableBundledData);
  expect(screen.queryByTestId('coast-land', HIDDEN)).toBeNull();
  expect(screen.getByTestId('overlay', HIDDEN)).toBeOnTheScreen();
});
