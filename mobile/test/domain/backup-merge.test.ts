import { createStartingActivity, SPORTS, type Activity } from '@/domain/activity';
import { findOverfullCollection, mergeBackup } from '@/domain/backup-merge';
import { getLevelLimits } from '@/domain/levels';
import type { PersonalData } from '@/domain/personal-data';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { MAX_SPOT_COUNT, sortSpots } from '@/domain/spot';

import { buildFeedSource, buildSpot } from '../helpers/builders';
import { buildPersonalData } from '../helpers/personal-data-builders';
import { buildSession, buildTrack } from '../helpers/session-builders';

const KITESURF = createStartingActivity('kitesurf');
const FRESH_INSTALL: PersonalData = {
  spots: [],
  activities: SPORTS.map(createStartingActivity),
  gear: [],
  sessions: [],
  checklists: [],
  businesses: [],
  feedSources: [],
  settings: DEFAULT_SETTINGS,
  reporter: { hiddenReports: [], ownReports: [] },
};

const mergeData = (stored: Partial<PersonalData>, importedData: Partial<PersonalData>) =>
  mergeBackup(buildPersonalData(stored), buildPersonalData(importedData), DEFAULT_SETTINGS);

test('the stored record and settings win', () => {
  const importedData = { spots: [buildSpot({ name: 'Old name' })], settings: DEFAULT_SETTINGS };
  expect(mergeData({}, importedData)).toEqual(buildPersonalData());
});

test('a track that was imported on two phones makes one session', () => {
  const { sessions } = mergeData(
    { sessions: [buildSession({ id: 'a', track: buildTrack() }), buildSession({ id: 'b' })] },
    {
      sessions: [
        buildSession({ id: 'same-track', track: buildTrack() }),
        buildSession({ id: 'other-track', track: buildTrack({ startTime: 1 }) }),
        buildSession({ id: 'no-track' }),
      ],
    },
  );
  expect(sessions.map(({ id }) => id)).toEqual(['a', 'b', 'other-track', 'no-track']);
});

test('new spots follow the stored ones, in their own order', () => {
  const { spots } = mergeData(
    { spots: [buildSpot({ id: 'a', order: 5 })] },
    { spots: [buildSpot({ id: 'c', order: 1 }), buildSpot({ id: 'b', order: 0 })] },
  );
  expect(sortSpots(spots).map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});

test('a feed source with a stored URL is skipped', () => {
  const { feedSources } = mergeData({}, { feedSources: [buildFeedSource({ id: 'other' })] });
  expect(feedSources).toEqual([buildFeedSource()]);
});

test('a fresh install becomes the backup', () => {
  const backup = buildPersonalData({ activities: [{ ...KITESURF, windMaxKt: 30 }] });
  expect(mergeBackup(FRESH_INSTALL, backup, DEFAULT_SETTINGS)).toEqual(backup);
});

test('a fresh install keeps an edited setting', () => {
  const stored = { ...FRESH_INSTALL, settings: { ...DEFAULT_SETTINGS, language: 'fr' as const } };
  const { settings } = mergeBackup(stored, buildPersonalData(), DEFAULT_SETTINGS);
  expect(settings).toMatchObject({ language: 'fr', units: 'kmh' });
});

test.each<[string, Partial<Activity>, number, number]>([
  ['a starting activity is tightened', {}, 18, 18],
  ['a level preset is tightened', getLevelLimits('kitesurf', 'advanced'), 18, 18],
  ['a starting activity is not loosened', {}, 30, 25],
  ['an edited activity is kept', { windMaxKt: 22 }, 18, 22],
])('on a phone with records, %s', (_title, storedLimits, windMaxKt, expectedKt) => {
  const { activities } = mergeData(
    { activities: [{ ...KITESURF, ...storedLimits }] },
    { activities: [{ ...KITESURF, windMaxKt }] },
  );
  expect(activities).toMatchObject([{ windMaxKt: expectedKt }]);
});

test('a preset is not replaced by an activity that tightens no limit', () => {
  const importedData = { activities: [{ ...KITESURF, windMinKt: 3 }] };
  expect(mergeData({ activities: [KITESURF] }, importedData).activities).toEqual([KITESURF]);
});

test.each([
  [MAX_SPOT_COUNT - 1, undefined],
  [MAX_SPOT_COUNT, 'spots'],
])('adding %i spots to one gives the overfull collection %s', (length, expectedName) => {
  const spots = Array.from({ length }, (_, index) => buildSpot({ id: `imported-${index}` }));
  expect(findOverfullCollection(mergeData({}, { spots }))).toBe(expectedName);
});
