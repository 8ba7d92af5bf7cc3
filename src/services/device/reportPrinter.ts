import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { addPageRule, PAGE_MARGIN_PT, PAGE_SIZES_PT } from '@/reports/page';

import type { ReportDocument, ReportPrinter } from '../reports';
import { applyTimeout } from './applyTimeout';
import { prepareExportFile } from './exportDirectory';

const BASE_TIMEOUT_MS = 30_000;
/** Adds 20 seconds for each million characters of HTML, which is about 100 calculations. */
const TIMEOUT_MS_PER_CHARACTER = 0.02;
/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELED_CODE = 'ERR_PRINT_INCOMPLETE';

function createPrintOptions({ html, paperSize }: ReportDocument): FilePrintOptions {
  const pageSize = PAGE_SIZES_PT[paperSize];
  const margin = PAGE_MARGIN_PT;
  // iOS takes margins only from the option, and Android only from CSS. Without `textZoom`, Android
  // would apply the phone's font size to the page.
  return Platform.OS === 'ios'
    ? { ...pageSize, html, margins: { top: margin, right: margin, bottom: margin, left: margin } }
    : { ...pageSize, html: addPageRule(html, paperSize), textZoom: 100 };
}

/** A native render cannot be aborted, so a file that arrives after the timeout is deleted. */
function renderWithTimeout(report: ReportDocument): Promise<File> {
  const timeoutMs = Math.round(BASE_TIMEOUT_MS + report.html.length * TIMEOUT_MS_PER_CHARACTER);
  const render = printToFileAsync(createPrintOptions(report)).then(({ uri }) => new File(uri));
  return applyTimeout(render, timeoutMs, 'printToFileAsync').catch((error: unknown) => {
    void Promise.allSettled([render.then((file) => file.delete())]);
    throw error;
  });
}

async function renderNamedPdf(report: ReportDocument): Promise<string> {
  const renderedFile = await renderWithTimeout(report);
  try {
    const namedFile = prepareExportFile(report.fileName);
    await renderedFile.move(namedFile);
    return namedFile.uri;
  } catch (error) {
    if (renderedFile.exists) renderedFile.delete();
    throw error;
  }
}

let renderQueue: Promise<unknown> = Promise.resolve();

/** Renders one PDF at a time, because concurrent renders can hang on Android (expo/expo#30520). */
function enqueueRender(report: ReportDocument): Promise<string> {
  const render = renderQueue.then(() => renderNamedPdf(report));
  renderQueue = Promise.allSettled([render]);
  return render;
}

function isPrintCanceled(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === PRINT_CANCELED_CODE;
}

export const deviceReportPrinter: ReportPrinter = {
  async shareReport(report) {
    await shareAsync(await enqueueRender(report), { mimeType: 'application/pdf' });
  },
  async printReport(report) {
    const uri = await enqueueRender(report);
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isPrintCanceled(error)) throw error;
    }
  },
};
