import type { Settings } from './settings';

/** The phone's regional settings. Null is a setting that the system does not report. */
interface PhonePreferences {
  regionCode: string | null;
  measurementSystem: 'metric' | 'us' | 'uk' | null;
  temperatureUnit: 'celsius' | 'fahrenheit' | null;
  uses24hourClock: boolean | null;
}

type PhoneUnits = Pick<
  Settings,
  'heightUnit' | 'temperatureUnit' | 'distanceUnit' | 'rainUnit' | 'clock'
>;

const SYSTEMS_BY_REGION: Record<string, 'us' | 'uk'> = { US: 'us', GB: 'uk' };

/** Returns the units of a fresh install. The UK has miles, with metres and millimetres. */
export function choosePhoneUnits(phone: PhonePreferences): PhoneUnits {
  const system = phone.measurementSystem ?? SYSTEMS_BY_REGION[phone.regionCode ?? ''] ?? 'metric';
  const isUsSystem = system === 'us';
  return {
    heightUnit: isUsSystem ? 'ft' : 'm',
    temperatureUnit: phone.temperatureUnit ?? (isUsSystem ? 'fahrenheit' : 'celsius'),
    distanceUnit: system === 'metric' ? 'km' : 'mi',
    rainUnit: isUsSystem ? 'in' : 'mm',
    clock: (phone.uses24hourClock ?? !isUsSystem) ? '24h' : '12h',
  };
}
