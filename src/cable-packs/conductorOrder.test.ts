import { isSameGroup, sortConductors } from './conductorOrder';

const ROWS = {
  '2.5 mm2 Cu': { sizeSystem: 'mm2', material: 'Cu', areaMm2: 2.5 },
  '6 AWG Al': { sizeSystem: 'AWG', material: 'Al', areaMm2: 13.3 },
  '250 kcmil Cu': { sizeSystem: 'kcmil', material: 'Cu', areaMm2: 126.7 },
  '12 AWG Cu': { sizeSystem: 'AWG', material: 'Cu', areaMm2: 3.31 },
};

test.each([
  [false, ['12 AWG Cu', '250 kcmil Cu', '6 AWG Al', '2.5 mm2 Cu']],
  [true, ['2.5 mm2 Cu', '12 AWG Cu', '250 kcmil Cu', '6 AWG Al']],
])('with isMetricFirst %s, rows are ordered %j', (isMetricFirst, expectedNames) => {
  const rows = Object.entries(ROWS).map(([name, row]) => ({ ...row, name }));
  expect(sortConductors(rows, isMetricFirst).map(({ name }) => name)).toEqual(expectedNames);
});

test.each([
  ['250 kcmil Cu', true],
  ['6 AWG Al', false],
  ['2.5 mm2 Cu', false],
])('12 AWG Cu shares a group with %s: %s', (name, isExpected) => {
  expect(isSameGroup(ROWS['12 AWG Cu'], ROWS[name])).toBe(isExpected);
});
