import { StyleSheet, View } from 'react-native';

import type { ReadyReport } from '@/storage/buildReport';
import { useReportExport } from '@/hooks/report/useReportExport';
import { useFormatter } from '@/hooks/useFormatter';

import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { ScreenFooter } from '../common/Screen';

export function ReportFooter({ report, createdAt }: { report: ReadyReport; createdAt: Date }) {
  const { t } = useFormatter();
  const { pendingMethod, failedMethod, exportReport } = useReportExport(report, createdAt);
  return (
    <ScreenFooter>
      {failedMethod && (
        <View style={styles.error}>
          <ErrorText text={t(`report.preview.exportErrors.${failedMethod}`)} />
        </View>
      )}
      <Button
        variant="secondary"
        icon="print-outline"
        label={t('report.preview.print')}
        isBusy={pendingMethod === 'print'}
        isDisabled={pendingMethod !== undefined}
        onPress={() => void exportReport('print')}
        style={styles.button}
      />
      <Button
        icon="share-outline"
        label={t('report.preview.share')}
        isBusy={pendingMethod === 'share'}
        isDisabled={pendingMethod !== undefined}
        onPress={() => void exportReport('share')}
        style={styles.button}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ error: { width: '100%' }, button: { flexGrow: 1 } });
