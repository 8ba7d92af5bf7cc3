import type { Database } from '@/services/database';

const connectionsInTransaction = new WeakSet<Database>();

function rollBack(database: Database): void {
  try {
    database.execute('ROLLBACK');
  } catch (error) {
    // SQLite rolls back by itself after some failures, such as a full disk.
    if (!String(error).includes('no transaction is active')) throw error;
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
  return String(error).includes('database or disk is full') ? 'diskFull' : 'writeFailed';
}
