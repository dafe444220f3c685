import { useRef } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { DirectionRose } from '@/components/ui/direction-rose';
import { SpeedStepper } from '@/components/ui/speed-stepper';
import { FieldError, FieldLabel } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { MAX_REPORT_GUST_KT, MAX_REPORT_WIND_KT } from '@/domain/reports/report';
import { estimateGustKt, type ReportFormValues } from '@/lib/forms/report-form';

const SPEED_FIELDS = {
  windKt: { maxKt: MAX_REPORT_WIND_KT, side: 'left' },
  gustKt: { maxKt: MAX_REPORT_GUST_KT, side: 'right' },
} as const;

export function WindFields({ initialValues }: { initialValues: ReportFormValues }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext<ReportFormValues>();
  const { field, fieldState } = useController<ReportFormValues, 'dirDeg'>({ name: 'dirDeg' });
  const enteredGustKtRef = useRef<number | null>(null);

  function updateGust(windKt: number | null): void {
    if (windKt === null || windKt > MAX_REPORT_WIND_KT) return;
    const gustKt = Math.max(
      windKt,
      enteredGustKtRef.current ?? estimateGustKt(windKt, initialValues),
    );
    setValue('gustKt', gustKt, { shouldDirty: true, shouldValidate: true });
  }

  function recordEnteredGust(gustKt: number | null): void {
    enteredGustKtRef.current = gustKt;
  }

  return (
    <Card style={styles.card}>
      {initialValues.windKt !== null && (
        <AppText variant="caption" color="brand" isCentered>
          {t('reportForm.fromForecast')}
        </AppText>
      )}
      <View style={styles.speeds}>
        <SpeedField name="windKt" onChange={updateGust} />
        <SpeedField name="gustKt" onChange={recordEnteredGust} />
      </View>
      <DirectionRose
        mode="single"
        label={t('reportForm.dirDeg')}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </Card>
  );
}

interface SpeedFieldProps {
  name: keyof typeof SPEED_FIELDS;
  onChange: (valueKt: number | null) => void;
}

function SpeedField({ name, onChange }: SpeedFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ReportFormValues, typeof name>({ name });
  const { maxKt, side } = SPEED_FIELDS[name];
  return (
    <View style={styles.speed}>
      <FieldLabel label={t(`reportForm.${name}`)} />
      <SpeedStepper
        label={t(`reportForm.${name}`)}
        valueKt={field.value}
        maxKt={maxKt}
        side={side}
        hasError={fieldState.invalid}
        onChange={(valueKt) => {
          field.onChange(valueKt);
          onChange(valueKt);
        }}
      />
      <View style={styles.error}>
        <FieldError message={fieldState.error?.message} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  speeds: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    alignSelf: 'stretch',
  },
  speed: { alignItems: 'center', gap: SPACING.xxs },
  error: { maxWidth: 150 },
});
