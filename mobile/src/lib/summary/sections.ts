import { lacksForecast, type DayFacts } from '@/domain/planner/day-facts';

import { describeSpot } from './conditions';
import { describeHeadline } from './headline';
import { describeOtherSpots } from './other-spots';
import { describeSpotStops, listColdWaterWarnings, listOtherSpotWarnings } from './safety';
import type { SpeechFormatter } from './speech-formatter';

export type SectionKind = 'overview' | 'favourite' | 'spot' | 'otherSpots';

/** The unit that a model can move. It names its spots and its day, so it is true in any order. */
export interface Section {
  kind: SectionKind;
  sentences: string[];
  warnings: string[];
}

/** Lists the overview with the best spot, each other featured spot, then the remaining spots. */
export function listSections(facts: DayFacts, speechFormatter: SpeechFormatter): Section[] {
  if (facts.spots.every(lacksForecast)) {
    const sentences = [speechFormatter.t('summary.noForecastAtAll')];
    return [{ kind: 'overview', sentences, warnings: [] }];
  }
  const bestSpot = facts.spots.find(({ spot }) => spot.id === facts.bestWindow?.spot.id);
  const otherSpots = facts.spots.filter(({ isFeatured }) => !isFeatured);
  const sections: Section[] = [
    {
      kind: 'overview',
      sentences: [
        ...describeHeadline(facts, speechFormatter),
        ...(bestSpot ? describeSpot(bestSpot, facts, speechFormatter) : []),
      ],
      warnings: [
        ...(bestSpot ? describeSpotStops(bestSpot, speechFormatter) : []),
        ...listColdWaterWarnings(facts, speechFormatter),
      ],
    },
    ...facts.spots
      .filter((spotFacts) => spotFacts.isFeatured && spotFacts !== bestSpot)
      .map((spotFacts): Section => ({
        kind: spotFacts.spot.favourite ? 'favourite' : 'spot',
        sentences: describeSpot(spotFacts, facts, speechFormatter),
        warnings: describeSpotStops(spotFacts, speechFormatter),
      })),
    {
      kind: 'otherSpots',
      sentences: describeOtherSpots(otherSpots, speechFormatter),
      warnings: listOtherSpotWarnings(otherSpots, speechFormatter),
    },
  ];
  return sections.filter(({ sentences, warnings }) => sentences.length + warnings.length > 0);
}
