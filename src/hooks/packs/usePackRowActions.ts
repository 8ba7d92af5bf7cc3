import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import type { PackRow } from '@/cable-packs/packDraft';
import { describeConductor } from '@/calculators/core/conductor';
import type { PackDraftStore } from '@/stores/packDraftStore';

import { useAppEnvironment, useShowToast } from '../useAppEnvironment';
import { useFormatter } from '../useFormatter';

/** The result is stable, so that the rows of a long list need not render again. */
export function usePackRowActions(draftStore: PackDraftStore) {
  const { services } = useAppEnvironment();
  const { t, formatValue } = useFormatter();
  const showToast = useShowToast();

  return useMemo(() => {
    const { updateDraft, deleteRow, restoreRow } = draftStore.getState();

    function openRow(id: string) {
      Keyboard.dismiss();
      updateDraft({ openRow: { id } });
    }

    return {
      addRow: () => openRow(services.createId()),
      editRow: (row: PackRow) => openRow(row.id),
      deleteRow: (row: PackRow) => {
        deleteRow(row.id);
        showToast({
          text: t('packs.editor.rowDeleted', { name: formatValue(describeConductor(row)) }),
          action: { label: t('common.undo'), onPress: () => restoreRow(row.id) },
        });
      },
    };
  }, [draftStore, services, showToast, t, formatValue]);
}

export type PackRowActions = ReturnType<typeof usePackRowActions>;
