import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MeasureStepper } from '@/components/ui/measure-stepper';
import { SpeedStepper } from '@/components/ui/speed-stepper';
import { FieldError, FieldLabel } from '@/components/ui/text-field';
import type { TileSide } from '@/components/ui/value-tile';
import { SPACING } from '@/constants/theme';
import { ACTIVITY_MAXIMUMS } from '@/domain/activity';
import { useFormatter } from '@/hooks/use-formatter';
import {
  FIELD_MEASURES,
  type ActivityFormValues,
  type NumberFieldName,
} from '@/lib/forms/activity-form';

/** The narrowest window, at the default text size, that fits two steppers side by side. */
const TWO_COLUMN_WIDTH = 390;

interface FieldStepperProps {
  name: NumberFieldName;
  /** The field's side of a range. Without it, the stepper's `size` is 'small'. */
  side?: TileSide;
  /** A field to validate again when this one changes. */
  dependentName?: NumberFieldName;
}

function FieldStepper({ name, side, dependentName }: FieldStepperProps) {
  const { t } = useTranslation();
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController<ActivityFormValues, NumberFieldName>({ name, rules: { deps: dependentName } });
  const { measures } = useFormatter();
  const measureName = FIELD_MEASURES[name];
  const max = ACTIVITY_MAXIMUMS[name];
  const sharedProps = {
    label: t(`activities.form.fields.${name}`),
    size: side ? ('large' as const) : ('small' as const),
    side,
    hasError: fieldState.invalid,
    onChange,
  };
  if (measureName !== 'speed') {
    const measure = measures[measureName];
    return (
      <MeasureStepper
        ref={ref}
        measure={measure}
        value={value}
        max={max}
        isSwell={measureName === 'height' || measureName === 'period'}
        {...sharedProps}
      />
    );
  }
  return (
    <SpeedStepper ref={ref} valueKt={value} maxKt={max} hasWindColor={!!side} {...sharedProps} />
  );
}

function NumberFieldError({ name }: { name: NumberFieldName }) {
  const { errors } = useFormState<ActivityFormValues>({ name });
  return <FieldError message={errors[name]?.message} />;
}

/** A row with a title and a stepper. */
export function NumberField({ name }: { name: NumberFieldName }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <View style={[styles.row, styles.titledRow]}>
        <AppText variant="rowTitle" style={styles.title}>
          {t(`activities.form.fields.${name}`)}
        </AppText>
        <FieldStepper name={name} />
      </View>
      <NumberFieldError name={name} />
    </View>
  );
}

interface RangeFieldsProps {
  minName: NumberFieldName;
  maxName: NumberFieldName;
}

/** A minimum and a maximum, side by side where they fit. */
export function RangeFields({ minName, maxName }: RangeFieldsProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= TWO_COLUMN_WIDTH;
  const boundStyle = hasTwoColumns ? styles.column : styles.row;
  return (
    <View style={styles.field}>
      <View style={hasTwoColumns ? styles.columns : styles.rows}>
        <View style={boundStyle}>
          <FieldLabel label={t('activities.form.minimum')} />
          <FieldStepper name={minName} side="left" />
        </View>
        <View style={boundStyle}>
          <FieldLabel label={t('activities.form.maximum')} />
          <FieldStepper name={maxName} side="right" dependentName={minName} />
        </View>
      </View>
      <NumberFieldError name={minName} />
      <NumberFieldError name={maxName} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // Keeps the stepper on the right when it wraps under the title.
  titledRow: { justifyContent: 'flex-end' },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  rows: { gap: SPACING.xs },
  columns: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
