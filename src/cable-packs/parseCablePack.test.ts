import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { formatText } from '../../test/calculate';
import { createFileRow, createPackFile, parseValidPack } from '../../test/packFixtures';
import { EXAMPLE_PACK } from './examplePack';
import { parseCablePack } from './parseCablePack';
import { SAMPLE_FILE } from './sampleFile';
import { serializeCablePack } from './serializeCablePack';

const parseRow = (overrides) =>
  parseValidPack(createPackFile([createFileRow(overrides)])).conductors[0];

const listErrors = (text) =>
  parseCablePack(text).errors?.map(({ rowNumber, field, code }) => [rowNumber, field, code]);

describe('a valid file', () => {
  test('gives its details and rows, with the area derived', () => {
    expect(parseValidPack(SAMPLE_FILE)).toEqual({
      name: 'Site cables',
      sourceNote: 'Datasheet',
      verification: 'unverified',
      conductors: [
        {
          sizeLabel: '1/0',
          sizeSystem: 'AWG',
          areaMm2: expect.closeTo(53.48, 2),
          material: 'Cu',
          resistanceOhmPerKm: 0.39,
          reactanceOhmPerKm: 0.14,
          ampacityA: 150,
        },
      ],
    });
  });

  test('is unverified whatever it claims', () => {
    const text = createPackFile(undefined, { verification: 'example', isBuiltIn: true });
    expect(parseValidPack(text).verification).toBe('unverified');
  });

  test('may have unknown keys, which are dropped', () => {
    expect(parseRow({ id: 'example-Cu-6-AWG', color: { name: 'red' } })).toEqual(parseRow({}));
  });

  test('may have a byte order mark and CRLF line ends', () => {
    const text = `\uFEFF${SAMPLE_FILE.replaceAll('\n', '\r\n')}`;
    expect(parseValidPack(text)).toEqual(parseValidPack(SAMPLE_FILE));
  });

  test.each([undefined, null, '', ' '])('may give %p for an optional value', (value) => {
    const row = createFileRow({ reactanceOhmPerKm: value, ampacityA: value, areaMm2: value });
    expect(parseValidPack(createPackFile([row], { sourceNote: value }))).toMatchObject({
      sourceNote: '',
      conductors: [{ reactanceOhmPerKm: null, ampacityA: null }],
    });
  });

  test('keeps a reactance of zero', () => {
    expect(parseRow({ reactanceOhmPerKm: 0 }).reactanceOhmPerKm).toBe(0);
  });

  test('has its name reduced to one line', () => {
    const text = createPackFile(undefined, { name: ' Site\tcables\r\n2\u0000' });
    expect(parseValidPack(text).name).toBe('Site cables 2');
  });

  test('may have 5,000 rows', () => {
    const text = createPackFile(Array(5000).fill(createFileRow()));
    expect(parseValidPack(text).conductors).toHaveLength(5000);
  });

  test('is shown in the manual', () => {
    const [, sample] = /```json\n(.*?)```/s.exec(readFileSync('docs/cable-packs.md', 'utf8'));
    expect(parseValidPack(sample)).toEqual(parseValidPack(SAMPLE_FILE));
  });
});

test.each([
  [{ material: ' COPPER ' }, { material: 'Cu' }],
  [{ material: 'cu.' }, { material: 'Cu' }],
  [{ material: 'Aluminium' }, { material: 'Al' }],
  [{ material: 'aluminum' }, { material: 'Al' }],
  [{ sizeSystem: 'awg ' }, { sizeSystem: 'AWG' }],
  [
    { sizeLabel: 500, sizeSystem: 'MCM' },
    { sizeLabel: '500', sizeSystem: 'kcmil', areaMm2: expect.closeTo(253.35, 2) },
  ],
  [
    { sizeLabel: '2,5', sizeSystem: 'mm²' },
    { sizeLabel: '2.5', sizeSystem: 'mm2', areaMm2: 2.5 },
  ],
  [{ sizeLabel: '2.50 mm²', sizeSystem: 'MM2' }, { sizeLabel: '2.5' }],
  [{ sizeLabel: '#6' }, { sizeLabel: '6' }],
  [{ sizeLabel: '6 awg' }, { sizeLabel: '6' }],
  [{ sizeLabel: 6 }, { sizeLabel: '6' }],
  [{ sizeLabel: 0 }, { sizeLabel: '1/0' }],
  [{ sizeLabel: '00' }, { sizeLabel: '2/0' }],
  [{ sizeLabel: ' 4 / 0 ' }, { sizeLabel: '4/0' }],
  [{ resistanceOhmPerKm: ' 1.61 ' }, { resistanceOhmPerKm: 1.61 }],
  [{ resistanceOhmPerKm: '1,61' }, { resistanceOhmPerKm: 1.61 }],
  [{ resistanceOhmPerKm: '0,393' }, { resistanceOhmPerKm: 0.393 }],
  [{ resistanceOhmPerKm: '1.250' }, { resistanceOhmPerKm: 1.25 }],
  [{ reactanceOhmPerKm: '1.5E-01' }, { reactanceOhmPerKm: 0.15 }],
  [{ sizeLabel: '50', sizeSystem: 'mm2', areaMm2: 51 }, { areaMm2: 50 }],
])('reads %j', (overrides, expected) => {
  expect(parseRow(overrides)).toMatchObject(expected);
});

describe('a rejected file', () => {
  test.each([
    ['resistanceOhmPerKm', -1.6, 'notPositive'],
    ['resistanceOhmPerKm', 0, 'notPositive'],
    ['resistanceOhmPerKm', undefined, 'required'],
    ['resistanceOhmPerKm', '1,250', 'ambiguousNumber'],
    ['resistanceOhmPerKm', '0.49 Ω/kft', 'notNumeric'],
    ['resistanceOhmPerKm', 1e30, 'aboveMaximum'],
    ['resistanceOhmPerKm', [1.6], 'wrongType'],
    ['reactanceOhmPerKm', -0.1, 'belowMinimum'],
    ['ampacityA', 0, 'notPositive'],
    ['ampacityA', true, 'wrongType'],
    ['sizeLabel', undefined, 'required'],
    ['sizeLabel', '250', 'invalidAwgSize'],
    ['sizeLabel', '6 mm²', 'invalidAwgSize'],
    ['sizeSystem', 'SWG', 'unknownSizeSystem'],
    ['material', 'steel', 'unknownMaterial'],
    ['material', null, 'required'],
    ['areaMm2', 13.6, 'areaMismatch'],
    ['areaMm2', 13, 'areaMismatch'],
  ])('has %s = %p reported as %s', (field, value, code) => {
    const text = createPackFile([createFileRow(), createFileRow({ [field]: value })]);
    expect(listErrors(text)).toEqual([[2, field, code]]);
  });

  test('lists every bad field of every row', () => {
    const rows = [createFileRow({ material: '', ampacityA: 'n/a' }), createFileRow(), null, {}];
    expect(listErrors(createPackFile(rows, { name: undefined }))).toEqual([
      [null, 'name', 'required'],
      [1, 'material', 'required'],
      [1, 'ampacityA', 'notNumeric'],
      [3, null, 'invalidRow'],
      [4, 'sizeSystem', 'required'],
      [4, 'sizeLabel', 'required'],
      [4, 'material', 'required'],
      [4, 'resistanceOhmPerKm', 'required'],
    ]);
  });

  test.each([
    ['empty', '', null, 'invalidJson'],
    ['cut short', SAMPLE_FILE.slice(0, -5), null, 'invalidJson'],
    ['a bare list', '[]', null, 'notAPack'],
    ['null', 'null', null, 'notAPack'],
    ['without rows', createPackFile([]), 'conductors', 'noRows'],
    ['named too long', createPackFile(undefined, { name: 'a'.repeat(121) }), 'name', 'tooLong'],
  ])('is %s', (_description, text, field, code) => {
    expect(listErrors(text)).toEqual([[null, field, code]]);
  });

  test('with 5,001 rows is told the limit', () => {
    const { errors } = parseCablePack(createPackFile(Array(5001).fill({})));
    expect(errors.map((error) => formatText(error))).toEqual([expect.stringContaining('5,000')]);
  });

  test('above 2 MB in bytes, though not in characters, is told the limit', () => {
    const { errors } = parseCablePack(createPackFile(undefined, { notes: '电'.repeat(700_000) }));
    expect(errors.map((error) => formatText(error))).toEqual([expect.stringContaining('2 MB')]);
  });
});

describe('export then import', () => {
  test('gives the rows of the example pack', () => {
    const expectedRows = EXAMPLE_PACK.conductors.map(({ id, packId, ...values }) => values);
    expect(parseValidPack(serializeCablePack(EXAMPLE_PACK)).conductors).toEqual(expectedRows);
  });

  test('keeps every digit of a resistance', () => {
    const property = fc.property(fc.double({ min: 1e-4, max: 1e4, noNaN: true }), (value) => {
      const conductors = [{ ...parseRow({}), resistanceOhmPerKm: value }];
      const text = serializeCablePack({ name: 'A', sourceNote: '', conductors });
      expect(parseValidPack(text).conductors).toEqual(conductors);
    });
    fc.assert(property, { seed: 1 });
  });

  test('keeps quotes, line breaks and Chinese in the details', () => {
    const details = { name: '"电缆" \\ <b>', sourceNote: 'Line 1\nLine 2' };
    const text = serializeCablePack({ ...details, conductors: [parseRow({})] });
    expect(parseValidPack(text)).toMatchObject(details);
  });

  test('works for a full pack with unrounded values', () => {
    const row = parseRow({ resistanceOhmPerKm: 0.49 / 0.3048, reactanceOhmPerKm: 0.051 / 0.3048 });
    const text = serializeCablePack({
      name: 'A',
      sourceNote: '',
      conductors: Array(5000).fill(row),
    });
    expect(parseValidPack(text).conductors).toHaveLength(5000);
  });
});
