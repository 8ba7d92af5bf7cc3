import { Text } from 'react-native';

import { openMemoryDatabase } from '../dev/database/openMemoryDatabase';
import { createFakeIncomingLinks } from '../dev/services/createFakeIncomingLinks';

export const TEST_TIME = new Date(2027, 0, 11, 9, 12);

const US_LOCALE = {
  languageTags: ['en-US'],
  regionCode: 'US',
  uses12HourClock: false,
  decimalSeparator: '.',
  groupSeparator: ',',
};

function FakeReportPreview({ html }) {
  return <Text testID="report-preview">{html}</Text>;
}

/** Stand-ins for the device. The database survives a relaunch with the same services. */
export async function createTestServices({ locale = {}, ...overrides } = {}) {
  const database = await openMemoryDatabase();
  let idCount = 0;
  return {
    database,
    openDatabase: () => ({ ...database, close: () => undefined }),
    createId: () => `id-${++idCount}`,
    getCurrentTime: () => TEST_TIME,
    getLocale: () => ({ ...US_LOCALE, ...locale }),
    setNativeTheme: jest.fn(),
    getResponseTimeoutMs: async (defaultMs) => defaultMs,
    haptics: { signalSuccess: jest.fn(), signalError: jest.fn() },
    filePicker: { pickTextFile: jest.fn().mockResolvedValue({ status: 'canceled' }) },
    fileSharer: { shareJsonFile: jest.fn().mockResolvedValue(undefined) },
    reportPrinter: {
      shareReport: jest.fn().mockResolvedValue(undefined),
      printReport: jest.fn().mockResolvedValue(undefined),
    },
    ReportPreview: FakeReportPreview,
    incomingLinks: createFakeIncomingLinks(null),
    shortcutPublisher: {
      publishQuickActions: jest.fn().mockResolvedValue(undefined),
      publishSearchItems: jest.fn().mockResolvedValue(undefined),
    },
    watchLink: { send: jest.fn().mockResolvedValue('sent') },
    ...overrides,
  };
}
