import { useState } from 'react';

import { createCablePack, type CablePack } from '@/cable-packs/cablePack';
import { createUniqueName } from '@/cable-packs/packDetails';
import {
  FILE_TOO_LARGE_ERROR,
  MAXIMUM_FILE_BYTES,
  parseCablePack,
  type ImportError,
} from '@/cable-packs/parseCablePack';
import { listCablePacks, saveCablePack } from '@/storage/cablePackRepository';

import { useAppEnvironment } from '../useAppEnvironment';
import { useDatabaseWrite } from '../useDatabase';
import { useFormatter } from '../useFormatter';

export type ImportStep =
  | { type: 'format' }
  | { type: 'imported'; pack: CablePack }
  | { type: 'rejected'; errors: ImportError[] }
  | { type: 'failed'; errorText: string };

/** Picks, validates and stores a pack file. `step` is what the import sheet shows. */
export function usePackImport() {
  const { database, services } = useAppEnvironment();
  const { t } = useFormatter();
  const writeDatabase = useDatabaseWrite('packs');
  const [step, setStep] = useState<ImportStep>();
  const [isBusy, setIsBusy] = useState(false);

  function importText(text: string): ImportStep {
    const parsed = parseCablePack(text);
    if (!parsed.ok) return { type: 'rejected', errors: parsed.errors };

    const existingNames = listCablePacks(database).map(({ name }) => name);
    const name = createUniqueName(parsed.pack.name, existingNames);
    const pack = createCablePack({ ...parsed.pack, name }, services.createId);
    const outcome = writeDatabase(() => saveCablePack(database, pack, services.getCurrentTime()));
    return outcome.ok
      ? { type: 'imported', pack }
      : { type: 'failed', errorText: outcome.errorText };
  }

  async function importFile() {
    setIsBusy(true);
    try {
      const file = await services.filePicker.pickTextFile(MAXIMUM_FILE_BYTES);
      if (file.status === 'tooLarge') setStep({ type: 'rejected', errors: [FILE_TOO_LARGE_ERROR] });
      if (file.status === 'picked') setStep(importText(file.text));
    } catch {
      setStep({ type: 'failed', errorText: t('packs.import.unreadable') });
    }
    setIsBusy(false);
  }

  return {
    step,
    isBusy,
    pickFile: () => void importFile(),
    showFormat: () => setStep({ type: 'format' }),
    closeSheet: () => setStep(undefined),
  };
}

export type PackImportController = ReturnType<typeof usePackImport>;
