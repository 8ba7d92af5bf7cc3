import { getLocales } from 'expo-localization';
import { AccessibilityInfo } from 'react-native';

import { getResponseTimeoutMs } from './accessibility';
import { getDeviceLocale } from './locale';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ uses24hourClock: false }],
}));

describe('locale', () => {
  test('takes the separators and the region from the first locale', () => {
    getLocales.mockReturnValueOnce([
      {
        languageTag: 'es-ES',
        regionCode: 'ES',
        decimalSeparator: ',',
        digitGroupingSeparator: '.',
      },
      {
        languageTag: 'en-US',
        regionCode: 'US',
        decimalSeparator: '.',
        digitGroupingSeparator: ',',
      },
    ]);
    expect(getDeviceLocale()).toEqual({
      uses12HourClock: true,
      languageTags: ['es-ES', 'en-US'],
      regionCode: 'ES',
      decimalSeparator: ',',
      groupSeparator: '.',
    });
  });

  test('uses a decimal dot and no grouping where the phone names no separators', () => {
    getLocales.mockReturnValueOnce([
      { languageTag: 'en', regionCode: null, decimalSeparator: null, digitGroupingSeparator: null },
    ]);
    expect(getDeviceLocale()).toMatchObject({ decimalSeparator: '.', groupSeparator: '' });
  });
});

describe('the time to respond', () => {
  test('is the one that the system recommends', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(false);
    AccessibilityInfo.getRecommendedTimeoutMillis.mockResolvedValueOnce(10_000);
    await expect(getResponseTimeoutMs(6000)).resolves.toBe(10_000);
  });

  test('is half a minute with a screen reader', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    AccessibilityInfo.getRecommendedTimeoutMillis.mockImplementationOnce(async (ms) => ms);
    await expect(getResponseTimeoutMs(6000)).resolves.toBe(30_000);
  });
});
