import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Database } from '@/services/database';
import { deleteAppState, readAppState, writeAppState } from '@/storage/appStateRepository';

const draftSchema = z.record(z.string(), z.union([z.string(), z.boolean()]).optional());

/** The values of a calculator form, exactly as typed. Conductors are references, not snapshots. */
export type Draft = z.infer<typeof draftSchema>;

interface DraftState {
  drafts: Record<string, Draft | undefined>;
  getDraft: (draftId: string) => Draft | undefined;
  /** Keeps `draft` in memory even if the database write throws. Undefined deletes it. */
  setDraft: (draftId: string, draft: Draft | undefined) => void;
}

export function createDraftStore(database: Database) {
  const getKey = (draftId: string) => `draft:${draftId}`;

  return createStore<DraftState>((set, get) => ({
    drafts: {},
    getDraft(draftId) {
      const { drafts } = get();
      return draftId in drafts
        ? drafts[draftId]
        : readAppState(database, getKey(draftId), draftSchema);
    },
    setDraft(draftId, draft) {
      set(({ drafts }) => ({ drafts: { ...drafts, [draftId]: draft } }));
      if (draft) writeAppState(database, getKey(draftId), draft);
      else deleteAppState(database, getKey(draftId));
    },
  }));
}
