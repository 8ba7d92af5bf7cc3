import {
  dumpSavedWork,
  listTitles,
  openPreparedDatabase,
  SAVE_TIME,
  saveRecord,
} from '../../test/savedWork';
import { openMemoryDatabase } from '../../dev/database/openMemoryDatabase';
import {
  deleteCalculation,
  duplicateCalculation,
  moveCalculation,
  readLastProjectId,
  renameCalculation,
  restoreCalculation,
} from './calculationRepository';
import { prepareDatabase } from './prepareDatabase';
import { createProject, deleteProject, updateProject } from './projectRepository';
import { getWriteErrorCode } from './transaction';

/** Makes the statement at `failingIndex` throw in place of running. */
function injectFault(database, failingIndex) {
  let statementIndex = 0;
  const wrapMethod =
    (method) =>
    (...parameters) => {
      if (statementIndex++ === failingIndex) throw new Error('Injected fault');
      return database[method](...parameters);
    };
  return { execute: wrapMethod('execute'), run: wrapMethod('run'), query: wrapMethod('query') };
}

/** Fails `write` at each statement in turn until it succeeds, and returns the statement count. */
function failEachStatement(database, write, checkState) {
  for (let failingIndex = 0; ; failingIndex += 1) {
    try {
      write(injectFault(database, failingIndex));
      return failingIndex;
    } catch (error) {
      expect(error.message).toBe('Injected fault');
      checkState();
    }
  }
}

const NEW_PROJECT = { type: 'new', id: 'plant', name: 'Plant' };
const PROJECT_FIELDS = { name: 'Plant', notes: 'Phase 2' };

const WRITES = {
  'saving to a new project': (database) =>
    saveRecord(database, { title: 'New', projectName: 'Plant' }),
  'updating a record': (database) => saveRecord(database, { id: 'Pump', title: 'Updated' }),
  'renaming a record': (database) => renameCalculation(database, 'Pump', 'Renamed'),
  'moving to a new project': (database) =>
    moveCalculation(database, 'Pump', NEW_PROJECT, SAVE_TIME),
  'duplicating a record': (database) =>
    duplicateCalculation(database, 'Pump', { id: 'copy', title: 'Copy' }, SAVE_TIME),
  'deleting a record': (database) => deleteCalculation(database, 'Pump'),
  'undoing a deletion': (database, deletedRecord) => restoreCalculation(database, deletedRecord),
  'creating a project': (database) => createProject(database, 'plant', PROJECT_FIELDS, SAVE_TIME),
  'renaming a project': (database) => updateProject(database, 'Depot', PROJECT_FIELDS, SAVE_TIME),
  'deleting a project': (database) => deleteProject(database, 'Depot'),
};

test.each(Object.keys(WRITES))('a fault at any statement of %s changes nothing', async (name) => {
  const database = await openPreparedDatabase();
  for (const title of ['Pump', 'Fan', 'Deleted'])
    saveRecord(database, { title, projectName: 'Depot' });
  const deletedRecord = deleteCalculation(database, 'Deleted');
  const expectedDump = dumpSavedWork(database);

  const statementCount = failEachStatement(
    database,
    (faultyDatabase) => WRITES[name](faultyDatabase, deletedRecord),
    () => {
      expect(dumpSavedWork(database)).toEqual(expectedDump);
      expect(readLastProjectId(database)).toBe('Depot');
      expect(listTitles(database, 'depot')).toEqual(['Fan', 'Pump']);
    },
  );

  expect(statementCount).toBeGreaterThanOrEqual(4);
  expect(dumpSavedWork(database)).not.toEqual(expectedDump);
});

test('a fault at any statement of the first migration leaves an empty database', async () => {
  const database = await openMemoryDatabase();
  failEachStatement(database, prepareDatabase, () =>
    expect(database.query('SELECT name FROM sqlite_schema')).toEqual([]),
  );
  expect(listTitles(database)).toEqual([]);
});

test('a database that is really full reports diskFull and keeps its records', async () => {
  const database = await openPreparedDatabase();
  saveRecord(database, { title: 'Record 0' });
  const [{ page_count: pageCount }] = database.query('PRAGMA page_count');
  database.execute(`PRAGMA max_page_count = ${pageCount}`);

  let savedCount = 1;
  let errorCode;
  try {
    for (; savedCount < 100; savedCount += 1)
      saveRecord(database, { title: `Record ${savedCount}` });
  } catch (error) {
    errorCode = getWriteErrorCode(error);
  }

  expect(errorCode).toBe('diskFull');
  expect(listTitles(database, 'record')).toHaveLength(savedCount);
});
