import { useDeferredValue, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { usePagedQuery, type PageReader } from '@/hooks/saved-work/usePagedQuery';
import { spacing } from '@/theme/metrics';

import { useListContentStyle } from '../common/Screen';

export interface PagedListProps<Row> {
  readPage: PageReader<Row>;
  header?: FlatListProps<Row>['ListHeaderComponent'];
  emptyState: FlatListProps<Row>['ListEmptyComponent'];
}

/** About one screen of cards is rendered at first, and one more on either side after that. */
const INITIAL_ROW_COUNT = 8;
const WINDOW_SCREEN_COUNT = 3;

/** The rows above the keyboard, which a new query updates in the frame of its keystroke. */
const URGENT_ROW_COUNT = 3;

type RowRenderer<Row> = (row: Row, previousRow?: Row) => ReactElement;

interface CellProps<Row> {
  row: Row;
  previousRow: Row | undefined;
  renderRow: RowRenderer<Row>;
}

function Cell<Row>({ row, previousRow, renderRow }: CellProps<Row>) {
  return <View style={styles.cell}>{renderRow(row, previousRow)}</View>;
}

/**
 * After a new query the first cells update at once, and the rest in a render that typing can
 * interrupt. Until then the rest keep their elements, which React does not render again. Cells are
 * keyed by position, so that the mounted ones are updated instead of replaced.
 */
function useCells<Row>(readPage: PageReader<Row>, rows: Row[], renderRow: RowRenderer<Row>) {
  const cells = useMemo(
    () =>
      rows.map((row, index) => (
        <Cell key={index} row={row} previousRow={rows[index - 1]} renderRow={renderRow} />
      )),
    [rows, renderRow],
  );
  const deferredCells = useDeferredValue(cells);
  const isQuerySettled = useDeferredValue(readPage) === readPage;
  if (isQuerySettled || cells.length <= URGENT_ROW_COUNT) return cells;
  return [...cells.slice(0, URGENT_ROW_COUNT), ...deferredCells.slice(URGENT_ROW_COUNT)];
}

export function PagedList<Row>({
  readPage,
  header,
  emptyState,
  renderRow,
}: PagedListProps<Row> & { renderRow: RowRenderer<Row> }) {
  const { rows, loadNextPage } = usePagedQuery(readPage);
  const cells = useCells(readPage, rows, renderRow);
  const listRef = useRef<FlatList<ReactElement>>(null);
  const isScrolledRef = useRef(false);

  useEffect(() => {
    if (isScrolledRef.current) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [readPage]);

  return (
    <FlatList
      ref={listRef}
      testID="record-list"
      data={cells}
      renderItem={({ item }) => item}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.cell}
      ListEmptyComponent={emptyState}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SCREEN_COUNT}
      onScroll={({ nativeEvent }) => {
        isScrolledRef.current = nativeEvent.contentOffset.y > 0;
      }}
      onEndReached={loadNextPage}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useListContentStyle()}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.md },
});
