import { StyleSheet, View } from 'react-native';

import type { CalculationResult } from '@/calculators/core/result';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { borderWidths, radii, sizes, spacing } from '@/theme/metrics';

import {
  BadgeRow,
  CheckStatusBadge,
  DataSourceBadge,
  ResultCardColorScheme,
} from '../../common/Badge';
import { HeadlineAmount } from '../../common/HeadlineAmount';
import { ThemedText } from '../../common/ThemedText';

const PALETTES = {
  normal: {
    background: 'resultBackground',
    label: 'resultLabel',
    caption: 'resultCaption',
    text: 'resultText',
    divider: 'resultDivider',
  },
  warning: {
    background: 'resultBackground',
    label: 'resultWarningLabel',
    caption: 'resultCaption',
    text: 'resultText',
    divider: 'resultDivider',
  },
  fail: {
    background: 'failedResultBackground',
    label: 'failedResultLabel',
    caption: 'failedResultCaption',
    text: 'resultText',
    divider: 'resultDivider',
  },
  outdated: {
    background: 'insetBackground',
    label: 'textTertiary',
    caption: 'textTertiary',
    text: 'textTertiary',
    divider: 'divider',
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
  const { formatValue } = useFormatter();
  const { headline, highlights, dataSource } = result;
  const palette = selectPalette(result, isOutdated);
  const status = isOutdated ? undefined : result.status;

  return (
    <View
      testID="headline-card"
      style={[styles.card, { backgroundColor: colors[palette.background] }]}
    >
      <ThemedText role="heading" variant="overline" color={palette.label}>
        {formatValue(headline.label)}
      </ThemedText>
      <HeadlineAmount
        isLarge
        headline={headline}
        color={palette.text}
        suffixColor={palette.caption}
      />
      <ThemedText variant="caption" color={palette.caption}>
        {formatValue(headline.caption)}
      </ThemedText>
      {(status !== undefined || dataSource !== 'none') && (
        <ResultCardColorScheme>
          <BadgeRow style={styles.badges}>
            {status && <CheckStatusBadge status={status} />}
            <DataSourceBadge dataSource={dataSource} />
          </BadgeRow>
        </ResultCardColorScheme>
      )}
      {highlights.length > 0 && (
        <View style={[styles.highlights, { borderTopColor: colors[palette.divider] }]}>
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
  badges: { marginTop: spacing.xs },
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
