import type { Gauge } from '@/calculators/core/figures';
import type { CheckStatus, DataSource, LabeledValue } from '@/calculators/core/result';
import type { Formatter } from '@/i18n/formatter';
import { STATUS_APPEARANCES, type Tone } from '@/theme/tones';

import { markup, type Content, type Markup } from './markup';

/** Each status has its own shape, so that it reads in greyscale. The view box is 12 × 12. */
const STATUS_ICON_PATHS: Record<CheckStatus, string> = {
  pass: 'M2 6.5l2.8 2.8L10 3.2',
  warning: 'M6 1.2l5 9.4H1zM6 5v1.8M6 8.7v.1',
  fail: 'M2.5 2.5l7 7M9.5 2.5l-7 7',
  notChecked: 'M2.5 6h7',
};

const DATA_SOURCE_TONES: Record<DataSource, Tone> = {
  example: 'info',
  unverified: 'warning',
  none: 'neutral',
};

export function renderStatusIcon(status: CheckStatus): Markup {
  return markup`<svg class="icon" viewBox="0 0 12 12" aria-hidden="true"><path d="${STATUS_ICON_PATHS[status]}"/></svg>`;
}

export function renderBadge(tone: Tone, content: Content): Markup {
  return markup`<span class="badge ${tone}">${content}</span>`;
}

export function renderStatusBadge(status: CheckStatus, { t }: Formatter, label?: string): Markup {
  const text = label ?? t(`common.status.${status}`);
  return renderBadge(STATUS_APPEARANCES[status].tone, [renderStatusIcon(status), text]);
}

export function renderDataSourceBadge(dataSource: DataSource, { t }: Formatter): Markup {
  return renderBadge(DATA_SOURCE_TONES[dataSource], t(`common.dataSource.${dataSource}`));
}

export function renderCallout(tone: Tone, title: Content, body: Content): Markup {
  return markup`<div class="callout ${tone}"><strong>${title}</strong><p>${body}</p></div>`;
}

/** Renders nothing without `blocks`. A page can break between blocks, but not inside one. */
export function renderSection(title: string, blocks: Markup[]): Content {
  const [firstBlock, ...otherBlocks] = blocks;
  if (!firstBlock) return undefined;
  // WebKit ignores `break-after: avoid`, so the heading shares a box with the first block.
  return markup`
    <section>
      <div class="unbreakable"><h2>${title}</h2>${firstBlock}</div>
      ${otherBlocks}
    </section>`;
}

export function renderEntries(entries: LabeledValue[], { formatValue }: Formatter): Markup {
  const rows = entries.map(
    ({ label, value }) =>
      markup`<div><dt>${formatValue(label)}</dt><dd>${formatValue(value)}</dd></div>`,
  );
  return markup`<dl class="entries">${rows}</dl>`;
}

/**
 * The first cell of a row names it. With the class `stacking`, a phone shows each cell on a line of
 * its own, beside its header.
 */
export function renderTable(headers: string[], rows: Content[][], className = ''): Markup {
  const renderCell = (cell: Content, index: number) =>
    index === 0
      ? markup`<th scope="row">${cell}</th>`
      : markup`<td data-header="${headers[index]}"><div>${cell}</div></td>`;
  return markup`
    <table class="${className}">
      <thead><tr>${headers.map((header) => markup`<th scope="col">${header}</th>`)}</tr></thead>
      <tbody>${rows.map((cells) => markup`<tr>${cells.map(renderCell)}</tr>`)}</tbody>
    </table>`;
}

export function renderNote(content: Content): Markup {
  return markup`<p class="note">${content}</p>`;
}

/** Keeps the user's line breaks, but not runs of empty lines, which could fill a page. */
export function renderMultilineText(text: string): Markup {
  return markup`<p class="multiline">${text.trim().replace(/\n\s*\n/g, '\n\n')}</p>`;
}

const formatPercent = (fraction: number) => `${(fraction * 100).toFixed(2)}%`;

/** Decorative: the value and the limit beside it are its text equivalent. */
export function renderGauge({ start, end, marks }: Gauge, status?: CheckStatus): Markup {
  const tone = status ? STATUS_APPEARANCES[status].tone : 'info';
  const markLines = marks
    .map(formatPercent)
    .map((x) => markup`<line x1="${x}" x2="${x}" y1="0" y2="12"/>`);
  return markup`
    <svg class="gauge ${tone}" aria-hidden="true">
      <rect class="track" y="3" width="100%" height="6" rx="3"/>
      <rect x="${formatPercent(start)}" y="3" width="${formatPercent(end - start)}" height="6" rx="3"/>
      ${markLines}
    </svg>`;
}
