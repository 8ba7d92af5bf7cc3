import type {
  Assumption,
  DetailGroup,
  InputGroup,
  Step,
  Table,
  TableCell,
} from '@/calculators/core/result';
import { formatStep, splitSubscripts } from '@/i18n/formatStep';
import type { Formatter } from '@/i18n/formatter';

import {
  renderEntries,
  renderNote,
  renderSection,
  renderStatusBadge,
  renderTable,
} from '../elements';
import { markup, type Content } from '../markup';

export function renderInputs(inputGroups: InputGroup[], formatter: Formatter): Content {
  const groups = inputGroups.map(
    ({ title, entries }) => markup`
      <div class="unbreakable">
        ${title && markup`<h3>${formatter.formatValue(title)}</h3>`}
        ${renderEntries(entries, formatter)}
      </div>`,
  );
  return renderSection(formatter.t('report.inputs'), groups);
}

export function renderResultTable(
  { title, columns, rows, note }: Table,
  formatter: Formatter,
): Content {
  const { formatValue } = formatter;
  const renderCell = ({ value, status }: TableCell) =>
    status ? renderStatusBadge(status, formatter, formatValue(value)) : formatValue(value);
  const table = renderTable(
    columns.map(formatValue),
    rows.map((cells) => cells.map(renderCell)),
  );
  return renderSection(formatValue(title), [
    markup`${table}${note && renderNote(formatValue(note))}`,
  ]);
}

export function renderDetails({ title, entries }: DetailGroup, formatter: Formatter): Content {
  return renderSection(formatter.formatValue(title), [renderEntries(entries, formatter)]);
}

function renderEquation(equation: string): Content {
  return splitSubscripts(equation).map(({ text, isSubscript }) =>
    isSubscript ? markup`<sub>${text}</sub>` : text,
  );
}

export function renderSteps(steps: Step[], { t, formatValue, separators }: Formatter): Content {
  const rows = steps.map((step, index) => {
    const { equation, substitution, value } = formatStep(step, separators);
    return markup`
      <div class="step"><div>
        <p class="label">${index + 1}. ${formatValue(step.label)}</p>
        <p class="formula"><span>${renderEquation(equation)}</span> <span>= ${substitution}</span></p>
        <strong>${value}</strong>
      </div></div>`;
  });
  return renderSection(t('common.result.steps'), rows);
}

export function renderAssumptions(
  assumptions: Assumption[],
  { t, formatValue }: Formatter,
): Content {
  if (assumptions.length === 0) return undefined;
  const items = assumptions.map((assumption) => markup`<li>${formatValue(assumption)}</li>`);
  return renderSection(t('common.result.assumptions'), [
    markup`<ul class="assumptions">${items}</ul>`,
  ]);
}
