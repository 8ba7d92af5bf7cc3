import { StyleSheet, View } from 'react-native';

import type { DetailGroup } from '@/calculators/core/result';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsTextLarge } from '@/hooks/useWindowClass';
import { spacing } from '@/theme/metrics';

import { Card, DividedRows } from '../../common/Card';
import { ExpandableText } from '../../common/ExpandableText';
import { ThemedText } from '../../common/ThemedText';

export function DetailsCard({
  group: { title, entries, conductorSource },
}: {
  group: DetailGroup;
}) {
  const { formatValue } = useFormatter();
  const isStacked = useIsTextLarge();
  return (
    <Card title={formatValue(title)} style={styles.card}>
      <DividedRows>
        {entries.map(({ label, value }, index) => (
          <View key={index} accessible style={isStacked ? styles.stack : styles.row}>
            <ThemedText color="textSecondary" style={!isStacked && styles.rowLabel}>
              {formatValue(label)}
            </ThemedText>
            <ThemedText weight="semibold" isTabular style={!isStacked && styles.rowValue}>
              {formatValue(value)}
            </ThemedText>
          </View>
        ))}
        {conductorSource && (
          <View style={styles.stack}>
            <ThemedText weight="semibold">{formatValue(conductorSource.label)}</ThemedText>
            <ExpandableText text={formatValue(conductorSource.value)} />
          </View>
        )}
      </DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  stack: { gap: spacing.xxs, paddingVertical: spacing.sm },
  rowLabel: { flexGrow: 1, flexBasis: '45%' },
  rowValue: { marginLeft: 'auto', textAlign: 'right' },
});
