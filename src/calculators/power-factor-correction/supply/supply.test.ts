import { getWarningCodes } from '../../../../test/calculate';
import { correctLoad, getLoadErrors, SUPPLY } from '../../../../test/powerFactorInputs';

test('175 kvar at 480 V and 60 Hz is 671.6 µF in delta and 2,014.8 µF in star', () => {
  const load = { loadMode: 'reactivePower', reactivePower: '175', targetPowerFactor: '1' };
  expect(correctLoad(load, SUPPLY, { voltage: '480', frequency: '60' }).outputs).toMatchObject({
    deltaCapacitanceUf: expect.closeTo(671.6, 1),
    starCapacitanceUf: expect.closeTo(2014.8, 1),
  });
});

test('single-phase currents have no √3', () => {
  expect(correctLoad(SUPPLY, { phaseCount: '1', targetPowerFactor: '1' }).outputs).toMatchObject({
    initialCurrentA: 1250,
    targetCurrentA: 1000,
    capacitorCurrentA: expect.closeTo(750, 9),
  });
});

test.each([
  ['1', ['capacitanceUf']],
  ['3', ['starCapacitanceUf', 'deltaCapacitanceUf']],
])('a %s-phase supply gives %j', (phaseCount, expectedNames) => {
  const { outputs } = correctLoad(SUPPLY, { phaseCount });
  expect(Object.keys(outputs).filter((name) => name.endsWith('Uf'))).toEqual(expectedNames);
});

test.each([
  ['3', ['lineToNeutralVoltage']],
  ['1', []],
])('277 V on %s phases warns of %j', (phaseCount, expectedCodes) => {
  const result = correctLoad(SUPPLY, { phaseCount, voltage: '277' });
  expect(getWarningCodes(result)).toEqual(expectedCodes);
});

test('a line current above 100 kA is refused', () => {
  expect(getLoadErrors(SUPPLY, { voltage: '0.4' })).toMatchObject([
    { field: 'voltage', code: 'solvedValueTooLarge' },
  ]);
});
