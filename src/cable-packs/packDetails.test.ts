import { createUniqueName } from './packDetails';

test.each([
  [[], 'THHN'],
  [['THHN'], 'THHN (2)'],
  [['THHN', 'THHN (2)'], 'THHN (3)'],
])('beside %j, an imported "THHN" is named %s', (existingNames, expectedName) => {
  expect(createUniqueName('THHN', existingNames)).toBe(expectedName);
});
