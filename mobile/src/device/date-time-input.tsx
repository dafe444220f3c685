import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '@/constants/theme';
import type { DateTimeInputProps } from '@/services/date-time-input';

/** The iOS picker takes its clock and its date order from a locale. */
function getIosLocale({ mode, language, is24Hour, isMonthFirst }: DateTimeInputProps): string {
  const hasUsFormat = mode === 'time' ? !is24Hour : isMonthFirst && language === 'en';
  if (hasUsFormat) return 'en-US';
  return language === 'fr' ? 'fr-FR' : 'en-GB';
}

function getPickerProps({ mode, value, timeZone, onChange }: DateTimeInputProps) {
  return {
    mode,
    value: new Date(value),
    timeZoneName: timeZone,
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };
}

/** The compact picker is its own button, and opens a popover. */
function IosDateTimeInput(props: DateTimeInputProps) {
  return (
    <DateTimePicker
      {...getPickerProps(props)}
      display="compact"
      locale={getIosLocale(props)}
      accentColor={props.accentColor}
      accessibilityLabel={props.label}
    />
  );
}

/** Android's pickers are dialogs. The library's component would reopen one on each render. */
function AndroidDateTimeInput(props: DateTimeInputProps) {
  return (
    <Pressable
      role="button"
      aria-label={props.label}
      aria-valuetext={props.valueText}
      onPress={() =>
        DateTimePickerAndroid.open({ ...getPickerProps(props), is24Hour: props.is24Hour })
      }
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      {props.children}
    </Pressable>
  );
}

export const NativeDateTimeInput = Platform.OS === 'ios' ? IosDateTimeInput : AndroidDateTimeInput;

const styles = StyleSheet.create({
  button: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
