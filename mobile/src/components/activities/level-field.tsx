import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { SPACING } from '@/constants/theme';
import { findMatchingLevel, getLevelLimits, hasLevels, type Level } from '@/domain/levels';
import {
  getLimitValues,
  pickEnabledNumbers,
  type ActivityFormValues,
} from '@/lib/forms/activity-form';

import { LevelControl } from './level-control';

/** The presets of the selected sport, with the one that the form's values match. */
export function LevelField() {
  const { t } = useTranslation();
  const { control, setValue, trigger } = useFormContext<ActivityFormValues>();
  const sport = useWatch({ control, name: 'sport' });
  const numbers = useWatch({ control, compute: pickEnabledNumbers });
  const matchingLevel = findMatchingLevel(sport, numbers);

  function applyLevel(level: Level): void {
    const limitValues = getLimitValues(getLevelLimits(sport, level));
    const names = Object.keys(limitValues) as (keyof typeof limitValues)[];
    for (const name of names) setValue(name, limitValues[name], { shouldDirty: true });
    void trigger(names);
  }

  if (!hasLevels(sport)) return <Banner tone="info" message={t('activities.notSafetyLimits')} />;
  return (
    <View style={styles.field}>
      <LevelControl
        label={t('activities.form.level')}
        value={matchingLevel}
        onChange={applyLevel}
      />
      <AppText variant="caption" color="textSecondary">
        {t(matchingLevel ? 'activities.notSafetyLimits' : 'activities.form.ownLimits')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
