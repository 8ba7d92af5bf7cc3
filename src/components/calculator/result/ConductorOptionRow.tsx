import { StyleSheet, View } from 'react-native';

import { describeArea } from '@/cable-packs/describePack';
import { joinFacts, listRatingFacts } from '@/calculators/cables/descriptions';
import { describeConductor } from '@/calculators/core/conductor';
import type { ConductorMetric, ConductorOption } from '@/calculators/core/result';
import { useFormatter } from '@/hooks/useFormatter';
import { sizes, spacing } from '@/theme/metrics';
import { STATUS_APPEARANCES, TONES } from '@/theme/tones';

import { BadgeRow, CheckStatusBadge, DataSourceBadge, PackDeletedBadge } from '../../common/Badge';
import { GaugeBar } from '../../common/GaugeBar';
import { SplitRow } from '../../common/SplitRow';
import { ThemedText } from '../../common/ThemedText';

function Metric({ metric: { label, value, status, gauge } }: { metric: ConductorMetric }) {
  const { formatValue } = useFormatter();
  const statusColor = TONES[STATUS_APPEARANCES[status].tone].foreground;
  return (
    <View style={styles.metric}>
      <SplitRow>
        <ThemedText variant="caption" color="textTertiary">
          {formatValue(label)}
        </ThemedText>
        <ThemedText weight="semibold" color={status === 'pass' ? 'textPrimary' : statusColor}>
          {formatValue(value)}
        </ThemedText>
      </SplitRow>
      {gauge && <GaugeBar gauge={gauge} status={status} />}
    </View>
  );
}

interface ConductorOptionRowProps {
  option: ConductorOption;
  isPackDeleted: boolean;
}

export function ConductorOptionRow({ option, isPackDeleted }: ConductorOptionRowProps) {
  const { formatValue, t } = useFormatter();
  const { conductor, status, statusLabel, metrics, isHeadline } = option;
  return (
    <View accessible testID="conductor-option" style={styles.row}>
      <View style={styles.heading}>
        {isHeadline && (
          <ThemedText variant="overline" color="accent">
            {t('cables.smallestToPass')}
          </ThemedText>
        )}
        <SplitRow>
          <ThemedText variant="heading">{formatValue(describeConductor(conductor))}</ThemedText>
          <CheckStatusBadge status={status} label={formatValue(statusLabel)} />
        </SplitRow>
        <ThemedText variant="caption" color="textTertiary">
          {formatValue(joinFacts([...describeArea(conductor), ...listRatingFacts(conductor)]))}
        </ThemedText>
      </View>
      <View style={styles.metrics}>
        {metrics.map((metric, index) => (
          <Metric key={index} metric={metric} />
        ))}
      </View>
      <SplitRow>
        <BadgeRow>
          <DataSourceBadge dataSource={conductor.verification} />
          {isPackDeleted && <PackDeletedBadge />}
        </BadgeRow>
        {conductor.verification === 'unverified' && (
          <ThemedText variant="caption" color="textTertiary">
            {conductor.packName}
          </ThemedText>
        )}
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  heading: { gap: spacing.xxs },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  metric: {
    flexGrow: 1,
    flexBasis: sizes.labelMinimumWidth,
    gap: spacing.xxs,
    justifyContent: 'space-between',
  },
});
