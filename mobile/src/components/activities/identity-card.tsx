import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { SportIcon } from '@/components/ui/sport-icon';
import { FieldLabel } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import {
  createStartingActivity,
  MAX_ACTIVITY_NAME_LENGTH,
  SPORTS,
  type Sport,
} from '@/domain/activity';
import { useColors } from '@/hooks/use-colors';
import type { ActivityFormValues } from '@/lib/forms/activity-form';

/** The activity's name and sport icon. */
export function IdentityCard() {
  return (
    <Card>
      <NameField />
      <SportField />
    </Card>
  );
}

function NameField() {
  const { t } = useTranslation();
  return (
    <FormTextField<ActivityFormValues>
      name="name"
      label={t('activities.form.name')}
      returnKeyType="done"
      lengthLimit={MAX_ACTIVITY_NAME_LENGTH}
    />
  );
}

function SportField() {
  const { t } = useTranslation();
  const colors = useColors();
  const { field } = useController<ActivityFormValues, 'sport'>({ name: 'sport' });
  const { setValue, trigger } = useFormContext<ActivityFormValues>();

  function selectSport(sport: Sport): void {
    if (sport === field.value) return;
    field.onChange(sport);
    if (sport === 'surf' || field.value === 'surf') {
      setValue('hasOnshoreLimit', sport === 'surf', { shouldDirty: true });
      void trigger('onshoreWindMaxKt');
    }
    const { avoidsOffshore } = createStartingActivity(sport);
    if (avoidsOffshore !== createStartingActivity(field.value).avoidsOffshore) {
      setValue('avoidsOffshore', avoidsOffshore, { shouldDirty: true });
    }
  }

  return (
    <>
      <FieldLabel label={t('activities.form.icon')} />
      <View role="radiogroup" aria-label={t('activities.form.icon')} style={styles.grid}>
        {SPORTS.map((sport) => {
          const isSelected = sport === field.value;
          return (
            <Touchable
              key={sport}
              role="radio"
              label={t(`sports.${sport}`)}
              aria-checked={isSelected}
              onPress={() => selectSport(sport)}
              style={[styles.option, { backgroundColor: isSelected ? colors.brand : colors.muted }]}
            >
              <SportIcon sport={sport} size={24} color={isSelected ? 'onBrand' : 'textSecondary'} />
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { flexGrow: 1, flexBasis: '21%', alignItems: 'center', borderRadius: RADIUS.md },
});
