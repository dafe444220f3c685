import {
  lacksForecast,
  type ActivityFacts,
  type DayFacts,
  type SpotFacts,
} from '@/domain/planner/day-facts';
import { DAY_MS } from '@/domain/time';

import { mergeSentences, type SpeechFormatter } from './speech-formatter';

const MAX_OTHER_SPOT_NAME_COUNT = 3;

function describeHeadline(
  { day, bestWindow, nextWindow, spots }: DayFacts,
  speechFormatter: SpeechFormatter,
): string[] {
  const { t, formatSpot, formatActivities, formatSpan } = speechFormatter;
  const dayName = t(`summary.days.${day}`);
  const sentences: string[] = day === 'tomorrow' ? [t('summary.todayOver')] : [];
  if (!bestWindow) {
    const isIncomplete = spots.some(
      (spotFacts) =>
        lacksForecast(spotFacts) || spotFacts.activities.some((facts) => facts.hasMissingData),
    );
    sentences.push(
      t(isIncomplete ? 'summary.noKnownWindow' : 'summary.noWindow', { day: dayName }),
    );
  }

  const spotWindow = bestWindow ?? nextWindow;
  if (!spotWindow) return sentences;
  const { spot, activity, window, timeZone, dayIndex } = spotWindow;
  const values = {
    spot: formatSpot(spot),
    activity: formatActivities([activity]),
    span: formatSpan(window, timeZone),
  };
  if (bestWindow) {
    return [
      ...sentences,
      t('summary.best', {
        ...values,
        day: dayName,
        wind: speechFormatter.formatWind(window.hours),
      }),
    ];
  }
  const datePattern =
    window.start - speechFormatter.now < 6 * DAY_MS ? 'weekday' : 'weekdayDayMonth';
  const date = speechFormatter.formatDate(window.start, datePattern, timeZone);
  const dayKey = (['today', 'tomorrow'] as const)[dayIndex] ?? 'later';
  return [
    ...sentences,
    t('summary.next', { ...values, day: t(`summary.days.${dayKey}`, { date }) }),
  ];
}

function describeVerdict(
  { level, window, bestTime, limitingFactor }: ActivityFacts,
  activities: string,
  timeZone: string | undefined,
  { t, formatSpan, formatTime }: SpeechFormatter,
): string {
  if (window)
    return t('summary.verdicts.window', { activities, span: formatSpan(window, timeZone) });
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
  if (isBestSpot) return verdicts;
  const wind = speechFormatter.formatWind(activities.flatMap(({ hours }) => hours));
  return [t(wind ? 'summary.spot' : 'summary.spotWithoutWind', { spot: name, wind }), ...verdicts];
}

function describeOtherWindows(
  { spots }: DayFacts,
  { t, formatSpot, formatList }: SpeechFormatter,
): string[] {
  const otherSpots = spots.filter(
    ({ isFeatured, activities }) => !isFeatured && activities.some(({ window }) => window),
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
