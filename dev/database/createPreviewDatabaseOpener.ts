import wasmUrl from '@sqlite.org/sqlite-wasm/sqlite3.wasm';

import type { Database } from '@/services/database';

import { loadSqlite } from './loadSqlite';
import { wrapWasmConnection } from './wrapWasmConnection';

/** The preview's database lives in localStorage, so that a reload stands in for a relaunch. */
export async function createPreviewDatabaseOpener(
  _urlParameters: URLSearchParams,
): Promise<() => Database> {
  const response = await fetch(wasmUrl);
  const sqlite = await loadSqlite(new Uint8Array(await response.arrayBuffer()));
  return () => wrapWasmConnection(new sqlite.oo1.JsStorageDb('local'));
}
