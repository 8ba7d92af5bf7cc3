import {
  calculateErrors,
  calculateResult,
  formatText,
  getCheckStatus,
  getWarningCodes,
} from '../../../test/calculate';
import { describeHeadline } from '../core/describeResult';

const PAIRING = {
  batteryMinimumVoltage: '625',
  batteryMaximumVoltage: '850',
  batteryPower: '125',
  pcsMinimumVoltage: '500',
  pcsMaximumVoltage: '900',
  pcsPower: '100',
};

const calculate = (changes = {}) => calculateResult('battery-pcs', { ...PAIRING, ...changes });
const getErrors = (changes) => calculateErrors('battery-pcs', { ...PAIRING, ...changes });
const calculateBattery = (batteryMinimumVoltage, batteryMaximumVoltage) =>
  calculate({ batteryMinimumVoltage, batteryMaximumVoltage });

describe('voltage window of a 500–900 V PCS', () => {
  test.each([
    ['625', '850', 'pass', []],
    ['500', '900', 'pass', []],
    ['499', '850', 'warning', ['capacityOutOfReach']],
    ['400', '500', 'warning', ['capacityOutOfReach']],
    ['625', '901', 'fail', ['batteryVoltageTooHigh']],
    ['400', '950', 'fail', ['batteryVoltageTooHigh']],
    ['300', '499', 'fail', ['noVoltageOverlap']],
    ['901', '1200', 'fail', ['noVoltageOverlap']],
  ])('a %s–%s V battery is a %s', (minimum, maximum, expectedStatus, expectedCodes) => {
    const result = calculateBattery(minimum, maximum);
    expect(getCheckStatus(result, 'voltageWindow')).toBe(expectedStatus);
    expect(getWarningCodes(result)).toEqual(expectedCodes);
  });

  test('the headline is the overlap of the ranges', () => {
    expect(formatText(describeHeadline(calculateBattery('450', '850').headline))).toBe('500–850 V');
  });

  test('a failure is headed by its cause, not by a usable window', () => {
    const { value, caption } = calculateBattery('625', '950').headline;
    expect(formatText(value)).toBe('Mismatch');
    expect(formatText(caption)).toBe(
      'The battery’s 950 V exceeds the PCS’s 900 V · Nameplate pre-check',
    );
  });

  test('ranges that do not overlap have no window and no current', () => {
    expect(calculateBattery('40', '58').outputs).toEqual({ dcPowerKw: 100 });
  });

  test('the figure draws both ranges on one axis', () => {
    const [battery, pcs] = calculateBattery('700', '900').figures[0].bars.map(({ gauge }) => gauge);
    expect(battery.start).toBeCloseTo((pcs.start + pcs.end) / 2, 9);
    expect(battery.end).toBe(pcs.end);
  });

  test('four equal voltages are drawn at the centre', () => {
    const { figures } = calculate({
      batteryMinimumVoltage: '900',
      batteryMaximumVoltage: '900',
      pcsMinimumVoltage: '900',
    });
    expect(figures[0].bars[0].gauge).toMatchObject({ start: 0.5, end: 0.5 });
  });
});

describe('power and current', () => {
  test.each([
    ['the battery minimum', '625', 160],
    ['the PCS minimum, where that is higher', '400', 200],
  ])('current peaks at %s', (_description, batteryMinimumVoltage, expectedA) => {
    expect(calculate({ batteryMinimumVoltage }).outputs.peakDcCurrentA).toBe(expectedA);
  });

  test.each([
    ['80', 'pass'],
    ['79', 'warning'],
  ])('100 kW from a 125 kW battery at %s percent is a %s', (efficiencyPercent, expectedStatus) => {
    expect(getCheckStatus(calculate({ efficiencyPercent }), 'powerRating')).toBe(expectedStatus);
  });

  test('the default efficiency is stated', () => {
    expect(calculate().assumptions.map((assumption) => formatText(assumption))).toContainEqual(
      expect.stringContaining('Efficiency is taken as 100 %'),
    );
  });
});

test.each([
  ['batteryMinimumVoltage', '851', 'minimumAboveMaximum'],
  ['pcsMinimumVoltage', '901', 'minimumAboveMaximum'],
  ['efficiencyPercent', '0.96', 'efficiencyAsFraction'],
  ['efficiencyPercent', '101', 'aboveMaximum'],
  ['pcsPower', '100000', 'solvedValueTooLarge'],
])('%s of %s is refused with %s', (field, text, code) => {
  expect(getErrors({ [field]: text })).toMatchObject([{ field, code }]);
});
