import { useWindowDimensions, View } from 'react-native';

import { describeArea } from '@/cable-packs/describePack';
import { joinFacts, listRatingFacts } from '@/calculators/cables/descriptions';
import { describeConductor } from '@/calculators/core/conductor';
import type { ConductorMetric, ConductorOption } from '@/calculators/core/result';
import { useFormatter } from '@/hooks/useFormatter';
import { createStylesHook } from '@/hooks/useTheme';
import { useIsWindowNarrow } from '@/hooks/useWindowClass';
import { radii, sizes, spacing } from '@/theme/metrics';
import { STATUS_APPEARANCES, TONES } from '@/theme/tones';

import { BadgeRow, CheckStatusBadge, DataSourceBadge, PackDeletedBadge } from '../../common/Badge';
import { GaugeBar } from '../../common/GaugeBar';
import { SplitRow } from '../../common/SplitRow';
import { ThemedText } from '../../common/ThemedText';

function Metric({ metric: { label, value, status, gauge } }: { metric: ConductorMetric }) {
  const { formatValue } = useFormatter();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const statusColor = TONES[STATUS_APPEARANCES[status].tone].foreground;
  return (
    <View style={[styles.metric, { flexBasis: sizes.labelMinimumWidth * fontScale }]}>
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

function OptionHeading({ option, isPackDeleted }: ConductorOptionRowProps) {
  const styles = useStyles();
  const { formatValue } = useFormatter();
  const isWindowNarrow = useIsWindowNarrow();
  const { conductor, status, statusLabel } = option;
  const facts = [...describeArea(conductor), ...listRatingFacts(conductor)];
  if (conductor.verification === 'unverified') facts.push(conductor.packName);

  const name = (
    <ThemedText variant="heading">{formatValue(describeConductor(conductor))}</ThemedText>
  );
  const statusBadge = <CheckStatusBadge status={status} label={formatValue(statusLabel)} />;
  return (
    <>
      {isWindowNarrow ? (
        name
      ) : (
        <SplitRow>
          {name}
          {statusBadge}
        </SplitRow>
      )}
      <SplitRow>
        <ThemedText
          variant="caption"
          color="textTertiary"
          style={isWindowNarrow ? styles.fullWidth : styles.facts}
        >
          {formatValue(joinFacts(facts))}
        </ThemedText>
        <BadgeRow>
          {isWindowNarrow && statusBadge}
          <DataSourceBadge dataSource={conductor.verification} />
          {isPackDeleted && <PackDeletedBadge />}
        </BadgeRow>
      </SplitRow>
    </>
  );
}

export function ConductorOptionRow({ option, isPackDeleted }: ConductorOptionRowProps) {
  const styles = useStyles();
  const { t } = useFormatter();
  const { metrics, isHeadline } = option;
  return (
    <View accessible testID="conductor-option" style={styles.row}>
      {isHeadline && <View style={styles.stripe} />}
      <View style={styles.heading}>
        {isHeadline && (
          <ThemedText variant="overline" color="accent">
            {t('cables.smallestToPass')}
          </ThemedText>
        )}
        <OptionHeading option={option} isPackDeleted={isPackDeleted} />
      </View>
      <View style={styles.metrics}>
        {metrics.map((metric, index) => (
          <Metric key={index} metric={metric} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  // Lies along the left edge of the enclosing card, within its padding.
  stripe: {
    position: 'absolute',
    top: spacing.md,
    bottom: spacing.md,
    left: -spacing.lg,
    width: spacing.xs,
    borderTopRightRadius: radii.pill,
    borderBottomRightRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  heading: { gap: spacing.xs },
  facts: { flexGrow: 1, flexBasis: '50%' },
  fullWidth: { width: '100%' },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  metric: { flexGrow: 1, gap: spacing.xxs, justifyContent: 'space-between' },
}));
