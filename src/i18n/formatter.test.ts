import { COMMA_SEPARATORS, DOT_SEPARATORS, formatText } from '../../test/calculate';

import { formatStep, splitSubscripts } from './formatStep';
import { createFormatter } from './formatter';
import { selectLanguage } from './languages';

test.each([
  [74.8246, '74.82'],
  [641.03, '641'],
  [17391.3, '17,391'],
  [1234567.8, '1,234,568'],
  [100, '100'],
  [0.075, '0.075'],
  [0.00001234567, '0.00001235'],
  [9.99996, '10'],
  [-12, '−12'],
  [0, '0'],
  [2e21, '2,000,000,000,000,000,000,000'],
])('%d displays as %s', (value, expectedText) => {
  expect(formatText(value)).toBe(expectedText);
});

test.each([
  [{ value: 3.00004, unit: 'percent', limits: [3] }, '3.00004 %'],
  [{ value: 12345.2, limits: [12344.9] }, '12,345.2'],
  [{ value: 50 * 1.1, limits: [55] }, '55'],
  [{ value: 2.24, unit: 'percent', bound: 'atLeast' }, '≥ 2.24 %'],
  [{ value: 22, unit: 'A', style: 'signed' }, '+22 A'],
  [{ value: 1424.178, style: 'money' }, '1,424.18'],
  [{ value: 998.7, style: 'money' }, '998.70'],
  [{ value: 15000, style: 'money' }, '15,000'],
  [{ value: 0.123456789, style: 'exact' }, '0.123456789'],
])('%j displays as %s', (quantity, expectedText) => {
  expect(formatText(quantity)).toBe(expectedText);
});

test('separators follow the region, not the language', () => {
  expect(
    createFormatter('en', COMMA_SEPARATORS).formatValue({ value: 1424.178, style: 'money' }),
  ).toBe('1.424,18');
});

test('a parameter that looks like a placeholder stays text', () => {
  const message = { key: 'form.useValue', parameters: { value: '{{value}} $t(common.save) <b>' } };
  expect(formatText(message)).toBe('Use {{value}} $t(common.save) <b>');
});

describe('a step', () => {
  const step = {
    symbol: 'k',
    formula: 'max(1.5, P_1 × β)',
    operands: { P_1: 1234.56789, β: -0.28 },
    value: 1.5,
  };

  test('substitutes operands to six digits, with negative ones in parentheses', () => {
    expect(formatStep(step, DOT_SEPARATORS).substitution).toBe('max(1.5, 1234.57 ×\u00A0(−0.28))');
  });

  test('separates arguments with a semicolon where the comma is decimal', () => {
    expect(formatStep(step, COMMA_SEPARATORS).substitution).toBe(
      'max(1,5; 1234,57 ×\u00A0(−0,28))',
    );
  });
});

test('an underscore starts a subscript', () => {
  expect(splitSubscripts('Q_c ÷ 2')).toEqual([
    { text: 'Q', isSubscript: false },
    { text: 'c', isSubscript: true },
    { text: ' ÷ 2', isSubscript: false },
  ]);
});

test.each([
  [['es-MX'], 'es'],
  [['zh-Hans-CN'], 'zh-Hans'],
  [['ca-ES', 'es-ES', 'en-GB'], 'es'],
  [['de-DE'], 'en'],
])('phone languages %j select %s', (languageTags, expectedLanguage) => {
  expect(selectLanguage(languageTags)).toBe(expectedLanguage);
});
