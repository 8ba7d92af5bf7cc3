import { z } from 'zod';

import type { Database, SqlValue } from '@/services/database';

import { indexProject, reindexProjectName, unindexProject } from './search/searchIndex';
import { createMatchExpression } from './search/searchQuery';
import { runTransaction } from './transaction';

const projectSchema = z.object({
  id: z.string(),
  name: z.string(),
  notes: z.string(),
  calculationCount: z.number(),
  failedCheckCount: z.number(),
  warningCount: z.number(),
});

export type Project = z.infer<typeof projectSchema>;
export type ProjectFields = Pick<Project, 'name' | 'notes'>;

export interface PageRange {
  offset: number;
  limit: number;
}

const RECENT_FIRST = 'updated_at DESC, sequence DESC';

/** `selection` picks the projects first, so that only their calculations are counted. */
function queryProjects(database: Database, selection: string, parameters: SqlValue[]): Project[] {
  const aggregate = (expression: string) =>
    `(SELECT ${expression} FROM calculations WHERE project_id = selected.id)`;
  const rows = database.query(
    `SELECT id, name, notes,
       ${aggregate('count(*)')} AS calculationCount,
       ${aggregate('total(failed_check_count)')} AS failedCheckCount,
       ${aggregate('total(warning_count)')} AS warningCount
     FROM (SELECT * FROM projects ${selection}) AS selected`,
    parameters,
  );
  return rows.map((row) => projectSchema.parse(row));
}

export function findProject(database: Database, projectId: string): Project | undefined {
  return queryProjects(database, 'WHERE id = ?', [projectId])[0];
}

const projectNameSchema = projectSchema.pick({ id: true, name: true });

/** Ignores case, which SQLite can do only for ASCII. */
export function findProjectIdByName(database: Database, name: string): string | undefined {
  return database
    .query('SELECT id, name FROM projects')
    .map((row) => projectNameSchema.parse(row))
    .find((project) => project.name.toLowerCase() === name.toLowerCase())?.id;
}

/** Lists the projects that match `query`: name matches first, then the most recently used. */
export function listProjects(
  database: Database,
  query: string,
  { offset, limit }: PageRange,
): Project[] {
  const expression = createMatchExpression(query);
  if (expression === undefined) {
    return queryProjects(database, `ORDER BY ${RECENT_FIRST} LIMIT ? OFFSET ?`, [limit, offset]);
  }
  const isMatch = 'sequence IN (SELECT rowid FROM project_search WHERE project_search MATCH ?)';
  return queryProjects(
    database,
    `WHERE ${isMatch} ORDER BY ${isMatch} DESC, ${RECENT_FIRST} LIMIT ? OFFSET ?`,
    [expression, `name : (${expression})`, limit, offset],
  );
}

export function createProject(
  database: Database,
  projectId: string,
  fields: ProjectFields,
  time: Date,
): void {
  runTransaction(database, () => {
    database.run(
      'INSERT INTO projects (id, name, notes, created_at, updated_at) VALUES (?, ?, ?, ?, ?)',
      [projectId, fields.name, fields.notes, time.toISOString(), time.toISOString()],
    );
    indexProject(database, projectId, fields);
  });
}

export function updateProject(
  database: Database,
  projectId: string,
  fields: ProjectFields,
  time: Date,
): void {
  runTransaction(database, () => {
    if (findProject(database, projectId)?.name !== fields.name) {
      reindexProjectName(database, projectId, fields.name);
    }
    database.run('UPDATE projects SET name = ?, notes = ?, updated_at = ? WHERE id = ?', [
      fields.name,
      fields.notes,
      time.toISOString(),
      projectId,
    ]);
    indexProject(database, projectId, fields);
  });
}

/** The project's calculations stay, unassigned. */
export function deleteProject(database: Database, projectId: string): void {
  runTransaction(database, () => {
    reindexProjectName(database, projectId, '');
    unindexProject(database, projectId);
    database.run('DELETE FROM projects WHERE id = ?', [projectId]);
  });
}

/** Where a calculation goes: no project, an existing one, or one to be created. */
export type ProjectChoice =
  { type: 'none' } | { type: 'existing'; id: string } | { type: 'new'; id: string; name: string };

/**
 * Returns the id of the chosen project and marks it as used at `time`. A new name that is already
 * taken selects the project that has it.
 */
export function resolveProjectChoice(
  database: Database,
  choice: ProjectChoice,
  time: Date,
): string | null {
  if (choice.type === 'none') return null;
  const existingId = choice.type === 'new' ? findProjectIdByName(database, choice.name) : choice.id;
  if (choice.type === 'new' && existingId === undefined) {
    createProject(database, choice.id, { name: choice.name, notes: '' }, time);
  }
  const projectId = existingId ?? choice.id;
  database.run('UPDATE projects SET updated_at = ? WHERE id = ?', [time.toISOString(), projectId]);
  return projectId;
}
