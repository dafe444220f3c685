import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Star, STAR_VALUES } from '@/components/ui/stars';
import { FieldError } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { SessionFormValues } from '@/lib/forms/session-form';

import { FormField } from './form-field';

export function RatingField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<SessionFormValues, 'rating'>({ name: 'rating' });
  return (
    <FormField label={t('sessionForm.rating')}>
      <View role="radiogroup" aria-label={t('sessionForm.rating')} style={styles.stars}>
        {STAR_VALUES.map((value) => (
          <Touchable
            key={value}
            role="radio"
            label={t('stars', { count: value })}
            aria-checked={value === field.value}
            onPress={() => field.onChange(value)}
          >
            <Star isFilled={value <= field.value} size={36} />
          </Touchable>
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </FormField>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: SPACING.xs },
});
