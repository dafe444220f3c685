import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { FormSection } from '@/components/ui/form-section';
import { DividedList, ListCard } from '@/components/ui/list';
import { isWindSport } from '@/domain/activity';
import type { ActivityFormValues } from '@/lib/forms/activity-form';

import { DirectionsCard } from './directions-card';
import { NumberField, RangeFields } from './number-field';
import { SwitchField } from './switch-field';
import { WindCard } from './wind-card';

/** Every limit of an activity, each in the section that a link can target. */
export function LimitCards() {
  const { t } = useTranslation();
  const [sport, hasOnshoreLimit] = useWatch<ActivityFormValues, ['sport', 'hasOnshoreLimit']>({
    name: ['sport', 'hasOnshoreLimit'],
  });
  const isSurf = sport === 'surf';
  return (
    <>
      <FormSection name="wind" isCard>
        <WindCard />
      </FormSection>
      {(isSurf || hasOnshoreLimit) && (
        <FormSection name="onshoreWind" isCard>
          <ListCard>
            <SwitchField name="hasOnshoreLimit" dependentNames={['onshoreWindMaxKt']}>
              <NumberField name="onshoreWindMaxKt" />
            </SwitchField>
          </ListCard>
        </FormSection>
      )}
      <Card title={t('activities.form.swell')}>
        <DividedList>
          <FormSection name="swell">
            <SwitchField
              name="hasSwellLimits"
              hint={isSurf ? t('activities.form.hints.surfHeight') : undefined}
              dependentNames={['swellMinM', 'swellMaxM']}
            >
              <RangeFields minName="swellMinM" maxName="swellMaxM" />
            </SwitchField>
          </FormSection>
          <FormSection name="period">
            <SwitchField
              name="hasMinPeriod"
              hint={isSurf ? t('activities.form.hints.surfPeriod') : undefined}
              dependentNames={['swellPeriodMinS']}
            >
              <NumberField name="swellPeriodMinS" />
            </SwitchField>
          </FormSection>
        </DividedList>
      </Card>
      <FormSection name="direction" isCard>
        <DirectionsCard />
      </FormSection>
      <ListCard>
        <FormSection name="rain">
          <NumberField name="rainMaxMmH" />
        </FormSection>
        <FormSection name="gusts">
          <SwitchField
            name="hasGustMargin"
            hint={isWindSport({ sport }) ? t('activities.form.hints.gustyStop') : undefined}
            dependentNames={['gustMarginKt']}
          >
            <NumberField name="gustMarginKt" />
          </SwitchField>
        </FormSection>
        <FormSection name="offshore">
          <SwitchField name="avoidsOffshore" />
        </FormSection>
        <FormSection name="daylight">
          <SwitchField name="daylightOnly" />
        </FormSection>
      </ListCard>
    </>
  );
}
