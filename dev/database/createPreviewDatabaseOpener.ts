import wasmUrl from '@sqlite.org/sqlite-wasm/sqlite3.wasm';

import type { Database } from '@/services/database';
import { MIGRATIONS } from '@/storage/migrations';
import { prepareDatabase } from '@/storage/prepareDatabase';

import { insertSamples } from '../samples/insertSamples';
import { SAMPLE_CALCULATIONS } from '../samples/sampleCalculations';
import { damageSamples, simulateFullDisk } from './faults';
import { loadSqlite } from './loadSqlite';
import { wrapWasmConnection } from './wrapWasmConnection';

const FAULTS: Record<string, (database: Database) => Database> = {
  diskFull: simulateFullDisk,
  unreadableRecord(database) {
    damageSamples(database);
    return database;
  },
  newerDatabase(database) {
    database.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    return database;
  },
  databaseUnavailable() {
    throw new Error('SQLITE_CANTOPEN: unable to open database file');
  },
};

/**
 * The preview's database lives in localStorage, so that a reload stands in for a relaunch.
 * `?samples=<count>` and `?fault=<name>` use a database in memory and leave that one alone.
 */
export async function createPreviewDatabaseOpener(
  urlParameters: URLSearchParams,
): Promise<() => Database> {
  const response = await fetch(wasmUrl);
  const sqlite = await loadSqlite(new Uint8Array(await response.arrayBuffer()));
  const sampleCount = urlParameters.get('samples');
  const applyFault = FAULTS[urlParameters.get('fault') ?? ''];
  if (sampleCount === null && !applyFault) {
    return () => wrapWasmConnection(new sqlite.oo1.JsStorageDb('local'));
  }

  return () => {
    const database = wrapWasmConnection(new sqlite.oo1.DB(':memory:'));
    prepareDatabase(database);
    insertSamples(database, Number(sampleCount ?? SAMPLE_CALCULATIONS.length));
    return applyFault ? applyFault(database) : database;
  };
}
