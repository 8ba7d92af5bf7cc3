import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { SavedCalculation } from '@/calculators/savedCalculation';
import { serializeInputs } from '@/storage/savedInputs';
import { getDraftFingerprint } from '@/stores/draftValues';

import { useCalculatorController, useDraftSelector } from '../calculator/useCalculatorController';
import { useAppNavigation } from '../useAppNavigation';
import { useDiscardGuard } from '../useDiscardGuard';
import { useDeleteRecordDraft } from './useRecordDraft';

/** Detects edits to a reopened record, asks before they are lost and deletes them on leaving. */
export function useRecordEdits({ id, inputs }: SavedCalculation) {
  const navigation = useAppNavigation();
  const deleteDraft = useDeleteRecordDraft();
  const { definition, createDraft, resultStore } = useCalculatorController();
  const { sections } = definition;

  const fingerprint = useDraftSelector((draft) => getDraftFingerprint(sections, draft));
  const savedFingerprint = useMemo(
    () => getDraftFingerprint(sections, createDraft(inputs)),
    [sections, createDraft, inputs],
  );
  // After Update the form may still spell a saved value differently, such as `0,9` for 0.9.
  const result = useStore(resultStore, (state) => (state.isOutdated ? undefined : state.result));
  const isResultSaved = useMemo(
    () => result !== undefined && serializeInputs(result.formValues) === serializeInputs(inputs),
    [result, inputs],
  );
  const hasEdits = fingerprint !== savedFingerprint && !isResultSaved;
  const { isConfirmingDiscard, keepEditing, leaveScreen } = useDiscardGuard(hasEdits);

  useEffect(() => {
    if (hasEdits) return undefined;
    return navigation.addListener('beforeRemove', () => deleteDraft(id));
  }, [hasEdits, navigation, deleteDraft, id]);

  function discardEdits() {
    deleteDraft(id);
    leaveScreen();
  }

  return { hasEdits, isConfirmingDiscard, keepEditing, discardEdits };
}
