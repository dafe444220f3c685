import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton, Screen, ScreenScroll } from '@/components/ui/screen';
import { useDataImport } from '@/hooks/data/use-data-import';

import { ImportCard } from './import-card';

/** The backup import by itself. It opens the picker at once, and returns to Spots when done. */
export function RestoreScreen() {
  const { t } = useTranslation();
  const dataImport = useDataImport();
  const isImported = dataImport.state.status === 'imported';
  const pickFile = useEffectEvent(dataImport.pickFile);

  useEffect(() => pickFile(), []);

  useEffect(() => {
    if (isImported) router.dismissTo('/');
  }, [isImported]);

  return (
    <Screen title={t('spotImport.restoreTitle')} headerLeft={<BackButton />}>
      <ScreenScroll>
        <ImportCard dataImport={dataImport} />
      </ScreenScroll>
    </Screen>
  );
}
