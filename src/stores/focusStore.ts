import { createStore } from 'zustand/vanilla';

interface FocusState {
  /** Outlasts the input's own focus, which a press on the footer may take away. */
  focusedName?: string;
  setFocus: (name: string) => void;
  clearFocus: () => void;
}

export function createFocusStore() {
  return createStore<FocusState>((set) => ({
    setFocus: (focusedName) => set({ focusedName }),
    clearFocus: () => set({ focusedName: undefined }),
  }));
}
