import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { addPageRule, PAGE_MARGIN_PT, PAGE_SIZES_PT } from '@/reports/page';

import type { ReportDocument, ReportPrinter } from '../reports';
import { prepareExportFile } from './exportDirectory';

async function renderPdf({ html, fileName, paperSize }: ReportDocument): Promise<string> {
  const margin = PAGE_MARGIN_PT;
  // iOS takes margins only from the option, and Android only from CSS.
  const content =
    Platform.OS === 'ios'
      ? { html, margins: { top: margin, right: margin, bottom: margin, left: margin } }
      : { html: addPageRule(html, paperSize) };
  const { uri } = await printToFileAsync({ ...content, ...PAGE_SIZES_PT[paperSize] });
  const namedFile = prepareExportFile(fileName);
  await new File(uri).move(namedFile);
  return namedFile.uri;
}

export const deviceReportPrinter: ReportPrinter = {
  async shareReport(report) {
    await shareAsync(await renderPdf(report), { mimeType: 'application/pdf' });
  },
  async printReport(report) {
    await printAsync({ uri: await renderPdf(report) });
  },
};
