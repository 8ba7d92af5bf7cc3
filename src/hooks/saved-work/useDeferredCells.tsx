import { createContext, use, useDeferredValue, useMemo, type ReactElement } from 'react';

import type { PageReader } from './usePagedQuery';

/** The rows above the keyboard, which a new query updates in the frame of its keystroke. */
const URGENT_ROW_COUNT = 3;

/** Carries the urgent cells past the list, so that the list itself need not render. */
export const LatestCellsContext = createContext<ReactElement[]>([]);

function UrgentCell({ index }: { index: number }) {
  return use(LatestCellsContext)[index];
}

const URGENT_CELLS = Array.from({ length: URGENT_ROW_COUNT }, (_cell, index) => (
  <UrgentCell key={index} index={index} />
));

/**
 * Returns the items of a list of `cells`. After a new query the first cells update at once, and
 * the rest in a render that typing can interrupt. Until then the returned array stays the same.
 */
export function useDeferredCells<Row>(readPage: PageReader<Row>, cells: ReactElement[]) {
  const deferredCells = useDeferredValue(cells);
  const isQuerySettled = useDeferredValue(readPage) === readPage;
  const urgentCount = Math.min(cells.length, URGENT_ROW_COUNT);
  const listedCells = isQuerySettled || urgentCount === cells.length ? cells : deferredCells;
  return useMemo(
    () => [...URGENT_CELLS.slice(0, urgentCount), ...listedCells.slice(URGENT_ROW_COUNT)],
    [urgentCount, listedCells],
  );
}
