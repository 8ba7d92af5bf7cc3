import { calculateErrors, calculateResult, formatText } from '../../test/calculate';

import { runCalculator } from '.';

const CALCULATOR_ID = 'three-phase-power';
const VALID_VALUES = { voltage: '480', current: '100', powerFactor: '0.9' };

const getErrors = (changes) => calculateErrors(CALCULATOR_ID, { ...VALID_VALUES, ...changes });
const getResult = (changes) => calculateResult(CALCULATOR_ID, { ...VALID_VALUES, ...changes });

test('an unknown calculator id throws', () => {
  expect(() => runCalculator('foo', {}, { decimalSeparator: '.' })).toThrow(
    'Unknown calculatorId: "foo"',
  );
});

test('every invalid field is reported, in form order', () => {
  expect(calculateErrors(CALCULATOR_ID, { current: 'abc' })).toMatchObject([
    { field: 'voltage', code: 'required' },
    { field: 'current', code: 'notNumeric' },
    { field: 'powerFactor', code: 'required' },
  ]);
});

test.each([
  [{ current: '0' }, 'Enter a value above 0.'],
  [{ current: '-5' }, 'Enter a value above 0.'],
  [{ current: '100001' }, 'Enter at most 100,000 A.'],
  [{ voltage: '1001', voltageUnit: 'kV' }, 'Enter at most 1,000 kV.'],
  [{ voltageUnit: 'ft' }, 'Choose a unit.'],
  [{ phaseCount: '2' }, 'Choose one.'],
  [{ current: '1,250' }, '1,250 can be read two ways. Type 1250 or 1.25.'],
  [{ powerFactor: '1.2' }, 'Power factor must be above 0 and at most 1.'],
  [{ powerFactor: '85' }, 'Power factor must be above 0 and at most 1. Did you mean 0.85?'],
])('%j is refused with "%s"', (changes, expectedMessage) => {
  expect(getErrors(changes).map((error) => formatText(error))).toEqual([expectedMessage]);
});

test('a value equal to its limit after unit conversion is accepted', () => {
  expect(getResult({ voltage: '1000', voltageUnit: 'kV' }).outputs.voltageV).toBe(1_000_000);
});

test('an empty field does not take its default', () => {
  expect(getErrors({ phaseCount: '' })).toMatchObject([{ field: 'phaseCount' }]);
});

test('the fields of a section whose switch is false are ignored', () => {
  const formValues = {
    activePower: '500',
    initialPowerFactor: '0.78',
    hasBank: false,
    stageSize: '50',
  };
  expect(calculateResult('power-factor-correction', formValues).outputs).not.toHaveProperty(
    'bankKvar',
  );
});

test('a hidden field is ignored', () => {
  expect(getResult({ activePower: 'abc' }).formValues).not.toHaveProperty('activePower');
});

test('a unit conversion is the first step', () => {
  const [firstStep] = getResult({ voltage: '13.8', voltageUnit: 'kV' }).steps;
  expect(firstStep).toMatchObject({ operands: { kV: 13.8 }, value: 13_800, unit: 'V' });
});

test('stored inputs have dot decimals, explicit units and defaults', () => {
  const formValues = { voltage: '13.800,5', current: ' 12,5 ', powerFactor: ',9' };
  expect(calculateResult(CALCULATOR_ID, formValues, ',').formValues).toEqual({
    solveFor: 'power',
    phaseCount: '3',
    voltage: '13800.5',
    voltageUnit: 'V',
    current: '12.5',
    currentUnit: 'A',
    powerFactor: '0.9',
  });
});
