import {
  lacksForecast,
  SUMMARY_DAYS,
  type DayFacts,
  type SpotFacts,
} from '@/domain/planner/day-facts';
import { DAY_MS } from '@/domain/time';

import type { SpeechFormatter } from './speech-formatter';
import { describeGear, describeMeasures, describeTide } from './window-details';

function getNoWindowKey(spots: SpotFacts[]) {
  const activities = spots.flatMap((spotFacts) => spotFacts.activities);
  if (spots.some(lacksForecast) || activities.some((facts) => facts.hasMissingData)) {
    return 'noKnownWindow';
  }
  return activities.some((facts) => facts.spotWindow) ? 'noFreeWindow' : 'noWindow';
}

/** Formats the day's best window, or else the next one, with its confidence, tide and gear. */
export function describeHeadline(
  { day, bestWindow, nextWindow, windowGear, spots }: DayFacts,
  speechFormatter: SpeechFormatter,
): string[] {
  const { t, formatActivities, formatSpan } = speechFormatter;
  const dayName = t(`summary.days.${day}`);
  const daySpots = spots.filter((spotFacts) => spotFacts.day === day);
  const sentences = bestWindow ? [] : [t(`summary.${getNoWindowKey(daySpots)}`, { day: dayName })];

  const spotWindow = bestWindow ?? nextWindow;
  if (!spotWindow) return sentences;
  const { spot, activity, window, timeZone, dayIndex } = spotWindow;
  const values = {
    spot: spot.name,
    activity: formatActivities([activity]),
    span: formatSpan(window, timeZone),
  };
  const details = [
    t(`summary.confidences.${spotWindow.confidence}`),
    ...describeTide(spotWindow, speechFormatter),
    ...(windowGear ? describeGear(windowGear, speechFormatter) : []),
  ];
  if (bestWindow) {
    return [
      t('summary.best', {
        ...values,
        day: dayName,
        conditions: describeMeasures(window.hours, [activity], speechFormatter),
      }),
      ...details,
    ];
  }
  const datePattern =
    window.start - speechFormatter.now < 6 * DAY_MS ? 'weekday' : 'weekdayDayMonth';
  const date = speechFormatter.formatDate(window.start, datePattern, timeZone);
  const dayKey = SUMMARY_DAYS[dayIndex] ?? 'later';
  return [
    ...sentences,
    t('summary.next', { ...values, day: t(`summary.days.${dayKey}`, { date }) }),
    ...details,
  ];
}
