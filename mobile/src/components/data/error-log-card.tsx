import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useServices } from '@/services/services';

export function ErrorLogCard() {
  const { t } = useTranslation();
  const { logger } = useServices();
  const sharing = useMutation({
    networkMode: 'always',
    mutationFn: () => logger.shareLog(),
    onError: (error) => logger.logError('Share error log', error),
  });

  return (
    <Card title={t('data.errorLog.title')}>
      <AppText color="textSecondary">{t('data.errorLog.text')}</AppText>
      {sharing.data === false && (
        <Banner isAnnounced tone="info" message={t('data.errorLog.empty')} />
      )}
      {sharing.isError && <Banner tone="error" message={t('data.errorLog.failed')} />}
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('data.errorLog.action')}
        isBusy={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </Card>
  );
}
