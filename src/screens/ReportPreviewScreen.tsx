import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ReportFooter } from '@/components/report/ReportFooter';
import { ReportPage } from '@/components/report/ReportPage';
import { ReportProblemView } from '@/components/report/ReportProblemView';
import { ReportProgressView } from '@/components/report/ReportProgressView';
import { TitleAction } from '@/components/report/TitleAction';
import { useReport } from '@/hooks/report/useReport';
import { useSettings } from '@/hooks/useAppEnvironment';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/routes';

export function ReportPreviewScreen({ route }: ScreenProps<'ReportPreview'>) {
  const { t } = useFormatter();
  const { paperSize } = useSettings();
  const { report, createdAt, changeTitle, retry } = useReport(route.params.source);
  const isReady = report.status === 'ready';

  return (
    <Screen>
      <ScreenHeader
        overline={`PDF · ${t(`settings.paperSizes.${paperSize}`)}`}
        title={t('report.preview.title')}
        actions={
          isReady &&
          report.isTitleEditable && <TitleAction title={report.title} onChange={changeTitle} />
        }
      />
      {isReady ? (
        <>
          <ReportPage report={report} />
          <ReportFooter report={report} createdAt={createdAt} />
        </>
      ) : report.status === 'preparing' ? (
        <ReportProgressView progress={report.progress} />
      ) : (
        <ReportProblemView problem={report.status} onRetry={retry} />
      )}
    </Screen>
  );
}
