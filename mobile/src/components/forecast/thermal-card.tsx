import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';
import type { LandSeries } from '@/domain/forecast/forecast-series';
import { computeThermalPotential, RISE_THRESHOLDS_C } from '@/domain/forecast/thermal';
import type { LandForecastResult } from '@/hooks/forecast/use-land-forecast';
import { useFormatter } from '@/hooks/use-formatter';

import { CardAge, CardFailure } from './card-notices';
import type { ForecastView } from './forecast-view';
import { ThermalMeter } from './thermal-meter';

const SKELETON_BLOCKS = [{ height: 27, width: 140 }, { height: 40 }];

export function ThermalCard({ view, land }: { view: ForecastView; land: LandForecastResult }) {
  const { t } = useTranslation();
  const [firstRise, secondRise] = RISE_THRESHOLDS_C.map(useFormatter().formatTemperatureRise);
  if ((view.conditions.exposure?.orientationDeg ?? null) === null) return null;
  const { entry, hasFailed } = land;
  return (
    <Card
      testID="thermal-card"
      title={t('forecastCards.thermal.title')}
      info={t('forecastCards.thermal.info', { firstRise, secondRise })}
    >
      {entry && <DayThermal view={view} series={entry.value} />}
      {hasFailed && entry && <CardAge fetchedAt={entry.fetchedAt} />}
      {!entry && !hasFailed && <Skeleton blocks={SKELETON_BLOCKS} />}
      {!entry && hasFailed && (
        <CardFailure message={t('forecastCards.thermal.failed')} onRetry={land.refresh} />
      )}
    </Card>
  );
}

function DayThermal({ view, series }: { view: ForecastView; series: LandSeries }) {
  const { t } = useTranslation();
  const { formatTemperatureRise } = useFormatter();
  const thermal = computeThermalPotential(series, view.day.start, view.forecast.timeZone);
  if (!thermal) return <AppText color="textSecondary">{t('forecastCards.thermal.noData')}</AppText>;

  const warming =
    thermal.riseC > 0
      ? t('forecastCards.thermal.rise', { rise: formatTemperatureRise(thermal.riseC) })
      : t('forecastCards.thermal.noRise');
  const reason = thermal.sky === 'clear' && thermal.riseC <= 0 ? 'clearOnly' : thermal.sky;
  return (
    <>
      <View style={styles.levelRow}>
        <AppText variant="title">{t(`forecastCards.thermal.levels.${thermal.level}`)}</AppText>
        <ThermalMeter score={thermal.score} size="large" />
      </View>
      <AppText color="textSecondary">
        {t(`forecastCards.thermal.reasons.${reason}`, { warming })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  levelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
