import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { usePagedQuery, type PageReader } from '@/hooks/saved-work/usePagedQuery';

import { useContentStyle } from '../common/Screen';

export interface PagedListProps<Row> {
  readPage: PageReader<Row>;
  header?: FlatListProps<Row>['ListHeaderComponent'];
  emptyState: FlatListProps<Row>['ListEmptyComponent'];
}

/** About one screen of cards is rendered at first, and one more on either side after that. */
const INITIAL_ROW_COUNT = 8;
const WINDOW_SCREEN_COUNT = 3;

export function PagedList<Row extends { id: string }>({
  readPage,
  header,
  emptyState,
  renderRow,
}: PagedListProps<Row> & { renderRow: (row: Row, previousRow?: Row) => ReactElement }) {
  const { rows, loadNextPage } = usePagedQuery(readPage);
  const listRef = useRef<FlatList<Row>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [readPage]);

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderRow(item, rows[index - 1])}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SCREEN_COUNT}
      onEndReached={loadNextPage}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
    />
  );
}
