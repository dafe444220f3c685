import { SUMMARY_DAYS, type SpotFacts } from '@/domain/planner/day-facts';

import type { SpeechFormatter } from './speech-formatter';

const MAX_NAMED_SPOT_COUNT = 3;

function truncateItems(items: string[], { t }: SpeechFormatter): string[] {
  const count = items.length - MAX_NAMED_SPOT_COUNT;
  return count > 0
    ? [...items.slice(0, MAX_NAMED_SPOT_COUNT), t('summary.moreSpots', { count })]
    : items;
}

function hasFreeWindow({ activities }: SpotFacts): boolean {
  return activities.some((facts) => facts.hasFreeWindow);
}

/** Formats the spot's first Go within the free hours, if it has no window in them. */
function describeBriefGo(
  spotFacts: SpotFacts,
  { t, formatActivities, formatTime }: SpeechFormatter,
): string[] {
  const facts = spotFacts.activities.find(({ freeGoTime }) => freeGoTime !== undefined);
  if (facts?.freeGoTime === undefined || hasFreeWindow(spotFacts)) return [];
  return [
    t('summary.briefGoItem', {
      activity: formatActivities([facts.activity]),
      spot: spotFacts.spot.name,
      time: formatTime(facts.freeGoTime, spotFacts.timeZone),
    }),
  ];
}

/** Names the members of `spots` that have a window or a shorter Go within the free hours. */
export function describeOtherSpots(spots: SpotFacts[], speechFormatter: SpeechFormatter): string[] {
  const { t, formatList, formatLocations, formatDaySuffix } = speechFormatter;
  return SUMMARY_DAYS.flatMap((day) => {
    const daySpots = spots.filter((facts) => facts.day === day);
    const daySuffix = formatDaySuffix(day);
    const windowNames = daySpots.filter(hasFreeWindow).map(({ spot }) => spot.name);
    const briefItems = daySpots.flatMap((facts) => describeBriefGo(facts, speechFormatter));
    const locations = formatLocations(truncateItems(windowNames, speechFormatter));
    const items = formatList(truncateItems(briefItems, speechFormatter));
    return [
      ...(locations ? [t('summary.otherWindows', { daySuffix, spots: locations })] : []),
      ...(items ? [t('summary.briefGo', { daySuffix, items })] : []),
    ];
  });
}
