import { MAX_SPOT_COUNT } from '@/domain/spot';
import { DEFAULT_SPOT_RULES } from '@/domain/spot-rules';
import {
  businessCollection,
  checklistCollection,
  feedSourceCollection,
  gearCollection,
  spotCollection,
} from '@/stores/collections';
import { updateSettings } from '@/stores/settings';
import { addSpot, updateSpot } from '@/stores/spots';

import { SAMPLE_BUSINESSES } from './sample-businesses';
import { SAMPLE_CHECKLISTS } from './sample-checklists';
import { SAMPLE_SOURCES } from './sample-feeds';
import { SAMPLE_GEAR } from './sample-gear';
import { SAMPLE_SPOTS } from './sample-spots';

/** Adds the sample spots that are missing, up to the spot limit, and skips the first run. */
export function loadSampleData(): void {
  const storedNames = spotCollection.getValue().map((spot) => spot.name);
  const missingSpots = SAMPLE_SPOTS.filter((spot) => !storedNames.includes(spot.name));
  for (const { favourite, ...details } of missingSpots.slice(
    0,
    MAX_SPOT_COUNT - storedNames.length,
  )) {
    updateSpot(addSpot({ ...DEFAULT_SPOT_RULES, ...details }).id, { favourite });
  }
  void gearCollection.update((stored) => (stored.length > 0 ? stored : SAMPLE_GEAR));
  void checklistCollection.update((stored) => (stored.length > 0 ? stored : SAMPLE_CHECKLISTS));
  void businessCollection.update((stored) => (stored.length > 0 ? stored : SAMPLE_BUSINESSES));
  void feedSourceCollection.update((stored) => (stored.length > 0 ? stored : SAMPLE_SOURCES));
  updateSettings({ tutorialDone: true, disclaimerAccepted: true });
}
