import type { Activity } from './activity';
import type { Business } from './business';
import type { Checklist } from './checklist';
import type { GearItem } from './gear';
import type { FeedSource } from './news/feed-source';
import type { Reporter } from './reports/reporter';
import type { Session } from './sessions/session';
import type { Settings } from './settings';
import type { Spot } from './spot';

export const MAX_EXPORT_MEGABYTES = 20;
export const MAX_EXPORT_BYTES = MAX_EXPORT_MEGABYTES * 1024 * 1024;

/** Everything that an export holds. */
export interface PersonalData {
  spots: Spot[];
  activities: Activity[];
  gear: GearItem[];
  sessions: Session[];
  checklists: Checklist[];
  businesses: Business[];
  feedSources: FeedSource[];
  settings: Settings;
  reporter: Omit<Reporter, 'deviceTag'>;
}

/** The collections that are lists of records with ids, in display order. */
export const RECORD_COLLECTION_NAMES = [
  'spots',
  'activities',
  'gear',
  'sessions',
  'checklists',
  'businesses',
  'feedSources',
] as const satisfies (keyof PersonalData)[];

export function hasDuplicateIds(records: readonly { id: string }[]): boolean {
  return new Set(records.map(({ id }) => id)).size !== records.length;
}
