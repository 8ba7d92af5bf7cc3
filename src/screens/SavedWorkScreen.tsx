import { useState } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { QueryField, QueryResults } from '@/components/saved-work/SavedWorkQuery';
import { SegmentBar, type Segment } from '@/components/saved-work/SegmentBar';
import { useFormatter } from '@/hooks/useFormatter';
import { createQueryStore } from '@/stores/queryStore';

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
