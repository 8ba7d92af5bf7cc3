import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../locale';

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ regionCode, decimalSeparator, digitGroupingSeparator }] = locales;
  return {
    languageTags: locales.map(({ languageTag }) => languageTag),
    regionCode,
    uses12HourClock: getCalendars()[0].uses24hourClock === false,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    groupSeparator: digitGroupingSeparator ?? '',
  };
}
