import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

/** Opens the session form with a spot, and optionally an activity, selected. */
export function LogSessionButton({ spotId, activityId }: { spotId: string; activityId?: string }) {
  const { t } = useTranslation();
  const params = activityId ? { spotId, activityId } : { spotId };
  return (
    <Button
      variant="secondary"
      icon="book-outline"
      label={t('sessionForm.shortcut')}
      onPress={() => router.push({ pathname: '/session/new', params })}
    />
  );
}
