import { formatText, getWarningCodes } from '../../../../test/calculate';
import { BILL, correctLoad, createBank, getLoadErrors } from '../../../../test/powerFactorInputs';
import { describeWarning } from '../../core/describeResult';

const UNITY_TARGET = { targetPowerFactor: '1' };
const KVA_TARIFF = { hasSavings: true, tariffType: 'kvaDemand', tariffRate: '10' };
const ADJUSTED_TARIFF = {
  ...KVA_TARIFF,
  tariffType: 'adjustedDemand',
  thresholdPowerFactor: '0.9',
};
// A threshold of 0.96 allows 7 ÷ 24 kvarh per kWh.
const ENERGY_TARIFF = {
  hasSavings: true,
  tariffType: 'excessReactiveEnergy',
  tariffRate: '0.03',
  thresholdPowerFactor: '0.96',
};

describe('monthly saving', () => {
  test.each([
    ['kVA demand, 500 to 400 kVA', [KVA_TARIFF, UNITY_TARGET], 1000],
    ['kVA demand, with the bank and not the target', [KVA_TARIFF, createBank(300)], 1000],
    ['kVA demand, with a bank that leads by 90 kvar', [KVA_TARIFF, createBank(390)], 900],
    ['adjusted demand, 450 to 400 kW', [ADJUSTED_TARIFF], 500],
    [
      'adjusted demand, target below the threshold',
      [ADJUSTED_TARIFF, { targetPowerFactor: '0.85' }],
      264.71,
    ],
    ['excess energy, all of it removed', [BILL, ENERGY_TARIFF, UNITY_TARGET], 2200],
    ['excess energy, 40,000 kvarh removed', [BILL, ENERGY_TARIFF, createBank(100, 1)], 1200],
    ['excess energy, leading within the allowance', [BILL, ENERGY_TARIFF, createBank(390)], 2200],
    ['excess energy, leading beyond the allowance', [BILL, ENERGY_TARIFF, createBank(500)], 1200],
  ])('%s', (_case, sections, expectedSaving) => {
    expect(correctLoad(...sections).outputs.monthlySaving).toBeCloseTo(expectedSaving, 2);
  });

  test('a year is twelve months', () => {
    expect(correctLoad(KVA_TARIFF, UNITY_TARGET).outputs.yearlySaving).toBe(12_000);
  });
});

describe('payback', () => {
  test.each([
    ['2500', '2.5 months'],
    ['1000', '1 month'],
    ['0', '0 months'],
  ])('a cost of %s at 1,000 a month takes %s', (installedCost, expectedText) => {
    const { highlights } = correctLoad(KVA_TARIFF, UNITY_TARGET, { installedCost });
    expect(formatText(highlights[0].value)).toBe(expectedText);
  });

  test('needs an installed cost', () => {
    expect(correctLoad(KVA_TARIFF).outputs).not.toHaveProperty('paybackMonths');
  });

  test.each([
    [
      'the threshold is already met',
      [ADJUSTED_TARIFF, { thresholdPowerFactor: '0.7' }],
      0,
      'already meets',
    ],
    [
      'the load is exactly at the threshold',
      [BILL, ENERGY_TARIFF, { thresholdPowerFactor: '0.8' }],
      0,
      'already meets',
    ],
    ['the bank mirrors the load', [KVA_TARIFF, createBank(600)], 0, 'The bank leads'],
    [
      'the bank raises the demand to 850 kVA',
      [KVA_TARIFF, createBank(1050)],
      -3500,
      'The bank leads',
    ],
  ])('is absent, with the reason, when %s', (_case, sections, expectedSaving, expectedReason) => {
    const { outputs, warnings } = correctLoad(...sections, { installedCost: '5000' });
    const warning = warnings.find(({ code }) => code === 'noSaving');
    expect(outputs.monthlySaving).toBeCloseTo(expectedSaving, 9);
    expect(outputs).not.toHaveProperty('paybackMonths');
    expect(formatText(describeWarning(warning).body)).toContain(expectedReason);
  });
});

describe('the energy tariff', () => {
  test('is refused without a utility bill', () => {
    expect(getLoadErrors(ENERGY_TARIFF)).toMatchObject([
      { field: 'tariffType', code: 'tariffNeedsBill' },
    ]);
  });

  test.each([
    ['744', []],
    ['745', ['billLongerThanMonth']],
  ])('with a bill of %s hours warns of %j', (operatingHours, expectedCodes) => {
    const result = correctLoad(BILL, ENERGY_TARIFF, { operatingHours });
    expect(getWarningCodes(result)).toEqual(expectedCodes);
  });
});

test('a threshold tariff requires its threshold', () => {
  expect(getLoadErrors(ADJUSTED_TARIFF, { thresholdPowerFactor: '' })).toMatchObject([
    { field: 'thresholdPowerFactor', code: 'required' },
  ]);
});
