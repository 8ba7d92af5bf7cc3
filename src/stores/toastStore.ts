import { createStore } from 'zustand/vanilla';

import type { CheckStatus } from '@/calculators/core/result';

export interface Toast {
  text: string;
  /** Selects the icon; `pass` if omitted. */
  status?: CheckStatus;
  /** Read by screen readers in place of `text`. */
  announcement?: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast?: Toast;
  /** The height of the front screen's footer, which a toast stays clear of. */
  footerHeight: number;
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

export function createToastStore() {
  return createStore<ToastState>((set) => ({
    footerHeight: 0,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: undefined }),
  }));
}
