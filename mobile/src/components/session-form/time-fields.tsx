import { useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ListCard } from '@/components/ui/list';
import { FieldError } from '@/components/ui/text-field';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { getSameClockTime, hasDifferentUtcOffset } from '@/domain/time-zone';
import { useFormErrors } from '@/hooks/use-form-errors';
import { useFormatter } from '@/hooks/use-formatter';
import { getShiftedEndTime, type SessionFormValues } from '@/lib/forms/session-form';

import { DateTimeControl } from './date-time-control';
import { FormField } from './form-field';

const FIELD_NAMES = ['startTime', 'endTime'] as const;
const INPUT_MODES = ['date', 'time'] as const;

interface TimeFieldsProps {
  /** When undefined, the times are in the phone's zone. */
  timeZone: string | undefined;
  /** True when the initial times are the rider's own clock times in the initial `timeZone`. */
  hasSavedClockTimes: boolean;
  /** True when a track fixes the instants, which a change of `timeZone` must then keep. */
  isRecorded: boolean;
}

export function TimeFields({ timeZone, hasSavedClockTimes, isRecorded }: TimeFieldsProps) {
  const { t } = useTranslation();
  const { formatUtcOffset } = useFormatter();
  const { control, getValues, setValue, trigger } = useFormContext<SessionFormValues>();
  const errors = useFormErrors(control);
  const [startTime, endTime] = useWatch({ control, name: FIELD_NAMES });
  const times = { startTime, endTime };
  const hasEnteredTimesRef = useRef(hasSavedClockTimes);
  const previousZoneRef = useRef(timeZone);

  // Entered times keep their clock reading in a new zone. The defaults stay relative to now.
  useEffect(() => {
    const sourceZone = previousZoneRef.current;
    previousZoneRef.current = timeZone;
    if (sourceZone === timeZone || isRecorded || !hasEnteredTimesRef.current) return;
    for (const name of FIELD_NAMES) {
      setValue(name, getSameClockTime(getValues(name), sourceZone, timeZone), {
        shouldDirty: true,
      });
    }
    void trigger(FIELD_NAMES);
  }, [timeZone, isRecorded, getValues, setValue, trigger]);

  /** Moving the start keeps a valid duration, as in a calendar. */
  function changeTime(name: keyof typeof times, time: number): void {
    hasEnteredTimesRef.current = true;
    if (name === 'startTime' && !errors.endTime) {
      setValue('endTime', getShiftedEndTime(times, time), { shouldDirty: true });
    }
    setValue(name, time, { shouldDirty: true });
    void trigger(FIELD_NAMES);
  }

  return (
    <FormField label={t('sessionForm.when')}>
      <ListCard>
        {FIELD_NAMES.map((name) => {
          const error = errors[name];
          return (
            <View key={name} style={styles.field}>
              <View style={styles.row}>
                <AppText variant="rowTitle" color={error ? 'onNo' : 'text'}>
                  {t(`sessionForm.${name}.label`)}
                </AppText>
                <View style={styles.inputs}>
                  {INPUT_MODES.map((mode) => (
                    <DateTimeControl
                      key={mode}
                      label={t(`sessionForm.${name}.${mode}`)}
                      mode={mode}
                      value={times[name]}
                      timeZone={timeZone}
                      onChange={(time) => changeTime(name, time)}
                    />
                  ))}
                </View>
              </View>
              <FieldError message={error?.message} />
            </View>
          );
        })}
      </ListCard>
      {timeZone && hasDifferentUtcOffset(timeZone, startTime) && (
        <AppText variant="caption" color="textSecondary">
          {t('sessionForm.timeZone', { zone: formatUtcOffset(startTime, timeZone) })}
        </AppText>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  inputs: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TARGET_SIZE,
  },
});
