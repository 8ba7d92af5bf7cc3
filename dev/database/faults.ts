import type { Database } from '@/services/database';

const DISK_FULL_MESSAGE = 'SQLITE_FULL: database or disk is full';

/** Refuses every transaction, which is how saved work and packs are written. */
export function simulateFullDisk(database: Database): Database {
  return {
    ...database,
    execute(sql) {
      if (sql === 'COMMIT') throw new Error(DISK_FULL_MESSAGE);
      database.execute(sql);
    },
  };
}

/** Damages three of the newest samples, each in its own way. */
export function damageSamples(database: Database): void {
  database.execute(`
    UPDATE calculations SET headline = '{' WHERE id = 'sample-1';
    UPDATE calculations SET calculator_id = 'arc-flash' WHERE id = 'sample-2';
    UPDATE calculation_contents SET inputs = replace(inputs, '"48"', '"40"')
      WHERE sequence = (SELECT sequence FROM calculations WHERE id = 'sample-3');
  `);
}
