import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceStyle } from '@/hooks/useEntranceStyle';
import { useFormatter } from '@/hooks/useFormatter';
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
  /** Gives the sheet its full height and leaves scrolling to `children`, such as a FlatList. */
  hasOwnList?: boolean;
}

/**
 * A modal sheet, open for as long as it is mounted. iOS presents one modal at a time, so a flow of
 * several steps changes the content of one sheet instead of opening another.
 */
export function Sheet({ title, onClose, children, footer, hasOwnList = false }: SheetProps) {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { t } = useFormatter();
  const insets = useSafeAreaInsets();
  const backdropStyle = useEntranceStyle(0);
  const panelStyle = useEntranceStyle(spacing.xxl);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <BlurView
          intensity={BACKDROP_BLUR_INTENSITY}
          tint={colorScheme}
          style={StyleSheet.absoluteFill}
        />
        <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={onClose} />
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
            hasOwnList && styles.fullHeight,
            { paddingBottom: insets.bottom },
            panelStyle,
          ]}
        >
          <View style={styles.header}>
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
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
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
    maxWidth: sizes.sheetMaximumWidth,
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
  title: { flex: 1 },
  content: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.lg },
  footer: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.sm },
}));
