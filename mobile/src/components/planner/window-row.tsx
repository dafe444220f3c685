import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openForecast } from '@/components/forecast/open-forecast';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { WindPair } from '@/components/ui/wind-pair';
import { useWindowText } from '@/components/window/use-window-text';
import { SPACING } from '@/constants/theme';
import type { SpotWindow } from '@/domain/planner/planner';

interface WindowRowProps {
  spotWindow: SpotWindow;
}

export function WindowRow({ spotWindow }: WindowRowProps) {
  const { t } = useTranslation();
  const { spot, activity, confidence, window } = spotWindow;
  const { timeText, shoreText, windText, windKt, gustKt } = useWindowText(spotWindow);
  const details = [spot.name, shoreText, t(`windows.confidences.${confidence}`)].filter(Boolean);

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
