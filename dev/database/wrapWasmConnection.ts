import type { Database as WasmConnection } from '@sqlite.org/sqlite-wasm';

import type { Database, SqlValue } from '@/services/database';

/** Adapts a connection of SQLite's WebAssembly build, which includes FTS5, to the app. */
export function wrapWasmConnection(connection: WasmConnection): Database {
  const getBindings = (parameters: readonly SqlValue[] = []) =>
    parameters.length > 0 ? [...parameters] : undefined;

  return {
    execute: (sql) => void connection.exec(sql),
    run: (sql, parameters) => void connection.exec(sql, { bind: getBindings(parameters) }),
    query: (sql, parameters) => connection.selectObjects(sql, getBindings(parameters)),
    close: () => connection.close(),
  };
}
