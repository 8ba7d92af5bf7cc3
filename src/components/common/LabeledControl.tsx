import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme/metrics';

import { ThemedText } from './ThemedText';

interface LabeledControlProps {
  label: string;
  isOptional?: boolean;
  children: ReactNode;
  ref?: Ref<View>;
}

export function LabeledControl({ label, isOptional = false, children, ref }: LabeledControlProps) {
  const { t } = useFormatter();
  return (
    <View ref={ref} style={styles.column}>
      <ThemedText weight="semibold">
        {label}
        {isOptional && (
          <ThemedText variant="caption" color="textTertiary">
            {` ${t('common.optional')}`}
          </ThemedText>
        )}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: spacing.sm } });
