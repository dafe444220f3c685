import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { DeleteButton } from '@/components/ui/delete-button';
import { useDataDeletion } from '@/hooks/data/use-data-deletion';

export function DeleteCard() {
  const { t } = useTranslation();
  const { mutate: deleteAllData, isPending, isError } = useDataDeletion();

  return (
    <Card title={t('data.delete.title')}>
      <AppText color="textSecondary">{t('data.delete.text')}</AppText>
      {isError && <Banner tone="error" message={t('data.delete.failed')} />}
      <DeleteButton
        label={t('data.delete.action')}
        confirmation={{
          title: t('data.delete.confirmTitle'),
          message: t('data.delete.confirmMessage'),
          confirmLabel: t('data.delete.confirm'),
        }}
        isBusy={isPending}
        onConfirm={() => deleteAllData()}
      />
    </Card>
  );
}
