import { createStartingActivity } from '@/domain/activity';
import type { PersonalData } from '@/domain/personal-data';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import {
  buildBusiness,
  buildChecklist,
  buildFeedSource,
  buildGearItem,
  buildSpot,
  TEST_NOW,
} from './builders';
import { buildSession } from './session-builders';

/** Builds data in which no collection has its first-run value. */
export function buildPersonalData(overrides: Partial<PersonalData> = {}): PersonalData {
  const createdAt = new Date(TEST_NOW).toISOString();
  return {
    spots: [buildSpot()],
    activities: [{ ...createStartingActivity('kitesurf'), windMinKt: 17 }],
    gear: [buildGearItem()],
    sessions: [buildSession({ gearNotes: '9 m', notes: 'Glassy, "perfect"\nà refaire 🪁' })],
    checklists: [buildChecklist()],
    businesses: [buildBusiness()],
    feedSources: [buildFeedSource()],
    settings: { ...DEFAULT_SETTINGS, units: 'kmh', tutorialDone: true, disclaimerAccepted: true },
    reporter: {
      hiddenReports: [{ id: 'report-1', createdAt }],
      ownReports: [{ id: 'report-2', createdAt, spotKey: '47.556_-3.137', postedAt: TEST_NOW }],
    },
    ...overrides,
  };
}
