import type { ReactNode, Ref } from 'react';
import { View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWindowShort } from '@/hooks/useWindowClass';
import { createStylesHook } from '@/hooks/useTheme';
import { useToastClearance } from '@/hooks/useToastClearance';
import { borderWidths, sizes, spacing } from '@/theme/metrics';

export function Screen({ children }: { children: ReactNode }) {
  return <View style={useStyles().screen}>{children}</View>;
}

/** Centres a column, caps its width on tablets and keeps it clear of a notch in landscape. */
export function useColumnStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const sideInset = Math.max(insets.left, insets.right);
  return {
    width: '100%',
    maxWidth: sizes.contentMaximumWidth + 2 * sideInset,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg + sideInset,
  };
}

/**
 * The `contentContainerStyle` of a screen's list. Rows space themselves with padding, because
 * FlatList finds no cell at an offset inside a `gap`, and then mounts every row from the first.
 */
export function useListContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    ...useColumnStyle(),
    flexGrow: 1,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl + insets.bottom,
  };
}

interface ScreenScrollViewProps {
  children: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** The room to keep between the focused input and the keyboard: the footer, and a message. */
export function useKeyboardClearance(): number {
  return sizes.footer + (useIsWindowShort() ? 0 : sizes.control);
}

export function ScreenScrollView({ children, ref }: ScreenScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={useKeyboardClearance()}
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useListContentStyle(), { gap: spacing.md }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** A row of actions that is pinned to the bottom and rides on the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const onFooterLayout = useToastClearance();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <View style={[useColumnStyle(), styles.footerRow]} onLayout={onFooterLayout}>
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  footer: {
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  footerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
}));
