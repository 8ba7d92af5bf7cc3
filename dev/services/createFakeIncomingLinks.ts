import type { IncomingLinks } from '@/services/links';

/** `receiveUrl` does what the system does when the user selects a link or a shortcut. */
export function createFakeIncomingLinks(
  launchUrl: string | null,
): IncomingLinks & { receiveUrl: (url: string) => void } {
  let pendingUrl = launchUrl;
  const listeners = new Set<() => void>();
  return {
    takePendingUrl() {
      const url = pendingUrl;
      pendingUrl = null;
      return url;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    receiveUrl(url) {
      pendingUrl = url;
      for (const listener of listeners) listener();
    },
  };
}
