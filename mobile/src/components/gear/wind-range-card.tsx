import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SpeedStepper } from '@/components/ui/speed-stepper';
import { FieldError, FieldLabel } from '@/components/ui/text-field';
import { WindRangeBar } from '@/components/ui/wind-range-bar';
import { MAX_GEAR_WIND_KT, type WindRange } from '@/domain/gear';
import type { GearFormValues } from '@/lib/forms/gear-form';

export function WindRangeCard({ title }: { title: string }) {
  const { t } = useTranslation();
  const [minKt, maxKt] = useWatch<GearFormValues, ['windMinKt', 'windMaxKt']>({
    name: ['windMinKt', 'windMaxKt'],
  });
  return (
    <Card title={title} info={t('gear.form.windInfo')}>
      <BoundField name="windMinKt" />
      <BoundField name="windMaxKt" />
      <WindRangeBar minKt={minKt} maxKt={maxKt} />
    </Card>
  );
}

function BoundField({ name }: { name: keyof WindRange }) {
  const { t } = useTranslation();
  const isMinimum = name === 'windMinKt';
  const {
    field: { value, onChange, ref },
    fieldState: { error },
  } = useController<GearFormValues, keyof WindRange>({
    name,
    rules: { deps: isMinimum ? undefined : 'windMinKt' },
  });
  return (
    <>
      <View style={styles.row}>
        <FieldLabel label={t(isMinimum ? 'activities.form.minimum' : 'activities.form.maximum')} />
        <SpeedStepper
          ref={ref}
          label={t(`activities.form.fields.${name}`)}
          size="large"
          side={isMinimum ? 'left' : 'right'}
          valueKt={value}
          maxKt={MAX_GEAR_WIND_KT}
          hasError={error !== undefined}
          onChange={onChange}
        />
      </View>
      <FieldError message={error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
