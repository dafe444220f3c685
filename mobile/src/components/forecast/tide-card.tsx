import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TideChart } from '@/components/charts/tide-chart';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';
import { getDayTide } from '@/domain/tides/tides';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';

import { CardFailure } from './card-notices';
import type { ForecastView } from './forecast-view';

const SKELETON_BLOCKS = [{ height: 122 }, { height: 20, width: 180 }];

interface TideCardProps {
  view: ForecastView;
  onRetry: () => unknown;
}

export function TideCard({ view, onRetry }: TideCardProps) {
  const { t } = useTranslation();
  const { seaStatus } = view.forecast;
  if (seaStatus === 'flatWater') return null;
  const hasFailed =
    seaStatus === 'failed' ||
    (seaStatus === 'partial' && view.forecast.hours.every(({ seaLevelM }) => seaLevelM === null));
  return (
    <Card
      testID="tide-card"
      title={t('forecastCards.tide.title')}
      info={t('forecastCards.tide.info')}
    >
      {seaStatus === 'loading' && <Skeleton blocks={SKELETON_BLOCKS} />}
      {hasFailed && <CardFailure message={t('forecastCards.tide.failed')} onRetry={onRetry} />}
      {seaStatus !== 'loading' && !hasFailed && <DayTide view={view} />}
    </Card>
  );
}

function DayTide({ view: { forecast, day } }: { view: ForecastView }) {
  const { t } = useTranslation();
  const { formatTemperature, formatTime } = useFormatter();
  const now = useNow();
  const { timeZone } = forecast;
  const tide = getDayTide(forecast, day);

  if (tide.segments.length === 0) {
    const hasLevels = forecast.hours.some((hour) => hour.seaLevelM !== null);
    return (
      <AppText color="textSecondary">
        {t(hasLevels ? 'forecastCards.tide.pastData' : 'forecastCards.tide.absent')}
      </AppText>
    );
  }

  const extrema = tide.extrema.map((extremum) => ({
    ...extremum,
    label: t(`forecastCards.tide.${extremum.kind}`, { time: formatTime(extremum.time, timeZone) }),
  }));
  const extremaText = extrema.map(({ label }) => label).join(', ');
  const waterTempsC = day.hours.flatMap((hour) => hour.waterTempC ?? []);
  const meanWaterTempC = waterTempsC.reduce((sum, tempC) => sum + tempC, 0) / waterTempsC.length;

  return (
    <>
      <TideChart
        hours={day.hours}
        segments={tide.segments}
        extrema={extrema}
        timeZone={timeZone}
        now={now}
        label={t('forecastCards.tide.summary', {
          extrema: extremaText || t('forecastCards.tide.noExtrema'),
        })}
      />
      <View style={styles.footer}>
        {waterTempsC.length > 0 && (
          <AppText variant="strong">
            {t('forecast.current.water', { temperature: formatTemperature(meanWaterTempC) })}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary" style={styles.warning}>
          {t('forecastCards.tide.warning')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  warning: { flexShrink: 1 },
});
