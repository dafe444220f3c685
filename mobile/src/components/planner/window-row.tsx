import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openForecast } from '@/components/forecast/open-forecast';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { WindPair } from '@/components/ui/wind-pair';
import { SPACING } from '@/constants/theme';
import { countAgreeingModels } from '@/domain/planner/model-agreement';
import type { SpotWindow } from '@/domain/planner/planner';
import type { ModelComparison } from '@/queries/model-comparison';

import { useWindowText } from './use-window-text';

interface WindowRowProps {
  spotWindow: SpotWindow;
  /** Undefined for a spot that is not compared. */
  models: ModelComparison | undefined;
}

export function WindowRow({ spotWindow, models }: WindowRowProps) {
  const { t } = useTranslation();
  const { spot, activity, conditions, window } = spotWindow;
  const { timeText, shoreText, windText, windKt, gustKt } = useWindowText(spotWindow);
  const { goCount, modelCount } = countAgreeingModels(
    models && !models.isLoading ? models.forecasts : {},
    window,
    activity,
    conditions,
  );
  const details = [
    spot.name,
    shoreText,
    modelCount > 0 && t('planner.windows.models', { goCount, count: modelCount }),
  ].filter(Boolean);

  return (
    <Touchable
      testID="window-row"
      label={[timeText, ...details, windText].join(', ')}
      onPress={() => openForecast(spot.id, { activityId: activity.id, dayTime: window.start })}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="subtitle">{timeText}</AppText>
        <AppText variant="caption" color="textSecondary">
          {details.join(' · ')}
        </AppText>
      </View>
      <WindPair size="small" windKt={windKt} gustKt={gustKt} />
      <Icon name="chevron-forward" size={18} color="fieldBorder" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  text: { flex: 1, gap: SPACING.xxs },
});
