import { describeHeadline } from '@/calculators/core/describeResult';
import type { Formatter } from '@/i18n/formatter';

import {
  renderBadge,
  renderCallout,
  renderDataSourceBadge,
  renderMultilineText,
  renderNote,
  renderStatusBadge,
  renderTable,
} from './elements';
import { markup, type Content, type Markup } from './markup';
import { renderCalculation } from './renderCalculation';
import { renderDocument, renderTitleBlock } from './renderDocument';
import type { OmittedCalculation, ReportContext, ReportedCalculation } from './report';

const SUMMARY_COLUMNS = ['calculation', 'result', 'status', 'dataSource'] as const;
const EMPTY_CELL = '–';

/** One record of a project, rendered on its own so that a long report can be built in steps. */
export interface ProjectEntry {
  summaryCells: Content[];
  /** Absent for a record that yields no result. */
  article?: Markup;
}

function listSummaryCells(
  heading: string,
  { calculatorName, result, supersededHeadline, deletedPackIds }: ReportedCalculation,
  formatter: Formatter,
): Content[] {
  const { t, formatValue } = formatter;
  const { headline, status, dataSource } = result;
  return [
    [heading, renderNote(formatValue(calculatorName))],
    [
      markup`<strong>${formatValue(describeHeadline(headline))}</strong>`,
      renderNote(formatValue(headline.label)),
      supersededHeadline !== undefined && renderBadge('info', t('report.changed.badge')),
    ],
    status ? renderStatusBadge(status, formatter) : EMPTY_CELL,
    [
      renderDataSourceBadge(dataSource, formatter),
      deletedPackIds.length > 0 && renderNote(t('common.packDeleted')),
    ],
  ];
}

export function renderProjectEntry(
  calculation: ReportedCalculation | OmittedCalculation,
  index: number,
  formatter: Formatter,
): ProjectEntry {
  const { t } = formatter;
  const heading = `${index + 1}. ${calculation.title}`;
  if ('omissionReason' in calculation) {
    const reason = t(`report.omissionReasons.${calculation.omissionReason}`);
    const badge = renderStatusBadge('fail', formatter, t('report.omitted.badge'));
    return { summaryCells: [heading, renderNote(reason), badge, EMPTY_CELL] };
  }
  return {
    summaryCells: listSummaryCells(heading, calculation, formatter),
    article: renderCalculation(heading, calculation, formatter),
  };
}

export function renderProjectReport(
  { name, notes }: { name: string; notes: string },
  entries: ProjectEntry[],
  context: ReportContext,
): string {
  const { t } = context.formatter;
  const omittedCount = entries.filter(({ article }) => !article).length;
  const omissionNotice = renderCallout(
    'danger',
    t('report.omitted.title', { count: omittedCount }),
    t('report.omitted.body'),
  );
  const notesSection = markup`
    <section><h2>${t('savedWork.form.notes')}</h2>${renderMultilineText(notes)}</section>`;
  const summaryTable = renderTable(
    SUMMARY_COLUMNS.map((column) => t(`report.columns.${column}`)),
    entries.map(({ summaryCells }) => summaryCells),
    'summary stacking',
  );
  // The notes and the summary can be longer than a page, so they do not use `renderSection`.
  const body = markup`
    <article>
      ${renderTitleBlock(name, [t('savedWork.calculationCount', { count: entries.length })])}
      ${omittedCount > 0 && omissionNotice}
      ${notes.trim() !== '' && notesSection}
      <section><h2>${t('report.summary')}</h2>${summaryTable}</section>
    </article>
    ${entries.map(({ article }) => article)}`;
  return renderDocument({ type: 'project', title: name, body }, context);
}
