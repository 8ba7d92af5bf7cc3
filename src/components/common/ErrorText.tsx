import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';

import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

interface ErrorTextProps {
  text: string;
  /** For an error that its form announces itself. */
  isSilent?: boolean;
}

export function ErrorText({ text, isSilent = false }: ErrorTextProps) {
  useAnnouncement(isSilent ? undefined : text);
  const lineHeight = TEXT_VARIANTS.caption.style.lineHeight * useWindowDimensions().fontScale;

  return (
    <View accessible role="alert" style={styles.row}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name="alert-circle" size="medium" color="danger" />
      </View>
      <ThemedText variant="caption" color="danger">
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { justifyContent: 'center' },
});
