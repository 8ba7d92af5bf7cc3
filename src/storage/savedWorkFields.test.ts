import { appendTitleSuffix, projectFieldsSchema, proposeTitle } from './savedWorkFields';

test.each([
  [undefined, 'CT ratio'],
  ['CT ratio', 'CT ratio 2'],
  ['CT-07', 'CT-08'],
  ['CT-09', 'CT-10'],
  ['互感器12', '互感器13'],
  ['1号互感器', '2号互感器'],
  ['CT-101', 'CT-102'],
  ['CT1 phase A', 'CT2 phase A'],
  ['TC 1 fase A', 'TC 2 fase A'],
  ['CT 5 A spare', 'CT ratio'],
  ['EV 11 kW', 'CT ratio'],
  ['Feeder 480', 'CT ratio'],
  ['Incomer', 'CT ratio'],
  ['Feeder 4/0', 'CT ratio'],
  ['Incomer 400:5', 'CT ratio'],
  ['Audit 2027', 'CT ratio'],
])('the title proposed after %s is %s', (previousTitle, expectedTitle) => {
  expect(proposeTitle('CT ratio', previousTitle)).toBe(expectedTitle);
});

test('a suffix shortens a title of 80 characters', () => {
  expect(appendTitleSuffix('a'.repeat(80), ' (copy)')).toBe(`${'a'.repeat(73)} (copy)`);
});

test('a suffix does not split a surrogate pair', () => {
  expect(appendTitleSuffix('🔌'.repeat(40), '!')).toBe(`${'🔌'.repeat(39)}!`);
});

test.each([
  ['  Bay\n3\0 ', 'Bay 3'],
  ['a'.repeat(80), 'a'.repeat(80)],
  ['a'.repeat(81), undefined],
  [' \t', undefined],
])('the project name %j is read as %j', (name, expectedName) => {
  expect(projectFieldsSchema.safeParse({ name, notes: '' }).data?.name).toBe(expectedName);
});
