import * as z from 'zod';

import { SECTORS_DEG, sectorsSchema } from './compass';
import { createTextSchema } from './text';

export const SPORTS = [
  'kitesurf',
  'windsurf',
  'wingfoil',
  'surf',
  'sup',
  'kayak',
  'sailing',
  'hiking',
] as const;
export type Sport = (typeof SPORTS)[number];

export const MAX_ACTIVITY_COUNT = 30;
export const MAX_ACTIVITY_NAME_LENGTH = 24;
export const DEFAULT_GUST_MARGIN_KT = 10;
export const DEFAULT_ONSHORE_WIND_MAX_KT = 8;

/** The largest value of each number field, typed, stored or imported. The smallest is 0. */
export const ACTIVITY_MAXIMUMS = {
  windMinKt: 70,
  windMaxKt: 70,
  onshoreWindMaxKt: 70,
  swellMinM: 15,
  swellMaxM: 15,
  swellPeriodMinS: 25,
  rainMaxMmH: 50,
  gustMarginKt: 40,
};

export const activitySchema = z
  .object({
    id: z.string().min(1),
    /** Selects the icon, and the name while `name` is null. */
    sport: z.enum(SPORTS),
    /** Null shows the sport's name in the current language. */
    name: createTextSchema(MAX_ACTIVITY_NAME_LENGTH).min(1).nullable(),
    windMinKt: z.number().min(0).max(ACTIVITY_MAXIMUMS.windMinKt),
    windMaxKt: z.number().min(0).max(ACTIVITY_MAXIMUMS.windMaxKt),
    /** Null is no limit, here and in the next three fields. Applies to onshore and cross-on wind. */
    onshoreWindMaxKt: z.number().min(0).max(ACTIVITY_MAXIMUMS.onshoreWindMaxKt).nullable(),
    swellMinM: z.number().min(0).max(ACTIVITY_MAXIMUMS.swellMinM).nullable(),
    swellMaxM: z.number().min(0).max(ACTIVITY_MAXIMUMS.swellMaxM).nullable(),
    swellPeriodMinS: z.number().min(0).max(ACTIVITY_MAXIMUMS.swellPeriodMinS).nullable(),
    rainMaxMmH: z.number().min(0).max(ACTIVITY_MAXIMUMS.rainMaxMmH),
    /** Sectors that the wind may come from. */
    dirsAllowed: sectorsSchema,
    daylightOnly: z.boolean(),
    /** Gusts above `windMaxKt` plus this margin are a safety stop. Null disables the stop. */
    gustMarginKt: z.number().min(0).max(ACTIVITY_MAXIMUMS.gustMarginKt).nullable(),
    avoidsOffshore: z.boolean(),
  })
  .refine(({ windMinKt, windMaxKt }) => windMinKt <= windMaxKt, {
    path: ['windMinKt'],
    error: 'windMinKt exceeds windMaxKt',
  })
  .refine(({ swellMinM, swellMaxM }) => (swellMinM ?? 0) <= (swellMaxM ?? Infinity), {
    path: ['swellMinM'],
    error: 'swellMinM exceeds swellMaxM',
  });
export type Activity = z.infer<typeof activitySchema>;

const DEFAULT_LIMITS = {
  kitesurf: { windMinKt: 15, windMaxKt: 25, swellMaxM: 2 },
  windsurf: { windMinKt: 14, windMaxKt: 25, swellMaxM: 2 },
  wingfoil: { windMinKt: 12, windMaxKt: 25, swellMaxM: 1.5 },
  surf: {
    windMinKt: 0,
    windMaxKt: 15,
    onshoreWindMaxKt: DEFAULT_ONSHORE_WIND_MAX_KT,
    swellMinM: 0.6,
    swellMaxM: 1.8,
    swellPeriodMinS: 6,
    rainMaxMmH: 7.5,
    avoidsOffshore: false,
  },
  sup: { windMinKt: 0, windMaxKt: 10, swellMaxM: 0.5 },
  kayak: { windMinKt: 0, windMaxKt: 10, swellMaxM: 0.5 },
  sailing: { windMinKt: 5, windMaxKt: 15, swellMaxM: 1 },
  hiking: {
    windMinKt: 0,
    windMaxKt: 22,
    swellMinM: null,
    swellMaxM: null,
    rainMaxMmH: 1,
    avoidsOffshore: false,
  },
} satisfies Record<Sport, Partial<Activity>>;

/** Returns the activity that a fresh install has for `sport`. Its id is the sport's key. */
export function createStartingActivity(sport: Sport): Activity {
  return {
    id: sport,
    sport,
    name: null,
    onshoreWindMaxKt: null,
    swellMinM: 0,
    swellPeriodMinS: null,
    rainMaxMmH: 2.5,
    dirsAllowed: [...SECTORS_DEG],
    daylightOnly: true,
    gustMarginKt: DEFAULT_GUST_MARGIN_KT,
    avoidsOffshore: true,
    ...DEFAULT_LIMITS[sport],
  };
}

export function isWaterSport({ sport }: Pick<Activity, 'sport'>): boolean {
  return sport !== 'hiking';
}

export function isWindSport({ sport }: Pick<Activity, 'sport'>): boolean {
  return sport === 'kitesurf' || sport === 'windsurf' || sport === 'wingfoil';
}

/** True when screens show the swell first, in place of the wind. */
export function isLedBySwell({ sport }: Pick<Activity, 'sport'>): boolean {
  return sport === 'surf';
}

export function needsSeaData({ swellMinM, swellMaxM, swellPeriodMinS }: Activity): boolean {
  return Boolean(swellMinM || swellMaxM !== null || swellPeriodMinS);
}

/** Returns the members of `activities` whose id is in `activityIds`, in the order of `activities`. */
export function pickActivities(activities: Activity[], activityIds: string[]): Activity[] {
  return activities.filter((activity) => activityIds.includes(activity.id));
}
