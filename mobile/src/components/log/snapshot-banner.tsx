import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import type { Session } from '@/domain/sessions/session';
import { hasProvisionalHours } from '@/domain/sessions/session-snapshot';
import { useSessionSnapshot } from '@/hooks/forecast/use-session-snapshot';

/** Explains a snapshot that is provisional or lacks values, and offers another fetch. */
export function SnapshotBanner({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { isSeaMissing, isPartial, isTooOld, fetchSnapshot } = useSessionSnapshot(session);
  const action = isTooOld ? undefined : { label: t('actions.retry'), onPress: fetchSnapshot };
  if (hasProvisionalHours(session.snapshot)) {
    const message = t(isTooOld ? 'log.provisional.tooOld' : 'log.provisional.message');
    return <Banner icon="time-outline" message={message} action={action} />;
  }
  if (!isPartial && !isSeaMissing) return null;
  return (
    <Banner message={t(isPartial ? 'log.missing.hours' : 'log.missing.sea')} action={action} />
  );
}
