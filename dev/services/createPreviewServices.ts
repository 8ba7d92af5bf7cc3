import type { Services } from '@/services';
import type { DeviceLocale } from '@/services/locale';

import { createPreviewDatabaseOpener } from '../database/createPreviewDatabaseOpener';
import { browserFilePicker, browserFileSharer } from './browserFiles';
import { browserReportPrinter } from './browserReportPrinter';
import { IframeReportPreview } from './IframeReportPreview';

function getBrowserLocale(): DeviceLocale {
  const parts = new Intl.NumberFormat(navigator.language).formatToParts(1_000_000.5);
  const findPart = (type: string) => parts.find((part) => part.type === type)?.value;
  return {
    languageTags: [...navigator.languages],
    regionCode: new Intl.Locale(navigator.language).region ?? null,
    decimalSeparator: findPart('decimal') === ',' ? ',' : '.',
    groupSeparator: findPart('group') ?? '',
  };
}

export async function createPreviewServices(urlParameters: URLSearchParams): Promise<Services> {
  return {
    openDatabase: await createPreviewDatabaseOpener(urlParameters),
    createId: () => crypto.randomUUID(),
    getCurrentTime: () => new Date(),
    getLocale: getBrowserLocale,
    haptics: { signalSuccess: () => undefined, signalError: () => undefined },
    filePicker: browserFilePicker,
    fileSharer: browserFileSharer,
    reportPrinter: browserReportPrinter,
    ReportPreview: IframeReportPreview,
  };
}
