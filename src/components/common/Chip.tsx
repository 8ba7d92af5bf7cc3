import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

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
  /** Narrow padding, for a short value in a compact group. */
  isCompact?: boolean;
}

export function Chip({ label, onPress, isSelected, accessibleName, icon, isCompact }: ChipProps) {
  const styles = useStyles();
  const isAction = isSelected === undefined;
  const unselectedColor = isAction ? 'accent' : 'textSecondary';
  const color = isSelected ? 'onAccent' : unselectedColor;
  return (
    <Touchable
      role={isAction ? 'button' : 'radio'}
      aria-label={accessibleName ?? label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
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

const MAXIMUM_NARROW_ROW_COUNT = 4;

/** Gives its chips equal widths. A set too long for a narrow window makes even rows of three. */
function CompactChips({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const hasRowsOfThree = useIsWindowNarrow() && Children.count(children) > MAXIMUM_NARROW_ROW_COUNT;
  const flexBasis = hasRowsOfThree ? '30%' : Math.max(spacing.xl * fontScale, sizes.touchTarget);
  return Children.map(children, (chip) => <View style={{ flexGrow: 1, flexBasis }}>{chip}</View>);
}

interface ChipGroupProps {
  label: string;
  /** Fills the row with chips of equal width. */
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
      {isCompact ? <CompactChips>{children}</CompactChips> : children}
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
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: spacing.xs },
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
  compactChip: { paddingHorizontal: spacing.xxs },
  selected: { backgroundColor: colors.accent },
}));
