import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';
import { TONES, type Tone } from '@/theme/tones';

import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

interface CalloutProps {
  tone: Tone;
  icon: IconName;
  title: string;
  children?: ReactNode;
}

export function Callout({ tone, icon, title, children }: CalloutProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.callout, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <ThemedText weight="semibold" color={foreground}>
          {title}
        </ThemedText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  content: { flex: 1, gap: spacing.xxs },
});
