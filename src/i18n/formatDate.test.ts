import { formatRelativeDay, formatTime } from './formatDate';
import { createFormatter } from './formatter';

const SEPARATORS = { decimalSeparator: '.', groupSeparator: ',' };

test.each([
  [new Date(2027, 0, 11, 0, 5), 'en', 'US', 'Today'],
  [new Date(2027, 0, 10, 23, 55), 'es', 'ES', 'Ayer'],
  [new Date(2027, 0, 8), 'en', 'US', 'Friday, January 8'],
  [new Date(2027, 0, 8), 'en', 'GB', 'Friday 8 January'],
  [new Date(2027, 0, 8), 'es', 'US', 'Viernes 8 de enero'],
  [new Date(2027, 0, 8), 'zh-Hans', 'CN', '1月8日 星期五'],
  [new Date(2026, 11, 24), 'en', 'US', 'December 24, 2026'],
  [new Date(2026, 11, 24), 'es', 'ES', '24 de diciembre de 2026'],
])('on 11 January 2027, %s in %s (%s) is "%s"', (date, language, regionCode, expectedText) => {
  const formatter = createFormatter(language, { ...SEPARATORS, regionCode });
  expect(formatRelativeDay(date, new Date(2027, 0, 11, 9), formatter)).toBe(expectedText);
});

test.each([
  ['en', false, '15:20'],
  ['en', true, '3:20\u00A0PM'],
  ['es', true, '3:20\u00A0p.m.'],
  ['zh-Hans', true, '下午3:20'],
])('a time in %s with uses12HourClock %s is "%s"', (language, uses12HourClock, expectedText) => {
  const formatter = createFormatter(language, { ...SEPARATORS, uses12HourClock });
  expect(formatTime(new Date(2027, 0, 11, 15, 20), formatter)).toBe(expectedText);
});
