import { createFormatter } from '@/i18n/formatter';

import { COMMA_SEPARATORS, DOT_SEPARATORS, formatText } from '../../test/calculate';
import { convertToEntry, createConductorFormSchema } from './conductorForm';
import { EXAMPLE_PACK } from './examplePack';
import { createCopyName, validateName } from './packDetails';
import { assessResistance, isResistancePlausible } from './resistancePlausibility';

const formatter = createFormatter('en', DOT_SEPARATORS);
const schema = createConductorFormSchema(formatter);

const ENTRY = {
  sizeSystem: 'AWG',
  material: 'Cu',
  impedanceUnit: 'ohmPerKft',
  size: '6',
  resistance: '0.49',
  reactance: '0.051',
  ampacity: '65',
};

describe('the row form', () => {
  test('converts R and X from Ω/kft', () => {
    expect(schema.parse(ENTRY)).toMatchObject({
      resistanceOhmPerKm: expect.closeTo(1.60761, 5),
      reactanceOhmPerKm: expect.closeTo(0.16732, 5),
    });
  });

  test('reports each bad field', () => {
    const { error } = schema.safeParse({ ...ENTRY, size: '', resistance: '-1' });
    expect(error.issues.map(({ path, message }) => [...path, message])).toEqual([
      ['size', 'Enter a value.'],
      ['resistance', 'Enter a value above 0.'],
    ]);
  });

  test.each(['ohmPerKm', 'ohmPerKft'])('reopens a row as it was typed in %s', (impedanceUnit) => {
    const entry = { ...ENTRY, impedanceUnit };
    expect(convertToEntry(schema.parse(entry), '.')).toEqual(entry);
  });

  test('reopens a row with the decimal comma of the phone', () => {
    const commaSchema = createConductorFormSchema(createFormatter('es', COMMA_SEPARATORS));
    const entry = { ...ENTRY, sizeSystem: 'mm2', size: '2,5', resistance: '2,704', reactance: '' };
    expect(convertToEntry(commaSchema.parse(entry), ',')).toEqual(entry);
  });
});

describe('the resistance note', () => {
  const assessSixAwg = (resistanceOhmPerKm, unit) =>
    assessResistance({ areaMm2: 13.3, material: 'Cu', resistanceOhmPerKm }, unit);

  test('suggests Ω/kft for 0.49 Ω/km on 6 AWG copper', () => {
    expect(formatText(assessSixAwg(0.49, 'ohmPerKm').message)).toMatch(
      /^0\.49 Ω\/km is far below the usual 1\.6 Ω\/km.*in Ω\/kft\?$/,
    );
  });

  test('suggests Ω/km for 1.61 Ω/kft on 6 AWG copper', () => {
    expect(assessSixAwg(5.28, 'ohmPerKft').likelyUnit).toBe('ohmPerKm');
  });

  test('suggests no unit for a value that fits neither', () => {
    expect(assessSixAwg(160, 'ohmPerKm')).toEqual({
      message: expect.objectContaining({ key: 'packs.plausibility.high' }),
    });
  });

  test.each([
    ['2.5 mm² copper at 20 °C', 2.5, 'Cu', 7.41],
    ['flexible 0.5 mm² copper at 90 °C', 0.5, 'Cu', 50],
    ['240 mm² aluminum at 20 °C', 240, 'Al', 0.125],
    ['1000 kcmil copper with skin effect', 506.7, 'Cu', 0.06],
  ])('accepts %s', (_description, areaMm2, material, resistanceOhmPerKm) => {
    expect(isResistancePlausible({ areaMm2, material, resistanceOhmPerKm })).toBe(true);
  });

  test.each([
    ['240 mm² aluminum with the resistance of copper', 240, 'Al', 0.0754],
    ['2.5 mm² copper at three times its resistance', 2.5, 'Cu', 22],
  ])('rejects %s', (_description, areaMm2, material, resistanceOhmPerKm) => {
    expect(isResistancePlausible({ areaMm2, material, resistanceOhmPerKm })).toBe(false);
  });

  test('accepts every row of the example pack', () => {
    expect(EXAMPLE_PACK.conductors.filter((row) => !isResistancePlausible(row))).toEqual([]);
  });
});

test('the copy of a pack with the longest name has a valid name', () => {
  expect(validateName(createCopyName('a'.repeat(120), formatter))).toEqual({
    ok: true,
    value: `${'a'.repeat(113)} (copy)`,
  });
});
