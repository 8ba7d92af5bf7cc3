import { useEffect } from 'react';

import { convertToEntry, createEmptyEntry, DEFAULT_CHOICES } from '@/cable-packs/conductorForm';
import type { PackRow } from '@/cable-packs/packDraft';
import { describeConductor } from '@/calculators/core/conductor';
import type { PackDraftStore } from '@/stores/packDraftStore';

import { useSettings, useShowToast } from '../useAppEnvironment';
import { useFormatter } from '../useFormatter';
import { useConductorForm } from './useConductorForm';

/** The form of the editor's open row. A new row starts with the choices of the last one entered. */
export function usePackRowForm(
  rowId: string,
  rows: readonly PackRow[],
  draftStore: PackDraftStore,
) {
  const { t, formatValue, separators } = useFormatter();
  const { unitSystem } = useSettings();
  const showToast = useShowToast();
  const { draft, updateDraft, putRow } = draftStore.getState();
  const row = rows.find(({ id }) => id === rowId);
  const templateRow = row ?? draft.changedRows.at(-1) ?? rows.at(-1);
  const templateEntry = templateRow && convertToEntry(templateRow, separators.decimalSeparator);

  const controller = useConductorForm({
    originalEntry:
      row && templateEntry
        ? templateEntry
        : createEmptyEntry(templateEntry ?? DEFAULT_CHOICES[unitSystem]),
    restoredEntry: draft.openRow?.entry,
    onSubmit(values) {
      putRow({ ...values, id: rowId });
      // The list is ordered by size, so a new row may be out of view.
      const name = formatValue(describeConductor(values));
      if (!row) showToast({ text: t('packs.editor.rowAdded', { name }) });
    },
    onClose: () => updateDraft({ openRow: undefined }),
  });

  const { form } = controller;
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => updateDraft({ openRow: { id: rowId, entry: { ...values } } }),
      }),
    [form, rowId, updateDraft],
  );

  return { controller, isNewRow: !row };
}
