import { estimateColumnWidths } from './tableLayout';

function estimateColumnWidth(header, cell, fontScale = 1) {
  return estimateColumnWidths({ columns: [header], rows: [[cell]] }, String, fontScale)[0];
}

test('a number cannot wrap, so its minimum width is its whole width', () => {
  expect(estimateColumnWidth('PF', { value: '1234' })).toEqual({ minimum: 34, preferred: 34 });
});

test('the minimum width of a text is that of its longest word', () => {
  const { minimum } = estimateColumnWidth('Resonant order', { value: '1' });
  expect(minimum).toBe(estimateColumnWidth('Resonant', { value: '1' }).preferred);
});

test('a Chinese header may wrap before its unit', () => {
  expect(estimateColumnWidth('谐振次数（A）', { value: '1' }).minimum).toBe(4 * 13);
});

test('a badge widens its column', () => {
  expect(estimateColumnWidth('PF', { value: '1234', status: 'warning' }).minimum).toBe(34 + 26);
});

test('widths grow with the font scale', () => {
  expect(estimateColumnWidth('PF', { value: '1234' }, 2)).toEqual({ minimum: 68, preferred: 68 });
});
