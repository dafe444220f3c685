import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/form-text-field';
import { MAX_GEAR_NOTES_LENGTH, MAX_NOTES_LENGTH } from '@/domain/sessions/session';
import type { SessionFormValues } from '@/lib/forms/session-form';

const LENGTH_LIMITS = { gearNotes: MAX_GEAR_NOTES_LENGTH, notes: MAX_NOTES_LENGTH };

export function NotesField({ name }: { name: keyof typeof LENGTH_LIMITS }) {
  const { t } = useTranslation();
  return (
    <FormTextField<SessionFormValues>
      name={name}
      label={t(`sessionForm.${name}`)}
      placeholder={t(`sessionForm.${name}Placeholder`)}
      lengthLimit={LENGTH_LIMITS[name]}
      multiline={name === 'notes'}
    />
  );
}
