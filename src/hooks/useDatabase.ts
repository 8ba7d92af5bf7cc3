import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Database } from '@/services/database';
import { getWriteErrorCode } from '@/storage/transaction';
import { getRevision, type WriteScope } from '@/stores/revisionStore';

import { useAppEnvironment, useShowToast } from './useAppEnvironment';
import { useFormatter } from './useFormatter';

/**
 * Runs `query`, which must be a stable function, and again after a `useDatabaseWrite` to `scope`.
 * Without `scope`, every write runs it again.
 */
export function useDatabaseQuery<Value>(
  query: (database: Database) => Value,
  scope?: WriteScope,
): Value {
  const { database, revisionStore } = useAppEnvironment();
  const revision = useStore(revisionStore, (writeCounts) => getRevision(writeCounts, scope));
  return useMemo(() => ({ revision, value: query(database) }), [database, query, revision]).value;
}

export type WriteOutcome<Value> = { ok: true; value: Value } | { ok: false; errorText: string };

/** Returns a function that runs a write, refreshes queries and describes a failure. */
export function useDatabaseWrite(scope: WriteScope) {
  const { database, revisionStore } = useAppEnvironment();
  const { t } = useFormatter();

  return useCallback(
    <Value>(write: (database: Database) => Value): WriteOutcome<Value> => {
      try {
        const value = write(database);
        revisionStore.setState((writeCounts) => ({ [scope]: writeCounts[scope] + 1 }));
        return { ok: true, value };
      } catch (error) {
        return { ok: false, errorText: t(`common.storageErrors.${getWriteErrorCode(error)}`) };
      }
    },
    [database, revisionStore, scope, t],
  );
}

/** Returns a function that runs a write of app state and shows a failure as a toast. */
export function useAppStateWrite() {
  const showToast = useShowToast();
  const { t } = useFormatter();

  return useCallback(
    (write: () => void) => {
      try {
        write();
      } catch (error) {
        showToast({ status: 'fail', text: t(`common.storageErrors.${getWriteErrorCode(error)}`) });
      }
    },
    [showToast, t],
  );
}
