import { useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { usePagedQuery, type PageReader } from '@/hooks/saved-work/usePagedQuery';
import { sizes, spacing } from '@/theme/metrics';

import { useListContentStyle } from '../common/Screen';

export interface PagedListProps<Row> {
  readPage: PageReader<Row>;
  header?: FlatListProps<Row>['ListHeaderComponent'];
  emptyState: FlatListProps<Row>['ListEmptyComponent'];
}

/** About one screen of cards is rendered at first, and one more on either side after that. */
const INITIAL_ROW_COUNT = 8;
const WINDOW_SCREEN_COUNT = 3;

/** The rows above the keyboard, which a new query mounts in the frame of its keystroke. */
const URGENT_ROW_COUNT = 4;

/** Mounts `children` at once if `isUrgent`, and otherwise in a render that typing can interrupt. */
function RowSlot({ isUrgent, children }: { isUrgent: boolean; children: ReactElement }) {
  const isMounted = useDeferredValue(true, isUrgent);
  return <View style={isMounted ? styles.cell : styles.placeholder}>{isMounted && children}</View>;
}

export function PagedList<Row extends { id: string }>({
  readPage,
  header,
  emptyState,
  renderRow,
}: PagedListProps<Row> & { renderRow: (row: Row, previousRow?: Row) => ReactElement }) {
  const { rows, loadNextPage } = usePagedQuery(readPage);
  const isQuerySettled = useDeferredValue(readPage) === readPage;
  const listRef = useRef<FlatList<Row>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [readPage]);

  return (
    <FlatList
      ref={listRef}
      testID="record-list"
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <RowSlot isUrgent={isQuerySettled || index < URGENT_ROW_COUNT}>
          {renderRow(item, rows[index - 1])}
        </RowSlot>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.cell}
      ListEmptyComponent={emptyState}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SCREEN_COUNT}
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
  placeholder: { height: 2 * sizes.control },
});
