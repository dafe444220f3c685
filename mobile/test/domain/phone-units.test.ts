import { choosePhoneUnits } from '@/domain/phone-units';

test.each([
  ['US', 'us', 'fahrenheit', false, 'ft fahrenheit mi in 12h'],
  ['US', 'metric', 'celsius', true, 'm celsius km mm 24h'],
  ['US', null, null, null, 'ft fahrenheit mi in 12h'],
  ['GB', 'uk', 'celsius', true, 'm celsius mi mm 24h'],
  ['AU', 'metric', 'celsius', false, 'm celsius km mm 12h'],
  [null, null, null, null, 'm celsius km mm 24h'],
] as const)(
  'region %s, system %s, temperature %s and uses24hourClock %s give %s',
  (regionCode, measurementSystem, temperatureUnit, uses24hourClock, expected) => {
    const units = choosePhoneUnits({
      regionCode,
      measurementSystem,
      temperatureUnit,
      uses24hourClock,
    });
    expect(Object.values(units).join(' ')).toBe(expected);
  },
);
