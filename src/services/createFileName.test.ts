import { createFileName } from './createFileName';

test.each([
  ['Bay 3 feeder', 'Bay 3 feeder.pdf'],
  ['Caída de tensión', 'Caída de tensión.pdf'],
  ['无功补偿', '无功补偿.pdf'],
  ['4/0 AWG, CT 600:5', '4-0 AWG, CT 600-5.pdf'],
  ['<b>&"', 'b.pdf'],
  ['../../notes', 'notes.pdf'],
  ['50% #2?\nroof.', '50 2 roof.pdf'],
  ['⚡ ***', 'Kilovar.pdf'],
])('the title %j names the file %j', (title, expectedFileName) => {
  expect(createFileName(title, '.pdf')).toBe(expectedFileName);
});

test('a long title of 4-byte characters fits a 255-byte name with a date', () => {
  const fileName = createFileName('𠮷'.repeat(80), ' 2027-01-11.pdf');
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
