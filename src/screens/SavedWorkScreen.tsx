import { useState } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/common/SearchField';
import { CalculationSegment } from '@/components/saved-work/CalculationSegment';
import { ProjectSegment } from '@/components/saved-work/ProjectSegment';
import { SegmentBar, type Segment } from '@/components/saved-work/SegmentBar';
import { useFormatter } from '@/hooks/useFormatter';
import { createQueryStore, type QueryStore } from '@/stores/queryStore';

interface PartProps {
  segment: Segment;
  queryStore: QueryStore;
}

function QueryField({ segment, queryStore }: PartProps) {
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

function QueryResults({
  segment,
  queryStore,
  onShowHistory,
}: PartProps & { onShowHistory: () => void }) {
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

export function SavedWorkScreen() {
  const { t } = useFormatter();
  const [segment, setSegment] = useState<Segment>('history');
  const [queryStore] = useState(createQueryStore);

  return (
    <Screen>
      <ScreenHeader title={t('home.savedWork')}>
        <QueryField segment={segment} queryStore={queryStore} />
      </ScreenHeader>
      <SegmentBar segment={segment} onChange={setSegment} />
      <QueryResults
        segment={segment}
        queryStore={queryStore}
        onShowHistory={() => setSegment('history')}
      />
    </Screen>
  );
}
