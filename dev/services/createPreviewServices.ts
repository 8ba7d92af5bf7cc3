import type { Services } from '@/services';
import type { DeviceLocale } from '@/services/locale';

import { createPreviewDatabaseOpener } from '../database/createPreviewDatabaseOpener';
import { browserFilePicker, browserFileSharer } from './browserFiles';
import { browserReportPrinter } from './browserReportPrinter';
import { createFakeIncomingLinks } from './createFakeIncomingLinks';
import { createFakeWatchLink } from './createFakeWatchLink';
import { IframeReportPreview } from './IframeReportPreview';

function getBrowserLocale(): DeviceLocale {
  const parts = new Intl.NumberFormat(navigator.language).formatToParts(1_000_000.5);
  const findPart = (type: string) => parts.find((part) => part.type === type)?.value;
  return {
    languageTags: [...navigator.languages],
    regionCode: new Intl.Locale(navigator.language).region ?? null,
    uses12HourClock:
      new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12 ===
      true,
    decimalSeparator: findPart('decimal') === ',' ? ',' : '.',
    groupSeparator: findPart('group') ?? '',
  };
}

/** Removes `link` from the address, so that a reload acts as a plain relaunch. */
function takeLinkParameter(): string | null {
  const address = new URL(location.href);
  const link = address.searchParams.get('link');
  address.searchParams.delete('link');
  history.replaceState(null, '', address);
  return link;
}

export async function createPreviewServices(urlParameters: URLSearchParams): Promise<Services> {
  return {
    openDatabase: await createPreviewDatabaseOpener(urlParameters),
    createId: () => crypto.randomUUID(),
    getCurrentTime: () => new Date(),
    getLocale: getBrowserLocale,
    setNativeTheme: (theme) => {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
    getResponseTimeoutMs: (defaultMs) => Promise.resolve(defaultMs),
    haptics: { signalSuccess: () => undefined, signalError: () => undefined },
    filePicker: browserFilePicker,
    fileSharer: browserFileSharer,
    reportPrinter: browserReportPrinter,
    ReportPreview: IframeReportPreview,
    incomingLinks: createFakeIncomingLinks(takeLinkParameter()),
    shortcutPublisher: {
      publishQuickActions: () => Promise.resolve(),
      publishSearchItems: () => Promise.resolve(),
    },
    watchLink: createFakeWatchLink(urlParameters.get('watch') ?? 'sent'),
  };
}
