import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';
import { MAX_GEAR_NOTES_LENGTH, MAX_NOTES_LENGTH } from '@/domain/session';
import type { SessionFormValues } from '@/domain/session-form';

const LENGTH_LIMITS = { gearNotes: MAX_GEAR_NOTES_LENGTH, notes: MAX_NOTES_LENGTH };

export function NotesField({ name }: { name: keyof typeof LENGTH_LIMITS }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<SessionFormValues, typeof name>({ name });
  const limit = LENGTH_LIMITS[name];
  return (
    <TextField
      ref={ref}
      label={t(`sessionForm.${name}`)}
      placeholder={t(`sessionForm.${name}Placeholder`)}
      value={value}
      error={fieldState.error && t('sessionForm.errors.textTooLong', { limit })}
      lengthLimit={limit}
      multiline={name === 'notes'}
      onChangeText={onChange}
    />
  );
}
