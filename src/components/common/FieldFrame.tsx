import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { borderWidths, radii, sizes } from '@/theme/metrics';

interface FieldFrameProps {
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

/** The outlined box of an input or a picker. */
export function FieldFrame({ isFocused = false, hasError = false, children }: FieldFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: borderWidths.thin,
    borderColor: colors.inputBorder,
    backgroundColor: colors.cardBackground,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 ${borderWidths.thin}px ${colors.accent}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 ${borderWidths.thin}px ${colors.danger}`,
  },
}));
