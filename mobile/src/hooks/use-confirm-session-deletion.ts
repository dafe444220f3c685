import { useTranslation } from 'react-i18next';

import type { Session } from '@/domain/session';
import { requestConfirmation } from '@/stores/confirmation';

import { useFormatter } from './use-formatter';

/** Returns the function that asks the rider whether to delete a session. */
export function useConfirmSessionDeletion(): (session: Session) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return ({ spot, start }) =>
    requestConfirmation({
      title: t('log.detail.deleteTitle'),
      message: t('log.detail.deleteMessage', {
        spot: spot.name,
        date: formatDate(Date.parse(start), 'd MMMM y', spot.timeZone ?? undefined),
      }),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
}
