import { useState } from 'react';

import { createCablePack } from '@/cable-packs/cablePack';
import { formatPackDetails } from '@/cable-packs/describePack';
import { createCopyName } from '@/cable-packs/packDetails';
import { serializeCablePack } from '@/cable-packs/serializeCablePack';
import { createFileName } from '@/services/createFileName';
import { findCablePack, saveCablePack } from '@/storage/cablePackRepository';

import { useAppEnvironment, useShowToast } from '../useAppEnvironment';
import { useAppNavigation } from '../useAppNavigation';
import { useDatabaseWrite } from '../useDatabase';
import { useFormatter } from '../useFormatter';

/** What can be done with any pack, the example included. */
export function usePackActions() {
  const { database, services } = useAppEnvironment();
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const writeDatabase = useDatabaseWrite('packs');
  const [isExporting, setIsExporting] = useState(false);

  function readContent(packId: string) {
    const pack = findCablePack(database, packId);
    if (!pack) throw new Error(`Unknown packId: "${packId}"`);
    return { ...formatPackDetails(pack, formatter), conductors: pack.conductors };
  }

  /** Returns the id of the copy, or undefined if none was saved. */
  function duplicatePack(packId: string): string | undefined {
    // The second press of a double tap arrives while the first copy is opening.
    if (!navigation.isFocused()) return undefined;
    const outcome = writeDatabase(() => {
      const content = readContent(packId);
      const name = createCopyName(content.name, formatter);
      const copy = createCablePack({ ...content, name }, services.createId);
      saveCablePack(database, copy, services.getCurrentTime());
      return copy.id;
    });
    showToast(
      outcome.ok
        ? { text: t('packs.list.duplicated') }
        : { status: 'fail', text: outcome.errorText },
    );
    return outcome.ok ? outcome.value : undefined;
  }

  async function sharePack(packId: string) {
    setIsExporting(true);
    try {
      const content = readContent(packId);
      const fileName = createFileName(content.name, '.json');
      await services.fileSharer.shareJsonFile(fileName, serializeCablePack(content));
    } catch {
      showToast({ status: 'fail', text: t('packs.list.exportFailed') });
    }
    setIsExporting(false);
  }

  return { duplicatePack, isExporting, exportPack: (packId: string) => void sharePack(packId) };
}
