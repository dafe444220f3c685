import { createStartingActivity, MAX_ACTIVITY_COUNT, type Activity } from './activity';
import { MAX_BUSINESS_COUNT } from './business';
import { MAX_CHECKLIST_COUNT } from './checklist';
import { MAX_GEAR_COUNT } from './gear';
import { DEFAULT_LEVEL, getLevelLimits, LEVELS, type Level } from './levels';
import { findSourceByUrl, MAX_FEED_SOURCE_COUNT } from './news/feed-source';
import { RECORD_COLLECTION_NAMES, type PersonalData } from './personal-data';
import { hasLogCapacity } from './sessions/log-capacity';
import type { Session } from './sessions/session';
import type { Settings } from './settings';
import { getNextOrder, MAX_SPOT_COUNT, sortSpots } from './spot';

const MAX_COUNTS = {
  spots: MAX_SPOT_COUNT,
  activities: MAX_ACTIVITY_COUNT,
  gear: MAX_GEAR_COUNT,
  checklists: MAX_CHECKLIST_COUNT,
  businesses: MAX_BUSINESS_COUNT,
  feedSources: MAX_FEED_SOURCE_COUNT,
};

const SAFETY_FIELDS = ['windMaxKt', 'onshoreWindMaxKt', 'swellMaxM', 'gustMarginKt'] as const;

/** Returns the members of `imported` whose id is not in `stored`. */
export function listNewRecords<Item extends { id: string }>(stored: Item[], imported: Item[]) {
  const storedIds = new Set(stored.map(({ id }) => id));
  return imported.filter(({ id }) => !storedIds.has(id));
}

function mergeRecords<Item extends { id: string }>(stored: Item[], imported: Item[]): Item[] {
  return [...stored, ...listNewRecords(stored, imported)];
}

/** A file that was imported on two phones has two session ids, but one `track.startTime`. */
function mergeSessions(stored: Session[], imported: Session[]): Session[] {
  const trackStartTimes = new Set(stored.map(({ track }) => track?.startTime));
  return mergeRecords(
    stored,
    imported.filter(({ track }) => !track || !trackStartTimes.has(track.startTime)),
  );
}

/** Returns the entries of `value` that differ from those of `reference`. */
function listChangedEntries<Value extends object>(value: Value, reference: Value) {
  return Object.entries(value).filter(
    ([key, field]) => JSON.stringify(field) !== JSON.stringify(reference[key as keyof Value]),
  );
}

function isPreset(activity: Activity, level: Level): boolean {
  const { sport } = activity;
  const preset = { ...createStartingActivity(sport), ...getLevelLimits(sport, level) };
  return listChangedEntries(activity, preset).length === 0;
}

function isLooser(activity: Activity, reference: Activity): boolean {
  return (
    (reference.avoidsOffshore && !activity.avoidsOffshore) ||
    (reference.daylightOnly && !activity.daylightOnly) ||
    SAFETY_FIELDS.some((field) => (activity[field] ?? Infinity) > (reference[field] ?? Infinity))
  );
}

/** A preset holds no limit that the rider typed, so an imported activity can tighten it. */
function mergeActivities(stored: Activity[], imported: Activity[]): Activity[] {
  return mergeRecords(stored, imported).map((activity) => {
    const candidate = imported.find(({ id }) => id === activity.id);
    const isUnedited = LEVELS.some((level) => isPreset(activity, level));
    if (!candidate || !isUnedited || isLooser(candidate, activity)) return activity;
    const isStricter = isLooser(activity, candidate) || candidate.windMinKt > activity.windMinKt;
    return isStricter ? candidate : activity;
  });
}

/**
 * Adds the records of `imported` to `stored`, skipping equal ids. If `stored` has no record
 * but activities, its starting activities and the settings equal to `startingSettings` are replaced.
 */
export function mergeBackup(
  stored: PersonalData,
  imported: PersonalData,
  startingSettings: Settings,
): PersonalData {
  const isFreshInstall = RECORD_COLLECTION_NAMES.every(
    (name) => name === 'activities' || stored[name].length === 0,
  );
  const keptActivities = stored.activities.filter(
    (activity) => !isFreshInstall || !isPreset(activity, DEFAULT_LEVEL),
  );
  const newSpots = listNewRecords(stored.spots, imported.spots);
  const sortedNewSpots = sortSpots(newSpots);
  const firstOrder = getNextOrder(stored.spots);
  const newSources = imported.feedSources.filter(
    ({ url }) => !findSourceByUrl(stored.feedSources, url),
  );
  const editedSettings = Object.fromEntries(listChangedEntries(stored.settings, startingSettings));
  return {
    spots: [
      ...stored.spots,
      ...newSpots.map((spot) => ({ ...spot, order: firstOrder + sortedNewSpots.indexOf(spot) })),
    ],
    activities: mergeActivities(keptActivities, imported.activities),
    gear: mergeRecords(stored.gear, imported.gear),
    sessions: mergeSessions(stored.sessions, imported.sessions),
    checklists: mergeRecords(stored.checklists, imported.checklists),
    businesses: mergeRecords(stored.businesses, imported.businesses),
    feedSources: mergeRecords(stored.feedSources, newSources),
    settings: isFreshInstall ? { ...imported.settings, ...editedSettings } : stored.settings,
    reporter: {
      hiddenReports: mergeRecords(stored.reporter.hiddenReports, imported.reporter.hiddenReports),
      ownReports: mergeRecords(stored.reporter.ownReports, imported.reporter.ownReports),
    },
  };
}

/** Returns the first collection of `data` that exceeds its limit. */
export function findOverfullCollection(data: PersonalData) {
  const [firstSession, ...otherSessions] = data.sessions;
  return RECORD_COLLECTION_NAMES.find((name) =>
    name === 'sessions'
      ? firstSession && !hasLogCapacity(otherSessions, firstSession)
      : data[name].length > MAX_COUNTS[name],
  );
}
