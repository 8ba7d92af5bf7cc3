import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

interface ErrorTextProps {
  text: string;
  /** For an error that its form announces itself. */
  isSilent?: boolean;
}

export function ErrorText({ text, isSilent = false }: ErrorTextProps) {
  useAnnouncement(isSilent ? undefined : text);

  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size="medium" color="danger" />
      <ThemedText variant="caption" color="danger">
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.xs } });
