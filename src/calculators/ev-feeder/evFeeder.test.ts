import { EXAMPLE_SNAPSHOTS } from '@/cable-packs/examplePack';

import { createConductor, createMetricConductor, ROUND_CIRCUIT } from '../../../test/cableFixtures';
import {
  calculateErrors,
  calculateResult,
  formatText,
  getWarningCodes,
} from '../../../test/calculate';
import { describeHeadline } from '../core/describeResult';

function createFormValues(formValues) {
  return { ...ROUND_CIRCUIT, chargerCurrent: '48', conductors: [createConductor()], ...formValues };
}

const calculateFeeder = (formValues = {}) =>
  calculateResult('ev-feeder', createFormValues(formValues));

function screenOption(conductor, formValues = {}) {
  const result = calculateFeeder({ conductors: [createConductor(conductor)], ...formValues });
  return result.conductorOptions[0];
}

test('a 48 A charger fails a 55 A row by 5 A', () => {
  expect(screenOption({ ampacityA: 55 })).toMatchObject({ status: 'fail', ampacityMarginA: -5 });
});

test('a single conductor is not called the smallest to pass', () => {
  expect(formatText(calculateFeeder().headline.label)).toBe('Conductor');
});

test('a 48 A charger passes a 60 A row', () => {
  expect(screenOption({ ampacityA: 60 })).toMatchObject({ status: 'pass', ampacityMarginA: 0 });
});

test.each([
  [55, true],
  [65, false],
])('the bar of a %d A row is past its mark at 60 A: %s', (ampacityA, isPastMark) => {
  const { end, marks } = screenOption({ ampacityA }).metrics[1].gauge;
  expect(end > marks[0]).toBe(isPastMark);
});

test('a row without ampacity is not checked and has no margin', () => {
  expect(screenOption({ ampacityA: null })).toMatchObject({
    status: 'notChecked',
    ampacityMarginA: null,
  });
});

test('the margin counts derating and parallel sets', () => {
  const option = screenOption({ ampacityA: 50 }, { deratingFactor: '0.8', parallelSetCount: '2' });
  expect(option.ampacityMarginA).toBe(20);
});

test('the drop is calculated at the load current, not the design current', () => {
  expect(screenOption({}).dropPercent).toBeCloseTo(1.92, 9);
});

test('the chargers add up', () => {
  expect(calculateFeeder({ chargerCount: '3' }).outputs).toMatchObject({
    loadCurrentA: 144,
    designCurrentA: 180,
  });
});

test('the continuous load factor can be changed', () => {
  expect(calculateFeeder({ continuousLoadFactor: '1' }).outputs.designCurrentA).toBe(48);
});

test('the assumption states both currents', () => {
  expect(formatText(calculateFeeder().assumptions[0])).toMatch(/at 60 A.*× 1\.25.*48 A/);
});

test.each([
  ['fail', 'Fails ampacity', { ampacityA: 55, resistanceOhmPerKm: 4 }, {}],
  ['fail', 'Fails ampacity', { ampacityA: 55, reactanceOhmPerKm: null }, { powerFactor: '0.9' }],
  ['fail', 'Drop exceeds supply', { ampacityA: null, resistanceOhmPerKm: 110 }, {}],
  ['warning', 'Drop above 3 %', { ampacityA: null, resistanceOhmPerKm: 4 }, {}],
  ['warning', 'Total above 5 %', {}, { upstreamDropPercent: '4' }],
  ['notChecked', 'No ampacity given', { ampacityA: null }, {}],
  ['notChecked', 'No reactance given', { reactanceOhmPerKm: null }, { powerFactor: '0.9' }],
  ['pass', 'Within limits', { reactanceOhmPerKm: null }, {}],
])('status %s is labeled "%s" for %j', (expectedStatus, expectedLabel, conductor, formValues) => {
  const { status, statusLabel } = screenOption(conductor, formValues);
  expect([status, formatText(statusLabel)]).toEqual([expectedStatus, expectedLabel]);
});

test('the headline is the smallest option that passes', () => {
  const conductors = [
    createMetricConductor(25, 0.8, 100),
    createMetricConductor(16, 1.25, 75),
    createMetricConductor(10, 2, 55),
  ];
  const { headline } = calculateFeeder({ conductors });
  expect(formatText(describeHeadline(headline))).toBe('16 mm² Cu');
});

test('where none passes, the warnings concern the nearest option', () => {
  const conductors = [createMetricConductor(4, 9, 30), createMetricConductor(10, 2, 55)];
  expect(getWarningCodes(calculateFeeder({ conductors }))).toEqual([
    'noConductorPasses',
    'ampacityExceeded',
  ]);
});

test('a drop above the supply fails the result instead of refusing the input', () => {
  const result = calculateFeeder({ length: '2', lengthUnit: 'km' });
  expect(result.status).toBe('fail');
  expect(getWarningCodes(result)).toContain('dropExceedsSupply');
});

test('steps distinguish options that share a size', () => {
  const conductors = [createConductor({ id: 'in-air' }), createConductor({ ampacityA: 70 })];
  const marginSteps = calculateFeeder({ conductors }).steps.filter(({ symbol }) => symbol === 'ΔI');
  expect(marginSteps.map(({ label }) => formatText(label))).toEqual([
    'Ampacity margin · 10 mm² Cu · 2 Ω/km · 100 A',
    'Ampacity margin · 10 mm² Cu · 2 Ω/km · 70 A',
  ]);
});

test('one unverified option makes the result unverified', () => {
  const conductors = [EXAMPLE_SNAPSHOTS[0], createConductor()];
  expect(calculateFeeder({ conductors }).dataSource).toBe('unverified');
});

test('six options are all unfolded', () => {
  const { conductorOptions } = calculateFeeder({ conductors: EXAMPLE_SNAPSHOTS.slice(0, 6) });
  expect(conductorOptions.filter(({ isFolded }) => !isFolded)).toHaveLength(6);
});

test.each([
  ['conductors', 'tooManyConductors', { conductors: EXAMPLE_SNAPSHOTS.slice(0, 7) }],
  ['conductors', 'conductorRequired', { conductors: [] }],
  ['continuousLoadFactor', 'belowMinimum', { continuousLoadFactor: '0.8' }],
  ['continuousLoadFactor', 'factorAsPercent', { continuousLoadFactor: '125' }],
  ['chargerCurrent', 'solvedValueTooLarge', { chargerCurrent: '500', chargerCount: '500' }],
])('%s is refused with %s', (field, code, formValues) => {
  expect(calculateErrors('ev-feeder', createFormValues(formValues))).toMatchObject([
    { field, code },
  ]);
});
