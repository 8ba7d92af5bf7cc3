import { createConductor, ROUND_CIRCUIT } from '../../../test/cableFixtures';
import {
  calculateErrors,
  calculateResult,
  formatText,
  getCheckStatus,
  getWarningCodes,
} from '../../../test/calculate';
import { describeWarning } from '../core/describeResult';

function createFormValues(formValues = {}, conductor = {}) {
  return { ...ROUND_CIRCUIT, current: '50', conductor: createConductor(conductor), ...formValues };
}

const calculateDrop = (formValues?, conductor?) =>
  calculateResult('voltage-drop', createFormValues(formValues, conductor));
const calculateDropErrors = (formValues?, conductor?) =>
  calculateErrors('voltage-drop', createFormValues(formValues, conductor));
const formatHighlights = (result) => result.highlights.map(({ value }) => formatText(value));

describe('outputs', () => {
  test.each([
    ['1', 6.437],
    ['0.9', 5.887],
    ['0.8', 5.279],
  ])('120 V, 16 A and 100 ft at PF %s drop %f V', (powerFactor, expectedDropV) => {
    const { outputs } = calculateDrop(
      { voltage: '120', current: '16', length: '100', lengthUnit: 'ft', powerFactor },
      { resistanceOhmPerKm: 6.6, reactanceOhmPerKm: 0.22 },
    );
    expect(outputs.dropV).toBeCloseTo(expectedDropV, 3);
  });

  test.each([
    ['dropV', 4],
    ['dropPercent', 2],
    ['loadVoltageV', 196],
    ['powerLossW', 200],
    ['maximumLengthM', 30],
  ])('a single-phase run has %s %f', (name, expectedValue) => {
    expect(calculateDrop().outputs[name]).toBeCloseTo(expectedValue, 9);
  });

  test.each([
    ['dropV', 3.4641],
    ['powerLossW', 300],
  ])('a three-phase run has %s %f', (name, expectedValue) => {
    expect(calculateDrop({ phaseCount: '3' }).outputs[name]).toBeCloseTo(expectedValue, 4);
  });

  test.each([
    ['dropV', 2],
    ['powerLossW', 100],
    ['usableAmpacityA', 200],
  ])('two parallel sets have %s %f', (name, expectedValue) => {
    expect(calculateDrop({ parallelSetCount: '2' }).outputs[name]).toBeCloseTo(expectedValue, 9);
  });

  test.each([
    ['dropPercent', 2],
    ['totalDropPercent', 6],
    ['loadVoltageV', 188],
    ['maximumLengthM', 10],
  ])('with 4 percent upstream, %s is %f', (name, expectedValue) => {
    expect(calculateDrop({ upstreamDropPercent: '4' }).outputs[name]).toBeCloseTo(expectedValue, 9);
  });

  test('the longest run is 0 where the upstream drop exceeds the total limit', () => {
    expect(calculateDrop({ upstreamDropPercent: '6' }).outputs.maximumLengthM).toBe(0);
  });

  test('the longest run is shown in the entered unit', () => {
    const result = calculateDrop({ length: '50', lengthUnit: 'ft' });
    expect(formatHighlights(result)[2]).toBe('98.43 ft');
  });

  test('an AWG size is shown with its mm² equivalent', () => {
    const { headline } = calculateDrop({}, { sizeLabel: '6', sizeSystem: 'AWG', areaMm2: 13.3 });
    expect(formatText(headline.caption)).toBe('6 AWG Cu · 13.3 mm² · 50 A · 200 V · 20 m one way');
  });

  test('the details give the conductor data with its pack and source note', () => {
    const { entries, conductorSource } = calculateDrop({}, { ampacityA: null }).details.at(-1);
    expect([...entries, conductorSource].map(({ value }) => formatText(value))).toEqual([
      '10 mm²',
      '2 Ω/km',
      '0 Ω/km',
      'Not given',
      'Site data',
      'Datasheet 12',
    ]);
  });
});

describe('drop limits', () => {
  test.each([
    [3, []],
    [3.001, ['branchDropExceeded']],
    [5, ['branchDropExceeded']],
    [5.001, ['branchDropExceeded', 'totalDropExceeded']],
    [10, ['branchDropExceeded', 'totalDropExceeded']],
    [10.001, ['branchDropExceeded', 'totalDropExceeded', 'approximationInvalid']],
  ])('a drop of %f percent warns of %j', (resistanceOhmPerKm, expectedCodes) => {
    expect(getWarningCodes(calculateDrop({}, { resistanceOhmPerKm }))).toEqual(expectedCodes);
  });

  test('a run within every limit passes', () => {
    expect(calculateDrop().status).toBe('pass');
  });

  test('a total drop equal to its limit passes', () => {
    expect(calculateDrop({ upstreamDropPercent: '3' }).status).toBe('pass');
  });

  test('0.1 % upstream and a drop of 0.2 % pass a total limit of 0.3 %', () => {
    const formValues = { upstreamDropPercent: '0.1', totalLimitPercent: '0.3' };
    const conductor = { sizeLabel: '95', areaMm2: 95, resistanceOhmPerKm: 0.2 };
    expect(calculateDrop(formValues, conductor).status).toBe('pass');
  });

  test('the upstream drop counts against the total limit only', () => {
    const result = calculateDrop({ upstreamDropPercent: '3.5' });
    expect(getWarningCodes(result)).toEqual(['totalDropExceeded']);
  });

  test.each([
    ['0', 'This run alone drops 6 %'],
    ['1', '1 % upstream and 6 % on this run make 7 %'],
  ])(
    'with %s percent upstream, the total warning says "%s"',
    (upstreamDropPercent, expectedText) => {
      const { warnings } = calculateDrop({ upstreamDropPercent }, { resistanceOhmPerKm: 6 });
      const warning = warnings.find(({ code }) => code === 'totalDropExceeded');
      expect(formatText(describeWarning(warning).body)).toContain(expectedText);
    },
  );

  test('the limits are editable', () => {
    expect(getCheckStatus(calculateDrop({ branchLimitPercent: '1.5' }), 'branchDrop')).toBe(
      'warning',
    );
  });

  test('a drop just above its limit is not displayed as equal to it', () => {
    const { headline } = calculateDrop({}, { resistanceOhmPerKm: 3.0001 });
    expect(formatText(headline.value)).toBe('3.0001 %');
  });

  test('120 V on three phases warns that it may be line to neutral', () => {
    const result = calculateDrop({ phaseCount: '3', voltage: '120' });
    expect(getWarningCodes(result)).toEqual(['lineToNeutralVoltage']);
  });
});

describe('ampacity', () => {
  test('a current equal to the usable ampacity passes', () => {
    expect(getCheckStatus(calculateDrop({ deratingFactor: '0.5' }), 'ampacity')).toBe('pass');
  });

  test('a current above the derated ampacity fails the result', () => {
    expect(calculateDrop({ deratingFactor: '0.45' }).status).toBe('fail');
  });

  test('the warning gives the excess', () => {
    const [warning] = calculateDrop({}, { ampacityA: 45 }).warnings;
    expect(warning.code).toBe('ampacityExceeded');
    expect(formatText(describeWarning(warning).title)).toBe('Ampacity exceeded by 5 A');
  });

  test.each([null, undefined])('an ampacity of %p never passes', (ampacityA) => {
    expect(calculateDrop({}, { ampacityA }).status).toBe('notChecked');
  });
});

describe('missing reactance', () => {
  const calculateWithoutReactance = (powerFactor, resistanceOhmPerKm = 2) =>
    calculateDrop({ powerFactor }, { resistanceOhmPerKm, reactanceOhmPerKm: null });

  test('raises a warning below unity power factor', () => {
    expect(getWarningCodes(calculateWithoutReactance('0.8'))).toEqual(['reactanceMissing']);
  });

  test('is also an omitted value', () => {
    const result = calculateDrop({ powerFactor: '0.8' }, { reactanceOhmPerKm: undefined });
    expect(getWarningCodes(result)).toEqual(['reactanceMissing']);
  });

  test('makes the drop a lower bound', () => {
    expect(formatText(calculateWithoutReactance('0.8').headline.value)).toBe('≥ 1.6 %');
  });

  test('makes the load voltage and the longest run upper bounds', () => {
    expect(formatHighlights(calculateWithoutReactance('0.8'))).toEqual([
      '≥ 3.2 V',
      '≤ 196.8 V',
      '≤ 37.5 m',
    ]);
  });

  test.each(['branchDrop', 'totalDrop'])('keeps %s from passing', (checkId) => {
    expect(getCheckStatus(calculateWithoutReactance('0.8'), checkId)).toBe('notChecked');
  });

  test('still reports a limit that resistance alone exceeds', () => {
    expect(getCheckStatus(calculateWithoutReactance('0.8', 4), 'branchDrop')).toBe('warning');
  });

  test('does not matter at unity power factor', () => {
    expect(calculateWithoutReactance('1').status).toBe('pass');
  });
});

describe('errors', () => {
  test.each([
    ['equal to the supply', {}, 100],
    ['above the supply', {}, 150],
    ['that reaches the supply with the upstream drop', { upstreamDropPercent: '4' }, 96],
  ])('a drop %s is refused', (_name, formValues, resistanceOhmPerKm) => {
    expect(calculateDropErrors(formValues, { resistanceOhmPerKm })).toMatchObject([
      { field: 'length', code: 'dropExceedsSupply' },
    ]);
  });

  test.each([
    { resistanceOhmPerKm: 0 },
    { resistanceOhmPerKm: -2 },
    { resistanceOhmPerKm: undefined },
    { reactanceOhmPerKm: -0.1 },
    { ampacityA: NaN },
  ])('a conductor with %p is refused', (conductor) => {
    expect(calculateDropErrors({}, conductor)).toMatchObject([{ field: 'conductor' }]);
  });

  test('the system and the power factor have no default', () => {
    const errors = calculateDropErrors({ phaseCount: undefined, powerFactor: undefined });
    expect(errors.map(({ field }) => field)).toEqual(['phaseCount', 'powerFactor']);
  });

  test.each([
    [{ length: '100.1', lengthUnit: 'km' }, 'length', 'aboveMaximum'],
    [{ parallelSetCount: '1.5' }, 'parallelSetCount', 'notInteger'],
    [{ deratingFactor: '1.25' }, 'deratingFactor', 'aboveMaximum'],
    [{ deratingFactor: '80' }, 'deratingFactor', 'factorAsPercent'],
    [{ upstreamDropPercent: '-1' }, 'upstreamDropPercent', 'belowMinimum'],
    [{ conductor: undefined }, 'conductor', 'conductorRequired'],
  ])('%j is refused', (formValues, field, code) => {
    expect(calculateDropErrors(formValues)).toMatchObject([{ field, code }]);
  });
});

describe('a 6 AWG copper row from a datasheet that gives 0.491 Ω/kft', () => {
  const SIZE = { sizeLabel: '6', sizeSystem: 'AWG', areaMm2: 13.3 };

  test('does not pass if that number was entered as Ω/km', () => {
    const result = calculateDrop({}, { ...SIZE, resistanceOhmPerKm: 0.491 });
    expect(result).toMatchObject({ status: 'warning', warnings: [{ code: 'resistanceTooLow' }] });
  });

  test('shows the number as it was typed, and as the steps use it', () => {
    const result = calculateDrop({}, { ...SIZE, resistanceOhmPerKm: 0.491 / 0.3048 });
    const [, resistance] = result.details.at(-1).entries;
    expect(formatText(resistance.value)).toBe('0.491 Ω/kft = 1.611 Ω/km');
  });
});
