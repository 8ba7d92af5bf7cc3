import { StyleSheet, View } from 'react-native';

import { useColumnWidth } from '@/hooks/useContentWidth';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme/metrics';

import { useColumnStyle } from '../common/Screen';
import { HEADER_MAXIMUM_FONT_SCALE } from '../common/ScreenHeader';
import { SegmentedControl } from '../common/SegmentedControl';

const SEGMENTS = ['history', 'favorites', 'projects'] as const;

export type Segment = (typeof SEGMENTS)[number];

interface SegmentBarProps {
  segment: Segment;
  onChange: (segment: Segment) => void;
}

export function SegmentBar({ segment, onChange }: SegmentBarProps) {
  const { t } = useFormatter();
  return (
    <View style={[useColumnStyle(), styles.bar]}>
      <SegmentedControl
        label={t('home.savedWork')}
        options={SEGMENTS.map((value) => ({ value, label: t(`savedWork.segments.${value}`) }))}
        value={segment}
        maximumFontScale={HEADER_MAXIMUM_FONT_SCALE}
        width={useColumnWidth()}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: spacing.lg, paddingBottom: spacing.xs } });
