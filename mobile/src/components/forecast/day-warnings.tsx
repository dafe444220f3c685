import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { SafetyStopLine, SkippedStopLines } from '@/components/verdict/safety-notes';
import { getExtent } from '@/domain/extent';
import { HOUR_MS } from '@/domain/time';
import { getRemainingHours, listSafetyStops, type UpcomingStop } from '@/domain/verdict/outlook';
import { computeVerdict } from '@/domain/verdict/verdict';
import { useFormatter } from '@/hooks/use-formatter';
import { HOUR_BOUNDARY_RESOLUTION_MS, useNow } from '@/hooks/use-now';

import type { ForecastView } from './forecast-view';

/** Qualifies the selected day's verdict: its safety stops, skipped stops and missing swell. */
export function DayWarnings({ view }: { view: ForecastView }) {
  const { t } = useTranslation();
  const { formatSpeed, formatTime } = useFormatter();
  const now = useNow(HOUR_BOUNDARY_RESOLUTION_MS);
  const { spot, conditions, forecast, activity, day } = view;
  if (!activity) return null;

  const hours = getRemainingHours(day.hours, now).filter(
    (hour) => !activity.daylightOnly || hour.isDay !== false,
  );
  const isPastSeaData =
    forecast.seaStatus === 'available' &&
    hours.some((hour) => computeVerdict(hour, activity, conditions).swell === 'missing');

  function describeStop({ stop, hour, hours: stoppedHours }: UpcomingStop): string {
    const endTime = (stoppedHours.at(-1) ?? hour).time + HOUR_MS;
    return t(`spots.stops.${stop}`, {
      gust: formatSpeed(getExtent(stoppedHours.map(({ gustKt }) => gustKt)).max),
      when: t('spots.stops.between', {
        start: formatTime(hour.time, forecast.timeZone),
        end: formatTime(endTime, forecast.timeZone),
      }),
    });
  }

  return (
    <>
      {isPastSeaData && (
        <Banner tone="info" icon="water-outline" message={t('forecast.sea.pastData')} />
      )}
      {listSafetyStops(hours, [activity], conditions).map((upcomingStop) => (
        <SafetyStopLine key={upcomingStop.stop} text={describeStop(upcomingStop)} />
      ))}
      <SkippedStopLines
        spotId={spot.id}
        conditions={conditions}
        hours={hours}
        activities={[activity]}
      />
    </>
  );
}
