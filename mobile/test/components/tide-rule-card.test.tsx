import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { TideRuleCard, type TideSettings } from '@/components/tides/tide-rule-card';
import type { Position } from '@/domain/spot';
import { RuntimeProvider } from '@/hooks/runtime-provider';
import { FormatterContext } from '@/hooks/use-formatter';
import { createFormatter } from '@/lib/formatter';
import { i18n } from '@/lib/i18n';
import { ServicesContext, type Services } from '@/services/services';

import { unreadableBundledData } from '../fakes/file-bundled-data';
import { METRIC_UNITS } from '../helpers/metric-units';
import { advanceTime, createTestServices } from '../helpers/render-app';

// The card is rendered without a navigator, whose focus its sheet reads.
jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useIsFocused: () => true,
}));

const KERHILLIO = { lat: 47.609, lon: -3.166 };
const HIGH_RULE = { stage: 'high', minutesBefore: 120, minutesAfter: 120 } as const;
const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

/** Returns a function that gives the card's latest reported value. */
async function renderCard(
  position: Position | null,
  settings: Partial<TideSettings> = {},
  services: Partial<Services> = {},
) {
  const onChange = jest.fn<void, [TideSettings]>();
  function ControlledCard() {
    const [value, setValue] = useState<TideSettings>({
      tideRule: null,
      tideSource: null,
      tideShiftMinutes: 0,
      ...settings,
    });
    onChange.mockImplementation(setValue);
    return <TideRuleCard position={position} value={value} onChange={onChange} />;
  }
  jest.useFakeTimers();
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA}>
      <ServicesContext value={createTestServices(services)}>
        <RuntimeProvider>
          <FormatterContext value={createFormatter(i18n.t, 'en', METRIC_UNITS)}>
            <ControlledCard />
          </FormatterContext>
        </RuntimeProvider>
      </ServicesContext>
    </SafeAreaProvider>,
  );
  await advanceTime(100);
  return () => onChange.mock.lastCall?.[0];
}

const pressControl = (role: 'radio' | 'button', name: string | RegExp) =>
  fireEvent.press(screen.getByRole(role, { name }));

test('a stage starts with 2 hours on each side, also before there is a position', async () => {
  const getValue = await renderCard(null);
  pressControl('radio', 'High');
  expect(getValue()?.tideRule).toEqual(HIGH_RULE);
});

test('Any removes the rule', async () => {
  const getValue = await renderCard(KERHILLIO, { tideRule: HIGH_RULE });
  pressControl('radio', 'Any');
  expect(getValue()?.tideRule).toBeNull();
});

test('a screen reader moves a handle by 30 minutes', async () => {
  await renderCard(KERHILLIO, { tideRule: HIGH_RULE });
  const getHandle = () => screen.getByLabelText('End of the tide span');
  fireEvent(getHandle(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(getHandle()).toHaveAccessibilityValue({ now: 150 });
});

test.each(['tide-span-tap', 'tide-start-drag'])('%s moves the start of the span', async (id) => {
  const getValue = await renderCard(KERHILLIO, { tideRule: HIGH_RULE });
  const event = { state: State.ACTIVE, x: 0 };
  await act(async () => fireGestureHandler(getByGestureTestId(id), [event, event]));
  expect(getValue()?.tideRule).toEqual({ ...HIGH_RULE, minutesBefore: 360 });
});

test('the sheet changes the gauge', async () => {
  await renderCard(KERHILLIO);
  pressControl('button', 'Change');
  pressControl('radio', /^Le Crouesty/);
  pressControl('button', 'Done');
  expect(screen.getByText('Gauge: Le Crouesty, 22 km')).toBeOnTheScreen();
});

test('the nearest gauge is stored as the default', async () => {
  const getValue = await renderCard(KERHILLIO, { tideSource: 'model' });
  pressControl('button', 'Change');
  pressControl('radio', /^Port Tudy/);
  expect(getValue()?.tideSource).toBeNull();
});

test('the shift stops at 3 hours', async () => {
  const getValue = await renderCard(KERHILLIO, { tideShiftMinutes: 170 });
  pressControl('button', 'Change');
  pressControl('button', 'Later');
  expect(getValue()?.tideShiftMinutes).toBe(180);
});

test('a lake offers to remove its rule', async () => {
  const getValue = await renderCard({ lat: 45.868, lon: 10.872 }, { tideRule: HIGH_RULE });
  expect(screen.getByText('A lake has no tide.')).toBeOnTheScreen();
  pressControl('button', 'Remove the tide rule');
  expect(getValue()?.tideRule).toBeNull();
});

test('unreadable gauges offer a retry', async () => {
  await renderCard(KERHILLIO, {}, { bundledData: unreadableBundledData });
  expect(screen.getByText('The tide gauges didn’t load.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
