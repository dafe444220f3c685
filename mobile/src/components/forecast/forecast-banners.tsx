import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { StaleDataBanner } from '@/components/ui/stale-data-banner';
import { getExtent } from '@/domain/extent';
import { isForecastOutdated } from '@/domain/verdict/outlook';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import type { SpotState } from '@/queries/spot-state';

interface ForecastBannersProps {
  states: SpotState[];
  /** The zone of the update time. Defaults to the phone's. */
  timeZone?: string;
  onRetry: () => unknown;
}

/** Says when the forecasts of `states` are old, or are Mixed in place of the selected model. */
export function ForecastBanners({ states, timeZone, onRetry }: ForecastBannersProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useNow();
  const forecasts = states.flatMap(({ forecast }) => forecast ?? []);
  const fetchedAt = getExtent(forecasts.map((forecast) => forecast.fetchedAt)).min;
  const fallback = forecasts.find(({ modelStatus }) => modelStatus === 'failed');
  return (
    <>
      <StaleDataBanner
        fetchedAt={fetchedAt}
        timeZone={timeZone}
        isOutdated={isForecastOutdated(fetchedAt, now)}
        hasRefreshFailed={states.some(({ hasRefreshFailed }) => hasRefreshFailed)}
        onRetry={onRetry}
      />
      {fallback && (
        <Banner
          tone="info"
          message={t(`forecast.fallback.${isOnline ? 'failed' : 'offline'}`, {
            model: t(`models.${fallback.model}`),
          })}
          action={{ label: t('actions.retry'), onPress: onRetry }}
        />
      )}
    </>
  );
}
