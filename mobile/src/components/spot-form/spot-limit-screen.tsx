import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LimitScreen } from '@/components/ui/limit-screen';
import { MAX_SPOT_COUNT } from '@/domain/spot';

export function SpotLimitScreen({ header }: { header: string }) {
  const { t } = useTranslation();
  return (
    <LimitScreen
      header={header}
      icon="location"
      title={t('spotForm.limit.title')}
      message={t('spotForm.limit.message', { limit: MAX_SPOT_COUNT })}
      action={{ label: t('spotForm.limit.action'), onPress: () => router.dismissTo('/') }}
    />
  );
}
