import { formatText, getCheckStatus, getWarningCodes } from '../../../../test/calculate';
import {
  correctLoad,
  createBank,
  getLoadErrors,
  TRANSFORMER,
} from '../../../../test/powerFactorInputs';
import { describeWarning } from '../../core/describeResult';

/** With `TRANSFORMER`, this halves the short-circuit power to 10,000 kVA. */
const UPSTREAM = { upstreamShortCircuitPower: '20' };

function getResonanceText(result) {
  const warning = result.warnings.find(({ code }) => code === 'harmonicResonance');
  return formatText(describeWarning(warning).body);
}

const getAssumptionCodes = (result) => result.assumptions.map(({ code }) => code);

describe('short-circuit power', () => {
  test.each([
    [{}, 20_000],
    [UPSTREAM, 10_000],
    [{ upstreamShortCircuitPower: '20000', upstreamShortCircuitPowerUnit: 'kVA' }, 10_000],
  ])('with %j is %d kVA', (upstream, expectedKva) => {
    expect(correctLoad(TRANSFORMER, upstream).outputs.shortCircuitKva).toBeCloseTo(expectedKva, 6);
  });

  test('an impedance typed as a fraction gets the likely percentage', () => {
    const [error] = getLoadErrors(TRANSFORMER, { transformerImpedancePercent: '0.0575' });
    expect(formatText(error)).toBe(
      'That looks like a per-unit value. Enter it in percent: did you mean 5.75?',
    );
  });
});

describe('resonance', () => {
  test.each([
    [2.49, 'pass'],
    [2.5, 'warning'],
    [4, 'pass'],
    [5, 'warning'],
    [7.5, 'warning'],
    [7.51, 'pass'],
    [9, 'pass'],
    [10.5, 'warning'],
    [13.5, 'warning'],
    [17, 'pass'],
  ])('at order %d the check is "%s"', (order, expectedStatus) => {
    const result = correctLoad(TRANSFORMER, UPSTREAM, createBank(10_000 / order ** 2, 1));
    expect(getCheckStatus(result, 'resonance')).toBe(expectedStatus);
    expect(getWarningCodes(result).includes('harmonicResonance')).toBe(
      expectedStatus === 'warning',
    );
  });

  test('without a bank, the required compensation is checked', () => {
    const result = correctLoad(TRANSFORMER);
    expect(result.outputs.resonanceOrder).toBeCloseTo(10.894, 3);
    expect(getResonanceText(result)).toContain('order ≤ 10.89 (168.5 kvar)');
  });

  test('without a bank, a reactor left in the form has no effect', () => {
    const { outputs } = correctLoad(TRANSFORMER, { detuningPercent: '7' });
    expect(outputs.resonanceOrder).toBeCloseTo(10.894, 3);
  });

  test('without the upstream power, a clear order is an unchecked upper bound', () => {
    const { checks } = correctLoad(TRANSFORMER, createBank(250));
    expect(checks[0]).toMatchObject({ id: 'resonance', status: 'notChecked', bound: 'atMost' });
  });

  test('consecutive stages near one harmonic are given as a range', () => {
    const result = correctLoad(TRANSFORMER, UPSTREAM, createBank(20, 11));
    expect(getResonanceText(result)).toContain('orders 7.454 to 6.742 (9 to 11 stages)');
  });
});

describe('resonance with a reactor', () => {
  test.each([
    ['7 % and a small bank, source unknown', '7', 50, {}, 'notChecked'],
    ['7 % and a small bank, source known', '7', 50, UPSTREAM, 'pass'],
    ['7 % at order 3.36', '7', 400, {}, 'warning'],
    ['14 % at order 2.65, source unknown', '14', 50, {}, 'pass'],
    ['4.5 % at order 4.6, tuned below the 5th', '4.5', 50, {}, 'notChecked'],
    ['3 % at order 5.02, tuned above the 5th', '3', 200, {}, 'warning'],
  ])('%s', (_case, detuningPercent, bankKvar, upstream, expectedStatus) => {
    const result = correctLoad(TRANSFORMER, upstream, createBank(bankKvar, 1), { detuningPercent });
    expect(getCheckStatus(result, 'resonance')).toBe(expectedStatus);
  });

  test('near order 3, the warning says that this is normal and when to use 14 %', () => {
    const result = correctLoad(TRANSFORMER, createBank(400, 1), { detuningPercent: '7' });
    expect(getResonanceText(result)).toMatch(/normal for 5.67 % and 7 % reactors.*use 14 %/);
    expect(getResonanceText(result)).not.toContain('consider 7 %');
  });
});

describe('voltage rise', () => {
  test.each([
    [300, UPSTREAM, 'pass'],
    [301, UPSTREAM, 'warning'],
    [600, {}, 'notChecked'],
    [601, {}, 'warning'],
  ])('%d kvar with %j is "%s"', (bankKvar, upstream, expectedStatus) => {
    const result = correctLoad(TRANSFORMER, upstream, createBank(bankKvar, 1));
    expect(getCheckStatus(result, 'voltageRise')).toBe(expectedStatus);
    expect(getWarningCodes(result).includes('voltageRise')).toBe(expectedStatus === 'warning');
  });
});

describe('loading', () => {
  test.each([
    ['the target', { targetPowerFactor: '1' }, 40],
    ['a leading bank', createBank(600), 50],
  ])('after correction is that of %s', (_case, correction, expectedPercent) => {
    expect(correctLoad(TRANSFORMER, correction).outputs).toMatchObject({
      initialLoadingPercent: 50,
      correctedLoadingPercent: expect.closeTo(expectedPercent, 9),
    });
  });

  test.each([
    ['500', []],
    ['400', ['overloadedWithoutCapacitors']],
    ['399', ['transformerOverloaded']],
  ])('500 kVA corrected to 400 kVA on %s kVA warns of %j', (transformerRating, expectedCodes) => {
    const result = correctLoad(TRANSFORMER, { transformerRating, targetPowerFactor: '1' });
    expect(getWarningCodes(result).filter((code) => /overloaded/i.test(code))).toEqual(
      expectedCodes,
    );
  });
});

describe('guidance on 1,000 kVA', () => {
  test.each([
    [150, 'fixedBank'],
    [151, 'automaticBank'],
  ])('for %d kvar is %s', (bankKvar, expectedCode) => {
    const result = correctLoad(TRANSFORMER, createBank(bankKvar, 1));
    expect(getAssumptionCodes(result)).toContain(expectedCode);
  });

  test.each([
    ['0', 'standardCapacitors'],
    ['150', 'standardCapacitors'],
    ['151', 'overratedCapacitors'],
    ['250', 'overratedCapacitors'],
    ['251', 'detunedCapacitors'],
    ['500', 'detunedCapacitors'],
    ['501', 'harmonicFilters'],
  ])('for %s kVA of nonlinear load is %s', (nonlinearLoad, expectedCode) => {
    expect(getAssumptionCodes(correctLoad(TRANSFORMER, { nonlinearLoad }))).toContain(expectedCode);
  });
});
