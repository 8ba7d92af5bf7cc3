import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';

import { ActionTile, type ResultActionProps } from './ActionTile';

export function ExportAction({ calculatorId, result, recordId, isDisabled }: ResultActionProps) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();

  function openPreview() {
    navigation.navigate('ReportPreview', {
      source: { type: 'inputs', calculatorId, formValues: result.formValues, recordId },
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
