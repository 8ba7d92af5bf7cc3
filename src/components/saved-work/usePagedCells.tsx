import { createContext, use, useDeferredValue, useMemo, type ReactElement } from 'react';

import { usePagedQuery, type PageReader } from '@/hooks/saved-work/usePagedQuery';
import { useAppEnvironment } from '@/hooks/useAppEnvironment';

export type RowRenderer<Row> = (row: Row, previousRow?: Row) => ReactElement;

/** The rows above the keyboard, which a new query updates in the frame of its keystroke. */
const URGENT_ROW_COUNT = 2;

/** Carries the urgent cells past the list, so that the list itself need not render. */
export const UrgentCellsContext = createContext<ReactElement[]>([]);

function UrgentCell({ index }: { index: number }) {
  return use(UrgentCellsContext)[index];
}

const URGENT_CELL_SLOTS = Array.from({ length: URGENT_ROW_COUNT }, (_slot, index) => (
  <UrgentCell key={index} index={index} />
));

interface CellProps<Row> {
  row: Row;
  previousRow: Row | undefined;
  renderRow: RowRenderer<Row>;
}

function Cell<Row>({ row, previousRow, renderRow }: CellProps<Row>) {
  return renderRow(row, previousRow);
}

/** Cells are keyed by position, so that a new query updates the mounted ones. */
function createCells<Row>(rows: Row[], renderRow: RowRenderer<Row>): ReactElement[] {
  return rows.map((row, index) => (
    <Cell key={index} row={row} previousRow={rows[index - 1]} renderRow={renderRow} />
  ));
}

/**
 * A new `readPage` yields its `urgentCells` at once. The rest of `cells` follow in a render that
 * typing can interrupt, and until then the array stays the same.
 */
export function usePagedCells<Row>(readPage: PageReader<Row>, renderRow: RowRenderer<Row>) {
  const { database } = useAppEnvironment();
  const deferredReadPage = useDeferredValue(readPage);
  const deferredRenderRow = useDeferredValue(renderRow);
  const { rows, loadNextPage } = usePagedQuery(deferredReadPage);

  const urgentRows =
    readPage === deferredReadPage
      ? rows.slice(0, URGENT_ROW_COUNT)
      : readPage(database, { offset: 0, limit: URGENT_ROW_COUNT });
  const urgentCount = urgentRows.length;

  const cells = useMemo(() => {
    const slots = URGENT_CELL_SLOTS.slice(0, urgentCount);
    if (urgentCount < URGENT_ROW_COUNT) return slots;
    return [...slots, ...createCells(rows, deferredRenderRow).slice(URGENT_ROW_COUNT)];
  }, [urgentCount, rows, deferredRenderRow]);

  return { cells, urgentCells: createCells(urgentRows, renderRow), loadNextPage };
}
