import { formatText, getWarningCodes } from '../../../../test/calculate';
import {
  correctLoad,
  createBank,
  getLoadErrors,
  SUPPLY,
  TRANSFORMER,
} from '../../../../test/powerFactorInputs';
import { describeWarning } from '../../core/describeResult';
import { bankFields } from './fields';

/** The load then needs exactly 300 kvar. */
const UNITY_TARGET = { targetPowerFactor: '1' };
const getFirstWarningText = (result) => formatText(describeWarning(result.warnings[0]).body);

describe('stage count', () => {
  test.each([
    [50, 6],
    [49.999, 7],
    [12.5, 24],
    [300, 1],
    [1000, 1],
  ])('300 kvar in stages of %d kvar takes %d', (stageSize, expectedCount) => {
    expect(correctLoad(UNITY_TARGET, createBank(stageSize)).outputs.stageCount).toBe(expectedCount);
  });

  test('floating-point noise adds no stage', () => {
    // 2.1 ÷ 0.3 is 7.000000000000001.
    const load = { loadMode: 'reactivePower', activePower: '3', reactivePower: '2.1' };
    expect(correctLoad(load, UNITY_TARGET, createBank(0.3)).outputs.stageCount).toBe(7);
  });

  test('more than 24 stages asks for a larger stage', () => {
    const [error] = getLoadErrors(UNITY_TARGET, createBank(12));
    expect(error.field).toBe('stageSize');
    expect(formatText(error)).toBe(
      '300 kvar would take 25 stages, and the limit is 24. Enter a larger stage.',
    );
  });

  test.each([
    [0, 'notPositive'],
    [2.5, 'notInteger'],
    [25, 'aboveMaximum'],
  ])('an installed count of %d is refused', (stageCount, code) => {
    expect(getLoadErrors(createBank(50, stageCount))).toMatchObject([
      { field: 'stageCount', code },
    ]);
  });
});

describe('at full load', () => {
  test('a bank that exactly cancels the load is at unity, without a warning', () => {
    const result = correctLoad(UNITY_TARGET, createBank(50));
    expect(result.outputs.achievedPowerFactor).toBe(1);
    expect(result.warnings).toEqual([]);
  });

  test('a bank that is short only by floating-point noise reaches the target', () => {
    // 3 × 0.3 is 0.8999999999999999.
    const load = { loadMode: 'reactivePower', activePower: '3', reactivePower: '0.9' };
    expect(correctLoad(load, UNITY_TARGET, createBank(0.3, 3)).warnings).toEqual([]);
  });

  test('a bank that overshoots warns of a leading power factor', () => {
    const result = correctLoad(createBank(600));
    expect(result.outputs.achievedPowerFactor).toBeCloseTo(0.8, 9);
    expect(getWarningCodes(result)).toEqual(['leadingPowerFactor']);
  });

  test('only the leading stages are marked in the table', () => {
    const { rows } = correctLoad(createBank(300, 2)).tables[1];
    expect(rows.map(([, { value, status }]) => [formatText(value), status])).toEqual([
      ['1', undefined],
      ['0.8 lead', 'warning'],
    ]);
  });

  test('an installed bank that is too small warns that the target is not reached', () => {
    const result = correctLoad(createBank(50, 2));
    expect(getWarningCodes(result)).toEqual(['targetNotReached']);
    expect(getFirstWarningText(result)).toContain('100 kvar of the 168.5 kvar needed');
  });

  test('a power factor just short of the target is not displayed as the target', () => {
    const result = correctLoad(createBank(168.5, 1));
    expect(getFirstWarningText(result)).toContain('reaches 0.94998 instead of 0.95');
  });

  test('conductor guidance is 135 % of the bank current', () => {
    expect(correctLoad(SUPPLY, createBank(100)).outputs).toMatchObject({
      bankCurrentA: expect.closeTo(288.675, 3),
      conductorCurrentA: expect.closeTo(389.711, 3),
    });
  });
});

describe('capacitor ratings', () => {
  test.each([
    ['no rating', {}, 50],
    ['no rating and a reactor', { detuningPercent: '7' }, 50],
    ['a higher voltage', { capacitorVoltage: '500' }, 32],
    ['a higher frequency', { capacitorFrequency: '60' }, 41.6667],
    [
      'the supply voltage and a reactor',
      { capacitorVoltage: '400', detuningPercent: '7' },
      53.7634,
    ],
    ['a voltage but no supply', { capacitorVoltage: '500', hasSupply: false }, 50],
  ])('a 50 kvar stage with %s', (_case, ratings, expectedKvar) => {
    const { outputs } = correctLoad(SUPPLY, createBank(50), ratings);
    expect(outputs.stageOutputKvar).toBeCloseTo(expectedKvar, 4);
  });

  test.each([
    [{ capacitorVoltage: '400' }, []],
    [{ capacitorVoltage: '399' }, ['capacitorOvervoltage']],
    [{ capacitorVoltage: '430', detuningPercent: '7' }, ['capacitorOvervoltage']],
    [{ capacitorVoltage: '500', detuningPercent: '20' }, []],
    [{ capacitorFrequency: '50', detuningPercent: '7' }, ['capacitorOvervoltage']],
    [{ detuningPercent: '7' }, []],
  ])('%j on 400 V warns of %j', (ratings, expectedCodes) => {
    expect(getWarningCodes(correctLoad(SUPPLY, createBank(50), ratings))).toEqual(expectedCodes);
  });
});

describe('detuning reactor', () => {
  test.each([
    ['5.67', 4.2, 210, 424.04],
    ['7', 3.78, 189, 430.11],
    ['14', 2.67, 134, 465.12],
  ])('%s %% is tuned to order %d', (detuningPercent, order, frequencyHz, voltageV) => {
    expect(correctLoad(SUPPLY, createBank(50), { detuningPercent }).outputs).toMatchObject({
      tuningOrder: expect.closeTo(order, 2),
      tuningFrequencyHz: expect.closeTo(frequencyHz, 0),
      capacitorTerminalVoltageV: expect.closeTo(voltageV, 2),
    });
  });

  test('0 % means no reactor', () => {
    const sections = [SUPPLY, TRANSFORMER, createBank(50)];
    expect(correctLoad(...sections, { detuningPercent: '0' }).outputs).toEqual(
      correctLoad(...sections).outputs,
    );
  });

  test('0.07 gets the suggestion of 7 %', () => {
    expect(bankFields.detuningPercent.getSuggestion(0.07).value).toBeCloseTo(7, 9);
  });
});

describe('minimum load', () => {
  // The bank is 3 × 75 kvar, and the load draws 0.75 kvar per kW.
  test.each([
    ['299', 'At most 2 stages may stay in'],
    ['100', 'At most 1 stage may stay in'],
    ['99', 'No stage may stay in'],
    ['0', 'No stage may stay in'],
  ])('at %s kW the warning says "%s"', (minimumLoad, expectedText) => {
    const result = correctLoad(createBank(75), { minimumLoad });
    expect(getWarningCodes(result)).toEqual(['leadingAtMinimumLoad']);
    expect(getFirstWarningText(result)).toContain(expectedText);
  });

  test('a load that draws exactly the output of the bank gets no warning', () => {
    expect(correctLoad(createBank(75), { minimumLoad: '300' }).warnings).toEqual([]);
  });

  test('a minimum above the load is refused', () => {
    expect(getLoadErrors(createBank(75), { minimumLoad: '401' })).toMatchObject([
      { field: 'minimumLoad', code: 'minimumLoadAboveLoad' },
    ]);
  });
});

describe('steps of the stage table', () => {
  const listExplainedStages = ({ steps }) =>
    steps.filter(({ symbol }) => symbol === 'Q_k').map(({ operands }) => operands.k);

  test('a bank of six stages explains every row before the full bank', () => {
    expect(listExplainedStages(correctLoad(createBank(30, 6)))).toEqual([1, 2, 3, 4, 5]);
  });

  test('a larger bank explains its first row and those near resonance', () => {
    // 120 kvar gives order 12.91; 160 and 180 kvar give 11.18 and 10.54.
    const result = correctLoad(TRANSFORMER, createBank(20, 12));
    expect(listExplainedStages(result)).toEqual([1, 6, 8, 9]);
  });
});
