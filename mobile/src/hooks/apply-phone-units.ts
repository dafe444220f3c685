import { getCalendars, getLocales } from 'expo-localization';

import { choosePhoneUnits } from '@/domain/phone-units';
import { applyFreshInstallSettings } from '@/stores/settings';

/** Takes the units from the phone's settings if the storage is empty. Never rejects. */
export function applyPhoneUnits(): Promise<void> {
  const { uses24hourClock } = getCalendars()[0];
  return applyFreshInstallSettings(choosePhoneUnits({ ...getLocales()[0], uses24hourClock }));
}
