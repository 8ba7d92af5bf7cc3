import { formatFullDate } from '@/i18n/formatDate';
import type { Formatter } from '@/i18n/formatter';

import { renderCallout, renderDataSourceBadge } from './elements';
import { markup, type Content, type Markup } from './markup';
import { renderDocument, renderTitleBlock } from './renderDocument';
import type { ReportContext, ReportedCalculation } from './report';
import { renderConductorData, renderConductorOptions } from './sections/conductors';
import {
  renderAssumptions,
  renderDetails,
  renderInputs,
  renderResultTable,
  renderSteps,
} from './sections/explanation';
import { renderFigure } from './sections/figures';
import { renderChecks, renderHeadline, renderWarnings } from './sections/findings';

function listFacts(
  { title, calculatorName, projectName, savedAt }: ReportedCalculation,
  formatter: Formatter,
): Content[] {
  const { t, formatValue } = formatter;
  const name = formatValue(calculatorName);
  return [
    name !== title && name,
    projectName && t('report.project', { name: projectName }),
    savedAt && t('report.savedOn', { date: formatFullDate(savedAt, formatter) }),
  ];
}

function renderChangeNotice(
  { supersededHeadline }: ReportedCalculation,
  { t, formatValue }: Formatter,
): Content {
  if (supersededHeadline === undefined) return undefined;
  const body = t('report.changed.body', { savedValue: formatValue(supersededHeadline) });
  return renderCallout('info', t('report.changed.title'), body);
}

/** Sets the figures and checks beside the inputs, which otherwise take the full width. */
function renderOverview({ result }: ReportedCalculation, formatter: Formatter): Content {
  const { inputGroups, figures, checks } = result;
  const inputs = renderInputs(inputGroups, formatter);
  if (figures.length === 0 && checks.length === 0) return inputs;
  return markup`
    <div class="columns">
      <div>${inputs}</div>
      <div>${figures.map((figure) => renderFigure(figure, formatter))}${renderChecks(checks, formatter)}</div>
    </div>`;
}

/** Renders every part of a result. `heading` is the title, numbered in a project report. */
export function renderCalculation(
  heading: string,
  calculation: ReportedCalculation,
  formatter: Formatter,
): Markup {
  const { result, deletedPackIds } = calculation;
  // `renderConductorData` lists every conductor, so the details of one would repeat it.
  const details = result.details.filter((group) => !group.conductorSource);
  return markup`
    <article>
      ${renderTitleBlock(heading, listFacts(calculation, formatter))}
      <p class="facts">${formatter.t('report.dataSourceLabel')} ${renderDataSourceBadge(result.dataSource, formatter)}</p>
      ${renderChangeNotice(calculation, formatter)}
      ${renderHeadline(result, formatter)}
      ${renderOverview(calculation, formatter)}
      ${renderWarnings(result.warnings, formatter)}
      ${renderConductorOptions(result, formatter)}
      ${renderConductorData(result, deletedPackIds, formatter)}
      ${result.tables.map((table) => renderResultTable(table, formatter))}
      ${details.map((group) => renderDetails(group, formatter))}
      ${renderSteps(result.steps, formatter)}
      ${renderAssumptions(result.assumptions, formatter)}
    </article>`;
}

export function renderCalculationReport(
  calculation: ReportedCalculation,
  context: ReportContext,
): string {
  const { title } = calculation;
  const body = renderCalculation(title, calculation, context.formatter);
  return renderDocument({ type: 'calculation', title, body }, context);
}
