import {
  calculateResult,
  formatText,
  getCheckStatus,
  getWarningCodes,
} from '../../../test/calculate';
import { describeWarning } from '../core/describeResult';
import { powerFactorCorrection } from '.';

const { id, exampleValues } = powerFactorCorrection;
const result = calculateResult(id, exampleValues);
const formatRows = ({ rows }) => rows.map((cells) => cells.map(({ value }) => formatText(value)));

test.each([
  ['compensationKvar', 236.8, 2],
  ['initialCurrentA', 771.03, 2],
  ['targetCurrentA', 633.06, 2],
  ['deltaCapacitanceUf', 908.75, 2],
  ['stageCount', 5, 9],
  ['achievedPowerFactor', 0.95722, 5],
  ['resonanceOrder', 8.34, 2],
  ['voltageRisePercent', 1.4375, 9],
  ['monthlySaving', 1424.18, 2],
  ['paybackMonths', 10.53, 2],
])('%s is %d', (name, expectedValue, decimalCount) => {
  expect(result.outputs[name]).toBeCloseTo(expectedValue, decimalCount);
});

test('7 % reactors lower the order of the full bank to 3.4634', () => {
  const { outputs } = calculateResult(id, { ...exampleValues, detuningPercent: '7' });
  expect(outputs.resonanceOrder).toBeCloseTo(3.4634, 4);
});

test('the highlights are the bank, its power factor and the payback', () => {
  expect(result.highlights.map(({ value }) => formatText(value))).toEqual([
    '5 × 50 kvar',
    '0.9572',
    '10.53 months',
  ]);
});

test('the comparison table has the present load, the target and the bank', () => {
  expect(formatRows(result.tables[0])).toEqual([
    ['PF', '0.78', '0.95', '0.9572'],
    ['Reactive (kvar)', '401.1', '164.3', '151.1'],
    ['Apparent (kVA)', '641', '526.3', '522.3'],
    ['Current (A)', '771', '633.1', '628.3'],
  ]);
});

test('the stage table has a row for every stage', () => {
  expect(formatRows(result.tables[1])).toEqual([
    ['50', '0.8184', '734.9', '18.65'],
    ['100', '0.8566', '702.1', '13.19'],
    ['150', '0.8936', '673', '10.77'],
    ['200', '0.9277', '648.2', '9.325'],
    ['250', '0.9572', '628.3', '8.341'],
  ]);
});

test('the stage table calls its orders upper bounds, since the upstream power is unknown', () => {
  expect(formatText(result.tables[1].columns[3])).toBe('Order, at most');
});

test('the second and third stages are marked as resonant', () => {
  const statuses = result.tables[1].rows.map((cells) => cells[3].status);
  expect(statuses).toEqual([undefined, 'warning', 'warning', undefined, undefined]);
});

test('resonance is the only warning', () => {
  expect(getWarningCodes(result)).toEqual(['harmonicResonance']);
  expect(getCheckStatus(result, 'resonance')).toBe('warning');
});

test('the resonance warning names the harmonics and the stages', () => {
  const { title, body } = describeWarning(result.warnings[0]);
  expect(formatText(title)).toBe('Resonance near the 11th and 13th');
  expect(formatText(body)).toContain('order ≤ 13.19 (2 stages) and order ≤ 10.77 (3 stages)');
});

test('every output that is not an input has a step', () => {
  const enteredOutputs = ['activePowerKw', 'initialPowerFactor'];
  const stepValues = result.steps.map(({ value }) => value);
  const unexplainedOutputs = Object.keys(result.outputs).filter(
    (name) => !stepValues.includes(result.outputs[name]),
  );
  expect(unexplainedOutputs.sort()).toEqual(enteredOutputs);
});

test('the resonance check reports the lowest harmonic', () => {
  const { caption } = result.checks.find(({ id }) => id === 'resonance');
  expect(formatText(caption)).toBe('Within 0.5 of the 11th harmonic');
});
