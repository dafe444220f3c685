import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import type { DateTimeInputProps } from '@/services/date-time-input';
import { useServices } from '@/services/services';

type DateTimeControlProps = Pick<
  DateTimeInputProps,
  'label' | 'mode' | 'value' | 'timeZone' | 'onChange'
>;

/** The phone's date or time input, in the app's language and colours. */
export function DateTimeControl(props: DateTimeControlProps) {
  const { mode, value, timeZone } = props;
  const { DateTimeInput } = useServices();
  const colors = useColors();
  const { language, units, dateOrder, formatDate, formatTime } = useFormatter();
  const text =
    mode === 'date' ? formatDate(value, 'shortDate', timeZone) : formatTime(value, timeZone);
  return (
    <DateTimeInput
      {...props}
      valueText={text}
      language={language}
      is24Hour={units.clock === '24h'}
      isMonthFirst={dateOrder === 'monthFirst'}
      accentColor={colors.brand}
    >
      <View style={[styles.chip, { backgroundColor: colors.muted }]}>
        <AppText variant="rowTitle" isDense style={styles.text}>
          {text}
        </AppText>
      </View>
    </DateTimeInput>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  text: { fontVariant: ['tabular-nums'] },
});
