import { createStartingActivity, type Activity, type Sport } from './activity';

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];
export const DEFAULT_LEVEL: Level = 'intermediate';

const BEGINNER_GUST_MARGIN_KT = 6;

/** The fields that a level sets. It leaves every other field of an activity unchanged. */
export const LEVEL_FIELDS = [
  'windMinKt',
  'windMaxKt',
  'swellMinM',
  'swellMaxM',
  'swellPeriodMinS',
  'gustMarginKt',
] as const;
export type LevelLimits = Pick<Activity, (typeof LEVEL_FIELDS)[number]>;

const PADDLE_OVERRIDES = {
  beginner: { windMaxKt: 6, swellMaxM: 0.3 },
  advanced: { windMaxKt: 15, swellMaxM: 1 },
};

/**
 * Differences from the starting activity, which is the intermediate preset. These are
 * model-labelled starting values, not safety limits.
 */
const LEVEL_OVERRIDES: Record<Sport, Partial<Record<Level, Partial<LevelLimits>>> | null> = {
  kitesurf: {
    beginner: { windMinKt: 14, windMaxKt: 20, swellMaxM: 0.8 },
    advanced: { windMinKt: 12, windMaxKt: 32, swellMaxM: 3.5 },
  },
  windsurf: {
    beginner: { windMinKt: 6, windMaxKt: 14, swellMaxM: 0.5 },
    advanced: { windMinKt: 14, windMaxKt: 35, swellMaxM: 3.5 },
  },
  wingfoil: {
    beginner: { windMinKt: 13, windMaxKt: 20, swellMaxM: 0.5 },
    advanced: { windMinKt: 10, windMaxKt: 32, swellMaxM: 2.5 },
  },
  surf: {
    beginner: { swellMinM: 0.4, swellMaxM: 1 },
    advanced: { swellMinM: 1, swellMaxM: 3.5, swellPeriodMinS: 8 },
  },
  sup: PADDLE_OVERRIDES,
  kayak: PADDLE_OVERRIDES,
  sailing: {
    beginner: { windMinKt: 4, windMaxKt: 10, swellMaxM: 0.5 },
    advanced: { windMinKt: 5, windMaxKt: 22, swellMaxM: 2 },
  },
  hiking: null,
};

export function hasLevels(sport: Sport): boolean {
  return LEVEL_OVERRIDES[sport] !== null;
}

/** Returns the preset of `sport` at `level`, or its starting limits if it has no levels. */
export function getLevelLimits(sport: Sport, level: Level): LevelLimits {
  const activity = createStartingActivity(sport);
  const isBeginner = level === 'beginner' && hasLevels(sport);
  return {
    windMinKt: activity.windMinKt,
    windMaxKt: activity.windMaxKt,
    swellMinM: activity.swellMinM,
    swellMaxM: activity.swellMaxM,
    swellPeriodMinS: activity.swellPeriodMinS,
    gustMarginKt: isBeginner ? BEGINNER_GUST_MARGIN_KT : activity.gustMarginKt,
    ...LEVEL_OVERRIDES[sport]?.[level],
  };
}

/** Returns the level whose preset equals `limits`, or null for the rider's own limits. */
export function findMatchingLevel(
  sport: Sport,
  limits: Partial<Record<keyof LevelLimits, number | null>>,
): Level | null {
  if (!hasLevels(sport)) return null;
  const matchingLevel = LEVELS.find((level) => {
    const preset = getLevelLimits(sport, level);
    return LEVEL_FIELDS.every((field) => preset[field] === (limits[field] ?? null));
  });
  return matchingLevel ?? null;
}
