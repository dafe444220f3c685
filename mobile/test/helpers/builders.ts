import { createStartingActivity, type Activity } from '@/domain/activity';
import type { Business } from '@/domain/business';
import type { Checklist } from '@/domain/checklist';
import type { ForecastHour } from '@/domain/forecast/forecast';
import type { GearItem } from '@/domain/gear';
import type { FeedSource } from '@/domain/news/feed-source';
import { getStraightExposure } from '@/domain/shore/shore';
import type { Spot } from '@/domain/spot';
import { DEFAULT_SPOT_RULES } from '@/domain/spot-rules';
import { type SpotConditions } from '@/domain/verdict/spot-conditions';

import { createHourConditions } from '../fakes/constant-forecast-provider';

/** The default clock of screen and browser tests: a Tuesday, 12:00 in Europe/Paris. */
export const TEST_NOW = Date.parse('2026-06-16T10:00:00Z');

/** Builds a west-facing kitesurf beach. Pass a distinct `id` for each spot of a list. */
export function buildSpot(overrides: Partial<Spot> = {}): Spot {
  return {
    id: 'spot-1',
    name: 'Penthièvre',
    lat: 47.5561,
    lon: -3.1372,
    orientationDeg: 270,
    isFlatWater: false,
    ...DEFAULT_SPOT_RULES,
    activityIds: ['kitesurf'],
    favourite: false,
    order: 0,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Builds the starting activity of `overrides.sport`, kitesurf by default. */
export function buildActivity(overrides: Partial<Activity> = {}): Activity {
  return { ...createStartingActivity(overrides.sport ?? 'kitesurf'), ...overrides };
}

/** Builds the conditions of the default spot. */
export function buildConditions(overrides: Partial<SpotConditions> = {}): SpotConditions {
  return {
    exposure: getStraightExposure(270),
    shoreUncertainty: null,
    isOffshoreSafe: false,
    windSectors: null,
    swellSectors: null,
    tideRule: null,
    tide: null,
    liveWind: null,
    ...overrides,
  };
}

/** Builds an hour that is Go for the default activity and spot. Gusts default to the wind + 5 kt. */
export function buildHour(overrides: Partial<ForecastHour> = {}): ForecastHour {
  const { hasThunder, ...conditions } = createHourConditions(overrides);
  return { time: TEST_NOW, model: 'mixed', isThunderNear: hasThunder, ...conditions };
}

/** Builds a checklist with one unticked item for each of `itemTexts`. */
export function buildChecklist(
  overrides: Partial<Checklist> = {},
  itemTexts = ['Kite', 'Harness', 'Pump'],
): Checklist {
  return {
    id: 'checklist-1',
    name: 'Kite day',
    items: itemTexts.map((text, order) => ({ id: `item-${order}`, text, done: false, order })),
    ...overrides,
  };
}

/** Builds a school 0.3 km from the default spot. Pass a distinct `id` for each one of a list. */
export function buildBusiness(overrides: Partial<Business> = {}): Business {
  return {
    id: 'business-1',
    name: 'Example Kite School',
    category: 'schools',
    lat: 47.5588,
    lon: -3.1372,
    note: '',
    ...overrides,
  };
}

export function buildGearItem(overrides: Partial<GearItem> = {}): GearItem {
  return {
    id: 'gear-1',
    activityId: 'kitesurf',
    name: '9 m² kite',
    windMinKt: 18,
    windMaxKt: 25,
    ...overrides,
  };
}

export function buildFeedSource(overrides: Partial<FeedSource> = {}): FeedSource {
  return { id: 'source-1', title: 'Kite Journal', url: 'https://kite.example/feed', ...overrides };
}
