import * as fc from 'fast-check';

import { calculateErrors, calculateResult, formatText } from '../../../test/calculate';
import { describeHeadline } from '../core/describeResult';
import { QUANTITIES } from './quantities';

const calculate = (quantity, value, fromUnit, toUnit) =>
  calculateResult('unit-conversion', { quantity, value, fromUnit, toUnit });
const convertValue = (quantity, value, fromUnit, toUnit) =>
  calculate(quantity, value, fromUnit, toUnit).outputs.convertedValue;
const getErrors = (quantity, value, fromUnit) =>
  calculateErrors('unit-conversion', { quantity, value, fromUnit });

describe('factors', () => {
  // Seven significant digits, as conversion tables print them.
  test.each([
    ['power', 'hp', 'W', 745.6999],
    ['power', 'hpElectrical', 'kW', 0.746],
    ['power', 'hpMetric', 'W', 735.4988],
    ['power', 'MW', 'btuPerHour', 3_412_142],
    ['conductorSize', 'in2', 'mm2', 645.16],
    ['conductorSize', 'kcmil', 'mm2', 0.5067],
    ['length', 'mi', 'km', 1.609344],
    ['length', 'yd', 'cm', 91.44],
    ['length', 'in', 'mm', 25.4],
    ['length', 'm', 'ft', 3.28084],
    ['temperatureDifference', 'deltaDegC', 'deltaDegF', 1.8],
    ['temperatureDifference', 'deltaK', 'deltaDegC', 1],
    ['voltage', 'kV', 'mV', 1e6],
    ['current', 'kA', 'mA', 1e6],
    ['apparentPower', 'MVA', 'VA', 1e6],
    ['reactivePower', 'Mvar', 'var', 1e6],
    ['energy', 'kWh', 'MJ', 3.6],
    ['energy', 'MWh', 'Wh', 1e6],
    ['energy', 'btu', 'kJ', 1.055056],
    ['energy', 'Wh', 'J', 3600],
    ['resistance', 'gigohm', 'kilohm', 1e6],
    ['resistance', 'megohm', 'milliohm', 1e9],
    ['resistance', 'ohm', 'microhm', 1e6],
    ['resistancePerLength', 'ohmPerKft', 'ohmPerKm', 3.28084],
    ['resistancePerLength', 'ohmPerM', 'ohmPerMi', 1609.344],
    ['resistancePerLength', 'milliohmPerM', 'ohmPerKm', 1],
    ['capacitance', 'F', 'uF', 1e6],
    ['capacitance', 'mF', 'nF', 1e6],
    ['capacitance', 'uF', 'pF', 1e6],
    ['torque', 'lbfFt', 'Nm', 1.355818],
    ['torque', 'lbfIn', 'kgfCm', 1.152125],
    ['torque', 'kgfM', 'Nm', 9.80665],
    ['mass', 't', 'lb', 2204.623],
    ['mass', 'oz', 'g', 28.34952],
    ['mass', 'lb', 'kg', 0.4535924],
    ['pressure', 'psi', 'kPa', 6.894757],
    ['pressure', 'atm', 'bar', 1.01325],
    ['pressure', 'MPa', 'Pa', 1e6],
  ])('%s: 1 %s in %s is %d', (quantity, fromUnit, toUnit, expected) => {
    expect(convertValue(quantity, '1', fromUnit, toUnit) / expected).toBeCloseTo(1, 6);
  });

  test('the result lists every other unit of the quantity', () => {
    const { entries } = calculate('voltage', '13.8', 'kV', 'V').details[0];
    expect(entries.map(({ value }) => formatText(value))).toEqual(['13,800,000 mV']);
  });

  test('a unit of another quantity is refused', () => {
    expect(getErrors('length', '1', 'kW')).toMatchObject([{ field: 'fromUnit' }]);
  });

  test.each(Object.keys(QUANTITIES))('every %s conversion round-trips', (quantity) => {
    // AWG accepts only whole sizes, and has its own round trip.
    const units = fc.constantFrom(...QUANTITIES[quantity].units.filter((unit) => unit !== 'AWG'));
    const values = fc.integer({ min: 1, max: 600 }).map((tenths) => tenths / 10);
    const property = fc.property(values, units, units, (value, fromUnit, toUnit) => {
      const converted = convertValue(quantity, String(value), fromUnit, toUnit);
      const text = converted.toLocaleString('en-US', { maximumSignificantDigits: 15 });
      expect(convertValue(quantity, text.replaceAll(',', ''), toUnit, fromUnit)).toBeCloseTo(
        value,
        9,
      );
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('zero and negative values', () => {
  test.each([
    ['temperature', '-40', 'degC', 'degF', '−40 °F'],
    ['temperature', '32', 'degF', 'degC', '0 °C'],
    ['temperature', '-459.67', 'degF', 'K', '0 K'],
    ['temperature', '-273.15', 'degC', 'K', '0 K'],
    ['temperatureDifference', '-10', 'deltaDegC', 'deltaDegF', '−18 Δ°F'],
    ['voltage', '-48', 'V', 'mV', '−48,000 mV'],
    ['length', '0', 'ft', 'm', '0 m'],
  ])('%s of %s %s converts to %s', (quantity, value, fromUnit, toUnit, expectedText) => {
    expect(formatText(calculate(quantity, value, fromUnit, toUnit).headline.value)).toBe(
      expectedText,
    );
  });

  test.each([
    ['temperature', '-273.16', 'degC', 'belowAbsoluteZero'],
    ['temperature', '-460', 'degF', 'belowAbsoluteZero'],
    ['temperature', '-1', 'K', 'belowAbsoluteZero'],
    ['length', '-1', 'm', 'belowMinimum'],
    ['resistance', '-1', 'ohm', 'belowMinimum'],
    ['conductorSize', '0', 'mm2', 'notPositive'],
    ['voltage', '1001', 'kV', 'aboveMaximum'],
  ])('%s of %s %s is refused with %s', (quantity, value, fromUnit, code) => {
    expect(getErrors(quantity, value, fromUnit)).toMatchObject([{ field: 'value', code }]);
  });
});

describe('AWG', () => {
  const describeAwg = (value, fromUnit = 'mm2') =>
    formatText(describeHeadline(calculate('conductorSize', value, fromUnit, 'AWG').headline));

  test.each([
    ['10', 5.261],
    ['#12', 3.309],
    ['1', 42.408],
    ['0', 53.475],
    ['00', 67.431],
    ['2/0', 67.431],
    ['0000', 107.219],
    ['4/0', 107.219],
  ])('%s is %d mm²', (size, expectedMm2) => {
    expect(convertValue('conductorSize', size, 'AWG', 'mm2')).toBeCloseTo(expectedMm2, 3);
  });

  test('4/0 is 211.6 kcmil', () => {
    expect(convertValue('conductorSize', '4/0', 'AWG', 'kcmil')).toBeCloseTo(211.6, 1);
  });

  test.each(['5/0', '00000', '2.5', '-1', '250', '1/2'])('%s is not a size', (size) => {
    expect(getErrors('conductorSize', size, 'AWG')).toMatchObject([{ code: 'invalidAwgSize' }]);
  });

  test.each([
    ['2.5', '14 – 13 AWG'],
    ['50', '1 – 1/0 AWG'],
    ['95', '3/0 – 4/0 AWG'],
    ['120', 'Larger than 4/0 AWG'],
    ['0.001', 'Finer than 40 AWG'],
  ])('%s mm² is "%s"', (areaMm2, expectedText) => {
    expect(describeAwg(areaMm2)).toBe(expectedText);
  });

  test('the caption names the nearer size', () => {
    expect(formatText(calculate('conductorSize', '35', 'mm2', 'AWG').headline.caption)).toBe(
      '35 mm² lies between 2 and 1 AWG, nearer to 2',
    );
  });

  test('every size round-trips through its area', () => {
    const numberedSizes = Array.from({ length: 40 }, (_value, index) => String(index + 1));
    for (const size of ['4/0', '3/0', '2/0', '1/0', ...numberedSizes]) {
      const areaKcmil = convertValue('conductorSize', size, 'AWG', 'kcmil');
      expect(describeAwg(String(areaKcmil), 'kcmil')).toBe(`${size} AWG`);
    }
  });
});

test('the figure draws one foot at 30.48 % of one meter', () => {
  const formValues = { quantity: 'length', value: '100', fromUnit: 'ft', toUnit: 'm' };
  const [{ bars }] = calculateResult('unit-conversion', formValues).figures;
  expect(bars.map(({ gauge }) => gauge.end)).toEqual([0.3048, 1]);
});

test('each bar gives its size in the other unit', () => {
  const formValues = { quantity: 'length', value: '100', fromUnit: 'ft', toUnit: 'm' };
  const [{ bars }] = calculateResult('unit-conversion', formValues).figures;
  expect(bars.map(({ value }) => formatText(value))).toEqual(['0.3048 m', '3.281 ft']);
});

test.each([
  ['length', 'ft', 'm', 'm = ft × 0.3048'],
  ['length', 'm', 'ft', 'ft = m ÷ 0.3048'],
  ['power', 'hp', 'kW', 'kW = hp × 0.7456998716'],
  ['voltage', 'mV', 'V', 'V = mV ÷ 1000'],
  ['resistancePerLength', 'ohmPerKm', 'ohmPerKft', 'Ω/kft = a × 0.3048'],
])('the %s step from %s to %s is %s', (quantity, fromUnit, toUnit, expectedEquation) => {
  const formValues = { quantity, value: '1', fromUnit, toUnit };
  const [{ symbol, formula }] = calculateResult('unit-conversion', formValues).steps;
  expect(`${symbol} = ${formula}`).toBe(expectedEquation);
});
