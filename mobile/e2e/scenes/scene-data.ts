import { createStartingActivity, SPORTS } from '@/domain/activity';

import { SAMPLE_BUSINESSES } from '../../dev/sample-data/sample-businesses';
import { SAMPLE_CHECKLISTS } from '../../dev/sample-data/sample-checklists';
import { SAMPLE_SOURCES } from '../../dev/sample-data/sample-feeds';
import { SAMPLE_GEAR } from '../../dev/sample-data/sample-gear';
import { buildSampleSessions } from '../../dev/sample-data/sample-sessions';
import { SAMPLE_SPOTS } from '../../dev/sample-data/sample-spots';
import { buildSpot } from '../../test/helpers/builders';
import type { OpenAppOptions } from '../support/app-state';

const LONG_SPOT_NAME = 'Saint-Pierre-Quiberon, plage du Fozo sud';
const LONG_ACTIVITY_NAME = 'Planche à voile freeride';
const LONG_GEAR_NAME = 'Aile à caissons 12 m² de Julie';
const LONG_CHECKLIST_NAME = 'Week-end de kitesurf en baie de Quiberon';
const LONG_BUSINESS_NAME = 'École française de voile et de char à voile de la presqu’île';
const LONG_SOURCE_TITLE = 'Le journal des sports de glisse et de la météo marine';

/** Returns the dev entry's sample data. `hasLongNames` renames one record of each collection. */
export async function buildSceneData(now: number, hasLongNames: boolean): Promise<OpenAppOptions> {
  function applyLongName<Item>(items: Item[], longName: Partial<Item>, index = 0): Item[] {
    if (!hasLongNames) return items;
    return items.map((item, itemIndex) => (itemIndex === index ? { ...item, ...longName } : item));
  }
  const spots = SAMPLE_SPOTS.map((spot, order) =>
    buildSpot({ ...spot, id: `spot-${order}`, order }),
  );
  const activities = SPORTS.map(createStartingActivity);

  return {
    spots: applyLongName(spots, { name: LONG_SPOT_NAME }),
    activities: applyLongName(activities, { name: LONG_ACTIVITY_NAME }, SPORTS.indexOf('windsurf')),
    gear: applyLongName(SAMPLE_GEAR, { name: LONG_GEAR_NAME }),
    sessions: await buildSampleSessions(spots, activities, now),
    checklists: applyLongName(SAMPLE_CHECKLISTS, { name: LONG_CHECKLIST_NAME }),
    businesses: applyLongName(SAMPLE_BUSINESSES, { name: LONG_BUSINESS_NAME }),
    storage: {
      'data:feedSources': {
        version: 1,
        data: applyLongName(SAMPLE_SOURCES, { title: LONG_SOURCE_TITLE }),
      },
    },
  };
}
