import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

// The package's entry point needs import.meta and workers, which Metro and Jest do not provide.
// Its classic script has neither, and defines the global declared below.
import '../../node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.js';

declare function sqlite3InitModule(options: { wasmBinary: Uint8Array }): Promise<Sqlite3Static>;

export function loadSqlite(wasmBinary: Uint8Array): Promise<Sqlite3Static> {
  // The origin private file system is not used, so the warning that it is missing is noise.
  Object.assign(globalThis, { sqlite3ApiConfig: { warn: () => undefined } });
  return sqlite3InitModule({ wasmBinary });
}
