import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/ui/delete-button';
import type { Session } from '@/domain/sessions/session';
import { useFormatter } from '@/hooks/use-formatter';

interface DeleteSessionButtonProps {
  session: Session;
  onConfirm: () => void;
}

export function DeleteSessionButton({ session, onConfirm }: DeleteSessionButtonProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { spot, start } = session;
  const date = formatDate(Date.parse(start), 'date', spot.timeZone ?? undefined);
  return (
    <DeleteButton
      label={t('log.detail.delete')}
      confirmation={{
        title: t('log.detail.deleteTitle'),
        message: t('log.detail.deleteMessage', { spot: spot.name, date }),
      }}
      onConfirm={onConfirm}
    />
  );
}
