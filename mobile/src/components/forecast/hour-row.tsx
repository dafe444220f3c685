import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { VerdictBadge } from '@/components/ui/verdict';
import type { ForecastHour } from '@/domain/forecast/forecast';
import { getRiddenWaves } from '@/domain/verdict/measure-checks';
import { computeLevel } from '@/domain/verdict/verdict';
import { useColors } from '@/hooks/use-colors';

import type { ForecastView } from './forecast-view';
import { HourCells, hourColumns, useHourText } from './hour-cells';
import { getTidePhase, TideMark } from './tide-mark';

interface HourRowProps {
  view: ForecastView;
  hour: ForecastHour;
  isCurrent: boolean;
}

export function HourRow({ view, hour, isCurrent }: HourRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { conditions, forecast, activity, tide } = view;
  const level = activity && computeLevel(hour, activity, conditions);
  const waves = activity && getRiddenWaves(hour, activity);
  const values = waves ? { ...hour, swellM: waves.heightM, swellPeriodS: waves.periodS } : hour;
  const text = useHourText(values, forecast.timeZone);
  const tidePhase = tide && getTidePhase(tide, hour.time);
  const labelParts = [
    text.description,
    tidePhase && t(`forecast.hours.tidePhases.${tidePhase}`),
    level && t(`levels.${level}`),
  ];
  const nightColor = hour.isDay === false ? colors.track : undefined;

  return (
    <Touchable
      testID="hour-row"
      label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={level && t('verdict.explainHint')}
      onPress={() => view.explainHour(hour)}
      style={[
        hourColumns.row,
        styles.row,
        { borderColor: colors.border, backgroundColor: isCurrent ? colors.brandTint : nightColor },
      ]}
    >
      <HourCells hour={values} text={text} mark={tidePhase && <TideMark phase={tidePhase} />} />
      <View style={hourColumns.verdict}>{level && <VerdictBadge level={level} />}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1 },
});
