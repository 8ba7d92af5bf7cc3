import { useState } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/common/SearchField';
import { CalculationSegment } from '@/components/saved-work/CalculationSegment';
import { ProjectSegment } from '@/components/saved-work/ProjectSegment';
import { SegmentBar, type Segment } from '@/components/saved-work/SegmentBar';
import { useFormatter } from '@/hooks/useFormatter';

export function SavedWorkScreen() {
  const { t } = useFormatter();
  const [segment, setSegment] = useState<Segment>('history');
  const [queryText, setQueryText] = useState('');
  const query = queryText.trim();
  const clearQuery = () => setQueryText('');
  const isProjects = segment === 'projects';

  return (
    <Screen>
      <ScreenHeader title={t('home.savedWork')}>
        <SearchField
          label={t('savedWork.searchLabel')}
          placeholder={t(
            isProjects ? 'savedWork.projectSearchPlaceholder' : 'savedWork.searchPlaceholder',
          )}
          value={queryText}
          onChangeText={setQueryText}
        />
      </ScreenHeader>
      <SegmentBar segment={segment} onChange={setSegment} />
      {isProjects ? (
        <ProjectSegment query={query} onClearQuery={clearQuery} />
      ) : (
        <CalculationSegment
          segment={segment}
          query={query}
          onClearQuery={clearQuery}
          onShowHistory={() => setSegment('history')}
        />
      )}
    </Screen>
  );
}
