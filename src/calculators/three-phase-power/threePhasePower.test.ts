import * as fc from 'fast-check';

import { calculateErrors, calculateResult, formatText } from '../../../test/calculate';

const calculate = (formValues) => calculateResult('three-phase-power', formValues);
const getErrors = (formValues) => calculateErrors('three-phase-power', formValues);

const LOAD = { voltage: '480', current: '100', powerFactor: '0.9' };
const LAMP = {
  solveFor: 'current',
  phaseCount: '1',
  voltage: '120',
  activePower: '9',
  activePowerUnit: 'W',
  powerFactor: '1',
};

test('480 V, 100 A and PF 0.9 give 74.8246 kW, displayed as 74.82', () => {
  const { outputs, headline } = calculate(LOAD);
  expect(outputs.activePowerKw).toBeCloseTo(74.8246, 4);
  expect(formatText(headline.value)).toBe('74.82 kW');
});

test('apparent and reactive power complete the triangle', () => {
  const { outputs } = calculate(LOAD);
  expect(outputs.apparentPowerKva).toBeCloseTo(83.1384, 4);
  expect(outputs.reactivePowerKvar).toBeCloseTo(36.2392, 4);
});

test('6 A at 400 V line to line and PF 1 is 4.157 kW', () => {
  const { headline } = calculate({ voltage: '400', current: '6', powerFactor: '1' });
  expect(formatText(headline.value)).toBe('4.157 kW');
});

test('PF 1 has exactly no reactive power', () => {
  expect(calculate({ ...LOAD, powerFactor: '1' }).outputs.reactivePowerKvar).toBe(0);
});

test('9 W at 120 V single-phase is 0.075 A', () => {
  expect(formatText(calculate(LAMP).headline.value)).toBe('0.075 A');
});

test('the result names the phase mode', () => {
  expect(formatText(calculate(LAMP).headline.caption)).toBe('Single-phase · 120 V · PF 1');
});

test('decimal commas on a dot device give 9.353 kW for 12,5 A at PF 0,9', () => {
  const { headline } = calculate({ voltage: '480', current: '12,5', powerFactor: '0,9' });
  expect(formatText(headline.value)).toBe('9.353 kW');
});

test.each([
  ['0', 'powerFactorRange'],
  ['1.2', 'powerFactorRange'],
  ['85', 'powerFactorAsPercent'],
])('PF %s is refused with %s', (powerFactor, code) => {
  expect(getErrors({ ...LOAD, powerFactor })).toMatchObject([{ field: 'powerFactor', code }]);
});

test.each([
  ['current', { voltage: '1', activePower: '1000' }],
  ['voltage', { current: '0.001', activePower: '1000' }],
])('a solved %s above its limit is refused', (solveFor, formValues) => {
  expect(getErrors({ solveFor, powerFactor: '1', ...formValues })).toMatchObject([
    { field: 'activePower', code: 'solvedValueTooLarge' },
  ]);
});

test('solving for current or voltage inverts solving for power', () => {
  const loads = fc.record({
    phaseCount: fc.constantFrom('1', '3'),
    voltage: fc.integer({ min: 1, max: 35_000 }).map(String),
    current: fc.integer({ min: 1, max: 50_000 }).map((deciamperes) => String(deciamperes / 10)),
    powerFactor: fc.integer({ min: 5, max: 100 }).map((percent) => String(percent / 100)),
  });
  const property = fc.property(loads, (load) => {
    const activePower = String(calculate(load).outputs.activePowerKw);
    const { currentA } = calculate({ ...load, activePower, solveFor: 'current' }).outputs;
    const { voltageV } = calculate({ ...load, activePower, solveFor: 'voltage' }).outputs;
    expect(currentA / Number(load.current)).toBeCloseTo(1, 9);
    expect(voltageV / Number(load.voltage)).toBeCloseTo(1, 9);
  });
  fc.assert(property, { seed: 1 });
});
