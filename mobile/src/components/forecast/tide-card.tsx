import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TideChart } from '@/components/charts/tide-chart';
import { useTideSourceText } from '@/components/tides/use-tide-source-text';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';
import { MAX_GAUGE_DISTANCE_M } from '@/domain/tides/gauge';
import {
  getTideState,
  listTideExtrema,
  sampleTideCurve,
  type SpotTide,
  type TideExtremum,
} from '@/domain/tides/tide';
import { listTideSpans } from '@/domain/tides/tide-rule';
import { useSpotTide } from '@/hooks/forecast/use-spot-tide';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { formatTideRule, formatTideState } from '@/lib/tide-text';

import { CardFailure } from './card-notices';
import type { ForecastView } from './forecast-view';

const SKELETON_BLOCKS = [{ height: 122 }, { height: 20, width: 180 }];

interface TideCardProps {
  view: ForecastView;
  /** Downloads the forecast again, which holds the model's sea level. */
  onRetry: () => unknown;
}

export function TideCard({ view, onRetry }: TideCardProps) {
  const { t } = useTranslation();
  const distance = useFormatter().formatDistance(MAX_GAUGE_DISTANCE_M);
  const { tide, refresh } = useSpotTide(view.spot, view.forecast);
  if (!tide && !view.spot.tideRule) return null;
  const attribution = typeof tide === 'object' ? tide?.gauge?.attribution : undefined;
  return (
    <Card
      testID="tide-card"
      title={t('tides.title')}
      info={[t('tides.card.info', { distance }), attribution].filter(Boolean).join('\n\n')}
    >
      {tide === null && <AppText color="textSecondary">{t('tides.card.absent')}</AppText>}
      {tide === 'loading' && <Skeleton blocks={SKELETON_BLOCKS} />}
      {tide === 'failed' && (
        <CardFailure
          message={t('tides.card.failed')}
          onRetry={() => Promise.all([refresh(), onRetry()])}
        />
      )}
      {tide && typeof tide === 'object' && (
        <>
          <DayTide view={view} tide={tide} />
          <TideFooter view={view} tide={tide} />
        </>
      )}
    </Card>
  );
}

interface DayTideProps {
  view: ForecastView;
  tide: SpotTide;
}

function DayTide({ view: { spot, forecast, day }, tide }: DayTideProps) {
  const { t } = useTranslation();
  const { formatHeight, formatTime } = useFormatter();
  const now = useNow();
  const range = { startTime: day.start, endTime: day.end };
  const curve = sampleTideCurve(tide, range);
  const state = now >= day.start && now < day.end ? getTideState(tide, now) : null;

  if (curve.length < 2) {
    return (
      <AppText color="textSecondary">
        {t(tide.gauge ? 'tides.card.negligible' : 'tides.card.pastData')}
      </AppText>
    );
  }

  function formatExtremum({ time, levelM }: TideExtremum): string {
    const timeText = formatTime(time, forecast.timeZone);
    if (!tide.gauge) return t('tides.card.about', { time: timeText });
    return `${timeText} · ${formatHeight(levelM)}`;
  }

  const extrema = listTideExtrema(tide, range).map((extremum) => ({
    ...extremum,
    label: formatExtremum(extremum),
  }));
  const extremaText = extrema
    .map(({ kind, label }) => t(`tides.card.${kind}`, { time: label }))
    .join(', ');

  return (
    <>
      {state && (
        <AppText variant="strong">
          {t(`tides.card.${state.trend}`, { state: formatTideState(t, tide, now) })}
        </AppText>
      )}
      <TideChart
        hours={day.hours}
        curve={curve}
        extrema={extrema}
        spans={spot.tideRule ? listTideSpans(spot.tideRule, tide, range) : []}
        currentPoint={state && { time: now, levelM: state.levelM }}
        timeZone={forecast.timeZone}
        label={t('tides.card.summary', { extrema: extremaText || t('tides.card.noExtrema') })}
      />
      {spot.tideRule && (
        <AppText variant="captionStrong" color="go">
          {t('tides.card.rule', { rule: formatTideRule(t, spot.tideRule) })}
        </AppText>
      )}
    </>
  );
}

function TideFooter({ view: { day }, tide }: DayTideProps) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatter();
  const sourceText = useTideSourceText(tide.gauge, tide.shiftMinutes);
  const waterTempsC = day.hours.flatMap((hour) => hour.waterTempC ?? []);
  const meanWaterTempC = waterTempsC.reduce((sum, tempC) => sum + tempC, 0) / waterTempsC.length;
  return (
    <View style={styles.footer}>
      <View style={styles.source}>
        <AppText variant="caption" color="textSecondary">
          {sourceText}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('tides.card.warning')}
        </AppText>
      </View>
      {waterTempsC.length > 0 && (
        <AppText variant="strong">
          {t('forecast.current.water', { temperature: formatDegrees(meanWaterTempC) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  source: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
