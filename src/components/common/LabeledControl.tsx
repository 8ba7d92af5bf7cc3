import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme/metrics';

import { ThemedText } from './ThemedText';

interface LabeledControlProps {
  label: string;
  isOptional?: boolean;
  /** A button at the end of the label's line. */
  action?: ReactNode;
  children: ReactNode;
  ref?: Ref<View>;
}

export function LabeledControl({ label, isOptional, action, children, ref }: LabeledControlProps) {
  const { t } = useFormatter();
  const labelText = (
    <ThemedText weight="semibold">
      {label}
      {isOptional && (
        <ThemedText variant="caption" color="textTertiary">
          {t('calculator.labelSuffix', { text: t('common.optional') })}
        </ThemedText>
      )}
    </ThemedText>
  );
  return (
    <View ref={ref} style={styles.column}>
      {action ? (
        <View style={styles.actionRow}>
          {labelText}
          <View style={styles.action}>{action}</View>
        </View>
      ) : (
        labelText
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  actionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  // The button's touch target is taller than the label, and takes up the gaps around it.
  action: { marginVertical: -spacing.md },
});
