import { z } from 'zod';

import type { Database } from '@/services/database';

import { parseStoredJson } from './parseStoredJson';

const valueRowSchema = z.object({ value: z.string() });

/** Returns the JSON value under `key`, or undefined if it is absent or does not match `schema`. */
export function readAppState<Value>(
  database: Database,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  const [row] = database.query('SELECT value FROM app_state WHERE key = ?', [key]);
  return row === undefined ? undefined : parseStoredJson(valueRowSchema.parse(row).value, schema);
}

export function writeAppState(database: Database, key: string, value: unknown): void {
  database.run('INSERT OR REPLACE INTO app_state (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}

export function deleteAppState(database: Database, key: string): void {
  database.run('DELETE FROM app_state WHERE key = ?', [key]);
}
