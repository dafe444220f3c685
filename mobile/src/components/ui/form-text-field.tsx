import type { ComponentProps } from 'react';
import { useController, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField } from './text-field';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  ComponentProps<typeof TextField>,
  'value' | 'error' | 'ref'
> {
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to the field `name` of the enclosing FormProvider. */
export function FormTextField<Values extends FieldValues>({
  name,
  onChangeText,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<Values>({ name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      {...fieldProps}
    />
  );
}
