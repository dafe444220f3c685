import * as z from 'zod';

import { alertSettingsSchema, DEFAULT_ALERT_SETTINGS } from './alerts/alert';
import { FORECAST_MODELS } from './forecast/forecast';
import { freeHoursSchema, ALWAYS_FREE } from './planner/free-hours';
import {
  CLOCKS,
  DISTANCE_UNITS,
  HEIGHT_UNITS,
  RAIN_UNITS,
  SPEED_UNITS,
  TEMPERATURE_UNITS,
  type Units,
} from './units';

const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const settingsSchema = z.object({
  /** The speed unit. */
  units: z.enum(SPEED_UNITS),
  heightUnit: z.enum(HEIGHT_UNITS),
  temperatureUnit: z.enum(TEMPERATURE_UNITS),
  distanceUnit: z.enum(DISTANCE_UNITS),
  rainUnit: z.enum(RAIN_UNITS),
  clock: z.enum(CLOCKS),
  defaultModel: z.enum(FORECAST_MODELS),
  language: z.enum(['system', ...LANGUAGES]),
  appearance: z.enum(['system', 'light', 'dark']),
  freeHours: freeHoursSchema,
  alerts: alertSettingsSchema,
  tutorialDone: z.boolean(),
  disclaimerAccepted: z.boolean(),
  /** The spot that the Forecast tab shows. */
  lastSpotId: z.string().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  units: 'kt',
  heightUnit: 'm',
  temperatureUnit: 'celsius',
  distanceUnit: 'km',
  rainUnit: 'mm',
  clock: '24h',
  defaultModel: 'mixed',
  language: 'system',
  appearance: 'system',
  freeHours: ALWAYS_FREE,
  alerts: DEFAULT_ALERT_SETTINGS,
  tutorialDone: false,
  disclaimerAccepted: false,
  lastSpotId: null,
};

export function getUnits(settings: Settings): Units {
  return {
    speed: settings.units,
    height: settings.heightUnit,
    temperature: settings.temperatureUnit,
    distance: settings.distanceUnit,
    rain: settings.rainUnit,
    clock: settings.clock,
  };
}

/** Resolves 'system' to the first of the phone's languages that the app has, else English. */
export function chooseLanguage(
  setting: Settings['language'],
  phoneLanguageCodes: (string | null)[],
): Language {
  if (setting !== 'system') return setting;
  const supportedLanguages = phoneLanguageCodes.flatMap((code) =>
    LANGUAGES.filter((language) => language === code),
  );
  return supportedLanguages[0] ?? 'en';
}
