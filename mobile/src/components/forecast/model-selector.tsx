import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Pill, PillStrip } from '@/components/ui/pill';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { FORECAST_MODELS, type ForecastModel } from '@/domain/forecast/forecast';
import { useColors } from '@/hooks/use-colors';
import { updateForecastSelection } from '@/stores/forecast-selection';

import { useSelectedModel } from './use-selected-model';

/** Shows or hides `ModelOptions`. While they are hidden, it names the selected model. */
export function ModelButton({ isExpanded, onPress }: { isExpanded: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const model = useSelectedModel();
  const name = isExpanded ? undefined : t(`models.${model}`);
  return (
    <Touchable
      label={name ? `${t('forecast.model')}, ${name}` : t('forecast.model')}
      aria-expanded={isExpanded}
      onPress={onPress}
    >
      <View style={[styles.button, { borderColor: colors.fieldBorder }]}>
        <AppText variant="caption" color="textSecondary" isDense>
          {name ?? t('forecast.modelShort')}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} />
      </View>
    </Touchable>
  );
}

/** It stays open after a choice, so that the rider compares the models with one tap each. */
export function ModelOptions() {
  const { t } = useTranslation();
  return (
    <>
      <PillStrip label={t('forecast.model')}>
        <ModelPills />
      </PillStrip>
      <ModelDescription />
    </>
  );
}

function ModelPills() {
  const selectedModel = useSelectedModel();
  return FORECAST_MODELS.map((model) => (
    <ModelPill key={model} model={model} isSelected={model === selectedModel} />
  ));
}

const ModelPill = memo(function ModelPill({
  model,
  isSelected,
}: {
  model: ForecastModel;
  isSelected: boolean;
}) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`models.${model}`)}
      isSelected={isSelected}
      onPress={() => updateForecastSelection({ model })}
    />
  );
});

function ModelDescription() {
  const { t } = useTranslation();
  const model = useSelectedModel();
  return (
    <AppText variant="caption" color="textSecondary" style={styles.description}>
      {t(`forecast.modelDetails.${model}`)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 32,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  description: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
