import type { ComponentType } from 'react';

import type { Database } from './database';
import type { FilePicker, FileSharer } from './files';
import type { Haptics } from './haptics';
import type { IncomingLinks } from './links';
import type { DeviceLocale } from './locale';
import type { ReportPreviewProps, ReportPrinter } from './reports';
import type { ShortcutPublisher } from './shortcuts';
import type { WatchLink } from './watch';

/** Everything that the app needs from the device. Each entry point hands in its own set. */
export interface Services {
  openDatabase: () => Database;
  createId: () => string;
  getCurrentTime: () => Date;
  getLocale: () => DeviceLocale;
  /** Sets the appearance of system sheets, menus and bars. */
  setNativeTheme: (theme: 'system' | 'light' | 'dark') => void;
  /** How long a transient control, such as Undo, must stay for this user's accessibility settings. */
  getResponseTimeoutMs: (defaultMs: number) => Promise<number>;
  haptics: Haptics;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  reportPrinter: ReportPrinter;
  ReportPreview: ComponentType<ReportPreviewProps>;
  incomingLinks: IncomingLinks;
  shortcutPublisher: ShortcutPublisher;
  watchLink: WatchLink;
}
