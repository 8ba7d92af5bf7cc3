import { createContext, use, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';

import { describeHeadline } from '@/calculators/core/describeResult';
import { findCalculator } from '@/calculators/registry';
import type { CalculationSummary } from '@/calculators/savedCalculation';
import { useAppEnvironment } from '@/hooks/useAppEnvironment';
import { useFormatter } from '@/hooks/useFormatter';
import { createStylesHook } from '@/hooks/useTheme';
import { useIsTextLarge, useIsWindowNarrow } from '@/hooks/useWindowClass';
import type { ListedCalculation } from '@/storage/calculationSummaries';
import { findRecordMatch } from '@/storage/search/matchingLine';
import { radii, shadows, sizes, spacing } from '@/theme/metrics';

import { BadgeList, type BadgeProps } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { MatchText } from './MatchText';
import { listRecordBadges } from './recordBadges';

/** Only the matching line reads the query, so a keystroke leaves the rest of a card alone. */
export const SearchQueryContext = createContext('');

function RecordMatch({ record }: { record: CalculationSummary }) {
  const { database } = useAppEnvironment();
  const formatter = useFormatter();
  // The line needs the record's whole result, so it follows the rows instead of delaying them.
  const query = useDeferredValue(use(SearchQueryContext), '');
  const matchedRecord = useDeferredValue(record);
  const line = useMemo(
    () => findRecordMatch(database, matchedRecord, query, formatter),
    [database, matchedRecord, query, formatter],
  );
  return line && matchedRecord.id === record.id ? <MatchText line={line} /> : null;
}

export interface RecordCardProps {
  record: ListedCalculation;
  caption: string;
  onOpen: (recordId: string) => void;
  onShowActions: (record: ListedCalculation) => void;
}

export function RecordCard({ record, caption, onOpen, onShowActions }: RecordCardProps) {
  const styles = useStyles();
  const { t, formatValue } = useFormatter();
  const isWindowNarrow = useIsWindowNarrow();
  const isTextLarge = useIsTextLarge();
  const { title, isReadable } = record;
  const value = isReadable ? formatValue(describeHeadline(record.headline)) : '';
  const badges: BadgeProps[] = isReadable
    ? listRecordBadges(record, t)
    : [{ tone: 'danger', icon: 'alert-circle', label: t('savedWork.record.unreadable.badge') }];
  const details = isReadable ? [value, caption] : [];
  const icon = isReadable ? findCalculator(record.calculatorId)?.icon : undefined;

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={[title, ...details, ...badges.map(({ label }) => label)].join(', ')}
        style={styles.content}
        onPress={() => onOpen(record.id)}
        onLongPress={() => onShowActions(record)}
      >
        {!isTextLarge && (
          <IconTile icon={icon ?? 'help-outline'} tone={icon ? 'accent' : 'neutral'} />
        )}
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <ThemedText
              weight="semibold"
              style={isWindowNarrow ? styles.stackedTitle : styles.title}
            >
              {title}
            </ThemedText>
            <ThemedText variant="heading">{value}</ThemedText>
          </View>
          <View style={styles.details}>
            {isReadable && (
              <>
                <ThemedText variant="caption" color="textTertiary">
                  {caption}
                </ThemedText>
                <RecordMatch record={record} />
              </>
            )}
            <BadgeList badges={badges} />
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('savedWork.actions.of', { title })}
        color="textTertiary"
        background={null}
        style={styles.actionsButton}
        onPress={() => onShowActions(record)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.card,
  },
  content: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { flexGrow: 1, flexBasis: sizes.labelMinimumWidth },
  stackedTitle: { width: '100%' },
  details: { gap: spacing.sm, paddingRight: spacing.xl },
  actionsButton: { position: 'absolute', right: spacing.xs, bottom: 0 },
}));
