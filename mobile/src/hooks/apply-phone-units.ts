import { getCalendars, getLocales } from 'expo-localization';

import { choosePhoneUnits } from '@/domain/phone-units';
import { applyFreshInstallSettings } from '@/stores/settings';

export function getPhoneUnits() {
  const { uses24hourClock } = getCalendars()[0];
  return choosePhoneUnits({ ...getLocales()[0], uses24hourClock });
}

/** Takes the units from the phone's settings if the storage is empty. Never rejects. */
export function applyPhoneUnits(): Promise<void> {
  return applyFreshInstallSettings(getPhoneUnits());
}
