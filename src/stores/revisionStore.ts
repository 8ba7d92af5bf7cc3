import { createStore } from 'zustand/vanilla';

export type WriteScope = 'savedWork' | 'packs';

type WriteCounts = Record<WriteScope, number>;

/** Counts writes, so that screens read stored data again. */
export function createRevisionStore() {
  return createStore<WriteCounts>(() => ({ savedWork: 0, packs: 0 }));
}

/** A number that changes with each write to `scope`, or with every write if it is omitted. */
export function getRevision(writeCounts: WriteCounts, scope?: WriteScope): number {
  return scope ? writeCounts[scope] : writeCounts.savedWork + writeCounts.packs;
}
