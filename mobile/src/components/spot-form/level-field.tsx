import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { FieldLabel } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { LEVELS } from '@/domain/levels';
import type { SpotFormValues } from '@/lib/forms/spot-form';

export function LevelField() {
  const { t } = useTranslation();
  const { field } = useController<SpotFormValues, 'level'>({ name: 'level' });
  return (
    <View style={styles.field}>
      <FieldLabel label={t('spotForm.level')} />
      <SegmentedControl
        label={t('spotForm.level')}
        options={LEVELS.map((value) => ({ value, label: t(`activities.levels.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
