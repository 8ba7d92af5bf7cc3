import { useEffect, useState } from 'react';

import type { ReportSource } from '@/reports/report';
import { buildReport, type ReportOutcome, type ReportProgress } from '@/storage/buildReport';

import { useAppEnvironment, useSettings } from '../useAppEnvironment';
import { useFormatter } from '../useFormatter';
import { useReportTitle } from './useReportTitle';

type ReportState = ReportOutcome | { status: 'preparing'; progress?: ReportProgress };

/** Builds the report of `source`. Leaving the screen stops a build that is under way. */
export function useReport(source: ReportSource) {
  const { database, services } = useAppEnvironment();
  const { preparedBy } = useSettings();
  const formatter = useFormatter();
  const [createdAt] = useState(services.getCurrentTime);
  const { customTitle, changeTitle } = useReportTitle();
  const [report, setReport] = useState<ReportState>({ status: 'preparing' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function updateReport(state: ReportState) {
      if (!signal.aborted) setReport(state);
    }

    buildReport(source, {
      database,
      formatter,
      createdAt,
      preparedBy,
      customTitle,
      signal,
      onProgress: (progress) => updateReport({ status: 'preparing', progress }),
    }).then(updateReport, () => updateReport({ status: 'failed' }));
    return () => controller.abort();
  }, [source, database, formatter, createdAt, preparedBy, customTitle, attemptCount]);

  function retry() {
    setReport({ status: 'preparing' });
    setAttemptCount(attemptCount + 1);
  }

  return { report, createdAt, changeTitle, retry };
}
