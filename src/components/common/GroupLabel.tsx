import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { ThemedText } from './ThemedText';

/** The small capitals above a card or a group of cards. */
export function GroupLabel({ children }: { children: string }) {
  return (
    <ThemedText role="heading" variant="overline" color="textTertiary" style={styles.label}>
      {children}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
});
