import { createStore } from 'zustand/vanilla';

interface QueryState {
  text: string;
  setText: (text: string) => void;
}

/** The text of a search field. A keystroke renders its subscribers, and not the whole screen. */
export function createQueryStore() {
  return createStore<QueryState>((set) => ({ text: '', setText: (text) => set({ text }) }));
}

export type QueryStore = ReturnType<typeof createQueryStore>;
