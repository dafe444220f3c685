import * as z from 'zod';

import { getDistanceM } from './distance';
import { positionSchema, spotSchema, type Position } from './spot';

/** Beyond this distance, a pin is another beach. */
export const MAX_PIN_MOVE_M = 1000;

/** The settings of a spot that hold only at the position where they were chosen. */
export const positionSettingsSchema = spotSchema.pick({
  orientationDeg: true,
  isFlatWater: true,
  tideSource: true,
  tideShiftMinutes: true,
  isOffshoreSafe: true,
});
export type PositionSettings = z.infer<typeof positionSettingsSchema>;
type PositionSettingName = keyof PositionSettings;

export const DEFAULT_POSITION_SETTINGS: PositionSettings = {
  orientationDeg: null,
  isFlatWater: false,
  tideSource: null,
  tideShiftMinutes: 0,
  isOffshoreSafe: false,
};

export const anchoredSettingsSchema = z.object({
  /** Where `settings` were chosen. Null if there was no pin, and then they hold anywhere. */
  anchor: positionSchema.nullable(),
  settings: positionSettingsSchema,
});
type AnchoredSettings = z.infer<typeof anchoredSettingsSchema>;

function listCustomSettings(settings: PositionSettings): PositionSettingName[] {
  const names = positionSettingsSchema.keyof().options;
  return names.filter((name) => settings[name] !== DEFAULT_POSITION_SETTINGS[name]);
}

export function hasPinMoved(anchor: Position | null, pin: Position | null): boolean {
  return anchor !== null && pin !== null && getDistanceM(anchor, pin) > MAX_PIN_MOVE_M;
}

/** Returns the settings that hold at `pin`. A pin that returns to the anchor has lost nothing. */
export function getSettingsAt(anchored: AnchoredSettings, pin: Position | null): PositionSettings {
  return hasPinMoved(anchored.anchor, pin) ? DEFAULT_POSITION_SETTINGS : anchored.settings;
}

export function listClearedSettings(
  { anchor, settings }: AnchoredSettings,
  pin: Position | null,
): PositionSettingName[] {
  return hasPinMoved(anchor, pin) ? listCustomSettings(settings) : [];
}

/** Applies `changes` at `pin`. Settings that still hold keep their anchor, so short moves add up. */
export function changeSettingsAt(
  anchored: AnchoredSettings,
  pin: Position | null,
  changes: Partial<PositionSettings>,
): AnchoredSettings {
  const settings = getSettingsAt(anchored, pin);
  const keepsAnchor = listCustomSettings(settings).length > 0;
  return {
    anchor: keepsAnchor ? (anchored.anchor ?? pin) : (pin ?? anchored.anchor),
    settings: { ...settings, ...changes },
  };
}
