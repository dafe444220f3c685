import { useTranslation } from 'react-i18next';

import type { Session } from '@/domain/sessions/session';
import { MINUTE_MS } from '@/domain/time';
import { useFormatter } from '@/hooks/use-formatter';
import { formatMinutes } from '@/lib/duration-text';
import { capitalize } from '@/lib/capitalize';
import type { DatePattern } from '@/lib/formatting/time-format';
import { useActivities } from '@/stores/activities';
import { useSpotNames } from '@/stores/spots';

/** Names follow a rename, and come from the session's own copies after a deletion. */
export function useSessionText() {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatTimeSpan, formatActivityName } = useFormatter();
  const spotNames = useSpotNames();
  const activities = useActivities();

  function getSpotName({ spotId, spot }: Session): string {
    return spotNames.get(spotId) ?? spot.name;
  }

  function getActivity({ activityId, activity }: Session): Session['activity'] {
    return activities.find(({ id }) => id === activityId) ?? activity;
  }

  function getActivityName(session: Session): string {
    return formatActivityName(getActivity(session));
  }

  /** Uses the spot's time zone. */
  function formatStart({ start, spot }: Session, pattern: DatePattern): string {
    return capitalize(formatDate(Date.parse(start), pattern, spot.timeZone ?? undefined));
  }

  function formatStartTime({ start, spot }: Session): string {
    return formatTime(Date.parse(start), spot.timeZone ?? undefined);
  }

  function formatTimes({ start, end, spot }: Session): string {
    const span = { start: Date.parse(start), end: Date.parse(end) };
    return formatTimeSpan(span, spot.timeZone ?? undefined);
  }

  function formatDuration(durationMs: number): string {
    return formatMinutes(t, Math.round(durationMs / MINUTE_MS));
  }

  return {
    getSpotName,
    getActivity,
    getActivityName,
    formatStart,
    formatStartTime,
    formatTimes,
    formatDuration,
  };
}
