import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Pill, PillStrip } from '@/components/ui/pill';
import { ShoreDial } from '@/components/ui/shore-dial';
import { Skeleton } from '@/components/ui/skeleton';
import { WindPair } from '@/components/ui/wind-pair';
import { SPACING } from '@/constants/theme';
import { FORECAST_MODELS, type ForecastHour, type ForecastModel } from '@/domain/forecast/forecast';
import { getHourAt } from '@/domain/forecast/forecast-days';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import { useQuarterHour } from '@/hooks/use-now';
import type { SpotState } from '@/queries/spot-state';
import { updateForecastSelection } from '@/stores/forecast-selection';

const DIAL_SIZE = 108;
const SKELETON_BLOCKS = [
  { height: 58, width: 170 },
  { height: 32, width: 130 },
];

interface CurrentConditionsProps {
  result: SpotState;
  model: ForecastModel;
}

/** The white block at the top of Forecast: this hour on the shore dial, and the models. */
export function CurrentConditions({ result, model }: CurrentConditionsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const now = useQuarterHour();
  const hour = result.forecast && getHourAt(result.forecast, now);
  return (
    <View style={[styles.block, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <View testID="current-conditions" style={styles.conditions}>
        <ShoreDial
          size={DIAL_SIZE}
          orientationDeg={result.conditions.exposure?.orientationDeg ?? null}
          windDirDeg={hour?.dirDeg}
        />
        <View style={styles.values}>
          {result.status === 'loading' ? (
            <Skeleton blocks={SKELETON_BLOCKS} />
          ) : (
            <WindPair size="hero" windKt={hour?.windKt ?? null} gustKt={hour?.gustKt ?? null} />
          )}
          {hour && <ConditionLines state={result} hour={hour} />}
        </View>
      </View>
      <PillStrip label={t('forecast.model')}>
        {FORECAST_MODELS.map((option) => (
          <Pill
            key={option}
            label={t(`models.${option}`)}
            isSelected={option === model}
            onPress={() => updateForecastSelection({ model: option })}
          />
        ))}
      </PillStrip>
    </View>
  );
}

function ConditionLines({ state, hour }: { state: SpotState; hour: ForecastHour }) {
  const { spot, conditions } = state;
  const { t } = useTranslation();
  const { formatDirection, formatHeight, formatPeriod, formatShoreAngle, formatDegrees } =
    useFormatter();

  const windParts = [
    formatDirection(hour.dirDeg),
    formatShoreAngle(hour.dirDeg, conditions.exposure),
  ];

  function describeSea(): string {
    if (spot.isFlatWater) return t('spots.flatWater');
    if (hour.swellM === null) return t('forecast.current.noSwell');
    const swell = t('forecast.current.swell', {
      height: formatHeight(hour.swellM),
      period: formatPeriod(hour.swellPeriodS),
    });
    if (hour.swellDirDeg === null) return swell;
    return t('forecast.current.swellFrom', { swell, direction: formatDirection(hour.swellDirDeg) });
  }

  const temperatures = [t('forecast.current.air', { temperature: formatDegrees(hour.tempC) })];
  if (hour.waterTempC !== null) {
    temperatures.push(t('forecast.current.water', { temperature: formatDegrees(hour.waterTempC) }));
  }

  return (
    <View>
      <AppText variant="strong">
        {t('forecast.current.wind', { wind: windParts.filter(Boolean).join(', ') })}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {describeSea()}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {temperatures.join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingBottom: SPACING.xs, borderBottomWidth: 1 },
  conditions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  values: { flex: 1, gap: 6, paddingVertical: SPACING.xs, paddingRight: SPACING.sm },
});
