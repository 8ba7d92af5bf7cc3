import { useState } from 'react';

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

import { useAppEnvironment, useSettings } from '../useAppEnvironment';
import { useDatabaseWrite } from '../useDatabase';
import { useFormatter } from '../useFormatter';
import { useConductorForm } from './useConductorForm';

interface DatasheetEntryOptions {
  packs: readonly CablePackSummary[];
  shownPack: CablePackSummary | undefined;
  onAdded: (snapshot: ConductorSnapshot) => void;
}

/**
 * Adds one conductor from within a calculator. It goes into the pack on display or, if that is
 * read-only or full, into a default pack that is created when first needed.
 */
export function useDatasheetEntry({ packs, shownPack, onAdded }: DatasheetEntryOptions) {
  const { services } = useAppEnvironment();
  const { t } = useFormatter();
  const writeDatabase = useDatabaseWrite();
  const { unitSystem } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const [errorText, setErrorText] = useState<string>();
  const [emptyEntry, setEmptyEntry] = useState(createEmptyEntry(DEFAULT_CHOICES[unitSystem]));

  const defaultName = t('packs.selector.defaultPackName');
  const targetPack = [shownPack, ...packs.filter(({ name }) => name === defaultName)].find(
    (pack) => pack?.verification === 'unverified' && pack.conductorCount < MAXIMUM_CONDUCTOR_COUNT,
  );

  function addConductor(values: ConductorValues, entry: ConductorEntry) {
    const outcome = writeDatabase((database) => {
      const pack =
        (targetPack && findCablePack(database, targetPack.id)) ??
        createCablePack({ name: defaultName, sourceNote: '', conductors: [] }, services.createId);
      const conductor = { ...values, id: services.createId(), packId: pack.id };
      const conductors = [...pack.conductors, conductor];
      saveCablePack(database, { ...pack, conductors }, services.getCurrentTime());
      return createSnapshots({ ...pack, conductors: [conductor] });
    });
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
    onSubmit: addConductor,
    onClose: () => setIsOpen(false),
  });

  return {
    isOpen,
    controller,
    errorText,
    packName: targetPack?.name ?? defaultName,
    openEntryForm: () => {
      controller.form.reset(emptyEntry);
      setErrorText(undefined);
      setIsOpen(true);
    },
  };
}
