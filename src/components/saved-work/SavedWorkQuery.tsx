import { useStore } from 'zustand';

import { useFormatter } from '@/hooks/useFormatter';
import type { QueryStore } from '@/stores/queryStore';

import { SearchField } from '../common/SearchField';
import { CalculationSegment } from './CalculationSegment';
import { ProjectSegment } from './ProjectSegment';
import type { Segment } from './SegmentBar';

interface QueryProps {
  segment: Segment;
  queryStore: QueryStore;
}

export function QueryField({ segment, queryStore }: QueryProps) {
  const { t } = useFormatter();
  const { text, setText } = useStore(queryStore);
  return (
    <SearchField
      label={t('savedWork.searchLabel')}
      placeholder={t(
        segment === 'projects'
          ? 'savedWork.projectSearchPlaceholder'
          : 'savedWork.searchPlaceholder',
      )}
      value={text}
      onChangeText={setText}
    />
  );
}

export function QueryResults({
  segment,
  queryStore,
  onShowHistory,
}: QueryProps & { onShowHistory: () => void }) {
  const query = useStore(queryStore, ({ text }) => text.trim());
  const clearQuery = () => queryStore.getState().setText('');
  if (segment === 'projects') return <ProjectSegment query={query} onClearQuery={clearQuery} />;
  return (
    <CalculationSegment
      segment={segment}
      query={query}
      onClearQuery={clearQuery}
      onShowHistory={onShowHistory}
    />
  );
}
