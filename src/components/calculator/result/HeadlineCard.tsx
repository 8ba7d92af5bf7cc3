import { StyleSheet, View } from 'react-native';

import { splitHeadline } from '@/calculators/core/describeResult';
import type { CalculationResult } from '@/calculators/core/result';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { borderWidths, radii, sizes, spacing } from '@/theme/metrics';

import { CheckStatusBadge, DataSourceBadge } from '../../common/Badge';
import { SplitRow } from '../../common/SplitRow';
import { ThemedText } from '../../common/ThemedText';

/** A longer value, such as a verdict, is set smaller so that it does not wrap mid-word. */
const LONGEST_LARGE_VALUE = 9;
const VALUE_MAXIMUM_FONT_SCALE = 1.3;

const PALETTES = {
  normal: {
    background: 'resultBackground',
    label: 'resultLabel',
    caption: 'resultCaption',
    text: 'resultText',
  },
  warning: {
    background: 'resultBackground',
    label: 'resultWarningLabel',
    caption: 'resultCaption',
    text: 'resultText',
  },
  fail: {
    background: 'failedResultBackground',
    label: 'failedResultLabel',
    caption: 'failedResultCaption',
    text: 'resultText',
  },
  outdated: {
    background: 'insetBackground',
    label: 'textTertiary',
    caption: 'textTertiary',
    text: 'textTertiary',
  },
} satisfies Record<string, Record<string, ColorName>>;

function selectPalette({ status }: CalculationResult, isOutdated: boolean) {
  if (isOutdated) return PALETTES.outdated;
  return status === 'fail' || status === 'warning' ? PALETTES[status] : PALETTES.normal;
}

export function HeadlineCard({
  result,
  isOutdated,
}: {
  result: CalculationResult;
  isOutdated: boolean;
}) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { formatValue } = formatter;
  const { headline, highlights, status, dataSource } = result;
  const palette = selectPalette(result, isOutdated);
  const { amount, suffix } = splitHeadline(headline, formatter);
  const hasDataSource = dataSource !== 'none';
  const statusBadge = status && !isOutdated && <CheckStatusBadge status={status} />;

  return (
    <View
      testID="headline-card"
      style={[styles.card, { backgroundColor: colors[palette.background] }]}
    >
      <SplitRow>
        <ThemedText role="heading" variant="overline" color={palette.label}>
          {formatValue(headline.label)}
        </ThemedText>
        {hasDataSource ? <DataSourceBadge dataSource={dataSource} /> : statusBadge}
      </SplitRow>
      <SplitRow>
        <ThemedText
          variant={amount.length > LONGEST_LARGE_VALUE ? 'title' : 'result'}
          color={palette.text}
          maxFontSizeMultiplier={VALUE_MAXIMUM_FONT_SCALE}
        >
          {amount}
          {suffix !== undefined && (
            <ThemedText
              variant="header"
              weight="semibold"
              color={palette.caption}
              style={styles.suffix}
            >
              {` ${suffix}`}
            </ThemedText>
          )}
        </ThemedText>
        {hasDataSource && statusBadge}
      </SplitRow>
      <ThemedText variant="caption" color={palette.caption}>
        {formatValue(headline.caption)}
      </ThemedText>
      {highlights.length > 0 && (
        <View style={[styles.highlights, { borderTopColor: colors.resultDivider }]}>
          {highlights.map(({ label, value }, index) => (
            <View key={index} accessible style={styles.highlight}>
              <ThemedText variant="caption" color={palette.caption}>
                {formatValue(label)}
              </ThemedText>
              <ThemedText variant="heading" color={palette.text}>
                {formatValue(value)}
              </ThemedText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg + spacing.xs, gap: spacing.xs, borderRadius: radii.panel },
  // A nested line height would replace that of the whole line on Android.
  suffix: { lineHeight: undefined },
  highlights: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: borderWidths.thin,
  },
  highlight: {
    flexGrow: 1,
    minWidth: sizes.highlightMinimumWidth,
    maxWidth: '100%',
    gap: spacing.xxs,
  },
});
