import * as fc from 'fast-check';

import {
  calculateErrors,
  calculateResult,
  formatText,
  getCheckStatus,
  getWarningCodes,
} from '../../../test/calculate';

const CT = { ratedPrimary: '400', ratedSecondary: '5', primaryValue: '240' };
const PT = { ratedPrimary: '13800', ratedSecondary: '120', primaryValue: '13200' };

const calculateCt = (changes = {}) => calculateResult('ct-ratio', { ...CT, ...changes });
const calculatePt = (changes = {}) => calculateResult('pt-ratio', { ...PT, ...changes });

describe('ratio', () => {
  test('a 400:5 CT at 240 A gives 3 A', () => {
    expect(calculateCt().outputs).toMatchObject({
      ratio: 80,
      primaryCurrentA: 240,
      secondaryCurrentA: 3,
    });
  });

  test('a 13,800:120 PT at 13,200 V gives 114.78 V', () => {
    expect(calculatePt().outputs.secondaryVoltageV).toBeCloseTo(114.78, 2);
  });

  test('a secondary reading gives the primary', () => {
    const { headline } = calculatePt({ solveFor: 'primary', secondaryValue: '118' });
    expect(formatText(headline.value)).toBe('13,570 V');
  });

  test('ratings in different units are converted first', () => {
    const { outputs } = calculateCt({ ratedSecondary: '100', ratedSecondaryUnit: 'mA' });
    expect(outputs.ratio).toBeCloseTo(4000, 9);
  });

  test('a solved secondary above 100,000 A is refused', () => {
    const formValues = { ratedPrimary: '5', ratedSecondary: '400', primaryValue: '2000' };
    expect(calculateErrors('ct-ratio', formValues)).toMatchObject([
      { field: 'primaryValue', code: 'solvedValueTooLarge' },
    ]);
  });

  test('a solved primary above 100,000 A is refused', () => {
    const formValues = { ...CT, solveFor: 'primary', secondaryValue: '2000' };
    expect(calculateErrors('ct-ratio', formValues)).toMatchObject([
      { field: 'secondaryValue', code: 'solvedValueTooLarge' },
    ]);
  });

  test.each([
    ['ct-ratio', 'primaryCurrentA', 'secondaryCurrentA'],
    ['pt-ratio', 'primaryVoltageV', 'secondaryVoltageV'],
  ])('%s: solving for the primary inverts the secondary', (id, primaryName, secondaryName) => {
    const readings = fc.record({
      ratedPrimary: fc.integer({ min: 120, max: 50_000 }).map(String),
      ratedSecondary: fc.constantFrom('1', '5', '110', '120'),
      primaryValue: fc.integer({ min: 1, max: 50_000 }).map(String),
    });
    const property = fc.property(readings, (reading) => {
      const secondaryValue = String(calculateResult(id, reading).outputs[secondaryName]);
      const { outputs } = calculateResult(id, { ...reading, solveFor: 'primary', secondaryValue });
      expect(outputs[primaryName] / Number(reading.primaryValue)).toBeCloseTo(1, 9);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('ratio error', () => {
  test('a low reading has a negative error', () => {
    expect(calculateCt({ measuredSecondary: '2.94' }).outputs.ratioErrorPercent).toBeCloseTo(-2, 9);
  });

  test.each([
    ['3.03', 'pass'],
    ['2.97', 'pass'],
    ['3.031', 'fail'],
    ['2.969', 'fail'],
    ['0', 'fail'],
  ])('%s A against 3 A ±1 percent is a %s', (measuredSecondary, expectedStatus) => {
    expect(getCheckStatus(calculateCt({ measuredSecondary }), 'ratioError')).toBe(expectedStatus);
  });

  test('the tolerance can be changed', () => {
    expect(calculateCt({ measuredSecondary: '2.94', tolerancePercent: '3' }).status).toBe('pass');
  });

  test('the headline of a slight failure does not equal the tolerance', () => {
    expect(formatText(calculateCt({ measuredSecondary: '2.969999' }).headline.value)).toBe(
      '−1.00003 %',
    );
  });

  test('a measurement is shown beside the expected value', () => {
    const [expected, measured] = calculateCt({ measuredSecondary: '2.94' }).highlights;
    expect([formatText(expected.value), formatText(measured.value)]).toEqual(['3 A', '2.94 A']);
  });

  test('a measurement is ignored when solving for the primary', () => {
    const result = calculateCt({
      solveFor: 'primary',
      secondaryValue: '3',
      measuredSecondary: '9',
    });
    expect(result.checks).toEqual([]);
  });
});

describe('warnings', () => {
  test('the safety warning is present without affecting the status', () => {
    expect(calculateCt()).toMatchObject({ status: null, warnings: [{ code: 'ctOpenSecondary' }] });
  });

  test('the safety warning comes before all others', () => {
    const result = calculatePt({ primaryValue: '15000', measuredSecondary: '100' });
    expect(getWarningCodes(result)).toEqual([
      'ptShortedSecondary',
      'ratioErrorExceeded',
      'aboveRating',
    ]);
  });

  test.each([
    [{ primaryValue: '400' }, false],
    [{ primaryValue: '401' }, true],
    [{ solveFor: 'primary', secondaryValue: '5' }, false],
    [{ solveFor: 'primary', secondaryValue: '5.1' }, true],
  ])('%j is above the 400:5 rating: %s', (changes, isAboveRating) => {
    expect(getWarningCodes(calculateCt(changes)).includes('aboveRating')).toBe(isAboveRating);
  });

  test.each([
    ['5', '400', true],
    ['5', '5', false],
  ])('ratings of %s:%s look swapped: %s', (ratedPrimary, ratedSecondary, isSwapped) => {
    const result = calculateCt({ ratedPrimary, ratedSecondary });
    expect(getWarningCodes(result).includes('ratingsSwapped')).toBe(isSwapped);
  });
});

test.each([
  [{}, 'Secondary'],
  [{ measuredSecondary: '2.9' }, 'Secondary, expected'],
])('with %j, the bar of the calculated current is labeled "%s"', (changes, expectedLabel) => {
  expect(formatText(calculateCt(changes).figures[0].bars[1].label)).toBe(expectedLabel);
});
