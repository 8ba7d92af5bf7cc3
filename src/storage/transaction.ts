import type { Database } from '@/services/database';

// expo-sqlite gives every SQLite failure the same `code`. On both platforms its message contains
// SQLite's own text inside a wrapper that differs, so failures are told apart by that text.
const NO_TRANSACTION_TEXT = 'no transaction is active';
const DISK_FULL_TEXT = 'database or disk is full';

const connectionsInTransaction = new WeakSet<Database>();

function rollBack(database: Database): void {
  try {
    database.execute('ROLLBACK');
  } catch (error) {
    // SQLite rolls back by itself after some failures, such as a full disk.
    if (!String(error).includes(NO_TRANSACTION_TEXT)) throw error;
  }
}

/** Runs `write` atomically. A nested call joins the enclosing transaction. */
export function runTransaction<Value>(database: Database, write: () => Value): Value {
  if (connectionsInTransaction.has(database)) return write();

  database.execute('BEGIN IMMEDIATE');
  connectionsInTransaction.add(database);
  try {
    const value = write();
    database.execute('COMMIT');
    return value;
  } catch (error) {
    rollBack(database);
    throw error;
  } finally {
    connectionsInTransaction.delete(database);
  }
}

export type WriteErrorCode = 'diskFull' | 'writeFailed';

export function getWriteErrorCode(error: unknown): WriteErrorCode {
  return String(error).includes(DISK_FULL_TEXT) ? 'diskFull' : 'writeFailed';
}
