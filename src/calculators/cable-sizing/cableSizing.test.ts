import { EXAMPLE_SNAPSHOTS } from '@/cable-packs/examplePack';

import { createMetricConductor, ROUND_CIRCUIT } from '../../../test/cableFixtures';
import {
  calculateErrors,
  calculateResult,
  formatText,
  getWarningCodes,
} from '../../../test/calculate';
import { describeHeadline, describeWarning } from '../core/describeResult';

// In the round circuit at 50 A, each resistance is also the drop in percent.
const CONDUCTORS = [
  createMetricConductor(4, 5, 30),
  createMetricConductor(6, 3.5, 40),
  createMetricConductor(10, 2, 55),
  createMetricConductor(16, 1.25, 75),
  createMetricConductor(25, 0.8, 100),
];

function calculateSizing(formValues = {}) {
  const defaults = { ...ROUND_CIRCUIT, current: '50', conductors: CONDUCTORS };
  return calculateResult('cable-sizing', { ...defaults, ...formValues });
}

const formatHeadline = (result) => formatText(describeHeadline(result.headline));
const listStatuses = (result) => result.conductorOptions.map(({ status }) => status);
const listSizes = (options) => options.map(({ conductor }) => conductor.sizeLabel);
const listUnfoldedSizes = (result) =>
  listSizes(result.conductorOptions.filter(({ isFolded }) => !isFolded));

describe('the smallest passing size', () => {
  test('is the headline', () => {
    expect(formatHeadline(calculateSizing())).toBe('10 mm² Cu');
  });

  test('does not depend on the order of the pack', () => {
    const result = calculateSizing({ conductors: [...CONDUCTORS].reverse() });
    expect(listSizes(result.conductorOptions.filter(({ isHeadline }) => isHeadline))).toEqual([
      '10',
    ]);
  });

  test('alone decides the warnings and the status', () => {
    expect(calculateSizing()).toMatchObject({ status: 'pass', warnings: [] });
  });

  test('is unfolded with its neighbors', () => {
    expect(listUnfoldedSizes(calculateSizing())).toEqual(['6', '10', '16']);
  });

  test('has steps for each unfolded row, its own first', () => {
    const percentSteps = calculateSizing().steps.filter(({ symbol }) => symbol === 'u');
    expect(percentSteps.map(({ label }) => formatText(label))).toEqual([
      'Drop in percent · 10 mm² Cu',
      'Drop in percent · 6 mm² Cu',
      'Drop in percent · 16 mm² Cu',
    ]);
  });

  test('passes at 50 A × 1.1 on a 55 A row', () => {
    const { conductorOptions } = calculateSizing({ continuousLoadFactor: '1.1' });
    expect(conductorOptions[2]).toMatchObject({ status: 'pass', ampacityMarginA: 0 });
  });

  test('is smaller with parallel sets', () => {
    expect(formatHeadline(calculateSizing({ parallelSetCount: '2' }))).toBe('4 mm² Cu');
  });

  test('is larger where the upstream drop uses part of the total limit', () => {
    expect(formatHeadline(calculateSizing({ upstreamDropPercent: '4' }))).toBe('25 mm² Cu');
  });

  test('is never a row without ampacity', () => {
    const conductors = [createMetricConductor(10, 2, null), CONDUCTORS[3]];
    expect(formatHeadline(calculateSizing({ conductors }))).toBe('16 mm² Cu');
  });

  test('is the row with the lower drop where two of one size pass', () => {
    const conductors = [createMetricConductor(10, 2.5, 60), createMetricConductor(10, 2, 60)];
    expect(calculateSizing({ conductors }).outputs.dropPercent).toBeCloseTo(2, 9);
  });

  test('may be the second of two rows that share a size', () => {
    const conductors = [
      createMetricConductor(10, 2, 45, { id: 'in-conduit' }),
      createMetricConductor(10, 2, 60, { id: 'in-air' }),
    ];
    const { conductorOptions } = calculateSizing({ conductors });
    expect(conductorOptions.find(({ isHeadline }) => isHeadline).conductor.id).toBe('in-air');
  });
});

test.each([
  ['Ampacity governs', { length: '5' }],
  ['Voltage drop governs', { length: '40' }],
  ['Ampacity and drop both govern', {}],
  ['No smaller size is listed', { current: '10' }],
  [
    'A smaller size lacks data',
    { conductors: [createMetricConductor(10, 2, null), CONDUCTORS[3]] },
  ],
])('the caption opens with "%s"', (expectedText, formValues) => {
  const [criterion] = formatText(calculateSizing(formValues).headline.caption).split(' · ');
  expect(criterion).toBe(expectedText);
});

describe('where no row passes', () => {
  test('the headline says so and marks no row', () => {
    const result = calculateSizing({ current: '250', length: '2' });
    expect(formatHeadline(result)).toBe('None passes');
    expect(result.conductorOptions.some(({ isHeadline }) => isHeadline)).toBe(false);
  });

  test('too little ampacity fails the result', () => {
    expect(calculateSizing({ current: '250', length: '2' }).status).toBe('fail');
  });

  test('a row over a drop limit is preferred to a nearer one that fails ampacity', () => {
    const conductors = [createMetricConductor(10, 4.5, 60), createMetricConductor(16, 1, 49)];
    expect(calculateSizing({ conductors }).status).toBe('warning');
  });

  test('the nearest row is unfolded', () => {
    expect(listUnfoldedSizes(calculateSizing({ length: '200' }))).toEqual(['16', '25']);
  });

  test.each([
    ['250 A on 100 A', { current: '250', length: '2' }, 3],
    ['a drop of 6 percent', { length: '150' }, 2],
    ['a drop of 8 percent on two sets', { length: '400', parallelSetCount: '2' }, 6],
  ])('%s gets the number of sets that would help', (_name, formValues, expectedSetCount) => {
    const conductors = [createMetricConductor(50, 0.8, 100)];
    const [warning] = calculateSizing({ ...formValues, conductors }).warnings;
    expect(formatText(describeWarning(warning).body)).toContain(
      `at least ${expectedSetCount} parallel sets of 50 mm² Cu`,
    );
  });

  test('a row below 50 mm² is not proposed for parallel sets', () => {
    const [warning] = calculateSizing({ current: '250', length: '2' }).warnings;
    expect(formatText(describeWarning(warning).body)).toBe(
      'Try a conductor larger than 25 mm² Cu.',
    );
  });

  test('an upstream drop at the total limit is named as the cause', () => {
    expect(getWarningCodes(calculateSizing({ upstreamDropPercent: '5' }))).toEqual([
      'noDropAllowance',
      'totalDropExceeded',
    ]);
  });

  test('a pack without ampacities confirms no size', () => {
    const conductors = CONDUCTORS.map((conductor) => ({ ...conductor, ampacityA: null }));
    const result = calculateSizing({ conductors });
    expect([formatHeadline(result), result.status]).toEqual(['None confirmed', 'notChecked']);
  });

  test('the caption names the smallest row that only lacks an ampacity', () => {
    const conductors = CONDUCTORS.map((conductor) => ({ ...conductor, ampacityA: null }));
    const result = calculateSizing({ conductors });
    expect(formatText(result.headline.caption)).toMatch(/^10 mm² Cu has no ampacity/);
  });

  test('a pack without reactances confirms no size below unity power factor', () => {
    const conductors = CONDUCTORS.map((conductor) => ({ ...conductor, reactanceOhmPerKm: null }));
    const result = calculateSizing({ conductors, powerFactor: '0.9' });
    expect(listStatuses(result)).toEqual([
      'fail',
      'fail',
      'notChecked',
      'notChecked',
      'notChecked',
    ]);
    expect(getWarningCodes(result)).toEqual(['reactanceMissing']);
  });
});

describe('200 A at 400 V over 100 m on the example pack', () => {
  const result = calculateSizing({
    phaseCount: '3',
    voltage: '400',
    current: '200',
    length: '100',
    powerFactor: '0.9',
    conductors: EXAMPLE_SNAPSHOTS,
  });

  test('needs 150 mm², the first size above (200 ÷ 9.5)^(1 ÷ 0.62) = 136 mm²', () => {
    expect(formatHeadline(result)).toBe('150 mm² Cu');
  });

  test('fails the smallest row, which drops more than the supply', () => {
    expect(result.conductorOptions[0].dropPercent).toBeGreaterThan(100);
    expect(result.conductorOptions[0].status).toBe('fail');
  });

  test('orders the three size systems together by area', () => {
    expect(listSizes(result.conductorOptions.slice(0, 4))).toEqual(['1.5', '14', '2.5', '12']);
  });
});

test('without a pack, the error asks for one', () => {
  const errors = calculateErrors('cable-sizing', { ...ROUND_CIRCUIT, current: '50' });
  expect(errors).toMatchObject([{ field: 'conductors', code: 'packRequired' }]);
});
