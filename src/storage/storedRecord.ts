import { z } from 'zod';

import { describePackName } from '@/cable-packs/examplePack';
import { describeConductor } from '@/calculators/core/conductor';
import { getWarningStatus } from '@/calculators/core/describeResult';
import type { CalculationResult, LabeledValue } from '@/calculators/core/result';
import type { SavedResult } from '@/calculators/savedCalculation';
import { createMessage } from '@/i18n/displayValue';
import type { Database } from '@/services/database';

import { serializeInputs } from './savedInputs';
import { serializeConductorOptions } from './savedResultSchema';
import { indexCalculation, unindexCalculation } from './search/searchIndex';
import { createSearchText } from './search/searchText';

const storedRecordSchema = z.object({
  /** Null takes the next sequence, which puts the record at the top of History. */
  sequence: z.number().nullable(),
  id: z.string(),
  calculatorId: z.string(),
  title: z.string(),
  projectId: z.string().nullable(),
  isFavorite: z.number(),
  dataSource: z.string(),
  headline: z.string(),
  failedCheckCount: z.number(),
  warningCount: z.number(),
  createdAt: z.string(),
  updatedAt: z.string(),
  result: z.string(),
  inputs: z.string(),
  conductorOptions: z.string(),
  packIds: z.string(),
  searchText: z.string(),
});

/** The columns of one record across its tables. JSON stays text, so unreadable records fit too. */
export type StoredRecord = z.infer<typeof storedRecordSchema>;

function listLabeledValues(result: CalculationResult): LabeledValue[] {
  const { inputGroups, highlights, details, conductors, conductorOptions = [] } = result;
  const packs = new Map(conductors.map((conductor) => [conductor.packId, conductor]));
  return [
    ...inputGroups.flatMap(({ entries }) => entries),
    ...highlights,
    ...details.flatMap(({ entries }) => entries),
    ...conductorOptions
      .filter(({ isFolded }) => !isFolded)
      .map((option) => ({ label: describeConductor(option.conductor), value: option.statusLabel })),
    ...[...packs.values()].map((pack) => ({
      label: describePackName(pack),
      value:
        pack.verification === 'example'
          ? createMessage('common.dataSource.example')
          : pack.sourceNote,
    })),
  ];
}

function countWarnings({ warnings, checks }: CalculationResult): number {
  return Math.max(
    warnings.filter(
      (warning) => !warning.isUnconditional && getWarningStatus(warning) === 'warning',
    ).length,
    checks.filter(({ status }) => status === 'warning').length,
  );
}

/** The columns that depend only on the calculator and its result. */
export function serializeResult(calculatorId: string, result: CalculationResult) {
  const { outputs, steps, warnings, checks, headline, dataSource, conductors } = result;
  const savedResult: SavedResult = {
    outputs,
    values: listLabeledValues(result),
    steps,
    warnings,
    checks: checks.map(({ id, label, status, value, limit, unit }) => ({
      id,
      label,
      status,
      value,
      limit,
      unit,
    })),
  };
  const userConductors = conductors.filter(({ verification }) => verification === 'unverified');
  return {
    calculatorId,
    dataSource,
    headline: JSON.stringify(headline),
    failedCheckCount: checks.filter(({ status }) => status === 'fail').length,
    warningCount: countWarnings(result),
    result: JSON.stringify(savedResult),
    inputs: serializeInputs(result.formValues),
    conductorOptions: serializeConductorOptions(result.conductorOptions ?? []),
    packIds: JSON.stringify([...new Set(userConductors.map(({ packId }) => packId))]),
    searchText: createSearchText({ ...savedResult, calculatorId, dataSource, headline }),
  };
}

/** Runs inside a transaction. A `projectId` that no longer exists is stored as null. */
export function insertStoredRecord(database: Database, record: StoredRecord): void {
  database.run(
    `INSERT INTO calculations (sequence, id, calculator_id, title, project_id, is_favorite,
       data_source, headline, failed_check_count, warning_count, created_at, updated_at)
     VALUES (?, ?, ?, ?, (SELECT id FROM projects WHERE id = ?), ?, ?, ?, ?, ?, ?, ?)`,
    [
      record.sequence,
      record.id,
      record.calculatorId,
      record.title,
      record.projectId,
      record.isFavorite,
      record.dataSource,
      record.headline,
      record.failedCheckCount,
      record.warningCount,
      record.createdAt,
      record.updatedAt,
    ],
  );
  const { sequence, ...labels } = readIndexedRow(database, record.id);
  database.run(
    'INSERT INTO calculation_contents (sequence, result, inputs, conductor_options) VALUES (?, ?, ?, ?)',
    [sequence, record.result, record.inputs, record.conductorOptions],
  );
  database.run(
    'INSERT INTO calculation_packs (sequence, pack_id) SELECT ?, value FROM json_each(?)',
    [sequence, record.packIds],
  );
  indexCalculation(database, sequence, labels, record.searchText);
}

const indexedRowSchema = z.object({
  sequence: z.number(),
  title: z.string(),
  projectName: z.string(),
});

/** The sequence and labels under which `recordId` is indexed. Throws if it is missing. */
export function readIndexedRow(database: Database, recordId: string) {
  const [row] = database.query(
    `SELECT calculations.sequence, title, coalesce(projects.name, '') AS projectName
     FROM calculations LEFT JOIN projects ON projects.id = project_id
     WHERE calculations.id = ?`,
    [recordId],
  );
  return indexedRowSchema.parse(row);
}

/** Throws if `recordId` is missing. */
export function readStoredRecord(database: Database, recordId: string): StoredRecord {
  const [row] = database.query(
    `SELECT sequence, id, calculator_id AS calculatorId, calculations.title,
       project_id AS projectId, is_favorite AS isFavorite, data_source AS dataSource, headline,
       failed_check_count AS failedCheckCount, warning_count AS warningCount,
       created_at AS createdAt, updated_at AS updatedAt,
       coalesce(result, '') AS result, coalesce(inputs, '') AS inputs,
       coalesce(conductor_options, '') AS conductorOptions,
       coalesce(search_text, '') AS searchText,
       (SELECT json_group_array(pack_id) FROM calculation_packs
        WHERE calculation_packs.sequence = calculations.sequence) AS packIds
     FROM calculations
     LEFT JOIN calculation_contents USING (sequence)
     LEFT JOIN calculation_search ON calculation_search.rowid = sequence
     WHERE id = ?`,
    [recordId],
  );
  return storedRecordSchema.parse(row);
}

/** Runs inside a transaction. */
export function deleteStoredRecord(database: Database, recordId: string): void {
  unindexCalculation(database, readIndexedRow(database, recordId).sequence);
  database.run('DELETE FROM calculations WHERE id = ?', [recordId]);
}
