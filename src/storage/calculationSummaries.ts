import { z } from 'zod';

import type { CalculationSummary, UnreadableCalculation } from '@/calculators/savedCalculation';
import type { Database, SqlValue } from '@/services/database';

import type { PageRange } from './projectRepository';
import { headlineSchema } from './savedResultSchema';
import { createMatchExpression } from './search/searchQuery';

export type ListedCalculation = CalculationSummary | UnreadableCalculation;

const identitySchema = z.object({ id: z.string(), title: z.string() });

const summarySchema = identitySchema.extend({
  calculatorId: z.string(),
  project: z.object({ id: z.string(), name: z.string() }).nullable(),
  isFavorite: z.number().transform(Boolean),
  dataSource: z.enum(['example', 'unverified', 'none']),
  headline: headlineSchema,
  failedCheckCount: z.number(),
  warningCount: z.number(),
  deletedPackIds: z.array(z.string()),
  createdAt: z.coerce.date(),
  updatedAt: z.coerce.date(),
});

const unreadableSchema = identitySchema.extend({
  updatedAt: z.coerce.date().optional().catch(undefined),
});

/** One JSON value per row crosses from SQLite to JavaScript faster than thirteen columns do. */
const SUMMARY_JSON = `json_object(
  'id', record.id, 'title', title, 'calculatorId', calculator_id, 'isFavorite', is_favorite,
  'project', json((SELECT json_object('id', id, 'name', name) FROM projects WHERE id = project_id)),
  'dataSource', data_source, 'headline', json(iif(json_valid(headline), headline, NULL)),
  'failedCheckCount', failed_check_count, 'warningCount', warning_count,
  'deletedPackIds', json((SELECT json_group_array(pack_id) FROM calculation_packs
    WHERE sequence = record.sequence AND pack_id NOT IN (SELECT id FROM cable_packs))),
  'createdAt', created_at, 'updatedAt', updated_at)`;

const summaryRowSchema = z.object({ summary: z.string() });

function parseSummary(row: unknown): ListedCalculation {
  const fields: unknown = JSON.parse(summaryRowSchema.parse(row).summary);
  const summary = summarySchema.safeParse(fields).data;
  return summary
    ? { isReadable: true, ...summary }
    : { isReadable: false, ...unreadableSchema.parse(fields) };
}

/** `clauses` follow the FROM clause, in which the calculations table is named `record`. */
function querySummaries(
  database: Database,
  clauses: string,
  parameters: SqlValue[],
): ListedCalculation[] {
  const sql = `SELECT ${SUMMARY_JSON} AS summary FROM calculations AS record ${clauses}`;
  return database.query(sql, parameters).map(parseSummary);
}

interface CalculationFilter {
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
    `WHERE sequence IN (SELECT sequence FROM calculations WHERE project_id = ?
       ORDER BY created_at, sequence LIMIT ? OFFSET ?)
     ORDER BY created_at, sequence`,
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
