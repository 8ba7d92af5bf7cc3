import { randomUUID } from 'expo-crypto';

import type { Services } from '..';
import { openDeviceDatabase } from './database';
import { deviceFilePicker, deviceFileSharer } from './files';
import { deviceHaptics } from './haptics';
import { getDeviceLocale } from './locale';
import { deviceReportPrinter } from './reportPrinter';
import { WebViewReportPreview } from './WebViewReportPreview';

export function createDeviceServices(): Services {
  return {
    openDatabase: openDeviceDatabase,
    createId: randomUUID,
    getCurrentTime: () => new Date(),
    getLocale: getDeviceLocale,
    haptics: deviceHaptics,
    filePicker: deviceFilePicker,
    fileSharer: deviceFileSharer,
    reportPrinter: deviceReportPrinter,
    ReportPreview: WebViewReportPreview,
  };
}
