import * as z from 'zod';

import {
  activitySchema,
  createStartingActivity,
  MAX_ACTIVITY_COUNT,
  SPORTS,
} from '@/domain/activity';
import { businessSchema, MAX_BUSINESS_COUNT } from '@/domain/business';
import { checklistSchema, MAX_CHECKLIST_COUNT } from '@/domain/checklist';
import { gearItemSchema, MAX_GEAR_COUNT } from '@/domain/gear';
import { feedSourceSchema, MAX_FEED_SOURCE_COUNT } from '@/domain/news/feed-source';
import { reporterSchema } from '@/domain/reports/reporter';
import { DEFAULT_SETTINGS, settingsSchema } from '@/domain/settings';
import { MAX_SPOT_COUNT, spotSchema } from '@/domain/spot';

import {
  migrateSpotsToVersion2,
  migrateActivitiesToVersion2,
  migrateSettingsToVersion2,
  migrateSettingsToVersion3,
} from './migrations';
import { SessionStore } from './session-store';
import { Collection } from './storage/collection';

export const spotCollection = new Collection(
  'spots',
  { schema: z.array(spotSchema).max(MAX_SPOT_COUNT), migrations: [migrateSpotsToVersion2] },
  [],
);
export const activityCollection = new Collection(
  'activities',
  {
    schema: z.array(activitySchema).max(MAX_ACTIVITY_COUNT),
    migrations: [migrateActivitiesToVersion2],
  },
  SPORTS.map(createStartingActivity),
  // The starting limits can be looser than the rider's, so unreadable activities give no verdict.
  [],
);
export const gearCollection = new Collection(
  'gear',
  { schema: z.array(gearItemSchema).max(MAX_GEAR_COUNT), migrations: [] },
  [],
);
export const checklistCollection = new Collection(
  'checklists',
  { schema: z.array(checklistSchema).max(MAX_CHECKLIST_COUNT), migrations: [] },
  [],
);
export const businessCollection = new Collection(
  'businesses',
  { schema: z.array(businessSchema).max(MAX_BUSINESS_COUNT), migrations: [] },
  [],
);
export const feedSourceCollection = new Collection(
  'feedSources',
  { schema: z.array(feedSourceSchema).max(MAX_FEED_SOURCE_COUNT), migrations: [] },
  [],
);
export const settingsCollection = new Collection(
  'settings',
  { schema: settingsSchema, migrations: [migrateSettingsToVersion2, migrateSettingsToVersion3] },
  DEFAULT_SETTINGS,
);
export const reporterCollection = new Collection(
  'reporter',
  { schema: reporterSchema, migrations: [] },
  { deviceTag: null, hiddenReports: [], ownReports: [] },
);
export const sessionStore = new SessionStore();

export const COLLECTIONS = [
  spotCollection,
  activityCollection,
  gearCollection,
  checklistCollection,
  businessCollection,
  feedSourceCollection,
  settingsCollection,
  reporterCollection,
  sessionStore,
];
