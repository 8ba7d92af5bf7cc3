import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, useColumnStyle } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/common/SearchField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { CalculationSegment } from '@/components/saved-work/CalculationSegment';
import { ProjectSegment } from '@/components/saved-work/ProjectSegment';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme/metrics';

const SEGMENTS = ['history', 'favorites', 'projects'] as const;

export function SavedWorkScreen() {
  const { t } = useFormatter();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('history');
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
      <View style={[useColumnStyle(), styles.segments]}>
        <SegmentedControl
          label={t('home.savedWork')}
          options={SEGMENTS.map((value) => ({ value, label: t(`savedWork.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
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

const styles = StyleSheet.create({
  segments: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
