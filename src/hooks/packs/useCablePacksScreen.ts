import { useState } from 'react';

import type { CablePackSummary } from '@/cable-packs/cablePack';
import { deleteCablePack, listCablePacks } from '@/storage/cablePackRepository';
import { countCalculationsUsingPack } from '@/storage/calculationRepository';

import { useAppEnvironment, useShowToast } from '../useAppEnvironment';
import { useAppNavigation } from '../useAppNavigation';
import { useDatabaseQuery, useDatabaseWrite } from '../useDatabase';
import { useFormatter } from '../useFormatter';
import { usePackActions } from './usePackActions';

interface PendingDeletion {
  pack: CablePackSummary;
  calculationCount: number;
  errorText?: string;
}

export function useCablePacksScreen() {
  const { database } = useAppEnvironment();
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const writeDatabase = useDatabaseWrite('packs');
  const packs = useDatabaseQuery(listCablePacks);
  const { duplicatePack, exportPack, isExporting } = usePackActions();
  const [deletion, setDeletion] = useState<PendingDeletion>();

  const openPack = (packId: string) => navigation.navigate('CablePackEditor', { packId });

  function confirmDeletion() {
    if (!deletion) return;
    const outcome = writeDatabase(() => deleteCablePack(database, deletion.pack.id));
    setDeletion(outcome.ok ? undefined : { ...deletion, errorText: outcome.errorText });
    if (outcome.ok) showToast({ text: t('packs.list.deleted') });
  }

  return {
    userPacks: packs.filter(({ verification }) => verification === 'unverified'),
    builtInPacks: packs.filter(({ verification }) => verification === 'example'),
    deletion,
    isExporting,
    openPack,
    exportPack,
    confirmDeletion,
    createPack: () => navigation.navigate('CablePackEditor', {}),
    editCopy: (packId: string) => {
      const copyId = duplicatePack(packId);
      if (copyId !== undefined) openPack(copyId);
    },
    requestDeletion: (pack: CablePackSummary) =>
      setDeletion({ pack, calculationCount: countCalculationsUsingPack(database, pack.id) }),
    cancelDeletion: () => setDeletion(undefined),
  };
}

export type CablePacksController = ReturnType<typeof useCablePacksScreen>;
