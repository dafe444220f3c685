import type { Settings } from '@/domain/settings';
import type { Units } from '@/domain/units';

export const US_SETTINGS = {
  heightUnit: 'ft',
  temperatureUnit: 'fahrenheit',
  distanceUnit: 'mi',
  rainUnit: 'in',
  clock: '12h',
} as const satisfies Partial<Settings>;

export const US_UNITS: Units = {
  speed: 'mph',
  height: 'ft',
  temperature: 'fahrenheit',
  distance: 'mi',
  rain: 'in',
  clock: '12h',
};
