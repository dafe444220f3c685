import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/stores/confirmation';

import { Button } from './button';

export interface DeleteButtonProps {
  label: string;
  /** The dialog's text. `confirmLabel` defaults to "Delete". */
  confirmation: { title: string; message: string; confirmLabel?: string };
  isBusy?: boolean;
  onConfirm: () => void;
}

/** A destructive button that calls `onConfirm` only after the rider confirms. */
export function DeleteButton({ label, confirmation, isBusy, onConfirm }: DeleteButtonProps) {
  const { t } = useTranslation();

  async function confirmDeletion(): Promise<void> {
    const request = { confirmLabel: t('actions.delete'), isDestructive: true, ...confirmation };
    if (await requestConfirmation(request)) onConfirm();
  }

  return (
    <Button
      variant="destructive"
      icon="trash-outline"
      label={label}
      isBusy={isBusy}
      onPress={confirmDeletion}
    />
  );
}
