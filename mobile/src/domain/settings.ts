import { z } from 'zod';

import { FORECAST_MODELS } from './forecast/forecast';
import { freeHoursSchema, ALWAYS_FREE } from './planner/free-hours';
import { SPEED_UNITS } from './units';

const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const settingsSchema = z.object({
  units: z.enum(SPEED_UNITS),
  defaultModel: z.enum(FORECAST_MODELS),
  language: z.enum(['system', ...LANGUAGES]),
  appearance: z.enum(['system', 'light', 'dark']),
  freeHours: freeHoursSchema,
  tutorialDone: z.boolean(),
  disclaimerAccepted: z.boolean(),
  /** The spot that the Forecast tab shows. */
  lastSpotId: z.string().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  units: 'kt',
  defaultModel: 'mixed',
  language: 'system',
  appearance: 'system',
  freeHours: ALWAYS_FREE,
  tutorialDone: false,
  disclaimerAccepted: false,
  lastSpotId: null,
};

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
