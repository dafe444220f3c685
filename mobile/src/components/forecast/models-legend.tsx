import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ModelSwatch } from '@/components/charts/models-chart';
import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { COMPARED_MODELS, type ComparedModel } from '@/domain/planner/model-agreement';
import type { ModelComparison } from '@/queries/model-comparison';

interface ModelsLegendProps {
  drawnModels: ComparedModel[];
  statuses: ModelComparison['statuses'];
}

/** Names each line of the chart, and says why each other model has none. */
export function ModelsLegend({ drawnModels, statuses }: ModelsLegendProps) {
  const { t } = useTranslation();
  const missingModels = COMPARED_MODELS.filter((model) => !drawnModels.includes(model));
  return (
    <View style={styles.legend}>
      <View style={styles.items}>
        {drawnModels.map((model) => (
          <View key={model} style={styles.item}>
            <ModelSwatch model={model} />
            <AppText variant="micro" color="textSecondary">
              {t(`models.${model}`)}
            </AppText>
          </View>
        ))}
      </View>
      {missingModels.map((model) => {
        const status = statuses[model];
        return (
          <AppText key={model} variant="caption" color="textSecondary">
            {t(`forecastCards.models.notes.${status === 'ready' ? 'pastHorizon' : status}`, {
              model: t(`models.${model}`),
            })}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACING.xs },
  items: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
