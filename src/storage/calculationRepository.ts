import { z } from 'zod';

import type { FormValues } from '@/calculators/core/fields';
import type { CalculationResult } from '@/calculators/core/result';
import type {
  SavedCalculation,
  SavedResult,
  UnreadableCalculation,
} from '@/calculators/savedCalculation';
import type { Database } from '@/services/database';

import { readAppState, writeAppState } from './appStateRepository';
import { findCalculationSummary } from './calculationSummaries';
import { parseStoredJson } from './parseStoredJson';
import { resolveProjectChoice, type ProjectChoice } from './projectRepository';
import { parseInputs, serializeInputs } from './savedInputs';
import { conductorOptionsSchema, savedResultSchema } from './savedResultSchema';
import { reindexLabels } from './search/searchIndex';
import {
  deleteStoredRecord,
  insertStoredRecord,
  readIndexedRow,
  readStoredRecord,
  serializeResult,
  type StoredRecord,
} from './storedRecord';
import { runTransaction } from './transaction';

const LAST_PROJECT_KEY = 'lastProjectId';
/** How many of a calculator's latest records are compared to recognize a repeated save. */
const DUPLICATE_SEARCH_DEPTH = 25;

const textRowSchema = z.object({ text: z.string() });

function queryTexts(database: Database, sql: string, parameters: string[]): string[] {
  return database.query(sql, parameters).map((row) => textRowSchema.parse(row).text);
}

function readContent(
  database: Database,
  recordId: string,
  column: 'result' | 'inputs' | 'conductor_options',
): string {
  const sql = `SELECT ${column} AS text FROM calculations JOIN calculation_contents USING (sequence)
    WHERE id = ?`;
  return queryTexts(database, sql, [recordId])[0] ?? '';
}

/** Returns undefined if the record is missing or its result is unreadable. */
export function findSavedResult(database: Database, recordId: string): SavedResult | undefined {
  return parseStoredJson(readContent(database, recordId, 'result'), savedResultSchema);
}

export function findCalculation(
  database: Database,
  recordId: string,
): SavedCalculation | UnreadableCalculation | undefined {
  const summary = findCalculationSummary(database, recordId);
  if (!summary?.isReadable) return summary;

  const result = findSavedResult(database, recordId);
  const inputs = parseInputs(readContent(database, recordId, 'inputs'));
  const conductorOptions = parseStoredJson(
    readContent(database, recordId, 'conductor_options'),
    conductorOptionsSchema,
  );
  return result && inputs && conductorOptions
    ? { ...summary, ...result, inputs, conductorOptions }
    : { isReadable: false, id: summary.id, title: summary.title };
}

/** In the order of creation. A report reads them one at a time with `findCalculation`. */
export function listProjectCalculationIds(database: Database, projectId: string): string[] {
  const sql =
    'SELECT id AS text FROM calculations WHERE project_id = ? ORDER BY created_at, sequence';
  return queryTexts(database, sql, [projectId]);
}

/** Counts the records that hold a conductor of `packId`, which is one of the user's packs. */
export function countCalculationsUsingPack(database: Database, packId: string): number {
  const [row] = database.query(
    'SELECT count(*) AS count FROM calculation_packs WHERE pack_id = ?',
    [packId],
  );
  return z.object({ count: z.number() }).parse(row).count;
}

/** Returns the title of a recent record that has exactly these inputs. */
export function findTitleWithInputs(
  database: Database,
  calculatorId: string,
  formValues: FormValues,
): string | undefined {
  const sql = `SELECT title AS text
    FROM (SELECT sequence, title FROM calculations WHERE calculator_id = ?
          ORDER BY sequence DESC LIMIT ${DUPLICATE_SEARCH_DEPTH})
    JOIN calculation_contents USING (sequence)
    WHERE inputs = ? ORDER BY sequence DESC LIMIT 1`;
  return queryTexts(database, sql, [calculatorId, serializeInputs(formValues)])[0];
}

/** The project that the last new calculation was saved to. It may have been deleted since. */
export function readLastProjectId(database: Database): string | undefined {
  return readAppState(database, LAST_PROJECT_KEY, z.string());
}

interface SaveRequest {
  /** The id of an existing record replaces that record, and moves it to the top of History. */
  id: string;
  calculatorId: string;
  result: CalculationResult;
  title: string;
  project: ProjectChoice;
  isFavorite: boolean;
}

export function saveCalculation(database: Database, request: SaveRequest, time: Date): void {
  const { id, title, isFavorite } = request;
  const resultColumns = serializeResult(request.calculatorId, request.result);

  runTransaction(database, () => {
    const projectId = resolveProjectChoice(database, request.project, time);
    const [createdAt] = queryTexts(
      database,
      'SELECT created_at AS text FROM calculations WHERE id = ?',
      [id],
    );
    if (createdAt === undefined) writeAppState(database, LAST_PROJECT_KEY, projectId);
    else deleteStoredRecord(database, id);

    insertStoredRecord(database, {
      ...resultColumns,
      sequence: null,
      id,
      title,
      projectId,
      isFavorite: Number(isFavorite),
      createdAt: createdAt ?? time.toISOString(),
      updatedAt: time.toISOString(),
    });
  });
}

export function renameCalculation(database: Database, recordId: string, title: string): void {
  runTransaction(database, () => {
    database.run('UPDATE calculations SET title = ? WHERE id = ?', [title, recordId]);
    reindexRecord(database, recordId);
  });
}

export function moveCalculation(
  database: Database,
  recordId: string,
  project: ProjectChoice,
  time: Date,
): void {
  runTransaction(database, () => {
    const projectId = resolveProjectChoice(database, project, time);
    database.run('UPDATE calculations SET project_id = ? WHERE id = ?', [projectId, recordId]);
    reindexRecord(database, recordId);
  });
}

function reindexRecord(database: Database, recordId: string): void {
  const { sequence, ...labels } = readIndexedRow(database, recordId);
  reindexLabels(database, sequence, labels);
}

export function setCalculationFavorite(
  database: Database,
  recordId: string,
  isFavorite: boolean,
): void {
  database.run('UPDATE calculations SET is_favorite = ? WHERE id = ?', [
    Number(isFavorite),
    recordId,
  ]);
}

export function duplicateCalculation(
  database: Database,
  recordId: string,
  copy: { id: string; title: string },
  time: Date,
): void {
  runTransaction(database, () =>
    insertStoredRecord(database, {
      ...readStoredRecord(database, recordId),
      ...copy,
      sequence: null,
      isFavorite: 0,
      createdAt: time.toISOString(),
      updatedAt: time.toISOString(),
    }),
  );
}

/** Returns what `restoreCalculation` needs to undo the deletion. */
export function deleteCalculation(database: Database, recordId: string): StoredRecord {
  return runTransaction(database, () => {
    const record = readStoredRecord(database, recordId);
    deleteStoredRecord(database, recordId);
    return record;
  });
}

/** Puts a deleted record back at its old position. */
export function restoreCalculation(database: Database, record: StoredRecord): void {
  runTransaction(database, () => insertStoredRecord(database, record));
}
