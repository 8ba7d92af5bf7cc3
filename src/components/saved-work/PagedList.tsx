import { memo, useEffect, useMemo, useRef, type ReactElement, type RefObject } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { LatestCellsContext, useDeferredCells } from '@/hooks/saved-work/useDeferredCells';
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

type RowRenderer<Row> = (row: Row, previousRow?: Row) => ReactElement;

interface CellProps<Row> {
  row: Row;
  previousRow: Row | undefined;
  renderRow: RowRenderer<Row>;
}

function Cell<Row>({ row, previousRow, renderRow }: CellProps<Row>) {
  return <View style={styles.cell}>{renderRow(row, previousRow)}</View>;
}

interface CellListProps extends Partial<Omit<PagedListProps<ReactElement>, 'readPage'>> {
  ref: RefObject<FlatList<ReactElement> | null>;
  cells: ReactElement[];
  isScrolledRef: RefObject<boolean>;
  onEndReached: () => void;
}

const CellList = memo(function CellList(props: CellListProps) {
  const { ref, cells, header, emptyState, isScrolledRef, onEndReached } = props;
  return (
    <FlatList
      ref={ref}
      testID="record-list"
      tabIndex={cells.length === 0 ? 0 : undefined}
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
      onEndReached={onEndReached}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useListContentStyle()}
    />
  );
});

export function PagedList<Row>({
  readPage,
  header,
  emptyState,
  renderRow,
}: PagedListProps<Row> & { renderRow: RowRenderer<Row> }) {
  const { rows, loadNextPage } = usePagedQuery(readPage);
  // Cells are keyed by position, so that a new query updates the mounted ones.
  const cells = useMemo(
    () =>
      rows.map((row, index) => (
        <Cell key={index} row={row} previousRow={rows[index - 1]} renderRow={renderRow} />
      )),
    [rows, renderRow],
  );
  const deferredCells = useDeferredCells(readPage, cells);
  const listRef = useRef<FlatList<ReactElement>>(null);
  const isScrolledRef = useRef(false);

  useEffect(() => {
    if (isScrolledRef.current) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [readPage]);

  return (
    <LatestCellsContext value={cells}>
      <CellList
        ref={listRef}
        cells={deferredCells}
        header={header}
        emptyState={rows.length === 0 ? emptyState : undefined}
        isScrolledRef={isScrolledRef}
        onEndReached={loadNextPage}
      />
    </LatestCellsContext>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.md },
});
