import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TideRuleCard } from '@/components/tides/tide-rule-card';
import { FormScreen } from '@/components/ui/form-screen';
import { FormSection } from '@/components/ui/form-section';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListCard, SwitchRow } from '@/components/ui/list';
import { MAX_SPOT_NOTE_LENGTH } from '@/domain/spot-rules';
import type { SpotFormValues } from '@/lib/forms/spot-form';

import { SectorsCard } from './sectors-card';
import { usePositionSettings } from './use-position-settings';

/** The values of the route's `section` parameter that show this screen in place of the form. */
export const RULES_SECTIONS = ['top', 'tide', 'sectors', 'offshore', 'pause'];

/** "When it works here": the second page of the enclosing spot form, which saves its values. */
export function SpotRulesScreen({ footer }: { footer: ReactNode }) {
  const { t } = useTranslation();
  const name = useWatch<SpotFormValues, 'name'>({ name: 'name' });
  const { field: tideRule } = useController<SpotFormValues, 'tideRule'>({ name: 'tideRule' });
  const { field: isPaused } = useController<SpotFormValues, 'isPaused'>({ name: 'isPaused' });
  const { pin, settings, changeSettings } = usePositionSettings();
  const { tideSource, tideShiftMinutes, isOffshoreSafe } = settings;

  return (
    <FormScreen title={name.trim() || t('spotForm.rules.title')} hasBackButton footer={footer}>
      <FormSection name="tide" isCard>
        <TideRuleCard
          position={pin}
          value={{ tideRule: tideRule.value, tideSource, tideShiftMinutes }}
          onChange={({ tideRule: rule, ...gaugeSettings }) => {
            tideRule.onChange(rule);
            changeSettings(gaugeSettings);
          }}
        />
      </FormSection>
      <FormSection name="sectors" isCard>
        <SectorsCard />
      </FormSection>
      <FormSection name="offshore" isCard>
        <ListCard>
          <SwitchRow
            title={t('spotForm.offshoreSafe.title')}
            subtitle={t('spotForm.offshoreSafe.subtitle')}
            value={isOffshoreSafe}
            onChange={(value) => changeSettings({ isOffshoreSafe: value })}
          />
        </ListCard>
      </FormSection>
      <FormTextField<SpotFormValues>
        name="note"
        label={t('spotForm.note.label')}
        placeholder={t('spotForm.note.placeholder')}
        lengthLimit={MAX_SPOT_NOTE_LENGTH}
        multiline
      />
      <FormSection name="pause" isCard>
        <ListCard>
          <SwitchRow
            title={t('spotForm.pause.title')}
            subtitle={t('spotForm.pause.subtitle')}
            value={isPaused.value}
            onChange={isPaused.onChange}
          />
        </ListCard>
      </FormSection>
    </FormScreen>
  );
}
