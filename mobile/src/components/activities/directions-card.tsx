import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card, SectionTitle } from '@/components/ui/card';
import { DirectionRose } from '@/components/ui/direction-rose';
import { FieldError } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import type { ActivityFormValues } from '@/lib/forms/activity-form';

export function DirectionsCard() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ActivityFormValues, 'dirsAllowed'>({
    name: 'dirsAllowed',
  });
  const title = t('activities.form.directions');
  return (
    <Card style={styles.card}>
      <DirectionRose mode="multiple" label={title} value={field.value} onChange={field.onChange} />
      <View style={styles.text}>
        <SectionTitle title={title} />
        <AppText variant="caption" color="textSecondary">
          {t('activities.form.directionsHint')}
        </AppText>
        <FieldError message={fieldState.error?.message} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    // Where the two do not fit side by side, the title goes above the rose.
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 100, gap: SPACING.xs },
});
