import { formatText } from '../../test/calculate';
import {
  describePackName,
  describeSourceNote,
  EXAMPLE_PACK,
  EXAMPLE_SNAPSHOTS,
} from './examplePack';
import { describeImpedanceValue } from './impedanceUnit';

// Resistivity at 20 °C in Ω·mm²/km and its temperature coefficient.
const MATERIAL_CONSTANTS = {
  Cu: { resistivity: 17.241, temperatureCoefficient: 0.00393, ampacityFactor: 1 },
  Al: { resistivity: 28.264, temperatureCoefficient: 0.00403, ampacityFactor: 0.78 },
};

const { conductors } = EXAMPLE_PACK;

test('every resistance is the resistivity at 75 °C plus 2 % for stranding', () => {
  const expectedResistances = conductors.map(({ material, areaMm2 }) => {
    const { resistivity, temperatureCoefficient } = MATERIAL_CONSTANTS[material];
    const resistance = (resistivity * (1 + temperatureCoefficient * (75 - 20)) * 1.02) / areaMm2;
    return Number(resistance.toPrecision(4));
  });
  expect(conductors.map((row) => row.resistanceOhmPerKm)).toEqual(expectedResistances);
});

test('every ampacity is 9.5 × mm²^0.62, times 0.78 for aluminum, rounded down', () => {
  const expectedAmpacities = conductors.map(({ material, areaMm2 }) =>
    Math.floor(9.5 * areaMm2 ** 0.62 * MATERIAL_CONSTANTS[material].ampacityFactor),
  );
  expect(conductors.map((row) => row.ampacityA)).toEqual(expectedAmpacities);
});

test('every reactance is the nominal 0.1 Ω/km', () => {
  expect(new Set(conductors.map((row) => row.reactanceOhmPerKm))).toEqual(new Set([0.1]));
});

test('the pack spans 14 AWG to 1000 kcmil and 1.5 to 400 mm²', () => {
  expect(conductors.map(({ id }) => id)).toEqual(
    expect.arrayContaining([
      'example-Cu-14-AWG',
      'example-Cu-1000-kcmil',
      'example-Cu-1.5-mm2',
      'example-Al-400-mm2',
    ]),
  );
});

test.each([
  ['example-Cu-2-AWG', '0.1938 Ω/kft'],
  ['example-Cu-14-AWG', '3.133 Ω/kft'],
  ['example-Cu-95-mm2', '0.2251 Ω/km'],
])('the resistance of %s is shown as %s', (conductorId, expectedText) => {
  const conductor = conductors.find(({ id }) => id === conductorId);
  const resistance = describeImpedanceValue(conductor.resistanceOhmPerKm, conductor);
  expect(formatText(resistance)).toBe(expectedText);
});

test('conductor ids are unique', () => {
  expect(new Set(conductors.map(({ id }) => id)).size).toBe(conductors.length);
});

test('the example pack is named in the current language', () => {
  expect(formatText(describePackName(EXAMPLE_SNAPSHOTS[0]), 'es')).toBe('Catálogo de ejemplo');
});

test('the English source note is the one in the pack file', () => {
  expect(formatText(describeSourceNote(EXAMPLE_SNAPSHOTS[0]))).toBe(EXAMPLE_PACK.sourceNote);
});

test('a user pack keeps its own name and source note', () => {
  const pack = { verification: 'unverified', packName: 'Site data', sourceNote: 'Sheet 4' };
  expect([describePackName(pack), describeSourceNote(pack)]).toEqual(['Site data', 'Sheet 4']);
});
