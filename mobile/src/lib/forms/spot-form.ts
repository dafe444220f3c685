import type { TFunction } from 'i18next';
import * as z from 'zod';

import type { Activity } from '@/domain/activity';
import { DEFAULT_LEVEL, LEVELS } from '@/domain/levels';
import {
  anchoredSettingsSchema,
  DEFAULT_POSITION_SETTINGS,
  positionSettingsSchema,
} from '@/domain/position-settings';
import { MAX_SPOT_NAME_LENGTH, spotSchema, type Spot } from '@/domain/spot';
import { findSportActivity } from '@/domain/spot-defaults';
import { DEFAULT_SPOT_RULES, MAX_SPOT_NOTE_LENGTH } from '@/domain/spot-rules';
import { createTextFieldSchema } from '@/domain/text';

import type { Formatter } from '../formatter';
import type { SharedSession } from '../share-link';
import type { TrackStart } from '../track-start-params';
import { acceptCoordinatePair, createPositionSchema, formatPositionText } from './position-form';

const portableRulesSchema = spotSchema.pick({
  tideRule: true,
  windSectors: true,
  swellSectors: true,
  note: true,
  isPaused: true,
});

export function createSpotFormSchema(t: TFunction) {
  const schema = createPositionSchema(t).extend({
    name: createTextFieldSchema(
      MAX_SPOT_NAME_LENGTH,
      t('spotForm.name.tooLong', { limit: MAX_SPOT_NAME_LENGTH }),
    ).min(1, t('spotForm.name.empty')),
    activityIds: spotSchema.shape.activityIds.min(1, t('spotForm.activities.empty')),
    level: z.enum(LEVELS),
    anchoredSettings: anchoredSettingsSchema,
    ...portableRulesSchema.shape,
    note: createTextFieldSchema(
      MAX_SPOT_NOTE_LENGTH,
      t('spotForm.note.tooLong', { limit: MAX_SPOT_NOTE_LENGTH }),
    ),
  });
  return acceptCoordinatePair(schema);
}

export type SpotFormValues = z.input<ReturnType<typeof createSpotFormSchema>>;

/** Returns the values that edit `spot`, or those of a new spot with `defaultActivityIds`. */
export function getSpotFormValues(
  formatter: Formatter,
  spot: Spot | undefined,
  defaultActivityIds: string[],
): SpotFormValues {
  return {
    ...formatPositionText(formatter, spot),
    name: spot?.name ?? '',
    activityIds: spot?.activityIds ?? defaultActivityIds,
    level: DEFAULT_LEVEL,
    anchoredSettings: {
      anchor: spot ? { lat: spot.lat, lon: spot.lon } : null,
      settings: positionSettingsSchema.parse(spot ?? DEFAULT_POSITION_SETTINGS),
    },
    ...portableRulesSchema.parse(spot ?? DEFAULT_SPOT_RULES),
  };
}

/** Returns the values that a friend's link fills. Without an activity of its sport, none is set. */
export function getSharedFormValues(
  formatter: Formatter,
  session: SharedSession,
  activities: Activity[],
): Partial<SpotFormValues> {
  const activity = findSportActivity(activities, session.sport);
  return {
    ...formatPositionText(formatter, session),
    name: session.name,
    activityIds: activity ? [activity.id] : [],
  };
}

/** Returns the values that a track fills. Without an activity of its sport, the default stays. */
export function getTrackFormValues(
  formatter: Formatter,
  { start, sport }: TrackStart,
  activities: Activity[],
): Partial<SpotFormValues> {
  const activity = sport && findSportActivity(activities, sport);
  return {
    ...formatPositionText(formatter, start),
    ...(activity && { activityIds: [activity.id] }),
  };
}
