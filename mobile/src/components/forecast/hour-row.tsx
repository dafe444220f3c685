import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { VerdictBadge } from '@/components/ui/verdict';
import type { ForecastHour } from '@/domain/forecast/forecast';
import { computeLevel } from '@/domain/verdict/verdict';
import { useColors } from '@/hooks/use-colors';

import type { ForecastView } from './forecast-view';
import { HourCells, hourColumns, useHourText } from './hour-cells';

interface HourRowProps {
  view: ForecastView;
  hour: ForecastHour;
  isCurrent: boolean;
}

export function HourRow({ view, hour, isCurrent }: HourRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { conditions, forecast, activity } = view;
  const level = activity && computeLevel(hour, activity, conditions);
  const text = useHourText(hour, forecast.timeZone);
  const { description } = text;
  const nightColor = hour.isDay === false ? colors.track : undefined;

  return (
    <Touchable
      testID="hour-row"
      label={level ? `${description}, ${t(`levels.${level}`)}` : description}
      accessibilityHint={t('verdict.explainHint')}
      onPress={() => view.explainHour(hour)}
      style={[
        hourColumns.row,
        styles.row,
        { borderColor: colors.border, backgroundColor: isCurrent ? colors.brandTint : nightColor },
      ]}
    >
      <HourCells hour={hour} text={text} />
      <View style={hourColumns.verdict}>{level && <VerdictBadge level={level} />}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1 },
});
