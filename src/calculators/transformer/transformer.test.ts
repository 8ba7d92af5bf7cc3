import * as fc from 'fast-check';

import {
  calculateErrors,
  calculateResult,
  formatText,
  getCheckStatus,
  getWarningCodes,
} from '../../../test/calculate';

const NAMEPLATE = { phaseCount: '3', ratedPower: '500', secondaryVoltage: '400' };

const calculate = (changes = {}) => calculateResult('transformer', { ...NAMEPLATE, ...changes });
const getErrors = (changes) => calculateErrors('transformer', { ...NAMEPLATE, ...changes });
const calculateLoad = (apparentPower) => calculate({ loadMode: 'apparentPower', apparentPower });

describe('nameplate', () => {
  test('alone, it gives the secondary current', () => {
    const { outputs } = calculate();
    expect(outputs).toEqual({ ratedPowerKva: 500, secondaryCurrentA: expect.closeTo(721.688, 3) });
  });

  test('alone, it has no status', () => {
    expect(calculate().status).toBeNull();
  });

  test('a single-phase current has no √3', () => {
    const { outputs } = calculate({ phaseCount: '1', ratedPower: '25', secondaryVoltage: '240' });
    expect(outputs.secondaryCurrentA).toBeCloseTo(104.167, 3);
  });

  test('a primary voltage in kV gives the primary current', () => {
    const { outputs } = calculate({ primaryVoltage: '11', primaryVoltageUnit: 'kV' });
    expect(outputs.primaryCurrentA).toBeCloseTo(26.2432, 4);
  });

  test('the rating follows from the rated secondary current', () => {
    const { headline } = calculate({ solveFor: 'ratedPower', ratedSecondaryCurrent: '1000' });
    expect(formatText(headline.value)).toBe('692.8 kVA');
  });

  test('the phase count has no default', () => {
    expect(getErrors({ phaseCount: undefined })).toMatchObject([{ field: 'phaseCount' }]);
  });

  test.each(['secondaryVoltage', 'primaryVoltage'])(
    'a %s of 277 V warns of a line-to-neutral voltage',
    (name) => {
      expect(getWarningCodes(calculate({ [name]: '277' }))).toEqual(['lineToNeutralVoltage']);
    },
  );

  test('a solved current above 100,000 A is refused', () => {
    expect(getErrors({ secondaryVoltage: '0.4' })).toMatchObject([
      { field: 'secondaryVoltage', code: 'solvedValueTooLarge' },
    ]);
  });

  test('solving for the rating inverts solving for the current', () => {
    const nameplates = fc.record({
      phaseCount: fc.constantFrom('1', '3'),
      ratedPower: fc.integer({ min: 1, max: 10_000 }).map(String),
      secondaryVoltage: fc.integer({ min: 100, max: 35_000 }).map(String),
    });
    const property = fc.property(nameplates, (nameplate) => {
      const ratedSecondaryCurrent = String(calculate(nameplate).outputs.secondaryCurrentA);
      const { outputs } = calculate({
        ...nameplate,
        solveFor: 'ratedPower',
        ratedSecondaryCurrent,
      });
      expect(outputs.ratedPowerKva / Number(nameplate.ratedPower)).toBeCloseTo(1, 9);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('fault current', () => {
  test('it states the infinite source', () => {
    const { assumptions } = calculate({ impedancePercent: '4' });
    expect(assumptions.map(({ code }) => code)).toContain('infiniteSource');
  });

  test('it may exceed 100,000 A', () => {
    const { outputs } = calculate({ ratedPower: '4000', impedancePercent: '5' });
    expect(outputs.faultCurrentA).toBeCloseTo(115_470, 0);
  });

  test('a per-unit impedance is refused with the percentage', () => {
    const [error] = getErrors({ impedancePercent: '0.0575' });
    expect(formatText(error)).toContain('did you mean 5.75?');
  });
});

describe('loading', () => {
  test('a load current is taken on the secondary', () => {
    const { outputs } = calculate({ loadMode: 'loadCurrent', loadCurrent: '500' });
    expect(outputs.loadKva).toBeCloseTo(346.41, 2);
    expect(outputs.loadingPercent).toBeCloseTo(69.282, 3);
  });

  test('exactly 100 % passes with no spare capacity', () => {
    // 350 ÷ 0.7 is 500.00000000000006 in floating point.
    const result = calculate({ loadMode: 'activePower', activePower: '350', powerFactor: '0.7' });
    expect(result.outputs.spareCapacityKva).toBe(0);
    expect(result.status).toBe('pass');
  });

  test('kW within the rating overloads at a low power factor', () => {
    const result = calculate({ loadMode: 'activePower', activePower: '480', powerFactor: '0.8' });
    expect(getCheckStatus(result, 'loading')).toBe('warning');
    expect(getWarningCodes(result)).toEqual(['transformerOverloaded']);
  });

  test('an overload has negative spare capacity', () => {
    expect(calculateLoad('600').outputs.spareCapacityKva).toBe(-100);
  });

  test('the caption of a slight overload does not read 100 %', () => {
    expect(formatText(calculateLoad('500.01').headline.caption)).toBe(
      'Overloaded at 100.002 % of its rating',
    );
  });
});
