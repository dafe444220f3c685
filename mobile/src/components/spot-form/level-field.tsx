import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LevelControl } from '@/components/activities/level-control';
import { SPACING } from '@/constants/theme';
import type { SpotFormValues } from '@/lib/forms/spot-form';

export function LevelField() {
  const { t } = useTranslation();
  const { field } = useController<SpotFormValues, 'level'>({ name: 'level' });
  return (
    <View style={styles.field}>
      <LevelControl label={t('spotForm.level')} value={field.value} onChange={field.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
