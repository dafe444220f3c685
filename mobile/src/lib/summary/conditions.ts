import { isLedBySwell } from '@/domain/activity';
import { type ActivityFacts, type DayFacts, type SpotFacts } from '@/domain/planner/day-facts';

import { mergeSentences } from './merge-sentences';
import type { SpeechFormatter } from './speech-formatter';
import { describeMeasures, describeTide } from './window-details';

function describeVerdict(
  { level, spotWindow, hasFreeWindow, bestTime, limitingFactor }: ActivityFacts,
  activities: string,
  timeZone: string | undefined,
  { t, formatSpan, formatTime }: SpeechFormatter,
): string {
  if (spotWindow) {
    const span = formatSpan(spotWindow.window, timeZone);
    if (!hasFreeWindow) return t('summary.verdicts.notFree', { activities, span });
    const isUncertain = spotWindow.confidence === 'uncertain';
    return t(`summary.verdicts.${isUncertain ? 'uncertain' : 'window'}`, { activities, span });
  }
  if (level === 'noData') return t('summary.verdicts.noData', { activities });
  if (level !== 'no' && bestTime !== undefined) {
    return t(`summary.verdicts.${level}`, { activities, time: formatTime(bestTime, timeZone) });
  }
  const reason = limitingFactor
    ? t(`planner.limitingFactors.${limitingFactor}`)
    : t('summary.verdicts.dark');
  return t('summary.verdicts.no', { activities, reason: reason.toLowerCase() });
}

/** Formats the conditions and verdicts of a featured spot, without what the headline says. */
export function describeSpot(
  { spot, day, timeZone, activities }: SpotFacts,
  { bestWindow }: DayFacts,
  speechFormatter: SpeechFormatter,
): string[] {
  const { t } = speechFormatter;
  const { name } = spot;
  if (spot.activityIds.length === 0) return [t('summary.noActivities', { spots: name })];
  if (activities.length === 0) return [t('summary.noForecast', { spots: name })];

  const isBestSpot = spot.id === bestWindow?.spot.id;
  const verdicts = mergeSentences(
    activities
      .filter(({ activity }) => !isBestSpot || activity.id !== bestWindow.activity.id)
      .map((facts) => ({
        activity: facts.activity,
        formatSentence: (names) => describeVerdict(facts, names, timeZone, speechFormatter),
      })),
    speechFormatter,
  );
  const hours = activities.flatMap((facts) => facts.hours);
  const spotActivities = activities.map(({ activity }) => activity);
  if (isBestSpot) {
    const isSwellUnsaid = spotActivities.some(isLedBySwell) && !isLedBySwell(bestWindow.activity);
    const swell = isSwellUnsaid ? speechFormatter.formatSwell(hours) : undefined;
    return swell ? [t('summary.swell.alone', { swell }), ...verdicts] : verdicts;
  }
  const conditions = describeMeasures(hours, spotActivities, speechFormatter);
  const spotWindow = activities.find((facts) => facts.spotWindow)?.spotWindow;
  return [
    t(conditions ? 'summary.spot' : 'summary.spotWithoutWind', {
      spot: name,
      daySuffix: speechFormatter.formatDaySuffix(day),
      conditions,
    }),
    ...verdicts,
    ...(spotWindow ? describeTide(spotWindow, speechFormatter) : []),
  ];
}
