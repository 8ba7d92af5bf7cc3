import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { useIsTextLarge } from '@/hooks/useWindowClass';
import type { IconName } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';
import { TONES, type Tone } from '@/theme/tones';
import { TEXT_VARIANTS } from '@/theme/typography';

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
  const titleLineHeight = TEXT_VARIANTS.body.style.lineHeight * useWindowDimensions().fontScale;
  // Large text needs the whole width, so the icon moves above it.
  const isStacked = useIsTextLarge();
  return (
    <View
      style={[styles.callout, !isStacked && styles.row, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.icon, !isStacked && { height: titleLineHeight }]}>
        <Icon name={icon} size="medium" color={foreground} />
      </View>
      <View style={[styles.content, !isStacked && styles.rowContent]}>
        <ThemedText weight="semibold" color={foreground}>
          {title}
        </ThemedText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    columnGap: spacing.md,
    rowGap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  row: { flexDirection: 'row' },
  icon: { justifyContent: 'center' },
  content: { gap: spacing.xxs },
  rowContent: { flex: 1 },
});
