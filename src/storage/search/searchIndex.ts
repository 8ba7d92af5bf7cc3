import type { Database } from '@/services/database';

import { normalizeSearchText } from './searchQuery';

// Each function is one part of a write, and runs inside that write's transaction.

interface IndexedLabels {
  title: string;
  projectName: string;
}

export function indexCalculation(
  database: Database,
  sequence: number,
  { title, projectName }: IndexedLabels,
  searchText: string,
): void {
  const titleText = normalizeSearchText(title);
  database.run(
    'INSERT INTO calculation_search (rowid, title, project, search_text) VALUES (?, ?, ?, ?)',
    [sequence, titleText, normalizeSearchText(projectName), searchText],
  );
  database.run('INSERT INTO title_search (rowid, title) VALUES (?, ?)', [sequence, titleText]);
}

export function unindexCalculation(database: Database, sequence: number): void {
  database.run('DELETE FROM calculation_search WHERE rowid = ?', [sequence]);
  database.run('DELETE FROM title_search WHERE rowid = ?', [sequence]);
}

export function reindexLabels(
  database: Database,
  sequence: number,
  { title, projectName }: IndexedLabels,
): void {
  const titleText = normalizeSearchText(title);
  database.run('UPDATE calculation_search SET title = ?, project = ? WHERE rowid = ?', [
    titleText,
    normalizeSearchText(projectName),
    sequence,
  ]);
  database.run('UPDATE title_search SET title = ? WHERE rowid = ?', [titleText, sequence]);
}

/** Sets the project name under which the calculations of `projectId` are found. */
export function reindexProjectName(database: Database, projectId: string, name: string): void {
  database.run(
    `UPDATE calculation_search SET project = ?
     WHERE rowid IN (SELECT sequence FROM calculations WHERE project_id = ?)`,
    [normalizeSearchText(name), projectId],
  );
}

export function indexProject(
  database: Database,
  projectId: string,
  { name, notes }: { name: string; notes: string },
): void {
  database.run(
    `INSERT OR REPLACE INTO project_search (rowid, name, notes)
     SELECT sequence, ?, ? FROM projects WHERE id = ?`,
    [normalizeSearchText(name), normalizeSearchText(notes), projectId],
  );
}

export function unindexProject(database: Database, projectId: string): void {
  database.run(
    'DELETE FROM project_search WHERE rowid = (SELECT sequence FROM projects WHERE id = ?)',
    [projectId],
  );
}
