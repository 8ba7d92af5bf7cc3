import { getSegmentSizes } from './segmentLayout';

const LABELS = ['A4', 'Single-phase'];
const FONT_SIZE = 15;

test('segments are equal where the line has room', () => {
  const [first, second] = getSegmentSizes(LABELS, FONT_SIZE, 326);
  expect(first.flexBasis).toBe(second.flexBasis);
});

test('a short label gives up width where equal segments would not fit', () => {
  const [first, second] = getSegmentSizes(LABELS, FONT_SIZE, 180);
  expect(first.flexBasis).toBeLessThan(second.flexBasis);
});

test('segments that do not fit one line have no sizes', () => {
  expect(getSegmentSizes(LABELS, FONT_SIZE, 140)).toBeUndefined();
});
