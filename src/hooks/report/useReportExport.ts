import { format } from 'date-fns/format';
import { useRef, useState } from 'react';

import { createFileName } from '@/services/createFileName';

import { useAppEnvironment, useSettings } from '../useAppEnvironment';
import type { ReadyReport } from '@/storage/buildReport';

type ExportMethod = 'share' | 'print';

/** Shares or prints `report`, one export at a time. */
export function useReportExport({ title, html }: ReadyReport, createdAt: Date) {
  const { reportPrinter } = useAppEnvironment().services;
  const { paperSize } = useSettings();
  const [pendingMethod, setPendingMethod] = useState<ExportMethod>();
  const [failedMethod, setFailedMethod] = useState<ExportMethod>();
  // A second tap can arrive before the buttons render as disabled.
  const isExportingRef = useRef(false);

  async function exportReport(method: ExportMethod) {
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    setPendingMethod(method);
    setFailedMethod(undefined);

    const fileName = createFileName(title, ` ${format(createdAt, 'yyyy-MM-dd')}.pdf`);
    try {
      await reportPrinter[`${method}Report`]({ html, fileName, paperSize });
    } catch {
      setFailedMethod(method);
    }
    isExportingRef.current = false;
    setPendingMethod(undefined);
  }

  return { pendingMethod, failedMethod, exportReport };
}
