import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import type { Database } from '@/services/database';
import type { PageRange } from '@/storage/projectRepository';
import { getRevision } from '@/stores/revisionStore';

import { useAppEnvironment } from '../useAppEnvironment';

const PAGE_SIZE = 15;

export type PageReader<Row> = (database: Database, range: PageRange) => Row[];

/**
 * Reads a list one page at a time. A new `readPage` starts again from the first page. After a
 * write the loaded rows are read again, but only once the screen is in front.
 */
export function usePagedQuery<Row>(readPage: PageReader<Row>) {
  const { database, revisionStore } = useAppEnvironment();
  const isFocused = useIsFocused();
  const revision = useStore(revisionStore, (state) => (isFocused ? getRevision(state) : undefined));

  function loadRows(limit: number) {
    const rows = readPage(database, { offset: 0, limit });
    return { readPage, revision, rows, limit };
  }

  const [storedList, setList] = useState(() => loadRows(PAGE_SIZE));
  let list = storedList;
  if (list.readPage !== readPage) list = loadRows(PAGE_SIZE);
  else if (revision !== undefined && list.revision !== revision) list = loadRows(list.limit);
  if (list !== storedList) setList(list);

  const loadNextPage = useCallback(() => {
    setList((current) => {
      const { rows, limit } = current;
      if (rows.length < limit) return current;
      const page = current.readPage(database, { offset: limit, limit: PAGE_SIZE });
      return { ...current, rows: [...rows, ...page], limit: limit + PAGE_SIZE };
    });
  }, [database]);

  return { rows: list.rows, loadNextPage };
}
