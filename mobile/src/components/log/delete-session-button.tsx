import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/ui/delete-button';
import type { Session } from '@/domain/sessions/session';

import { useSessionText } from './use-session-text';

interface DeleteSessionButtonProps {
  session: Session;
  onConfirm: () => void;
}

export function DeleteSessionButton({ session, onConfirm }: DeleteSessionButtonProps) {
  const { t } = useTranslation();
  const { getSpotName, formatStart } = useSessionText();
  return (
    <DeleteButton
      label={t('log.detail.delete')}
      confirmation={{
        title: t('log.detail.deleteTitle'),
        message: t('log.detail.deleteMessage', {
          spot: getSpotName(session),
          date: formatStart(session, 'date'),
        }),
      }}
      onConfirm={onConfirm}
    />
  );
}
