import { useState } from 'react';

import type { TranslationKey } from '@/i18n/translationKeys';
import {
  duplicateCalculation,
  moveCalculation,
  renameCalculation,
  setCalculationFavorite,
} from '@/storage/calculationRepository';
import type { ListedCalculation } from '@/storage/calculationSummaries';
import { appendTitleSuffix } from '@/storage/savedWorkFields';

import { useAppEnvironment, useShowToast } from '../useAppEnvironment';
import { useAppNavigation } from '../useAppNavigation';
import { useDatabaseWrite } from '../useDatabase';
import { useFormatter } from '../useFormatter';
import { useDeleteRecord } from './useDeleteRecord';
import { useRecordForm } from './useRecordForm';

/** The state of the sheet that renames, moves, marks, copies, exports or deletes `record`. */
export function useRecordActions(record: ListedCalculation, onClose: () => void) {
  const { database, services } = useAppEnvironment();
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const writeDatabase = useDatabaseWrite('savedWork');
  const deleteRecord = useDeleteRecord();
  const [step, setStep] = useState<'menu' | 'rename' | 'move'>('menu');
  const [errorText, setErrorText] = useState<string>();

  const { id, title } = record;
  const isFavorite = record.isReadable && record.isFavorite;
  const projectId = record.isReadable ? (record.project?.id ?? null) : null;
  const { form, newRecordId, getProjectChoice, hasTypedText } = useRecordForm({
    title,
    projectId,
    isFavorite,
  });

  function runAction(confirmationKey: TranslationKey, write: (time: Date) => void) {
    const outcome = writeDatabase(() => write(services.getCurrentTime()));
    if (!outcome.ok) {
      setErrorText(outcome.errorText);
      return;
    }
    onClose();
    showToast({ text: t(confirmationKey) });
  }

  return {
    step,
    setStep,
    form,
    errorText,
    hasTypedText,
    submitRename: () =>
      void form.handleSubmit((fields) =>
        runAction('savedWork.actions.renamed', () => renameCalculation(database, id, fields.title)),
      )(),
    submitMove: () =>
      void form.handleSubmit((fields) =>
        runAction('savedWork.actions.moved', (time) =>
          moveCalculation(database, id, getProjectChoice(fields), time),
        ),
      )(),
    toggleFavorite: () =>
      runAction(`savedWork.actions.${isFavorite ? 'favoriteRemoved' : 'favoriteAdded'}`, () =>
        setCalculationFavorite(database, id, !isFavorite),
      ),
    duplicateRecord: () => {
      const copyTitle = appendTitleSuffix(title, t('savedWork.actions.copySuffix'));
      runAction('savedWork.actions.duplicated', (time) =>
        duplicateCalculation(database, id, { id: newRecordId, title: copyTitle }, time),
      );
    },
    exportRecord: () => {
      onClose();
      navigation.navigate('ReportPreview', { source: { type: 'record', recordId: id } });
    },
    deleteRecord: () => {
      onClose();
      deleteRecord(id);
    },
  };
}

export type RecordActions = ReturnType<typeof useRecordActions>;
