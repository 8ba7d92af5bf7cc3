import { useEffect, useMemo, useState } from 'react';

import type { ConductorEntry } from '@/cable-packs/conductorForm';
import {
  calculateDigest,
  selectRows,
  type ConductorReference,
} from '@/cable-packs/conductorReference';
import type { ConductorSnapshot } from '@/calculators/core/conductor';
import type { ConductorField } from '@/calculators/core/fields';
import { listCablePacks } from '@/storage/cablePackRepository';
import { readDatasheetDraft } from '@/storage/packDraftRepository';
import { resolveField, serializeReferences } from '@/stores/draftConductors';

import { useCalculatorController, useFieldText } from '../calculator/useCalculatorController';
import { useAppEnvironment } from '../useAppEnvironment';
import { useAppNavigation } from '../useAppNavigation';

export interface ConductorSelection {
  reference: ConductorReference;
  /** Empty if the rows were deleted and the form has no saved copy of them. */
  snapshots: ConductorSnapshot[];
  isPackDeleted: boolean;
  /** The digest of the rows as they are in the pack now, if the saved copy differs from them. */
  newerDigest: number | undefined;
}

interface OpenSheet {
  initialPackId?: string;
  /** Text typed into the conductor form before the app last quit. */
  restoredEntry?: ConductorEntry;
}

/** The selection of a conductor field, and the sheet that changes it. */
export function useConductorField(field: ConductorField) {
  const { draftId, form, conductorSources } = useCalculatorController();
  const { database } = useAppEnvironment();
  const navigation = useAppNavigation();
  const draftValue = useFieldText(field.name);
  const [sheet, setSheet] = useState((): OpenSheet | undefined => {
    const draft = readDatasheetDraft(database, draftId);
    return draft && { initialPackId: draft.packId, restoredEntry: draft.entry };
  });
  const [packIdsBeforeEditor, setPackIdsBeforeEditor] = useState<string[]>();

  const selections = useMemo(
    () =>
      resolveField(field, draftValue, conductorSources).map((resolved): ConductorSelection => {
        const packRows = conductorSources.readSnapshots(resolved.reference.packId);
        const currentRows = selectRows(resolved.reference, packRows);
        const digest = calculateDigest(currentRows);
        const isNewer = currentRows.length > 0 && digest !== calculateDigest(resolved.snapshots);
        return { ...resolved, isPackDeleted: !packRows, newerDigest: isNewer ? digest : undefined };
      }),
    [field, draftValue, conductorSources],
  );

  // On return from the editor, the sheet opens on the pack that was created.
  useEffect(() => {
    if (!packIdsBeforeEditor) return;
    return navigation.addListener('focus', () => {
      const newPack = listCablePacks(database).find(({ id }) => !packIdsBeforeEditor.includes(id));
      setPackIdsBeforeEditor(undefined);
      if (newPack) setSheet({ initialPackId: newPack.id });
    });
  }, [navigation, database, packIdsBeforeEditor]);

  function setReferences(references: readonly ConductorReference[]) {
    form.setValue(field.name, serializeReferences(references));
  }

  return {
    field,
    selections,
    sheet,
    setReferences,
    openSheet: () => setSheet({}),
    closeSheet: () => setSheet(undefined),
    createPack: () => {
      setSheet(undefined);
      setPackIdsBeforeEditor(listCablePacks(database).map(({ id }) => id));
      navigation.navigate('CablePackEditor', {});
    },
    removeDeleted: () =>
      setReferences(
        selections
          .filter(({ snapshots }) => snapshots.length > 0)
          .map(({ reference }) => reference),
      ),
    adoptCurrentValues: () =>
      setReferences(
        selections.map(({ reference, newerDigest }) => ({
          ...reference,
          digest: newerDigest ?? reference.digest,
        })),
      ),
  };
}

export type ConductorFieldController = ReturnType<typeof useConductorField>;
