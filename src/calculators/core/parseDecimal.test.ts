import { parseDecimal } from './parseDecimal';

describe.each(['.', ','])('on a device whose decimal separator is "%s"', (decimalSeparator) => {
  test.each([
    ['0.9', 0.9],
    ['0,9', 0.9],
    ['  12,5 ', 12.5],
    ['.5', 0.5],
    [',5', 0.5],
    ['5.', 5],
    ['+7', 7],
    ['−20', -20],
    ['４８０', 480],
    ['０．９', 0.9],
    ['0。9', 0.9],
    ['0,250', 0.25],
    ['0.250', 0.25],
    ['1234,567', 1234.567],
    ['1,2500', 1.25],
    ['1,250,000', 1_250_000],
    ['1.250.000', 1_250_000],
    ['1.250,5', 1250.5],
    ['1,250.5', 1250.5],
    ['12 500', 12_500],
    ['12\u202F500,25', 12_500.25],
    ["12'500", 12_500],
    ['12,50,000', 1_250_000],
    ['1,25,000.5', 125_000.5],
  ])('"%s" is %d', (text, expectedValue) => {
    expect(parseDecimal(text, decimalSeparator)).toEqual({ ok: true, value: expectedValue });
  });

  test.each([
    '12abc',
    '0x10',
    '10²',
    '1e3',
    '½',
    '1/2',
    '.',
    '-',
    '--5',
    '5-',
    '1 2',
    '1,2,3',
    '1.2.3',
    '1,25.5',
    '1,250,5',
    '1.250 000',
    '1.25.000',
    '1 25 000',
    '12,50,000,5',
    '1.250,',
    'Infinity',
    '9'.repeat(400),
  ])('"%s" is not a number', (text) => {
    expect(parseDecimal(text, decimalSeparator)).toEqual({ ok: false, code: 'notNumeric' });
  });

  test('blank text is missing', () => {
    expect(parseDecimal('  ', decimalSeparator)).toEqual({ ok: false, code: 'required' });
  });
});

test.each([
  ['1,250', '.'],
  ['1.250', ','],
])('"%s" has two readings where the decimal separator is "%s"', (text, decimalSeparator) => {
  expect(parseDecimal(text, decimalSeparator)).toEqual({
    ok: false,
    code: 'ambiguousNumber',
    groupedReading: 1250,
    decimalReading: 1.25,
  });
});

test.each([
  ['1.250', '.'],
  ['1,250', ','],
])('"%s" is a fraction where the decimal separator is "%s"', (text, decimalSeparator) => {
  expect(parseDecimal(text, decimalSeparator)).toEqual({ ok: true, value: 1.25 });
});

test('negative zero is zero', () => {
  expect(parseDecimal('-0', '.').value).toBe(0);
});

test.each(['12,500', '125,000'])('"%s" is ambiguous on a dot device', (text) => {
  expect(parseDecimal(text, '.').code).toBe('ambiguousNumber');
});
