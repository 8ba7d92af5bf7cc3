import { ActivityIndicator, useWindowDimensions } from 'react-native';

import type { CalculationResult } from '@/calculators/core/result';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { useIsWindowNarrow } from '@/hooks/useWindowClass';
import type { IconName } from '@/theme/icons';
import { radii, shadows, sizes, spacing } from '@/theme/metrics';

import { Icon } from '../../common/Icon';
import { ThemedText } from '../../common/ThemedText';
import { Touchable } from '../../common/Touchable';

export interface ResultActionProps {
  calculatorId: string;
  result: CalculationResult;
  /** The saved calculation that the form was opened from. */
  recordId?: string;
  isDisabled: boolean;
}

interface ActionTileProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function ActionTile({ icon, label, isDisabled, isBusy = false, onPress }: ActionTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isWindowNarrow = useIsWindowNarrow();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.tile, { flexBasis: sizes.actionMinimumWidth * fontScale }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name={icon} color="accent" />
      )}
      <ThemedText variant={isWindowNarrow ? 'label' : 'caption'} weight="semibold" align="center">
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.card,
  },
}));
