import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import {
  MAXIMUM_CONDUCTOR_COUNT,
  type CablePack,
  type CablePackDetails,
} from '@/cable-packs/cablePack';
import { createPackDetailsSchema } from '@/cable-packs/packDetails';
import { applyRowChanges, createPackDraft, hasPackEdits } from '@/cable-packs/packDraft';
import { saveCablePack } from '@/storage/cablePackRepository';
import { deletePackDraft, readPackDraft, writePackDraft } from '@/storage/packDraftRepository';
import { runTransaction } from '@/storage/transaction';
import { createPackDraftStore } from '@/stores/packDraftStore';

import { useAppEnvironment, useShowToast } from '../useAppEnvironment';
import { useAppNavigation } from '../useAppNavigation';
import { useAppStateWrite, useDatabaseWrite } from '../useDatabase';
import { useDiscardGuard } from '../useDiscardGuard';
import { useFormatter } from '../useFormatter';

const EMPTY_PACK = { name: '', sourceNote: '', conductors: [] };

/** Edits `pack`, or a new pack. Every change is stored as a draft until it is saved or discarded. */
export function usePackEditor(pack: CablePack | undefined) {
  const { database, services, toastStore } = useAppEnvironment();
  const formatter = useFormatter();
  const { t, formatValue } = formatter;
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const writeDatabase = useDatabaseWrite('packs');
  const writeAppState = useAppStateWrite();
  const savedPack = pack ?? EMPTY_PACK;
  const savedId = pack?.id;

  const [{ packId, draftStore, wasRestored }] = useState(() => {
    const restoredDraft = readPackDraft(database, savedId);
    return {
      packId: savedId ?? services.createId(),
      draftStore: createPackDraftStore(restoredDraft ?? createPackDraft(savedPack)),
      wasRestored: restoredDraft !== undefined && hasPackEdits(restoredDraft, savedPack),
    };
  });
  const [isSaved, setIsSaved] = useState(false);
  const changedRows = useStore(draftStore, ({ draft }) => draft.changedRows);
  const deletedRowIds = useStore(draftStore, ({ draft }) => draft.deletedRowIds);
  const isEdited = useStore(draftStore, ({ draft }) => hasPackEdits(draft, savedPack));
  const discardGuard = useDiscardGuard(isEdited && !isSaved);
  const rows = useMemo(
    () => applyRowChanges(savedPack.conductors, { changedRows, deletedRowIds }),
    [savedPack, changedRows, deletedRowIds],
  );

  const form = useForm({
    defaultValues: draftStore.getInitialState().draft.details,
    resolver: zodResolver(createPackDetailsSchema(formatter)),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => draftStore.getState().updateDraft({ details: { ...values } }),
      }),
    [form, draftStore],
  );

  useEffect(() => {
    if (isSaved) return;
    return draftStore.subscribe(({ draft }) =>
      writeAppState(() => {
        if (draft.openRow || hasPackEdits(draft, savedPack))
          writePackDraft(database, savedId, draft);
        else deletePackDraft(database, savedId);
      }),
    );
  }, [draftStore, database, savedId, savedPack, isSaved, writeAppState]);

  // Leaves after the render that lifts the discard guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function getRowCountError(): string | undefined {
    if (rows.length === 0) return t('packs.editor.conductorRequired');
    if (rows.length <= MAXIMUM_CONDUCTOR_COUNT) return undefined;
    return t('packs.errors.tooManyRows', { limit: formatValue(MAXIMUM_CONDUCTOR_COUNT) });
  }

  function savePack(details: CablePackDetails) {
    Keyboard.dismiss();
    const rowCountError = getRowCountError();
    if (rowCountError !== undefined) {
      showToast({ status: 'fail', text: rowCountError });
      return;
    }
    const conductors = rows.map((row) => ({ ...row, packId }));
    const editedPack: CablePack = {
      ...details,
      id: packId,
      verification: 'unverified',
      conductors,
    };
    const outcome = writeDatabase(() =>
      runTransaction(database, () => {
        saveCablePack(database, editedPack, services.getCurrentTime());
        deletePackDraft(database, savedId);
      }),
    );
    setIsSaved(outcome.ok);
    showToast(
      outcome.ok ? { text: t('packs.editor.saved') } : { status: 'fail', text: outcome.errorText },
    );
  }

  return {
    form,
    draftStore,
    rows,
    wasRestored,
    discardGuard,
    savePack: (onInvalid: () => void) => void form.handleSubmit(savePack, onInvalid)(),
    discardDraft: () => {
      // A pending Undo has nothing left to restore.
      toastStore.getState().hideToast();
      writeAppState(() => deletePackDraft(database, savedId));
      discardGuard.leaveScreen();
    },
  };
}

export type PackEditorController = ReturnType<typeof usePackEditor>;
