import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { LeadingPair } from '@/components/ui/leading-pair';
import { Touchable } from '@/components/ui/touchable';
import { useWindowText } from '@/components/window/use-window-text';
import { SPACING } from '@/constants/theme';
import type { SpotWindow } from '@/domain/planner/planner';
import { useIsNarrow } from '@/hooks/use-is-narrow';

import { ConfidenceLabel } from './confidence-label';

interface WindowRowProps {
  spotWindow: SpotWindow;
  onOpen: (spotWindow: SpotWindow) => void;
}

export function WindowRow({ spotWindow, onOpen }: WindowRowProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { spot, activity, confidence } = spotWindow;
  const { timeText, measureText, gearText, ...summary } = useWindowText(spotWindow);
  const labels = [
    timeText,
    spot.name,
    t(`windows.confidences.${confidence}`),
    measureText,
    gearText,
  ];

  return (
    <Touchable
      testID="window-row"
      label={labels.filter(Boolean).join(', ')}
      onPress={() => onOpen(spotWindow)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="subtitle">{timeText}</AppText>
        <ConfidenceLabel confidence={confidence} details={[spot.name, gearText]} />
      </View>
      <LeadingPair activity={activity} values={summary} size="small" />
      {!isNarrow && <Icon name="chevron-forward" size={18} color="fieldBorder" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  text: { flex: 1, gap: SPACING.xxs },
});
