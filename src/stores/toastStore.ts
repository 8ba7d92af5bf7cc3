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
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

export function createToastStore() {
  return createStore<ToastState>((set) => ({
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: undefined }),
  }));
}
