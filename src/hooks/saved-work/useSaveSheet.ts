import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';

import type { CalculationResult } from '@/calculators/core/result';
import { getCalculator } from '@/calculators/registry';
import { readLastProjectId, saveCalculation } from '@/storage/calculationRepository';
import { findCalculationSummary, findLastCalculation } from '@/storage/calculationSummaries';
import { findProject } from '@/storage/projectRepository';
import { appendTitleSuffix, proposeTitle, type RecordFields } from '@/storage/savedWorkFields';

import { useCalculatorController } from '../calculator/useCalculatorController';
import { useTypedReportTitle } from '../report/useReportTitle';
import { useAppEnvironment, useShowToast } from '../useAppEnvironment';
import { useAppNavigation } from '../useAppNavigation';
import { useDatabaseWrite } from '../useDatabase';
import { useFormatter } from '../useFormatter';
import { useDeleteRecordDraft } from './useRecordDraft';
import { useRecordForm } from './useRecordForm';

export interface SaveSheetOptions {
  calculatorId: string;
  result: CalculationResult;
  /** The reopened record, which Update replaces. */
  recordId?: string;
  onClose: () => void;
}

export function useSaveSheet({ calculatorId, result, recordId, onClose }: SaveSheetOptions) {
  const { database, services } = useAppEnvironment();
  const { t } = useFormatter();
  const { resultStore } = useCalculatorController();
  const navigation = useAppNavigation();
  const { reportTitle, clearReportTitle } = useTypedReportTitle();
  const showToast = useShowToast();
  const writeDatabase = useDatabaseWrite('savedWork');
  const deleteDraft = useDeleteRecordDraft();
  const [errorText, setErrorText] = useState<string>();

  function getInitialFields() {
    const record = recordId === undefined ? undefined : findCalculationSummary(database, recordId);
    if (record?.isReadable) {
      const { title, project, isFavorite } = record;
      return { title: reportTitle ?? title, projectId: project?.id ?? null, isFavorite };
    }
    const previous = findLastCalculation(database, calculatorId);
    const isFromToday = previous && isSameDay(previous.updatedAt, services.getCurrentTime());
    const calculatorName = t(getCalculator(calculatorId).nameKey);
    return {
      title: reportTitle ?? proposeTitle(calculatorName, isFromToday ? previous.title : undefined),
      projectId: findProject(database, readLastProjectId(database) ?? '')?.id ?? null,
      isFavorite: false,
    };
  }

  const [initialFields] = useState(getInitialFields);
  const { form, newRecordId, getProjectChoice, hasTypedText } = useRecordForm(initialFields);

  function describeSave(id: string): string {
    if (id === recordId) return t('savedWork.save.updated');
    const record = findCalculationSummary(database, id);
    return record?.isReadable && record.project
      ? t('savedWork.save.savedToProject', { project: record.project.name })
      : t('savedWork.save.saved');
  }

  function saveRecord(id: string, fields: RecordFields) {
    const isCopy = recordId !== undefined && id !== recordId;
    const title =
      isCopy && fields.title === findCalculationSummary(database, recordId)?.title
        ? appendTitleSuffix(fields.title, t('savedWork.actions.copySuffix'))
        : fields.title;
    const project = getProjectChoice(fields);
    const request = { id, calculatorId, result, title, project, isFavorite: fields.isFavorite };
    const outcome = writeDatabase(() =>
      saveCalculation(database, request, services.getCurrentTime()),
    );
    if (!outcome.ok) {
      services.haptics.signalError();
      setErrorText(outcome.errorText);
      return;
    }
    resultStore.getState().setSavedRecordId(id);
    services.haptics.signalSuccess();
    showToast({ text: describeSave(id) });
    onClose();
    // From now on, reports take the title of the record.
    clearReportTitle();
    if (isCopy) {
      deleteDraft(recordId);
      navigation.setParams({ recordId: id });
    }
  }

  const submit = (id: string) => void form.handleSubmit((fields) => saveRecord(id, fields))();

  return {
    form,
    errorText,
    hasTypedText,
    saveAsNew: () => submit(newRecordId),
    updateRecord: recordId === undefined ? undefined : () => submit(recordId),
  };
}
