import { View } from 'react-native';

import { describeHeadline } from '@/calculators/core/describeResult';
import type { CalculationSummary } from '@/calculators/savedCalculation';
import { useDateLabels } from '@/hooks/saved-work/useDateLabels';
import { useFormatter } from '@/hooks/useFormatter';
import { createStylesHook } from '@/hooks/useTheme';
import { useIsWindowNarrow } from '@/hooks/useWindowClass';
import { radii, sizes, spacing } from '@/theme/metrics';

import { BadgeList, ResultCardColorScheme } from '../common/Badge';
import { HeadlineAmount } from '../common/HeadlineAmount';
import { SplitRow } from '../common/SplitRow';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { listRecordBadges } from './recordBadges';

interface RecordHeroProps {
  overline: string;
  record: CalculationSummary;
  hint?: string;
  onPress: () => void;
}

/** A saved calculation on the dark card of a result. */
export function RecordHero({ overline, record, hint, onPress }: RecordHeroProps) {
  const styles = useStyles();
  const { t, formatValue } = useFormatter();
  const isWindowNarrow = useIsWindowNarrow();
  const date = useDateLabels().formatDayAndTime(record.updatedAt);
  const projectName = record.project?.name ?? t('savedWork.noProject');
  const value = formatValue(describeHeadline(record.headline));
  const badges = listRecordBadges(record, t);
  const isFailed = record.failedCheckCount > 0;
  const captionColor = isFailed ? 'failedResultCaption' : 'resultCaption';

  return (
    <Touchable
      aria-label={[
        overline,
        record.title,
        value,
        projectName,
        date,
        ...badges.map(({ label }) => label),
      ].join(', ')}
      accessibilityHint={hint}
      style={[styles.card, isFailed && styles.failed]}
      onPress={onPress}
    >
      <SplitRow>
        <ThemedText variant="overline" color={isFailed ? 'failedResultLabel' : 'resultLabel'}>
          {overline}
        </ThemedText>
        <ThemedText variant="caption" color={captionColor}>
          {date}
        </ThemedText>
      </SplitRow>
      <SplitRow>
        <View style={isWindowNarrow ? styles.stackedNames : styles.names}>
          <ThemedText variant="heading" color="resultText">
            {record.title}
          </ThemedText>
          <ThemedText variant="caption" color={captionColor}>
            {projectName}
          </ThemedText>
        </View>
        <HeadlineAmount headline={record.headline} color="resultText" suffixColor={captionColor} />
      </SplitRow>
      <ResultCardColorScheme>
        <BadgeList badges={badges} />
      </ResultCardColorScheme>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.resultBackground,
  },
  failed: { backgroundColor: colors.failedResultBackground },
  names: { flexGrow: 1, flexBasis: sizes.labelMinimumWidth },
  stackedNames: { width: '100%' },
}));
