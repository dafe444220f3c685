import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import type { Session } from '@/domain/sessions/session';
import { PAST_FORECAST_DAY_COUNT } from '@/domain/sessions/session-snapshot';
import { useSessionSnapshot } from '@/hooks/forecast/use-session-snapshot';
import { useIsOnline } from '@/hooks/use-is-online';

import { SessionTideRow } from './session-tide-row';

const SKELETON_BLOCKS = [{ height: 60 }, { height: 60 }];

/** Replaces the conditions of a session that has no snapshot. */
export function MissingConditionsCard({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { status, fetchSnapshot } = useSessionSnapshot(session);
  const isOnline = useIsOnline();
  const dayCount = PAST_FORECAST_DAY_COUNT;
  return (
    <Card title={t('log.conditions.title')}>
      {status === 'fetching' && <Skeleton blocks={SKELETON_BLOCKS} />}
      {status === 'tooOld' && (
        <AppText color="textSecondary">{t('log.missing.tooOld', { dayCount })}</AppText>
      )}
      {(status === 'missing' || status === 'failed') && (
        <>
          <AppText color="textSecondary">{t('log.missing.message', { dayCount })}</AppText>
          {!isOnline && <Banner icon="cloud-offline-outline" message={t('log.missing.offline')} />}
          {isOnline && status === 'failed' && <Banner message={t('log.missing.failed')} />}
          <Button icon="refresh" label={t('log.missing.fetch')} onPress={fetchSnapshot} />
        </>
      )}
      <SessionTideRow session={session} />
    </Card>
  );
}
