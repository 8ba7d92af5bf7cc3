import { useCallback, useDeferredValue } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import type { Database } from '@/services/database';
import { listCalculations } from '@/storage/calculationSummaries';
import type { PageRange } from '@/storage/projectRepository';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { NoMatchState } from './NoMatchState';
import { SearchQueryContext } from './RecordCard';
import { RecordList } from './RecordList';

interface CalculationSegmentProps {
  segment: 'history' | 'favorites';
  query: string;
  onClearQuery: () => void;
  onShowHistory: () => void;
}

export function CalculationSegment(props: CalculationSegmentProps) {
  const { segment, query, onClearQuery, onShowHistory } = props;
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const isFavoritesOnly = segment === 'favorites';
  const deferredQuery = useDeferredValue(query);
  const readPage = useCallback(
    (database: Database, range: PageRange) =>
      listCalculations(database, { query, isFavoritesOnly }, range),
    [query, isFavoritesOnly],
  );

  const emptyState = query ? (
    <NoMatchState segment={segment} onClearQuery={onClearQuery}>
      {isFavoritesOnly && <Button label={t('savedWork.searchHistory')} onPress={onShowHistory} />}
    </NoMatchState>
  ) : (
    <EmptyState
      icon={isFavoritesOnly ? 'star-outline' : 'bookmarks-outline'}
      title={t(`savedWork.empty.${segment}.title`)}
      message={t(`savedWork.empty.${segment}.message`)}
    >
      {!isFavoritesOnly && (
        <Button label={t('savedWork.openCalculator')} onPress={() => navigation.popTo('Home')} />
      )}
    </EmptyState>
  );

  return (
    <SearchQueryContext value={deferredQuery}>
      <RecordList
        readPage={readPage}
        layout={query ? 'searchResults' : 'days'}
        emptyState={emptyState}
      />
    </SearchQueryContext>
  );
}
