import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import type { SpotForecast } from '@/domain/forecast/forecast';
import type { Spot } from '@/domain/spot';
import { getTideState } from '@/domain/tides/tide';
import { findTideChange } from '@/domain/verdict/card-outlook';
import { useSpotTide } from '@/hooks/forecast/use-spot-tide';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';

/** When the spot's tide rule next starts or stops holding, or else the tide's trend. */
export function TideLine({ spot, forecast }: { spot: Spot; forecast: SpotForecast }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const now = useNow();
  const { tide } = useSpotTide(spot, forecast);
  if (!tide || typeof tide === 'string') return null;
  const trend = getTideState(tide, now)?.trend;
  if (!trend) return null;

  const change = spot.tideRule && findTideChange(spot.tideRule, tide, now);
  const time = change && formatTime(change.time, forecast.timeZone);
  return (
    <AppText variant="caption" color="textSecondary">
      {change
        ? t(`spots.tide.${change.kind}`, {
            time: tide.gauge ? time : t('spots.tide.approximateTime', { time }),
          })
        : t(`spots.tide.${trend}`)}
    </AppText>
  );
}
