import * as fastCheck from 'fast-check';

import { createSnapshots } from '@/cable-packs/cablePack';
import { getCalculator } from '@/calculators/registry';
import { createFormatter } from '@/i18n/formatter';

import { SAMPLE_PACK } from '../../../dev/samples/sampleCalculations';
import { COMMA_SEPARATORS, DOT_SEPARATORS } from '../../../test/calculate';
import {
  ALL_ROWS,
  CT_INPUTS,
  listTitles,
  openPreparedDatabase,
  POWER_INPUTS,
  SAVE_TIME,
  saveRecord,
} from '../../../test/savedWork';
import { findCalculationSummary } from '../calculationSummaries';
import { createProject, listProjects } from '../projectRepository';
import { findNotesMatch, findRecordMatch } from './matchingLine';

let database;
beforeAll(async () => {
  database = await openPreparedDatabase();
  const cableInputs = {
    ...getCalculator('voltage-drop').exampleValues,
    voltage: '4160',
    conductor: createSnapshots(SAMPLE_PACK).find(({ sizeLabel }) => sizeLabel === '4/0'),
  };
  saveRecord(database, {
    title: 'Bay 3 feeder',
    calculatorId: 'voltage-drop',
    inputs: cableInputs,
  });
  saveRecord(database, {
    title: 'CT-07',
    calculatorId: 'ct-ratio',
    inputs: CT_INPUTS,
    isFavorite: true,
  });
  saveRecord(database, { title: 'Bay 4.0 AND more', inputs: POWER_INPUTS, projectName: 'Añasco' });
  createProject(database, 'depot', { name: 'Depot', notes: 'Phase 1\nFed from Añasco' }, SAVE_TIME);
});

const CABLE = 'Bay 3 feeder';
const CT = 'CT-07';
const POWER = 'Bay 4.0 AND more';

test.each([
  ['CT-07', [CT]],
  ['ct07', [CT]],
  ['400/5', [CT]],
  ['4/0', [CABLE]],
  ['4.0', [POWER]],
  ['74.82', [POWER]],
  ['74,82', [POWER]],
  ['７４．８２', [POWER]],
  ['74', [POWER]],
  ['480V', [POWER]],
  ['4160', [CABLE]],
  ['4,160', [CABLE]],
  ['anasco', [POWER]],
  ['unverified', [CABLE]],
  ['cable schedule', [CABLE]],
  ['energi', [CT]],
  ['caida de tension', [CABLE]],
  ['电压降', [CABLE]],
  ['降压电', []],
  ['"feeder"', [CABLE]],
  ['feeder NOT', []],
  ['title:feeder', []],
])('the query %s finds %j', (query, expectedTitles) => {
  expect(listTitles(database, query)).toEqual(expectedTitles);
});

test.each(['tension', '电压'])('%s finds records that were saved in another language', (query) => {
  expect(listTitles(database, query)).toEqual(expect.arrayContaining([POWER, CABLE]));
});

test('a title match precedes a newer record that matches elsewhere', () => {
  expect(listTitles(database, 'Bay 3')).toEqual([CABLE, POWER]);
});

test('AND is an ordinary word', () => {
  expect(listTitles(database, 'AND')[0]).toBe(POWER);
});

test.each(['"', '*', ' ', '()'])('%j has no word, and so filters nothing', (query) => {
  expect(listTitles(database, query)).toEqual([POWER, CT, CABLE]);
});

test('a search among favorites leaves out other matches', () => {
  expect(listTitles(database, 'current', true)).toEqual([CT]);
});

test('projects are found by name first, then by notes', () => {
  expect(listProjects(database, 'anasco', ALL_ROWS).map(({ name }) => name)).toEqual([
    'Añasco',
    'Depot',
  ]);
});

test('any text is a valid query', () => {
  const formatter = createFormatter('en', DOT_SEPARATORS);
  const record = findCalculationSummary(database, CT);
  const fragment = fastCheck.oneof(
    fastCheck.constantFrom(...'"*^:()[]{}\\+-.,/ \0\uD800', 'OR', 'NEAR', '4', '电', 'φ', '½'),
    fastCheck.string({ unit: 'binary', maxLength: 2 }),
  );
  const property = fastCheck.property(fastCheck.array(fragment), (fragments) => {
    const query = fragments.join('');
    expect(() => {
      listTitles(database, query);
      listProjects(database, query, ALL_ROWS);
      findRecordMatch(database, record, query, formatter);
    }).not.toThrow();
  });
  fastCheck.assert(property, { seed: 5, numRuns: 300 });
});

describe('the matching line', () => {
  function findLine(recordId, query, language = 'en', separators = DOT_SEPARATORS) {
    const record = findCalculationSummary(database, recordId);
    const line = findRecordMatch(database, record, query, createFormatter(language, separators));
    return line && `${line.before}[${line.match}]${line.after}`.replace(/\u00A0/g, ' ');
  }

  test('is omitted where the title and project show the reason', () => {
    expect(findLine(POWER, 'bay anas')).toBeUndefined();
  });

  test('is omitted where the data-source badge shows the reason', () => {
    expect(findLine(CABLE, 'unverified')).toBeUndefined();
  });

  test('marks the whole word of a warning', () => {
    expect(findLine(CT, 'energi')).toContain('[energized]');
  });

  test('shows a value with its label', () => {
    expect(findLine(POWER, '74.8')).toBe('Active power: [74.82] kW');
  });

  test("follows the app's language and the phone's separators", () => {
    expect(findLine(POWER, '74.82', 'es', COMMA_SEPARATORS)).toBe('Potencia activa: [74,82] kW');
  });

  test('finds a grouped number from its bare digits', () => {
    expect(findLine(CABLE, '4160')).toBe('Voltage, line to line: [4,160] V');
  });

  test('is in the language of the query if only that matches', () => {
    expect(findLine(POWER, '电压')).toContain('[电压]');
  });

  test('of a project is the line of its notes that matches', () => {
    expect(findNotesMatch({ name: 'Depot', notes: 'Phase 1\nFed from Añasco' }, 'anasco')).toEqual({
      before: 'Fed from ',
      match: 'Añasco',
      after: '',
    });
  });
});
