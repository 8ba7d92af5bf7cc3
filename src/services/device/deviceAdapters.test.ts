import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openDatabaseSync } from 'expo-sqlite';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { getWriteErrorCode, runTransaction } from '@/storage/transaction';

import { openDeviceDatabase } from './database';
import { deviceFilePicker, deviceFileSharer } from './files';
import { deviceHaptics } from './haptics';
import { deviceReportPrinter } from './reportPrinter';
import { WebViewReportPreview } from './WebViewReportPreview';

// expo-file-system runs on the in-memory file system that the library ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function createCodedError(code, message) {
  return Object.assign(new Error(message), { code });
}

function createCachedFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

function listCachedFileNames(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory ? listCachedFileNames(entry) : decodeURIComponent(entry.name),
    );
}

afterEach(() => {
  for (const entry of Paths.cache.list()) entry.delete();
  jest.restoreAllMocks();
  jest.clearAllMocks();
  jest.useRealTimers();
});

describe('report printer', () => {
  const report = { html: '<head></head>', fileName: 'Bay 3 2027-01-11.pdf', paperSize: 'A4' };
  const createRenderResult = () => ({ uri: createCachedFile('render.pdf', '%PDF').uri });

  /** Makes the next render wait until the returned function is called. */
  function deferNextRender() {
    let finishRender;
    printToFileAsync.mockReturnValueOnce(new Promise((resolve) => (finishRender = resolve)));
    return () => finishRender(createRenderResult());
  }

  beforeEach(() => {
    jest.useFakeTimers();
    printToFileAsync.mockImplementation(async () => createRenderResult());
  });

  test('sets the margins in the one way that the platform reads', async () => {
    const expectedOptions = {
      ios: { html: '<head></head>', margins: { top: 42, right: 42, bottom: 42, left: 42 } },
      android: { html: expect.stringContaining('@page { size: A4; margin: 42pt;'), textZoom: 100 },
    }[Platform.OS];
    await deviceReportPrinter.shareReport(report);
    expect(printToFileAsync).toHaveBeenCalledWith({ width: 595, height: 842, ...expectedOptions });
  });

  test('shares the PDF under the name of the report', async () => {
    await deviceReportPrinter.shareReport(report);
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^file:\/\/.*\/Bay%203%202027-01-11\.pdf$/),
      { mimeType: 'application/pdf' },
    );
  });

  test('prints the same file that it would share', async () => {
    await deviceReportPrinter.printReport(report);
    expect(new File(printAsync.mock.calls[0][0].uri).textSync()).toBe('%PDF');
  });

  test('keeps only the latest export', async () => {
    await deviceReportPrinter.shareReport(report);
    await deviceReportPrinter.shareReport({ ...report, fileName: 'Second.pdf' });
    expect(listCachedFileNames()).toEqual(['Second.pdf']);
  });

  test('deletes the rendered file if it cannot be renamed', async () => {
    jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('No space left'));
    await expect(deviceReportPrinter.shareReport(report)).rejects.toThrow('No space left');
    expect(listCachedFileNames()).toEqual([]);
  });

  test('resolves when the print dialog is canceled', async () => {
    printAsync.mockRejectedValueOnce(
      createCodedError('ERR_PRINT_INCOMPLETE', 'Printing did not complete'),
    );
    await expect(deviceReportPrinter.printReport(report)).resolves.toBeUndefined();
  });

  test('rejects when the print job fails', async () => {
    const error = createCodedError('ERR_PRINTING_JOB_FAILED', 'Printing job encountered an error');
    printAsync.mockRejectedValueOnce(error);
    await expect(deviceReportPrinter.printReport(report)).rejects.toBe(error);
  });

  test('rejects when the render fails', async () => {
    const error = createCodedError('ERR_PDF_SAVING', 'Error occurred while saving the PDF');
    printToFileAsync.mockRejectedValueOnce(error);
    await expect(deviceReportPrinter.shareReport(report)).rejects.toBe(error);
  });

  test('starts a render only after the previous one has finished', async () => {
    const finishRender = deferNextRender();
    const exports = [report, report].map(deviceReportPrinter.shareReport);
    await jest.advanceTimersByTimeAsync(1000);
    expect(printToFileAsync).toHaveBeenCalledTimes(1);

    finishRender();
    await Promise.all(exports);
    expect(printToFileAsync).toHaveBeenCalledTimes(2);
  });

  test('a render that hangs times out and does not block the next', async () => {
    deferNextRender();
    const outcomes = Promise.allSettled([report, report].map(deviceReportPrinter.shareReport));
    await jest.advanceTimersByTimeAsync(31_000);
    expect(await outcomes).toMatchObject([
      { status: 'rejected', reason: { message: expect.stringContaining('timed out') } },
      { status: 'fulfilled' },
    ]);
  });

  test('deletes a file that arrives after the timeout', async () => {
    const finishRender = deferNextRender();
    const outcomes = Promise.allSettled([deviceReportPrinter.shareReport(report)]);
    await jest.advanceTimersByTimeAsync(31_000);
    await outcomes;

    finishRender();
    await jest.advanceTimersByTimeAsync(0);
    expect(listCachedFileNames()).toEqual([]);
  });
});

describe('files', () => {
  function pickFile(text, maximumBytes) {
    const { uri } = createCachedFile('picked.json', text);
    getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });
    return deviceFilePicker.pickTextFile(maximumBytes);
  }

  test('the picker accepts every type and asks for a readable copy', async () => {
    await pickFile('{}', 10);
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  test.each([
    [4, { status: 'picked', text: 'mm²' }],
    [3, { status: 'tooLarge' }],
  ])('a 4-byte file with a limit of %i gives %j and is deleted', async (limit, expected) => {
    expect(await pickFile('mm²', limit)).toEqual(expected);
    expect(listCachedFileNames()).toEqual([]);
  });

  test('a file that cannot be read rejects and is deleted', async () => {
    jest.spyOn(File.prototype, 'text').mockRejectedValueOnce(new Error('Unknown encoding'));
    await expect(pickFile('{}', 10)).rejects.toThrow('Unknown encoding');
    expect(listCachedFileNames()).toEqual([]);
  });

  test('canceling the picker is not an error', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await deviceFilePicker.pickTextFile(10)).toEqual({ status: 'canceled' });
  });

  test('a shared JSON file holds the text', async () => {
    await deviceFileSharer.shareJsonFile('电缆库.json', '{"name":"电缆库"}');
    const [uri, options] = shareAsync.mock.calls[0];
    expect(new File(uri).textSync()).toBe('{"name":"电缆库"}');
    expect(options).toEqual({ mimeType: 'application/json' });
  });
});

describe('report preview', () => {
  const getWebView = () => screen.getByLabelText('Report');

  beforeEach(() => {
    render(createElement(WebViewReportPreview, { html: '<p>1</p>', title: 'Report' }));
  });

  test('runs no script, detects no links and hands no URL to the browser', () => {
    expect(getWebView().props).toMatchObject({
      source: { html: '<p>1</p>' },
      javaScriptEnabled: false,
      dataDetectorTypes: ['none'],
      originWhitelist: ['*'],
    });
  });

  test.each([
    ['about:blank', true],
    ['https://example.invalid/', false],
    ['tel:1000', false],
    ['file:///report.html', false],
  ])('navigation to %s is allowed: %s', (url, expected) => {
    expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expected);
  });

  test.each(['contentProcessDidTerminate', 'renderProcessGone'])('remounts after %s', (event) => {
    const terminatedView = getWebView();
    act(() => fireEvent(terminatedView, event));
    expect(getWebView() === terminatedView).toBe(false);
  });
});

describe('database', () => {
  /** Wraps SQLite's own text as expo-modules-core does on each platform. */
  function createSqliteError(functionName, text) {
    const message = {
      ios: `FunctionCallException: Calling the '${functionName}' function has failed\n→ Caused by: SQLiteErrorException: ${text} (at ExpoSQLite/SQLiteModule.swift:507)`,
      android: `Call to function '${functionName}' has been rejected.\n→ Caused by: ${text}`,
    }[Platform.OS];
    return createCodedError('ERR_INTERNAL_SQLITE_ERROR', message);
  }

  // Android appends the result code as a character, not as digits.
  const diskFullError = createSqliteError(
    'finalizeSync',
    `Error code ${{ ios: '13', android: '\r' }[Platform.OS]}: database or disk is full`,
  );

  test('opens without finalizing the statements that FTS5 owns', () => {
    openDeviceDatabase();
    expect(openDatabaseSync).toHaveBeenCalledWith('kilovar.db', {
      finalizeUnusedStatementsBeforeClosing: false,
    });
  });

  test('binds parameters as one array', () => {
    const getAllSync = jest.fn();
    openDatabaseSync.mockReturnValueOnce({ getAllSync });
    openDeviceDatabase().query('SELECT ?, ?', ['a', null]);
    expect(getAllSync).toHaveBeenCalledWith('SELECT ?, ?', ['a', null]);
  });

  test('recognizes a full disk', () => {
    expect(getWriteErrorCode(diskFullError)).toBe('diskFull');
  });

  test('reports the cause of a failure after which SQLite rolled back by itself', () => {
    openDatabaseSync.mockReturnValueOnce({
      runSync() {
        throw diskFullError;
      },
      execSync(sql) {
        if (sql !== 'ROLLBACK') return;
        throw createSqliteError('execSync', 'cannot rollback - no transaction is active');
      },
    });
    const database = openDeviceDatabase();
    expect(() => runTransaction(database, () => database.run('INSERT'))).toThrow(diskFullError);
  });
});

describe('haptics', () => {
  test('success is a light impact', () => {
    deviceHaptics.signalSuccess();
    expect(impactAsync).toHaveBeenCalledWith('light');
  });

  test('an error is an error notification', () => {
    deviceHaptics.signalError();
    expect(notificationAsync).toHaveBeenCalledWith('error');
  });
});
