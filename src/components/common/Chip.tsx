import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { useIsWindowNarrow } from '@/hooks/useWindowClass';
import type { IconName } from '@/theme/icons';
import { radii, sizes, spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip one of a set of options; without it the chip is an action. */
  isSelected?: boolean;
  accessibleName?: string;
  icon?: IconName;
  /** Narrow padding and shared spare width, for a row of short values. */
  isCompact?: boolean;
}

export function Chip({ label, onPress, isSelected, accessibleName, icon, isCompact }: ChipProps) {
  const styles = useStyles();
  const isNarrow = useIsWindowNarrow();
  const isAction = isSelected === undefined;
  const unselectedColor = isAction ? 'accent' : 'textSecondary';
  const color = isSelected ? 'onAccent' : unselectedColor;
  return (
    <Touchable
      role={isAction ? 'button' : 'radio'}
      aria-label={accessibleName ?? label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.target,
        isCompact && styles.compactTarget,
        isCompact && isNarrow && styles.thirdOfRow,
      ]}
    >
      <View style={[styles.chip, isCompact && styles.compactChip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size="medium" color={color} />}
        <ThemedText variant="caption" weight="semibold" color={color}>
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  isCompact?: boolean;
  children: ReactNode;
}

export function ChipGroup({ label, isCompact = false, children }: ChipGroupProps) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isCompact && styles.compactGroup]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  compactGroup: { columnGap: spacing.xs },
  // Six values do not fit one line of a narrow phone, so they make two even ones.
  thirdOfRow: { flexBasis: '30%' },
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: spacing.xs },
  compactTarget: { flexGrow: 1, maxWidth: sizes.labelMinimumWidth },
  chip: {
    minHeight: sizes.chip,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.panel,
    backgroundColor: colors.insetBackground,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  compactChip: { paddingHorizontal: spacing.sm },
  selected: { backgroundColor: colors.accent },
}));
