import { StyleSheet, View } from 'react-native';

import { describeCheck } from '@/calculators/core/describeResult';
import type { Check } from '@/calculators/core/result';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsTextLarge, useIsWindowNarrow } from '@/hooks/useWindowClass';
import { spacing } from '@/theme/metrics';

import { CheckStatusBadge } from '../../common/Badge';
import { Card, DividedRows } from '../../common/Card';
import { GaugeBar } from '../../common/GaugeBar';
import { SplitRow } from '../../common/SplitRow';
import { ThemedText } from '../../common/ThemedText';
import { LabeledRow } from './LabeledRow';

function CheckRow({ check }: { check: Check }) {
  const { formatValue } = useFormatter();
  const { value, caption } = describeCheck(check);
  const isWindowNarrow = useIsWindowNarrow();
  const isTextLarge = useIsTextLarge();
  return (
    <View accessible style={styles.row}>
      <LabeledRow label={formatValue(check.label)} weight="semibold" isStacked={isWindowNarrow}>
        <CheckStatusBadge status={check.status} />
      </LabeledRow>
      {check.gauge && <GaugeBar gauge={check.gauge} status={check.status} />}
      <SplitRow>
        {value !== undefined && <ThemedText variant="heading">{formatValue(value)}</ThemedText>}
        {caption && (
          <ThemedText
            variant="caption"
            color="textTertiary"
            style={isTextLarge && styles.fullWidth}
          >
            {formatValue(caption)}
          </ThemedText>
        )}
      </SplitRow>
    </View>
  );
}

export function ChecksCard({ checks }: { checks: Check[] }) {
  const { t } = useFormatter();
  return (
    <Card title={t('common.result.checks')} style={styles.card}>
      <DividedRows>
        {checks.map((check) => (
          <CheckRow key={check.id} check={check} />
        ))}
      </DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  fullWidth: { width: '100%' },
});
