import * as z from 'zod';

import { sectorsSchema } from './compass';
import { createTextSchema } from './text';

export const MAX_SPOT_NOTE_LENGTH = 300;
export const MAX_TIDE_SPAN_MINUTES = 360;
export const MAX_TIDE_SHIFT_MINUTES = 180;

export const TIDE_STAGES = ['high', 'mid', 'low'] as const;

const spanMinutesSchema = z.int().min(0).max(MAX_TIDE_SPAN_MINUTES);

/** The span around each high, mid or low water in which a spot works. */
const tideRuleSchema = z.object({
  stage: z.enum(TIDE_STAGES),
  minutesBefore: spanMinutesSchema,
  minutesAfter: spanMinutesSchema,
});
export type TideRule = z.infer<typeof tideRuleSchema>;

/** A spot's own rules and settings: "When it works here". */
export const spotRulesSchema = z.object({
  /** Null is any tide. */
  tideRule: tideRuleSchema.nullable(),
  /** A gauge's id, 'model' for the sea-level model, or null for the nearest gauge. */
  tideSource: z.string().min(1).max(200).nullable(),
  tideShiftMinutes: z.int().min(-MAX_TIDE_SHIFT_MINUTES).max(MAX_TIDE_SHIFT_MINUTES),
  /** Sectors that the wind may come from, besides the activity's limits. Null is any. */
  windSectors: sectorsSchema.nullable(),
  /** Sectors from which swell reaches the spot. Null derives them from the shore. */
  swellSectors: sectorsSchema.nullable(),
  isOffshoreSafe: z.boolean(),
  note: createTextSchema(MAX_SPOT_NOTE_LENGTH),
  /** A paused spot keeps its card, and is left out of planning. */
  isPaused: z.boolean(),
});
export type SpotRules = z.infer<typeof spotRulesSchema>;

export const DEFAULT_SPOT_RULES: SpotRules = {
  tideRule: null,
  tideSource: null,
  tideShiftMinutes: 0,
  windSectors: null,
  swellSectors: null,
  isOffshoreSafe: false,
  note: '',
  isPaused: false,
};
