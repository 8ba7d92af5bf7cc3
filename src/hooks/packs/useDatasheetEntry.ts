import { useEffect, useState } from 'react';

import {
  createCablePack,
  createSnapshots,
  MAXIMUM_CONDUCTOR_COUNT,
  type CablePackSummary,
  type ConductorValues,
} from '@/cable-packs/cablePack';
import {
  createEmptyEntry,
  DEFAULT_CHOICES,
  type ConductorEntry,
} from '@/cable-packs/conductorForm';
import type { ConductorSnapshot } from '@/calculators/core/conductor';
import { findCablePack, saveCablePack } from '@/storage/cablePackRepository';
import { deleteDatasheetDraft, writeDatasheetDraft } from '@/storage/packDraftRepository';
import { runTransaction } from '@/storage/transaction';

import { useCalculatorController } from '../calculator/useCalculatorController';
import { useAppEnvironment, useSettings } from '../useAppEnvironment';
import { useAppStateWrite, useDatabaseWrite } from '../useDatabase';
import { useFormatter } from '../useFormatter';
import { useConductorForm } from './useConductorForm';

interface DatasheetEntryOptions {
  packs: readonly CablePackSummary[];
  shownPack: CablePackSummary | undefined;
  /** Opens the form with this text. */
  restoredEntry: ConductorEntry | undefined;
  onAdded: (snapshot: ConductorSnapshot) => void;
}

/**
 * Adds one conductor from within a calculator. It goes into the pack on display or, if that is
 * read-only or full, into a default pack that is created when first needed. Every change is stored
 * as a draft until the conductor is added or discarded.
 */
export function useDatasheetEntry(options: DatasheetEntryOptions) {
  const { packs, shownPack, restoredEntry, onAdded } = options;
  const { database, services } = useAppEnvironment();
  const { draftId } = useCalculatorController();
  const { t } = useFormatter();
  const writeDatabase = useDatabaseWrite('packs');
  const writeAppState = useAppStateWrite();
  const { unitSystem } = useSettings();
  const [isOpen, setIsOpen] = useState(restoredEntry !== undefined);
  const [errorText, setErrorText] = useState<string>();
  const [emptyEntry, setEmptyEntry] = useState(createEmptyEntry(DEFAULT_CHOICES[unitSystem]));

  const defaultName = t('packs.selector.defaultPackName');
  const targetPack = [shownPack, ...packs.filter(({ name }) => name === defaultName)].find(
    (pack) => pack?.verification === 'unverified' && pack.conductorCount < MAXIMUM_CONDUCTOR_COUNT,
  );

  function saveConductor(values: ConductorValues): ConductorSnapshot[] {
    const pack =
      (targetPack && findCablePack(database, targetPack.id)) ??
      createCablePack({ name: defaultName, sourceNote: '', conductors: [] }, services.createId);
    const conductor = { ...values, id: services.createId(), packId: pack.id };
    const conductors = [...pack.conductors, conductor];
    saveCablePack(database, { ...pack, conductors }, services.getCurrentTime());
    deleteDatasheetDraft(database, draftId);
    return createSnapshots({ ...pack, conductors: [conductor] });
  }

  function addConductor(values: ConductorValues, entry: ConductorEntry) {
    const outcome = writeDatabase(() => runTransaction(database, () => saveConductor(values)));
    if (!outcome.ok) {
      setErrorText(outcome.errorText);
      return;
    }
    setEmptyEntry(createEmptyEntry(entry));
    setIsOpen(false);
    outcome.value.forEach(onAdded);
  }

  const controller = useConductorForm({
    originalEntry: emptyEntry,
    restoredEntry,
    onSubmit: addConductor,
    onClose() {
      writeAppState(() => deleteDatasheetDraft(database, draftId));
      setIsOpen(false);
    },
  });

  const { form } = controller;
  const packId = shownPack?.id;
  useEffect(() => {
    if (!isOpen) return;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        writeAppState(() => writeDatasheetDraft(database, draftId, { packId, entry: values })),
    });
  }, [isOpen, form, database, draftId, packId, writeAppState]);

  return {
    isOpen,
    controller,
    errorText,
    packName: targetPack?.name ?? defaultName,
    openEntryForm: () => {
      form.reset(emptyEntry);
      setErrorText(undefined);
      setIsOpen(true);
    },
  };
}
