import { z } from 'zod';

import type { CalculationSummary, UnreadableCalculation } from '@/calculators/savedCalculation';
import type { Database, SqlValue } from '@/services/database';

import { parseStoredJson } from './parseStoredJson';
import type { PageRange } from './projectRepository';
import { headlineSchema } from './savedResultSchema';
import { createMatchExpression } from './search/searchQuery';

export type ListedCalculation = CalculationSummary | UnreadableCalculation;

const identitySchema = z.object({ id: z.string(), title: z.string() });

const summaryRowSchema = identitySchema.extend({
  calculatorId: z.string(),
  projectId: z.string().nullable(),
  projectName: z.string().nullable(),
  isFavorite: z.number().transform(Boolean),
  dataSource: z.enum(['example', 'unverified', 'none']),
  headline: z.string(),
  failedCheckCount: z.number(),
  warningCount: z.number(),
  deletedPackIds: z.string().nullable(),
  createdAt: z.coerce.date(),
  updatedAt: z.coerce.date(),
});

function parseSummary(row: unknown): ListedCalculation {
  const columns = summaryRowSchema.safeParse(row).data;
  const headline = columns && parseStoredJson(columns.headline, headlineSchema);
  if (!columns || !headline) {
    return { isReadable: false, ...identitySchema.parse(row), updatedAt: columns?.updatedAt };
  }

  const { projectId, projectName, deletedPackIds, ...summary } = columns;
  return {
    ...summary,
    isReadable: true,
    headline,
    project: projectId && projectName ? { id: projectId, name: projectName } : null,
    deletedPackIds: deletedPackIds?.split('\n') ?? [],
  };
}

/** `clauses` follow the FROM clause, in which the calculations table is named `record`. */
function querySummaries(
  database: Database,
  clauses: string,
  parameters: SqlValue[],
): ListedCalculation[] {
  const rows = database.query(
    `SELECT record.id, title, calculator_id AS calculatorId, project_id AS projectId,
       projects.name AS projectName, is_favorite AS isFavorite, data_source AS dataSource,
       headline, failed_check_count AS failedCheckCount, warning_count AS warningCount,
       record.created_at AS createdAt, record.updated_at AS updatedAt,
       (SELECT group_concat(pack_id, char(10)) FROM calculation_packs
        WHERE sequence = record.sequence
          AND pack_id NOT IN (SELECT id FROM cable_packs)) AS deletedPackIds
     FROM calculations AS record LEFT JOIN projects ON projects.id = project_id ${clauses}`,
    parameters,
  );
  return rows.map(parseSummary);
}

export interface CalculationFilter {
  query: string;
  isFavoritesOnly: boolean;
}

const sequenceRowSchema = z.object({ rowid: z.number() });

function searchSequences(
  database: Database,
  table: 'title_search' | 'calculation_search',
  { expression, isFavoritesOnly }: { expression: string; isFavoritesOnly: boolean },
  limit: number,
): number[] {
  // The unary plus keeps SQLite from running the match again for every favorite.
  const favoriteCondition =
    'AND +rowid IN (SELECT sequence FROM calculations WHERE is_favorite = 1)';
  const rows = database.query(
    `SELECT rowid FROM ${table} WHERE ${table} MATCH ? ${isFavoritesOnly ? favoriteCondition : ''}
     ORDER BY rowid DESC LIMIT ?`,
    [expression, limit],
  );
  return rows.map((row) => sequenceRowSchema.parse(row).rowid);
}

/** Lists calculations, last saved first. With a query, title matches precede the other matches. */
export function listCalculations(
  database: Database,
  { query, isFavoritesOnly }: CalculationFilter,
  { offset, limit }: PageRange,
): ListedCalculation[] {
  const expression = createMatchExpression(query);
  if (expression === undefined) {
    const condition = isFavoritesOnly ? 'WHERE is_favorite = 1' : '';
    const clauses = `${condition} ORDER BY record.sequence DESC LIMIT ? OFFSET ?`;
    return querySummaries(database, clauses, [limit, offset]);
  }

  const end = offset + limit;
  const search = { expression, isFavoritesOnly };
  const titleMatches = searchSequences(database, 'title_search', search, end);
  const otherMatches =
    titleMatches.length < end ? searchSequences(database, 'calculation_search', search, end) : [];
  const sequences = [...new Set([...titleMatches, ...otherMatches])].slice(offset, end);
  return querySummaries(
    database,
    'JOIN json_each(?) AS page ON page.value = record.sequence ORDER BY page.key',
    [JSON.stringify(sequences)],
  );
}

/** Lists the calculations of a project in the order of their creation. */
export function listProjectCalculations(
  database: Database,
  projectId: string,
  { offset, limit }: PageRange,
): ListedCalculation[] {
  return querySummaries(
    database,
    'WHERE project_id = ? ORDER BY record.created_at, record.sequence LIMIT ? OFFSET ?',
    [projectId, limit, offset],
  );
}

export function findCalculationSummary(
  database: Database,
  recordId: string,
): ListedCalculation | undefined {
  return querySummaries(database, 'WHERE record.id = ?', [recordId])[0];
}

/** The calculation that was saved last, of any calculator unless `calculatorId` is given. */
export function findLastCalculation(
  database: Database,
  calculatorId?: string,
): CalculationSummary | undefined {
  const newest = 'ORDER BY record.sequence DESC LIMIT 1';
  const [summary] =
    calculatorId === undefined
      ? querySummaries(database, newest, [])
      : querySummaries(database, `WHERE calculator_id = ? ${newest}`, [calculatorId]);
  return summary?.isReadable ? summary : undefined;
}
