import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportFailure } from '@/components/imports/import-failure';
import { ImportProgress } from '@/components/imports/import-progress';
import { SpotLimitScreen } from '@/components/spot-form/spot-limit-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { CancelButton, Screen } from '@/components/ui/screen';
import { readSpotCandidates } from '@/domain/imports/spot-candidates';
import { MAX_SPOT_COUNT } from '@/domain/spot';
import { useFileImport } from '@/hooks/use-file-import';
import { useKnownPosition } from '@/hooks/use-location';
import { useSpots } from '@/stores/spots';

import { CandidatesForm } from './candidates-form';

export function ImportSpotsScreen() {
  const { t } = useTranslation();
  // A snapshot, so that the saved spots trigger no limit during the transition.
  const [spots] = useState(useSpots());
  const phonePosition = useKnownPosition();
  const { state, pickFile, cancelImport } = useFileImport((bytes) =>
    readSpotCandidates(bytes, { spots, phonePosition, namePrefix: t('spotImport.namePrefix') }),
  );

  if (spots.length >= MAX_SPOT_COUNT) return <SpotLimitScreen header={t('spotImport.title')} />;
  if (state.status === 'done') {
    return <CandidatesForm list={state.result} fileName={state.fileName} spots={spots} />;
  }
  return (
    <Screen title={t('spotImport.title')} headerLeft={<CancelButton />}>
      {state.status === 'idle' && (
        <EmptyState
          icon="map"
          title={t('spotImport.intro.title')}
          message={t('spotImport.intro.message')}
          action={{ label: t('imports.pick'), onPress: pickFile }}
        />
      )}
      {state.status === 'reading' && (
        <ImportProgress progress={state.progress} onCancel={cancelImport} />
      )}
      {state.status === 'failed' && (
        <ImportFailure kind="spots" reason={state.reason} onPickFile={pickFile} />
      )}
    </Screen>
  );
}
