import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { StarInput } from '@/components/ui/stars';
import type { SessionFormValues } from '@/lib/forms/session-form';

import { FormField } from './form-field';

export function RatingField() {
  const { t } = useTranslation();
  const { field } = useController<SessionFormValues, 'rating'>({ name: 'rating' });
  return (
    <FormField label={t('sessionForm.rating')}>
      <StarInput label={t('sessionForm.rating')} rating={field.value} onChange={field.onChange} />
      {field.value === null && (
        <AppText variant="caption" color="textSecondary">
          {t('sessionForm.ratingHint')}
        </AppText>
      )}
    </FormField>
  );
}
