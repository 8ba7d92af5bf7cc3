import { readdirSync, readFileSync } from 'node:fs';

import { recalculateRecord } from '@/calculators/savedCalculation';
import { i18nInstance } from '@/i18n/translator';

import { openMemoryDatabase } from '../../dev/database/openMemoryDatabase';
import { ALL_ROWS, listTitles, openPreparedDatabase, saveRecord } from '../../test/savedWork';
import { findCalculation } from './calculationRepository';
import { listCalculations } from './calculationSummaries';
import { MIGRATIONS } from './migrations';
import { prepareDatabase } from './prepareDatabase';

const FIXTURE_DIRECTORY = 'test/fixtures';
const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY).filter((name) => name.startsWith('schema-'));

async function openFixture(fileName) {
  const database = await openMemoryDatabase();
  database.execute(readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8'));
  prepareDatabase(database);
  return database;
}

function readRecords(database) {
  return listCalculations(database, { query: '', isFavoritesOnly: false }, ALL_ROWS).map(({ id }) =>
    findCalculation(database, id),
  );
}

test('the current schema version has a fixture', () => {
  expect(FIXTURE_NAMES).toContain(`schema-${MIGRATIONS.length}.sql`);
});

test('the fixture of version 1 has a record of every calculator of that version', async () => {
  const records = readRecords(await openFixture('schema-1.sql'));
  expect(new Set(records.map(({ calculatorId }) => calculatorId))).toEqual(
    new Set([
      'three-phase-power',
      'voltage-drop',
      'cable-sizing',
      'ev-feeder',
      'transformer',
      'ct-ratio',
      'pt-ratio',
      'power-factor-correction',
      'pv-string',
      'battery-pcs',
      'unit-conversion',
    ]),
  );
});

describe.each(FIXTURE_NAMES)('%s', (fileName) => {
  let database;
  beforeEach(async () => {
    database = await openFixture(fileName);
  });

  test('migrates to the schema of a new database', async () => {
    const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
    expect(database.query(sql)).toEqual((await openPreparedDatabase()).query(sql));
  });

  test('has only records that still open and calculate', () => {
    const failedRecords = readRecords(database).filter(
      (record) => !record.isReadable || !recalculateRecord(record).result,
    );
    expect(failedRecords).toEqual([]);
  });

  test('has headlines whose translation keys still exist', () => {
    const headlines = JSON.stringify(readRecords(database).map(({ headline }) => headline));
    const keys = [...headlines.matchAll(/"key":"([^"]+)"/g)].map(([, key]) => key);
    expect(keys.filter((key) => !i18nInstance.exists(key, { count: 2 }))).toEqual([]);
  });

  test('keeps the worked power-factor example', () => {
    const { inputs, outputs, project } = findCalculation(database, 'sample-0');
    expect([inputs.activePower, project.name]).toEqual(['500', 'Riverside plant']);
    expect(outputs.compensationKvar).toBeCloseTo(236.8, 2);
  });

  test('is searchable together with new records', () => {
    saveRecord(database, { title: 'Pump' });
    expect(listTitles(database, '74.82')).toEqual(['Pump', 'Compressor 1']);
  });
});
