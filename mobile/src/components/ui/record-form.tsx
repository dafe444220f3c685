import type { ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useDiscardGuard } from '@/hooks/use-discard-guard';

import { Button } from './button';
import { DeleteButton, type DeleteButtonProps } from './delete-button';
import { FormScreen } from './form-screen';

interface RecordFormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  /** Drawn edge to edge above the fields. */
  top?: ReactNode;
  saveLabel: string;
  onSave: (values: Output) => void;
  /** The button below the fields. It is omitted for a new record. */
  deletion?: DeleteButtonProps;
  children: ReactNode;
}

/** The form of one stored record. It closes after a save or a delete, and guards its changes. */
export function RecordForm<Values extends FieldValues, Output>({
  form,
  title,
  top,
  saveLabel,
  onSave,
  deletion,
  children,
}: RecordFormProps<Values, Output>) {
  const { isDirty, isSubmitSuccessful } = useFormState({ control: form.control });
  const leaveForm = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit((values) => {
    onSave(values);
    leaveForm();
  });

  function deleteAndLeave(): void {
    deletion?.onConfirm();
    leaveForm();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={title}
        top={top}
        footer={
          <Button label={saveLabel} isBusy={isSubmitSuccessful} onPress={() => submitForm()} />
        }
      >
        {children}
        {deletion && <DeleteButton {...deletion} onConfirm={deleteAndLeave} />}
      </FormScreen>
    </FormProvider>
  );
}
