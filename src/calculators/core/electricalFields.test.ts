import { calculateResult, getWarningCodes } from '../../../test/calculate';
import { supplyVoltageField } from './electricalFields';

const LOAD = { voltage: '480', current: '100', powerFactor: '0.9' };

test.each([
  [120, 208],
  [127, 220],
  [220, 380],
  [230, 400],
  [277, 480],
  [347, 600],
  [240, undefined],
])('%d V on three phases suggests %p', (voltageV, expectedV) => {
  expect(supplyVoltageField.getSuggestion(voltageV, { phaseCount: '3' })?.value).toBe(expectedV);
});

test.each([
  ['3', '120', ['lineToNeutralVoltage']],
  ['3', '127', ['lineToNeutralVoltage']],
  ['3', '277', ['lineToNeutralVoltage']],
  ['3', '347', ['lineToNeutralVoltage']],
  ['3', '220', []],
  ['3', '230', []],
  ['1', '277', []],
])('%s-phase at %s V has the warnings %j', (phaseCount, voltage, expectedCodes) => {
  const result = calculateResult('three-phase-power', { ...LOAD, phaseCount, voltage });
  expect(getWarningCodes(result)).toEqual(expectedCodes);
});

test('a power factor above 1 by less than the tolerance counts as 1', () => {
  const result = calculateResult('three-phase-power', { ...LOAD, powerFactor: '1.0000000001' });
  expect(result.outputs.reactivePowerKvar).toBe(0);
});
