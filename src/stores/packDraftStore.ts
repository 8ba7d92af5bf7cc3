import { createStore } from 'zustand/vanilla';

import type { PackDraft, PackRow } from '@/cable-packs/packDraft';

interface PackDraftState {
  draft: PackDraft;
  updateDraft: (changes: Partial<PackDraft>) => void;
  /** Adds or replaces `row`, and closes its form. */
  putRow: (row: PackRow) => void;
  deleteRow: (rowId: string) => void;
  restoreRow: (rowId: string) => void;
}

/** The unsaved work of one open pack editor. */
export function createPackDraftStore(initialDraft: PackDraft) {
  return createStore<PackDraftState>((set, get) => {
    const getDraft = () => get().draft;
    const updateDraft = (changes: Partial<PackDraft>) =>
      set({ draft: { ...getDraft(), ...changes } });
    return {
      draft: initialDraft,
      updateDraft,
      putRow(row) {
        const otherRows = getDraft().changedRows.filter(({ id }) => id !== row.id);
        updateDraft({ changedRows: [...otherRows, row], openRow: undefined });
      },
      deleteRow: (rowId) => updateDraft({ deletedRowIds: [...getDraft().deletedRowIds, rowId] }),
      restoreRow: (rowId) =>
        updateDraft({ deletedRowIds: getDraft().deletedRowIds.filter((id) => id !== rowId) }),
    };
  });
}

export type PackDraftStore = ReturnType<typeof createPackDraftStore>;
