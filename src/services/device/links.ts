import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

import { SystemShortcutsModule } from '../../../modules/system-shortcuts';
import type { IncomingLinks } from '../links';

/** An Android shortcut opens its URL as an ordinary link; iOS reports the selection separately. */
const HAS_SHORTCUT_EVENTS = Platform.OS === 'ios';

/**
 * The native side holds the URL until it is taken, and events only announce it. A URL is therefore
 * neither lost before JavaScript listens nor delivered twice.
 */
export const deviceIncomingLinks: IncomingLinks = {
  takePendingUrl() {
    const shortcutUrl = HAS_SHORTCUT_EVENTS ? SystemShortcutsModule.takePendingUrl() : null;
    const linkUrl = getLinkingURL();
    if (linkUrl) clearInitialURL();
    return shortcutUrl ?? linkUrl;
  },
  subscribe(listener) {
    const linkSubscription = addEventListener('url', listener);
    const shortcutSubscription = HAS_SHORTCUT_EVENTS
      ? SystemShortcutsModule.addListener('onPendingUrl', listener)
      : undefined;
    return () => {
      linkSubscription.remove();
      shortcutSubscription?.remove();
    };
  },
};
