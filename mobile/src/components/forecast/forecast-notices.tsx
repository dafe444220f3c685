import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NoActivitiesNotice } from '@/components/spots/no-activities-notice';
import { Banner } from '@/components/ui/banner';
import { StaleDataBanner } from '@/components/ui/stale-data-banner';
import { SPACING } from '@/constants/theme';
import { isForecastOutdated } from '@/domain/verdict/outlook';
import { isForeignTimeZone } from '@/domain/time-zone';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import type { SpotForecastResult } from '@/hooks/forecast/use-spot-forecasts';

import type { ForecastView } from './forecast-view';
import { SeaNotice } from './sea-notice';

interface ForecastNoticesProps {
  view: ForecastView;
  result: SpotForecastResult;
}

/** What the rider must know before reading the forecast below. */
export function ForecastNotices({ view, result }: ForecastNoticesProps) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const now = useNow();
  const { spot, forecast, model, activity } = view;
  const { timeZone } = forecast;
  return (
    <View style={styles.notices}>
      <StaleDataBanner
        fetchedAt={forecast.fetchedAt}
        isOutdated={isForecastOutdated(forecast.fetchedAt, now)}
        hasRefreshFailed={result.hasRefreshFailed}
        onRetry={result.refresh}
      />
      {!forecast.isModelCovered && (
        <Banner tone="info" message={t('forecast.notCovered', { model: t(`models.${model}`) })} />
      )}
      <SeaNotice spotId={spot.id} seaStatus={forecast.seaStatus} onRetry={result.refresh} />
      {!activity && <NoActivitiesNotice spotId={spot.id} />}
      {isForeignTimeZone(timeZone, now) && (
        <Banner
          tone="info"
          icon="time-outline"
          message={t('forecast.timeZone', {
            zone: formatDate(now, 'O', timeZone),
            time: formatTime(now, timeZone),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
