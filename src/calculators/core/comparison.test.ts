import { calculateDifference, isAbove, isBelow, roundDownCount, roundUpCount } from './comparison';

test('50 × 1.1 is not above 55', () => {
  expect(isAbove(50 * 1.1, 55)).toBe(false);
});

test('55 is not below 50 × 1.1', () => {
  expect(isBelow(55, 50 * 1.1)).toBe(false);
});

test('one part in a million above a limit is above it', () => {
  expect(isAbove(55.000055, 55)).toBe(true);
});

test('a difference of floating-point noise is zero', () => {
  expect(calculateDifference(55, 50 * 1.1)).toBe(0);
});

test.each([
  [50 * 1.1, 55],
  [4.0001, 5],
])('%d rounds up to a count of %d', (value, expectedCount) => {
  expect(roundUpCount(value)).toBe(expectedCount);
});

test.each([
  [0.3 / 0.1, 3],
  [4.9999, 4],
])('%d rounds down to a count of %d', (value, expectedCount) => {
  expect(roundDownCount(value)).toBe(expectedCount);
});
