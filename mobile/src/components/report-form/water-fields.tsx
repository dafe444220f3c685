import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { Card, SectionTitle } from '@/components/ui/card';
import { FieldError, FieldLabel } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { SEA_STATES, type SeaState } from '@/domain/reports/report';
import { useColors } from '@/hooks/use-colors';
import { CURRENT_FEELS, type ReportFormValues } from '@/lib/forms/report-form';

const WAVE_PATHS: Record<SeaState, string> = {
  flat: 'M2 12q5.5 -1.5 11 0t11 0t11 0t11 0',
  chop: 'M2 12q3.7 -6 7.3 0t7.3 0t7.3 0t7.3 0t7.3 0t7.3 0',
  medium: 'M2 12q5.5 -12 11 0t11 0t11 0t11 0',
  big: 'M2 12q7.3 -21 14.7 0t14.7 0t14.7 0',
};

export function WaterFields() {
  const { t } = useTranslation();
  return (
    <Card title={t('reportForm.seaState')}>
      <SeaStateField />
      <SectionTitle title={t('reportForm.currentFeel')} />
      <CurrentField />
    </Card>
  );
}

function SeaStateField() {
  const { t } = useTranslation();
  const colors = useColors();
  const { field, fieldState } = useController<ReportFormValues, 'seaState'>({ name: 'seaState' });
  return (
    <>
      <View role="radiogroup" aria-label={t('reportForm.seaState')} style={styles.options}>
        {SEA_STATES.map((seaState) => {
          const isSelected = field.value === seaState;
          const color = isSelected ? 'brand' : 'textSecondary';
          const label = t(`community.seaStates.${seaState}`);
          return (
            <Touchable
              key={seaState}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => field.onChange(seaState)}
              style={[
                styles.seaState,
                { borderColor: colors.border },
                isSelected && { borderColor: colors.brand, backgroundColor: colors.brandTint },
              ]}
            >
              <Svg aria-hidden width={48} height={24}>
                <Path
                  d={WAVE_PATHS[seaState]}
                  fill="none"
                  stroke={colors[color]}
                  strokeWidth={2}
                  strokeLinecap="round"
                />
              </Svg>
              <AppText variant="caption" color={color} isDense isCentered>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

function CurrentField() {
  const { t } = useTranslation();
  const colors = useColors();
  const { field, fieldState } = useController<ReportFormValues, 'currentFeel'>({
    name: 'currentFeel',
  });
  return (
    <>
      <View role="radiogroup" aria-label={t('reportForm.currentFeel')} style={styles.options}>
        {CURRENT_FEELS.map((level) => {
          const isSelected = field.value === level;
          return (
            <Touchable
              key={level}
              role="radio"
              label={t('community.currentLevel', { level })}
              aria-checked={isSelected}
              onPress={() => field.onChange(level)}
              style={[
                styles.level,
                { backgroundColor: isSelected ? colors.selected : colors.muted },
              ]}
            >
              <AppText variant="value" color={isSelected ? 'onSelected' : 'textSecondary'} isDense>
                {level}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.scaleEnds}>
        <FieldLabel label={t('reportForm.currentScale.min')} />
        <FieldLabel label={t('reportForm.currentScale.max')} />
      </View>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: 6 },
  seaState: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: RADIUS.lg,
  },
  level: { flex: 1, alignItems: 'center', borderRadius: RADIUS.pill },
  scaleEnds: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
});
