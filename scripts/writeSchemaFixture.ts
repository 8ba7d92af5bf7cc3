import { writeFileSync } from 'node:fs';

import { z } from 'zod';

import type { Database } from '@/services/database';
import { MIGRATIONS } from '@/storage/migrations';
import { prepareDatabase } from '@/storage/prepareDatabase';

import { openMemoryDatabase } from '../dev/database/openMemoryDatabase';
import { insertSamples } from '../dev/samples/insertSamples';
import { SAMPLE_CALCULATIONS } from '../dev/samples/sampleCalculations';

// Writes the samples as SQL under the current schema version: npx tsx scripts/writeSchemaFixture.ts

const FIXTURE_TIME = new Date('2027-01-11T09:12:00Z');

function queryTexts(database: Database, sql: string): string[] {
  return database.query(sql).map((row) => z.object({ text: z.string() }).parse(row).text);
}

function dumpTable(database: Database, table: string): string[] {
  const columns = queryTexts(database, `SELECT name AS text FROM pragma_table_info('${table}')`);
  if (table.endsWith('_search')) columns.unshift('rowid');
  const values = columns.map((column) => `quote(${column})`).join(` || ', ' || `);
  return queryTexts(database, `SELECT ${values} AS text FROM ${table}`).map(
    (row) => `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${row});`,
  );
}

async function writeFixture(): Promise<void> {
  const database = await openMemoryDatabase();
  prepareDatabase(database);
  insertSamples(database, SAMPLE_CALCULATIONS.length, FIXTURE_TIME);

  // Leaves out SQLite's own tables and those that FTS5 maintains.
  const ownObjects = `FROM sqlite_schema WHERE name NOT LIKE 'sqlite%'
    AND name NOT IN (SELECT name FROM pragma_table_list WHERE type = 'shadow')`;
  const tables = queryTexts(database, `SELECT name AS text ${ownObjects} AND type = 'table'`);
  const statements = [
    ...queryTexts(database, `SELECT sql || ';' AS text ${ownObjects}`),
    ...tables.flatMap((table) => dumpTable(database, table)),
    `PRAGMA user_version = ${MIGRATIONS.length};`,
  ];
  writeFileSync(`test/fixtures/schema-${MIGRATIONS.length}.sql`, `${statements.join('\n')}\n`);
}

void writeFixture();
