import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/theme/icons';
import { radii, shadows, sizes, spacing } from '@/theme/metrics';
import { TONES, type Tone } from '@/theme/tones';

import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills the place of content that is empty, has no match or failed. */
export function EmptyState({ icon, title, message, tone = 'accent', children }: EmptyStateProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconBackground, { backgroundColor: colors[TONES[tone].background] }]}>
        <View style={styles.tile}>
          <Icon name={icon} size="illustration" color={TONES[tone].foreground} />
        </View>
      </View>
      <ThemedText role="heading" variant="heading" align="center">
        {title}
      </ThemedText>
      <ThemedText color="textTertiary" align="center">
        {message}
      </ThemedText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.emptyStateMaximumWidth,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  iconBackground: {
    width: sizes.illustration,
    height: sizes.illustration,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: {
    width: sizes.illustrationTile,
    height: sizes.illustrationTile,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.card,
    transform: [{ rotate: '-6deg' }],
  },
  actions: { minWidth: '70%', maxWidth: '100%', marginTop: spacing.md, gap: spacing.sm },
}));
