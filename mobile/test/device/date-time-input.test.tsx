import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { NativeDateTimeInput } from '@/device/date-time-input';

const VALUE = Date.parse('2026-06-15T12:00:00Z');
const PICKED_VALUE = Date.parse('2026-06-15T13:30:00Z');
const TIME_ZONE = 'America/Martinique';

const mockOpenDialog = jest.fn();

// The library's JavaScript runs; only Android's native modules are replaced.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const dialog = { open: (options: unknown) => mockOpenDialog(options) };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      /^RNC.*Picker$/.test(name) ? dialog : registry.getEnforcing(name),
  };
});

function renderInput(mode: 'date' | 'time', isUsFormat = false) {
  const onChange = jest.fn();
  render(
    <NativeDateTimeInput
      label="Start"
      mode={mode}
      value={VALUE}
      valueText="08:00"
      timeZone={TIME_ZONE}
      language="en"
      is24Hour={!isUsFormat}
      isMonthFirst={isUsFormat}
      accentColor="blue"
      onChange={onChange}
    >
      <Text>08:00</Text>
    </NativeDateTimeInput>,
  );
  return onChange;
}

if (Platform.OS === 'ios') {
  test.each(['date', 'time'] as const)('edits the %s in a compact picker', (mode) => {
    const onChange = renderInput(mode);
    const picker = screen.getByLabelText('Start');
    expect(picker.props).toMatchObject({
      mode,
      date: VALUE,
      timeZoneName: TIME_ZONE,
      displayIOS: 'compact',
    });
    fireEvent(picker, 'change', { nativeEvent: { timestamp: PICKED_VALUE } });
    expect(onChange.mock.calls).toEqual([[PICKED_VALUE]]);
  });

  test.each([
    [false, 'en-GB'],
    [true, 'en-US'],
  ])('a 12-hour clock setting of %s selects the locale %s', (is12Hour, locale) => {
    renderInput('time', is12Hour);
    expect(screen.getByLabelText('Start').props).toMatchObject({ locale });
  });
} else {
  const pressInput = () => act(async () => fireEvent.press(screen.getByLabelText('Start')));

  test.each(['date', 'time'] as const)('edits the %s in a dialog', async (mode) => {
    mockOpenDialog.mockResolvedValue({ action: `${mode}SetAction`, timestamp: PICKED_VALUE });
    const onChange = renderInput(mode);
    await pressInput();
    expect(mockOpenDialog).toHaveBeenLastCalledWith(
      expect.objectContaining({ value: VALUE, timeZoneName: TIME_ZONE }),
    );
    expect(onChange.mock.calls).toEqual([[PICKED_VALUE]]);
  });

  test.each([true, false])('opens the time dialog with is24Hour %s', async (is24Hour) => {
    mockOpenDialog.mockResolvedValue({ action: 'dismissedAction' });
    renderInput('time', !is24Hour);
    await pressInput();
    expect(mockOpenDialog).toHaveBeenLastCalledWith(expect.objectContaining({ is24Hour }));
  });

  test('keeps the value when the dialog is dismissed', async () => {
    mockOpenDialog.mockResolvedValue({ action: 'dismissedAction' });
    const onChange = renderInput('time');
    await pressInput();
    expect(onChange).not.toHaveBeenCalled();
  });

  test('renders its children', () => {
    renderInput('time');
    expect(screen.getByText('08:00')).toBeOnTheScreen();
  });

  test('exposes valueText as its accessibility value', () => {
    renderInput('time');
    expect(screen.getByLabelText('Start')).toHaveAccessibilityValue({ text: '08:00' });
  });
}
