import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import type { Services } from '..';
import { getResponseTimeoutMs } from './accessibility';
import { openDeviceDatabase } from './database';
import { deviceFilePicker, deviceFileSharer } from './files';
import { deviceHaptics } from './haptics';
import { deviceIncomingLinks } from './links';
import { getDeviceLocale } from './locale';
import { deviceReportPrinter } from './reportPrinter';
import { deviceShortcutPublisher } from './shortcuts';
import { deviceWatchLink } from './watchLink';
import { WebViewReportPreview } from './WebViewReportPreview';

export function createDeviceServices(): Services {
  return {
    openDatabase: openDeviceDatabase,
    createId: randomUUID,
    getCurrentTime: () => new Date(),
    getLocale: getDeviceLocale,
    setNativeTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    getResponseTimeoutMs,
    haptics: deviceHaptics,
    filePicker: deviceFilePicker,
    fileSharer: deviceFileSharer,
    reportPrinter: deviceReportPrinter,
    ReportPreview: WebViewReportPreview,
    incomingLinks: deviceIncomingLinks,
    shortcutPublisher: deviceShortcutPublisher,
    watchLink: deviceWatchLink,
  };
}
