import { memo, useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { FlatList, Keyboard, StyleSheet, View, type FlatListProps } from 'react-native';

import type { PageReader } from '@/hooks/saved-work/usePagedQuery';
import { spacing } from '@/theme/metrics';

import { useListContentStyle } from '../common/Screen';
import { UrgentCellsContext, usePagedCells, type RowRenderer } from './usePagedCells';

export interface PagedListProps<Row> {
  readPage: PageReader<Row>;
  header?: FlatListProps<Row>['ListHeaderComponent'];
  emptyState: FlatListProps<Row>['ListEmptyComponent'];
}

/** About one screen of cards is rendered at first, and one more on either side after that. */
const INITIAL_ROW_COUNT = 6;
const WINDOW_SCREEN_COUNT = 3;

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
      renderItem={({ item }) => <View style={styles.cell}>{item}</View>}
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
      onScrollBeginDrag={() => Keyboard.dismiss()}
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
  const { cells, urgentCells, loadNextPage } = usePagedCells(readPage, renderRow);
  const listRef = useRef<FlatList<ReactElement>>(null);
  const isScrolledRef = useRef(false);

  useEffect(() => {
    if (isScrolledRef.current) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [readPage]);

  return (
    <UrgentCellsContext value={urgentCells}>
      <CellList
        ref={listRef}
        cells={cells}
        header={header}
        emptyState={cells.length === 0 ? emptyState : undefined}
        isScrolledRef={isScrolledRef}
        onEndReached={loadNextPage}
      />
    </UrgentCellsContext>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.md },
});
