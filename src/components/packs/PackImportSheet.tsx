import { isResistancePlausible } from '@/cable-packs/resistancePlausibility';
import type { ImportStep, PackImportController } from '@/hooks/packs/usePackImport';
import { useFormatter } from '@/hooks/useFormatter';

import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { Sheet } from '../common/Sheet';
import { ImportErrorList, ImportSummary } from './ImportFindings';
import { PackFormatGuide } from './PackFormatGuide';

interface PackImportSheetProps {
  step: ImportStep;
  controller: PackImportController;
  onOpenPack: (packId: string) => void;
}

/** One sheet whose content changes with `step`. */
export function PackImportSheet({ step, controller, onOpenPack }: PackImportSheetProps) {
  const { t } = useFormatter();
  const { isBusy, pickFile, showFormat, closeSheet } = controller;
  const pickButton = (
    <Button
      label={t(step.type === 'format' ? 'packs.import.chooseFile' : 'packs.import.chooseAnother')}
      isBusy={isBusy}
      onPress={pickFile}
    />
  );

  switch (step.type) {
    case 'format':
      return (
        <Sheet title={t('packs.format.title')} onClose={closeSheet} footer={pickButton}>
          <PackFormatGuide />
        </Sheet>
      );
    case 'failed':
      return (
        <Sheet title={t('packs.import.failedTitle')} onClose={closeSheet} footer={pickButton}>
          <ErrorText text={step.errorText} />
        </Sheet>
      );
    case 'rejected':
      return (
        <Sheet
          hasOwnList
          isFullHeight={false}
          title={t('packs.import.rejectedTitle')}
          onClose={closeSheet}
          footer={
            <>
              {pickButton}
              <Button variant="neutral" label={t('packs.format.title')} onPress={showFormat} />
            </>
          }
        >
          <ImportErrorList errors={step.errors} />
        </Sheet>
      );
    case 'imported': {
      const openPack = () => {
        closeSheet();
        onOpenPack(step.pack.id);
      };
      const hasFindings = !step.pack.conductors.every(isResistancePlausible);
      return (
        <Sheet
          hasOwnList={hasFindings}
          isFullHeight={false}
          title={t('packs.import.importedTitle')}
          onClose={closeSheet}
          footer={
            <>
              <Button label={t('common.done')} onPress={closeSheet} />
              <Button variant="neutral" label={t('packs.import.openPack')} onPress={openPack} />
            </>
          }
        >
          <ImportSummary pack={step.pack} />
        </Sheet>
      );
    }
  }
}
