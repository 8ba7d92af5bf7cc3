import { z } from 'zod';

import type { Database } from '@/services/database';

import { MIGRATIONS } from './migrations';
import { runTransaction } from './transaction';

export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number) {
    super(`Database user_version ${schemaVersion} exceeds supported version ${MIGRATIONS.length}`);
  }
}

const versionRowSchema = z.object({ user_version: z.number() });

/** Configures the connection and applies pending migrations. A newer database is left untouched. */
export function prepareDatabase(database: Database): void {
  const schemaVersion = versionRowSchema.parse(
    database.query('PRAGMA user_version')[0],
  ).user_version;
  if (schemaVersion > MIGRATIONS.length) throw new NewerDatabaseError(schemaVersion);

  // A draft is written on every keystroke, and NORMAL spares each of those writes an fsync.
  database.execute(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA foreign_keys = ON',
  );
  MIGRATIONS.forEach((migration, index) => {
    if (index < schemaVersion) return;
    runTransaction(database, () => {
      database.execute(migration);
      database.execute(`PRAGMA user_version = ${index + 1}`);
    });
  });
}
