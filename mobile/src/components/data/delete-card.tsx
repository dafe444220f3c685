import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useDataDeletion } from '@/hooks/use-data-deletion';
import { requestConfirmation } from '@/stores/confirmation';

export function DeleteCard() {
  const { t } = useTranslation();
  const { mutate: deleteAllData, isPending, isError } = useDataDeletion();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('data.delete.confirmTitle'),
      message: t('data.delete.confirmMessage'),
      confirmLabel: t('data.delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAllData();
  }

  return (
    <Card title={t('data.delete.title')}>
      <AppText color="textSecondary">{t('data.delete.text')}</AppText>
      {isError && <Banner tone="error" message={t('data.delete.failed')} />}
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('data.delete.action')}
        isBusy={isPending}
        onPress={() => void confirmDeletion()}
      />
    </Card>
  );
}
