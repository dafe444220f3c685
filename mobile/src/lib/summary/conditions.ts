import { isLedBySwell } from '@/domain/activity';
import {
  lacksForecast,
  type ActivityFacts,
  type DayFacts,
  type SpotFacts,
} from '@/domain/planner/day-facts';

import { describeHeadline } from './headline';
import { mergeSentences, type SpeechFormatter } from './speech-formatter';
import { describeMeasures, describeTide } from './window-details';

const MAX_OTHER_SPOT_NAME_COUNT = 3;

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

function describeSpot(
  { spot, timeZone, activities }: SpotFacts,
  { bestWindow }: DayFacts,
  speechFormatter: SpeechFormatter,
): string[] {
  const { t } = speechFormatter;
  const name = speechFormatter.formatSpot(spot);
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
    t(conditions ? 'summary.spot' : 'summary.spotWithoutWind', { spot: name, conditions }),
    ...verdicts,
    ...(spotWindow ? describeTide(spotWindow, speechFormatter) : []),
  ];
}

function describeOtherWindows(
  { spots }: DayFacts,
  { t, formatSpot, formatList }: SpeechFormatter,
): string[] {
  const otherSpots = spots.filter(
    ({ isFeatured, activities }) =>
      !isFeatured && activities.some(({ hasFreeWindow }) => hasFreeWindow),
  );
  if (otherSpots.length === 0) return [];
  const names = otherSpots.slice(0, MAX_OTHER_SPOT_NAME_COUNT).map(({ spot }) => formatSpot(spot));
  const count = otherSpots.length - names.length;
  if (count > 0) names.push(t('summary.moreSpots', { count }));
  return [t('summary.otherWindows', { spots: formatList(names) })];
}

/** Formats the best window and each featured spot, one paragraph each, with placeholders for names. */
export function describeConditions(facts: DayFacts, speechFormatter: SpeechFormatter): string {
  if (facts.spots.every(lacksForecast)) {
    return speechFormatter.t('summary.noForecastAtAll');
  }
  const featuredSpots = facts.spots.filter(({ isFeatured }) => isFeatured);
  const bestSpot = featuredSpots.find(({ spot }) => spot.id === facts.bestWindow?.spot.id);
  const paragraphs = [
    [
      ...describeHeadline(facts, speechFormatter),
      ...(bestSpot ? describeSpot(bestSpot, facts, speechFormatter) : []),
    ],
    ...featuredSpots
      .filter((spotFacts) => spotFacts !== bestSpot)
      .map((spotFacts) => describeSpot(spotFacts, facts, speechFormatter)),
    describeOtherWindows(facts, speechFormatter),
  ];
  return paragraphs
    .map((sentences) => sentences.join(' '))
    .filter(Boolean)
    .join('\n');
}
