import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSection } from '@/components/ui/form-section';
import { ListCard, ListRow, SwitchRow } from '@/components/ui/list';
import type { SectorDeg } from '@/domain/compass';
import { useFormatter } from '@/hooks/use-formatter';
import { capitalize } from '@/lib/capitalize';
import type { SpotFormValues } from '@/lib/forms/spot-form';
import { formatTideRule } from '@/lib/tide-text';

import { usePositionSettings } from './use-position-settings';

/** The row that summarises and opens "When it works here", and the flat water switch. */
export function SpotSettingsCard({ onOpenRules }: { onOpenRules: () => void }) {
  const { t } = useTranslation();
  const { formatDirection } = useFormatter();
  const { settings, changeSettings } = usePositionSettings();
  const [tideRule, windSectors, swellSectors, note, isPaused] = useWatch<
    SpotFormValues,
    ['tideRule', 'windSectors', 'swellSectors', 'note', 'isPaused']
  >({ name: ['tideRule', 'windSectors', 'swellSectors', 'note', 'isPaused'] });
  const formatSectors = (sectors: SectorDeg[]) => sectors.map(formatDirection).join(', ');

  const summaryParts = [
    isPaused && t('spotForm.rules.paused'),
    formatTideRule(t, tideRule),
    windSectors
      ? t('spotForm.rules.wind', { sectors: formatSectors(windSectors) })
      : t('spotForm.rules.anyWind'),
    swellSectors && t('spotForm.rules.swell', { sectors: formatSectors(swellSectors) }),
    settings.isOffshoreSafe && t('spotForm.rules.offshoreSafe'),
    note.trim() && t('spotForm.rules.note'),
  ];

  return (
    <ListCard>
      <FormSection name="rules">
        <ListRow
          title={t('spotForm.rules.title')}
          subtitle={summaryParts.flatMap((part) => (part ? capitalize(part) : [])).join(' · ')}
          onPress={onOpenRules}
        />
      </FormSection>
      <FormSection name="flatWater">
        <SwitchRow
          title={t('spotForm.flatWater.title')}
          subtitle={t('spotForm.flatWater.subtitle')}
          value={settings.isFlatWater}
          onChange={(isFlatWater) => changeSettings({ isFlatWater })}
        />
      </FormSection>
    </ListCard>
  );
}
