import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '../database';

export function openDeviceDatabase(): Database {
  const connection = openDatabaseSync('kilovar.db', {
    // Finalizing the statements that FTS5 owns crashes on close (expo/expo#38168).
    finalizeUnusedStatementsBeforeClosing: false,
  });
  return {
    execute: (sql) => connection.execSync(sql),
    run: (sql, parameters = []) => void connection.runSync(sql, [...parameters]),
    query: (sql, parameters = []) => connection.getAllSync(sql, [...parameters]),
    close: () => connection.closeSync(),
  };
}
