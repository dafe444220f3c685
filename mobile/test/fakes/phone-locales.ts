import type { Calendar, Locale } from 'expo-localization';

interface PhoneLocale {
  locale: Pick<Locale, 'languageCode' | 'regionCode' | 'measurementSystem' | 'temperatureUnit'>;
  calendar: Pick<Calendar, 'uses24hourClock'>;
}

export const IRISH_PHONE: PhoneLocale = {
  locale: {
    languageCode: 'en',
    regionCode: 'IE',
    measurementSystem: 'metric',
    temperatureUnit: 'celsius',
  },
  calendar: { uses24hourClock: true },
};

export const US_PHONE: PhoneLocale = {
  locale: {
    languageCode: 'en',
    regionCode: 'US',
    measurementSystem: 'us',
    temperatureUnit: 'fahrenheit',
  },
  calendar: { uses24hourClock: false },
};

let phone = IRISH_PHONE;

export function setPhoneLocale(phoneLocale: PhoneLocale): void {
  phone = phoneLocale;
}

/** Replaces expo-localization, whose own mock is a United States phone. */
export const fakeLocalization = {
  getLocales: () => [phone.locale],
  useLocales: () => [phone.locale],
  getCalendars: () => [phone.calendar],
};
