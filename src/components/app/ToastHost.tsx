import { useDeferredValue, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAppEnvironment } from '@/hooks/useAppEnvironment';
import { useEntranceStyle } from '@/hooks/useEntranceStyle';
import { createStylesHook } from '@/hooks/useTheme';
import { useIsTextLarge } from '@/hooks/useWindowClass';
import type { Services } from '@/services';
import type { Toast } from '@/stores/toastStore';
import { durationsMs, radii, shadows, sizes, spacing } from '@/theme/metrics';
import { STATUS_APPEARANCES } from '@/theme/tones';

import { Icon } from '../common/Icon';
import { TextButton } from '../common/TextButton';
import { ThemedText } from '../common/ThemedText';

async function getDurationMs({ action, status }: Toast, services: Services): Promise<number> {
  if (action) return services.getResponseTimeoutMs(durationsMs.longToast);
  return status ? durationsMs.longToast : durationsMs.toast;
}

function ToastView({ toast, hideToast }: { toast: Toast; hideToast: () => void }) {
  const styles = useStyles();
  const { services } = useAppEnvironment();
  const entranceStyle = useEntranceStyle(spacing.sm);
  const { text, status = 'pass', action } = toast;
  const isStacked = useIsTextLarge() && action !== undefined;

  useEffect(() => {
    const spokenText = toast.action ? `${toast.text}. ${toast.action.label}` : toast.text;
    AccessibilityInfo.announceForAccessibility(toast.announcement ?? spokenText);
  }, [toast]);

  useEffect(() => {
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    void getDurationMs(toast, services).then((durationMs) => {
      if (isCurrent) timer = setTimeout(hideToast, durationMs);
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [toast, services, hideToast]);

  return (
    <Animated.View
      role="status"
      style={[
        styles.toast,
        isStacked && styles.stacked,
        !action && styles.nonInteractive,
        entranceStyle,
      ]}
    >
      {!isStacked && (
        <Icon name={STATUS_APPEARANCES[status].icon} size="medium" color="toastText" />
      )}
      <ThemedText weight="semibold" color="toastText" style={styles.text}>
        {text}
      </ThemedText>
      {action && (
        <TextButton
          label={action.label}
          color="toastAction"
          style={!isStacked && styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, footerHeight, hideToast } = useStore(useAppEnvironment().toastStore);
  // A toast follows the change that it confirms, and never delays it.
  const deferredToast = useDeferredValue(toast);
  if (!toast || deferredToast !== toast) return null;
  return (
    <KeyboardStickyView
      style={[styles.host, { bottom: insets.bottom + footerHeight + spacing.md }]}
    >
      <View style={styles.centered}>
        <ToastView toast={toast} hideToast={hideToast} />
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  centered: { flexDirection: 'row', justifyContent: 'center', pointerEvents: 'box-none' },
  toast: {
    flexShrink: 1,
    maxWidth: sizes.toastMaximumWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.toastBackground,
    boxShadow: shadows.raised,
  },
  stacked: { flexDirection: 'column', gap: 0 },
  nonInteractive: { pointerEvents: 'none' },
  text: { paddingVertical: spacing.md },
  action: { marginLeft: spacing.sm },
}));
