import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';

/** For a spot whose activities have all been deleted. */
export function NoActivitiesNotice({ spotId }: { spotId: string }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="info"
      message={t('spots.noActivities')}
      action={{
        label: t('spots.chooseActivities'),
        onPress: () => router.push(`/spot/${spotId}?section=activities`),
      }}
    />
  );
}
