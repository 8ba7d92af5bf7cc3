import * as fc from 'fast-check';

import {
  calculateErrors,
  calculateResult,
  formatText,
  getCheckStatus,
} from '../../../test/calculate';
import { describeWarning } from '../core/describeResult';

const STRING = {
  moduleVoc: '49.5',
  moduleCount: '10',
  vocCoefficient: '-0.28',
  minimumTemperature: '-20',
  inverterMaximumVoltage: '600',
  moduleImp: '10',
  mpptMaximumCurrent: '20',
};
const AT_VOLTAGE_LIMIT = {
  temperatureCorrectionMode: 'factor',
  coldFactor: '1.1',
  moduleVoc: '50',
  inverterMaximumVoltage: '550',
};
const SHORT_CIRCUIT = {
  hasShortCircuitCheck: true,
  moduleIsc: '11',
  mpptMaximumShortCircuitCurrent: '25',
};
const HOT_VOLTAGE = {
  hasHotVoltageCheck: true,
  moduleVmp: '40',
  vmpCoefficient: '-0.4',
  maximumCellTemperature: '75',
  mpptMinimumVoltage: '320',
};

const calculate = (changes = {}) => calculateResult('pv-string', { ...STRING, ...changes });
const getErrors = (changes) => calculateErrors('pv-string', { ...STRING, ...changes });
const getFirstWarningText = (changes) =>
  formatText(describeWarning(calculate(changes).warnings[0]).body);

describe('cold voltage', () => {
  test('eleven 49.5 V modules at −20 °C reach 613.1 V and fail a 600 V inverter', () => {
    const result = calculate({ moduleCount: '11' });
    expect(formatText(result.headline.value)).toBe('613.1 V');
    expect(getCheckStatus(result, 'coldVoltage')).toBe('fail');
  });

  test('the caption says what failed, and that this is a pre-check', () => {
    expect(formatText(calculate({ moduleCount: '11' }).headline.caption)).toBe(
      'Cold voltage exceeds the inverter’s 600 V · Nameplate pre-check',
    );
  });

  test('the warning gives the longest string that fits', () => {
    expect(getFirstWarningText({ moduleCount: '11' })).toMatch(/^Use at most 10 modules in series/);
  });

  test('an inverter below one module is not told to use 0 modules', () => {
    expect(getFirstWarningText({ inverterMaximumVoltage: '50' })).toMatch(/^Even one module/);
  });

  test('−4 °F gives the voltage of −20 °C', () => {
    const { outputs } = calculate({ minimumTemperature: '-4', minimumTemperatureUnit: 'degF' });
    expect(outputs.coldStringVocV).toBeCloseTo(557.37, 9);
  });

  test('77 °F is the highest temperature accepted, and needs no correction', () => {
    const { outputs } = calculate({ minimumTemperature: '77', minimumTemperatureUnit: 'degF' });
    expect(outputs.coldModuleVocV).toBeCloseTo(49.5, 9);
  });

  test('a voltage equal to the limit passes', () => {
    expect(calculate(AT_VOLTAGE_LIMIT).status).toBe('pass');
  });

  test('the maximum count may reach the limit', () => {
    expect(calculate(AT_VOLTAGE_LIMIT).outputs.maximumModuleCount).toBe(10);
  });

  test('the maximum count passes and one more module fails', () => {
    const strings = fc.record({
      moduleVoc: fc.integer({ min: 200, max: 900 }).map((decivolts) => String(decivolts / 10)),
      minimumTemperature: fc.integer({ min: -60, max: 25 }).map(String),
      inverterMaximumVoltage: fc.integer({ min: 150, max: 1500 }).map(String),
    });
    const property = fc.property(strings, (string) => {
      const { maximumModuleCount } = calculate(string).outputs;
      const statuses = [maximumModuleCount, maximumModuleCount + 1].map(
        (count) => calculate({ ...string, moduleCount: String(count) }).status,
      );
      expect(statuses).toEqual(['pass', 'fail']);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('current', () => {
  test.each([
    ['1', 10, 'pass'],
    ['2', 20, 'pass'],
    ['3', 30, 'fail'],
  ])('%s strings carry %d A and %s a 20 A input', (stringCount, expectedA, expectedStatus) => {
    const result = calculate({ stringCount });
    expect(result.outputs.inputCurrentA).toBe(expectedA);
    expect(getCheckStatus(result, 'inputCurrent')).toBe(expectedStatus);
  });

  test('two strings of 11 A Isc × 1.25 fail a 25 A short-circuit limit', () => {
    const result = calculate({ ...SHORT_CIRCUIT, stringCount: '2' });
    expect(result.outputs.shortCircuitCurrentA).toBe(27.5);
    expect(getCheckStatus(result, 'shortCircuitCurrent')).toBe('fail');
  });
});

describe('hot voltage', () => {
  test('ten 40 V modules at 75 °C fall to 320 V, which equals the minimum and passes', () => {
    const result = calculate(HOT_VOLTAGE);
    expect(result.outputs.hotStringVmpV).toBeCloseTo(320, 9);
    expect(result.outputs.minimumModuleCount).toBe(10);
    expect(getCheckStatus(result, 'hotVoltage')).toBe('pass');
  });

  test('321 V from 32 V modules rounds up to 11 modules', () => {
    const { outputs } = calculate({ ...HOT_VOLTAGE, mpptMinimumVoltage: '321' });
    expect(outputs.minimumModuleCount).toBe(11);
  });

  test('a short string is told how many modules it needs', () => {
    expect(getFirstWarningText({ ...HOT_VOLTAGE, moduleCount: '9' })).toMatch(/^Use at least 10 /);
  });

  test('a longer string is not advised where the cold forbids it', () => {
    expect(getFirstWarningText({ ...HOT_VOLTAGE, mpptMinimumVoltage: '350' })).toMatch(
      /^No string length fits: heat needs 11 in series and cold allows 10/,
    );
  });
});

test('checks that were left out are stated', () => {
  expect(calculate().assumptions.map(({ code }) => code)).toEqual(
    expect.arrayContaining(['shortCircuitNotChecked', 'hotVoltageNotChecked']),
  );
});

describe('refused input', () => {
  test.each([
    ['vocCoefficient', '+0.28', 'coefficientPositive'],
    ['vocCoefficient', '-0.0028', 'coefficientAsFraction'],
    ['vocCoefficient', '0.05', 'coefficientOfCurrent'],
    ['vocCoefficient', '-139', 'coefficientInMillivolts'],
    ['vocCoefficient', '0', 'coefficientRange'],
    ['vocCoefficient', '-1.1', 'coefficientRange'],
    ['minimumTemperature', '26', 'temperatureAboveReference'],
    ['minimumTemperature', '-300', 'belowMinimum'],
    ['moduleCount', '10.5', 'notInteger'],
    ['moduleCount', '0', 'notPositive'],
    ['stringCount', '1.5', 'notInteger'],
    ['moduleIsc', '9', 'iscBelowImp'],
    ['moduleVmp', '50', 'vmpAboveVoc'],
    ['mpptMinimumVoltage', '601', 'minimumAboveMaximum'],
  ])('%s of %s gives %s', (field, text, code) => {
    const errors = getErrors({ ...SHORT_CIRCUIT, ...HOT_VOLTAGE, [field]: text });
    expect(errors).toMatchObject([{ field, code }]);
  });

  test.each(['+0.28', '-0.0028'])('a coefficient of %s suggests −0.28', (vocCoefficient) => {
    expect(formatText(getErrors({ vocCoefficient })[0])).toContain('Did you mean −0.28?');
  });

  test('a cold factor below 1 is refused', () => {
    expect(getErrors({ temperatureCorrectionMode: 'factor', coldFactor: '0.9' })).toMatchObject([
      { field: 'coldFactor', code: 'belowMinimum' },
    ]);
  });
});
