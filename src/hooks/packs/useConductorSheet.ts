import { useMemo, useState } from 'react';

import {
  filterConductors,
  inferFilter,
  relaxFilter,
  type ConductorFilter,
} from '@/cable-packs/conductorFilter';
import { sortConductors } from '@/cable-packs/conductorOrder';
import {
  createPackReference,
  createRowReference,
  getConductorId,
} from '@/cable-packs/conductorReference';
import { EXAMPLE_PACK_ID } from '@/cable-packs/examplePack';
import type { ConductorSnapshot } from '@/calculators/core/conductor';
import { listCablePacks } from '@/storage/cablePackRepository';

import { useCalculatorController } from '../calculator/useCalculatorController';
import { useSettings } from '../useAppEnvironment';
import { useDatabaseQuery } from '../useDatabase';
import type { ConductorFieldController } from './useConductorField';

/** The pack and filter that the conductor sheet shows, and what choosing from it does. */
export function useConductorSheet(fieldController: ConductorFieldController) {
  const { field, selections, sheet, setReferences, closeSheet } = fieldController;
  const { readSnapshots } = useCalculatorController().conductorSources;
  const packs = useDatabaseQuery(listCablePacks);
  const isMetric = useSettings().unitSystem === 'metric';
  const isPackSelection = field.selection === 'pack';

  function getPreferredFilter(): ConductorFilter {
    const [selection] = selections;
    if (selection && 'filter' in selection.reference) return selection.reference.filter;
    if (isPackSelection) return { material: 'Cu', size: isMetric ? 'mm2' : 'awgAndKcmil' };
    const selectedRows = selections.flatMap(({ snapshots }) => snapshots);
    const [firstRow] = selectedRows;
    if (firstRow) return { ...inferFilter(selectedRows), size: firstRow.sizeSystem };
    return { material: 'all', size: isMetric ? 'mm2' : 'AWG' };
  }

  const createView = (packId: string, filter: ConductorFilter) => ({
    packId,
    filter: relaxFilter(readSnapshots(packId) ?? [], filter),
  });

  const [view, setView] = useState(() => {
    const selectedPackId = selections.find((item) => !item.isPackDeleted)?.reference.packId;
    const initialPack = packs.find(({ id }) => id === sheet?.initialPackId);
    const packId = initialPack?.id ?? selectedPackId ?? packs[0]?.id ?? EXAMPLE_PACK_ID;
    return createView(packId, getPreferredFilter());
  });
  const { packId, filter } = view;
  const matchingRows = useMemo(
    () => filterConductors(readSnapshots(packId) ?? [], filter),
    [readSnapshots, packId, filter],
  );
  const rows = useMemo(() => sortConductors(matchingRows, isMetric), [matchingRows, isMetric]);

  // Deleted rows cannot be shown here, so the first change drops them.
  const references = selections
    .filter(({ snapshots }) => snapshots.length > 0)
    .map(({ reference }) => reference);
  const selectedIds = references.map(getConductorId);
  const isFull = references.length >= (field.maximumCount ?? Infinity);

  function toggleRow(snapshot: ConductorSnapshot) {
    if (field.selection === 'single') {
      setReferences([createRowReference(snapshot)]);
      closeSheet();
    } else if (selectedIds.includes(snapshot.id)) {
      setReferences(references.filter((reference) => getConductorId(reference) !== snapshot.id));
    } else if (!isFull) {
      setReferences([...references, createRowReference(snapshot)]);
    }
  }

  return {
    packs,
    pack: packs.find(({ id }) => id === packId),
    filter,
    rows,
    selectedIds,
    isFull,
    toggleRow,
    showPack: (nextPackId: string) => setView(createView(nextPackId, filter)),
    setFilter: (nextFilter: ConductorFilter) => setView({ packId, filter: nextFilter }),
    confirmPack: () => {
      setReferences([createPackReference(packId, filter, matchingRows)]);
      closeSheet();
    },
    /** Shows and selects a conductor that was just added to a pack. */
    showAddedRow: (snapshot: ConductorSnapshot) => {
      setView({ packId: snapshot.packId, filter: relaxFilter([snapshot], filter) });
      if (!isPackSelection) toggleRow(snapshot);
    },
  };
}

export type ConductorSheetController = ReturnType<typeof useConductorSheet>;
