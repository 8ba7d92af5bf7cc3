import { createStore } from 'zustand/vanilla';

import type { CalculationResult } from '@/calculators/core/result';

interface ResultState {
  result?: CalculationResult;
  /** True while the form differs from the inputs of `result`. */
  isOutdated: boolean;
  /** The record that `result` was saved as on this screen. */
  savedRecordId?: string;
  setSavedRecordId: (recordId: string) => void;
  /** `fingerprint` identifies the inputs: equal inputs have equal fingerprints. */
  setResult: (result: CalculationResult, fingerprint: string) => void;
  compareInputs: (fingerprint: string) => void;
  clearResult: () => void;
}

/** The result of one open calculator screen. */
export function createResultStore() {
  let resultFingerprint: string | undefined;

  return createStore<ResultState>((set) => ({
    isOutdated: false,
    setResult(result, fingerprint) {
      resultFingerprint = fingerprint;
      set({ result, isOutdated: false, savedRecordId: undefined });
    },
    setSavedRecordId: (savedRecordId) => set({ savedRecordId }),
    compareInputs: (fingerprint) => set({ isOutdated: fingerprint !== resultFingerprint }),
    clearResult: () => set({ result: undefined }),
  }));
}
