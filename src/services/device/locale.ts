import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '../locale';

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ regionCode, decimalSeparator, digitGroupingSeparator }] = locales;
  return {
    languageTags: locales.map(({ languageTag }) => languageTag),
    regionCode,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    groupSeparator: digitGroupingSeparator ?? '',
  };
}
