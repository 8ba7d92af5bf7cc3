import { readFileSync } from 'node:fs';

import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { Database } from '@/services/database';

import { loadSqlite } from './loadSqlite';
import { wrapWasmConnection } from './wrapWasmConnection';

let sqlitePromise: Promise<Sqlite3Static> | undefined;

/** Opens an empty in-memory database in Node, for tests and benchmarks. */
export async function openMemoryDatabase(): Promise<Database> {
  sqlitePromise ??= loadSqlite(
    readFileSync(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')),
  );
  const sqlite = await sqlitePromise;
  return wrapWasmConnection(new sqlite.oo1.DB(':memory:'));
}
