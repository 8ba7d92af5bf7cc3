import type { BarFigure, Figure, TriangleFigure } from '@/calculators/core/figures';
import { layOutTriangle } from '@/calculators/core/triangleLayout';
import type { Formatter } from '@/i18n/formatter';
import { lightColors } from '@/theme/colors';
import { TRIANGLE_COLORS } from '@/theme/tones';

import { renderGauge, renderNote, renderSection, renderStatusIcon } from '../elements';
import { markup, type Content, type Markup } from '../markup';

const TRIANGLE_WIDTH = 340;
/** Extra room on the right, so that a side label of nine digits stays inside the page margin. */
const LABEL_OVERHANG = 18;
/** The position of a text baseline within its line, as a fraction of the line height. */
const BASELINE_FRACTION = 0.75;

function renderTriangle(figure: TriangleFigure, { formatValue }: Formatter): Markup {
  const layout = layOutTriangle(figure, TRIANGLE_WIDTH);
  const areas = layout.areas.map(
    ({ x, y, width, height, role }) => markup`
      <path d="M${x} ${y + height}h${width}V${y}z" fill="${lightColors[TRIANGLE_COLORS[role].fill]}"/>`,
  );
  const edges = layout.edges.map(
    ({ from, to, thickness, role }) => markup`
      <path d="M${from.x} ${from.y}L${to.x} ${to.y}" stroke-width="${thickness}"
        stroke="${lightColors[TRIANGLE_COLORS[role].stroke]}"/>`,
  );
  const labels = layout.labels.map(({ x, y, anchor, lines, role }) =>
    lines.map(
      (line, index) => markup`
        <text x="${x}" y="${y + (index + BASELINE_FRACTION) * layout.lineHeight}" text-anchor="${anchor}"
          fill="${lightColors[TRIANGLE_COLORS[role].stroke]}">${formatValue(line)}</text>`,
    ),
  );
  return markup`
    <svg class="triangle" viewBox="0 0 ${layout.width + LABEL_OVERHANG} ${layout.height}" role="img"
      aria-label="${formatValue(layout.description)}">${areas}${edges}${labels}</svg>`;
}

function renderBars({ bars, note }: BarFigure, { formatValue }: Formatter): Markup {
  const rows = bars.map(
    ({ label, value, status, gauge }) => markup`
      <div class="bar">
        <div class="split">
          <span>${formatValue(label)}</span>
          <strong>${status && renderStatusIcon(status)}${formatValue(value)}</strong>
        </div>
        ${renderGauge(gauge, status)}
      </div>`,
  );
  return markup`
    ${rows}
    ${note && renderNote(formatValue(note))}`;
}

export function renderFigure(figure: Figure, formatter: Formatter): Content {
  return figure.type === 'triangle'
    ? renderSection(formatter.t('common.triangle.title'), [renderTriangle(figure, formatter)])
    : renderSection(formatter.formatValue(figure.title), [renderBars(figure, formatter)]);
}
