import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { DateTimeChip, useDateTimeText } from '@/components/ui/date-time-chip';
import { Touchable } from '@/components/ui/touchable';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import type { DateTimeInputProps } from '@/services/date-time-input';

/** Both locales have the 24-hour clock that the rest of the app shows. */
const IOS_LOCALES = { en: 'en-GB', fr: 'fr-FR' };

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
  const colors = useColors();
  const { language } = useFormatter();
  return (
    <DateTimePicker
      {...getPickerProps(props)}
      display="compact"
      locale={IOS_LOCALES[language]}
      accentColor={colors.brand}
      accessibilityLabel={props.label}
    />
  );
}

/** Android's pickers are dialogs. The library's component would reopen one on each render. */
function AndroidDateTimeInput(props: DateTimeInputProps) {
  const text = useDateTimeText(props);
  return (
    <Touchable
      label={props.label}
      accessibilityValue={{ text }}
      onPress={() => DateTimePickerAndroid.open({ ...getPickerProps(props), is24Hour: true })}
    >
      <DateTimeChip text={text} />
    </Touchable>
  );
}

export const NativeDateTimeInput = Platform.OS === 'ios' ? IosDateTimeInput : AndroidDateTimeInput;
