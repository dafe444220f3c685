import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FileImportScreen } from '@/components/imports/file-import-screen';
import { SpotLimitScreen } from '@/components/spot-form/spot-limit-screen';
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
  const fileImport = useFileImport((bytes) =>
    readSpotCandidates(bytes, { spots, phonePosition, namePrefix: t('spotImport.namePrefix') }),
  );

  const { state } = fileImport;

  if (spots.length >= MAX_SPOT_COUNT) return <SpotLimitScreen header={t('spotImport.title')} />;
  if (state.status === 'done') {
    return <CandidatesForm list={state.result} fileName={state.fileName} spots={spots} />;
  }
  return <FileImportScreen kind="spots" {...fileImport} />;
}
