import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

export function ImportTrackButton() {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon="watch-outline"
      label={t('trackImport.action')}
      onPress={() => router.push('/session/import')}
    />
  );
}
