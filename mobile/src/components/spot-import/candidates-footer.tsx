import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/form-screen';
import { FieldError } from '@/components/ui/text-field';
import { MAX_SPOT_COUNT } from '@/domain/spot';
import type { SpotFormValues } from '@/lib/forms/spot-form';

interface CandidatesFooterProps {
  selectedCount: number;
  capacity: number;
  onSave: () => void;
}

export function CandidatesFooter({ selectedCount, capacity, onSave }: CandidatesFooterProps) {
  const { t } = useTranslation();
  const hasActivity = useWatch<SpotFormValues, 'activityIds'>({ name: 'activityIds' }).length > 0;
  return (
    <ScreenFooter>
      {selectedCount >= capacity && (
        <Banner isAnnounced tone="info" message={t('spotImport.full', { limit: MAX_SPOT_COUNT })} />
      )}
      <FieldError message={hasActivity ? undefined : t('spotForm.activities.empty')} />
      <Button
        label={
          selectedCount > 0
            ? t('spotImport.add', { count: selectedCount })
            : t('spotImport.addNone')
        }
        disabled={selectedCount === 0 || !hasActivity}
        onPress={onSave}
      />
    </ScreenFooter>
  );
}
