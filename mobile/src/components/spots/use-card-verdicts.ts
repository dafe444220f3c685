import { useTranslation } from 'react-i18next';

import { getUpcomingHours } from '@/domain/forecast/forecast-days';
import { CARD_HOUR_COUNT, findBestSpell } from '@/domain/verdict/card-outlook';
import { useFormatter } from '@/hooks/use-formatter';
import { useQuarterHour } from '@/hooks/use-now';
import { isSpotLoading } from '@/queries/planner-rows';
import type { SpotState } from '@/queries/spot-state';
import { useSpotActivities } from '@/stores/activities';

/** Returns the hours that a card judges, and each activity's best verdict in them, with its text. */
export function useCardVerdicts(state: SpotState) {
  const { t } = useTranslation();
  const { formatActivityName, formatShortTime } = useFormatter();
  const { spot, conditions, forecast } = state;
  const activities = useSpotActivities(spot);
  const now = useQuarterHour();
  const hours = forecast ? getUpcomingHours(forecast, now, CARD_HOUR_COUNT) : [];

  const verdicts = activities.flatMap((activity) => {
    const spell = findBestSpell(hours, activity, conditions);
    if (!spell) return [];
    const { hour, level, start, end } = spell;
    const isPending = level === 'noData' && isSpotLoading(state);
    const endKey = end === null ? 'verdict.chip' : 'spots.chip.until';
    const startKey = end === null ? 'spots.chip.from' : 'spots.chip.between';
    const text = t(isPending ? 'spots.chip.pending' : start === null ? endKey : startKey, {
      activity: formatActivityName(activity),
      level: t(`levels.${level}`),
      start: start === null ? '' : formatShortTime(start, forecast?.timeZone),
      end: end === null ? '' : formatShortTime(end, forecast?.timeZone),
    });
    return { activity, hour, level, isPending, text };
  });
  return { hours, verdicts };
}
