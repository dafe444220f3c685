import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import type { Session } from '@/domain/sessions/session';
import { useSessionSnapshot } from '@/hooks/forecast/use-session-snapshot';

/** Offers another fetch for a snapshot that has wind but no swell. */
export function MissingSeaBanner({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { isSeaMissing, fetchSnapshot } = useSessionSnapshot(session);
  if (!isSeaMissing) return null;
  return (
    <Banner
      message={t('log.missing.sea')}
      action={{ label: t('actions.retry'), onPress: fetchSnapshot }}
    />
  );
}
