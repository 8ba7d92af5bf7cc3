import { useCallback } from 'react';

import { deleteCalculation, restoreCalculation } from '@/storage/calculationRepository';
import type { StoredRecord } from '@/storage/storedRecord';

import { useShowToast } from '../useAppEnvironment';
import { useDatabaseWrite } from '../useDatabase';
import { useFormatter } from '../useFormatter';

/** Returns a function that deletes a record and offers Undo. */
export function useDeleteRecord(): (recordId: string) => void {
  const { t } = useFormatter();
  const showToast = useShowToast();
  const writeDatabase = useDatabaseWrite('savedWork');

  return useCallback(
    (recordId) => {
      function restoreRecord(record: StoredRecord) {
        const outcome = writeDatabase((database) => restoreCalculation(database, record));
        if (outcome.ok) return;
        const action = { label: t('common.retry'), onPress: () => restoreRecord(record) };
        showToast({ status: 'fail', text: outcome.errorText, action });
      }

      const outcome = writeDatabase((database) => deleteCalculation(database, recordId));
      showToast(
        outcome.ok
          ? {
              text: t('savedWork.actions.deleted'),
              action: { label: t('common.undo'), onPress: () => restoreRecord(outcome.value) },
            }
          : { status: 'fail', text: outcome.errorText },
      );
    },
    [showToast, t, writeDatabase],
  );
}
