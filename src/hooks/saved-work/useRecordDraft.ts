import { useCallback } from 'react';

import { deleteDatasheetDraft } from '@/storage/packDraftRepository';

import { useAppEnvironment } from '../useAppEnvironment';
import { useAppNavigation } from '../useAppNavigation';
import { useAppStateWrite } from '../useDatabase';

/** Edits to a reopened record are stored apart from the draft of its calculator. */
export function getRecordDraftId(recordId: string): string {
  return `record:${recordId}`;
}

export function useDeleteRecordDraft(): (recordId: string) => void {
  const { database, draftStore } = useAppEnvironment();
  const writeAppState = useAppStateWrite();
  return useCallback(
    (recordId) =>
      writeAppState(() => {
        const draftId = getRecordDraftId(recordId);
        draftStore.getState().setDraft(draftId, undefined);
        deleteDatasheetDraft(database, draftId);
      }),
    [database, draftStore, writeAppState],
  );
}

/** Opens a record with its saved inputs, even if an interrupted launch left edits behind. */
export function useOpenRecord(): (recordId: string) => void {
  const navigation = useAppNavigation();
  const deleteDraft = useDeleteRecordDraft();
  return useCallback(
    (recordId) => {
      deleteDraft(recordId);
      navigation.navigate('SavedCalculation', { recordId });
    },
    [navigation, deleteDraft],
  );
}
