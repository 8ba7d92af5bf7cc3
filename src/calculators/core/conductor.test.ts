import { formatText } from '../../../test/calculate';
import {
  calculateAwgAreaMm2,
  calculateKcmilAreaMm2,
  describeConductor,
  formatAwgLabel,
  parseAwgNumber,
} from './conductor';

test.each([
  ['20', 0.518, 3],
  ['10', 5.26, 2],
  ['1', 42.41, 2],
  ['1/0', 53.48, 2],
  ['4/0', 107.22, 2],
])('%s AWG is %f mm²', (sizeLabel, expectedAreaMm2, fractionDigitCount) => {
  const areaMm2 = calculateAwgAreaMm2(parseAwgNumber(sizeLabel));
  expect(areaMm2).toBeCloseTo(expectedAreaMm2, fractionDigitCount);
});

test('500 kcmil is 253.35 mm²', () => {
  expect(calculateKcmilAreaMm2(500)).toBeCloseTo(253.35, 6);
});

test.each([
  ['6', 6],
  ['#6', 6],
  ['# 6', 6],
  ['２／０', -1],
  [' １２ ', 12],
  ['0', 0],
  ['1/0', 0],
  ['00', -1],
  ['2 / 0', -1],
  ['0000', -3],
  ['4/0', -3],
])('"%s" is gauge number %i', (sizeLabel, expectedNumber) => {
  expect(parseAwgNumber(sizeLabel)).toBe(expectedNumber);
});

test.each(['', '5/0', '00000', '41', '06', '-1', '2.5', '1/2', '1²', '1⁰', '1 0'])(
  '"%s" is not an AWG size',
  (sizeLabel) => {
    expect(parseAwgNumber(sizeLabel)).toBeUndefined();
  },
);

test('gauge numbers below 1 are written as aughts', () => {
  expect([1, 0, -3].map(formatAwgLabel)).toEqual(['1', '1/0', '4/0']);
});

test.each([
  ['1/0', 'AWG', '1/0 AWG Al'],
  ['250', 'kcmil', '250 kcmil Al'],
  ['1000', 'kcmil', '1000 kcmil Al'],
  ['2.5', 'mm2', '2.5 mm² Al'],
])('size %s in %s is shown as "%s"', (sizeLabel, sizeSystem, expectedText) => {
  const conductor = { sizeLabel, sizeSystem, material: 'Al' };
  expect(formatText(describeConductor(conductor))).toBe(expectedText);
});
