import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceStyle } from '@/hooks/useEntranceStyle';
import { useFormatter } from '@/hooks/useFormatter';
import { SheetContext, useIsSheetPresentable, useSheetInputs } from '@/hooks/useSheet';
import { useIsHeaderCollapsed } from '@/hooks/useWindowClass';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { BACKDROP_BLUR_INTENSITY, radii, sizes, spacing } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

interface SheetProps {
  title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  children: ReactNode;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  /** Leaves scrolling to `children`, such as a FlatList. */
  hasOwnList?: boolean;
  /** If false, the sheet is as tall as its content. Defaults to `hasOwnList`. */
  isFullHeight?: boolean;
}

/** A modal sheet, open while it is mounted. A flow of several steps changes the content of one. */
export function Sheet(props: SheetProps) {
  return useIsSheetPresentable() ? <SheetModal {...props} /> : null;
}

function SheetModal({
  title,
  onClose,
  children,
  footer,
  hasOwnList = false,
  isFullHeight = hasOwnList,
}: SheetProps) {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { t } = useFormatter();
  const insets = useSafeAreaInsets();
  const backdropStyle = useEntranceStyle(0);
  const panelStyle = useEntranceStyle(spacing.xxl);
  const isHeaderCollapsed = useIsHeaderCollapsed();
  const { scrollViewRef, contentRef, sheetInputs, scrollToFocusedView, markShown } =
    useSheetInputs();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onShow={markShown}
      onRequestClose={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <BlurView
          intensity={BACKDROP_BLUR_INTENSITY}
          tint={colorScheme}
          style={StyleSheet.absoluteFill}
        />
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          style={styles.backdrop}
          onPress={onClose}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isFullHeight && styles.fullHeight,
            { paddingBottom: insets.bottom },
            panelStyle,
          ]}
        >
          <View style={[styles.header, isHeaderCollapsed && styles.collapsed]}>
            <ThemedText role="heading" variant="header" style={styles.title}>
              {title}
            </ThemedText>
            <IconButton
              icon="close"
              label={t('common.close')}
              background="insetBackground"
              onPress={onClose}
            />
          </View>
          {hasOwnList ? (
            children
          ) : (
            <ScrollView
              ref={scrollViewRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              onLayout={scrollToFocusedView}
            >
              <View ref={contentRef} collapsable={false} style={styles.content}>
                <SheetContext value={sheetInputs}>{children}</SheetContext>
              </View>
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: sizes.contentMaximumWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.cardBackground,
  },
  fullHeight: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  collapsed: { display: 'none' },
  title: { flex: 1 },
  content: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.lg },
  footer: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.sm },
}));
