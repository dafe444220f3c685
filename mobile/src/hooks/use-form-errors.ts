import { useFormState, type Control, type FieldErrors, type FieldValues } from 'react-hook-form';

/** react-hook-form mutates `errors` in place, so memoized callers need a new object per render. */
export function useFormErrors<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
): FieldErrors<Values> {
  'use no memo';
  return { ...useFormState({ control }).errors };
}
