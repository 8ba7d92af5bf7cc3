import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { ThemedText, type ThemedTextProps } from '../../common/ThemedText';

interface LabeledRowProps extends Pick<ThemedTextProps, 'variant' | 'weight' | 'color'> {
  label: string;
  /** Puts `children` below the label instead of to its right. */
  isStacked: boolean;
  children: ReactNode;
}

/** Unlike in a `SplitRow`, it is the label that wraps, so all rows of a card have one arrangement. */
export function LabeledRow({ label, isStacked, children, ...labelProps }: LabeledRowProps) {
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <ThemedText {...labelProps} style={!isStacked && styles.rowLabel}>
        {label}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowLabel: { flex: 1 },
  stack: { alignItems: 'flex-start', gap: spacing.xs },
});
