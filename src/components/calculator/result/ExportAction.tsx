import { useCalculatorController } from '@/hooks/calculator/useCalculatorController';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';

import { ActionTile, type ResultActionProps } from './ActionTile';

export function ExportAction({ calculatorId, result, recordId, isDisabled }: ResultActionProps) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { resultStore } = useCalculatorController();

  function openPreview() {
    navigation.navigate('ReportPreview', {
      source: {
        type: 'inputs',
        calculatorId,
        formValues: result.formValues,
        recordId: recordId ?? resultStore.getState().savedRecordId,
      },
    });
  }

  return (
    <ActionTile
      icon="document-text-outline"
      label={t('report.exportPdf')}
      isDisabled={isDisabled}
      onPress={openPreview}
    />
  );
}
