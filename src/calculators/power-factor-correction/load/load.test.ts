import { calculateResult, formatText, getWarningCodes } from '../../../../test/calculate';
import { BILL, correctLoad, getLoadErrors, LOAD, SUPPLY } from '../../../../test/powerFactorInputs';

const getAssumptionCodes = (result) => result.assumptions.map(({ code }) => code);

describe('compensation', () => {
  test('500 kW from 0.75 to 0.90 needs 198.80 kvar', () => {
    const load = { activePower: '500', initialPowerFactor: '0.75', targetPowerFactor: '0.90' };
    expect(correctLoad(load).outputs.compensationKvar).toBeCloseTo(198.8, 2);
  });

  test('a target of 1 cancels all reactive power', () => {
    expect(correctLoad({ targetPowerFactor: '1' }).outputs).toMatchObject({
      compensationKvar: expect.closeTo(300, 9),
      targetApparentPowerKva: 400,
      releasedCapacityKva: 100,
      lossReductionPercent: expect.closeTo(36, 9),
    });
  });

  test('the target defaults to 0.95', () => {
    const { outputs } = correctLoad({ targetPowerFactor: undefined });
    expect(outputs.compensationKvar).toBeCloseTo(168.526, 3);
  });

  test.each(['.', ','])('0,9 is 0.9 on a device whose separator is "%s"', (separator) => {
    const formValues = { ...LOAD, targetPowerFactor: '0,9' };
    const { outputs } = calculateResult('power-factor-correction', formValues, separator);
    expect(outputs.compensationKvar).toBeCloseTo(106.271, 3);
  });

  test('the triangle is drawn from the present and the target powers', () => {
    expect(correctLoad({ targetPowerFactor: '1' }).figures[0]).toMatchObject({
      activePowerKw: 400,
      initial: { apparentPowerKva: 500, reactivePowerKvar: expect.closeTo(300, 9) },
      corrected: { apparentPowerKva: 400, reactivePowerKvar: 0 },
    });
  });

  test('the three standing cautions are always stated', () => {
    expect(getAssumptionCodes(correctLoad())).toEqual(
      expect.arrayContaining(['displacementOnly', 'storedCharge', 'generatorSupply']),
    );
  });

  test('the fields of sections that are not added are ignored', () => {
    const result = correctLoad({ voltage: 'x', stageSize: '-1', tariffRate: 'x' });
    expect(result).toEqual(correctLoad());
  });
});

describe('a load that needs no correction', () => {
  test.each([
    ['is above the target', { initialPowerFactor: '0.97' }],
    ['equals the target', { initialPowerFactor: '0.95' }],
    ['is at unity', { initialPowerFactor: '1', targetPowerFactor: '1' }],
    ['has no reactive energy', { ...BILL, reactiveEnergy: '0' }],
    ['has no reactive power', { loadMode: 'reactivePower', reactivePower: '0' }],
    ['works out at exactly the target', { ...BILL, targetPowerFactor: '0.8' }],
  ])('is refused on the target field when it %s', (_case, load) => {
    expect(getLoadErrors(load)).toMatchObject([
      { field: 'targetPowerFactor', code: 'noCorrectionNeeded' },
    ]);
  });

  test('gets a message with its present power factor', () => {
    expect(formatText(getLoadErrors({ initialPowerFactor: '0.97' })[0])).toBe(
      'The present PF of 0.97 already meets this target, so no correction is needed.',
    );
  });
});

describe('load modes', () => {
  test.each([
    ['utilityBill', BILL],
    ['utilityBill with a demand', { ...BILL, operatingHours: '', peakDemand: '400' }],
    ['apparentPower', { loadMode: 'apparentPower', apparentPower: '500' }],
    ['reactivePower', { loadMode: 'reactivePower', reactivePower: '300' }],
    ['activePower in MW', { activePower: '0.4', activePowerUnit: 'MW' }],
    [
      'measured on a single phase',
      { ...SUPPLY, loadMode: 'measured', phaseCount: '1', current: '1250' },
    ],
  ])('%s describes the same 400 kW at 0.8', (_mode, load) => {
    expect(correctLoad(load).outputs).toMatchObject({
      activePowerKw: expect.closeTo(400, 9),
      initialPowerFactor: expect.closeTo(0.8, 9),
      initialApparentPowerKva: expect.closeTo(500, 9),
      compensationKvar: expect.closeTo(168.526, 3),
    });
  });

  test('a three-phase measurement includes √3, even with the supply switch off', () => {
    const measurement = { loadMode: 'measured', current: '100', hasSupply: false };
    expect(correctLoad(SUPPLY, measurement).outputs.activePowerKw).toBeCloseTo(55.4256, 4);
  });

  test('a measurement requires the supply fields', () => {
    const errors = getLoadErrors({ loadMode: 'measured', current: '100' });
    expect(errors.map(({ field }) => field)).toEqual(['phaseCount', 'voltage', 'frequency']);
  });

  test('the peak demand takes precedence over the operating hours', () => {
    expect(correctLoad(BILL, { peakDemand: '600' }).outputs.activePowerKw).toBe(600);
  });

  test('a peak demand states that the average power factor is assumed at peak', () => {
    const result = correctLoad(BILL, { peakDemand: '600' });
    expect(getAssumptionCodes(result)).toContain('averagePowerFactorAtPeak');
  });
});

test.each([
  ['a bill without demand or hours', { ...BILL, operatingHours: '' }, 'operatingHours', 'required'],
  [
    'a negative reactive energy',
    { ...BILL, reactiveEnergy: '-5' },
    'reactiveEnergy',
    'leadingLoad',
  ],
  [
    'a power factor in percent',
    { initialPowerFactor: '85' },
    'initialPowerFactor',
    'powerFactorAsPercent',
  ],
  ['a power factor of 0', { initialPowerFactor: '0' }, 'initialPowerFactor', 'powerFactorRange'],
  ['a target above 1', { targetPowerFactor: '1.2' }, 'targetPowerFactor', 'powerFactorRange'],
  [
    'an average power above 10 GW',
    { ...BILL, operatingHours: '0.01' },
    'operatingHours',
    'solvedValueTooLarge',
  ],
])('%s is refused', (_case, load, field, code) => {
  expect(getLoadErrors(load)).toMatchObject([{ field, code }]);
});

test('a bill in MWh and Mvarh gives the power factor of the same bill in kWh and kvarh', () => {
  const energies = {
    activeEnergy: '160',
    activeEnergyUnit: 'MWh',
    reactiveEnergy: '120',
    reactiveEnergyUnit: 'Mvarh',
  };
  expect(correctLoad(BILL, energies).outputs.initialPowerFactor).toBeCloseTo(0.8, 9);
});

test.each([
  ['40', ['demandTooLow']],
  ['400', []],
])(
  'a bill of 160,000 kWh with a peak of %s kW gives the warnings %j',
  (peakDemand, expectedCodes) => {
    expect(getWarningCodes(correctLoad(BILL, { peakDemand }))).toEqual(expectedCodes);
  },
);
